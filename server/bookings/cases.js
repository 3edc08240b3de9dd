// What the operator can do about a disputed or stuck booking, and a contested no-show.
import { z } from 'zod';
import { STUCK_AFTER, VISIT_STATUSES } from '#core/booking-states.js';
import { amountMinor } from '../http/fields.js';
import { diaryChanged, lockDiary } from '../quotes/diary.js';
import { presentJob, presentTerms, presentWindow } from '../quotes/present.js';
import { transcriptOf } from '../threads/store.js';
import { callOff, lockBooking } from './bookings.js';
import { closeEscrow } from './escrow.js';
import { lapseOpenProposal, proposalsOf } from './proposal-endings.js';
import { addToRecord } from './providers.js';
import { refuse } from './refusals.js';
import { PARTIES, announce, findRow, tellProvider, updateBooking } from './store.js';
import { presentIssue } from './views.js';

async function contactsOf(ctx, booking) {
  const contacts = {};
  for (const role of PARTIES) {
    const { id, name, phone, email } = await findRow(ctx, 'users', booking[`${role}Id`]);
    const fields = { Id: id, Name: name, Phone: phone, Email: email };
    for (const [field, value] of Object.entries(fields)) contacts[role + field] = value;
  }
  return contacts;
}

async function describe(ctx, { refId }) {
  const booking = await findRow(ctx, 'bookings', refId);
  const job = presentJob(await findRow(ctx, 'serviceRequests', booking.requestId));
  const quote = presentTerms(ctx, await findRow(ctx, 'quotes', booking.quoteId));
  const extras = await proposalsOf(ctx, booking).where('kind', '=', 'extra').orderBy('id').execute();
  return {
    status: booking.status,
    ...job,
    ...presentIssue(booking),
    priceMinor: booking.priceMinor,
    amountMinor: booking.amountMinor,
    ...(await contactsOf(ctx, booking)),
    ...presentWindow(ctx, booking),
    bookedAt: ctx.iso(booking.createdAt),
    startedAt: ctx.iso(booking.startedAt),
    completedAt: ctx.iso(booking.completedAt),
    quote: { ...quote, leftOutTasks: quote.leftOutTasks.map((index) => job.tasks[index]) },
    extras: extras.map(({ status, priceMinor, note }) => ({ status, priceMinor, note })),
    thread: await transcriptOf(ctx, booking.requestId, booking.providerId),
  };
}

const onOpenBooking =
  (act) =>
  async (ctx, { settled, input, note }) => {
    const booking = await lockBooking(ctx, settled.refId);
    if (![...VISIT_STATUSES, 'disputed'].includes(booking.status)) {
      throw refuse.booking_changed({ status: booking.status });
    }
    await act(ctx, booking, { ...input, note });
  };

export async function decide(ctx, booking, earnedMinor, decisionNote) {
  await lapseOpenProposal(ctx, booking, 'window');
  await lockDiary(ctx, booking.providerId);
  const status = earnedMinor ? 'released' : 'refunded';
  const shares = await closeEscrow(ctx, booking, { status, earnedMinor, closedBy: 'operator', decisionNote });
  await diaryChanged(ctx, booking.providerId);
  await announce(ctx, booking, 'booking_settled', { by: 'operator', ...shares });
}

const moneyActions = {
  release: {
    summary: 'Pay the provider the whole price, extras included. Both sides see your note',
    run: onOpenBooking((ctx, booking, { note }) => decide(ctx, booking, booking.priceMinor, note)),
  },
  refund: {
    summary: 'Refund the resident in full. Both sides see your note',
    run: onOpenBooking((ctx, booking, { note }) =>
      booking.status === 'confirmed'
        ? callOff(ctx, booking, 'operator', note)
        : decide(ctx, booking, 0, note),
    ),
  },
  split: {
    summary:
      'Pay the provider part of the price, and refund the rest with its share of fee and tax. Both sides see your note',
    input: z.object({ providerMinor: amountMinor.describe("The provider's share, in minor units") }),
    run: onOpenBooking((ctx, booking, { providerMinor, note }) => {
      const { priceMinor } = booking;
      if (providerMinor >= priceMinor) throw refuse.split_out_of_range({ priceMinor });
      return decide(ctx, booking, providerMinor, note);
    }),
  },
};

const judgeNoShow =
  (noShow) =>
  async (ctx, { settled, note }) => {
    const booking = await lockBooking(ctx, settled.refId);
    await updateBooking(ctx, booking, { noShow, noShowNote: note });
    if (noShow === 'overturned') {
      const cancellations = Number(booking.closedBy === 'provider');
      await addToRecord(ctx, booking.providerId, { noShows: -1, cancellations });
    }
    await tellProvider(ctx, booking, 'booking_no_show_decided', { reason: noShow });
  };

export const bookingCases = {
  booking_disputed: { describe, actions: moneyActions },
  booking_stuck: {
    describe,
    actions: {
      ...moneyActions,
      wait: {
        summary: 'Give the job another week',
        run: onOpenBooking((ctx, booking) =>
          updateBooking(ctx, booking, { dueAt: ctx.clock.now() + STUCK_AFTER }),
        ),
      },
    },
  },
  no_show_contested: {
    async describe(ctx, found) {
      const { noShowContest, closedBy, closedAt } = await findRow(ctx, 'bookings', found.refId);
      const contest = { reason: noShowContest, cancelledBy: closedBy, cancelledAt: ctx.iso(closedAt) };
      return { ...contest, ...(await describe(ctx, found)) };
    },
    actions: {
      overturn: {
        summary: 'Take it off the profile and out of the ranking. The provider sees your note',
        run: judgeNoShow('overturned'),
      },
      uphold: { summary: 'Let it stand. The provider sees your note', run: judgeNoShow('upheld') },
    },
  },
};
