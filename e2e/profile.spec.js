import { book, collect } from '#server/testing/pickups.js';
import {
  addPhoto,
  button,
  expect,
  expectAccessible,
  field,
  sheet,
  signIn,
  test,
  text,
} from './support/fixtures.js';

test('check 12: data deletion', async ({ open, people }) => {
  const resident = await people.resident();
  await collect(resident, await people.collector(), { aluminium: 40 });
  await book(resident);
  const page = await open(resident, '/profile');
  await expect(text(page, /^1,200$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Request data deletion').click();
  await expect(text(page, '1,200 points')).toBeVisible();
  await expect(text(page, 'Unfinished pickups')).toBeVisible();
  await expect(button(page, 'Redeem to cash')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Request data deletion').click();
  await expectAccessible(page);
  await button(sheet(page), 'Delete my account').click();
  await expect(text(page, 'Deletion requested.')).toBeVisible();
  await expect(field(page, 'Phone or e-mail')).toBeVisible();
  expect((await resident.attempt.get('/me')).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(resident.id);
  expect((await (await people.signIn(resident.contact)).get('/me')).status).toBe('deletion_requested');

  await signIn(page, resident.contact);
  await expect(button(page, 'Keep my account')).toBeVisible();
});

test('12.50 left in the wallet is shown before confirming deletion, and can be taken out there', async ({
  open,
  people,
}) => {
  const collector = await people.collector();
  await collect(await people.resident(), collector, { glass: 115, paper: 115 });
  const page = await open(collector, '/settings/deletion');
  await button(page, 'Request data deletion').click();
  await expect(text(sheet(page), '$12.50 in your wallet')).toBeVisible();
  await button(sheet(page), 'Not now').click();

  await button(page, 'Withdraw').click();
  await field(page, 'Account number').fill('+254 712 345678');
  await button(page, 'Save account').click();
  await button(sheet(page), 'Yes, save it').click();
  await button(page, 'Withdraw').click();
  await expectAccessible(page);
  await button(sheet(page), 'Withdraw $12.50').click();
  await expect(text(page, '$0.00 in your wallet').first()).toBeVisible();
  expect((await collector.get('/wallet/transactions')).items[0]).toMatchObject({
    amountMinor: -1250,
    status: 'done',
  });
});

test("a provider's name, photo, work area and notification choices are saved", async ({ open, people }) => {
  const provider = await people.provider();
  const page = await open(provider, '/profile');
  await button(page, /Edit name and photo/).click();
  await addPhoto(page);
  await expect(button(page, 'Change photo')).toBeEnabled();
  await field(page, 'Your name').fill(' Renamed Sample ');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Renamed Sample')).toBeVisible();

  await button(page, /Work area/).click();
  await page.getByRole('checkbox', { name: 'Repairs' }).click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /Notification choices/).click();
  await page.getByRole('switch', { name: /Money/ }).click();
  await expectAccessible(page);
  await expect
    .poll(() => provider.get('/me'))
    .toMatchObject({
      name: 'Renamed Sample',
      avatarUrl: expect.any(String),
      mutedNotices: ['money'],
      profile: { categories: ['cleaning'], radiusKm: 25 },
    });
});
