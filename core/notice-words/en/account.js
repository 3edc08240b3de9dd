export default {
  application_approved: 'You are approved and can start taking work.',
  application_rejected: 'Your application was not approved. Your profile says why.',
  account_suspended: 'Your account was suspended.',
  account_reinstated: 'Your account is active again.',
  account_contact_changed: 'The phone number or e-mail address that you sign in with was changed.',
};
