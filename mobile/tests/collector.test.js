import { openApp, people, setOnline } from './support/app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { readOutbox } from '../services/outbox';
import { readStored } from '../services/storage';
import { press, type } from './support/gestures';
import { entryOfRelease1 } from './support/storedOutbox';

const SAVED = 'Saved, not yet verified';

const see = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const pointsOf = async (resident) => (await resident.get('/wallet')).pointsBalance;

const enterCode = (code, field = 'Handover code') => type(field, code);

async function weighAndComplete() {
  for (const key of ['2', 'Decimal point', '5', 'Complete']) await press(key);
}

async function bookedPickup({ contact, isAccepted, kg = 3 } = {}) {
  const [resident, collector] = [await people.resident({ contact }), await people.collector()];
  const { id, handoverCode: code } = await resident.post('/pickups', {
    addressId: resident.address.id,
    mode: 'now',
    estItems: [{ materialCode: 'plastic_pet', kg }],
  });
  if (isAccepted) await collector.post(`/pickups/${id}/accept`);
  return { resident, collector, id, code };
}

test('a pickup goes from the queue to its receipt, past a wrong code', async () => {
  const { resident, collector, code } = await bookedPickup({ contact: '+12025550123' });
  await openApp(collector, '/queue');
  await press(/^Accept:/);
  await press('Call Sample resident');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550123');
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /^https:\/\/maps.apple.com.*51.5072/ : /^geo:51.5072/),
  );
  await press('Set off');
  await press('Mark arrived');

  await enterCode(otherThan(code));
  await see('That code is wrong. Tries left: 4.');
  await enterCode(code);
  await see('The code is right');
  await weighAndComplete();
  await see('You earned $1.13');
  expect(await pointsOf(resident)).toBe(25);
});

test('the queue can be used while the phone is still looking for its position', async () => {
  let answer;
  getCurrentPositionAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const { collector } = await bookedPickup();
  await openApp(collector, '/queue');
  await see(/^Finding your position/);
  expect(await screen.findByRole('button', { name: /^Accept:/ })).toBeEnabled();

  answer({ coords: { latitude: 10, longitude: 10 } });
  await see(/^Nothing is open near you/);
  await press(/^Accept:/);
  await see('Job accepted');
});

test('a job done offline is stored, and sent when the connection returns', async () => {
  const { resident, collector, id, code } = await bookedPickup({ isAccepted: true });
  await openApp(collector, `/job/${id}`);
  await see('1 Test Street');

  setOnline(false);
  await press('Set off');
  await press('Mark arrived');
  await enterCode(code);
  await enterCode(code, 'Type the code once more');
  await weighAndComplete();
  await see(SAVED);
  const { steps } = await readStored(`user:${collector.id}:outbox:${id}`);
  expect(steps.map(({ action }) => action)).toEqual(['set_off', 'arrive', 'complete']);
  expect((await resident.get(`/pickups/${id}`)).status).toBe('accepted');

  setOnline(true);
  await see('You earned $1.13');
  expect(await pointsOf(resident)).toBe(25);
  await waitFor(async () => expect((await readOutbox(collector.id)).entries).toEqual({}));
});

test('a doubted weight is not offered a correction that is over the limit', async () => {
  const { collector, id, code } = await bookedPickup({ isAccepted: true, kg: 190 });
  await openApp(collector, `/job/${id}`);
  await press('Set off');
  await press('Mark arrived');
  await enterCode(code);
  for (const key of ['2', '5', 'Complete']) await press(key);
  await see('Is 25 kg right?');
});

describe('an outbox entry stored by release 1', () => {
  async function openWithEntry(codeOf) {
    const { resident, collector, id, code } = await bookedPickup({ isAccepted: true });
    const entry = entryOfRelease1({
      id,
      code: codeOf(code),
      residentId: resident.id,
      collectorId: collector.id,
    });
    await AsyncStorage.setItem(`user:${collector.id}:outbox:${id}`, entry);
    await openApp(collector, `/job/${id}`);
    return { resident, code };
  }

  test('is sent by itself', async () => {
    const { resident } = await openWithEntry((code) => code);
    await see('You earned $1.13');
    expect(await pointsOf(resident)).toBe(25);
  });

  test('opens with its weights when its code turns out wrong', async () => {
    const { resident, code } = await openWithEntry(otherThan);
    await see('The saved code was wrong');
    await enterCode(code);
    expect(await screen.findByLabelText('Plastic (PET) in kg')).toHaveDisplayValue('2.5');
    await press('Complete');
    await see('You earned $1.13');
    expect(await pointsOf(resident)).toBe(25);
  });
});
