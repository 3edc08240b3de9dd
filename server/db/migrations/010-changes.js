export async function up({ db, table, index }) {
  // Only SQLite uses it, but a backup needs the same tables at both ends.
  await table('changes', { id: 'integer primary key', change: 'text not null' });

  await table(
    'answerMentions',
    { keyId: 'id not null references "idempotencyKeys" on delete cascade', userId: 'id not null' },
    { primaryKey: ['keyId', 'userId'] },
  );
  await index('answerMentions', ['userId']);

  const leaving = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'deletion_requested')
    .where('erasedAt', 'is', null)
    .execute();
  for (const { id } of leaving) {
    const naming = db
      .selectFrom('idempotencyKeys')
      .select((eb) => ['id', eb.val(id).as('userId')])
      .where('outcome', 'like', `%${id}%`);
    await db.insertInto('answerMentions').columns(['keyId', 'userId']).expression(naming).execute();
  }
}
