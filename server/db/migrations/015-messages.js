import { DAY } from '#core/durations.js';

const NOTICE_LIFETIME = 90 * DAY;

export async function up({ table, index, addColumns, db }) {
  // One for each request and provider, or pickup and collector.
  await table('threads', {
    id: 'id primary key',
    kind: 'text not null',
    jobId: 'id not null',
    residentId: 'id not null references users',
    workerId: 'id not null references users',
    lastMessageAt: 'bigint',
  });
  await index('threads', ['jobId', 'workerId'], { unique: true });

  await table(
    'threadMembers',
    {
      userId: 'id not null references users',
      threadId: 'id not null references threads',
      unread: 'integer not null default 0',
      isMuted: 'integer not null default 0',
      toldAt: 'bigint',
      reportReason: 'text',
    },
    { primaryKey: ['threadId', 'userId'] },
  );
  await index('threadMembers', ['userId']);
  await index('threadMembers', ['userId', 'threadId'], { where: '"unread" > 0', name: 'unreadThreads' });

  // Text and a photo from one of the two, or an event of the job.
  await table('messages', {
    id: 'id primary key',
    threadId: 'id not null references threads',
    senderId: 'id',
    text: 'text',
    photoId: 'id',
    event: 'text',
    localId: 'text',
    createdAt: 'bigint not null',
  });
  await index('messages', ['threadId', 'createdAt', 'id']);

  // How to reach a user whose app is closed, and when to look whether that is needed. The id is the user's.
  await table('outreach', {
    id: 'id primary key references users',
    language: "text not null default 'en'",
    failures: 'integer not null default 0',
    sentOn: 'text',
    sentThatDay: 'integer not null default 0',
    dueAt: 'bigint',
  });

  await addColumns('notices', { sentAt: 'bigint', dueAt: 'bigint' });
  await db
    .updateTable('notices')
    .set((eb) => ({ dueAt: eb('createdAt', '+', NOTICE_LIFETIME) }))
    .execute();
}
