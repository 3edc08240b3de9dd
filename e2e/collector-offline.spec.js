import { otherCode, pickupAt, pickupScene } from '#server/testing/pickups.js';
import {
  finishOffline,
  keyIn,
  pointsOf,
  SAVED,
  travel,
  typeCode,
  typeCodeTwice,
} from './support/collector.js';
import {
  addPhoto,
  button,
  expect,
  expectAccessible,
  sheet,
  signIn,
  signOut,
  tab,
  test as base,
  TEST_PIN,
  text,
} from './support/fixtures.js';

// An accepted job, open on its collector's phone.
const test = base.extend({
  async scene({ open, people }, use) {
    const [resident, collector] = [await people.resident(), await people.collector()];
    const pickup = await pickupAt('accepted', resident, collector);
    const page = await open(collector, '/jobs', { at: TEST_PIN });
    await button(page, /1 Test Street/).click();
    await expect(button(page, 'Set off')).toBeVisible();
    const setOffline = (isOffline) => page.context().setOffline(isOffline);
    await use({ resident, collector, pickup, code: pickup.handoverCode, page, setOffline });
  },
});

test('check 10: offline completion', async ({ scene: { resident, pickup, code, page, setOffline } }) => {
  await setOffline(true);
  await travel(page);
  await typeCode(page, code);
  await expect(text(page, 'Type the code once more')).toBeVisible();
  await typeCode(page, otherCode(code));
  await expect(text(page, 'The two codes differ.')).toBeVisible();
  await expectAccessible(page);
  await typeCode(page, code);
  await expect(text(page, 'Type the code once more')).toBeVisible();
  await typeCode(page, code);
  await keyIn(page, '2.5');
  await button(page, 'Complete').click();
  await expect(text(page, SAVED)).toBeVisible();
  await expectAccessible(page);
  expect((await resident.get(`/pickups/${pickup.id}`)).status).toBe('accepted');

  await setOffline(false);
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  expect(await pointsOf(resident)).toBe(25);
});

test('a job opens after a restart without the server, and completes though it went back to the queue', async ({
  people,
  scene: { resident, code, page },
}) => {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('1 Test Street');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await finishOffline(page, code, '2.5');
  await people.advance(90);
  await page.unroute('**/api/**');
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  expect(await pointsOf(resident)).toBe(25);
});

test('a 503, then a reload while the answer is on its way: one credit', async ({
  scene: { resident, code, page },
}) => {
  const keys = [];
  const tries = [
    (route) => route.fulfill({ status: 503 }),
    (route) => route.fetch(),
    (route) => route.continue(),
  ];
  await page.route('**/api/collections', (route) =>
    tries[keys.push(route.request().headers()['idempotency-key']) - 1](route),
  );
  await travel(page);
  await typeCode(page, code);
  await keyIn(page, '2.5');
  await button(page, 'Complete').click();
  await expect.poll(() => pointsOf(resident)).toBe(25);

  await page.reload();
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  await expect.poll(() => keys).toEqual([keys[0], keys[0], keys[0]]);
  expect(await pointsOf(resident)).toBe(25);
});

test('on a shared phone nothing is sent or shown as the next user', async ({ people, scene }) => {
  const { resident, collector, code, page } = scene;
  const other = await people.collector();
  await page.route('**/api/collections', (route) => route.abort());
  await travel(page);
  await typeCode(page, code);
  await keyIn(page, '2.5');
  await button(page, 'Complete').click();
  await expect(text(page, SAVED)).toBeVisible();
  await button(page, 'Done').click();
  await signOut(page);

  await page.unroute('**/api/collections');
  const senders = [];
  page.on('request', (request) => request.url().endsWith('/collections') && senders.push(request));
  await signIn(page, other.contact);
  await tab(page, 'Jobs').click();
  await expect(text(page, 'No active jobs')).toBeVisible();
  await signOut(page);
  expect([senders.length, await pointsOf(resident)]).toEqual([0, 0]);

  await signIn(page, collector.contact);
  await expect(text(page, 'A saved job was verified. You earned $1.13.')).toBeVisible();
  expect(await pointsOf(resident)).toBe(25);
});

test('bags left outside: the photo queues offline, and an unreadable code or a missing bag is reported', async ({
  open,
  people,
}) => {
  const { resident, collector, at, show, settle } = await pickupScene(people);
  const outside = () => at('arrived', { leftOutside: true });
  const [marked, smudged, missing] = [await outside(), await outside(), await outside()];
  const page = await open(collector, `/job/${marked.id}`, { at: TEST_PIN });
  async function weighWithPhoto() {
    await keyIn(page, '2');
    await addPhoto(page, button(page, 'Take a photo of the load'));
    await expect(text(page, 'Photo added')).toBeVisible();
  }

  await expect(text(page, 'The bag is outside.')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(missing.id);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await typeCodeTwice(page, marked.handoverCode);
  await weighWithPhoto();
  await button(page, 'Complete').click();
  await expect(text(page, SAVED)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.unroute('**/api/**');
  await expect(text(page, 'You earned $1.10')).toBeVisible();
  const home = await open(resident, `/pickups/${marked.id}`);
  await expect(home.getByRole('img', { name: 'The collector’s photo at the door' })).toBeVisible();

  await page.goto(`/job/${smudged.id}`);
  await button(page, 'Go on without the code').click();
  await weighWithPhoto();
  await button(page, 'Send to the operator').click();
  await expect(text(page, 'With the operator')).toBeVisible();
  await settle('pickup_no_code', 'credit');
  await expect(text(page, 'You earned $1.10')).toBeVisible();

  await button(page, 'Next stop').click();
  await addPhoto(page, button(page, 'The bag is not there'));
  await button(sheet(page), 'Report it').click();
  await expect(text(page, 'Nothing was collected')).toBeVisible();
  expect(await show(missing)).toMatchObject({
    cancelReason: 'nobody_home',
    loadPhotoUrl: expect.any(String),
  });
});
