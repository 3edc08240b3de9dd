import { book } from '#server/testing/pickups.js';
import { button, expect, field, heading, tab, test, text } from './support/fixtures.js';
import { DEMO_PIN } from './support/screens.js';

test('the keyboard reaches only the tab that is on show', async ({ open, people }) => {
  const page = await open(await people.resident());
  await expect(heading(page, 'Your impact')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(button(page, 'Sign out')).toBeVisible();

  const reached = [];
  for (let press = 0; press < 30; press++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Sign out');
  expect(reached).not.toContain('Rewards');
});

test('a control dims while it is held, and a press that slides off does nothing', async ({
  open,
  people,
}) => {
  const page = await open(await people.resident());
  const wallet = tab(page, 'Wallet');
  await wallet.hover();
  await page.mouse.down();
  await expect(wallet).toHaveCSS('opacity', '0.7');
  await page.mouse.move(195, 20);
  await expect(wallet).toHaveCSS('opacity', '1');
  await page.mouse.up();
  await expect(page).toHaveURL('/home');

  await wallet.press('Enter');
  await expect(page).toHaveURL('/wallet');
});

// Runs in the page. Notes which titles each frame shows, when that changes.
function watchTitles() {
  window.titles = [];
  (function look() {
    const shown = [...document.querySelectorAll('h1')]
      .filter((title) => title.checkVisibility({ opacityProperty: true }))
      .map((title) => title.textContent)
      .join(' and ');
    if (shown !== window.titles.at(-1)) window.titles.push(shown);
    requestAnimationFrame(look);
  })();
}

test('tabs are drawn ahead with their data, and each frame shows exactly one', async ({ open, people }) => {
  const resident = await people.signIn('resident@example.com');
  const page = await open(resident, '/profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.evaluate(watchTitles);

  // Too early to have been drawn ahead.
  await tab(page, 'Activity').click();
  await expect(heading(page, 'Upcoming')).toBeVisible();
  await expect(page.locator('[inert]', { hasText: /Transactions.*Pickup/ })).toBeAttached({
    timeout: 15_000,
  });
  await page.route('**/api/**', () => {});
  await tab(page, 'Wallet').click();
  await expect(button(page, /^Pickup/).first()).toBeVisible();
  await expect(page).toHaveURL('/wallet');
  await expect(tab(page, 'Wallet')).toHaveAttribute('aria-current', 'page');

  await page.goBack();
  await expect(heading(page, 'Upcoming')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.titles))
    .toEqual(['Profile', 'Activity', 'Wallet', 'Activity']);
});

test('a start asks for Home once, and a slow server gets a loading state', async ({ open, people }) => {
  const page = await open(await people.resident(), '/ranking');
  await expect(heading(page, 'How ranking works')).toBeVisible();
  let answer;
  const mayAnswer = new Promise((resolve) => (answer = resolve));
  let asked = 0;
  await page.route('**/api/home', (route) => {
    asked++;
    return mayAnswer.then(() => route.continue());
  });
  // A socket that connects has the app catch up.
  await page.route('**/socket-*.js', () => {});
  await page.addInitScript(() => localStorage.clear());

  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  answer();
  await expect(heading(page, 'Your impact')).toBeVisible();
  await expect(page).toHaveURL('/home');
  expect(asked).toBe(1);
});

test('a start whose language does not come says so, and can be tried again', async ({ open, people }) => {
  const prepare = (page) => page.route('**/english-*.js', (route) => route.abort(), { times: 1 });
  const page = await open(await people.resident(), '/', { prepare });
  await button(page, 'Try again').click();
  await expect(heading(page, 'Your impact')).toBeVisible();
});

test('a collector whose phone has nothing saved starts at Queue, with nothing behind it', async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const asked = [];
  const prepare = (page) => page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  const page = await open(collector, '/', { prepare });
  await expect(page).toHaveURL('/queue');

  const { id } = await book(resident);
  await expect(button(page, /^Accept/)).toBeVisible();
  await collector.post(`/pickups/${id}/accept`);
  await expect(button(page, /^Accept/)).toBeHidden();
  // Saved copies load half a second after a change. Home was refused, so it is none of them.
  await page.waitForTimeout(1000);
  expect(asked.filter((path) => path === '/api/home')).toHaveLength(1);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('a screen whose code is slow to come shows that it is loading', async ({ open, people }) => {
  const page = await open(await people.resident());
  let send;
  const maySend = new Promise((resolve) => (send = resolve));
  await page.route('**/laterScreens-*.js', (route) => maySend.then(() => route.continue()));

  await page.goto('/wallet', { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  send();
  await expect(text(page, 'Transactions').first()).toBeVisible();
});

test('a notice is announced unless it is about the open screen', async ({ open, people }) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const [shown, other] = [await book(resident), await book(resident)];
  const page = await open(resident, '/ranking');
  await Promise.all([page.waitForResponse('**/api/notices'), page.goto(`/pickups/${shown.id}`)]);
  await expect(heading(page, 'Finding you a collector')).toBeVisible();

  // Banners take turns, so one about the open screen would come first.
  await collector.post(`/pickups/${shown.id}/accept`);
  await collector.post(`/pickups/${other.id}/accept`);
  await button(page.getByRole('status'), 'Open').click();
  await expect(page).toHaveURL(`/pickups/${other.id}`);
});

test('no first screen waits for code beyond the page’s own and its language', async ({ open, people }) => {
  const prepare = async (page) => {
    const html = await (await page.request.get('/')).text();
    await page.route(
      ({ pathname }) =>
        pathname.endsWith('.js') && !html.includes(pathname) && !pathname.includes('/english-'),
      () => {},
    );
  };
  await expect(field(await open(null, '/', { prepare }), 'Phone or e-mail')).toBeVisible();
  for (const role of ['resident', 'collector', 'provider']) {
    const page = await open(await people.signIn(`${role}@example.com`), '/', { prepare, at: DEMO_PIN });
    await expect(text(page, /\d\d:\d\d/).first()).toBeVisible();
  }
});
