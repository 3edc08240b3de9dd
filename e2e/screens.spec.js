// Sweeps over every screen of every role. A new screen or list gets a line in support/screens.js.
import { readdirSync } from 'node:fs';
import { MINUTE } from '#core/durations.js';
import { button, expect, expectAccessible, radio, sheet, test, text } from './support/fixtures.js';
import { arabic, latin, longNames } from './support/longNames.js';
import { DEMO_PIN, LISTS, outsidersTours, tourOf } from './support/screens.js';

const RAW_WORDS = /\b[a-z]+(\.[a-z]\w+){2,}|\b[a-z]+\.[a-z]+[A-Z_]\w*|\{\{|undefined|NaN/;
const SMALL = { width: 320, height: 568 };
const ROLES = ['resident', 'collector', 'provider'];

// Runs in the page. A skeleton is the only progress bar that has no value.
const isDrawn = () =>
  document.querySelector('h1') &&
  !document.querySelector('[role=progressbar]:not([aria-valuenow], [aria-hidden])');

// Runs in the page. Words that reach out of their box, and words and controls that reach past either edge
// outside anything that scrolls sideways.
function overflowing() {
  const scrollsSideways = (node) =>
    Boolean(node) && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto], button, input')]
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect();
      const box = node.parentElement.getBoundingClientRect();
      const spills = node.dir === 'auto' && (left < box.left - 1 || right > box.right + 1);
      return width > 0 && (spills || ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node)));
    })
    .map((node) => node.textContent || node.ariaLabel);
}

async function expectInOrder(page) {
  await page.waitForFunction(isDrawn);
  expect.soft(await page.locator('body').innerText()).not.toMatch(RAW_WORDS);
  expect.soft(await page.evaluate(overflowing)).toEqual([]);
}

for (const [language, words] of Object.entries({ en: latin, ar: arabic })) {
  test(`the longest names and largest prices fit 320 wide: ${language}`, async ({ open, people }) => {
    test.slow();
    const { resident, provider, request, quote, booking, collected, coming } = await longNames(people, {
      words,
    });
    const page = await open(resident, '/', { language, viewport: SMALL });
    for (const path of [
      ...['/home', '/activity', '/addresses', '/feed'],
      `/book-pickup?repeat=${collected.id}`,
      `/pickups/${coming.id}`,
      `/pickups/${collected.id}`,
      `/bookings/${booking.id}`,
      `/providers/${provider.id}`,
      `/checkout/${quote.id}`,
      `/messages/pickup/${coming.id}`,
      `/requests/${request.id}`,
    ]) {
      await test.step(path, () => page.goto(path).then(() => expectInOrder(page)));
    }

    for (const nth of [0, 1, 2]) await page.getByRole('checkbox').nth(nth).click();
    await button(page, /3/).last().click();
    await expect(sheet(page)).toBeVisible();
    await expectInOrder(page);
  });
}

async function expectAccessibleInBothThemes(page) {
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction(() => document.documentElement.style.colorScheme === 'dark');
  await expectAccessible(page, ['color-contrast']);
  await page.emulateMedia({ colorScheme: 'light' });
}

const LOOKS = {
  'light and dark': { check: expectAccessibleInBothThemes },
  'Arabic at 320 wide': { device: { language: 'ar', viewport: SMALL } },
};

for (const [look, { device, check }] of Object.entries(LOOKS)) {
  async function sweep(open, { person, paths: [first, ...others] }) {
    const page = await open(person, first, { at: DEMO_PIN, ...device });
    for (const path of [first, ...others]) {
      await test.step(path, async () => {
        if (path !== first) await page.goto(path);
        await expectInOrder(page);
        await check?.(page);
      });
    }
    await page.close();
  }

  for (const role of ROLES) {
    test(`every screen of a ${role} is in order: ${look}`, async ({ open, people }) => {
      test.setTimeout(10 * MINUTE);
      await sweep(open, await tourOf(people, role));
    });
  }

  test(`the screens of those who cannot use the app yet are in order: ${look}`, async ({ open, people }) => {
    test.slow();
    for (const tour of await outsidersTours(people)) await sweep(open, tour);
  });
}

test('the sweep visits every route', async ({ people }) => {
  const tours = await outsidersTours(people);
  for (const role of ROLES) tours.push(await tourOf(people, role));
  const paths = tours.flatMap((tour) => tour.paths.map((path) => path.split('?')[0]));
  const isVisited = (file) => {
    const route = file.replace(/\(\w+\)\/|\/?(index)?\.jsx$/g, '').replace(/\[\w+\]/g, '[^/]+');
    return paths.some((path) => new RegExp(`^/${route}$`).test(path));
  };
  const files = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true });
  const routes = files.filter((file) => file.endsWith('.jsx') && !/_layout|\+not-found/.test(file));
  expect(routes.filter((file) => !isVisited(file))).toEqual([]);
});

for (const role of ROLES) {
  test(`every list of a ${role} has its loading, error and offline state`, async ({ open, people }) => {
    test.slow();
    const person = await people.signIn(`${role}@example.com`);
    for (const { path, segment, reads } of LISTS[role]) {
      await test.step(`${path} ${segment ?? ''}`, async () => {
        let fail;
        const mayFail = new Promise((resolve) => (fail = resolve));
        const prepare = (page) =>
          page.route(
            ({ pathname }) => pathname === `/api${reads}`,
            (route) => mayFail.then(() => route.fulfill({ status: 500, json: {} })),
          );
        const page = await open(person, path, { at: DEMO_PIN, prepare });
        const failure = text(page, 'That did not load');
        if (segment) await radio(page, segment).click();
        await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
        fail();
        await expect(failure).toBeVisible();

        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await button(page, 'Try again').click();
        await expect(failure).toBeHidden();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.context().setOffline(true);
        await expect(text(page, 'You are offline. Showing what was saved.').first()).toBeVisible();
        await expect(text(page, 'This will load by itself')).toBeHidden();
        await page.close();
      });
    }
  });
}
