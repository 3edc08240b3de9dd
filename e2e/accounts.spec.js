import {
  addPhoto,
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

test('a new resident signs up by phone, after a wrong code, and signs out', async ({ open }) => {
  const page = await open();
  await field(page, 'Phone or e-mail').fill('+44 0 7400 123456');
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);
  await field(page, 'Code').fill('١٢٣ ٤٥٦');

  await button(page, 'Continue').click();
  await expect(text(page, 'Enter your name.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Your name').fill('<b>Sample</b> Newcomer');
  await button(page, 'Continue').click();
  await expect(page).toHaveURL('/home');

  await tab(page, 'Profile').click();
  await expect(text(page, '+447400123456')).toBeVisible();
  await expectAccessible(page);
  await signOut(page);

  await button(page, 'Collector').click();
  await expect(page).toHaveURL('/queue');
  await tab(page, 'Profile').click();
  await expect(text(page, 'Sample Collector').first()).toBeVisible();
  await expect(page.getByText('Newcomer')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Newcomer');
});

test('a link keeps its place through sign-in and a reload, but not for the wrong role', async ({
  open,
  people,
}) => {
  const page = await open(null, '/addresses');
  await signIn(page, 'resident@example.com');
  await expect(text(page, '12 Sample Street')).toBeVisible();
  await page.reload();
  await expect(text(page, '12 Sample Street')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/home');

  await page.goto('/no/such/page');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL('/home');

  const collector = await open(await people.collector(), '/addresses');
  await expect(collector).toHaveURL('/queue');
  await collector.goto('/activity');
  await expect(collector).toHaveURL('/queue');
});

liveTest('in a live city a provider is rejected, applies again and is approved', async ({ open, people }) => {
  const page = await open(await people.signIn(), '/', { at: TEST_PIN });
  await field(page, 'Your name').fill('Sample Painter');
  await page.getByRole('radio', { name: /Service provider/ }).click();
  await button(page, 'Continue').click();

  await button(page, 'Send application').click();
  await expect(text(page, 'Add a photo of your ID.')).toBeVisible();
  await expectAccessible(page);
  await addPhoto(page);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cleaning' }).click();
  await button(page, 'Use my location').click();
  await expect(field(page, 'Coordinates')).toHaveValue('51.50720, -0.12760');
  await expectAccessible(page);
  await button(page, 'Send application').click();
  await expect(text(page, 'You are being vetted')).toBeVisible();
  await expectAccessible(page);

  const operator = await open(await people.operator());
  await expect(operator.getByAltText('ID of Sample Painter')).toHaveJSProperty('naturalWidth', 24);
  await expectAccessible(operator);
  await button(operator, 'Reject Sample Painter').click();
  await field(sheet(operator), 'Reason').fill('The photo is blurred');
  await expectAccessible(operator);
  await button(sheet(operator), 'Reject').click();

  await expect(text(page, 'The photo is blurred')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply again').click();
  await addPhoto(page);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await button(page, 'Send application').click();
  await expect(text(page, 'You are being vetted')).toBeVisible();

  await button(operator, 'Approve Sample Painter').click();
  await expect(text(page, 'You are approved and can start taking work.')).toBeVisible();
  await expect(text(page, 'You are being vetted')).toBeHidden();
  await button(page, 'Dismiss').click();
  await button(page, 'Notifications, 2 unread').click();
  await expect(text(page, 'Your profile says why.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a new collector far from the demo’s samples applies in their neighbourhood and finds work', async ({
  open,
  people,
}) => {
  const collector = await people.signIn();
  const page = await open(collector, '/', { at: TEST_PIN, theme: 'dark' });
  await field(page, 'Your name').fill('Sample Carter');
  await page.getByRole('radio', { name: /Collector/ }).click();
  await button(page, 'Continue').click();
  await addPhoto(page);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await button(page, 'Use my location').click();
  await button(page, 'Move to their neighbourhood').click();
  await button(page, 'Send application').click();
  await expect(text(page, 'You are being vetted')).toBeVisible();
  await expectAccessible(page);

  await (await people.operator()).post(`/admin/applications/${collector.id}/approve`);
  await expect(button(page, /^Accept:/).first()).toBeVisible();
});

test('a revoked token signs out, and signing in again offers to keep the account', async ({
  open,
  people,
}) => {
  const resident = await people.resident();
  const page = await open(resident, '/profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  await resident.post('/me/deletion');

  await signIn(page, resident.contact);
  await expect(text(page, 'This account is being deleted')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep my account').click();
  await expect(tab(page, 'Profile')).toBeVisible();
  expect((await (await people.signIn(resident.contact)).get('/me')).status).toBe('active');
});

test('a language that cannot be fetched says so, and comes once the connection does', async ({ open }) => {
  const page = await open();
  await expect(button(page, 'العربية')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'العربية').click();
  await expect(page.getByRole('alert')).toContainText('Needs a connection');
  await page.context().setOffline(false);
  await button(page, 'Dismiss').click();
  await button(page, 'العربية').click();
  await expect(button(page, 'English')).toBeVisible();
});

test('Arabic runs right to left, and both it and the dark theme outlast a reload', async ({
  open,
  people,
}) => {
  const page = await open(await people.resident(), '/profile');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(heading(page, 'حسابي')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'داكن' })).toBeChecked();
  const [home, profile] = await Promise.all(
    ['الرئيسية', 'حسابي'].map((name) => tab(page, name).boundingBox()),
  );
  expect(home.x).toBeGreaterThan(profile.x);
  await expectAccessible(page);
});

test('the demo panel moves the clock and sets the gateway', async ({ open, people }) => {
  const now = async () => Date.parse((await people.stranger.get('/config')).now);
  const before = await now();
  const page = await open(await people.resident(), '/profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  await button(page, 'Demo controls').click();
  await button(page, 'Skip 48 h').click();
  await expect.poll(now).toBeGreaterThan(before + 48 * 3_600_000);

  const fail = page.getByRole('radiogroup', { name: 'Payouts' }).getByRole('radio', { name: 'Fail' });
  await fail.click();
  await expect(fail).toBeChecked();
  expect(await people.stranger.get('/demo/gateway')).toMatchObject({ payments: 'succeed', payouts: 'fail' });
  await expectAccessible(page);
});

test('signing in registers the device for notices', async ({ open, people }) => {
  const { contact } = await people.resident();
  const page = await open();
  const registered = page.waitForResponse('**/api/notices/device');
  await signIn(page, contact);
  expect((await registered).ok()).toBe(true);
});
