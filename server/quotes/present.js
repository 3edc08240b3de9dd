// The fields of requests and quotes that both sides may see.
import { photoUrl } from '../photos/photos.js';

export const presentWindow = (ctx, row) => ({
  windowStart: ctx.iso(row.windowStart),
  windowEnd: ctx.iso(row.windowEnd),
});

export const photoUrlsOf = ({ photoIds }) => JSON.parse(photoIds).map(photoUrl);

export const requestStatus = (ctx, { status, expiresAt }) =>
  status === 'open' && expiresAt <= ctx.clock.now() ? 'expired' : status;

export const presentRequest = (ctx, row) => ({
  id: row.id,
  category: row.category,
  description: row.description,
  photoUrls: photoUrlsOf(row),
  ...presentWindow(ctx, row),
  status: requestStatus(ctx, row),
  createdAt: ctx.iso(row.createdAt),
  expiresAt: ctx.iso(row.expiresAt),
});

export const presentQuote = (ctx, row) => ({
  id: row.id,
  requestId: row.requestId,
  providerId: row.providerId,
  priceMinor: row.priceMinor,
  feeMinor: row.feeMinor,
  taxMinor: row.taxMinor,
  totalMinor: row.totalMinor,
  ...presentWindow(ctx, row),
  includesMaterials: Boolean(row.includesMaterials),
  note: row.note,
  status: row.status,
  isLapsed: row.status === 'sent' && row.windowEnd <= ctx.clock.now(),
  version: row.version,
});
