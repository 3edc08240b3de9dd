export async function up({ table, index }) {
  // Both tables know a contact or an address only by its hash, and their rows expire.
  await table('signInCodes', {
    id: 'id primary key',
    salt: 'text not null',
    codeHash: 'text not null',
    triesLeft: 'integer not null',
    dueAt: 'bigint',
  });
  await table('signInSends', { id: 'id primary key', count: 'integer not null', dueAt: 'bigint' });

  // For the operator's look-ups.
  await index('users', ['createdAt', 'id']);
  await index('operatorActions', ['refId', 'createdAt', 'id']);
}
