// What the operator can do about a disputed or stuck booking, a low rating and a failed refund.
import { z } from 'zod';
import { STUCK_AFTER, VISIT_STATUSES } from '#core/booking-states.js';
import { suspendUser } from '../accounts/suspension.js';
import { amountMinor } from '../http/fields.js';
import { bookingsInFull } from './views.js';
import { announce, callOff, lockBooking } from './bookings.js';
import { closeEscrow, updateBooking } from './escrow.js';
import { presentWindow } from '../quotes/present.js';
import { countOnRecord, showProvider } from './providers.js';
import { failedRefundCase } from './refunds.js';
import { refuse } from './refusals.js';

const FACTS = ['status', 'category', 'description', 'disputeReason', 'priceMinor', 'amountMinor'];
const PARTIES = ['resident', 'provider'].flatMap((role) => [`${role}Id`, `${role}Name`, `${role}Phone`]);

async function describe(ctx, { refId }) {
  const row = await bookingsInFull(ctx).where('bookings.id', '=', refId).executeTakeFirst();
  return {
    ...Object.fromEntries([...FACTS, ...PARTIES].map((field) => [field, row[field]])),
    ...presentWindow(ctx, row),
    startedAt: ctx.iso(row.startedAt),
    completedAt: ctx.iso(row.completedAt),
  };
}

const onBooking =
  (act) =>
  async (ctx, { settled, input }) => {
    const booking = await lockBooking(ctx, settled.refId);
    if (![...VISIT_STATUSES, 'disputed'].includes(booking.status)) {
      throw refuse.booking_changed({ status: booking.status });
    }
    await act(ctx, booking, input);
  };

async function decide(ctx, booking, earnedMinor) {
  const status = earnedMinor ? 'released' : 'refunded';
  const shares = await closeEscrow(ctx, booking, { status, earnedMinor, closedBy: 'operator' });
  await announce(ctx, booking, 'booking_settled', { by: 'operator', ...shares });
}

const moneyActions = {
  release: {
    summary: 'Pay the provider the whole quote',
    run: onBooking((ctx, booking) => decide(ctx, booking, booking.priceMinor)),
  },
  refund: {
    summary: 'Refund the resident in full',
    run: onBooking(async (ctx, booking) => {
      if (booking.status !== 'confirmed') return decide(ctx, booking, 0);
      await callOff(ctx, booking, 'operator');
      await countOnRecord(ctx, booking.providerId, 'noShows');
    }),
  },
  split: {
    summary: 'Pay the provider part of the quote, and refund the rest with its share of fee and tax',
    input: z.object({ providerMinor: amountMinor.describe("The provider's share, in minor units") }),
    run: onBooking((ctx, booking, { providerMinor }) => {
      const { priceMinor } = booking;
      if (providerMinor >= priceMinor) throw refuse.split_out_of_range({ priceMinor });
      return decide(ctx, booking, providerMinor);
    }),
  },
};

export const serviceCases = {
  booking_disputed: { summary: 'A resident raised an issue with a job', describe, actions: moneyActions },
  booking_stuck: {
    summary: 'A booking is unfinished a week after its arrival window',
    describe,
    actions: {
      ...moneyActions,
      wait: {
        summary: 'Give the job another week',
        run: onBooking((ctx, { id }) => updateBooking(ctx, id, { dueAt: ctx.clock.now() + STUCK_AFTER })),
      },
    },
  },
  low_rating: {
    summary: "A provider's average rating is low",
    async describe(ctx, { refId }) {
      const { name, ratingAvg, reviewCount, jobsDone, cancellations, noShows } = await showProvider(
        ctx,
        refId,
      );
      return { name, ratingAvg, reviewCount, jobsDone, cancellations, noShows };
    },
    actions: {
      suspend: {
        summary: 'Suspend the provider, which withdraws their quotes and refunds unstarted jobs',
        run: (ctx, { operator, settled }) =>
          suspendUser(ctx, operator, settled.refId, { note: 'Low rating' }),
      },
      dismiss: { summary: 'Let the provider carry on' },
    },
  },
  refund_failed: failedRefundCase,
};
