import { TZDate } from '@date-fns/tz';
import { sql } from 'kysely';
import { DAY } from '#core/durations.js';

const NOTICE_LIFETIME = 90 * DAY;
const ID_LENGTH = 36;
const BATCH_SIZE = 1000;

// Earlier payloads open with the id of their record.
const opensWith = (field) => sql`"payload" like ${`{"${field}":"%`}`;
const idIn = (field) => sql`substr("payload", ${sql.lit(`{"${field}":"`.length + 1)}, ${sql.lit(ID_LENGTH)})`;
const payloadWith = (name, value) =>
  sql`coalesce(${sql.lit(`{"${name}":"`)} || ${value} || '",' || substr("payload", 2), "payload")`;

async function nameServiceJobs(db) {
  const requests = db.selectFrom('serviceRequests').select('serviceRequests.category');
  const through = (table) => requests.innerJoin(table, `${table}.requestId`, 'serviceRequests.id');
  const sources = {
    requestId: [requests, 'serviceRequests.id'],
    bookingId: [through('bookings'), 'bookings.id'],
    txnId: [through('payments').innerJoin('transfers', 'transfers.refId', 'payments.id'), 'transfers.id'],
  };
  for (const [field, [source, id]] of Object.entries(sources)) {
    const payload = payloadWith('category', source.where(id, '=', idIn(field)));
    await db.updateTable('notices').set({ payload }).where(opensWith(field)).execute();
  }
}

// One by one, so it leaves out those that the first sweep will delete.
async function namePickups(db) {
  const { newest } = await db
    .selectFrom('notices')
    .select(db.fn.max('createdAt').as('newest'))
    .executeTakeFirst();
  if (newest === null) return;
  const stamp = await db.selectFrom('settings').select('value').where('name', '=', 'city').executeTakeFirst();
  const { timeZone } = JSON.parse(stamp.value);
  for (let after = ''; after !== undefined;) {
    const rows = await db
      .selectFrom('notices')
      .innerJoin('pickups', (join) => join.on('pickups.id', '=', idIn('pickupId')))
      .select(['notices.id', 'payload', 'wantedAt'])
      .where(opensWith('pickupId'))
      .where('notices.dueAt', '>', newest)
      .where('notices.id', '>', after)
      .orderBy('notices.id')
      .limit(BATCH_SIZE)
      .execute();
    for (const { id, payload, wantedAt } of rows) {
      const named = { ...JSON.parse(payload), when: new TZDate(wantedAt, timeZone).toISOString() };
      await db
        .updateTable('notices')
        .set({ payload: JSON.stringify(named) })
        .where('id', '=', id)
        .execute();
    }
    after = rows.at(-1)?.id;
  }
}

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
  // Every notice now names its job.
  await nameServiceJobs(db);
  await namePickups(db);
}
