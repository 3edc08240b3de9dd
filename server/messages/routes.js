import { z } from 'zod';
import { limits } from '#core/limits.js';
import { MAX_MESSAGE_LENGTH } from '#core/threads.js';
import { instant, pageOf } from '../http/answers.js';
import { id, optionalText, paging } from '../http/fields.js';
import { listMessages, listRequestThreads, listUnread } from './reading.js';
import { reportThread } from './reports.js';
import { markThreadRead, muteThread, sendMessage } from './writing.js';

const maybeText = z.string().nullable();
const person = { name: maybeText, avatarUrl: maybeText };

const messageAnswer = z.object({
  id: z.string(),
  from: z.enum(['resident', 'provider', 'collector']).nullable(),
  isMine: z.boolean(),
  localId: maybeText.describe('As the sender gave it, and only to them'),
  text: maybeText,
  hasPhoto: z.boolean(),
  photoUrl: maybeText.describe("A worker loses the resident's photos when the thread closes"),
  event: z
    .object({ type: z.string(), payload: z.record(z.string(), z.unknown()) })
    .nullable()
    .describe('Something that happened to the job, in place of text'),
  createdAt: instant,
});

const threadAnswer = pageOf(messageAnswer).extend({
  thread: z.object({
    isOpen: z.boolean(),
    isMuted: z.boolean(),
    unread: z.int(),
    category: maybeText,
    other: z.object(person).describe('A resident has no name until the provider is booked'),
  }),
});

// `naming` holds the fields that say which of a job's threads is meant.
function threadRoutes(kind, path, access, naming) {
  const named = ({ params }, { providerId }) => ({ kind, jobId: params.id, providerId });
  const write = (method, ending, summary, fields, operation, answer) => ({
    method,
    url: `${path}/:id/messages${ending}`,
    summary,
    access,
    body: z.object({ ...fields, ...naming }),
    answer,
    handle: (ctx, call) => operation(ctx, call.user, named(call, call.body), call.body),
  });
  return [
    {
      method: 'GET',
      url: `${path}/:id/messages`,
      summary: 'The thread about this job, newest first',
      access,
      query: paging.extend(naming),
      answer: threadAnswer,
      handle: (ctx, call) => listMessages(ctx, call.user, named(call, call.query), call.query),
    },
    write(
      'POST',
      '',
      'Send text, a photo or both',
      {
        text: optionalText(MAX_MESSAGE_LENGTH),
        photoId: id.nullish(),
        localId: id.optional().describe('Lets the sender find their unsent copy in the list'),
      },
      sendMessage,
      messageAnswer,
    ),
    write(
      'POST',
      '/read',
      'Mark the thread read, whole or up to a message',
      { upTo: id.optional() },
      markThreadRead,
    ),
    write(
      'PUT',
      '/mute',
      'Turn its notices and unread count off or on',
      { isMuted: z.boolean() },
      muteThread,
    ),
    write(
      'POST',
      '/report',
      'Mute it, and ask the operator to read it',
      { reason: optionalText(limits.reason) },
      reportThread,
    ),
  ];
}

export const messageRoutes = [
  ...threadRoutes('request', '/service-requests', ['resident', 'provider'], {
    providerId: id.optional().describe('For the resident; the booked provider by default'),
  }),
  ...threadRoutes('pickup', '/pickups', ['resident', 'collector'], {}),
  {
    method: 'GET',
    url: '/service-requests/:id/threads',
    summary: 'The providers with whom you have exchanged messages about this request',
    access: ['resident'],
    answer: pageOf(
      z.object({ providerId: z.string(), ...person, hasQuote: z.boolean(), lastMessageAt: instant }),
    ),
    handle: (ctx, { user, params }) => listRequestThreads(ctx, user, params.id),
  },
  {
    method: 'GET',
    url: '/threads/unread',
    summary: 'Your threads with unread messages, muted ones aside (up to 100)',
    access: 'account',
    answer: pageOf(z.object({ jobId: z.string(), workerId: z.string(), unread: z.int() })),
    handle: (ctx, { user }) => listUnread(ctx, user),
  },
];
