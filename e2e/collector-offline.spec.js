import { otherCode, pickupAt } from '#server/testing/pickups.js';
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
  button,
  expect,
  expectAccessible,
  field,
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

test('cancelled meanwhile: the job is dropped, and the operator has the weights', async ({
  people,
  scene,
}) => {
  const { resident, pickup, code, page, setOffline } = scene;
  await setOffline(true);
  await finishOffline(page, code, '2.5');
  await resident.post(`/pickups/${pickup.id}/cancel`);
  await setOffline(false);

  await expect(text(page, 'This pickup was cancelled')).toBeVisible();
  await expect(text(page, 'the operator has your weights')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(text(page, 'No active jobs')).toBeVisible();
  expect(await pointsOf(resident)).toBe(0);
  const { items } = await (await people.operator()).get('/admin/cases');
  expect(items.filter(({ refId }) => refId.includes(pickup.id))).toHaveLength(1);
});

test('cancelled in the middle of weighing: the weights can still be sent', async ({ scene }) => {
  const { resident, pickup, code, page, setOffline } = scene;
  await setOffline(true);
  await travel(page);
  await typeCodeTwice(page, code);
  await keyIn(page, '2');
  await resident.post(`/pickups/${pickup.id}/cancel`);
  await setOffline(false);
  await expect(button(page, 'Drop this job')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish weighing').click();
  await button(page, 'Complete').click();
  await expect(text(page, 'the operator has your weights')).toBeVisible();
});

test('wrong code at sync: the weights stay, and the code is entered again', async ({ scene }) => {
  const { resident, code, page, setOffline } = scene;
  await setOffline(true);
  await finishOffline(page, otherCode(code), '2.5');
  await button(page, 'Done').click();
  await setOffline(false);

  await button(page, /The saved code was wrong/).click();
  await expect(text(page, 'Your weights are kept.')).toBeVisible();
  await expectAccessible(page);
  await typeCode(page, code);
  await expect(field(page, 'Plastic (PET) in kg')).toHaveValue('2.5');
  await button(page, 'Complete').click();
  await expect.poll(() => pointsOf(resident)).toBe(25);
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
  await expect(text(page, SAVED)).toBeVisible();
  await expect.poll(() => pointsOf(resident)).toBe(25);

  await page.reload();
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  await expect.poll(() => keys).toEqual([keys[0], keys[0], keys[0]]);
  expect(await pointsOf(resident)).toBe(25);
});

test('two queued jobs each keep their own code and weights', async ({ people, scene }) => {
  const { resident, collector, code, page, setOffline } = scene;
  const neighbour = await people.resident({ address: { line: '2 Test Street' } });
  const second = await pickupAt('accepted', neighbour, collector);
  await button(page, 'Back').click();
  await expect(button(page, /2 Test Street/)).toBeVisible();

  await setOffline(true);
  for (const [street, handoverCode, weight] of [
    [/1 Test Street/, code, '2'],
    [/2 Test Street/, second.handoverCode, '5'],
  ]) {
    await button(page, street).click();
    await finishOffline(page, handoverCode, weight);
    await button(page, 'Done').click();
  }
  await expect(text(page, SAVED)).toHaveCount(2);
  await expectAccessible(page);
  await setOffline(false);
  await expect(text(page, 'No active jobs')).toBeVisible();
  expect([await pointsOf(resident), await pointsOf(neighbour)]).toEqual([20, 50]);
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
