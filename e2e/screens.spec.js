// Sweeps over every screen of every role. A new screen or list gets a line in support/screens.js.
import { MINUTE } from '#core/durations.js';
import { button, expect, expectAccessible, radio, sheet, test, text } from './support/fixtures.js';
import { arabic, latin, longNames } from './support/longNames.js';
import { DEMO_PIN, LISTS, screensOf } from './support/screens.js';

const RAW_WORDS = /\b[a-z]+(\.[a-z]\w+){2,}|\b[a-z]+\.[a-z]+[A-Z_]\w*|\{\{|undefined|NaN/;
const SMALL = { width: 320, height: 568 };
const LOOKS = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  'Arabic at 320 wide': { language: 'ar', viewport: SMALL },
};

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

for (const role of ['resident', 'collector', 'provider']) {
  for (const [look, options] of Object.entries(LOOKS)) {
    test(`every screen of a ${role} is in order: ${look}`, async ({ open, people }) => {
      test.setTimeout(10 * MINUTE);
      const person = await people.signIn(`${role}@example.com`);
      const page = await open(person, '/', { at: DEMO_PIN, ...options });
      for (const path of await screensOf(person, role)) {
        await test.step(path, async () => {
          await page.goto(path);
          await expectInOrder(page);
          if (options.theme) await expectAccessible(page);
        });
      }
    });
  }

  test(`every list of a ${role} has its loading, error and offline state`, async ({ open, people }) => {
    test.slow();
    const person = await people.signIn(`${role}@example.com`);
    for (const { path, segment, reads } of LISTS[role]) {
      await test.step(`${path} ${segment ?? ''}`, async () => {
        const page = await open(person, '/settings/notices', { at: DEMO_PIN });
        const failure = text(page, 'That did not load');
        let fail;
        const mayFail = new Promise((resolve) => (fail = resolve));
        await page.route(
          ({ pathname }) => pathname === `/api${reads}`,
          (route) => mayFail.then(() => route.fulfill({ status: 500, json: {} })),
        );
        await page.evaluate(() => localStorage.clear());
        await page.goto(path);
        if (segment) await radio(page, segment).click();
        await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
        fail();
        await expect(failure).toBeVisible();

        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await button(page, 'Try again').click();
        await expect(failure).toBeHidden();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.context().setOffline(true);
        await expect(text(page, 'You are offline. Showing what was saved.')).toBeVisible();
        await expect(text(page, 'This will load by itself')).toBeHidden();
        await page.close();
      });
    }
  });
}
