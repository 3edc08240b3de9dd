// The bank can show more paid to someone than their restored wallet holds. They earned the rest after the
// backup. If the books still hold that work as unfinished it would pay them again, so a case holds them.
import { outstandingFor } from '../accounts/deletion.js';
import { showUser } from '../accounts/users.js';
import { openCase } from '../cases/cases.js';
import { newId } from '../db/ids.js';
import { callBackHeldPayouts } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { lockWallet, moveCash, movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { defineRefusals } from '../refusals.js';

const CASE_KIND = 'paid_beyond_wallet';

const refuse = defineRefusals({
  nothing_to_take_back: [
    422,
    'Their wallet is empty. Leave the case open until their unfinished work has been paid or called off.',
    'محفظته فارغة. اترك الحالة مفتوحة حتى يُدفع عمله غير المنتهي أو يُلغى.',
  ],
});

const EARNINGS = { resident: 'points_earned', collector: 'collector_fee' };

// A resident earns points, and everyone else cash.
const inUnitOf = ({ role }, amount) => (role === 'resident' ? { points: amount } : { amountMinor: amount });

async function adjustWallet(ctx, user, amount) {
  const refId = newId();
  const move = user.role === 'resident' ? movePoints : moveCash;
  await postToLedger(ctx, refId, [move(amount, account.lostRecords, account.user(user.id))]);
  const type = EARNINGS[user.role] ?? 'service_earning';
  await recordTxns(ctx, [{ userId: user.id, type, refId, isCorrection: true, ...inUnitOf(user, amount) }]);
}

export const flagShortfall = (ctx, user, amount) =>
  openCase(ctx, {
    kind: CASE_KIND,
    refId: newId(),
    userId: user.id,
    freezesUser: true,
    details: inUnitOf(user, amount),
  });

export async function makeUpShortfall(ctx, user, amount) {
  await adjustWallet(ctx, user, amount);
  // Someone who joined after the backup has no work in it.
  if (user.role) await flagShortfall(ctx, user, amount);
}

export const shortfallCases = {
  [CASE_KIND]: {
    async describe(ctx, { userId }) {
      const user = await showUser(ctx, userId);
      return { name: user.name, role: user.role, outstanding: await outstandingFor(ctx, user) };
    },
    actions: {
      earned: { summary: 'They earned it by work that the books will not pay for again' },
      take_back: {
        summary: 'The books have paid for the same work again: take it out of their wallet',
        async run(ctx, { settled }) {
          await callBackHeldPayouts(ctx, settled);
          const { points, amountMinor } = settled.details;
          const { pointsBalance, cashBalanceMinor } = await lockWallet(ctx, settled.userId);
          const amount = points ? Math.min(points, pointsBalance) : Math.min(amountMinor, cashBalanceMinor);
          if (!amount) throw refuse.nothing_to_take_back();
          await adjustWallet(ctx, await showUser(ctx, settled.userId), -amount);
        },
      },
    },
  },
};
