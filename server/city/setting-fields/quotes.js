import { whole } from './whole.js';

export default {
  shown: {
    platformFeeBasisPoints: whole(0, 10_000, 1000, 'Platform fee on a quote'),
    taxBasisPoints: whole(0, 10_000, 0, 'Tax on quote plus fee'),
  },
  operatorOnly: {},
};
