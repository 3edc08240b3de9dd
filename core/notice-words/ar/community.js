export default {
  challenge_completed: 'بلغت هدف أحد التحديات ونلت وسامه.',
  post_removed: 'أزال فريقنا أحد منشوراتك بعد الإبلاغ عنه.',
};
