export default {
  application_approved: 'تمت الموافقة على طلبك ويمكنك بدء العمل.',
  application_rejected: 'لم تتم الموافقة على طلبك. تجد السبب في حسابك.',
  account_suspended: 'أُوقف حسابك.',
  account_reinstated: 'عاد حسابك إلى العمل.',
  account_contact_changed: 'تغيّر رقم الهاتف أو البريد الإلكتروني الذي تسجّل الدخول به.',
};
