// A feature declares each kind of case as { summary, describe?(ctx, case), actions }, and each action as
// { summary, input?, run?(ctx, { operator, settled, input }) }.
import { z } from 'zod';
import { presentPage, readPage } from '../db/page.js';
import { parseInput } from '../input.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { logAction } from './action-log.js';
import { closeCases, openCases } from './cases.js';

const refuse = defineRefusals({
  case_closed: [409, 'This case is already closed.', 'هذه الحالة مغلقة بالفعل.'],
  unknown_action: [
    422,
    ({ actions }) => `This case can be settled with: ${actions.join(', ')}.`,
    ({ actions }) => `يمكن تسوية هذه الحالة بأحد الإجراءات: ${actions.join('، ')}.`,
  ],
});

const NO_INPUT = z.object({});

async function findCase({ db }, id) {
  const row = orNotFound(await db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst());
  return { ...row, details: JSON.parse(row.details) };
}

const presentCase = (ctx, row) => ({
  id: row.id,
  kind: row.kind,
  summary: ctx.features.caseKinds[row.kind].summary,
  refId: row.refId,
  userId: row.userId,
  status: row.closedAt === null ? 'open' : 'closed',
  resolution: row.resolution,
  createdAt: ctx.iso(row.createdAt),
  closedAt: ctx.iso(row.closedAt),
});

export const listOpenCases = async (ctx, paging) =>
  presentPage(await readPage(openCases(ctx), paging, { direction: 'asc' }), (row) => presentCase(ctx, row));

export async function showCase(ctx, id) {
  const found = await findCase(ctx, id);
  const { describe, actions } = ctx.features.caseKinds[found.kind];
  return {
    ...presentCase(ctx, found),
    details: { ...found.details, ...(await describe?.(ctx, found)) },
    actions: Object.entries(actions).map(([action, { summary, input = NO_INPUT }]) => ({
      action,
      summary,
      input: z.toJSONSchema(input, { io: 'input' }).properties,
    })),
  };
}

export async function settleCase(ctx, operator, id, { action, note, input: given = {} }) {
  const settled = await findCase(ctx, id);
  const { actions } = ctx.features.caseKinds[settled.kind];
  if (!Object.hasOwn(actions, action)) throw refuse.unknown_action({ actions: Object.keys(actions) });
  const input = parseInput(actions[action].input ?? NO_INPUT, given);

  const [closed] = await closeCases(ctx, { refId: settled.refId, kinds: [settled.kind], resolution: action });
  if (closed?.id !== id) throw refuse.case_closed();
  await actions[action].run?.(ctx, { operator, settled, input });
  await logAction(ctx, operator, {
    action: `${settled.kind}.${action}`,
    refId: settled.refId,
    note,
    details: input,
  });
  return presentCase(ctx, closed);
}
