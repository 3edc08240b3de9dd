import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openCase } from '../cases/cases.js';
import { testCity } from '../testing/city.js';
import { commandFor, commandWith } from '../testing/command.js';
import { emptyDatabase, liveCity } from '../testing/live-city.js';
import { samplePhoto } from '../testing/people.js';
import { collect, pickupScene } from '../testing/pickups.js';
import { bookedJob, cashOf } from '../testing/services.js';
import { residentWith } from '../testing/wallets.js';

const cityOfToday = () => testCity({ now: new Date().toISOString() });
const emptyFolder = async () => (await emptyDatabase({ postgres: false })).DATA_DIR;

test('a command creates no database', async () => {
  const folder = await emptyFolder();
  const greenstoop = commandWith(await emptyDatabase(), folder);
  for (const command of [commandWith({}, folder), greenstoop]) {
    const attempt = await command.attempt('operators', 'add', 'ada@example.org', '--name', 'Sample Ada');
    expect(attempt).toMatchObject({ code: 1, stderr: expect.stringContaining('There is no city') });
  }
  expect(readdirSync(folder)).toEqual([]);
});

test('among several operators, the one who acts must be named, and is logged', async () => {
  const city = await cityOfToday();
  const [greenstoop, resident] = [commandFor(city), await city.resident()];
  await greenstoop.json('operators', 'add', 'Second@example.org', '--name', 'Sample Second');
  const suspend = (...as) =>
    greenstoop.attempt('users', 'suspend', resident.contact, '--note', 'Abuse', ...as);

  expect((await suspend()).stderr).toContain('--as CONTACT');
  expect((await suspend('--as', resident.contact)).stderr).toContain('not an active operator');
  expect((await suspend('--as', 'second@example.org')).code).toBe(0);
  expect((await greenstoop.json('log', '--ref-id', resident.id)).items).toMatchObject([
    { action: 'account.suspended', operatorName: 'Sample Second', note: 'Abuse' },
  ]);
});

test('a dispute is split with an amount as typed', async () => {
  const city = await cityOfToday();
  const { resident, provider, path } = await bookedJob(city, 'completed');
  await resident.post(`${path}/dispute`, { reason: 'Half\nthe rooms \u202e' });
  const greenstoop = commandFor(city);
  const [{ id }] = (await greenstoop.json('cases')).items;

  const shown = await greenstoop.text('cases', 'show', id);
  expect(shown).toContain('Half the rooms \\u202e');
  expect(shown).toContain('split --provider <amount>');
  expect((await greenstoop.attempt('cases', 'settle', id, 'split', '--note', 'Half')).stderr).toMatch(
    /^--provider: is required/,
  );
  await greenstoop.json('cases', 'settle', id, 'split', '--provider', '٤٠٫٥٠', '--note', 'Half');
  expect(await cashOf(provider)).toBe(4050);
  expect((await resident.get('/wallet/transactions?type=refund')).items).toMatchObject([{ status: 'done' }]);
});

test('weights are corrected as typed, in a case or outside one', async () => {
  const { city, resident, collector, cases, balances } = await pickupScene(await cityOfToday());
  const pickup = await collect(resident, collector, { plastic_pet: 150 });
  const [greenstoop, [{ id }]] = [commandFor(city), await cases()];

  await greenstoop.json(
    'cases',
    'settle',
    id,
    'correct',
    '--items',
    'plastic_pet=1,5 kg',
    'Glass=3',
    '--note',
    'Slip',
  );
  expect((await balances())[0]).toBe(15 + 6);
  await greenstoop.json('pickups', 'correct', pickup.id, '--note', 'Weighed again', '--items', 'glass=4');
  expect((await balances())[0]).toBe(15 + 8);
});

test('charities, offers and challenges are managed', async () => {
  const city = await cityOfToday();
  const [greenstoop, resident] = [commandFor(city), await residentWith(city, 500)];
  const logo = join(await emptyFolder(), 'logo.jpg');
  writeFileSync(logo, await samplePhoto());

  const { id, logoUrl } = await greenstoop.json(
    'charities',
    'add',
    '--name',
    'Sample',
    '--description',
    'Trees',
    '--logo',
    logo,
  );
  expect((await resident.attempt.get(logoUrl)).status).toBe(200);
  await resident.post(`/rewards/charities/${id}/donate`, { points: 500 });
  expect(await greenstoop.text('charities', 'paid', id, '--amount', '$1,5')).toMatch(/owed +3\.50 USD/);

  const offer = ['--partner-name', 'Sample', '--title', 'Tea', '--points-cost', '1 500', '--stock', '5'];
  expect(await greenstoop.json('offers', 'add', ...offer, '--expires-at', '2099/1/31')).toMatchObject({
    pointsCost: 1500,
    expiresAt: '2099-01-31',
  });
  const challenge = ['--title', 'Glass', '--metric', 'kg_total', '--goal', '12,5', '--ends-at', '2099-07-31'];
  expect(await greenstoop.json('challenges', 'add', ...challenge)).toMatchObject({
    goal: 12.5,
    endsAt: '2099-08-01T00:00:00-04:00',
  });
});

test('the payout CSV keeps text as text, and leaves out frozen users', async () => {
  const city = await liveCity();
  await city.addOperator();
  const residents = [await residentWith(city, 1000), await residentWith(city, 1000)];
  await residents[0].put('/wallet/payout-account', { holder: '=1+1;"x"', account: '0012345678' });
  const [{ id }] = await Promise.all(
    residents.map((resident) => resident.post('/rewards/cash', { points: 1000 })),
  );
  const userId = residents[1].id;
  await openCase(city.ctx, { kind: 'heavy_resident', refId: userId, userId, freezesUser: true });

  const greenstoop = commandFor(city);
  const { stdout, stderr } = await greenstoop.attempt('payouts', 'csv');
  expect(stdout.trimEnd().split('\n').slice(1)).toEqual([
    expect.stringContaining(`${id},payout,10.00,GBP,"'=1+1;""x""",'0012345678,`),
  ]);
  expect(stderr).toContain('1 on hold');
  expect((await greenstoop.attempt('payouts', '--demo')).stderr).toContain('is a live city');
  expect((await greenstoop.attempt('payouts', 'payed', id)).stderr).toContain("unknown command 'payed'");
});
