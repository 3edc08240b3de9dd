import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { sendOverHttp } from '#server/testing/client.js';
import { serveDemo } from '#server/testing/demo.js';
import { peopleOf, samplePhoto } from '#server/testing/people.js';
import { presetDevice } from './browser.js';

export { TEST_PIN } from '#server/testing/people.js';
export { expect };

export const test = base.extend({
  // Settings for the server, as in `test.use({ serverEnv: { CURRENCY: 'JPY' } })`.
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const server = await serveDemo(serverEnv);
    await use(server);
    await server.stop();
  },

  people: ({ server }, use) => use(peopleOf(sendOverHttp(server.origin))),

  // Opens one person's phone: `open(person, '/path', options)`, or `open()` for a stranger's.
  // Without `at` the browser refuses its location. `prepare(page)` runs before the first load.
  // Other options go to the browser context.
  async open({ browser, server }, use) {
    const contexts = [];
    const faults = [];
    const isOurs = (url) => url.startsWith(`${server.origin}/`) || /^(data|blob):/.test(url);

    await use(async (person, startAt = '/', { at, language, theme = 'system', prepare, ...options } = {}) => {
      const located = at && {
        geolocation: { latitude: at.lat, longitude: at.lng },
        permissions: ['geolocation'],
      };
      const context = await browser.newContext({
        baseURL: server.origin,
        permissions: [],
        ...located,
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => isOurs(request.url()) || faults.push(`Request to ${request.url()}`));
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on(
        'console',
        (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
      );

      const page = await context.newPage();
      const session = person && { token: person.token, userId: person.id };
      await page.addInitScript(presetDevice, { session, preferences: { language, theme } });
      await prepare?.(page);
      await page.goto(startAt);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'page errors and requests beyond our server').toEqual([]);
  },
});

export const button = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });
export const heading = (within, name) =>
  within.getByRole('heading', { name, exact: typeof name === 'string' });
export const field = (within, name) => within.getByRole('textbox', { name, exact: typeof name === 'string' });
export const radio = (within, name) => within.getByRole('radio', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name });
export const sheet = (page) => page.getByRole('dialog');
// Screens that were left stay in the page, hidden. Other tabs and sorts are only clear and inert.
export const text = (within, words) =>
  within.getByText(words).filter({ visible: true }).locator('xpath=self::*[not(ancestor::*[@inert])]');

export async function signIn(page, contact) {
  await field(page, 'Phone or e-mail').fill(contact);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('123456');
  await expect(field(page, 'Code')).toBeHidden();
}

export async function signOut(page) {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(field(page, 'Phone or e-mail')).toBeVisible();
}

export async function addPhoto(page, trigger = button(page, 'Add photo')) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
}

// Runs in the page. A browser draws text that is in no Text, such as the 0 of `count && …`; a phone does not.
function wordsOutsideText() {
  return [...document.querySelectorAll('div, button, a, main, nav')]
    .filter((node) => !node.closest('[dir=auto]'))
    .flatMap((node) => [...node.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data)
    .map((node) => node.data);
}

// Tries again for a moment, because a colour caught in a fade fails the contrast rule.
export async function expectAccessible(page, runOnly) {
  // The app has no frames, and the usual mode opens a second page for them at each check.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ runOnly, resultTypes: ['violations'] });
  await expect(async () => {
    const { violations } = await axe.analyze();
    const serious = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
    expect(serious).toEqual([]);
  }).toPass({ timeout: 10_000 });
  expect(await page.evaluate(wordsOutsideText)).toEqual([]);
}
