import { z } from 'zod';

export default {
  shown: {},
  operatorOnly: {
    lowRatingStars: z.number().min(1).max(5).default(3.5).describe('A lower provider average opens a case'),
  },
};
