import { compileFirst, compileOnce } from '../db/compiled.js';
import { newId } from '../db/ids.js';
import { compileInsert } from '../db/rows.js';
import { defineRefusals } from '../refusals.js';
import { ownerOf } from './accounts.js';

export const balanceRefusals = defineRefusals({
  insufficient_points: [422, 'You do not have enough points.', 'ليس لديك نقاط كافية.'],
  insufficient_funds: [422, 'That is more than your balance.', 'المبلغ أكبر من رصيدك.'],
});

export const BALANCE_COLUMNS = { points: 'pointsBalance', cash: 'cashBalanceMinor' };

const move = (unit) => (amount, fromAccount, toAccount) =>
  amount < 0
    ? { unit, amount: -amount, fromAccount: toAccount, toAccount: fromAccount }
    : { unit, amount, fromAccount, toAccount };

// (amount, from, to). A negative amount moves the other way, and zero moves nothing.
export const movePoints = move('points');
export const moveCash = move('cash');

const insertEntries = compileInsert('ledgerEntries');

const addToBalance = ({ db }, { userId, change }, column) =>
  db
    .updateTable('wallets')
    .set((eb) => ({ [column]: eb(column, '+', change) }))
    .where('userId', '=', userId);

const credit = compileOnce(addToBalance);
const debitIfCovered = compileFirst((ctx, values, column) =>
  addToBalance(ctx, values, column).where(column, '>=', values.least).returning('userId'),
);

async function changeBalance(ctx, { userId, unit, change }) {
  const column = BALANCE_COLUMNS[unit];
  if (change > 0) await credit(ctx, { userId, change }, column);
  else if (!(await debitIfCovered(ctx, { userId, change, least: -change }, column)))
    throw unit === 'points' ? balanceRefusals.insufficient_points() : balanceRefusals.insufficient_funds();
}

// Must run in a transaction. Refuses a move that would take a user below zero.
export async function postToLedger(ctx, refId, moves) {
  const createdAt = ctx.clock.now();
  const entries = moves
    .filter(({ amount }) => amount)
    .map((entry) => ({ id: newId(), refId, ...entry, createdAt }));
  if (!entries.length) return;

  const changes = entries
    .flatMap(({ unit, amount, fromAccount, toAccount }) => [
      { userId: ownerOf(toAccount), unit, change: amount },
      { userId: ownerOf(fromAccount), unit, change: -amount },
    ])
    .filter(({ userId }) => userId)
    // A fixed order keeps two postings from waiting on each other's wallets.
    .sort((a, b) => (a.userId < b.userId ? -1 : Number(a.userId > b.userId)));
  for (const change of changes) await changeBalance(ctx, change);

  await insertEntries(ctx, entries);
}

// For decisions that rest on a balance, such as how much of a correction the user can bear.
export const lockWallet = (ctx, userId) =>
  ctx.db
    .selectFrom('wallets')
    .selectAll()
    .where('userId', '=', userId)
    .$call(ctx.dialect.lock)
    .executeTakeFirst();
