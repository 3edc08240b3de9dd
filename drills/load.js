// Households that book, collect, pay, cash out and post without pause, and note what the server acknowledged.
import { randomUUID } from 'node:crypto';
import { sendOverHttp } from '../server/testing/client.js';
import { NO_LIMITS } from '../server/testing/no-limits.js';
import { TEST_PIN, peopleOf } from '../server/testing/people.js';
import { TRANSFER_INSTRUCTIONS } from '../server/testing/services.js';
import { payoutAccountOf } from '../server/testing/wallets.js';
import { addExtra, bookCleaning, collectAluminium, moveBooking, waitFor } from './journeys.js';

const HOUSEHOLDS = 6;
const MAX_POSTS = 50;
const METHODS = ['card', 'transfer'];

// 40 kg of aluminium at the default rates.
export const ROUND = {
  kg: 40,
  points: 1200,
  feeMinor: 300,
  priceMinor: 5000,
  extraMinor: 1500,
  redeemed: 1000,
  withdrawnMinor: 100,
};

// As the app does: one key for a write, sent again until an answer below 500. Each try takes the next server.
function stubbornSender(servers, counts) {
  let turn = 0;
  return (request) => {
    const headers = { ...request.headers, 'idempotency-key': randomUUID() };
    let wasCut = false;
    return waitFor(`${request.method} ${request.path}`, async () => {
      const { origin } = servers[turn++ % servers.length];
      const response = await sendOverHttp(origin)({ ...request, headers }).catch((error) => {
        wasCut ||= error.cause?.code !== 'ECONNREFUSED';
      });
      wasCut ||= response?.status >= 500;
      if (!response || response.status >= 500) return undefined;
      if (request.method !== 'GET') {
        counts.writes++;
        counts.interrupted += Number(wasCut);
      }
      return response;
    });
  };
}

async function moveIn(people, operator, index) {
  const pin = { lat: TEST_PIN.lat + index, lng: TEST_PIN.lng };
  const members = {
    resident: await people.resident({ address: pin }),
    collector: await people.collector(pin),
    provider: await people.provider(pin),
  };
  for (const person of [members.resident, members.collector])
    await person.put('/wallet/payout-account', payoutAccountOf(person));
  return {
    ...members,
    operator,
    index,
    acknowledged: { pickups: [], bookings: [], redemptions: [], withdrawals: [], posts: [] },
  };
}

// In eight turns, each way of paying for the quote and for the extra meets each ending.
async function playBooking(household, turn) {
  const { resident, provider } = household;
  const { id, charge } = await bookCleaning(household, ROUND.priceMinor, METHODS[(turn >> 1) % 2]);
  const windowStart = await moveBooking(household, id);
  const extra = await addExtra(household, id, ROUND.extraMinor, METHODS[(turn >> 2) % 2]);
  const status = turn % 2 ? 'cancelled' : 'released';
  if (status === 'released')
    for (const step of ['start', 'complete']) await provider.post(`/bookings/${id}/${step}`);
  await resident.post(`/bookings/${id}/${status === 'released' ? 'release' : 'cancel'}`);
  return { id, status, windowStart, charges: [charge, extra] };
}

async function playRound(household, round) {
  const { resident, collector, acknowledged } = household;
  acknowledged.pickups.push(await collectAluminium(household, ROUND.kg));
  acknowledged.redemptions.push((await resident.post('/rewards/cash', { points: ROUND.redeemed })).id);
  acknowledged.withdrawals.push(
    (await collector.post('/wallet/withdraw', { amountMinor: ROUND.withdrawnMinor })).id,
  );

  acknowledged.bookings.push(await playBooking(household, round + household.index));
  if (round < MAX_POSTS)
    acknowledged.posts.push((await resident.post('/posts', { text: `Round ${round}` })).id);
}

// `servers` may change while the load runs.
export async function startLoad(stage, servers) {
  const counts = { writes: 0, interrupted: 0 };
  const people = peopleOf(stubbornSender(servers, counts));
  const operator = await people.operator();
  await operator.patch('/admin/settings', {
    ...NO_LIMITS,
    transferInstructions: TRANSFER_INSTRUCTIONS,
  });
  const households = await Promise.all(
    Array.from({ length: HOUSEHOLDS }, (_, index) => moveIn(people, operator, index)),
  );

  let isRunning = true;
  let failure;
  stage.atEnd(() => (isRunning = false));
  const playing = Promise.all(
    households.map(async (household) => {
      for (let round = 0; isRunning; round++) await playRound(household, round);
    }),
  ).catch((error) => (failure = error));

  function reportFailure() {
    if (failure) throw failure;
  }

  return {
    households,
    counts,
    // Returns once this many more writes have been acknowledged.
    progress(writes) {
      const goal = counts.writes + writes;
      return waitFor('the load', () => reportFailure() ?? counts.writes >= goal);
    },
    // Each household finishes its round.
    async finish() {
      isRunning = false;
      await playing;
      reportFailure();
    },
  };
}
