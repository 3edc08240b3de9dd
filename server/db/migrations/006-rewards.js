export async function up({ table, index }) {
  // endsAt is the midnight that ends the offer's last day in the city.
  await table('offers', {
    id: 'id primary key',
    partnerName: 'text not null',
    title: 'text not null',
    pointsCost: 'integer not null',
    stock: 'integer not null check (stock >= 0)',
    endsAt: 'bigint not null',
    createdAt: 'bigint not null',
  });
  await index('offers', ['endsAt', 'id']);
  await index('offers', ['createdAt', 'id']);

  // A voucher keeps the offer's terms as they stood when it was bought.
  await table('vouchers', {
    id: 'id primary key',
    offerId: 'id not null references offers',
    userId: 'id not null references users',
    code: 'id not null unique',
    partnerName: 'text not null',
    title: 'text not null',
    pointsCost: 'integer not null',
    redeemedAt: 'bigint not null',
  });
  await index('vouchers', ['userId', 'redeemedAt', 'id']);
  await index('vouchers', ['offerId', 'redeemedAt', 'id']);

  await table('charities', {
    id: 'id primary key',
    name: 'text not null',
    description: 'text not null',
    logoPhotoId: 'id',
    isListed: 'integer not null',
    donatedPoints: 'bigint not null default 0',
    owedMinor: 'bigint not null default 0 check ("owedMinor" >= 0)',
    paidMinor: 'bigint not null default 0',
    createdAt: 'bigint not null',
  });
  await index('charities', ['createdAt', 'id']);

  // Running totals. The key is empty for the kind 'lifetime', a code for 'material' and YYYY-MM for 'month'.
  await table(
    'impactTotals',
    {
      userId: 'id not null references users',
      kind: 'id not null',
      key: 'id not null',
      centiKg: 'bigint not null',
      co2Centigrams: 'bigint not null',
      pickups: 'integer not null',
    },
    { primaryKey: ['userId', 'kind', 'key'] },
  );
}
