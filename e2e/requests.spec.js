import { quotedRequest } from '#server/testing/services.js';
import {
  addPhoto,
  button,
  expect,
  expectAccessible,
  field,
  radio,
  tab,
  test,
  text,
} from './support/fixtures.js';

const posted = async (resident) => (await resident.get('/service-requests')).items;

test('a service is booked from a draft that survives a restart, but not while offline', async ({
  open,
  people,
}) => {
  const resident = await people.resident();
  const page = await open(resident, '/book-service?category=repairs');
  await expect(radio(page, 'Repairs')).toBeChecked();
  await button(page, 'Continue').click();
  await expect(text(page, 'Say what needs doing')).toBeVisible();
  await radio(page, 'Cleaning').click();
  await field(page, 'Describe the job').fill('Two rooms and an oven');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/book-service');
  await expect(radio(page, 'Cleaning')).toBeChecked();
  await expect(field(page, 'Describe the job')).toHaveValue('Two rooms and an oven');
  await button(page, 'Continue').click();
  await radio(page, /Afternoon/).click();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await expect(button(page, 'Ask for quotes')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Ask for quotes').dblclick();

  await expect(text(page, 'No quotes yet')).toBeVisible();
  const [request, ...others] = await posted(resident);
  expect(others).toEqual([]);
  expect(page.url()).toContain(`/requests/${request.id}`);
  expect(request).toMatchObject({ category: 'cleaning', photoUrls: [expect.any(String)] });
  expect([request.windowStart, request.windowEnd].map((time) => time.slice(11, 16))).toEqual([
    '12:00',
    '16:00',
  ]);

  await page.goto('/book-service');
  await expect(field(page, 'Describe the job')).toHaveValue('');
  await page.goto('/home');
  await tab(page, 'Activity').click();
  await radio(page, 'Services').click();
  await expect(button(page, /Two rooms and an oven.*No quotes yet/)).toBeVisible();
  await expectAccessible(page);
});

test('hours picked beyond a clock change are the city’s, wherever the phone is', async ({ open, people }) => {
  // New York's clocks go back on the first Sunday of November.
  const year = new Date().getFullYear() + 1;
  await people.stranger.post('/demo/clock', { to: `${year}-10-30T16:00:00Z` });
  const resident = await people.resident();
  const page = await open(resident, '/book-service?category=cleaning', { timezoneId: 'Asia/Tokyo' });
  await field(page, 'Describe the job').fill('Windows');
  await button(page, 'Continue').click();
  await radio(page, 'Other day').click();
  await page.locator('input[type=date]').fill(`${year}-11-08`);
  await radio(page, 'Other hours').click();
  await button(page, 'From: later').click();
  await button(page, 'Until: earlier').click();
  await expectAccessible(page);
  await button(page, 'Ask for quotes').click();

  await expect(text(page, 'No quotes yet')).toBeVisible();
  expect((await posted(resident))[0]).toMatchObject({
    windowStart: `${year}-11-08T08:30:00-05:00`,
    windowEnd: `${year}-11-08T11:30:00-05:00`,
  });
});

test('a city with no way to pay says so before a request is posted', async ({ open, people }) => {
  const { resident, request } = await quotedRequest(people);
  const page = await open(resident, '/ranking');
  await page.route('**/api/config', async (route) =>
    route.fulfill({ json: { ...(await people.stranger.get('/config')), acceptsPayments: false } }),
  );
  await page.goto('/book-service');
  await expect(text(page, 'This city has not set up a way to pay')).toBeVisible();
  await page.goto(`/requests/${request.id}`);
  await expect(button(page, /^Accept/).first()).toBeDisabled();
});
