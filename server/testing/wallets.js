import { newId } from '../db/ids.js';
import { account } from '../ledger/accounts.js';
import { moveCash, movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';

export const PAYOUT_ACCOUNT = { holder: 'Sample Holder', account: 'GB82WEST12345698765432' };

// People who share a payout account have their payouts held, so each of a crowd needs their own.
export const payoutAccountOf = ({ id }) => ({
  ...PAYOUT_ACCOUNT,
  account: `9${String(parseInt(id.slice(-10), 16)).padStart(13, '0')}5432`,
});

// Fills a wallet without the pickups that would have earned it, and gives it a payout account.
async function funded(city, person, { points = 0, amountMinor = 0, hasAccount = true }) {
  const refId = newId();
  const accounts = [account.rewardsFunding, account.user(person.id)];
  await city.inTransaction(async (ctx) => {
    await postToLedger(ctx, refId, [movePoints(points, ...accounts), moveCash(amountMinor, ...accounts)]);
    const type = points ? 'points_earned' : 'collector_fee';
    await recordTxns(ctx, [{ type, userId: person.id, points, amountMinor, refId }]);
  });
  if (hasAccount) await person.put('/wallet/payout-account', payoutAccountOf(person));
  return person;
}

export const residentWith = async (city, points, options) =>
  funded(city, await city.resident(), { points, ...options });

export const collectorWith = async (city, amountMinor, options) =>
  funded(city, await city.collector(), { amountMinor, ...options });
