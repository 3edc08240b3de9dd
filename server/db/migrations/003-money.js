export async function up({ table, index, appendOnly }) {
  await table('wallets', {
    userId: 'id primary key references users',
    pointsBalance: 'bigint not null default 0 check ("pointsBalance" >= 0)',
    cashBalanceMinor: 'bigint not null default 0 check ("cashBalanceMinor" >= 0)',
    payoutHolder: 'text',
    payoutAccount: 'text',
  });

  // A row holds both sides of a double entry, so the ledger cannot be out of balance.
  await table('ledgerEntries', {
    id: 'id primary key',
    refId: 'id not null',
    unit: 'text not null',
    fromAccount: 'id not null',
    toAccount: 'id not null',
    amount: 'bigint not null check (amount > 0)',
    createdAt: 'bigint not null',
  });
  await appendOnly('ledgerEntries');

  await table('walletTxns', {
    id: 'id primary key',
    userId: 'id not null',
    type: 'text not null',
    points: 'bigint not null',
    amountMinor: 'bigint not null',
    refId: 'id not null',
    status: 'text not null',
    isCorrection: 'integer not null',
    createdAt: 'bigint not null',
  });
  await index('walletTxns', ['userId', 'createdAt', 'id']);
  await index('walletTxns', ['userId', 'type', 'createdAt', 'id']);

  await table('transfers', {
    id: 'id primary key',
    kind: 'text not null',
    purpose: 'text not null',
    refId: 'id not null',
    userId: 'id not null references users',
    amountMinor: 'bigint not null check ("amountMinor" > 0)',
    details: 'text not null',
    status: 'text not null',
    gatewayRef: 'text',
    actionUrl: 'text',
    failureReason: 'text',
    createdAt: 'bigint not null',
    settledAt: 'bigint',
    dueAt: 'bigint',
  });
  await index('transfers', ['refId']);
  await index('transfers', ['userId']);
  await index('transfers', ['createdAt', 'id'], { where: '"settledAt" is null' });

  // The demo gateway's own books, which must outlive a crash as a real gateway's would.
  await table('standInTransfers', {
    key: 'id primary key',
    kind: 'text not null',
    amountMinor: 'bigint not null',
    status: 'text not null',
  });
}
