import { whole } from './whole.js';

export default {
  shown: {},
  operatorOnly: {
    maxPayoutsPerDay: whole(1, 1e6, 20, 'Most withdrawals or cash redemptions by one user in 24 h'),
    maxDonationsPerDay: whole(1, 1e6, 30, 'Most donations by one resident in 24 h'),
  },
};
