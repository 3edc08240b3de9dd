// Money that a resident paid for a job of which a restore has left no record. It passes through the account
// of lost records to the provider who did the job, or else back to the resident by the operator's hand.
import { scaleHalfUp } from '#core/money.js';
import { priceQuote } from '#core/quote-pricing.js';
import { readSettings } from '../city/settings.js';
import { lockRow } from '../db/rows.js';
import { openTransfer } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { lockWallet, moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns, settleTxn } from '../ledger/wallet-txns.js';
import { payoutDetails, toBeAgreed } from '../wallet/payout-account.js';

export const LOST_PAYMENT = 'lost_payment';
const LOST_REFUND = 'lost_refund';

// Large enough that its own rounding cannot move a share by a minor unit.
const SAMPLE_PRICE = 10 ** 12;

export async function payProvider(ctx, id, { provider, amountMinor }) {
  const sample = priceQuote(SAMPLE_PRICE, await readSettings(ctx));
  const share = (part) => scaleHalfUp(amountMinor, part, sample.totalMinor);
  const [earnedMinor, beforeTax] = [share(sample.priceMinor), share(sample.priceMinor + sample.feeMinor)];
  const held = account.escrow(id);
  await postToLedger(ctx, id, [
    moveCash(amountMinor, account.lostRecords, held),
    moveCash(earnedMinor, held, account.user(provider.id)),
    moveCash(beforeTax - earnedMinor, held, account.fees),
    moveCash(amountMinor - beforeTax, held, account.tax),
  ]);
  await recordTxns(ctx, [
    { userId: provider.id, type: 'service_earning', amountMinor: earnedMinor, refId: id },
  ]);
}

async function openRefundTo(ctx, { userId, refId, amountMinor }, details) {
  const refund = { userId, refId, amountMinor };
  const [{ id }] = await recordTxns(ctx, [{ ...refund, type: 'refund', status: 'pending' }]);
  return openTransfer(ctx, {
    ...refund,
    id,
    kind: 'refund',
    purpose: LOST_REFUND,
    status: 'manual',
    details,
  });
}

export async function openLostRefund(ctx, user, { chargeRef, ...refund }) {
  const wallet = await lockWallet(ctx, user.id);
  const destination = wallet.payoutAccount ? payoutDetails(wallet) : toBeAgreed(user);
  return openRefundTo(ctx, { ...refund, userId: user.id }, { ...destination, chargeRef });
}

// Withdraws the refund of a charge, which the restore has held from its start. False if there is none.
export async function undoRefundOf(ctx, chargeId) {
  const refund = await ctx.db
    .deleteFrom('transfers')
    .where((eb) => eb.and({ refId: chargeId, kind: 'refund' }))
    .where('settledAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!refund) return false;
  await ctx.db.deleteFrom('walletTxns').where('id', '=', refund.id).execute();
  await postToLedger(ctx, chargeId, [moveCash(refund.amountMinor, account.refunds, account.lostRecords)]);
  return true;
}

export const lostPurposes = {
  [LOST_PAYMENT]: {
    async succeeded(ctx, { id, userId, amountMinor }) {
      await postToLedger(ctx, id, [moveCash(amountMinor, account.outside, account.lostRecords)]);
      await recordTxns(ctx, [{ userId, type: 'service_payment', amountMinor: -amountMinor, refId: id }]);
    },
  },
  [LOST_REFUND]: {
    async succeeded(ctx, { id, refId, amountMinor }) {
      await settleTxn(ctx, id, 'done');
      await postToLedger(ctx, refId, [
        moveCash(amountMinor, account.lostRecords, account.refunds),
        moveCash(amountMinor, account.refunds, account.outside),
      ]);
    },
    // The money is still theirs, so it returns to the operator's list with their contact.
    async failed(ctx, refund) {
      await settleTxn(ctx, refund.id, 'failed');
      const destination = toBeAgreed(await lockRow(ctx, 'users', refund.userId));
      await openRefundTo(ctx, refund, { ...refund.details, ...destination });
    },
  },
};
