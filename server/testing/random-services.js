// The moves of random play that concern home services, and the operator's desk.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { allowTransfers } from './services.js';
import { payoutAccountOf } from './wallets.js';

// The states from which a step or a proposal may succeed.
const BOOKING_STEPS = {
  start: ['confirmed'],
  complete: ['in_progress'],
  release: ['completed'],
  dispute: ['in_progress', 'completed'],
  cancel: ['confirmed'],
};
const PROPOSED_FROM = { window: ['confirmed'], extra: ['confirmed', 'in_progress', 'completed'] };
const USUAL_STEP = { confirmed: 'start', in_progress: 'complete', completed: 'release' };

const CASE_ACTIONS = {
  booking_disputed: ['release', 'refund', 'split'],
  booking_stuck: ['refund', 'wait'],
  pickup_stuck: ['cancel'],
  refund_failed: ['retry', 'mark_paid'],
  transfer_unmatched: ['refund', 'book', 'void'],
};

export const SERVICE_WEIGHTS = {
  request: 3,
  checkout: 5,
  receive: 4,
  bookingStep: 6,
  propose: 4,
  answer: 5,
  settle: 2,
  gateway: 1,
};

export const pick = (items, die) => items[die % items.length];
export const recent = (items, die) => pick(items.slice(-3), die);

const methodFor = (die) => pick(['card', 'transfer'], die);

// Adds to the model the quotes and extras that were offered, and `atBankMinor`: what has come in by transfer
// less what has gone back by hand.
export async function playServices(city, model, send) {
  const { residents, providers } = Object.assign(model, { quotes: [], extras: {}, atBankMinor: 0 });
  const operator = await city.operator();
  const [transfers, proposals] = [[], []];
  await allowTransfers(city);

  const windowFrom = (minutes) => ({
    windowStart: city.inMinutes(minutes),
    windowEnd: city.inMinutes(36 * 60),
  });

  async function anyBooking(who, which) {
    const resident = pick(residents, who);
    const booking = pick((await resident.get('/bookings?limit=2')).items, which);
    const provider = providers.find(({ id }) => id === booking?.provider.id);
    return { booking, resident, provider };
  }

  async function pay(resident, path, order) {
    const answer = await send(resident, path, order);
    if (answer?.method === 'transfer') transfers.push(answer);
    return answer;
  }

  const openCases = async () =>
    (await operator.get('/admin/cases?limit=100')).items.filter(({ kind }) => CASE_ACTIONS[kind]);

  async function settle({ id }, action) {
    const { details } = await operator.get(`/admin/cases/${id}`);
    const settlement = { action, note: 'Checked', input: { providerMinor: 33 } };
    const settled = await send(operator, `/admin/cases/${id}/settle`, settlement);
    if (action !== 'book') expect(settled).toMatchObject({ status: 'closed' });
    if (action === 'void') model.atBankMinor -= details.receivedMinor;
    if (action === 'mark_paid') model.atBankMinor -= details.amountMinor;
  }

  const moves = {
    async request([who, price]) {
      const resident = pick(residents, who);
      const window = windowFrom(100);
      const job = { category: 'cleaning', description: 'Windows', addressId: resident.address.id, ...window };
      const { id: requestId } = await resident.post('/service-requests', job);
      for (const [index, provider] of providers.entries()) {
        const terms = { requestId, priceMinor: 500 + price + index, ...window };
        const { id: quoteId, version, totalMinor } = await send(provider, '/quotes', terms);
        model.quotes.push({ quoteId, version, totalMinor, resident });
      }
    },

    async checkout([which, how]) {
      const { resident, quoteId, version } = recent(model.quotes, which) ?? {};
      if (resident) await pay(resident, '/checkout', { quoteId, version, paymentMethod: methodFor(how) });
    },

    // Mostly the newest transfer with its right amount; else one that may have ended, or a wrong amount.
    async receive([which, oddity, slip]) {
      const isOdd = oddity % 4 === 0;
      const payment = isOdd ? recent(transfers, which) : transfers.pop();
      if (!payment) return;
      const amountMinor = payment.amountMinor + (isOdd ? pick([-7, 0, 11], slip) : 0);
      await send(operator, `/admin/payments/${payment.id}/received`, {
        amountMinor,
        reference: randomUUID(),
      });
      model.atBankMinor += amountMinor;
    },

    async bookingStep([which, oddity, who]) {
      const { booking, resident, provider } = await anyBooking(who, which);
      if (!booking) return;
      const step =
        (oddity % 2 && USUAL_STEP[booking.status]) ||
        pick(['dispute', 'cancel', ...Object.keys(BOOKING_STEPS)], which);
      const isProviders = ['start', 'complete'].includes(step) || (step === 'cancel' && oddity % 4);
      const path = `/bookings/${booking.id}/${step}`;
      if (await send(isProviders ? provider : resident, path, { reason: 'Not as agreed' })) {
        expect(BOOKING_STEPS[step]).toContain(booking.status);
      }
    },

    async propose([which, what, who, amount]) {
      const { booking, resident, provider } = await anyBooking(who, which);
      if (!booking) return;
      const kind = what % 3 ? 'extra' : 'window';
      const [from, to] = kind === 'window' && what % 2 ? [resident, provider] : [provider, resident];
      const terms = kind === 'extra' ? { extraMinor: 1 + amount, note: 'More' } : windowFrom(amount % 120);
      const path = `/bookings/${booking.id}`;
      const proposal = await send(from, `${path}/proposals`, terms);
      if (!proposal) return;
      expect(PROPOSED_FROM[kind]).toContain(booking.status);
      // A second try with a new key may have replaced it.
      const open = (await to.get(path)).proposals.findLast((made) => made.kind === kind);
      proposals.push({ ...open, from, to });
      model.extras[open.id] = open.totalMinor;
    },

    async answer([which, what, how]) {
      const proposal = pick(proposals.slice(-2), which);
      if (!proposal) return;
      const { id, kind, bookingId, from, to, windowStart } = proposal;
      const answer = pick(['accept', 'accept', 'accept', 'accept', 'decline', 'withdraw'], what);
      const person = answer === 'withdraw' ? from : to;
      const before = await person.get(`/bookings/${bookingId}`);
      const done = await pay(person, `/proposals/${id}/${answer}`, { paymentMethod: methodFor(how) });
      if (!done) return;
      expect(before.proposals.find((made) => made.id === id).status).toBe('open');
      expect(PROPOSED_FROM[kind]).toContain(before.status);
      if (answer === 'accept' && kind === 'window') expect(done.windowStart).toBe(windowStart);
    },

    async settle([which, how]) {
      const found = pick(await openCases(), which);
      if (found) await settle(found, pick(CASE_ACTIONS[found.kind], how));
    },

    gateway: ([payments, refunds]) =>
      city.setGateway({
        payments: pick(['succeed', 'succeed', 'succeed', 'fail', 'pending'], payments),
        refunds: pick(['succeed', 'fail', 'pending'], refunds),
      }),
  };

  // The operator sends back all the money that belongs to no booking.
  async function clearDesk() {
    for (const resident of residents) await resident.put('/wallet/payout-account', payoutAccountOf(resident));
    for (const found of await openCases()) {
      const action = { refund_failed: 'retry', transfer_unmatched: 'refund' }[found.kind];
      if (action) await settle(found, action);
    }
    for (const { id, amountMinor } of (await operator.get('/admin/payouts?limit=100')).items) {
      await operator.post(`/admin/payouts/${id}/paid`);
      model.atBankMinor -= amountMinor;
    }
  }

  return { moves, clearDesk };
}
