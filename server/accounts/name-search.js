// Finds users by part of a name, without reading them all.
import { sql } from 'kysely';
import { endingsOf, foldName } from '#core/name-search.js';
import { compileInsert } from '../db/rows.js';

// With more bearers than this, reading users in order soon fills a page.
const RARE_UP_TO = 500;
const LAST_CHARACTER = '\u{10FFFF}';

const insertEndings = compileInsert('nameEndings');

// A name of null leaves nothing to find.
export async function indexName(ctx, userId, name) {
  await ctx.db.deleteFrom('nameEndings').where('userId', '=', userId).execute();
  await insertEndings(
    ctx,
    endingsOf(name ?? '').map((ending) => ({ userId, ending })),
  );
}

// Gives a condition for a query on users.
export async function hasInName({ db }, part) {
  const start = foldName(part);
  const bearers = db
    .selectFrom('nameEndings')
    .select('userId')
    .where((eb) => eb.between('ending', start, start + LAST_CHARACTER));
  const ids = (await bearers.limit(RARE_UP_TO + 1).execute()).map(({ userId }) => userId);
  if (ids.length > RARE_UP_TO) return (eb) => eb.exists(bearers.whereRef('userId', '=', 'users.id'));
  return (eb) => (ids.length ? eb('users.id', 'in', ids) : sql.lit(false));
}
