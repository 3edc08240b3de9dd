// Impact is read from running totals, so it costs the same however many pickups lie behind it.
import { sql } from 'kysely';
import { toCo2Kg, toKg } from '#core/weights.js';
import { cityDate } from '../city/time.js';
import { compileFirst } from '../db/compiled.js';
import { compileInsert } from '../db/rows.js';

const MONTHS_SHOWN = 6;
const NOTHING = { centiKg: 0, co2Centigrams: 0, pickups: 0 };
const COLUMNS = Object.keys(NOTHING);

const cityMonth = (ctx, ms) => cityDate(ctx, ms).slice(0, 7);

const addToTotals = compileInsert('impactTotals', (insert) =>
  insert.onConflict((conflict) =>
    conflict
      .columns(['userId', 'kind', 'key'])
      .doUpdateSet(
        Object.fromEntries(
          COLUMNS.map((name) => [name, sql`"impactTotals".${sql.ref(name)} + excluded.${sql.ref(name)}`]),
        ),
      ),
  ),
);

export async function addToImpact(ctx, { userId, collectedAt, pickups, items }) {
  const sumOf = (column) => items.reduce((sum, item) => sum + item[column], 0);
  const whole = { userId, centiKg: sumOf('centiKg'), co2Centigrams: sumOf('co2Centigrams'), pickups };
  await addToTotals(ctx, [
    // First, so that two collections for one resident queue here and cannot deadlock further on.
    { kind: 'lifetime', key: '', ...whole },
    { kind: 'month', key: cityMonth(ctx, collectedAt), ...whole },
    ...items.map(({ materialCode: key, centiKg, co2Centigrams }) => ({
      userId,
      kind: 'material',
      key,
      centiKg,
      co2Centigrams,
      pickups: 0,
    })),
  ]);
}

const totalsOf = ({ db }, user) => db.selectFrom('impactTotals').selectAll().where('userId', '=', user.id);

const weights = ({ centiKg, co2Centigrams } = NOTHING) => ({
  kg: toKg(centiKg),
  co2Kg: toCo2Kg(co2Centigrams),
});

const summary = (lifetime = NOTHING) => ({ pickups: lifetime.pickups, ...weights(lifetime) });

const selectLifetime = compileFirst((ctx, user) =>
  totalsOf(ctx, user).where('kind', '=', sql.lit('lifetime')),
);

export const impactSummary = async (ctx, user) => summary(await selectLifetime(ctx, user));

function recentMonths(ctx) {
  const [year, month] = cityMonth(ctx, ctx.clock.now()).split('-').map(Number);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    new Date(Date.UTC(year, month - MONTHS_SHOWN + index)).toISOString().slice(0, 7),
  );
}

export async function showImpact(ctx, user) {
  const months = recentMonths(ctx);
  const totals = await totalsOf(ctx, user)
    .where((eb) => eb.or([eb('kind', '<>', 'month'), eb('key', '>=', months[0])]))
    .orderBy('centiKg', 'desc')
    .orderBy('key')
    .execute();
  const ofKind = (kind) => totals.filter((total) => total.kind === kind);
  return {
    ...summary(ofKind('lifetime')[0]),
    materials: ofKind('material')
      .filter((total) => total.centiKg)
      .map((total) => ({ materialCode: total.key, ...weights(total) })),
    months: months.map((month) => ({
      month,
      ...weights(ofKind('month').find((total) => total.key === month)),
    })),
  };
}

export async function eraseImpact({ db }, user) {
  await db.deleteFrom('impactTotals').where('userId', '=', user.id).execute();
}
