import { z } from 'zod';
import { limits } from '#core/limits.js';
import { NOTICE_GROUPS } from '#core/notice-groups.js';
import { MEMBERS } from '../http/access.js';
import { code, id, pin, sixDigits, text } from '../http/fields.js';
import { endOtherSessions, endSession } from '../sessions/sessions.js';
import { userAnswer } from './answers.js';
import { changeOwnContact, checkContactCode, sendContactCode } from './contact-changes.js';
import { keepAccount, outstandingFor, requestDeletion } from './deletion.js';
import { requestCode, verifyCode } from './sign-in.js';
import { chooseRole, editUser, showUser } from './users.js';
import { submitApplication } from './vetting.js';
import { changeWorkArea } from './worker-profiles.js';

const MAX_CATEGORIES = 50;

const contact = text(limits.contact);
const workArea = z.object({
  ...pin,
  categories: z.array(code).min(1).max(MAX_CATEGORIES).optional(),
  radiusKm: z.int().min(1).max(limits.radiusKm).optional(),
});

export const accountRoutes = [
  {
    method: 'POST',
    url: '/auth/request-code',
    summary: 'Send a one-time code to a phone number or e-mail address',
    access: 'anyone',
    body: z.object({ contact }),
    answer: z.object({ contact: z.string() }),
    handle: (ctx, { body, ip, language }) => requestCode(ctx, body.contact, { ip, language }),
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Trade the code for a bearer token; a new user has no role yet',
    access: 'anyone',
    body: z.object({ contact, code: z.string().max(64) }),
    answer: z.object({ token: z.string(), user: userAnswer }),
    handle: (ctx, { body, language }) => verifyCode(ctx, body, { language }),
  },
  {
    method: 'DELETE',
    url: '/me/session',
    summary: 'Sign out: this token stops working',
    access: 'account',
    handle: (ctx, { user }) => endSession(ctx, user),
  },
  {
    method: 'DELETE',
    url: '/me/other-sessions',
    summary: 'End every sign-in of yours but this one',
    access: 'account',
    handle: (ctx, { user }) => endOtherSessions(ctx, user),
  },
  {
    method: 'POST',
    url: '/me/contact/request-code',
    summary: 'Send a one-time code to a phone number or e-mail address that you want to sign in with',
    access: [...MEMBERS, 'admin'],
    allowsPending: true,
    body: z.object({ contact }),
    answer: z.object({ contact: z.string() }),
    prepare: (ctx, { user, body, ip, language }) =>
      sendContactCode(ctx, user, body.contact, { ip, language }),
    handle: (ctx, { prepared }) => prepared,
  },
  {
    method: 'PUT',
    url: '/me/contact',
    summary: 'Add that contact with its code, in place of any of its kind; your old contacts are told',
    access: [...MEMBERS, 'admin'],
    allowsPending: true,
    body: z.object({ contact, code: sixDigits }),
    answer: userAnswer,
    prepare: (ctx, { body }) => checkContactCode(ctx, body),
    handle: (ctx, { user, prepared }) => changeOwnContact(ctx, user, prepared),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'Your account',
    access: 'account',
    answer: userAnswer,
    handle: (ctx, { user }) => showUser(ctx, user.id),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change your name, photo or silenced notices',
    access: [...MEMBERS, 'admin'],
    allowsPending: true,
    body: z.object({
      name: text(limits.name).optional(),
      avatarPhotoId: id.nullish(),
      mutedNotices: z.array(z.enum(NOTICE_GROUPS)).max(NOTICE_GROUPS.length).optional(),
    }),
    answer: userAnswer,
    handle: (ctx, { user, body }) => editUser(ctx, user, body),
  },
  {
    method: 'POST',
    url: '/me/onboarding',
    summary: 'Give your name and choose a role',
    access: 'account',
    body: z.object({ name: text(limits.name), role: z.enum(MEMBERS) }),
    answer: userAnswer,
    handle: (ctx, { user, body }) => chooseRole(ctx, user, body),
  },
  {
    method: 'POST',
    url: '/me/application',
    summary: 'Apply for vetting, or apply again; providers add categories and a radius',
    access: ['collector', 'provider'],
    allowsPending: true,
    body: workArea.extend({ idPhotoId: id }),
    answer: userAnswer,
    handle: (ctx, { user, body }) => submitApplication(ctx, user, body),
  },
  {
    method: 'PATCH',
    url: '/me/work-area',
    summary: "Change your base, or a provider's categories and radius",
    access: ['collector', 'provider'],
    allowsPending: true,
    body: workArea.partial(),
    answer: userAnswer,
    async handle(ctx, { user, body }) {
      await changeWorkArea(ctx, user, body);
      return showUser(ctx, user.id);
    },
  },
  {
    method: 'GET',
    url: '/me/deletion',
    summary: 'What is outstanding on your account: balances and counts of unfinished work',
    access: 'account',
    answer: z.record(z.string(), z.int()),
    handle: (ctx, { user }) => outstandingFor(ctx, user),
  },
  {
    method: 'POST',
    url: '/me/deletion',
    summary: 'Ask for deletion: every sign-in ends now, and your data is erased in 30 days',
    access: 'account',
    answer: userAnswer,
    handle: (ctx, { user }) => requestDeletion(ctx, user),
  },
  {
    method: 'DELETE',
    url: '/me/deletion',
    summary: 'Keep your account after all',
    access: 'account',
    answer: userAnswer,
    handle: (ctx, { user }) => keepAccount(ctx, user),
  },
];
