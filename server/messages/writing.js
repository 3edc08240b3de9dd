import { sql } from 'kysely';
import { HOUR } from '#core/durations.js';
import { MAX_MESSAGES_PER_HOUR } from '#core/threads.js';
import { publishChange } from '../changes/publish.js';
import { defineAllowance } from '../limits/allowance.js';
import { markReadAbout } from '../notices/inbox.js';
import { notify } from '../notices/notify.js';
import { attachPhoto } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { append, ensureThread, findThread, messagesOf } from '../threads/store.js';
import { findJob } from './jobs.js';
import { ofMember, otherIn, presentMessage } from './reading.js';
import { refuse } from './refusals.js';

const NOTICE = 'message_received';

const sending = defineAllowance({
  code: 'too_many_messages',
  max: MAX_MESSAGES_PER_HOUR,
  per: HOUR,
  en: (max) => `You can send ${max} messages an hour.`,
  ar: (max) => `يمكنك إرسال ${max} رسالة في الساعة.`,
});

async function threadToWrite(ctx, job) {
  if (!job.workerId) throw refuse.no_collector();
  return ensureThread(ctx, job);
}

// One notice stands for an hour of what is unread in a thread.
async function tellOther(ctx, job, thread, otherId) {
  const now = ctx.clock.now();
  const member = ctx.db.updateTable('threadMembers').where(ofMember(thread, otherId));
  const { unread, isMuted, toldAt } = await member
    .set((eb) => ({ unread: eb('unread', '+', 1) }))
    .returningAll()
    .executeTakeFirst();
  if (isMuted || (unread > 1 && now < toldAt + HOUR)) return;
  await member.set({ toldAt: now }).execute();
  await notify(ctx, otherId, NOTICE, { ...job.about, threadId: thread.id, reason: job.kind });
}

export async function sendMessage(ctx, user, named, { text = null, photoId = null, localId = null }) {
  const job = orNotFound(await findJob(ctx, user, named));
  if (!text && !photoId) throw refuse.message_empty();
  const thread = await threadToWrite(ctx, job);
  if (!job.isOpen) throw refuse.thread_closed();
  await sending.spend(ctx, user.id);

  await ctx.db
    .updateTable('threads')
    .set({ lastMessageAt: ctx.clock.now() })
    .where('id', '=', thread.id)
    .execute();
  const message = await append(ctx, thread, {
    senderId: user.id,
    text,
    localId,
    photoId: photoId && (await attachPhoto(ctx, user, photoId, { purpose: 'message', refId: thread.id })),
  });
  await tellOther(ctx, job, thread, otherIn(job, user));
  return presentMessage(ctx, job, user, message);
}

async function countAfter(ctx, thread, senderId, lastId) {
  const last = orNotFound(await messagesOf(ctx, thread).where('id', '=', lastId).executeTakeFirst());
  const { count } = await messagesOf(ctx, thread)
    .clearSelect()
    .select(ctx.db.fn.countAll().as('count'))
    .where(sql`("createdAt", "id") > (${last.createdAt}, ${last.id})`)
    .where('senderId', '=', senderId)
    .where('event', 'is', null)
    .executeTakeFirst();
  return count;
}

// What came after `upTo` was not on the reader's screen, and stays unread.
export async function markThreadRead(ctx, user, named, { upTo }) {
  const job = orNotFound(await findJob(ctx, user, named));
  const thread = job.workerId && (await findThread(ctx, job));
  if (!thread) return;
  const isMine = ofMember(thread, user.id);
  await ctx.db.selectFrom('threadMembers').select('unread').where(isMine).$call(ctx.dialect.lock).execute();
  const unread = upTo ? await countAfter(ctx, thread, otherIn(job, user), upTo) : 0;
  await ctx.db.updateTable('threadMembers').set({ unread }).where(isMine).execute();
  if (!unread) await markReadAbout(ctx, user, NOTICE, thread.id);
  await publishChange(ctx, [user.id], 'thread', job.jobId);
}

export async function muteThread(ctx, user, named, { isMuted }) {
  const job = orNotFound(await findJob(ctx, user, named));
  const thread = await threadToWrite(ctx, job);
  await ctx.db
    .updateTable('threadMembers')
    .set({ isMuted: Number(isMuted) })
    .where(ofMember(thread, user.id))
    .execute();
  await publishChange(ctx, [user.id], 'thread', job.jobId);
}
