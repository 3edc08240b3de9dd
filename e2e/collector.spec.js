import { book, otherCode, pickupAt } from '#server/testing/pickups.js';
import { keyIn, pointsOf, travel, typeCode } from './support/collector.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  sheet,
  test,
  TEST_PIN,
  text,
} from './support/fixtures.js';

const ACCEPT = /^Accept:/;

test('check 2: completion', async ({ open, people }) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id, handoverCode } = await book(resident);
  const home = await open(resident, `/pickups/${id}`);
  const page = await open(collector, '/queue', { at: TEST_PIN });

  await expect(text(page, '$1.15')).toBeVisible();
  await expectAccessible(page);
  await button(page, ACCEPT).click();
  await expect(text(page, '1 Test Street')).toBeVisible();
  await expectAccessible(page);
  await travel(page);

  await typeCode(page, otherCode(handoverCode));
  await expect(text(page, 'That code is wrong. Tries left: 4.')).toBeVisible();
  await expectAccessible(page);
  await typeCode(page, handoverCode);
  await keyIn(page, '2.5');
  await expect(text(page, '+25 points')).toBeVisible();
  await expect(text(page, '$1.13')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Complete').click();
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  await expectAccessible(page);

  await expect(heading(home, 'Receipt')).toBeVisible();
  expect(await pointsOf(resident)).toBe(25);
  await home.goto('/impact');
  await expect(text(home, '2.5 kg').first()).toBeVisible();
});

test('check 3: competing accepts', async ({ open, people }) => {
  await book(await people.resident());
  const first = await open(await people.collector(), '/queue');
  const second = await open(await people.collector(), '/queue');
  await expect(button(second, ACCEPT)).toBeVisible();
  // Otherwise the push could take the card away before the second tap.
  await second.route('**/pickups/queue?*', () => {});

  await button(first, ACCEPT).click();
  await expect(heading(first, 'Job accepted')).toBeVisible();
  await button(second, ACCEPT).click();
  await expect(text(second, /already taken/)).toBeVisible();
});

test('a collector based far from the demo’s samples moves to them in one tap', async ({ open, people }) => {
  const page = await open(await people.collector(), '/queue', { at: TEST_PIN });
  await expect(text(page, 'No open pickups within 10 km')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move to their neighbourhood').click();
  await expect(button(page, ACCEPT).first()).toBeVisible();
});

test('setting off needs location, which is then shared until the job is given back', async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id } = await pickupAt('accepted', resident, collector);
  const page = await open(collector, '/jobs');
  await button(page, /1 Test Street/).click();
  await button(page, 'Set off').click();
  await expect(text(page, 'Turn on location to set off')).toBeVisible();
  await expectAccessible(page);

  await page.context().setGeolocation({ latitude: 51.52, longitude: -0.13 });
  await page.context().grantPermissions(['geolocation']);
  await button(sheet(page), 'Try again').click();
  await expect(heading(page, 'On the way')).toBeVisible();
  await page.context().setGeolocation({ latitude: 51.51, longitude: -0.13 });
  await expect
    .poll(async () => (await resident.attempt.get(`/pickups/${id}/position`)).body.lat, { timeout: 30_000 })
    .toBe(51.51);
  await expectAccessible(page);

  await button(page, 'I can’t make it').click();
  await expectAccessible(page);
  await button(sheet(page), 'Give it back').click();
  await expect(text(page, 'No active jobs')).toBeVisible();
  expect((await resident.get(`/pickups/${id}`)).status).toBe('requested');
});

test('weights survive a restart, a slip is asked about once, and materials come and go', async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const estItems = [
    { materialCode: 'plastic_pet', kg: 3 },
    { materialCode: 'glass', kg: 4 },
  ];
  const { id, handoverCode } = await pickupAt('arrived', resident, collector, { estItems });
  const page = await open(collector, `/job/${id}`);
  await typeCode(page, handoverCode);
  await keyIn(page, '25');
  await button(page, 'Next: Glass').click();
  await expect(heading(page, '25 kg, or 2.5?')).toBeVisible();
  await expectAccessible(page);
  await button(sheet(page), 'Change to 2.5 kg').click();
  await button(page, 'Leave out: Glass').click();
  await expectAccessible(page);
  await button(sheet(page), 'Contaminated').click();
  await button(page, 'Add a material').click();
  await expectAccessible(page);
  await button(sheet(page), /E-waste/).click();
  await field(page, 'E-waste in kg').fill('1,250');
  await expect(text(page, 'That could be read two ways.')).toBeVisible();
  await field(page, 'E-waste in kg').fill('٨٫٢');

  await page.reload();
  await expect(field(page, 'Plastic (PET) in kg')).toHaveValue('2.5');
  await button(page, 'Complete').click();
  await expect(text(page, 'The resident got 148 points.')).toBeVisible();
  await expect(text(page, 'Left out: contaminated.')).toBeVisible();
});

test('on a low screen the weight stays in view above the keypad', async ({ open, people }) => {
  const collector = await people.collector();
  const { id, handoverCode } = await pickupAt('arrived', await people.resident(), collector);
  const page = await open(collector, `/job/${id}`, { viewport: { width: 320, height: 454 } });
  await typeCode(page, handoverCode);
  await expect(field(page, 'Plastic (PET) in kg')).toBeInViewport({ ratio: 1 });
});
