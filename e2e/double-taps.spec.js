import { book, pickupAt } from '#server/testing/pickups.js';
import { quotedRequest } from '#server/testing/services.js';
import { keyIn, typeCode } from './support/collector.js';
import { button, expect, field, test, TEST_PIN, text } from './support/fixtures.js';

const GAP_MS = 500;
const TICK_MS = 10;

const device = { at: TEST_PIN, prepare: (page) => page.clock.install() };

// Taps twice at one place, the second time on what the first tap has brought, and expects that to stay.
// The page's clock is held, so the gap is half a second however slow the machine is.
async function doubleTap(control, outcome) {
  const page = control.page();
  await control.evaluate((node) => node.scrollIntoView({ block: 'end' }));
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  let passed = 0;
  for (; passed < GAP_MS && !(await outcome.isVisible()); passed += TICK_MS) {
    await page.clock.runFor(TICK_MS);
    await page.waitForTimeout(200);
  }
  await page.clock.runFor(GAP_MS - passed);
  await expect(outcome).toBeVisible();

  await page.evaluate(() => {
    window.tapped = new Promise((resolve) =>
      addEventListener('click', ({ target }) => resolve(Boolean(target.closest('#root'))), true),
    );
  });
  await tap();
  expect(await page.evaluate(() => window.tapped), 'the second tap reached the app').toBe(false);
  await page.clock.resume();
  await expect(outcome).toBeVisible();
}

test('a double tap neither posts a request on Continue nor pays on Accept', async ({ open, people }) => {
  const { resident, request } = await quotedRequest(people);
  const page = await open(resident, '/book-service?category=cleaning', device);
  await field(page, 'Describe the job').fill('An oven');
  await doubleTap(button(page, 'Continue'), button(page, 'Ask for quotes'));
  expect((await resident.get('/service-requests')).items).toHaveLength(1);

  await page.goto(`/requests/${request.id}`);
  await doubleTap(button(page, /^Accept/).last(), button(page, /^Pay /));
  expect((await resident.get('/bookings')).items).toEqual([]);
});

test('a double tap takes a job one step, while the keypad counts every tap', async ({ open, people }) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id, handoverCode } = await pickupAt('accepted', resident, collector);
  const page = await open(collector, `/job/${id}`, device);
  await doubleTap(button(page, 'Set off'), button(page, 'Mark arrived'));
  await expect.poll(async () => (await resident.get(`/pickups/${id}`)).status).toBe('en_route');

  await button(page, 'Mark arrived').click();
  await typeCode(page, handoverCode);
  await keyIn(page, '2.');
  await button(page, '5').dblclick();
  await expect(page.getByRole('textbox').first()).toHaveValue('2.55');
  await doubleTap(button(page, 'Complete'), text(page, /^You earned/));
});

test('a double tap on a taken request does not accept the next', async ({ open, people }) => {
  const collector = await people.collector();
  for (let count = 0; count < 2; count++) await book(await people.resident());
  const prepare = async (page) => {
    await device.prepare(page);
    const rival = await people.collector();
    await page.route(
      '**/accept',
      async (route) => {
        await rival.post(new URL(route.request().url()).pathname.replace('/api', ''));
        await route.continue();
      },
      { times: 1 },
    );
  };
  const page = await open(collector, '/queue', { ...device, prepare });
  await doubleTap(button(page, /^Accept:/).first(), text(page, /already taken/));
  expect((await collector.get('/pickups')).items).toEqual([]);
});
