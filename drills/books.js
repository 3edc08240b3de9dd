// Compares a database with what the load was told. It reads the tables, so no server's word is taken for it.
import assert from 'node:assert/strict';
import { readConfig } from '../server/config.js';
import { openExistingCity } from '../server/open-city.js';
import { commandWith } from '../server/testing/command.js';
import { waitFor } from './journeys.js';
import { ROUND } from './load.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function reading(env, work) {
  const { db } = await openExistingCity(readConfig(env, { isDemo: true }));
  return work(db).finally(() => db.destroy());
}

const rowsOf = (db, table, match) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match))
    .execute();

const bookingLine = ({ id, status, windowStart, amountMinor }) =>
  `${id} ${status} ${windowStart} ${amountMinor}`;

const totalOf = (rows) => sum(rows.map((row) => row.amountMinor));

// In the shape of a household's `acknowledged`, with each record as one line of text.
async function stored(db, { resident, collector }) {
  const lines = async (table, match, line = (row) => row.id) =>
    (await rowsOf(db, table, match)).map(line).sort();
  const withStatus = ({ id, status }) => `${id} ${status}`;
  return {
    pickups: await lines('pickups', { residentId: resident.id }, withStatus),
    bookings: await lines('bookings', { residentId: resident.id }, bookingLine),
    redemptions: await lines('walletTxns', { userId: resident.id, type: 'points_redeemed_cash' }),
    withdrawals: await lines('walletTxns', { userId: collector.id, type: 'withdrawal' }),
    posts: await lines('posts', { userId: resident.id }),
  };
}

const expected = ({ pickups, bookings, redemptions, withdrawals, posts }) => ({
  pickups: pickups.map((id) => `${id} completed`).sort(),
  bookings: bookings
    .map((booking) => bookingLine({ ...booking, amountMinor: totalOf(booking.charges) }))
    .sort(),
  redemptions: redemptions.toSorted(),
  withdrawals: withdrawals.toSorted(),
  posts: posts.toSorted(),
});

async function checkMoney(db, { resident, collector, provider, acknowledged }) {
  const { pickups, bookings, redemptions, withdrawals } = acknowledged;
  const refunded = bookings.filter(({ status }) => status === 'cancelled');
  const walletOf = async ({ id }) => (await rowsOf(db, 'wallets', { userId: id }))[0];
  async function movedByGateway({ id }, kind) {
    const moves = await db
      .selectFrom('standInTransfers as moves')
      .innerJoin('transfers', 'transfers.id', 'moves.key')
      .select('moves.amountMinor')
      .where((eb) => eb.and({ userId: id, 'moves.kind': kind, 'moves.status': 'succeeded' }))
      .execute();
    return totalOf(moves);
  }
  const credits = await db
    .selectFrom('bankCredits')
    .innerJoin('payments', 'payments.id', 'bankCredits.paymentId')
    .select('bankCredits.amountMinor')
    .where('residentId', '=', resident.id)
    .execute();
  const paidBy = (method, paid) =>
    totalOf(paid.flatMap(({ charges }) => charges).filter((charge) => charge.method === method));

  assert.deepEqual(
    {
      points: (await walletOf(resident)).pointsBalance,
      collectorCash: (await walletOf(collector)).cashBalanceMinor,
      providerCash: (await walletOf(provider)).cashBalanceMinor,
      charged: await movedByGateway(resident, 'charge'),
      refunded: await movedByGateway(resident, 'refund'),
      received: totalOf(credits),
      owedByHand: totalOf(await rowsOf(db, 'transfers', { userId: resident.id, status: 'manual' })),
      paidOut: (await movedByGateway(resident, 'payout')) + (await movedByGateway(collector, 'payout')),
    },
    {
      points: pickups.length * ROUND.points - redemptions.length * ROUND.redeemed,
      collectorCash: pickups.length * ROUND.feeMinor - withdrawals.length * ROUND.withdrawnMinor,
      providerCash: (bookings.length - refunded.length) * (ROUND.priceMinor + ROUND.extraMinor),
      charged: paidBy('card', bookings),
      refunded: paidBy('card', refunded),
      received: paidBy('transfer', bookings),
      owedByHand: paidBy('transfer', refunded),
      // In dollars a point is a cent.
      paidOut: redemptions.length * ROUND.redeemed + withdrawals.length * ROUND.withdrawnMinor,
    },
  );
}

export const requireCleanAudit = async (env) =>
  assert.deepEqual(await commandWith(env).json('audit'), { ok: true, problems: [] });

// Every acknowledged write is there, none twice, and the gateway has settled each of its transfers once. A server must be running.
export async function requireExactBooks(env, households) {
  await reading(env, async (db) => {
    const unsettled = db
      .selectFrom('transfers')
      .select('id')
      .where('settledAt', 'is', null)
      .where('status', '<>', 'manual');
    await waitFor('transfers to settle', async () => !(await unsettled.executeTakeFirst()));
    const keys = db.selectFrom('transfers').select('id');
    const strays = await db
      .selectFrom('standInTransfers')
      .select('key')
      .where('key', 'not in', keys)
      .execute();
    assert.deepEqual(strays, [], 'the gateway moved money that the city has no record of');

    for (const household of households) {
      assert.deepEqual(await stored(db, household), expected(household.acknowledged));
      await checkMoney(db, household);
    }
  });
  await requireCleanAudit(env);
}

// For a copy taken while the load went on: it may hold more, but nothing less. Gives the number of records.
export const requireAtLeast = (env, households) =>
  reading(env, async (db) => {
    let count = 0;
    for (const household of households) {
      const found = new Set(Object.values(await stored(db, household)).flat());
      const owed = Object.values(expected(household.acknowledged)).flat();
      assert.deepEqual(
        owed.filter((line) => !found.has(line)),
        [],
      );
      count += owed.length;
    }
    return count;
  });
