import { z } from 'zod';
import { limits } from '#core/limits.js';
import { whole } from './whole.js';

export default {
  shown: {
    transferInstructions: z
      .string()
      .trim()
      .max(limits.description)
      .default('')
      .describe('Where residents send a bank or mobile-money transfer; empty turns transfers off'),
  },
  operatorOnly: {
    lowRatingStars: z.number().min(1).max(5).default(3.5).describe('A lower provider average opens a case'),
    maxDeclinesPerDay: whole(1, 1_000_000, 10, "A resident's declined card payments in 24 h"),
    maxCancellationsPerDay: whole(1, 1_000_000, 20, "A resident's cancelled or refunded payments in 24 h"),
  },
};
