// The operator's side of challenges.
import { HUNDREDTHS } from '#core/challenges.js';
import { publishChange } from '../changes/publish.js';
import { readMaterials } from '../city/catalog.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { insertRow, lockRow, updateRow } from '../db/rows.js';
import { defineRefusals } from '../refusals.js';
import { presentTerms } from './challenges.js';

const FIXED_ONCE_JOINED = ['metric', 'materialCode', 'goal', 'startsAt'];

const refuse = defineRefusals({
  challenge_ends_first: [422, 'A challenge must end after it starts.', 'يجب أن ينتهي التحدي بعد بدايته.'],
  challenge_goal_invalid: [
    422,
    'The goal must be above zero, and a whole number if it counts pickups.',
    'يجب أن يزيد الهدف على الصفر، وأن يكون عددًا صحيحًا إن كان يعدّ عمليات الاستلام.',
  ],
  challenge_material_invalid: [
    422,
    ({ codes }) => `The metric material_kg, and no other, takes a materialCode: ${codes.join(', ')}.`,
    ({ codes }) => `المقياس material_kg وحده يأخذ materialCode: ${codes.join('، ')}.`,
  ],
  challenge_under_way: [
    409,
    'Residents have joined, so only the title can change, and an end that is still ahead.',
    'انضم سكان إلى التحدي، فلا يتغير إلا العنوان وموعد انتهاء لم يحن بعد.',
  ],
});

async function requireSoundTerms(ctx, { metric, materialCode, goal, startsAt, endsAt }) {
  if (endsAt <= startsAt) throw refuse.challenge_ends_first();
  if (!goal || (metric === 'pickups' && goal % HUNDREDTHS)) throw refuse.challenge_goal_invalid();
  const codes = (await readMaterials(ctx)).map((material) => material.code);
  const fitsMetric = metric === 'material_kg' ? codes.includes(materialCode) : !materialCode;
  if (!fitsMetric) throw refuse.challenge_material_invalid({ codes });
}

const hasEntries = async ({ db }, id) =>
  Boolean(
    await db
      .selectFrom('challengeEntries')
      .select('userId')
      .where('challengeId', '=', id)
      .limit(1)
      .executeTakeFirst(),
  );

export async function listAllChallenges(ctx, paging) {
  const page = await readPage(ctx.db.selectFrom('challenges').selectAll(), paging, { by: 'endsAt' });
  return presentPage(page, (row) => presentTerms(ctx, row));
}

export async function createChallenge(ctx, terms) {
  const row = { id: newId(), startsAt: ctx.clock.now(), ...terms };
  await requireSoundTerms(ctx, row);
  await publishChange(ctx, { role: 'resident' }, 'challenge', row.id);
  return presentTerms(ctx, await insertRow(ctx, 'challenges', row));
}

export async function changeChallenge(ctx, id, changes) {
  const before = await lockRow(ctx, 'challenges', id);
  const losesMaterial = changes.metric && changes.metric !== 'material_kg';
  const after = { ...before, ...(losesMaterial && { materialCode: null }), ...changes };
  await requireSoundTerms(ctx, after);

  const rewritesPast =
    FIXED_ONCE_JOINED.some((field) => after[field] !== before[field]) ||
    (after.endsAt !== before.endsAt && Math.min(after.endsAt, before.endsAt) <= ctx.clock.now());
  if (rewritesPast && (await hasEntries(ctx, id))) throw refuse.challenge_under_way();
  await publishChange(ctx, { role: 'resident' }, 'challenge', id);
  return presentTerms(ctx, await updateRow(ctx, 'challenges', id, after));
}
