import arabic from '../../mobile/localization/ar/index.js';
import english from '../../mobile/localization/en/index.js';

const STRINGS = { en: english, ar: arabic };

// A pattern for the app's string at `key`, whatever fills its blanks.
export function wordsAt(language, key) {
  const template = key.split('.').reduce((strings, name) => strings?.[name], STRINGS[language]);
  if (!template) throw new Error(`The app has no string ${key}`);
  const parts = template.split(/\{\{.*?\}\}/).map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^${parts.join('.+')}$`);
}
