// Lets an app that lost an answer learn what came of its write, without making that write.
import { z } from 'zod';
import { transact } from '../db/transact.js';
import {
  MAX_KEY_LENGTH,
  expiredKeys,
  readOutcome,
  readOutcomeOrClose,
  rememberOutcome,
} from '../outcomes/outcomes.js';
import { accessRefusals } from './access.js';
import { refusalAnswer } from './answers.js';
import { id, text } from './fields.js';
import { asOutcome } from './write.js';

// A write that ended its own sign-in, as a deletion request does. That sign-in alone learns that it was made.
async function settleEnded(ctx, { user, body: { userId, key } }) {
  const outcome = userId && (await readOutcome(ctx, userId, key));
  if (!outcome?.answer || outcome.request?.sessionId !== user.sessionId) throw accessRefusals.signed_out();
  return { outcome: 'made' };
}

async function settle(ctx, call) {
  const { user, body, language } = call;
  let outcome = await transact(ctx, (ctx) => readOutcomeOrClose(ctx, user.id, body.key));
  if (!outcome) return { outcome: 'not_made' };

  const { request } = outcome;
  const route = ctx.features.routes.find(
    ({ method, url }) => method === request?.method && url === request.url,
  );
  if (route && 'interim' in outcome) {
    outcome = asOutcome(
      await route.finish(ctx, { user, language, params: request.params }, outcome.interim),
      'answer',
    );
    await rememberOutcome(ctx, user.id, body.key, { request, ...outcome });
  }
  if (!outcome.refusal)
    return { outcome: 'made', answer: route && (route.answer?.parse(outcome.answer) ?? {}) };

  const { status, code, messages, details } = outcome.refusal;
  return { outcome: 'refused', status, refusal: { ...details, code, message: messages[language] } };
}

const routes = [
  {
    method: 'POST',
    url: '/writes/settle',
    summary: 'What came of your write with this Idempotency-Key. If it was not made, it now never will be',
    access: 'account',
    allowsEnded: true,
    settlesWrites: true,
    body: z.object({
      key: text(MAX_KEY_LENGTH),
      userId: id.optional().describe('Yours, in case the write ended this sign-in'),
    }),
    answer: z.object({
      outcome: z.enum(['made', 'refused', 'not_made']),
      answer: z.looseObject({}).optional().describe('What the write answered'),
      status: z.int().optional(),
      refusal: refusalAnswer.optional(),
    }),
    handle: (ctx, call) => (call.user.id ? settle(ctx, call) : settleEnded(ctx, call)),
  },
];

export default { routes, deadlines: [expiredKeys] };
