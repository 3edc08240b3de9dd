import { sql } from 'kysely';

const counter = 'integer not null default 0';
const list = "text not null default '[]'";

export async function up({ db, table, index, addColumns }) {
  // A new arrival window or an extra to pay. paymentId is the latest try at paying for an extra.
  await table('proposals', {
    id: 'id primary key',
    bookingId: 'id not null references bookings',
    kind: 'text not null',
    proposedBy: 'text not null',
    windowStart: 'bigint',
    windowEnd: 'bigint',
    priceMinor: 'bigint',
    feeMinor: 'bigint',
    taxMinor: 'bigint',
    totalMinor: 'bigint',
    note: 'text',
    paymentId: 'id',
    status: 'text not null',
    createdAt: 'bigint not null',
    endedAt: 'bigint',
    dueAt: 'bigint',
  });
  await index('proposals', ['bookingId']);

  await addColumns('payments', { proposalId: 'id', reference: 'text' });
  await index('payments', ['reference'], { unique: true, where: '"reference" is not null' });
  const isAwaited = `"status" = 'pending' and "method" = 'transfer'`;
  await index('payments', ['createdAt', 'id'], { where: isAwaited });
  await index('payments', ['residentId']);

  // Money that the operator has seen arrive for a payment. The reference is the bank's own.
  await table('bankCredits', {
    id: 'id primary key',
    paymentId: 'id not null references payments',
    amountMinor: 'bigint not null',
    reference: 'text',
    status: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('bankCredits', ['paymentId']);

  await addColumns('bookings', {
    extraMinor: 'bigint not null default 0',
    proposalCount: counter,
    movedAt: 'bigint',
    disputePhotoIds: list,
    disputeAnswer: 'text',
    answerPhotoIds: list,
    decisionNote: 'text',
    noShow: 'text',
    noShowContest: 'text',
    noShowNote: 'text',
  });

  await addColumns('reviews', {
    reply: 'text',
    repliedAt: 'bigint',
    reportReason: 'text',
    reportedAt: 'bigint',
    removedAt: 'bigint',
  });
  await db.schema.dropIndex('reviews_authorId').execute();
  await index('reviews', ['authorId', 'providerId']);

  await addColumns('providerRecords', { fixedJobs: counter, fixedJobsKept: counter, introduction: 'text' });
  const released = sql`select count(*) from bookings
    where "providerId" = "providerRecords"."userId" and status = 'released'`;
  const customers = sql`(select avg(stars) as mean from reviews
    where "providerId" = "providerRecords"."userId" group by "authorId") as customers`;
  await sql`update "providerRecords" set
    "fixedJobs" = (${released}),
    "fixedJobsKept" = (${released}),
    "jobsDone" = "jobsDone" + (${released} and "completedAt" is null),
    "customerCount" = (select count(*) from ${customers}),
    "customerStars" = (select coalesce(sum(mean), 0) from ${customers})`.execute(db);
}
