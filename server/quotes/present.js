// The fields of requests and quotes that both sides may see.
import { ratingOf } from '../accounts/worker-profiles.js';
import { photoUrl } from '../photos/photos.js';

export const presentWindow = (ctx, row) => ({
  windowStart: ctx.iso(row.windowStart),
  windowEnd: ctx.iso(row.windowEnd),
});

export const photoUrlsOf = ({ photoIds }) => JSON.parse(photoIds).map(photoUrl);

export const requestStatus = (ctx, { status, expiresAt }) =>
  status === 'open' && expiresAt <= ctx.clock.now() ? 'expired' : status;

export const presentJob = (row) => ({
  category: row.category,
  description: row.description,
  photoUrls: photoUrlsOf(row),
  tasks: JSON.parse(row.tasks),
  needsMaterials: Boolean(row.needsMaterials),
});

export const presentRequest = (ctx, row) => ({
  id: row.id,
  ...presentJob(row),
  ...presentWindow(ctx, row),
  leewayHours: row.leewayHours,
  version: row.version,
  status: requestStatus(ctx, row),
  createdAt: ctx.iso(row.createdAt),
  expiresAt: ctx.iso(row.expiresAt),
});

export const presentTerms = (ctx, row) => ({
  priceMinor: row.priceMinor,
  feeMinor: row.feeMinor,
  taxMinor: row.taxMinor,
  totalMinor: row.totalMinor,
  ...presentWindow(ctx, row),
  kind: row.kind,
  leftOutTasks: JSON.parse(row.leftOutTasks),
  workMinutes: row.workMinutes,
  includesMaterials: Boolean(row.includesMaterials),
  note: row.note,
});

export const presentQuote = (ctx, row) => ({
  id: row.id,
  requestId: row.requestId,
  providerId: row.providerId,
  ...presentTerms(ctx, row),
  previous: row.previous && presentTerms(ctx, JSON.parse(row.previous)),
  status: row.status,
  isLapsed: row.status === 'sent' && row.windowEnd <= ctx.clock.now(),
  isPaused: row.status === 'sent' && Boolean(row.pauseId),
  isUnconfirmed: row.status === 'sent' && Boolean(row.unconfirmed),
  version: row.version,
});

// All that the ranking knows of a provider.
export const presentRecord = (row) => ({
  customerCount: row.customerCount ?? 0,
  customerRatingAvg: row.customerCount ? row.customerStars / row.customerCount : 0,
  noShowCount: row.noShows ?? 0,
  ...ratingOf(row),
});

export const presentOffer = (ctx, row) => ({
  providerName: row.name,
  providerAvatarUrl: photoUrl(row.avatarPhotoId),
  backgroundCheckedAt: row.backgroundCheckedAt,
  jobsDone: row.jobsDone ?? 0,
  ...presentQuote(ctx, row),
  ...presentRecord(row),
});

// What every notice about a request carries.
export const aboutRequest = ({ id, category }) => ({ requestId: id, category });
