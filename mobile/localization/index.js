import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common';
import sync from './en/sync';

export const languages = {
  en: { name: 'English', load: () => import('./english') },
  ar: { name: 'العربية', load: () => import('./arabic') },
};

const RIGHT_TO_LEFT_MARK = '\u200f';
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

export const i18n = createInstance();
export const isRightToLeft = () => i18n.language === 'ar';

i18n
  .use(initReactI18next)
  .use({
    type: 'postProcessor',
    name: 'direction',
    // A sentence that opens with a Latin name still runs right to left.
    process: (text) => (text.startsWith(ISOLATE_START) ? RIGHT_TO_LEFT_MARK + text : text),
  })
  .init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Enough to say that the rest has not come.
    resources: { en: { translation: { common, sync } } },
    postProcess: 'direction',
    // React escapes text itself. This keeps a value's own direction from reordering an Arabic sentence.
    interpolation: { escape: (value) => (isRightToLeft() ? ISOLATE_START + value + ISOLATE_END : value) },
  });

// A browser fetches a language when it is first used.
export async function switchLanguage(language) {
  i18n.addResourceBundle(language, 'translation', (await languages[language].load()).default);
  await i18n.changeLanguage(language);
}
