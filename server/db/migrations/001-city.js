export async function up({ table, db }) {
  await table('settings', { name: 'id primary key', value: 'text not null' });

  await table('materials', {
    code: 'id primary key',
    position: 'integer not null',
    pointsPerKg: 'integer not null',
    minCentiKg: 'integer not null',
    co2GramsPerKg: 'integer not null',
  });
  // CO₂e factors are the US EPA's WARM v16 recycling factors, converted from short tons.
  const materials = [
    ['plastic_pet', 10, 50, 1150],
    ['paper', 4, 100, 3910],
    ['cardboard', 5, 100, 3460],
    ['glass', 2, 100, 310],
    ['aluminium', 30, 20, 10060],
    ['ewaste', 15, 10, 990],
  ].map(([code, pointsPerKg, minCentiKg, co2GramsPerKg], position) => ({
    code,
    position,
    pointsPerKg,
    minCentiKg,
    co2GramsPerKg,
  }));
  await db.insertInto('materials').values(materials).execute();

  await table('categories', {
    code: 'id primary key',
    position: 'integer not null',
    nameEn: 'text not null',
    nameAr: 'text not null',
    retiredAt: 'bigint',
  });
  const categories = [
    ['cleaning', 'Cleaning', 'تنظيف'],
    ['repairs', 'Repairs', 'إصلاحات'],
    ['handyman', 'Handyman', 'صيانة عامة'],
    ['plumbing', 'Plumbing', 'سباكة'],
    ['electrical', 'Electrical', 'كهرباء'],
    ['gardening', 'Gardening', 'بستنة'],
  ].map(([code, nameEn, nameAr], position) => ({ code, position, nameEn, nameAr }));
  await db.insertInto('categories').values(categories).execute();
}
