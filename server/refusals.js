// A request that we understood and turned down. It says why in every language of the app.
export class Refusal extends Error {
  constructor({ status, code, messages, details }) {
    super(messages.en);
    Object.assign(this, { status, code, messages, details });
  }

  toJSON() {
    const { status, code, messages, details } = this;
    return { status, code, messages, details };
  }
}

// Turns { code: [status, english, arabic] } into { code(details) }. A text may be a function of the details.
export function defineRefusals(table) {
  const fill = (text, details) => (typeof text === 'function' ? text(details) : text);
  return Object.fromEntries(
    Object.entries(table).map(([code, [status, en, ar]]) => [
      code,
      (details) =>
        new Refusal({ status, code, messages: { en: fill(en, details), ar: fill(ar, details) }, details }),
    ]),
  );
}

export const commonRefusals = defineRefusals({
  not_found: [404, 'We could not find that.', 'لم نعثر على ما تبحث عنه.'],
  photos_busy: [
    503,
    'We are busy with other photos. Try again in a moment, or send a smaller one.',
    'نعالج صورًا أخرى الآن. حاول مجددًا بعد قليل أو أرسل صورة أصغر.',
  ],
  too_many_requests: [
    429,
    'Too many requests. Wait a moment and try again.',
    'طلبات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
  ],
});

export function orNotFound(row) {
  if (!row) throw commonRefusals.not_found();
  return row;
}
