export async function up({ db, table, index, addColumns }) {
  // The id is a hash of what is counted and for whom.
  await table('allowances', { id: 'id primary key', used: 'bigint not null', dueAt: 'bigint' });
  await db.schema.dropTable('signInSends').execute();

  // A contact can have several codes at once. Its hash used to be the id of its only one.
  await addColumns('signInCodes', { contactHash: 'id' });
  await db
    .updateTable('signInCodes')
    .set((eb) => ({ contactHash: eb.ref('id') }))
    .execute();
  await index('signInCodes', ['contactHash']);

  // The id is the table's name and the row's id.
  await table('deadlineFailures', {
    id: 'id primary key',
    count: 'integer not null',
    retryAt: 'bigint not null',
    dueAt: 'bigint',
  });
}
