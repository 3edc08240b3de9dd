import { hash } from 'node:crypto';
import { DAY } from '#core/durations.js';
import { compileInsert, setColumns } from '../db/rows.js';
import { expiry } from '../deadlines/deadlines.js';
import { defineRefusals } from '../refusals.js';

const KEY_LIFETIME = 7 * DAY;
const MAX_KEY_LENGTH = 255;

const refuse = defineRefusals({
  idempotency_key_too_long: [
    400,
    `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`,
    `يجب ألا يزيد Idempotency-Key على ${MAX_KEY_LENGTH} حرفًا.`,
  ],
  idempotency_key_reused: [
    422,
    'This Idempotency-Key was already used for a different request.',
    'استُخدم Idempotency-Key هذا من قبل لطلب مختلف.',
  ],
});

export const expiredKeys = expiry('idempotencyKeys');

const insertUnlessTaken = compileInsert('idempotencyKeys', (insert) =>
  insert.onConflict((conflict) => conflict.doNothing()).returning('id'),
);

const NO_KEY = { claim: async () => undefined, remember: async () => {} };

// The stored outcome of one user's write. claim() gives the earlier outcome if there is one; on PostgreSQL
// it first waits for a twin that is still running.
export function outcomeRecord(key, route, { user, params, body, file }) {
  if (!key) return NO_KEY;
  if (key.length > MAX_KEY_LENGTH) throw refuse.idempotency_key_too_long();

  const id = `${user.id}:${key}`;
  const request = [route.method, route.url, params, body, file && hash('sha256', file)];
  const fingerprint = hash('sha256', JSON.stringify(request), 'base64');

  return {
    async claim(ctx) {
      const dueAt = ctx.clock.now() + KEY_LIFETIME;
      const [claimed] = await insertUnlessTaken(ctx, [{ id, userId: user.id, fingerprint, dueAt }]);
      if (claimed) return undefined;
      const earlier = await ctx.db
        .selectFrom('idempotencyKeys')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return earlier.fingerprint === fingerprint
        ? JSON.parse(earlier.outcome)
        : { refusal: refuse.idempotency_key_reused() };
    },
    remember: (ctx, outcome) => setColumns(ctx, 'idempotencyKeys', id, { outcome: JSON.stringify(outcome) }),
  };
}

// Answers that were given to other people can name this user too.
export async function eraseStoredAnswers({ db }, user) {
  await db
    .deleteFrom('idempotencyKeys')
    .where((eb) => eb('userId', '=', user.id).or('outcome', 'like', `%${user.id}%`))
    .execute();
}
