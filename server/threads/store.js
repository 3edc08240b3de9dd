// The rows of a thread, and what other features write into it or read from it.
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { photoUrl } from '../photos/photos.js';

const TRANSCRIPT_LENGTH = 200;

export const findThread = ({ db }, { jobId, workerId }) =>
  db
    .selectFrom('threads')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('workerId', '=', workerId)
    .executeTakeFirst();

export async function ensureThread(ctx, { kind, jobId, residentId, workerId }) {
  const created = await ctx.db
    .insertInto('threads')
    .values({ id: newId(), kind, jobId, residentId, workerId })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) return findThread(ctx, { jobId, workerId });
  await ctx.db
    .insertInto('threadMembers')
    .values([residentId, workerId].map((userId) => ({ userId, threadId: created.id })))
    .execute();
  return created;
}

export async function append(ctx, thread, fields) {
  const message = await ctx.db
    .insertInto('messages')
    .values({ id: newId(), threadId: thread.id, createdAt: ctx.clock.now(), ...fields })
    .returningAll()
    .executeTakeFirst();
  await publishChange(ctx, [thread.residentId, thread.workerId], 'thread', thread.jobId);
  return message;
}

export const messagesOf = ({ db }, thread) =>
  db.selectFrom('messages').selectAll().where('threadId', '=', thread.id);

export function roleIn({ kind, residentId }, userId) {
  if (!userId) return null;
  return userId === residentId ? 'resident' : { request: 'provider', pickup: 'collector' }[kind];
}

// A line such as "Quote revised". Its own notice tells the other side, so it does not count as unread.
export async function addThreadEvent(
  ctx,
  { requestId, residentId, providerId, actorId = null },
  type,
  payload = {},
) {
  const thread = await ensureThread(ctx, {
    kind: 'request',
    jobId: requestId,
    residentId,
    workerId: providerId,
  });
  await append(ctx, thread, { senderId: actorId, event: JSON.stringify({ type, payload }) });
}

// The end of a thread, oldest first, for the operator to read in a case.
export async function transcriptOf(ctx, jobId, workerId) {
  const thread = await findThread(ctx, { jobId, workerId });
  if (!thread) return [];
  const newest = messagesOf(ctx, thread).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  return (await newest.limit(TRANSCRIPT_LENGTH).execute()).reverse().map((row) => ({
    sentAt: ctx.iso(row.createdAt),
    from: roleIn(thread, row.senderId),
    text: row.text,
    event: row.event && JSON.parse(row.event).type,
    photoUrl: photoUrl(row.photoId),
  }));
}
