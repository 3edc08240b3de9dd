import { openApp, people } from './support/app';
import { movePin } from '@greenstoop/core/distances.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { findPosition } from '../services/location';
import { control, press } from './support/gestures';
import {
  book,
  bookSlot,
  enterCode,
  HERE,
  movePhoneTo,
  otherThan,
  pickupAfter,
  pointsOf,
  pressAll,
  see,
  takeSteps,
  TO_THE_DOOR,
  tryWrongCodes,
} from './support/pickups';

const north = (northKm, from = HERE) => movePin(from, { northKm, eastKm: 0 });
const statusOf = async ({ resident, path }) => (await resident.get(path)).status;

async function openJobAfter(steps, options) {
  const scene = await pickupAfter(steps, options);
  await openApp(scene.collector, `/job/${scene.id}`);
  return scene;
}

beforeEach(() => movePhoneTo(HERE));

test('a pickup goes from the queue to its receipt, past a wrong code', async () => {
  const { resident, collector, code } = await pickupAfter([], { resident: { contact: '+12025550123' } });
  await openApp(collector, '/queue');
  await press(/^Accept:/);
  await control('Message Sample resident');
  await press('Call Sample resident');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550123');
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /^https:\/\/maps.apple.com.*51.5072/ : /^geo:51.5072/),
  );
  await pressAll('Set off', 'Mark arrived');

  await enterCode(otherThan(code));
  await see('That code is wrong. Tries left: 4.');
  await enterCode(code);
  await see('The code is right');
  await pressAll('2', 'Decimal point', '5', 'Complete');
  await see('You earned $1.13');
  expect(await pointsOf(resident)).toBe(25);
});

test('the queue can be used while the phone is still looking for its position', async () => {
  let answer;
  getCurrentPositionAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const { collector } = await pickupAfter([]);
  await openApp(collector, '/queue');
  await see(/^Finding your position/);
  await control(/^Accept:/);

  answer({ coords: { latitude: 10, longitude: 10 } });
  await see(/^Nothing is open near you/);
  await press(/^Accept:/);
  await see('Job accepted');
});

test('the queue follows the phone, narrows by time, and says what a request adds to the round', async () => {
  const base = { lat: 20, lng: 20 };
  const residentAt = (km) => people.resident({ address: north(km, base) });
  const collector = await people.collector(base);
  await takeSteps(collector, await book(await residentAt(2)), ['accept']);
  await book(await residentAt(5));
  await bookSlot(await residentAt(1), 0);
  movePhoneTo(base);
  await openApp(collector, '/queue');
  await see(/^Adds (2\.[7-9]|3(\.[1-3])?) km to your round/);

  await press('Later', 'radio');
  await control(/^Accept: Tomorrow/);
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Accept: Now/ })).not.toBeOnTheScreen());
  await press('Now', 'radio');
  await control(/^Accept: Now, (4\.[7-9]|5(\.[1-3])?) km away/);
  movePhoneTo(north(13, base));
  await act(() => findPosition());
  await control(/^Accept: Now, (7\.[7-9]|8(\.[1-3])?) km away/);
});

test('a notice of a nearby pickup leads to it, or says who was quicker', async () => {
  const scene = await openJobAfter([]);
  await see('Open request');
  await takeSteps(await people.collector(), scene, ['accept']);
  await see('Another collector has this pickup');
});

test('arriving far from the pin asks first and can be undone, and the job is given back at the door', async () => {
  movePhoneTo(north(2));
  const scene = await openJobAfter(['accept', 'en-route']);
  await press('Mark arrived');
  await see('You are 2 km from the pin');
  expect(await statusOf(scene)).toBe('en_route');
  await press('I am at the door');
  await waitFor(async () => expect(await statusOf(scene)).toBe('arrived'));
  await press('Undo arrival');
  await waitFor(async () => expect(await statusOf(scene)).toBe('en_route'));

  movePhoneTo(HERE);
  await pressAll('Mark arrived', 'Give the job back', 'Give it back');
  await waitFor(async () => expect(await statusOf(scene)).toBe('requested'));
});

test('position sharing says when it stops, and resumes', async () => {
  getCurrentPositionAsync.mockImplementation(() => Promise.reject(new Error('No fix')));
  const { resident, path } = await openJobAfter(['accept', 'en-route']);
  await see(/^Position sharing has stopped/);
  movePhoneTo(north(1));
  await press('Resume sharing');
  await see(/^The resident sees your position/);
  await waitFor(async () => expect((await resident.get(`${path}/position`)).distanceKm).toBe(1));
});

test('a renewed code is no longer locked', async () => {
  const scene = await openJobAfter(TO_THE_DOOR);
  await tryWrongCodes(scene, 4);
  await enterCode(otherThan(scene.code, 5));
  await see('The code is locked');
  await scene.resident.post(`${scene.path}/new-code`);
  await waitFor(() => expect(screen.queryByText(/locked|last try/)).not.toBeOnTheScreen());
});

test.each([
  [3, '10', 'Change it'],
  [3, '25', 'Change to 2.5 kg'],
  [190, '25', 'Change it'],
])('for an estimate of %i kg, %s is the main answer and the other is "%s"', async (kg, typed, other) => {
  const { code } = await openJobAfter(TO_THE_DOOR, { estItems: [{ materialCode: 'plastic_pet', kg }] });
  await enterCode(code);
  await pressAll(...typed, 'Complete');
  await control(other);
  const answers = screen.getAllByRole('button', { name: /is right$|^Change/ });
  expect(answers[0]).toHaveAccessibleName(`${typed} kg is right`);
});

test('typing 0 asks why, and with everything left out the main action is to reject', async () => {
  const { code } = await openJobAfter(TO_THE_DOOR);
  await enterCode(code);
  await pressAll('0', 'Leave out Plastic (PET)', 'Contaminated');
  await see('Left out: Contaminated');
  await press('Reject items');
  await see('Reject this pickup?');
});

test('"Nobody home" waits for the slot, and then ends the job', async () => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const pickup = await bookSlot(resident, 1);
  await takeSteps(collector, pickup, ['accept']);
  await people.stranger.post('/demo/clock', { to: pickup.slotStart.replace('T10:00', 'T08:05') });
  await takeSteps(collector, pickup, ['en-route', 'arrive']);
  await openApp(collector, `/job/${pickup.id}`);
  await press('Reject items');
  expect(await screen.findByRole('radio', { name: /^Not before the slot starts, at 10:00/ })).toBeDisabled();

  await people.advance(116);
  await press(/Nobody home/, 'radio');
  await press('Reject pickup');
  await see('Nothing was collected');
});
