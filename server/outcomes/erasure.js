// Answers that were given to other people can name a user who is to be erased. Keys last a week and an
// erasure waits a month, so only an answer stored while its subject is leaving can still be there by then.
import { sql } from 'kysely';
import { compileOnce } from '../db/compiled.js';

const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const IDS_AT_ONCE = 8;

const insertForLeaving = compileOnce(({ db }, values) =>
  db
    .insertInto('answerMentions')
    .columns(['keyId', 'userId'])
    .expression(
      db
        .selectFrom('users')
        .select([sql`${values.keyId}`.as('keyId'), 'id'])
        .where(
          'id',
          'in',
          Array.from({ length: IDS_AT_ONCE }, (_, place) => values[place]),
        )
        .where('status', '=', sql.lit('deletion_requested')),
    )
    .onConflict((conflict) => conflict.doNothing()),
);

export async function noteMentions(ctx, keyId, text, ownerId) {
  const ids = [...new Set(text.match(ID))].filter((id) => id !== ownerId);
  while (ids.length) {
    const part = ids.splice(0, IDS_AT_ONCE);
    const padded = Array.from({ length: IDS_AT_ONCE }, (_, place) => part[place] ?? part[0]);
    await insertForLeaving(ctx, { ...padded, keyId });
  }
}

export async function eraseStoredAnswers({ db }, user) {
  const keys = db.deleteFrom('idempotencyKeys');
  // A user's own keys start with their id and a colon, which a semicolon follows.
  await keys.where('id', '>=', `${user.id}:`).where('id', '<', `${user.id};`).execute();
  await keys
    .where('id', 'in', db.selectFrom('answerMentions').select('keyId').where('userId', '=', user.id))
    .execute();
}
