import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { SECOND } from '#core/durations.js';

const TIMEOUT = 20 * SECOND;
// Texts to these, and to numbers abroad, are known ways to run up an operator's bill.
const SERVICE_NUMBERS = [
  'PREMIUM_RATE',
  'SHARED_COST',
  'PERSONAL_NUMBER',
  'TOLL_FREE',
  'UAN',
  'PAGER',
  'VOICEMAIL',
];

export const DEFAULT_SMS_BODY = '{"to":"{to}","text":"{text}"}';

// A template that is a JSON object or list is sent as JSON, and any other as a form.
export function fillSmsBody(template, values) {
  const fill = (escape) => template.replace(/\{(to|text)\}/g, (whole, name) => escape(values[name]));
  if (!/^[{[]/.test(template)) {
    return { type: 'application/x-www-form-urlencoded', content: fill(encodeURIComponent) };
  }
  const content = JSON.stringify(JSON.parse(fill((value) => JSON.stringify(value).slice(1, -1))));
  return { type: 'application/json', content };
}

export const smsCourier = ({ url, authorization, bodyTemplate, countries }) => ({
  serves(number) {
    const phone = parsePhoneNumberFromString(number);
    return countries.includes(phone.country) && !SERVICE_NUMBERS.includes(phone.getType());
  },

  async deliver(to, { short: text }) {
    const { type, content } = fillSmsBody(bodyTemplate, { to, text });
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': type, ...(authorization && { authorization }) },
      body: content,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The gateway at SMS_URL answered ${response.status}`);
  },
});
