// What came of each write, by its user and Idempotency-Key. An outcome has the `request` that it answers, and
// one of `answer`, `refusal` and `interim` (the write is made, and its answer waits for the gateway).
import { hash } from 'node:crypto';
import { KEY_LIFETIME } from '#core/sync.js';
import { compileInsert, setColumns } from '../db/rows.js';
import { expiry } from '../deadlines/deadlines.js';
import { defineRefusals } from '../refusals.js';
import { noteMentions } from './erasure.js';

export const MAX_KEY_LENGTH = 255;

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
  idempotency_key_closed: [
    409,
    'This was not sent in time, and has been called off. Try again.',
    'لم يصل هذا الطلب في وقته فأُلغي. حاول مجددًا.',
  ],
});

export const expiredKeys = expiry('idempotencyKeys');

const insertUnlessTaken = compileInsert('idempotencyKeys', (insert) =>
  insert.onConflict((conflict) => conflict.doNothing()).returning('id'),
);

// No request has this fingerprint.
const CLOSED = 'closed';

const NO_KEY = { claim: async () => undefined, remember: async () => {} };

const idOf = (userId, key) => `${userId}:${key}`;

const selectKey = ({ db }, id) =>
  db.selectFrom('idempotencyKeys').selectAll().where('id', '=', id).executeTakeFirst();

// Takes the key, or gives the row that has it. On PostgreSQL it first waits for a twin that is still running.
async function claimKey(ctx, userId, key, fingerprint) {
  const [id, dueAt] = [idOf(userId, key), ctx.clock.now() + KEY_LIFETIME];
  const [claimed] = await insertUnlessTaken(ctx, [{ id, userId, fingerprint, dueAt }]);
  return claimed ? undefined : selectKey(ctx, id);
}

const outcomeIn = (row) => (row?.outcome ? JSON.parse(row.outcome) : undefined);

export const readOutcome = async (ctx, userId, key) => outcomeIn(await selectKey(ctx, idOf(userId, key)));

// Gives the outcome of the write with this key. If there was none, there now never will be.
export const readOutcomeOrClose = async (ctx, userId, key) =>
  outcomeIn(await claimKey(ctx, userId, key, CLOSED));

export async function rememberOutcome(ctx, userId, key, outcome) {
  const id = idOf(userId, key);
  const text = JSON.stringify(outcome);
  await setColumns(ctx, 'idempotencyKeys', id, { outcome: text });
  await noteMentions(ctx, id, text, userId);
}

// The stored outcome of one user's write. claim() gives the earlier outcome if there is one.
export function outcomeRecord(key, { method, url }, { user, params, body, file }) {
  if (!key) return NO_KEY;
  if (key.length > MAX_KEY_LENGTH) throw refuse.idempotency_key_too_long();

  const content = [method, url, params, body, file && hash('sha256', file)];
  const fingerprint = hash('sha256', JSON.stringify(content), 'base64');
  const request = { method, url, params, sessionId: user.sessionId };

  return {
    async claim(ctx) {
      const earlier = await claimKey(ctx, user.id, key, fingerprint);
      if (!earlier || earlier.fingerprint === fingerprint) return outcomeIn(earlier);
      const isClosed = earlier.fingerprint === CLOSED;
      return { refusal: isClosed ? refuse.idempotency_key_closed() : refuse.idempotency_key_reused() };
    },
    remember: (ctx, outcome) => rememberOutcome(ctx, user.id, key, { request, ...outcome }),
  };
}
