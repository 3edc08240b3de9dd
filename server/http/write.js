// Runs a signed-in write: prepare (optional, slow work) → handle (one transaction) → finish (optional,
// after the gateway has been asked). A thrown refusal undoes handle's writes; a returned one keeps them.
import { transact } from '../db/transact.js';
import { outcomeRecord } from '../outcomes/outcomes.js';
import { Refusal } from '../refusals.js';

const TOO_MANY_REQUESTS = 429;

export const asOutcome = (result, field) =>
  result instanceof Refusal ? { refusal: result } : { [field]: result ?? {} };

export async function performWrite(ctx, route, call, idempotencyKey) {
  if (route.settlesWrites) return route.handle(ctx, call);
  const record = outcomeRecord(idempotencyKey, route, call);
  const once = (work) =>
    transact(ctx, async (ctx) => {
      const earlier = await record.claim(ctx);
      if (earlier) return earlier;
      const outcome = asOutcome(await work(ctx), route.finish ? 'interim' : 'answer');
      await record.remember(ctx, outcome);
      return outcome;
    });

  const prepared = await route.prepare?.(ctx, call);
  let outcome = await once((ctx) => route.handle(ctx, { prepared, ...call })).catch((error) => {
    if (!(error instanceof Refusal) || error.status === TOO_MANY_REQUESTS) throw error;
    return once(() => error);
  });

  if ('interim' in outcome) {
    outcome = asOutcome(await route.finish(ctx, call, outcome.interim), 'answer');
    await record.remember(ctx, outcome);
  }
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  return outcome.answer;
}
