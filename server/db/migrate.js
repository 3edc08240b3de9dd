import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { StartupError } from '../config.js';
import { migrations } from './migrations/index.js';

// Column definitions are SQL, except that the types "id" and "bytes" differ by database.
function schemaBuilder(db, dialect) {
  const run = (statement) => sql.raw(statement).execute(db);
  const quoted = (names) => names.map((name) => `"${name}"`).join(', ');
  const column = ([name, definition]) =>
    `"${name}" ${definition.replace(/^(id|bytes)\b/, (type) => dialect.columnTypes[type])}`;

  const index = (table, columns, { where, unique, name = [table, ...columns].join('_') } = {}) =>
    run(
      `create ${unique ? 'unique ' : ''}index "${name}" on "${table}" (${quoted(columns)})` +
        (where ? ` where ${where}` : ''),
    );

  const indexDeadline = (table, { dueAt }) =>
    dueAt && index(table, ['dueAt'], { where: '"dueAt" is not null' });

  return {
    db,
    dialect,
    index,
    async table(name, columns, { primaryKey } = {}) {
      const parts = Object.entries(columns).map(column);
      if (primaryKey) parts.push(`primary key (${quoted(primaryKey)})`);
      await run(`create table "${name}" (${parts.join(', ')})`);
      await indexDeadline(name, columns);
    },
    async addColumns(table, columns) {
      for (const added of Object.entries(columns))
        await run(`alter table "${table}" add column ${column(added)}`);
      await indexDeadline(table, columns);
    },
    async appendOnly(table) {
      for (const statement of dialect.appendOnly(table)) await run(statement);
    },
  };
}

export const LATEST_VERSION = Object.keys(migrations).length;

// How many migrations a database has had. One that we do not know came from a newer release.
export async function readVersion({ db }) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return 0;
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const unknown = applied.find(({ name }) => !Object.hasOwn(migrations, name));
  if (unknown) {
    throw new StartupError(
      `This database belongs to a newer release of Greenstoop (it has the migration ${unknown.name}). ` +
        'Install that release, or restore a backup from before the upgrade.',
    );
  }
  return applied.length;
}

// One transaction under a lock, so processes that start together take turns.
export async function migrate({ dialect }, version = LATEST_VERSION) {
  const steps = Object.entries(migrations)
    .slice(0, version)
    .map(([name, up]) => [name, { up: (transaction) => up(schemaBuilder(transaction, dialect)) }]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await dialect.withoutTimeLimits((db) => new Migrator({ db, provider }).migrateToLatest());
  if (error) throw error;
}
