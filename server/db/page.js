import { sql } from 'kysely';
import { compileOnce } from './compiled.js';

export const CURSOR_PATTERN = /^(-?\d{1,15})_([\w-]{1,64})$/;

// A limit is part of a compiled query's text, since neither database keeps a plan that rests on a
// parameter. Rounding it up to one of these keeps the variants few.
const COMPILED_LIMITS = [1, 3, 20, 50, 100];

const unqualified = (column) => column.split('.').pop();

function readCursor(cursor) {
  const [, position, lastId] = cursor.match(CURSOR_PATTERN);
  return { position: Number(position), lastId };
}

function ordered(query, after, limit, { by = 'createdAt', id = 'id', direction = 'desc' } = {}) {
  const page = query
    .orderBy(by, direction)
    .orderBy(id, direction)
    .limit(sql.lit(limit + 1));
  if (!after) return page;
  const past = sql.raw(direction === 'desc' ? '<' : '>');
  return page.where(sql`(${sql.ref(by)}, ${sql.ref(id)}) ${past} (${after.position}, ${after.lastId})`);
}

function cut(found, limit, { by = 'createdAt', id = 'id' } = {}) {
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return {
    rows,
    nextCursor: found.length > limit ? `${last[unqualified(by)]}_${last[unqualified(id)]}` : null,
  };
}

// One page in the order of (by, id), which an index must cover. Both columns must be selected.
export const readPage = async (query, { cursor, limit }, order) =>
  cut(await ordered(query, cursor && readCursor(cursor), limit, order).execute(), limit, order);

// readPage for a query that is compiled once. Gives read(ctx, { ...values, cursor, limit }, ...variant).
// orderOf(...variant) gives the order, and around(ctx, page) can wrap the page in a larger query.
export function compilePage(build, { orderOf = () => {}, around = (ctx, page) => page } = {}) {
  const run = compileOnce((ctx, values, hasCursor, limit, ...variant) =>
    around(ctx, ordered(build(ctx, values, ...variant), hasCursor && values, limit, orderOf(...variant))),
  );
  return async (ctx, values, ...variant) => {
    const { cursor, limit } = values;
    const all = cursor ? { ...values, ...readCursor(cursor) } : values;
    const rounded = COMPILED_LIMITS.find((size) => size >= limit);
    return cut(await run(ctx, all, Boolean(cursor), rounded, ...variant), limit, orderOf(...variant));
  };
}

export const presentPage = ({ rows, nextCursor }, present) => ({
  items: rows.map((row) => present(row)),
  nextCursor,
});

export const wholeList = (items) => ({ items, nextCursor: null });
