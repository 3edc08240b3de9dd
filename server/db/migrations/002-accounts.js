export async function up({ table, index }) {
  await table('users', {
    id: 'id primary key',
    role: 'text',
    status: 'text not null',
    statusBeforeDeletion: 'text',
    name: 'text',
    phone: 'id unique',
    email: 'id unique',
    avatarPhotoId: 'id',
    mutedNotices: "text not null default '[]'",
    createdAt: 'bigint not null',
    dueAt: 'bigint',
    erasedAt: 'bigint',
  });
  await index('users', ['role'], { where: `"role" = 'admin'` });

  // The id is the hash of the bearer token.
  await table('sessions', {
    id: 'id primary key',
    userId: 'id not null references users',
    deviceToken: 'text',
    dueAt: 'bigint',
  });
  await index('sessions', ['userId']);

  await table('idempotencyKeys', {
    id: 'id primary key',
    userId: 'id not null',
    fingerprint: 'text not null',
    outcome: 'text',
    dueAt: 'bigint',
  });

  await table('photos', {
    id: 'id primary key',
    ownerId: 'id not null references users',
    purpose: 'text',
    refId: 'id',
    createdAt: 'bigint not null',
    dueAt: 'bigint',
    thumb: 'bytes not null',
    full: 'bytes not null',
  });
  await index('photos', ['ownerId', 'createdAt']);

  // Collectors and providers.
  await table('workerProfiles', {
    userId: 'id primary key references users',
    vetStatus: 'text not null',
    rejectionReason: 'text',
    backgroundCheckedAt: 'text',
    idPhotoId: 'id not null',
    lat: 'double precision not null',
    lng: 'double precision not null',
    radiusKm: 'integer',
    categories: "text not null default '[]'",
    starsSum: 'integer not null default 0',
    reviewCount: 'integer not null default 0',
    submittedAt: 'bigint not null',
  });
  await index('workerProfiles', ['submittedAt', 'userId'], { where: `"vetStatus" = 'pending'` });
  await index('workerProfiles', ['lat', 'lng']);

  await table('addresses', {
    id: 'id primary key',
    userId: 'id not null references users',
    label: 'text not null',
    line: 'text not null',
    floor: 'text',
    gate: 'text',
    landmark: 'text',
    lat: 'double precision not null',
    lng: 'double precision not null',
    createdAt: 'bigint not null',
  });
  await index('addresses', ['userId']);

  await table('notices', {
    id: 'id primary key',
    userId: 'id not null',
    type: 'text not null',
    payload: 'text not null',
    createdAt: 'bigint not null',
    readAt: 'bigint',
  });
  await index('notices', ['userId', 'createdAt', 'id']);
  await index('notices', ['userId'], { where: '"readAt" is null' });

  await table('cases', {
    id: 'id primary key',
    kind: 'text not null',
    refId: 'id not null',
    userId: 'id references users',
    freezesUser: 'integer not null',
    details: 'text not null',
    createdAt: 'bigint not null',
    closedAt: 'bigint',
    resolution: 'text',
  });
  await index('cases', ['refId', 'kind'], { unique: true, where: '"closedAt" is null' });
  await index('cases', ['createdAt', 'id'], { where: '"closedAt" is null' });
  await index('cases', ['userId']);

  await table('operatorActions', {
    id: 'id primary key',
    operatorId: 'id not null references users',
    action: 'text not null',
    refId: 'id not null',
    note: 'text',
    details: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('operatorActions', ['createdAt', 'id']);
}
