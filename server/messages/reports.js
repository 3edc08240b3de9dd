import { closeCases, openCase } from '../cases/cases.js';
import { deletePhoto } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { findThread, messagesOf, roleIn, transcriptOf } from '../threads/store.js';
import { publishChange } from '../changes/publish.js';
import { findJob } from './jobs.js';
import { ofMember, otherIn } from './reading.js';
import { refuse } from './refusals.js';
import { muteThread } from './writing.js';

const REPORT_CASE = 'thread_reported';

// Each of the two has a case of their own, so that neither can silence the other by reporting first.
const caseRef = (threadId, reporterId) => `${threadId}:${reporterId}`;

export async function reportThread(ctx, user, named, { reason = null }) {
  const job = orNotFound(await findJob(ctx, user, named));
  const thread = job.workerId && (await findThread(ctx, job));
  const reportedId = otherIn(job, user);
  const theirs =
    thread && messagesOf(ctx, thread).where('senderId', '=', reportedId).where('event', 'is', null);
  if (!(await theirs?.limit(1).executeTakeFirst())) throw refuse.nothing_to_report();
  await muteThread(ctx, user, named, { isMuted: true });
  await ctx.db
    .updateTable('threadMembers')
    .set({ reportReason: reason })
    .where(ofMember(thread, user.id))
    .execute();
  // Nobody's own case, so that a report holds up no erasure.
  await openCase(ctx, {
    kind: REPORT_CASE,
    refId: caseRef(thread.id, user.id),
    details: { threadId: thread.id, reportedBy: roleIn(thread, user.id), reportedId },
  });
}

async function deleteMessages(ctx, match) {
  const deleted = await ctx.db.deleteFrom('messages').where(match).returning('photoId').execute();
  for (const { photoId } of deleted) await deletePhoto(ctx, photoId);
}

const threadOfCase = ({ db }, { details }) =>
  db.selectFrom('threads').selectAll().where('id', '=', details.threadId).executeTakeFirst();

export const reportCases = {
  [REPORT_CASE]: {
    async describe(ctx, found) {
      const thread = await threadOfCase(ctx, found);
      if (!thread) return undefined;
      const reporter = ofMember(thread, otherIn(thread, { id: found.details.reportedId }));
      const { reportReason } = await ctx.db
        .selectFrom('threadMembers')
        .selectAll()
        .where(reporter)
        .executeTakeFirst();
      return {
        reason: reportReason,
        [`${thread.kind}Id`]: thread.jobId,
        thread: await transcriptOf(ctx, thread.jobId, thread.workerId),
      };
    },
    actions: {
      remove: {
        summary: "Delete the reported person's messages in it",
        async run(ctx, { settled }) {
          const { id, jobId, residentId, workerId } = await threadOfCase(ctx, settled);
          const { reportedId } = settled.details;
          await deleteMessages(ctx, (eb) =>
            eb.and({ threadId: id, senderId: reportedId }).and('event', 'is', null),
          );
          await publishChange(ctx, [residentId, workerId], 'thread', jobId);
        },
      },
      keep: { summary: 'Leave it as it is; it stays muted for whoever reported it' },
    },
  },
};

// The whole thread goes, since the other side's words are about this person too.
export async function eraseThreads(ctx, user) {
  const { db } = ctx;
  const own = await db.selectFrom('threadMembers').select('threadId').where('userId', '=', user.id).execute();
  for (const { threadId } of own) {
    await deleteMessages(ctx, (eb) => eb('threadId', '=', threadId));
    const members = await db
      .deleteFrom('threadMembers')
      .where('threadId', '=', threadId)
      .returning('userId')
      .execute();
    for (const { userId } of members) {
      const refId = caseRef(threadId, userId);
      await closeCases(ctx, { refId, kinds: [REPORT_CASE], resolution: 'erased' });
    }
    await db.deleteFrom('threads').where('id', '=', threadId).execute();
  }
}
