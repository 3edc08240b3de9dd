import { SECOND } from '#core/durations.js';

const TIMEOUT = 10 * SECOND;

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

export const smsCourier = ({ url, authorization, bodyTemplate, callingCodes }) => ({
  // Texts to premium numbers abroad are a known way to run up an operator's bill.
  serves: (number) => callingCodes.some((code) => number.startsWith(`+${code}`)),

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
