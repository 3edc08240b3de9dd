import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { people } from './app';
import { press, type } from './gestures';

export const HERE = { lat: 51.5072, lng: -0.1276 };
export const SAVED = 'Saved, not yet verified';

export const see = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();
export const otherThan = (code, nth = 1) => String((Number(code) + nth) % 1e6).padStart(6, '0');
export const pointsOf = async (resident) => (await resident.get('/wallet')).pointsBalance;

export const movePhoneTo = ({ lat, lng }) =>
  getCurrentPositionAsync.mockImplementation(async () => ({ coords: { latitude: lat, longitude: lng } }));

export const book = (resident, fields) =>
  resident.post('/pickups', {
    addressId: resident.address.id,
    mode: 'now',
    estItems: [{ materialCode: 'plastic_pet', kg: 3 }],
    ...fields,
  });

export async function bookSlot(resident, place, fields) {
  const slot = (await resident.get('/pickups/slots')).items.at(place);
  return book(resident, { mode: 'scheduled', slotStart: slot.start, ...fields });
}

export async function takeSteps(collector, { id }, steps) {
  for (const step of steps) await collector.post(`/pickups/${id}/${step}`, HERE);
}

export const TO_THE_DOOR = ['accept', 'en-route', 'arrive'];

// A new resident's Now pickup, after a new collector's `steps`.
export async function pickupAfter(steps, { resident: who = {}, collector: worker = {}, ...fields } = {}) {
  const [resident, collector] = [await people.resident(who), await people.collector(worker)];
  const pickup = await book(resident, fields);
  await takeSteps(collector, pickup, steps);
  return { resident, collector, id: pickup.id, path: `/pickups/${pickup.id}`, code: pickup.handoverCode };
}

export const enterCode = (code, field = 'Handover code') => type(field, code);

export async function pressAll(...names) {
  for (const name of names) await press(name);
}

export async function tryWrongCodes({ collector, path, code }, count) {
  for (let nth = 1; nth <= count; nth++) {
    await expect(collector.post(`${path}/check-code`, { code: otherThan(code, nth) })).rejects.toThrow();
  }
}
