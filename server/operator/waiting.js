import { formatDecimal } from '#core/typed-numbers.js';
import { listApplications } from '../accounts/vetting.js';
import { listAwaitedTransfers } from '../bookings/awaited-transfers.js';
import { listOpenCases } from '../cases/settle.js';
import { listPayouts } from './payouts.js';

const PAYOUT_PREFIXES = { waiting: '', on_hold: 'On hold: ', exported: 'Exported, to be marked: ' };

const amountOf = ({ amountMinor, currency }, { minorDigits }) =>
  `${formatDecimal(amountMinor, minorDigits)} ${currency}`;

const QUEUES = {
  application: {
    list: listApplications,
    describe: ({ userId, submittedAt, name, role }) => ({
      id: userId,
      since: submittedAt,
      summary: `${name} applies as a ${role}`,
    }),
  },
  case: {
    list: listOpenCases,
    describe: ({ id, createdAt, summary }) => ({ id, since: createdAt, summary }),
  },
  payout: {
    list: listPayouts,
    describe: (payout, city) => ({
      id: payout.id,
      since: payout.createdAt,
      summary: `${PAYOUT_PREFIXES[payout.status]}${amountOf(payout, city)} to ${payout.name}`,
    }),
  },
  payment: {
    list: listAwaitedTransfers,
    describe: (payment, city) => ({
      id: payment.id,
      since: payment.createdAt,
      summary: `${amountOf(payment, city)} from ${payment.name}, with the reference ${payment.reference}`,
    }),
  },
};

const oldestFirst = (a, b) => Date.parse(a.since) - Date.parse(b.since) || (a.id < b.id ? -1 : 1);

// Every queue is ordered by (time, id), so one cursor serves them all.
export async function listWaiting(ctx, paging) {
  const found = [];
  let hasMore = false;
  for (const [kind, { list, describe }] of Object.entries(QUEUES)) {
    const { items, nextCursor } = await list(ctx, paging);
    found.push(...items.map((item) => ({ kind, ...describe(item, ctx.city) })));
    hasMore ||= Boolean(nextCursor);
  }
  const items = found.sort(oldestFirst).slice(0, paging.limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor: hasMore || found.length > items.length ? `${Date.parse(last.since)}_${last.id}` : null,
  };
}
