import { z } from 'zod';
import { instant } from '../http/answers.js';

const terms = { id: z.string(), partnerName: z.string(), title: z.string(), pointsCost: z.int() };

export const offerAnswer = z.object({
  ...terms,
  stock: z.int(),
  hasOwnCodes: z.boolean().describe("Its vouchers carry the partner's own codes"),
  expiresAt: z.iso.date().describe('The last day on which it can be redeemed'),
});

export const voucherAnswer = z.object({
  ...terms,
  offerId: z.string(),
  userId: z.string(),
  code: z.string(),
  redeemedAt: instant,
  expiresAt: z.iso.date().describe('The last day on which it can be used'),
});

export const charityAnswer = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  logoUrl: z.string().nullable(),
});

export const charityBooksAnswer = charityAnswer.extend({
  isListed: z.boolean(),
  donatedPoints: z.int(),
  owedMinor: z.int(),
  paidMinor: z.int(),
});
