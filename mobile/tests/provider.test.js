// The provider quotes, and hears what became of it.
import { openApp, people } from './support/app';
import { screen } from '@testing-library/react-native';
import { refreshData } from '../services/cache';
import { suggestedArrival } from '../utils/arrivalSlots';
import { press, type } from './support/gestures';
import { openRequest } from './support/requests';

const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('the form refuses a price with its cause, and says what would meet the request', async () => {
  const { provider, route, quotes } = await openRequest({ tasks: ['Floors', 'Oven'], leewayHours: 168 });
  await openApp(provider, route);
  await shown('Meets the request');
  for (const [typed, cause] of [
    ['1e3', /digits only/],
    ['2.555', /too many digits/],
    ['9999999999999', /too large/],
    ['4.99', 'The lowest price is $5.00.'],
  ]) {
    await type('Your price', typed);
    await press('Send quote');
    await shown(cause);
  }
  await type('Your price', '$5,25');
  await shown('$6.24');
  await press('Visit only', 'radio');
  await shown('Give a fixed price for the job.');
  await press('Fixed price', 'radio');
  await press('Oven', 'checkbox');
  await shown('Include: Oven');
  await press('Longer');
  await press('Send quote');

  await shown('Quote sent');
  expect(await quotes()).toMatchObject([{ totalMinor: 624, leftOutTasks: [1], workMinutes: 90 }]);
});

test('a paused quote gets a new time in one tap', async () => {
  const { provider, route, ask, offer, pay, quotes } = await openRequest({ leewayHours: 168 });
  await offer(provider, { workMinutes: 180 });
  await pay(await offer(provider, { requestId: (await ask()).id, workMinutes: 180 }));
  await openApp(provider, route);
  await shown('Paused: give a new time');
  await press(/^Offer /);
  await shown('Quote sent');
  expect(await quotes()).toMatchObject([{ group: 'meets', priceMinor: 10_000, workMinutes: 180 }]);
});

test('a quote is confirmed after an edit, and a revision that comes too late is told why it lost', async () => {
  const { resident, provider, path, route, offer, pay, quotes } = await openRequest();
  await offer(provider);
  await resident.patch(path, { tasks: ['Oven'] });
  await openApp(provider, route);
  await press('Confirm at $100.00');
  await shown('Quote sent');
  expect(await quotes()).toMatchObject([{ group: 'meets', version: 1 }]);

  await press('Revise quote');
  await type('Your price', '70');
  await pay(await offer(await people.provider(), { priceMinor: 8000 }));
  refreshData();
  await shown('Your revision came too late');
  await shown('What counted most: your price.');
});

describe('the arrival window that a new quote starts with', () => {
  const at = (time) => `2027-03-02T${time}:00-05:00`;
  const job = (from, until, workMinutes = 60) => ({
    windowStart: at(from),
    windowEnd: at(until),
    workMinutes,
  });
  const lead = (from, until, diary) => ({
    ...job(from, until),
    ...{ leewayHours: 36, jobsAtOnce: 1, bookedWindows: [], quotedWindows: [], ...diary },
  });
  const busy = [job('08:00', '10:00', 240)];

  test.each([
    ['is the first slot inside theirs', lead('09:00', '16:00'), '07:00', '2027-03-02T10:00'],
    ['skips a booked job', lead('08:00', '16:00', { bookedWindows: busy }), '07:00', '2027-03-02T12:00'],
    ['skips a standing quote', lead('08:00', '16:00', { quotedWindows: busy }), '07:00', '2027-03-02T12:00'],
    [
      'uses a second crew',
      lead('08:00', '16:00', { bookedWindows: busy, jobsAtOnce: 2 }),
      '07:00',
      '2027-03-02T08:00',
    ],
    ['skips a slot that has begun', lead('08:00', '16:00'), '10:05', '2027-03-02T12:00'],
    ['is theirs where no slot fits', lead('09:00', '10:30'), '07:00', at('09:00')],
    ['is what is left of theirs', lead('08:00', '12:00'), '10:05', '2027-03-02T10:30'],
    ['is the next slot once theirs has passed', lead('08:00', '12:00'), '13:00', '2027-03-02T14:00'],
  ])('%s', (_, request, now, windowStart) => {
    expect(suggestedArrival(request, 60, at(now)).windowStart).toBe(windowStart);
  });
});
