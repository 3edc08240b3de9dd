import { sql } from 'kysely';

export const CURSOR_PATTERN = /^(-?\d{1,15})_([\w-]{1,64})$/;

const unqualified = (column) => column.split('.').pop();

// One page in the order of (by, id), which an index must cover. Both columns must be selected.
export async function readPage(
  query,
  { cursor, limit },
  { by = 'createdAt', id = 'id', direction = 'desc' } = {},
) {
  let page = query
    .orderBy(by, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor) {
    const [, position, lastId] = cursor.match(CURSOR_PATTERN);
    const past = sql.raw(direction === 'desc' ? '<' : '>');
    page = page.where(sql`(${sql.ref(by)}, ${sql.ref(id)}) ${past} (${Number(position)}, ${lastId})`);
  }
  const found = await page.execute();
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return {
    rows,
    nextCursor: found.length > limit ? `${last[unqualified(by)]}_${last[unqualified(id)]}` : null,
  };
}

export const presentPage = ({ rows, nextCursor }, present) => ({
  items: rows.map((row) => present(row)),
  nextCursor,
});

export const wholeList = (items) => ({ items, nextCursor: null });
