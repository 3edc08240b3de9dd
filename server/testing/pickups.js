import { outcomeOf } from './client.js';
import { TEST_PIN } from './people.js';

export const PET_3_KG = [{ materialCode: 'plastic_pet', kg: 3 }];

// 22 hours after the test city's start.
export const TOMORROW = { mode: 'scheduled', slotStart: '2027-03-02T08:00:00-05:00' };

export const weighed = (kgByMaterial) =>
  Object.entries(kgByMaterial).map(([materialCode, verifiedKg]) => ({ materialCode, verifiedKg }));

// The nth six-digit code after this one.
export const otherCode = (code, nth = 1) => String((Number(code) + nth) % 1e6).padStart(6, '0');

export const book = (resident, fields) =>
  resident.post('/pickups', { addressId: resident.address.id, mode: 'now', estItems: PET_3_KG, ...fields });

const STEPS = {
  accepted: ['accept'],
  en_route: ['accept', 'en-route'],
  arrived: ['accept', 'en-route', 'arrive'],
};

// Books a pickup and takes it as far as `status`. Gives the resident's first view of it, with the code.
export async function pickupAt(status, resident, collector, fields) {
  const pickup = await book(resident, fields);
  for (const step of STEPS[status] ?? []) await collector.post(`/pickups/${pickup.id}/${step}`, TEST_PIN);
  return pickup;
}

export const collectionOf = ({ id, handoverCode }, kgByMaterial = { plastic_pet: 2.5 }) => ({
  pickupId: id,
  code: handoverCode,
  items: weighed(kgByMaterial),
});

// Gives the collector's view of a completed pickup.
export async function collect(resident, collector, kgByMaterial) {
  const pickup = await pickupAt('arrived', resident, collector);
  return collector.post('/collections', collectionOf(pickup, kgByMaterial));
}

// A resident, a collector and the operator, with short ways to ask about them.
export async function pickupScene(city) {
  const [resident, collector, operator] = [
    await city.resident(),
    await city.collector(),
    await city.operator(),
  ];
  const cases = async () => (await operator.get('/admin/cases')).items;
  return {
    city,
    resident,
    collector,
    operator,
    cases,
    at: (status, fields) => pickupAt(status, resident, collector, fields),
    step: async ({ id }, path, body) =>
      outcomeOf(await collector.attempt.post(`/pickups/${id}/${path}`, { ...TEST_PIN, ...body })),
    goTo: (to) => city.stranger.post('/demo/clock', { to }),
    show: ({ id }) => resident.get(`/pickups/${id}`),
    balances: async () => [
      (await resident.get('/wallet')).pointsBalance,
      (await collector.get('/wallet')).cashBalanceMinor,
    ],
    async settle(kind, action, input) {
      const { id } = (await cases()).find((found) => found.kind === kind);
      await operator.get(`/admin/cases/${id}`);
      return operator.post(`/admin/cases/${id}/settle`, { action, input, note: 'Checked by phone' });
    },
  };
}
