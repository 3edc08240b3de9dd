// Copies a whole city between two databases, of which at least one is SQLite. That end describes the tables.
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { migrate } from './migrate.js';
import { compileInsert } from './rows.js';

const BATCH_SIZE = 500;
const ROWS_WITH_PHOTOS = 20;

// In the order of their creation, in which a table comes after those that it refers to.
// The log of changes stays behind, since each database numbers its own.
async function describeTables(db) {
  const { rows } = await sql`
    select tables.name, max(lower(columns.type) = 'blob') as "hasBytes"
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not like 'sqlite%'
      and tables.name not in (${DEFAULT_MIGRATION_TABLE}, ${DEFAULT_MIGRATION_LOCK_TABLE}, 'changes')
    group by tables.name order by tables.rowid`.execute(db);
  return rows.map(({ name, hasBytes }) => ({
    name,
    batchSize: hasBytes ? ROWS_WITH_PHOTOS : BATCH_SIZE,
  }));
}

// Sees one moment, and holds up no writer.
const inSnapshot = ({ dialect }, work) =>
  dialect.withoutTimeLimits((db) =>
    db.connection().execute(async (connection) => {
      await sql.raw(dialect.beginSnapshot).execute(connection);
      try {
        return await work(connection);
      } finally {
        await sql`rollback`.execute(connection);
      }
    }),
  );

const inLongTransaction = ({ dialect }, work) =>
  dialect.withoutTimeLimits((db) => db.transaction().execute(work));

async function* inBatches(rows, size) {
  let batch = [];
  for await (const row of rows) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length) yield batch;
}

async function countRows(db, tables) {
  let total = 0;
  for (const { name } of tables) {
    total += (await db.selectFrom(name).select(db.fn.countAll().as('count')).executeTakeFirst()).count;
  }
  return total;
}

// The target gets the source's version of the schema, then every row in one transaction, which
// beforeCommit(db) can still undo by throwing. Gives the number of rows.
export async function copyDatabase(source, target, { beforeCommit, progress } = {}) {
  await migrate(target, source.version);
  const tables = await describeTables((source.dialect.name === 'sqlite' ? source : target).db);

  return inSnapshot(source, (from) =>
    inLongTransaction(target, async (to) => {
      // Migrations have put default materials and categories there.
      for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();

      const total = await countRows(from, tables);
      let rowCount = 0;
      for (const { name, batchSize } of tables) {
        const insert = compileInsert(name);
        for await (const batch of inBatches(source.dialect.streamRows(from, name, batchSize), batchSize)) {
          await insert({ db: to, dialect: target.dialect }, batch);
          rowCount += batch.length;
          progress?.('Copying', rowCount, total);
        }
      }
      await beforeCommit?.(to);
      return rowCount;
    }),
  );
}
