import { z } from 'zod';
import { pageOf } from '../http/answers.js';
import { paging } from '../http/fields.js';
import { txnAnswer } from '../wallet/answers.js';
import { finishPayout } from '../wallet/payouts.js';
import { rewardAdminRoutes } from './admin-routes.js';
import { charityAnswer, offerAnswer, voucherAnswer } from './answers.js';
import { auditCharities, donate, listCharities, showCharity } from './charities.js';
import { listOffers, listVouchers, redeemOffer, showVoucher } from './offers.js';
import { redeemCash } from './spending.js';

const points = z.int().min(1);

const routes = [
  {
    method: 'POST',
    url: '/rewards/cash',
    summary: 'Turn points into a payout; a failed payout returns them',
    access: ['resident'],
    body: z.object({ points }),
    answer: txnAnswer,
    handle: (ctx, { user, body }) => redeemCash(ctx, user, body),
    finish: finishPayout,
  },
  {
    method: 'GET',
    url: '/rewards/offers',
    summary: "Partners' current offers, soonest to expire first",
    access: ['resident'],
    query: paging,
    answer: pageOf(offerAnswer),
    handle: (ctx, { query }) => listOffers(ctx, query),
  },
  {
    method: 'POST',
    url: '/rewards/offers/:id/redeem',
    summary: 'Trade points for a voucher',
    access: ['resident'],
    body: z.object({ pointsCost: points.optional().describe('The cost you saw; refused if it has changed') }),
    answer: voucherAnswer,
    handle: (ctx, { user, params, body }) => redeemOffer(ctx, user, params.id, body),
  },
  {
    method: 'GET',
    url: '/rewards/vouchers',
    summary: 'Your vouchers, newest first',
    access: ['resident'],
    query: paging,
    answer: pageOf(voucherAnswer),
    handle: (ctx, { user, query }) => listVouchers(ctx, { userId: user.id }, query),
  },
  {
    method: 'GET',
    url: '/rewards/vouchers/:id',
    summary: 'One of your vouchers',
    access: ['resident'],
    answer: voucherAnswer,
    handle: (ctx, { user, params }) => showVoucher(ctx, user, params.id),
  },
  {
    method: 'GET',
    url: '/rewards/charities',
    summary: 'Charities that take donations',
    access: ['resident'],
    query: paging,
    answer: pageOf(charityAnswer),
    handle: (ctx, { query }) => listCharities(ctx, query),
  },
  {
    method: 'GET',
    url: '/rewards/charities/:id',
    summary: 'A charity, also one that no longer takes donations',
    access: ['resident'],
    answer: charityAnswer,
    handle: (ctx, { params }) => showCharity(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/rewards/charities/:id/donate',
    summary: 'Donate points to a charity',
    access: ['resident'],
    body: z.object({ points }),
    answer: txnAnswer,
    handle: (ctx, { user, params, body }) => donate(ctx, user, params.id, body),
  },
];

export default {
  routes: [...routes, ...rewardAdminRoutes],
  photoPurposes: { charity: () => true },
  hooks: { audit: auditCharities },
};
