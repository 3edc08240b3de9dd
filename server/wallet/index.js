import { z } from 'zod';
import { MEMBERS } from '../http/access.js';
import { pageOf } from '../http/answers.js';
import { amountMinor, paging } from '../http/fields.js';
import { TXN_TYPES } from '../ledger/wallet-txns.js';
import { statementRowAnswer, txnAnswer, walletAnswer } from './answers.js';
import { leavingHooks } from './leaving.js';
import { payoutAccountInput, setPayoutAccount } from './payout-account.js';
import { auditPayouts, finishPayout, payoutPurposes, withdraw } from './payouts.js';
import { holdSharingPair, sharedAccountCases } from './shared-accounts.js';
import { listTxns, showWallet } from './statement.js';

const routes = [
  {
    method: 'GET',
    url: '/wallet',
    summary: 'Your balances and your masked payout account',
    access: MEMBERS,
    allowsPending: true,
    answer: walletAnswer,
    handle: (ctx, { user }) => showWallet(ctx, user),
  },
  {
    method: 'GET',
    url: '/wallet/transactions',
    summary: 'Your transactions, newest first',
    access: MEMBERS,
    allowsPending: true,
    query: paging.extend({ type: z.enum(TXN_TYPES).optional() }),
    answer: pageOf(statementRowAnswer),
    handle: (ctx, { user, query }) => listTxns(ctx, user, query),
  },
  {
    method: 'PUT',
    url: '/wallet/payout-account',
    summary: 'Set where your payouts go: an IBAN, an account number or a mobile-money number',
    access: MEMBERS,
    allowsPending: true,
    body: payoutAccountInput,
    answer: walletAnswer,
    async handle(ctx, { user, body }) {
      await setPayoutAccount(ctx, user, body);
      return showWallet(ctx, user);
    },
  },
  {
    method: 'POST',
    url: '/wallet/withdraw',
    summary: 'Pay out cash from your wallet; a failed payout returns it',
    access: ['collector', 'provider'],
    body: z.object({ amountMinor }),
    answer: txnAnswer,
    handle: (ctx, { user, body }) => withdraw(ctx, user, body),
    finish: finishPayout,
  },
];

export default {
  routes,
  caseKinds: sharedAccountCases,
  transferPurposes: payoutPurposes,
  hooks: { ...leavingHooks, collected: holdSharingPair, audit: auditPayouts },
};
