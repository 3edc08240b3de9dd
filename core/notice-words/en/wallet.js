export default {
  payout_succeeded: '{{amountMinor}} was paid to your account.',
  payout_failed: 'Your payout of {{amountMinor}} failed. It is back in your wallet.',
};
