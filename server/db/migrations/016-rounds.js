import { sql } from 'kysely';

const IS_OPEN = `"status" = 'requested' and "dayClosedAt" is null`;

// Earlier releases kept the collectors who lost a job, but not why.
async function keepFormerCollectors(db) {
  const pickups = await db
    .selectFrom('pickups')
    .select(['id', 'formerCollectors', 'queuedAt'])
    .where('formerCollectors', '<>', '[]')
    .execute();
  for (const { id: pickupId, formerCollectors, queuedAt } of pickups) {
    const holders = JSON.parse(formerCollectors).map(({ collectorId, acceptedAt }, place) => ({
      id: `${pickupId}-${place}`,
      pickupId,
      collectorId,
      acceptedAt,
      endedAt: queuedAt,
      outcome: 'unknown',
    }));
    await db.insertInto('pickupHolders').values(holders).execute();
  }
}

export async function up({ db, table, addColumns, index }) {
  await table('pickupSeries', {
    id: 'id primary key',
    residentId: 'id not null references users',
    status: 'text not null',
    pauseReason: 'text',
    repeatWeeks: 'integer not null',
    // On the city's clock. nextDay is the first day for which no pickup has been made yet.
    hour: 'integer not null',
    nextDay: 'text not null',
    addressId: 'id not null',
    estimated: 'text not null',
    note: 'text',
    leftOutside: 'integer not null',
    // The last collector, until they have been told of the next pickup.
    collectorToTell: 'id',
    createdAt: 'bigint not null',
    resumedAt: 'bigint not null',
    dueAt: 'bigint',
  });
  await index('pickupSeries', ['residentId', 'status']);

  await addColumns('pickups', {
    seriesId: 'id',
    // The day that the series made it for, wherever it has been moved since.
    seriesDay: 'text',
    repeatWeeks: 'integer',
    leftOutside: 'integer not null default 0',
    loadPhotoId: 'id',
    // How far from the pin the collector was at arrival.
    doorKm: 'double precision',
    keptUntil: 'bigint',
    dayClosedAt: 'bigint',
    codeAcceptedAt: 'bigint',
    // When the weights went to the operator without a code.
    reviewAt: 'bigint',
  });
  await index('pickups', ['seriesId', 'seriesDay'], { where: '"seriesId" is not null' });
  await index('pickups', ['collectorId', 'wantedAt'], { where: `"status" = 'accepted'` });
  await sql`drop index "pickups_areaLat_areaLng_id"`.execute(db);
  await index('pickups', ['areaLat', 'areaLng', 'wantedAt', 'id'], { where: IS_OPEN });
  await index('pickups', ['areaLat', 'areaLng', 'id'], { where: `${IS_OPEN} and "mode" = 'now'` });

  // Each time that a collector held a pickup and was not its last, or rejected it far from the pin.
  await table('pickupHolders', {
    id: 'id primary key',
    pickupId: 'id not null references pickups',
    collectorId: 'id not null references users',
    acceptedAt: 'bigint',
    endedAt: 'bigint not null',
    outcome: 'text not null',
    doorKm: 'double precision',
    // What the operator paid them for, although another collector completed the pickup.
    credited: 'text',
  });
  await index('pickupHolders', ['pickupId']);
  await index('pickupHolders', ['collectorId', 'endedAt']);
  await keepFormerCollectors(db);

  await addColumns('workerProfiles', { pausedUntil: 'bigint' });

  // Demo only. The id is the pickup's.
  await table('sampleRides', { id: 'id primary key', step: 'integer not null', dueAt: 'bigint' });
}
