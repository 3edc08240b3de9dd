import { isBusy } from './diary.js';
import { findOffer } from './rows.js';

// The code of the refusal that stands between this version of a quote and a booking, if any.
// The request must be locked.
export async function quoteObstacle(ctx, request, quoteId, version) {
  const quote = await findOffer(ctx, quoteId);
  if (request.status !== 'open') return `request_${request.status}`;
  if (quote.providerStatus !== 'active') return 'provider_unavailable';
  if (quote.status !== 'sent') return 'quote_withdrawn';
  if (quote.version !== version) return 'quote_changed';
  if (quote.windowEnd <= ctx.clock.now()) return 'quote_lapsed';
  if (!request.address) return 'address_removed';
  if (quote.unconfirmed) return 'quote_unconfirmed';
  return (await isBusy(ctx, quote.providerId, { ...quote, quoteId })) ? 'provider_busy' : undefined;
}
