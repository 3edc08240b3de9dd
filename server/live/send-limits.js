import { hash } from 'node:crypto';
import { DAY, MINUTE } from '#core/durations.js';
import { defineRefusals } from '../refusals.js';
import { addressKey } from './address-limit.js';

const SHORT_WINDOW = 10 * MINUTE;
const CODES_PER_CONTACT = 5;
const CODES_PER_CONTACT_DAILY = 20;

const refuse = defineRefusals({
  too_many_codes: [
    429,
    ({ retryInMinutes }) => `Too many codes were asked for. Try again in ${retryInMinutes} min.`,
    ({ retryInMinutes }) => `طُلبت رموز كثيرة. حاول مجددًا بعد ${retryInMinutes} د.`,
  ],
});

export const anonymous = (value) => hash('sha256', value, 'base64url');

// A window opens with its first send. The row stays locked until the transaction ends.
async function count({ db, clock }, { key, window, max }) {
  const now = clock.now();
  const id = anonymous(key);
  await db.deleteFrom('signInSends').where('id', '=', id).where('dueAt', '<=', now).execute();
  const row = await db
    .insertInto('signInSends')
    .values({ id, count: 1, dueAt: now + window })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ count: eb('signInSends.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirst();
  if (row.count > max) throw refuse.too_many_codes({ retryInMinutes: Math.ceil((row.dueAt - now) / MINUTE) });
}

// Call it in a transaction: a refusal then undoes the other counts, so only real sends use up a limit.
export async function countSend(ctx, contact, ip) {
  await count(ctx, { key: `day ${contact.value}`, window: DAY, max: CODES_PER_CONTACT_DAILY });
  await count(ctx, { key: `contact ${contact.value}`, window: SHORT_WINDOW, max: CODES_PER_CONTACT });
  await count(ctx, {
    key: `address ${addressKey(ip)}`,
    window: SHORT_WINDOW,
    max: ctx.config.codesPerAddress,
  });
}
