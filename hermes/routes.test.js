import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DEMO_CENTRE } from '#server/demo/seed/people.js';
import { openApp, people, PLATFORMS } from './support/city.js';
import { ROUTES } from './support/routes.js';
import { wordsAt } from './support/words.js';

const RAW_WORDS = /\b[a-z]+(\.[a-z]\w+){2,}|\b[a-z]+\.[a-z]+[A-Z_]\w*|\{\{|undefined|NaN/;

test('the table holds every route', () => {
  const files = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.jsx') && !file.includes('_layout'))
    .map((file) => file.replace('.jsx', ''));
  expect(new Set(ROUTES.map(({ file }) => file))).toEqual(new Set(files));
});

describe.each(PLATFORMS.flatMap((platform) => ['en', 'ar'].map((language) => [platform, language])))(
  '%s in %s',
  (platform, language) => {
    const [loading, failed] = ['common.loading', 'common.errors.title'].map((key) => wordsAt(language, key));

    async function expectShown(phone, key, path) {
      const names = await phone.until(`${key} at ${path}`, (elements) => {
        const shown = elements.map(({ name }) => name ?? '');
        const has = (words) => shown.some((name) => words.test(name));
        return has(wordsAt(language, key)) && !has(loading) && shown;
      });
      expect(
        names.filter((name) => failed.test(name) || RAW_WORDS.test(name)),
        path,
      ).toEqual([]);
    }

    // Android draws streets in one language, and the pad that stands in without a Maps key in the other.
    const choices = { language, position: DEMO_CENTRE, hasMapsKey: language === 'en' };

    test.each(['resident', 'collector', 'provider', 'applicant'])('every route of the %s', async (role) => {
      const person = await people.signIn(`${role}@example.com`);
      const phone = await openApp(platform, person, '/', choices);
      await phone.see(wordsAt(language, 'common.tabs.profile'));
      for (const { key, pathsFor } of ROUTES.filter(({ roles }) => roles.includes(role))) {
        for (const path of await pathsFor(person)) {
          await phone.follow(path);
          await expectShown(phone, key, path);
          await phone.swipeBack();
          await phone.rest();
        }
      }
    });

    test('the screens that stand in a route’s place', async () => {
      for (const [person, key] of [
        [null, 'account.contact.send'],
        [await people.signIn(), 'account.role.name'],
        [await people.operator(), 'account.operator.command'],
      ]) {
        await (await openApp(platform, person, '/', choices)).see(wordsAt(language, key));
      }
    });
  },
);
