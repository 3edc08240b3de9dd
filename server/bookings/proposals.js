// One side proposes a new arrival window or an extra, and the other accepts or declines.
import {
  MAX_PROPOSALS,
  PAYMENT_LIFETIME,
  PROPOSAL_KINDS,
  TRANSFER_LIFETIME,
  proposalEnd,
} from '#core/booking-states.js';
import { priceQuote } from '#core/quote-pricing.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { insertRow, setColumns } from '../db/rows.js';
import { runHooks } from '../hooks.js';
import { isBusy } from '../quotes/diary.js';
import { requireUsableWindow } from '../quotes/refusals.js';
import { orNotFound } from '../refusals.js';
import { lockOwnBooking, moveBooking } from './bookings.js';
import { scheduleRelease } from './escrow.js';
import {
  abandonPayment,
  lockPendingPayment,
  offeredMethods,
  openPayment,
  resumeOrReplace,
} from './payments.js';
import {
  endProposal,
  lockOpenProposal,
  lockProposal,
  proposalsOf,
  tellOfProposal,
} from './proposal-endings.js';
import { refuse } from './refusals.js';
import { findRow, updateBooking } from './store.js';
import { presentProposal } from './views.js';

const isSameWindow = (one, other) =>
  one.windowStart === other.windowStart && one.windowEnd === other.windowEnd;

async function requireProviderFree(ctx, { providerId, quoteId }, { windowStart, windowEnd }) {
  const { workMinutes } = await findRow(ctx, 'quotes', quoteId);
  if (await isBusy(ctx, providerId, { quoteId, windowStart, windowEnd, workMinutes })) {
    throw refuse.provider_busy();
  }
}

const bareWords = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

// Only the two can judge what lies beyond the tasks; this catches a reason that is simply one of them.
async function requireBeyondTasks(ctx, booking, note) {
  const quote = await findRow(ctx, 'quotes', booking.quoteId);
  if (quote.kind !== 'fixed') return;
  const leftOut = JSON.parse(quote.leftOutTasks);
  const tasks = JSON.parse((await findRow(ctx, 'serviceRequests', booking.requestId)).tasks);
  if (tasks.some((task, index) => !leftOut.includes(index) && bareWords(task) === bareWords(note))) {
    throw refuse.task_already_paid();
  }
}

// Each checks what is proposed, deals with the one that is still open, and gives the new one's columns.
const TERMS = {
  async window(ctx, booking, { open, by, windowStart, windowEnd }) {
    const window = { windowStart, windowEnd };
    requireUsableWindow(ctx, window);
    if (isSameWindow(window, booking)) throw refuse.window_unchanged();
    await requireProviderFree(ctx, booking, window);
    if (open) {
      await endProposal(ctx, booking, open, {
        status: open.proposedBy === by ? 'withdrawn' : 'declined',
        by,
      });
    }
    return window;
  },
  async extra(ctx, booking, { open, extraMinor, note }) {
    if (open) throw refuse.extra_unanswered({ proposalId: open.id });
    if (!(await offeredMethods(ctx)).length) throw refuse.payments_not_set_up();
    await requireBeyondTasks(ctx, booking, note);
    return priceQuote(extraMinor, await readSettings(ctx));
  },
};

export async function propose(ctx, user, bookingId, input) {
  const booking = await lockOwnBooking(ctx, user, bookingId);
  const [kind, by] = [input.extraMinor ? 'extra' : 'window', user.role];
  if (!PROPOSAL_KINDS[kind].by.includes(by)) throw refuse.extra_is_providers();
  if (!PROPOSAL_KINDS[kind].from.includes(booking.status)) {
    throw refuse.booking_changed({ status: booking.status });
  }
  const own = await proposalsOf(ctx, booking).where('proposedBy', '=', by).execute();
  if (own.length >= MAX_PROPOSALS) throw refuse.too_many_proposals();

  const open = await lockOpenProposal(ctx, booking, kind);
  const terms = await TERMS[kind](ctx, booking, { ...input, open, by });
  const createdAt = ctx.clock.now();
  const proposal = await insertRow(ctx, 'proposals', {
    ...terms,
    id: newId(),
    bookingId,
    kind,
    proposedBy: by,
    note: input.note ?? null,
    status: 'open',
    createdAt,
    dueAt: proposalEnd(terms, createdAt),
  });
  await updateBooking(ctx, booking, { proposalCount: booking.proposalCount + 1 });
  await tellOfProposal(ctx, booking, proposal, 'proposed', by);
  await runHooks(ctx, 'proposalMade', proposal, booking);
  return presentProposal(ctx, proposal);
}

async function lockToAnswer(ctx, user, id, { isProposer }) {
  const booking = await lockOwnBooking(ctx, user, orNotFound(await findRow(ctx, 'proposals', id)).bookingId);
  const proposal = await lockProposal(ctx, id);
  if ((proposal.proposedBy === user.role) !== isProposer) {
    throw isProposer ? refuse.not_your_proposal() : refuse.own_proposal();
  }
  if (proposal.status !== 'open') throw refuse.proposal_closed({ status: proposal.status });
  return { booking, proposal };
}

async function payForExtra(ctx, { booking, proposal }, { paymentMethod: method, returnTo }) {
  if (!method) throw refuse.payment_method_missing();
  const { requestId, quoteId, residentId } = booking;
  const order = { proposalId: proposal.id, method };
  const resumed = await resumeOrReplace(ctx, await lockPendingPayment(ctx, requestId), order);
  if (resumed) return resumed;

  const dueAt = ctx.clock.now() + (method === 'card' ? PAYMENT_LIFETIME : TRANSFER_LIFETIME);
  const { version } = await findRow(ctx, 'quotes', quoteId);
  const payment = await openPayment(
    ctx,
    { ...order, requestId, quoteId, version, residentId, amountMinor: proposal.totalMinor, dueAt },
    { screen: `/bookings/${booking.id}`, returnTo },
  );
  await setColumns(ctx, 'proposals', proposal.id, {
    paymentId: payment.id,
    dueAt: Math.max(proposal.dueAt, dueAt),
  });
  await scheduleRelease(ctx, booking);
  return payment;
}

// An extra is accepted only once it is paid. Gives { bookingId, paymentId? }.
export async function acceptProposal(ctx, user, id, order) {
  const { booking, proposal } = await lockToAnswer(ctx, user, id, { isProposer: false });
  const bookingId = booking.id;
  if (proposal.kind === 'extra') {
    return { bookingId, paymentId: (await payForExtra(ctx, { booking, proposal }, order)).id };
  }
  await requireProviderFree(ctx, booking, proposal);
  await endProposal(ctx, booking, proposal, { status: 'accepted', by: user.role });
  await moveBooking(ctx, booking, proposal);
  return { bookingId };
}

// `status` is declined, by the other side, or withdrawn, by the proposer.
export async function turnDownProposal(ctx, user, id, status) {
  const isProposer = status === 'withdrawn';
  const { booking, proposal } = await lockToAnswer(ctx, user, id, { isProposer });
  const payment = proposal.kind === 'extra' && (await lockPendingPayment(ctx, booking.requestId));
  if (payment) {
    if (isProposer) throw refuse.extra_being_paid();
    await abandonPayment(ctx, payment, 'payment_cancelled');
    await scheduleRelease(ctx, booking);
  }
  await endProposal(ctx, booking, proposal, { status, by: user.role });
  return presentProposal(ctx, await findRow(ctx, 'proposals', id));
}
