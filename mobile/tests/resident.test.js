import { openApp, people, setOnline } from './support/app';
import { HOUR, MINUTE } from '@greenstoop/core/durations.js';
import { CANCEL_REASONS, REJECT_REASONS } from '@greenstoop/core/pickup-states.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import english from '../localization/en/pickup';
import { setReminders } from '../services/deviceNotices';
import { userKey, writeStored } from '../services/storage';
import { control, press, type } from './support/gestures';
import {
  book,
  bookSlot,
  HERE,
  pickupAfter,
  pressAll,
  see,
  takeSteps,
  TO_THE_DOOR,
  tryWrongCodes,
} from './support/pickups';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///receipt.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('../services/deviceNotices', () => ({
  ...jest.requireActual('../services/deviceNotices'),
  setReminders: jest.fn(),
}));

async function atTheDoor(fields) {
  const scene = await pickupAfter(TO_THE_DOOR, fields);
  const complete = (verifiedKg) =>
    scene.collector.post('/collections', {
      pickupId: scene.id,
      code: scene.code,
      items: [{ materialCode: 'plastic_pet', verifiedKg }],
    });
  return { ...scene, complete };
}

test('a slot is booked from Home with the date picker, but not while offline', async () => {
  const resident = await people.resident();
  const slot = (await resident.get('/pickups/slots')).items.at(-1);
  await openApp(resident, '/home');
  await press('Book a pickup');
  await press(/Plastic/, 'checkbox');
  fireEvent.changeText(await screen.findByLabelText('Estimated weight of Plastic (PET)'), '٢٫٤');
  await see('About 24 points');
  await press('Continue');
  await press('Scheduled', 'radio');
  await press('Other day', 'radio');
  await press('Day: Tomorrow');
  const day = new Date(`${slot.start.slice(0, 10)}T12:00:00`);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, day);
  await press('18:00–20:00', 'radio');

  setOnline(false);
  expect(screen.getByRole('button', { name: /^Book for/ })).toBeDisabled();
  setOnline(true);
  await press(/^Book for/);
  await see('Your slot is booked');
  const [pickup] = (await resident.get('/pickups')).items;
  expect(pickup).toMatchObject({ slotStart: slot.start, estItems: [{ kg: 2.4 }] });
  await see(pickup.handoverCode);
});

test('a weight that cannot be read is refused with its cause', async () => {
  await openApp(await people.resident(), '/book-pickup');
  await press(/Plastic/, 'checkbox');
  for (const [typed, cause] of [
    ['1,250', /^That could be read two ways/],
    ['-2', /^Enter a number above zero/],
    ['1e3', /^Use digits only/],
    ['0', /^Enter a number above zero/],
    ['2.555', /too many digits after the decimal point/],
    ['201', /up to 200 kg of each material/],
  ]) {
    await type('Estimated weight of Plastic (PET)', typed);
    await press('Continue');
    await see(cause);
  }
  await type('Estimated weight of Plastic (PET)', '0.49');
  await see(/^Under 0.5 kg earns no points/);
});

test('an unaccepted pickup moves to a slot in one tap, expires there, and is booked again', async () => {
  const { resident, path } = await pickupAfter([]);
  await people.advance(30);
  await openApp(resident, path);
  await press(/^Move to Tomorrow, 08:00/);
  await see('Your slot is booked');
  const { slotStart } = await resident.get(path);
  await people.stranger.post('/demo/clock', { to: slotStart.replace('T08', 'T06') });
  await see(/If nobody accepts by 10:00, the pickup is cancelled/);
  await people.advance(4 * 60);
  await see('No collector was free');
  await pressAll('Book again', /^Book for \w{3} .*, 08:00/);
  await see('Your slot is booked');
});

test('a locked code shows on Home, and is replaced', async () => {
  const scene = await atTheDoor();
  await tryWrongCodes(scene, 5);
  await openApp(scene.resident, '/home');
  await pressAll(/Your code is locked/, 'Get a new code');
  await see('Your new code is ready');
  await see((await scene.resident.get(scene.path)).handoverCode);
});

test('the reminder before a slot moves with its pickup, and goes when it is cancelled', async () => {
  const resident = await people.resident();
  const slots = (await resident.get('/pickups/slots')).items;
  const { id } = await book(resident, { mode: 'scheduled', slotStart: slots[6].start });
  const clockGap = Date.parse((await resident.get('/config')).now) - Date.now();
  const expectReminder = ({ start }, hours) =>
    waitFor(() => {
      const [group, [{ at, ...reminder }]] = setReminders.mock.lastCall;
      expect([group, reminder]).toEqual([
        'pickup',
        { id, text: expect.stringContaining(hours), path: `/pickups/${id}` },
      ]);
      expect(Math.abs(at + clockGap + HOUR - Date.parse(start))).toBeLessThan(5 * MINUTE);
    });

  await openApp(resident, `/pickups/${id}`);
  await expectReminder(slots[6], '08:00–10:00');
  await press('Reschedule');
  await press('12:00–14:00', 'radio');
  await press(/^Move to/);
  await expectReminder(slots[8], '12:00–14:00');

  await waitFor(() => expect(screen.queryByText('Time slot')).not.toBeOnTheScreen());
  await press('Cancel pickup');
  await see('Cancel this pickup?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel pickup' }).at(-1));
  await waitFor(() => expect(setReminders).toHaveBeenLastCalledWith('pickup', []));
});

test('the receipt is printed, and shared as a PDF, with the note escaped', async () => {
  const { resident, path, complete } = await atTheDoor({ note: '<b>Ring</b>' });
  await complete(2.5);
  await openApp(resident, path);
  await press('Print');
  await press('Share');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///receipt.pdf', expect.anything()));
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain('&lt;b&gt;Ring&lt;/b&gt;');
  expect(html).toContain('25 points');
  expect(printToFileAsync).toHaveBeenCalledWith({ html });
});

test('a very long name is shortened in the headline, and whole on the collector’s card', async () => {
  const name = 'Sample Collector of the Upper Neighbourhood';
  const { resident, path } = await atTheDoor({ collector: { name } });
  await openApp(resident, path);
  await see('Sample is at your door');
  await see(name);
});

test('a heavy pickup says that its points are held', async () => {
  const { resident, path, complete } = await atTheDoor();
  await complete(120);
  await openApp(resident, path);
  await see(/You can spend your points once they finish/);
});

test("a rejection shows its reason and the collector's note, and can be contested", async () => {
  const { resident, collector, path } = await atTheDoor();
  await collector.post(`${path}/reject`, { reason: 'contaminated', note: 'Oil in the bottles' });
  await openApp(resident, '/activity');
  await press(/The materials were contaminated/);
  await see('Oil in the bottles');
  await control('Book again');
  await press('Contest the rejection');
  await type('Reason', 'They were rinsed');
  await press('Send to our team');
  await see(/^You contested the rejection/);
});

test('the receipt says how far off the next reward is', async () => {
  const { resident, path, complete } = await atTheDoor();
  await complete(2.5);
  await openApp(resident, path);
  const { cheapestOfferPoints } = await resident.get('/home');
  await see(`${cheapestOfferPoints - 25} points to go for a partner offer`);
});

test('the resident sees how many stops come first', async () => {
  const { resident, collector, path } = await pickupAfter(['accept']);
  const other = await book(await people.resident());
  await takeSteps(collector, other, ['accept', 'en-route']);
  await openApp(resident, path);
  await see('1 stop before yours');
  await control('Message Sample collector');
  await collector.post(`/pickups/${other.id}/give-back`);
  await see('Yours is their next stop');
});

test('a cancelled pickup gives its code, for a collector who came anyway', async () => {
  const { resident, path, code } = await pickupAfter(['accept']);
  await resident.post(`${path}/cancel`);
  await openApp(resident, path);
  await press('Was it collected anyway?');
  await see(code);
});

test('a pickup is edited without losing its collector, until a moved pin returns it to the queue', async () => {
  const { resident, collector, path } = await pickupAfter(['accept'], { note: 'Ring' });
  await openApp(resident, path);
  await press('Edit');
  await type(/^Note/, 'Side gate');
  await press(/leave it outside/, 'switch');
  await press(/^Materials/);
  await press(/Glass/, 'checkbox');
  await pressAll('Continue', 'Save changes');
  await see('Write this code on the bag');
  expect(await collector.get(path)).toMatchObject({ note: 'Side gate', estItems: [{ kg: 3 }, { kg: 4 }] });

  await resident.post('/addresses', { label: 'Work', line: '2 Test Yard', ...HERE, lat: 51.52 });
  await pressAll('Edit', /1 Test Street/);
  await press(/2 Test Yard/, 'radio');
  await press('Continue');
  await see(/^Your collector accepted the old address/);
  await press('Save changes');
  await see('Finding you a collector');
});

test('editing a saved address offers to update its booked pickups', async () => {
  const { resident, path } = await pickupAfter([]);
  await openApp(resident, `/addresses/${resident.address.id}`);
  await type('Street and number', '1a Test Street');
  await pressAll('Save address', 'Use the new details');
  await waitFor(async () => expect((await resident.get(path)).address.line).toBe('1a Test Street'));
});

test('a restored draft says so and can be discarded, and a repeat ignores an abandoned one', async () => {
  const resident = await people.resident();
  const { id } = await bookSlot(resident, 7, { note: 'Ring twice' });
  const abandoned = { estimates: { glass: { text: '9' } }, note: 'Old words' };
  for (const name of ['new', id]) await writeStored(userKey(resident.id, `draft:pickup:${name}`), abandoned);
  await openApp(resident, '/home');
  await press(/Repeat last pickup/);
  expect(await screen.findByLabelText(/^Note/)).toHaveDisplayValue('Ring twice');

  await pressAll('Back', /^Book a pickup/);
  await see('This is your unfinished draft.');
  await press('Discard draft');
  expect(await control(/Glass/, 'checkbox')).not.toBeChecked();
});

test('outside collecting hours, Now says so and offers the first slot', async () => {
  const resident = await people.resident();
  const [{ start }] = (await resident.get('/pickups/slots')).items;
  await people.stranger.post('/demo/clock', { to: start.replace('T08', 'T21') });
  await openApp(resident, '/book-pickup');
  await press(/Glass/, 'checkbox');
  await press('Continue');
  await see(/^Collectors work from 08:00 to 20:00/);
  await pressAll(/^First slot: Tomorrow, 08:00/, /^Book for Tomorrow, 08:00/);
  await see('Your slot is booked');
});

test('a pickup on a day that is closed later moves in one tap', async () => {
  const resident = await people.resident();
  const { id, slotStart } = await bookSlot(resident, -8);
  await openApp(resident, `/pickups/${id}`);
  await (await people.operator()).patch('/admin/settings', { closedDates: [slotStart.slice(0, 10)] });
  await see('There are no collections that day');
  await press(/^Move to/);
  await see('Your slot is booked');
});

test('in the demo, a sample collector completes a pickup', async () => {
  const resident = await people.resident();
  await openApp(resident, `/pickups/${(await book(resident)).id}`);
  await press('Send a sample collector');
  await see(/accepted$/);
  await people.advance(1);
  await see('You earned 33 points');
});

test('a pickup left under way for a day is with the operator', async () => {
  const { resident, path } = await atTheDoor();
  await people.advance(24 * 60);
  await openApp(resident, path);
  await see('Our team is looking into this');
});

test('every way in which a pickup can end has its words', () => {
  expect(Object.keys(english.situation)).toEqual(
    expect.arrayContaining([...CANCEL_REASONS, ...REJECT_REASONS]),
  );
});
