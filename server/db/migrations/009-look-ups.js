import { endingsOf } from '#core/name-search.js';
import { compileInsert } from '../rows.js';

const insertEndings = compileInsert('nameEndings');

export async function up({ table, index, db, dialect }) {
  await table(
    'nameEndings',
    { userId: 'id not null references users', ending: 'id not null' },
    { primaryKey: ['userId', 'ending'] },
  );
  const users = await db.selectFrom('users').select(['id', 'name']).where('name', 'is not', null).execute();
  for (const { id: userId, name } of users) {
    await insertEndings(
      { db, dialect },
      endingsOf(name).map((ending) => ({ userId, ending })),
    );
  }
  await index('nameEndings', ['ending', 'userId']);

  await db.schema.dropIndex('transfers_createdAt_id').execute();
  await index('transfers', ['createdAt', 'id'], { where: `"status" = 'manual'`, name: 'manualTransfers' });
}
