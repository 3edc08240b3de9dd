export async function up({ db, table, index, addColumns }) {
  // The id is a hash of what is counted and for whom.
  await table('allowances', { id: 'id primary key', used: 'bigint not null', dueAt: 'bigint' });
  await db.schema.dropTable('signInSends').execute();

  // A contact can have several codes at once. Those of the last ten minutes were hashed in another way.
  await db.deleteFrom('signInCodes').execute();
  await addColumns('signInCodes', { contactHash: 'id' });
  await index('signInCodes', ['contactHash']);

  await addColumns('photos', { sourceId: 'id' });
  await index('photos', ['sourceId'], { where: '"sourceId" is not null' });

  await table('deadlineFailures', {
    id: 'id primary key',
    tableName: 'text not null',
    rowId: 'id not null',
    tries: 'integer not null',
    cause: 'text not null',
    failedAt: 'bigint not null',
    retryAt: 'bigint not null',
    dueAt: 'bigint',
  });
  await index('deadlineFailures', ['tableName', 'rowId'], { unique: true });
}
