// The latest changes, in the order in which servers heard them. An app that comes back is told those it missed.
const ROWS_KEPT = 20_000;
const TRIM_EVERY = 200;

// Takes the ids of the rows that were just added.
export async function trimLog({ db }, ids) {
  const id = ids.findLast((id) => id % TRIM_EVERY === 0);
  if (!id) return;
  await db
    .deleteFrom('changes')
    .where('id', '<=', id - ROWS_KEPT)
    .execute();
}

// A server's copy of the log. A change may stand in it twice, which only repeats it.
export function createHistory() {
  let changes = [];
  return {
    // Call it once the feed is followed, so that no change falls between the two.
    async load({ db }) {
      const rows = await db.selectFrom('changes').select('change').orderBy('id').execute();
      changes = [...rows.map(({ change }) => JSON.parse(change)), ...changes];
    },
    add(change) {
      if (changes.push(change) > ROWS_KEPT + TRIM_EVERY) changes = changes.slice(-ROWS_KEPT);
    },
    lastMark: () => changes.at(-1)?.mark,
    // Undefined if the mark is too old, or from another database.
    after(mark) {
      const place = mark ? changes.findIndex((change) => change.mark === mark) : -1;
      return place < 0 ? undefined : changes.slice(place + 1);
    },
  };
}
