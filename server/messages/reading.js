import { sql } from 'kysely';
import { presentPage, readPage, wholeList } from '../db/page.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { findThread, messagesOf, roleIn } from '../threads/store.js';
import { findJob } from './jobs.js';

const MOST_LISTED = 100;

export const otherIn = ({ residentId, workerId }, user) => (user.id === residentId ? workerId : residentId);

// As with the job's own photos, a worker sees those of a home only while the job is theirs to do.
const seesPhotos = (job, user) => job.isOpen || user.id === job.residentId;

export function presentMessage(ctx, job, user, row) {
  const isMine = row.senderId === user.id;
  return {
    id: row.id,
    from: roleIn(job, row.senderId),
    isMine,
    localId: isMine ? row.localId : null,
    text: row.text,
    hasPhoto: row.photoId !== null,
    photoUrl: isMine || seesPhotos(job, user) ? photoUrl(row.photoId) : null,
    event: JSON.parse(row.event),
    createdAt: ctx.iso(row.createdAt),
  };
}

async function presentOther({ db }, job, user) {
  const id = otherIn(job, user);
  if (!id || (id === job.residentId && !job.isResidentKnown)) return { name: null, avatarUrl: null };
  const other = await db
    .selectFrom('users')
    .select(['name', 'avatarPhotoId'])
    .where('id', '=', id)
    .executeTakeFirst();
  return { name: other.name, avatarUrl: photoUrl(other.avatarPhotoId) };
}

export const ofMember = (thread, userId) => (eb) => eb.and({ threadId: thread.id, userId });

export async function listMessages(ctx, user, named, paging) {
  const job = orNotFound(await findJob(ctx, user, named));
  const thread = job.workerId && (await findThread(ctx, job));
  const [page, member] = thread
    ? await Promise.all([
        readPage(messagesOf(ctx, thread), paging),
        ctx.db.selectFrom('threadMembers').selectAll().where(ofMember(thread, user.id)).executeTakeFirst(),
      ])
    : [{ rows: [], nextCursor: null }];
  return {
    ...presentPage(page, (row) => presentMessage(ctx, job, user, row)),
    thread: {
      isOpen: job.isOpen,
      isMuted: Boolean(member?.isMuted),
      unread: member?.unread ?? 0,
      category: job.about.category ?? null,
      other: await presentOther(ctx, job, user),
    },
  };
}

export async function listUnread({ db }, user) {
  const rows = await db
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadId')
    .leftJoin('pickups', 'pickups.id', 'jobId')
    .select(['jobId', 'workerId', 'unread'])
    // A former collector's thread can no longer be opened.
    .where((eb) => eb('pickups.id', 'is', null).or('collectorId', '=', eb.ref('workerId')))
    .where('userId', '=', user.id)
    .where('unread', '>', sql.lit(0))
    .where('isMuted', '=', 0)
    .orderBy('threadId', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return wholeList(rows);
}

// The providers with whom a resident has exchanged words about a request, latest first.
export async function listRequestThreads(ctx, user, requestId) {
  const own = ctx.db.selectFrom('serviceRequests').select('id').where('residentId', '=', user.id);
  orNotFound(await own.where('id', '=', requestId).executeTakeFirst());
  const rows = await ctx.db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'workerId')
    .leftJoin('quotes', (join) => join.onRef('requestId', '=', 'jobId').onRef('providerId', '=', 'workerId'))
    .select(['workerId', 'users.name', 'avatarPhotoId', 'lastMessageAt', 'quotes.status as quoteStatus'])
    .where('jobId', '=', requestId)
    .where('lastMessageAt', 'is not', null)
    .orderBy('lastMessageAt', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return wholeList(
    rows.map((row) => ({
      providerId: row.workerId,
      name: row.name,
      avatarUrl: photoUrl(row.avatarPhotoId),
      hasQuote: ![null, 'withdrawn'].includes(row.quoteStatus),
      lastMessageAt: ctx.iso(row.lastMessageAt),
    })),
  );
}

export async function canSeeMessagePhoto(ctx, user, threadId) {
  const thread = await ctx.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
  const job = thread && (await findJob(ctx, user, { ...thread, providerId: thread.workerId }));
  return Boolean(job) && job.workerId === thread.workerId && seesPhotos(job, user);
}
