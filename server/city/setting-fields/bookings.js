import { z } from 'zod';
import { limits } from '#core/limits.js';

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
  },
};
