import { createInstance } from 'i18next';
import arabic from '#core/notice-words/ar/index.js';
import english from '#core/notice-words/en/index.js';
import { noticeText } from '#core/notices.js';

const JOB = '<the job>';
const format = { money: String, points: String, kg: String, dateTime: String, category: () => JOB };

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: { en: { translation: { notices: english } }, ar: { translation: { notices: arabic } } },
  interpolation: { escapeValue: false },
});

function faultOf(notice, t) {
  const { pickupId, requestId, bookingId, when } = notice.payload;
  const text = noticeText(notice, { t, format });
  if (text.includes(t('notices.update'))) return 'has no words';
  if (text.includes('{{')) return 'lacks a value that its words need';
  const isNamed = text.includes(JOB) || (when && text.includes(when));
  if ((pickupId || requestId || bookingId) && !isNamed) return 'does not name its job';
}

// What is wrong with the notices that a test caused, as their users would read them.
export async function noticeFaults({ db }) {
  const rows = await db.selectFrom('notices').select(['type', 'payload']).distinct().execute();
  const faults = rows.flatMap(({ type, payload }) =>
    ['en', 'ar'].flatMap((language) => {
      const fault = faultOf({ type, payload: JSON.parse(payload) }, i18n.getFixedT(language));
      return fault ? [`The notice ${type} ${fault} (${language})`] : [];
    }),
  );
  return [...new Set(faults)];
}
