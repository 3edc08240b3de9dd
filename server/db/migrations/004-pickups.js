export async function up({ table, index }) {
  await table('pickups', {
    id: 'id primary key',
    residentId: 'id not null references users',
    collectorId: 'id references users',
    status: 'text not null',
    mode: 'text not null',
    slotStart: 'bigint',
    // The slot's start, or the booking time of a Now pickup.
    wantedAt: 'bigint not null',
    addressId: 'id not null',
    address: 'text',
    // The snapped pin.
    areaLat: 'double precision',
    areaLng: 'double precision',
    note: 'text',
    photoId: 'id',
    estimated: 'text not null',
    // Rates, fee and weight limit as they were at booking.
    terms: 'text not null',
    handoverCode: 'text not null',
    wrongCodes: 'text not null',
    // Collectors who lost the job without giving it back, and may still have its steps on their phone.
    formerCollectors: 'text not null',
    position: 'text',
    cancelReason: 'text',
    reasonNote: 'text',
    verified: 'text',
    centiKg: 'integer not null default 0',
    // What the wallets really got, which is more than the receipt says if a correction found them empty.
    pointsPaid: 'bigint not null default 0',
    feePaidMinor: 'bigint not null default 0',
    stars: 'integer',
    contestStatus: 'text',
    createdAt: 'bigint not null',
    queuedAt: 'bigint not null',
    acceptedAt: 'bigint',
    enRouteAt: 'bigint',
    arrivedAt: 'bigint',
    collectedAt: 'bigint',
    endedAt: 'bigint',
    correctedAt: 'bigint',
    returnedAt: 'bigint',
    flaggedAt: 'bigint',
    dueAt: 'bigint',
  });
  for (const party of ['residentId', 'collectorId']) {
    await index('pickups', [party, 'createdAt', 'id']);
    await index('pickups', [party, 'wantedAt', 'id'], { where: '"endedAt" is null' });
    await index('pickups', [party, 'endedAt', 'id'], { where: '"endedAt" is not null' });
  }
  await index('pickups', ['areaLat', 'areaLng', 'id'], { where: `"status" = 'requested'` });
}
