export default {
  case_opened: 'هناك حالة تنتظر قرارك.',
  application_submitted: 'هناك طلب انضمام ينتظر المراجعة.',
};
