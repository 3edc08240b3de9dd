import { openApp, people, setOnline } from './support/app';
import { HOUR } from '@greenstoop/core/durations.js';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { BackHandler, Platform } from 'react-native';
import { suggestedArrival } from '../utils/arrivalSlots';
import { press, type } from './support/gestures';

const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

// A request whose window opens in an hour, and a provider who can see it.
async function openRequest(who = {}) {
  const [resident, provider] = [await people.resident(who), await people.provider()];
  const now = Date.parse((await people.stranger.get('/config')).now);
  const window = {
    windowStart: new Date(now + HOUR).toISOString(),
    windowEnd: new Date(now + 3 * HOUR).toISOString(),
  };
  const job = { category: 'cleaning', description: 'Two rooms', addressId: resident.address.id };
  return {
    resident,
    provider,
    window,
    request: await resident.post('/service-requests', { ...job, ...window }),
  };
}

async function bookedJob(who) {
  const { resident, provider, window, request } = await openRequest(who);
  const { id, version } = await provider.post('/quotes', {
    requestId: request.id,
    priceMinor: 525,
    ...window,
  });
  const booking = await resident.post('/checkout', { quoteId: id, version, paymentMethod: 'card' });
  return { resident, provider, path: `/bookings/${booking.id}` };
}

(Platform.OS === 'android' ? test : test.skip)(
  'Android’s Back button returns to the job’s description',
  async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openApp(await people.resident(), '/book-service?category=repairs');
    await type('Describe the job', 'A dripping tap');
    await press('Continue');
    await shown('1 Test Street');
    act(() => listen.mock.lastCall[1]());
    expect(await screen.findByDisplayValue('A dripping tap')).toBeOnTheScreen();
  },
);

test('a resident asks for quotes for tomorrow evening', async () => {
  const resident = await people.resident();
  await openApp(resident, '/book-service?category=repairs');
  await type('Describe the job', 'A dripping tap');
  await press('Continue');
  await press(/Evening/, 'radio');
  await shown('1 Test Street');
  await press('Ask for quotes');

  await shown('No quotes yet');
  const [{ category, windowStart }] = (await resident.get('/service-requests')).items;
  expect([category, windowStart.slice(11, 16)]).toEqual(['repairs', '16:00']);
});

test('a pending provider has an empty inbox and the vetting notice', async () => {
  await openRequest();
  await openApp(await people.provider({ isApproved: false }), '/inbox');
  await shown('You are being vetted');
  await shown('No requests yet');
});

test('a price is refused with its cause, then sent with its fee and tax', async () => {
  const { resident, provider, request } = await openRequest();
  await openApp(provider, `/requests/${request.id}`);
  for (const [typed, cause] of [
    ['0', /above zero/],
    ['1e3', /digits only/],
    ['2.555', /too many digits/],
    ['9999999999999', /too large/],
  ]) {
    await type('Your price', typed);
    await shown(cause);
  }
  await type('Your price', '$5,25');
  await shown('$6.24');
  await press('Send quote');

  await shown('Quote sent');
  expect((await resident.get(`/service-requests/${request.id}/quotes`)).items).toMatchObject([
    { totalMinor: 624 },
  ]);
});

test('a provider calls, navigates, starts and completes', async () => {
  const { resident, provider, path } = await bookedJob({ contact: '+12025550123' });
  await openApp(provider, path);
  await press('Call');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550123');
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('51.5072,-0.1276'));

  await press('Start job');
  await press('Start now');
  await press('Complete job');
  await press('Yes, it is done');
  await shown('$5.25 reaches your wallet in 48 h');
  expect((await resident.get(path)).status).toBe('completed');
});

test('a resident releases the payment, but not while offline', async () => {
  const { resident, provider, path } = await bookedJob();
  await provider.post(`${path}/start`);
  await provider.post(`${path}/complete`);
  await openApp(resident, path);
  await shown('$6.24 is released in 48 h');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Release payment' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Raise issue' })).toBeDisabled();
  setOnline(true);
  await press('Release payment');
  await press('Release $5.25');
  await shown('The provider has been paid');
  expect((await provider.get('/wallet')).cashBalanceMinor).toBe(525);
});

describe('the arrival window that a new quote starts with', () => {
  const at = (time) => `2027-03-02T${time}:00-05:00`;
  const between = (from, until) => ({ windowStart: at(from), windowEnd: at(until) });
  const lead = (from, until, ...bookedWindows) => ({ ...between(from, until), bookedWindows, myQuote: null });

  test.each([
    ['is the first slot inside theirs', lead('09:00', '16:00'), '07:00', '2027-03-02T10:00'],
    ['skips a booked job', lead('08:00', '16:00', between('09:00', '11:00')), '07:00', '2027-03-02T12:00'],
    ['skips a slot that has begun', lead('08:00', '16:00'), '10:05', '2027-03-02T12:00'],
    ['is theirs where no slot fits', lead('09:00', '10:30'), '07:00', at('09:00')],
    ['is tomorrow once theirs has passed', lead('08:00', '12:00'), '13:00', '2027-03-03T08:00'],
  ])('%s', (_, request, now, windowStart) => {
    expect(suggestedArrival(request, at(now)).windowStart).toBe(windowStart);
  });
});
