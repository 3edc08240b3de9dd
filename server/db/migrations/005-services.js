const amount = 'bigint not null';
const time = 'bigint not null';
const counter = 'integer not null default 0';

export async function up({ table, index }) {
  // lat and lng are the snapped pin; the exact one is in the copy of the address.
  await table('serviceRequests', {
    id: 'id primary key',
    residentId: 'id not null references users',
    category: 'id not null',
    description: 'text not null',
    photoIds: 'text not null',
    addressId: 'id not null',
    address: 'text',
    lat: 'double precision not null',
    lng: 'double precision not null',
    windowStart: time,
    windowEnd: time,
    status: 'text not null',
    providerCount: 'integer not null',
    bookingId: 'id',
    repostId: 'id',
    createdAt: time,
    expiresAt: time,
    dueAt: 'bigint',
  });
  const isOpen = `"status" = 'open'`;
  await index('serviceRequests', ['residentId', 'createdAt', 'id']);
  await index('serviceRequests', ['residentId', 'createdAt', 'id'], {
    where: isOpen,
    name: 'ownOpenRequests',
  });
  await index('serviceRequests', ['createdAt', 'id'], { where: isOpen });

  await table('quotes', {
    id: 'id primary key',
    requestId: 'id not null references "serviceRequests"',
    providerId: 'id not null references users',
    priceMinor: amount,
    feeMinor: amount,
    taxMinor: amount,
    totalMinor: amount,
    windowStart: time,
    windowEnd: time,
    includesMaterials: 'integer not null',
    note: 'text',
    status: 'text not null',
    version: 'integer not null',
    createdAt: time,
    updatedAt: time,
  });
  await index('quotes', ['requestId', 'providerId'], { unique: true });
  await index('quotes', ['providerId', 'createdAt', 'id']);
  await index('quotes', ['providerId', 'createdAt', 'id'], {
    where: `"status" = 'sent'`,
    name: 'sentQuotes',
  });

  // One try at paying for one version of a quote. Its charge, and its booking if it makes one, share its id.
  await table('payments', {
    id: 'id primary key',
    requestId: 'id not null references "serviceRequests"',
    quoteId: 'id not null references quotes',
    version: 'integer not null',
    residentId: 'id not null references users',
    amountMinor: amount,
    status: 'text not null',
    reason: 'text',
    createdAt: time,
    dueAt: 'bigint',
  });
  await index('payments', ['requestId'], { unique: true, where: `"status" = 'pending'` });

  // closedAt is set when the money leaves escrow.
  await table('bookings', {
    id: 'id primary key references payments',
    requestId: 'id not null unique references "serviceRequests"',
    quoteId: 'id not null references quotes',
    residentId: 'id not null references users',
    providerId: 'id not null references users',
    paymentRef: 'text not null',
    priceMinor: amount,
    feeMinor: amount,
    taxMinor: amount,
    amountMinor: amount,
    earnedMinor: 'bigint not null default 0',
    refundedMinor: 'bigint not null default 0',
    windowStart: time,
    windowEnd: time,
    status: 'text not null',
    disputeReason: 'text',
    closedBy: 'text',
    createdAt: time,
    startedAt: 'bigint',
    completedAt: 'bigint',
    disputedAt: 'bigint',
    closedAt: 'bigint',
    dueAt: 'bigint',
  });
  for (const party of ['residentId', 'providerId']) {
    await index('bookings', [party, 'createdAt', 'id']);
    await index('bookings', [party, 'windowStart', 'id'], { where: '"closedAt" is null' });
  }

  await table('reviews', {
    id: 'id primary key',
    bookingId: 'id not null unique references bookings',
    authorId: 'id not null references users',
    providerId: 'id not null references users',
    category: 'id not null',
    stars: 'integer not null check (stars between 1 and 5)',
    text: 'text',
    createdAt: time,
  });
  await index('reviews', ['providerId', 'createdAt', 'id']);
  await index('reviews', ['authorId']);

  await table('providerRecords', {
    userId: 'id primary key references users',
    jobsDone: counter,
    cancellations: counter,
    noShows: counter,
    ...Object.fromEntries([1, 2, 3, 4, 5].map((stars) => [`stars${stars}`, counter])),
  });

  // What the demo's sample firms are about to do.
  await table('sampleFirmTasks', {
    id: 'id primary key',
    step: 'text not null',
    refId: 'id not null',
    providerId: 'id not null',
    dueAt: 'bigint',
  });
}
