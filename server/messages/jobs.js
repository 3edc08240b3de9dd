// Who may talk about a job. Each kind gives what the user may know of its thread, or nothing to a stranger:
// { kind, jobId, residentId, workerId, isOpen, isResidentKnown, about }, where `about` goes into notices.
import { findWorkerProfile } from '../accounts/worker-profiles.js';
import { requestStatus } from '../quotes/present.js';
import { reaches } from '../quotes/reach.js';
import { refuse } from './refusals.js';
import { findThread } from '../threads/store.js';

const findRow = ({ db }, table, columns, match) =>
  db
    .selectFrom(table)
    .select(columns)
    .where((eb) => eb.and(match))
    .executeTakeFirst();

// The thread is that of whoever holds the pickup now, so a former collector has none.
async function pickup(ctx, user, jobId) {
  const row = await findRow(ctx, 'pickups', ['residentId', 'collectorId', 'wantedAt', 'endedAt'], {
    id: jobId,
  });
  if (![row?.residentId, row?.collectorId].includes(user.id)) return undefined;
  return {
    kind: 'pickup',
    jobId,
    residentId: row.residentId,
    workerId: row.collectorId,
    isOpen: row.collectorId !== null && row.endedAt === null,
    isResidentKnown: row.endedAt === null,
    about: { pickupId: jobId, when: ctx.iso(row.wantedAt) },
  };
}

async function isInvolved(ctx, request, workerId) {
  if (await findRow(ctx, 'quotes', ['id'], { requestId: request.id, providerId: workerId })) return true;
  if (await findThread(ctx, { jobId: request.id, workerId })) return true;
  return requestStatus(ctx, request) === 'open' && reaches(await findWorkerProfile(ctx, workerId), request);
}

async function request(ctx, user, jobId, providerId) {
  const row = await ctx.db
    .selectFrom('serviceRequests')
    .selectAll()
    .where('id', '=', jobId)
    .executeTakeFirst();
  const isResident = row?.residentId === user.id;
  if (!row || !(isResident || user.role === 'provider')) return undefined;

  const booking =
    row.bookingId && (await findRow(ctx, 'bookings', ['providerId', 'closedAt'], { id: row.bookingId }));
  const workerId = providerId ?? (isResident ? booking?.providerId : user.id);
  if (!workerId) throw refuse.provider_not_named();
  if (!(isResident || workerId === user.id) || !(await isInvolved(ctx, row, workerId))) return undefined;

  const isBooked = booking?.providerId === workerId;
  return {
    kind: 'request',
    jobId,
    residentId: row.residentId,
    workerId,
    isOpen: isBooked ? booking.closedAt === null : requestStatus(ctx, row) === 'open',
    isResidentKnown: isBooked,
    about: { requestId: jobId, providerId: workerId, category: row.category },
  };
}

export const findJob = (ctx, user, { kind, jobId, providerId }) =>
  ({ pickup, request })[kind](ctx, user, jobId, providerId);
