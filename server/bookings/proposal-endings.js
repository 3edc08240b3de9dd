// How a proposal ends, and how the other side hears of it.
import { sql } from 'kysely';
import { setColumns } from '../db/rows.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { presentWindow } from '../quotes/present.js';
import { dropPayment, lockPendingPayment, tellPayer } from './payments.js';
import { announce, findRow, noteInThread, publishBooking } from './store.js';

export async function tellOfProposal(ctx, booking, proposal, event, by) {
  const { kind, totalMinor } = proposal;
  const terms = kind === 'window' ? presentWindow(ctx, proposal) : { totalMinor };
  await announce(ctx, booking, `proposal_${event === 'proposed' ? 'made' : event}`, {
    ...terms,
    by,
    proposalId: proposal.id,
    reason: kind,
  });
  await noteInThread(ctx, booking, `${kind}_${event}`, { ...terms, by });
  await publishBooking(ctx, booking);
}

export async function endProposal(ctx, booking, proposal, { status, by, paymentId }) {
  await setColumns(ctx, 'proposals', proposal.id, {
    status,
    paymentId,
    endedAt: ctx.clock.now(),
    dueAt: null,
  });
  await tellOfProposal(ctx, booking, proposal, status, by);
}

// A proposal outlasts any payment for it, so this has none to end.
export const proposalLapse = {
  table: 'proposals',
  fire: async (ctx, proposal) =>
    endProposal(ctx, await findRow(ctx, 'bookings', proposal.bookingId), proposal, { status: 'lapsed' }),
};

export const lockProposal = (ctx, id) => lockCurrent(ctx, proposalLapse, id);

export const proposalsOf = ({ db }, booking) =>
  db.selectFrom('proposals').selectAll().where('bookingId', '=', booking.id);

export async function lockOpenProposal(ctx, booking, kind) {
  if (!booking.proposalCount) return undefined;
  const found = await proposalsOf(ctx, booking)
    .where('kind', '=', kind)
    .where('status', '=', sql.lit('open'))
    .executeTakeFirst();
  const proposal = found && (await lockProposal(ctx, found.id));
  return proposal?.status === 'open' ? proposal : undefined;
}

// For a booking that has moved on without an answer.
export async function lapseOpenProposal(ctx, booking, kind) {
  const proposal = await lockOpenProposal(ctx, booking, kind);
  if (!proposal) return;
  await endProposal(ctx, booking, proposal, { status: 'lapsed' });
  const payment = kind === 'extra' && (await lockPendingPayment(ctx, booking.requestId));
  if (!payment) return;
  await dropPayment(ctx, payment, 'proposal_closed');
  await tellPayer(ctx, payment, 'payment_stopped');
}
