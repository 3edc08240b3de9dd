import { z } from 'zod';
import { expiry } from '../deadlines/deadlines.js';
import { instant, pageOf } from '../http/answers.js';
import { id, paging, text } from '../http/fields.js';
import { eraseNotices, listNotices, markRead, registerDevice } from './inbox.js';
import { eraseOutreach, outreachDeadline, rememberLanguage } from './outreach.js';

const MAX_DEVICE_TOKEN = 512;

const notice = z.object({
  id: z.string(),
  type: z.string(),
  payload: z.record(z.string(), z.unknown()),
  createdAt: instant,
  readAt: instant.nullable(),
});

const routes = [
  {
    method: 'GET',
    url: '/notices',
    summary: 'Your notices, newest first, and how many are unread (up to 100)',
    access: 'account',
    query: paging,
    answer: pageOf(notice).extend({ unread: z.int() }),
    handle: (ctx, { user, query }) => listNotices(ctx, user, query),
  },
  {
    method: 'POST',
    url: '/notices/read',
    summary: 'Mark these notices read, or all of yours',
    access: 'account',
    body: z.object({ ids: z.array(id).min(1).max(100).optional() }),
    handle: (ctx, { user, body }) => markRead(ctx, user, body.ids),
  },
  {
    method: 'PUT',
    url: '/notices/device',
    summary: "Register this sign-in's device token. E-mails and texts then use this call's language",
    access: 'account',
    body: z.object({ token: text(MAX_DEVICE_TOKEN) }),
    async handle(ctx, { user, body, language }) {
      await registerDevice(ctx, user, body.token);
      await rememberLanguage(ctx, user, { language });
    },
  },
];

async function eraseAccount(ctx, user) {
  await eraseNotices(ctx, user);
  await eraseOutreach(ctx, user);
}

export default {
  routes,
  deadlines: [outreachDeadline, expiry('notices')],
  hooks: { signedIn: rememberLanguage, eraseAccount },
};
