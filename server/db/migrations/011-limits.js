export async function up({ table }) {
  // The id is a hash of what is counted and for whom.
  await table('allowances', { id: 'id primary key', used: 'bigint not null', dueAt: 'bigint' });
}
