// The operator records each transfer that reaches the city's account. The right amount in time buys what it
// was for. Anything else waits in the unmatched account, with a case, until the operator decides.
import { sql } from 'kysely';
import { plainDigits } from '#core/typed-numbers.js';
import { logAction } from '../cases/action-log.js';
import { closeCases, openCase, openCases } from '../cases/cases.js';
import { newId } from '../db/ids.js';
import { insertRow, setColumns } from '../db/rows.js';
import { account } from '../ledger/accounts.js';
import { moveCash, postToLedger } from '../ledger/ledger.js';
import { orNotFound } from '../refusals.js';
import { presentTransfer } from './awaited-transfers.js';
import { unmatchedOf } from './payment-views.js';
import { findByReference, publishPayment, setPaymentStatus, tellPayer } from './payments.js';
import { deliver, giveBack, lockPurchase, obstacleTo } from './purchases.js';
import { refuse } from './refusals.js';
import { findRow } from './store.js';

const CASE_KIND = 'transfer_unmatched';

const creditsOf = ({ db }, payment) =>
  db.selectFrom('bankCredits').selectAll().where('paymentId', '=', payment.id).where('status', '<>', 'void');

// One line of the bank's statement must not pay for two things.
async function requireUnusedReference({ db, dialect }, reference) {
  await dialect.lockName(db, `bank reference ${reference.toLowerCase()}`);
  const first = await db
    .selectFrom('bankCredits')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select('payments.reference as payment')
    .where(sql`lower("bankCredits".reference)`, '=', sql`lower(${reference})`)
    .where('bankCredits.status', '<>', 'void')
    .orderBy('bankCredits.id')
    .executeTakeFirst();
  if (first) throw refuse.bank_reference_used(first);
}

// The same bank reference with another amount corrects a typing mistake, as long as nothing rests on it.
async function recordCredit(ctx, payment, { amountMinor, reference }) {
  const earlier = (await creditsOf(ctx, payment).execute()).find(
    (credit) => credit.reference?.toLowerCase() === reference.toLowerCase(),
  );
  if (!earlier) {
    await requireUnusedReference(ctx, reference);
    const credit = { paymentId: payment.id, amountMinor, reference, status: 'unmatched' };
    await insertRow(ctx, 'bankCredits', { ...credit, id: newId(), createdAt: ctx.clock.now() });
  } else if (earlier.status === 'unmatched' && earlier.amountMinor !== amountMinor) {
    await setColumns(ctx, 'bankCredits', earlier.id, { amountMinor });
  } else throw refuse.already_received();
  const addedMinor = amountMinor - (earlier?.amountMinor ?? 0);
  await postToLedger(ctx, payment.id, [moveCash(addedMinor, account.outside, account.unmatched)]);
}

// Gives the sum of the credits that it has settled.
async function settleCredits(ctx, payment, status) {
  const amountMinor = await unmatchedOf(ctx, payment);
  await ctx.db
    .updateTable('bankCredits')
    .set({ status })
    .where('paymentId', '=', payment.id)
    .where('status', '=', 'unmatched')
    .execute();
  await publishPayment(ctx, payment);
  return amountMinor;
}

async function buyWithCredits(ctx, purchase) {
  const { payment } = purchase;
  const from = account.unmatched;
  const excessMinor = (await settleCredits(ctx, payment, 'used')) - payment.amountMinor;
  if (excessMinor < 0) throw refuse.transfer_short();
  await deliver(ctx, purchase, { from, paymentRef: payment.reference });
  if (payment.proposalId) await tellPayer(ctx, payment, 'payment_received');
  if (excessMinor) await giveBack(ctx, payment, { from, amountMinor: excessMinor });
}

// By its id, or by its short reference as a bank statement may show it.
const findNamed = async (ctx, typed) =>
  (await findRow(ctx, 'payments', typed.toLowerCase())) ??
  findByReference(ctx, plainDigits(typed).toUpperCase().replace(/[\s-]/g, ''));

export async function receiveTransfer(ctx, operator, named, { note, ...credit }) {
  const found = orNotFound(await findNamed(ctx, named));
  if (found.method !== 'transfer') throw refuse.not_a_transfer();
  const purchase = await lockPurchase(ctx, found);
  const { payment, booking } = purchase;
  const { id, residentId } = payment;
  await recordCredit(ctx, payment, credit);
  await logAction(ctx, operator, { action: 'payment.received', refId: id, note, details: credit });

  const receivedMinor = await unmatchedOf(ctx, payment);
  const isAsAwaited = payment.status === 'pending' && receivedMinor === payment.amountMinor;
  const isMatched = isAsAwaited && !(await obstacleTo(ctx, purchase));
  if (isMatched) {
    await closeCases(ctx, { refId: id, kinds: [CASE_KIND], resolution: 'matched' });
    await buyWithCredits(ctx, purchase);
  } else {
    await openCase(ctx, { kind: CASE_KIND, refId: id, userId: residentId });
    await tellPayer(ctx, payment, 'payment_unmatched', { receivedMinor });
    await publishPayment(ctx, payment);
  }

  const opened = await openCases(ctx)
    .where('refId', '=', id)
    .where('kind', '=', CASE_KIND)
    .executeTakeFirst();
  return {
    ...presentTransfer(ctx, await findRow(ctx, 'payments', id), await findRow(ctx, 'users', residentId)),
    receivedMinor,
    bookingId: isMatched ? (booking?.id ?? id) : null,
    caseId: opened?.id ?? null,
  };
}

const onPurchase =
  (act) =>
  async (ctx, { settled }) =>
    act(ctx, await lockPurchase(ctx, await findRow(ctx, 'payments', settled.refId)));

function causeOf({ status, reason, amountMinor }, receivedMinor) {
  if (status === 'succeeded') return 'It had been paid already.';
  if (reason) return `It came after the payment had ended (${reason}).`;
  if (receivedMinor === amountMinor) return 'What it was for can no longer be had.';
  return receivedMinor > amountMinor
    ? 'Too much came.'
    : 'Too little came. Recording the rest with "payments received" completes it.';
}

export const transferCases = {
  [CASE_KIND]: {
    async describe(ctx, { refId }) {
      const payment = await findRow(ctx, 'payments', refId);
      const { name, phone, email } = await findRow(ctx, 'users', payment.residentId);
      const receivedMinor = await unmatchedOf(ctx, payment);
      const credits = await creditsOf(ctx, payment).orderBy('id').execute();
      return {
        cause: causeOf(payment, receivedMinor),
        reference: payment.reference,
        expectedMinor: payment.amountMinor,
        receivedMinor,
        name,
        phone,
        email,
        credits: credits.map(({ amountMinor, reference, status }) => ({ amountMinor, reference, status })),
      };
    },
    actions: {
      book: {
        summary: 'Accept it, if the quote or extra can still be had, and refund anything over its amount',
        run: onPurchase(async (ctx, purchase) => {
          const problem = await obstacleTo(ctx, purchase);
          if (problem) throw refuse[problem]();
          await buyWithCredits(ctx, purchase);
        }),
      },
      refund: {
        summary: 'Send it all back; it joins the payouts once the resident has a payout account',
        run: onPurchase(async (ctx, { payment }) => {
          const amountMinor = await settleCredits(ctx, payment, 'refunded');
          if (payment.status === 'lapsed') await setPaymentStatus(ctx, payment, 'refunded', payment.reason);
          await giveBack(ctx, payment, { from: account.unmatched, amountMinor });
        }),
      },
      void: {
        summary: 'It was recorded by mistake: no such money came for this payment',
        run: onPurchase(async (ctx, { payment }) => {
          const amountMinor = await settleCredits(ctx, payment, 'void');
          await postToLedger(ctx, payment.id, [moveCash(amountMinor, account.unmatched, account.outside)]);
        }),
      },
    },
  },
};
