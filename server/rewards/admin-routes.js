import { z } from 'zod';
import { limits } from '#core/limits.js';
import { logAction } from '../cases/action-log.js';
import { loggedWrite } from '../cases/logged-write.js';
import { pageOf } from '../http/answers.js';
import { amountMinor, id, paging, text } from '../http/fields.js';
import { because } from '../input.js';
import { charityBooksAnswer, offerAnswer, voucherAnswer } from './answers.js';
import { changeCharity, createCharity, listCharityBooks, recordCharityPayment } from './charities.js';
import { addOfferCodes, changeOffer, createOffer, listAllOffers, listVouchers } from './offers.js';
import { MOST_CODES_AT_ONCE, PARTNER_CODE } from './partner-codes.js';

const MAX_COUNT = 1_000_000_000;

const offer = z.object({
  partnerName: text(limits.name),
  title: text(limits.title),
  pointsCost: z.int().min(1).max(MAX_COUNT),
  stock: z.int().min(0).max(MAX_COUNT).describe('How many vouchers are left'),
  expiresAt: z.iso
    .date()
    .refine((day) => day.startsWith('2'), because('is not a plausible day', 'ليس يومًا معقولًا'))
    .describe('The last day on which it can be redeemed'),
});

const charity = z.object({
  name: text(limits.name),
  description: text(limits.note),
  logoPhotoId: id.nullish(),
  isListed: z.boolean().optional().describe('Whether residents can see it and donate'),
});

export const rewardAdminRoutes = [
  {
    method: 'GET',
    url: '/admin/offers',
    summary: "Partners' offers, expired ones included, newest first",
    access: ['admin'],
    query: paging,
    answer: pageOf(offerAnswer),
    handle: (ctx, { query }) => listAllOffers(ctx, query),
  },
  loggedWrite({
    method: 'POST',
    url: '/admin/offers',
    summary: "Add a partner's offer",
    action: 'offer.created',
    body: offer,
    answer: offerAnswer,
    change: (ctx, { input }) => createOffer(ctx, input),
  }),
  loggedWrite({
    method: 'PATCH',
    url: '/admin/offers/:id',
    summary: 'Change an offer; a past expiry withdraws it, and vouchers keep their terms',
    action: 'offer.changed',
    body: offer.partial(),
    answer: offerAnswer,
    change: (ctx, { id, input }) => changeOffer(ctx, id, input),
  }),
  {
    method: 'POST',
    url: '/admin/offers/:id/codes',
    summary: "Give an offer the partner's own codes, which become its stock; those that it has are skipped",
    access: ['admin'],
    body: z.object({ codes: z.array(z.string().trim().regex(PARTNER_CODE)).min(1).max(MOST_CODES_AT_ONCE) }),
    answer: offerAnswer.extend({ added: z.int(), known: z.int() }),
    async handle(ctx, { user, params, body }) {
      const offer = await addOfferCodes(ctx, params.id, body.codes);
      await logAction(ctx, user, {
        action: 'offer.codes_added',
        refId: offer.id,
        details: { added: offer.added },
      });
      return offer;
    },
  },
  {
    method: 'GET',
    url: '/admin/offers/:id/vouchers',
    summary: 'The codes issued for an offer, newest first, for the partner to honour',
    access: ['admin'],
    query: paging,
    answer: pageOf(voucherAnswer),
    handle: (ctx, { params, query }) => listVouchers(ctx, { offerId: params.id }, query),
  },
  {
    method: 'GET',
    url: '/admin/charities',
    summary: 'Charities with what each is owed',
    access: ['admin'],
    query: paging,
    answer: pageOf(charityBooksAnswer),
    handle: (ctx, { query }) => listCharityBooks(ctx, query),
  },
  loggedWrite({
    method: 'POST',
    url: '/admin/charities',
    summary: 'Add a charity',
    action: 'charity.created',
    body: charity,
    answer: charityBooksAnswer,
    change: (ctx, { operator, input }) => createCharity(ctx, operator, input),
  }),
  loggedWrite({
    method: 'PATCH',
    url: '/admin/charities/:id',
    summary: 'Change a charity, or take it off the list',
    action: 'charity.changed',
    body: charity.partial(),
    answer: charityBooksAnswer,
    change: (ctx, { operator, id, input }) => changeCharity(ctx, operator, id, input),
  }),
  loggedWrite({
    method: 'POST',
    url: '/admin/charities/:id/payments',
    summary: 'Record that you paid a charity some or all of what it is owed',
    action: 'charity.paid',
    body: z.object({ amountMinor }),
    answer: charityBooksAnswer,
    change: (ctx, { id, input }) => recordCharityPayment(ctx, id, input),
  }),
];
