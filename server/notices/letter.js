// Words notices for an e-mail or a text.
import { createInstance } from 'i18next';
import arabic from '#core/notice-words/ar/index.js';
import english from '#core/notice-words/en/index.js';
import { noticePath, noticeText } from '#core/notices.js';
import { readCategories } from '../city/catalog.js';
import { gatherQuotes } from './pressing.js';

const APP_SCHEME = 'greenstoop:/';

const WORDS = {
  en: {
    notices: { ...english, quotes_gathered: '{{count}} new quotes for {{category}}.' },
    several: '{{first}} And {{more}} more.',
    choices: 'To stop these e-mails, or choose which you get: {{link}}',
  },
  ar: {
    notices: { ...arabic, quotes_gathered: 'عروض جديدة لطلب {{category}}: {{count}}.' },
    several: '{{first}} وإشعارات أخرى: {{more}}.',
    choices: 'لإيقاف هذه الرسائل أو اختيار ما يصلك منها: {{link}}',
  },
};

// With the digits that the app shows.
const LOCALES = { en: 'en-GB', ar: 'ar-u-nu-latn' };
const NAME_COLUMNS = { en: 'nameEn', ar: 'nameAr' };

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: { en: { translation: WORDS.en }, ar: { translation: WORDS.ar } },
  interpolation: { escapeValue: false },
});

// It may be read days later, so no day is "today".
async function formatFor(ctx, language) {
  const { currency, minorDigits, timeZone } = ctx.city;
  const locale = LOCALES[language];
  const categories = await readCategories(ctx);
  const money = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
  const day = { weekday: 'short', day: 'numeric', month: 'short' };
  const time = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  return {
    money: (minor) =>
      (minor / 10 ** minorDigits).toLocaleString(locale, { ...money, minimumFractionDigits: minorDigits }),
    points: (points) => points.toLocaleString(locale),
    kg: (kg) => kg.toLocaleString(locale, { style: 'unit', unit: 'kilogram' }),
    category: (code) => categories.find((found) => found.code === code)[NAME_COLUMNS[language]],
    dateTime: (iso) => new Date(iso).toLocaleString(locale, { timeZone, ...day, ...time }),
  };
}

// Gives { subject, short, long }, as a courier takes it.
export async function writeLetter(ctx, { role, language }, notices) {
  const t = i18n.getFixedT(language);
  const format = await formatFor(ctx, language);
  const link = (path) => (ctx.config.publicUrl ?? APP_SCHEME) + path;
  const lines = gatherQuotes(notices).map((notice) => ({
    text: noticeText(notice, { t, format }),
    link: link(noticePath(notice.payload, role)),
  }));

  const [first, ...others] = lines;
  const subject = others.length ? t('several', { first: first.text, more: others.length }) : first.text;
  const paragraphs = lines.map((line) => `${line.text}\n${line.link}`);
  return {
    subject,
    short: `Greenstoop: ${subject} ${others.length ? link('/notices') : first.link}`,
    long: `${[...paragraphs, t('choices', { link: link('/settings/notices') })].join('\n\n')}\n`,
  };
}
