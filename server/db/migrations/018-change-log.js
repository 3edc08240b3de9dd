import { sql } from 'kysely';

export async function up({ db, dialect }) {
  await db.deleteFrom('changes').execute();
  if (dialect.name !== 'postgres') return;
  // Unlogged, so that no write waits for the disk twice. A crash empties it, and apps then reload everything.
  await sql`alter table changes set unlogged`.execute(db);
  await sql`alter table changes alter id type bigint, alter id add generated always as identity`.execute(db);
}
