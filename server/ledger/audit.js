// Every check is one statement, so that it sees one moment even while the city is busy.
import { sql } from 'kysely';
import { account } from './accounts.js';
import { BALANCE_COLUMNS } from './ledger.js';
import { CASH_BALANCE_TYPES } from './wallet-txns.js';

export const MAX_PROBLEMS_PER_CHECK = 100;

// Describes each account starting with `prefix` whose ledger balance differs from what `expected` says.
// `expected` is SQL that selects (account, amount) rows, any number per account.
export async function compareWithLedger(ctx, { unit, prefix, expected, source }) {
  const side = (column, sign) => sql`
    select ${sql.ref(column)} as account, ${sql.raw(sign)}amount as ledger, 0 as expected from "ledgerEntries"
    where unit = ${unit} and substr(${sql.ref(column)}, 1, ${sql.lit(prefix.length)}) = ${prefix}`;
  const { rows } = await sql`
    select account, sum(ledger) as ledger, sum(expected) as expected from (
      ${side('toAccount', '')} union all ${side('fromAccount', '-')}
      union all select account, 0, amount from (${expected}) as claimed
    ) as sides
    group by account having sum(ledger) <> sum(expected) limit ${sql.lit(MAX_PROBLEMS_PER_CHECK)}`.execute(
    ctx.db,
  );
  return rows.map(
    (row) => `${row.account} holds ${row.ledger} ${unit} in the ledger but ${row.expected} by ${source}`,
  );
}

const userPrefix = account.user('');
const userAccount = sql`${sql.lit(userPrefix)} || "userId"`;

const userChecks = [
  ...Object.entries(BALANCE_COLUMNS).map(([unit, column]) => ({
    unit,
    source: 'the wallet',
    expected: sql`select ${userAccount} as account, ${sql.ref(column)} as amount from wallets`,
  })),
  {
    unit: 'points',
    source: 'its transactions',
    expected: sql`select ${userAccount} as account, points as amount from "walletTxns" where status <> 'failed'`,
  },
  {
    unit: 'cash',
    source: 'its transactions',
    expected: sql`select ${userAccount} as account, "amountMinor" as amount from "walletTxns"
      where status <> 'failed' and type in (${sql.join(CASH_BALANCE_TYPES)})`,
  },
];

export async function auditLedger(ctx) {
  const checks = [
    ...userChecks.map((check) => (ctx) => compareWithLedger(ctx, { ...check, prefix: userPrefix })),
    ...ctx.features.hooks.audit,
  ];
  const problems = [];
  for (const [done, check] of checks.entries()) {
    ctx.progress?.('Auditing', done, checks.length);
    problems.push(...(await check(ctx)));
  }
  return { ok: problems.length === 0, problems };
}

export const auditBesideOthers = (ctx) =>
  ctx.dialect.readAtLength(ctx.db, (db) => auditLedger({ ...ctx, db }));
