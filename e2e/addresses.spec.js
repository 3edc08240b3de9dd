import { button, expect, expectAccessible, field, heading, sheet, test, text } from './support/fixtures.js';

const saved = async (resident) => (await resident.get('/addresses')).items;

test('an address is added with location denied, moved on the map and removed', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/addresses');
  await button(page, 'Add address').click();
  await field(page, 'Street and number').fill('4 Sample Lane');
  await button(page, 'Use my location').click();
  await expect(text(page, 'Location is off for Greenstoop.')).toBeVisible();
  // With no streets to aim at, a tap alone places no pin.
  await page.getByRole('img', { name: 'Map' }).click();
  await button(page, 'Save address').click();
  await expect(text(page, 'Place the pin')).toBeVisible();
  await field(page, 'Coordinates').fill('40,68; -73,94');
  await expect(page.getByRole('radio', { name: 'Work' })).toBeChecked();
  await page.getByRole('radio', { name: 'Family' }).click();
  await field(page, 'Floor').fill('2');
  await expectAccessible(page);
  await button(page, 'Save address').click();

  await button(page, /4 Sample Lane/).click();
  expect((await saved(resident))[1]).toMatchObject({ label: 'Family', floor: '2', lat: 40.68, lng: -73.94 });
  await button(page, 'Map').click({ position: { x: 250, y: 40 } });
  await button(page, 'Save address').click();
  await button(page, /4 Sample Lane/).click();
  const [, moved] = await saved(resident);
  expect(moved.lat).toBeGreaterThan(40.68);
  expect(moved.lng).toBeGreaterThan(-73.94);

  await button(page, 'Remove address').click();
  await expectAccessible(page);
  // The news of the removal arrives before its answer.
  await page.route('**/api/addresses/*', async (route) => {
    const [response] = await Promise.all([route.fetch(), page.waitForResponse('**/api/addresses')]);
    await route.fulfill({ response });
  });
  await button(sheet(page), 'Remove').click();
  await expect(button(page, /1 Test Street/)).toBeVisible();
  await expect(button(page, /4 Sample Lane/)).toBeHidden();
});

test('without the server, lists come from the cache and a half-filled form survives a restart', async ({
  open,
  people,
}) => {
  const page = await open(await people.resident(), '/addresses');
  await expect(text(page, '1 Test Street')).toBeVisible();
  await button(page, 'Add address').click();
  await field(page, 'Street and number').fill('9 Draft Road');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('1 Test Street');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/addresses');
  await expect(text(page, '1 Test Street')).toBeVisible();
  await expect(text(page, 'You are offline')).toBeVisible();
  await button(page, 'Add address').click();
  await expect(field(page, 'Street and number')).toHaveValue('9 Draft Road');
  await expect(button(page, 'Save address')).toBeDisabled();

  await page.unrouteAll();
  await expect(button(page, 'Save address')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Save address')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Save address')).toBeEnabled();
});

test('a screen not yet visited opens after the network is cut', async ({ open, people }) => {
  const page = await open(await people.resident(), '/profile');
  await page.waitForRequest('**/laterScreens-*.js');
  await page.waitForFunction(() => !document.querySelector('head > script[src]'));
  await page.context().setOffline(true);
  await button(page, 'Addresses').click();
  await expect(heading(page, 'Addresses')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, '1 Test Street')).toBeVisible();
});
