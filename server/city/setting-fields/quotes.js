import { whole } from './whole.js';

export default {
  shown: {
    platformFeeBasisPoints: whole(0, 10_000, 1000, 'Platform fee on a quote'),
    taxBasisPoints: whole(0, 10_000, 0, 'Tax on quote plus fee'),
    minQuoteMilli: whole(0, 1e9, 5000, 'The lowest price of a quote'),
  },
  operatorOnly: {
    maxRequestsPerDay: whole(
      1,
      1_000_000,
      60,
      "A resident's service requests in 24 h, cancelled ones included",
    ),
  },
};
