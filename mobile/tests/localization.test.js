import arabic from '../localization/ar';
import english from '../localization/en';
import { foundInSources } from './support/sources';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const en = new Map(flatten(english));
const ar = new Map(flatten(arabic));
const stems = (strings) => [...new Set([...strings.keys()].map((key) => key.replace(PLURAL, '')))].sort();
const slots = (text) => text.match(/{{\w+}}/g) ?? [];

test('both languages have the same keys', () => {
  expect(stems(ar)).toEqual(stems(en));
});

test('a counted string has every plural form of its language', () => {
  const counted = [...en.keys()].filter((key) => key.endsWith('_one')).map((key) => key.replace(PLURAL, ''));
  const missing = (strings, forms) =>
    counted.flatMap((stem) => forms.map((form) => `${stem}_${form}`)).filter((key) => !strings.has(key));
  expect(missing(en, ['other'])).toEqual([]);
  expect(missing(ar, ['zero', 'one', 'two', 'few', 'many', 'other'])).toEqual([]);
});

test('Arabic asks for no value that English does not get', () => {
  const strays = [...ar].filter(([key, text]) => {
    const given = slots(en.get(key.replace(PLURAL, '_other')) ?? en.get(key.replace(PLURAL, '')) ?? '');
    return slots(text).some((slot) => slot !== '{{count}}' && !given.includes(slot));
  });
  expect(strays).toEqual([]);
});

// A key is used if the code spells it out, or has a template such as `wallet.types.${type}` that gives it.
// It may end in a plural form or a variant. The server names the notices.
test('every string is used by the code', () => {
  const patterns = foundInSources(/['"`]([a-z]\w*\.(?:[\w.]|\$\{[^}]*\})+)['"`]/g).map((key) =>
    key.replace(/\$\{[^}]*\}$/, '.+').replace(/\$\{[^}]*\}/g, '\\w+'),
  );
  const used = new RegExp(`^(notices\\..+|${patterns.join('|')})(_\\w+)?$`);
  expect([...en.keys()].filter((key) => !used.test(key))).toEqual([]);
});

test('every key written out in the code exists', () => {
  const known = new Set([...en.keys(), ...stems(en)]);
  expect(foundInSources(/\bt\(\s*'([\w.]+)'/g).filter((key) => !known.has(key))).toEqual([]);
});
