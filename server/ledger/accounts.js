const USER_PREFIX = 'user:';

// Only users' accounts keep a running balance. The rest are sums over the ledger.
export const account = {
  user: (userId) => USER_PREFIX + userId,
  escrow: (bookingId) => `escrow:${bookingId}`,
  charity: (charityId) => `charity:${charityId}`,
  fees: 'fees',
  tax: 'tax',
  rewardsFunding: 'rewards_funding',
  // Promised to a user and not yet paid out or refunded.
  payouts: 'payouts',
  refunds: 'refunds',
  // Transfers that came late or with the wrong amount, until the operator decides.
  unmatched: 'unmatched_transfers',
  // Stands in for the earnings that a restore lost, where the bank shows that they were paid out.
  lostRecords: 'lost_records',
  // The world beyond the gateway: charges come from it, payouts and refunds go to it.
  outside: 'outside',
};

export const ownerOf = (name) => (name.startsWith(USER_PREFIX) ? name.slice(USER_PREFIX.length) : undefined);
