export default {
  payout_succeeded: 'تم تحويل {{amountMinor}} إلى حسابك.',
  payout_failed: 'فشل تحويل {{amountMinor}}، وعاد إلى محفظتك.',
};
