import { z } from 'zod';
import { limits } from '#core/limits.js';
import { pageOf } from '../http/answers.js';
import { optionalText, paging, text } from '../http/fields.js';
import { userAnswer, workerProfileAnswer } from './answers.js';
import { replaceContact, signUserOut } from './contact-changes.js';
import { reinstateUser, suspendUser } from './suspension.js';
import { approveApplication, listApplications, rejectApplication } from './vetting.js';

const reason = text(limits.reason);

// A full time counts as the day written in it.
const day = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .transform((value) => value.slice(0, 10));

const decision = (url, summary, body, decide) => ({
  method: 'POST',
  url,
  summary,
  access: ['admin'],
  body: z.object(body),
  answer: userAnswer,
  handle: (ctx, { user, params, body }) => decide(ctx, user, params.userId, body),
});

export const accountAdminRoutes = [
  {
    method: 'GET',
    url: '/admin/applications',
    summary: 'Applications waiting for a decision, oldest first',
    access: ['admin'],
    query: paging,
    answer: pageOf(
      workerProfileAnswer.extend(userAnswer.pick({ role: true, name: true, phone: true, email: true }).shape),
    ),
    handle: (ctx, { query }) => listApplications(ctx, query),
  },
  decision(
    '/admin/applications/:userId/approve',
    'Approve an application and record the day of the background check, today by default',
    { backgroundCheckedAt: day.optional(), note: optionalText(limits.reason) },
    approveApplication,
  ),
  decision(
    '/admin/applications/:userId/reject',
    'Reject an application with a reason that the applicant sees',
    { reason },
    rejectApplication,
  ),
  decision(
    '/admin/users/:userId/suspend',
    'Suspend an account and call off its unstarted work',
    { note: reason },
    suspendUser,
  ),
  decision('/admin/users/:userId/reinstate', 'Lift a suspension', { note: reason }, reinstateUser),
  decision('/admin/users/:userId/sign-out', "End all of a user's sign-ins", { note: reason }, signUserOut),
  decision(
    '/admin/users/:userId/contact',
    "Replace a user's phone number and e-mail address with one new contact, and end their sign-ins",
    { contact: text(limits.contact), note: reason },
    replaceContact,
  ),
];
