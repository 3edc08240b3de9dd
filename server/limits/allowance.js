// "At most so many of this by one person in so long", counted in the database so that all processes agree.
// A period opens with its first use. In a transaction the count is undone with everything else.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE } from '#core/durations.js';
import { compileFirst } from '../db/compiled.js';
import { Refusal } from '../refusals.js';

const MINUTES_SHOWN_UP_TO = 90;

// Who is counted can be a contact or a network address, so only a hash is stored.
export const anonymous = (value) => hash('sha256', value, 'base64url');

// Gives no row if the count would pass `max`.
const addUse = compileFirst(({ db }, { id, now, dueAt, max }) => {
  const hasEnded = sql`"allowances"."dueAt" <= ${now}`;
  return db
    .insertInto('allowances')
    .values({ id, used: 1, dueAt })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({
          used: sql`case when ${hasEnded} then 1 else "allowances"."used" + 1 end`,
          dueAt: sql`case when ${hasEnded} then excluded."dueAt" else "allowances"."dueAt" end`,
        })
        .where(sql`${hasEnded} or "allowances"."used" < ${max}`),
    )
    .returning('used');
});

const selectPeriod = compileFirst(({ db }, { id, now }) =>
  db.selectFrom('allowances').select(['used', 'dueAt']).where('id', '=', id).where('dueAt', '>', now),
);

function waitWords(minutes) {
  const hours = Math.ceil(minutes / 60);
  return minutes > MINUTES_SHOWN_UP_TO
    ? { en: `Try again in ${hours} h.`, ar: `حاول مجددًا بعد ${hours} س.` }
    : { en: `Try again in ${minutes} min.`, ar: `حاول مجددًا بعد ${minutes} د.` };
}

// `max` is a number, or (ctx) => a number. `en` and `ar` give the cause, as a sentence or (max) => a sentence.
export function defineAllowance({ code, name = code, max, per, en, ar }) {
  const idOf = (who) => anonymous(`${name} ${who}`);
  const valueOf = (given, from) => (typeof given === 'function' ? given(from) : given);

  function add(ctx, who, limit) {
    const now = ctx.clock.now();
    return addUse(ctx, { id: idOf(who), now, dueAt: now + per, max: limit });
  }

  const periodOf = (ctx, who) => selectPeriod(ctx, { id: idOf(who), now: ctx.clock.now() });

  function refusal(ctx, limit, period) {
    const retryInMinutes = Math.max(1, Math.ceil(((period?.dueAt ?? 0) - ctx.clock.now()) / MINUTE));
    const wait = waitWords(retryInMinutes);
    const messages = { en: `${valueOf(en, limit)} ${wait.en}`, ar: `${valueOf(ar, limit)} ${wait.ar}` };
    return new Refusal({ status: 429, code, messages, details: { retryInMinutes } });
  }

  return {
    // Counts one use, or refuses.
    async spend(ctx, who) {
      const limit = await valueOf(max, ctx);
      if (!(await add(ctx, who, limit))) throw refusal(ctx, limit, await periodOf(ctx, who));
    },

    // Refuses if nothing is left, and counts nothing.
    async requireLeft(ctx, who) {
      const [limit, period] = [await valueOf(max, ctx), await periodOf(ctx, who)];
      if (period?.used >= limit) throw refusal(ctx, limit, period);
    },

    // Counts something that has already happened, and gives the count so far.
    count: async (ctx, who) => (await add(ctx, who, Number.MAX_SAFE_INTEGER)).used,

    async giveBack({ db }, who) {
      await db
        .updateTable('allowances')
        .set((eb) => ({ used: eb('used', '-', 1) }))
        .where('id', '=', idOf(who))
        .where('used', '>', 0)
        .execute();
    },
  };
}
