import { Migrator, sql } from 'kysely';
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

  return {
    db,
    index,
    async table(name, columns, { primaryKey } = {}) {
      const parts = Object.entries(columns).map(column);
      if (primaryKey) parts.push(`primary key (${quoted(primaryKey)})`);
      await run(`create table "${name}" (${parts.join(', ')})`);
      if (columns.dueAt) await index(name, ['dueAt'], { where: '"dueAt" is not null' });
    },
    async appendOnly(table) {
      for (const statement of dialect.appendOnly(table)) await run(statement);
    },
  };
}

export async function migrate({ db, dialect }) {
  const steps = Object.entries(migrations).map(([name, up]) => [
    name,
    { up: (transaction) => up(schemaBuilder(transaction, dialect)) },
  ]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
