// A route's access is 'anyone', 'account' (any sign-in, whatever its role and status) or a list of roles.
// A list also needs an active account, or a pending one where the route has allowsPending.
// With allowsEnded, a sign-in that has ended gets in as { sessionId } alone.
import { defineRefusals } from '../refusals.js';
import { findSessionUser, sessionIdOf } from '../sessions/sessions.js';

export const MEMBERS = ['resident', 'collector', 'provider'];

export const accessRefusals = defineRefusals({
  signed_out: [401, 'Please sign in again.', 'يرجى تسجيل الدخول مجددًا.'],
  wrong_role: [403, 'Your kind of account cannot do this.', 'هذا الإجراء غير متاح لنوع حسابك.'],
  account_pending: [403, 'Your application has not been approved yet.', 'لم تتم الموافقة على طلبك بعد.'],
  account_suspended: [403, 'Your account is suspended.', 'حسابك موقوف.'],
  account_deletion_requested: [
    403,
    'You asked us to delete this account. Choose to keep it before you go on.',
    'طلبت حذف هذا الحساب. اختر الاحتفاظ به أولًا للمتابعة.',
  ],
});

// Gives the signed-in user, { sessionId } for a token that is no sign-in, or null without a token.
export async function identify(ctx, authorization = '') {
  const token = authorization.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) return null;
  return (await findSessionUser(ctx, token)) ?? { sessionId: sessionIdOf(token) };
}

export function admit({ access, allowsPending, allowsEnded }, user) {
  if (access === 'anyone' || (allowsEnded && user && !user.id)) return;
  if (!user?.id) throw accessRefusals.signed_out();
  if (access === 'account') return;

  if (!access.includes(user.role)) throw accessRefusals.wrong_role();
  if (user.status === 'active' || (user.status === 'pending' && allowsPending)) return;
  throw accessRefusals[`account_${user.status}`]();
}
