import { book, collect, pickupAt } from '#server/testing/pickups.js';
import { PAYOUT_ACCOUNT } from '#server/testing/wallets.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  sheet,
  signIn,
  signOut,
  tab,
  test,
  TEST_PIN,
  text,
} from './support/fixtures.js';
import { test as liveTest } from './support/liveCity.js';

const API = '**/api/**';
const cutOff = (page) => page.route(API, (route) => route.abort());
const isStored = (page, words) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(words);

async function openTabBeside(page) {
  const other = await page.context().newPage();
  await other.goto('/');
  return other;
}

test('a withdrawal whose answer is lost is found out after a restart, and the next one is new', async ({
  open,
  people,
}) => {
  const collector = await people.collector();
  await collect(await people.resident(), collector, { aluminium: 30 });
  await collector.put('/wallet/payout-account', PAYOUT_ACCOUNT);
  const withdrawals = async () => (await collector.get('/wallet/transactions?type=withdrawal')).items;
  const page = await open(collector, '/wallet');
  async function withdraw() {
    await button(page, 'Withdraw').click();
    await field(sheet(page), 'Amount').fill('1');
    await button(sheet(page), 'Withdraw $1.00').click();
  }

  await page.route('**/api/wallet/withdraw', async (route) => {
    await route.fetch();
    await cutOff(page);
    await route.abort();
  });
  await withdraw();
  await expect(text(sheet(page), 'may or may not have gone through')).toBeVisible();
  await page.reload();
  await expect(text(page, 'We do not know yet whether your withdrawal went through')).toBeVisible();

  await page.unrouteAll();
  await expect(text(page, 'Your withdrawal went through.')).toBeVisible();
  await expectAccessible(page);
  expect(await withdrawals()).toHaveLength(1);
  await withdraw();
  await expect(text(page, '$1.00 was paid out')).toBeVisible();
  expect(await withdrawals()).toHaveLength(2);
});

test('offline, Home leads with the pickup under way, and it has the collector’s last position', async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  await book(resident);
  const { id } = await pickupAt('en_route', resident, collector);
  await collector.put(`/pickups/${id}/position`, { ...TEST_PIN, lat: TEST_PIN.lat + 0.018 });
  const page = await open(resident, `/pickups/${id}`);
  await isStored(page, 'ageSeconds');
  await page.goto('/home');
  await expect(heading(page, 'Your impact')).toBeVisible();
  await isStored(page, 'nextPickup');

  await cutOff(page);
  await page.reload();
  await text(page, /on the way/i)
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect(text(page, /2(\.0)? km away/)).toBeVisible();
});

test('in the demo, each tab has a sign-in of its own', async ({ open }) => {
  const first = await open();
  await signIn(first, 'resident@example.com');
  const second = await openTabBeside(first);
  await signIn(second, 'provider@example.com');
  await expect(tab(second, 'Inbox')).toBeVisible();
  await signOut(second);

  await first.reload();
  await expect(heading(first, 'Your impact')).toBeVisible();
});

liveTest('in a live city, tabs sign in and out together', async ({ open, people, server }) => {
  const { contact } = await people.resident();
  const first = await open();
  const second = await openTabBeside(first);
  await field(first, 'Phone or e-mail').fill(contact);
  await button(first, 'Send code').click();
  await field(first, 'Code').waitFor();
  await field(first, 'Code').fill(server.mail.codeFor(contact));

  const everyTab = [first, second];
  for (const page of everyTab) await expect(heading(page, 'Your impact')).toBeVisible();
  everyTab.push(await openTabBeside(first));
  await signOut(everyTab.at(-1));
  for (const page of everyTab) await expect(field(page, 'Phone or e-mail')).toBeVisible();
});
