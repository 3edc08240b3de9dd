export default {
  challenge_completed: 'بلغت هدف أحد التحديات ونلت وسامه.',
  challenge_badge_withdrawn: 'بعد تصحيح الوزن صرت دون هدف أحد التحديات، فسُحب وسامه.',
  post_removed: 'أزال فريقنا أحد منشوراتك بعد الإبلاغ عنه.',
};
