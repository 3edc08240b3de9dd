import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testCity } from './testing/city.js';
import { moves, startPlay } from './testing/random-play.js';

const RUNS = Number(process.env.RUNS ?? 6);
const MOVES_PER_RUN = 220;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const everyRow = ({ db }, table) => db.selectFrom(table).selectAll().execute();

async function expectPointsPaidOnce({ pickups, residents }) {
  for (const resident of residents) {
    const earned = pickups.filter((pickup) => pickup.resident === resident).map(({ points = 0 }) => points);
    expect((await resident.get('/wallet')).pointsBalance).toBe(sum(earned));
  }
}

// Against the gateway's own books and the bank's: whatever came in and did not go back belongs to a booking.
async function expectMoneyAccountedFor(ctx, { providers, atBankMinor }) {
  const bookings = await everyRow(ctx, 'bookings');
  const moved = (await everyRow(ctx, 'standInTransfers')).filter(({ status }) => status === 'succeeded');
  const byCard = moved.map(({ kind, amountMinor }) => (kind === 'charge' ? amountMinor : -amountMinor));
  expect(sum(byCard) + atBankMinor).toBe(
    sum(bookings.map(({ amountMinor, refundedMinor }) => amountMinor - refundedMinor)),
  );
  for (const provider of providers) {
    const released = bookings.filter(
      ({ providerId, status }) => providerId === provider.id && status === 'released',
    );
    expect((await provider.get('/wallet')).cashBalanceMinor).toBe(
      sum(released.map(({ earnedMinor }) => earnedMinor)),
    );
  }
}

async function expectOnlyAgreedAmounts(ctx, { quotes, extras }) {
  const accepted = (await everyRow(ctx, 'proposals')).filter(({ status }) => status === 'accepted');
  for (const { id, quoteId, amountMinor } of await everyRow(ctx, 'bookings')) {
    const paidExtras = accepted.filter(({ bookingId, kind }) => bookingId === id && kind === 'extra');
    const quote = quotes.find((sent) => sent.quoteId === quoteId);
    expect(amountMinor).toBe(quote.totalMinor + sum(paidExtras.map((extra) => extras[extra.id])));
  }
}

// What the runs have come across, so that a change of the odds cannot quietly leave a flow out.
const reached = new Set();

async function noteReached(ctx) {
  const ways = {
    proposals: ({ kind, status }) => `${kind} ${status}`,
    payments: ({ method, proposalId, status }) => `${proposalId ? 'extra' : 'quote'} by ${method} ${status}`,
    cases: ({ kind }) => kind,
  };
  for (const [table, nameOf] of Object.entries(ways)) {
    for (const row of await everyRow(ctx, table)) reached.add(nameOf(row));
  }
}

const UNFINISHED = {
  pickups: ['requested', 'accepted', 'en_route', 'arrived'],
  serviceRequests: ['open'],
  payments: ['pending'],
  proposals: ['open'],
  bookings: ['confirmed', 'in_progress', 'completed', 'disputed'],
  transfers: ['created', 'pending'],
};

async function unfinishedWithoutCase(ctx) {
  const withCase = (await everyRow(ctx, 'cases'))
    .filter(({ closedAt }) => !closedAt)
    .map(({ refId }) => refId);
  const rows = [];
  for (const [table, statuses] of Object.entries(UNFINISHED)) {
    rows.push(
      ...(await everyRow(ctx, table)).filter(
        ({ id, status }) => statuses.includes(status) && !withCase.includes(id),
      ),
    );
  }
  return rows;
}

const runs = fc.sample(
  fc.noBias(fc.array(moves, { minLength: MOVES_PER_RUN, maxLength: MOVES_PER_RUN })),
  RUNS,
);

test.for(runs.map((run, index) => ({ run, index })))(
  'random actions, retries and clock jumps, run $index',
  async ({ run }) => {
    const city = await testCity();
    const { model, make, clearDesk } = await startPlay(city);
    for (const move of run) await make(move);

    expect(model.pickups.filter(({ points }) => points).length).toBeGreaterThan(0);
    expect(await (await city.operator()).get('/admin/audit')).toEqual({ ok: true, problems: [] });
    await expectPointsPaidOnce(model);
    expect((await unfinishedWithoutCase(city.ctx)).filter(({ dueAt }) => dueAt === null)).toEqual([]);

    // Left alone, everything ends or lands on the operator's desk.
    await city.setGateway({ payments: 'succeed', refunds: 'succeed' });
    await city.advance(30 * 24 * 60);
    expect(await unfinishedWithoutCase(city.ctx)).toEqual([]);
    await expectPointsPaidOnce(model);
    await clearDesk();
    await expectMoneyAccountedFor(city.ctx, model);
    await expectOnlyAgreedAmounts(city.ctx, model);
    await noteReached(city.ctx);
  },
);

test('the runs reach proposals, extras, transfers and failed refunds', () => {
  expect([...reached]).toEqual(
    expect.arrayContaining([
      'window accepted',
      'extra declined',
      'extra by card succeeded',
      'extra by transfer succeeded',
      'quote by transfer succeeded',
      'transfer_unmatched',
      'refund_failed',
    ]),
  );
});
