import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { collect, pickupScene } from '../testing/pickups.js';
import { bookedJob, settleCaseOf } from '../testing/services.js';
import { payoutAccountOf } from '../testing/wallets.js';

test("a report counts both of its days by the city's clock, and a correction where the ledger has it", async () => {
  const { city, resident, collector, operator } = await pickupScene(
    await testCity({ now: '2027-03-01T23:59:00-05:00' }),
  );
  const report = (from, to) => operator.get(`/admin/report?from=2027-03-0${from}&to=2027-03-0${to}`);
  const { id } = await collect(resident, collector, { plastic_pet: 8.2, glass: 30 });
  await city.advance(1);
  await collect(resident, collector, { plastic_pet: 1.15 });
  await collect(await city.resident(), collector, { paper: 2 });
  await operator.post(`/admin/pickups/${id}/correct`, {
    items: [{ materialCode: 'glass', verifiedKg: 3 }],
    note: 'A slip',
  });

  const both = await report(1, 2);
  expect(both).toMatchObject({ kg: 14.35, pickups: 3, households: 2, points: { earned: 82 + 6 + 11 + 8 } });
  expect(both.materials.filter(({ kg }) => kg)).toEqual([
    { code: 'plastic_pet', kg: 9.35, co2Kg: 10.7525 },
    { code: 'paper', kg: 2, co2Kg: 7.82 },
    { code: 'glass', kg: 3, co2Kg: 0.93 },
  ]);
  expect(both.money.collectorFeesMinor).toBe((await collector.get('/wallet')).cashBalanceMinor);
  expect(await report(1, 1)).toMatchObject({ kg: 11.2, pickups: 1, points: { earned: 82 + 60 } });
  expect(await report(3, 9)).toMatchObject({ kg: 0, households: 0, materials: { length: 6 } });
  expect(outcomeOf(await operator.attempt.get('/admin/report?from=2027-03-02&to=2027-03-01'))).toBe(
    '400 invalid_input',
  );
});

test("a report's money is the ledger's, net of what failed", async () => {
  const city = await testCity();
  const [operator, { resident, provider, path }] = [
    await city.operator(),
    await bookedJob(city, 'completed'),
  ];
  await resident.post(`${path}/dispute`, { reason: 'Half done' });
  await settleCaseOf(city, 'booking_disputed', 'split', { providerMinor: 5000 });
  await collect(resident, await city.collector(), { aluminium: 60 });
  for (const person of [resident, provider])
    await person.put('/wallet/payout-account', payoutAccountOf(person));
  for (const payouts of ['fail', 'succeed']) {
    await city.setGateway({ payouts });
    await resident.post('/rewards/cash', { points: 1000 });
    await provider.post('/wallet/withdraw', { amountMinor: 2000 });
  }
  const terms = { partnerName: 'Sample', title: 'Tea', pointsCost: 300, stock: 1, expiresAt: '2027-06-30' };
  await resident.post(`/rewards/offers/${(await operator.post('/admin/offers', terms)).id}/redeem`);
  const charity = await operator.post('/admin/charities', { name: 'Sample', description: 'Trees' });
  await resident.post(`/rewards/charities/${charity.id}/donate`, { points: 200 });
  await operator.post(`/admin/charities/${charity.id}/payments`, { amountMinor: 150 });

  const { points, money } = await operator.get('/admin/report?from=2027-03-01&to=2027-03-31');
  expect(points).toEqual({
    earned: 1800,
    cashed: 1000,
    spentOnOffers: 300,
    donated: 200,
    recordedAfterRestore: 0,
  });
  expect(money).toEqual({
    receivedMinor: 11_880,
    refundsSentMinor: 5940,
    payoutsSentMinor: 3000,
    charitiesPaidMinor: 150,
    bankChangeMinor: 11_880 - 5940 - 3000 - 150,
    platformFeesMinor: 500,
    taxMinor: 440,
    providerEarningsMinor: 5000,
    collectorFeesMinor: 400,
    cashForPointsMinor: 1000,
    donationsMinor: 200,
    recordedAfterRestoreMinor: 0,
  });
});

test("a user's latest records are listed, and a receipt's number finds its own", async () => {
  const city = await testCity();
  const [operator, collector] = [await city.operator(), await city.collector()];
  const { resident, booking, path } = await bookedJob(city);
  await resident.post(`${path}/cancel`);
  const pickup = await collect(resident, collector);

  const recentPickups = [{ id: pickup.id, status: 'completed', kg: 2.5, points: 25 }];
  expect(await operator.get(`/admin/users/${collector.id}`)).toMatchObject({
    recentPickups,
    recentBookings: [],
  });
  expect(await operator.get(`/admin/users/${resident.id}`)).toMatchObject({
    recentPickups,
    recentBookings: [{ id: booking.id, category: 'cleaning', refundedMinor: 11_880 }],
    recentPayouts: [{ kind: 'refund', status: 'paid', amountMinor: 11_880 }],
  });

  const find = async (number) =>
    (await operator.get(`/admin/receipts?${new URLSearchParams({ number })}`)).items;
  const number = pickup.id.slice(-6).toUpperCase();
  for (const typed of [number, `No. ${number}`, `#${number.slice(0, 3)} ${number.slice(3)}`]) {
    expect(await find(typed)).toMatchObject([
      { kind: 'pickup', id: pickup.id, worker: { id: collector.id } },
    ]);
  }
  expect(await find(booking.id.slice(-6))).toMatchObject([{ kind: 'booking', id: booking.id }]);
});
