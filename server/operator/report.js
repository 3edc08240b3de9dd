// What the city collected, and what moved in its ledger, between two of its days.
import { sql } from 'kysely';
import { valueLines } from '#core/pickup-points.js';
import { toCo2Kg, toKg } from '#core/weights.js';
import { readMaterials } from '../city/catalog.js';
import { endOfDay, startOfDay } from '../city/days.js';
import { readPage } from '../db/page.js';
import { flowsBetween } from '../ledger/flows.js';

const PICKUPS_AT_ONCE = 1000;

async function* inPages(pickups) {
  for (let cursor; cursor !== null;) {
    const page = await readPage(pickups, { cursor, limit: PICKUPS_AT_ONCE }, { by: 'collectedAt' });
    yield page.rows;
    cursor = page.nextCursor;
  }
}

// Each pickup counts with its weights as last corrected, and with the factors that it was booked with.
async function collectedBetween(ctx, start, end) {
  const completed = ctx.db
    .selectFrom('pickups')
    .select(['id', 'collectedAt', 'residentId', 'verified', 'terms'])
    .where('status', '=', sql.lit('completed'))
    .where('collectedAt', '>=', start)
    .where('collectedAt', '<', end);
  const nothing = () => ({ centiKg: 0, co2Centigrams: 0 });
  const byMaterial = new Map((await readMaterials(ctx)).map(({ code }) => [code, nothing()]));
  const [total, households] = [nothing(), new Set()];
  let pickups = 0;
  // Terms change only with the catalogue, so nearly all pickups share theirs.
  const known = new Map();
  const ratesIn = (terms) => known.get(terms) ?? known.set(terms, JSON.parse(terms).rates).get(terms);

  for await (const rows of inPages(completed)) {
    pickups += rows.length;
    for (const { residentId, verified, terms } of rows) {
      households.add(residentId);
      for (const line of valueLines(JSON.parse(verified), ratesIn(terms)).lines) {
        for (const sum of [total, byMaterial.get(line.materialCode)]) {
          sum.centiKg += line.centiKg;
          sum.co2Centigrams += line.co2Centigrams;
        }
      }
    }
  }

  const present = ({ centiKg, co2Centigrams }) => ({ kg: toKg(centiKg), co2Kg: toCo2Kg(co2Centigrams) });
  const materials = [...byMaterial].map(([code, sum]) => ({ code, ...present(sum) }));
  return { materials, ...present(total), pickups, households: households.size };
}

export const cityReport = (ctx, { from, to }) =>
  ctx.dialect.readAtLength(ctx.db, async (db) => {
    const span = [{ ...ctx, db }, startOfDay(ctx, from), endOfDay(ctx, to)];
    const { currency } = ctx.city;
    return { from, to, ...(await collectedBetween(...span)), currency, ...(await flowsBetween(...span)) };
  });
