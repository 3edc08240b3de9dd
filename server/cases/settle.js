// A feature declares each kind of case as { describe?(ctx, case), actions }, and each action as
// { summary, input?, keepsOpen?, run?(ctx, { operator, settled, input, note }) }.
// An action that keeps its case open can give { refId, details } to be logged in place of the case's own.
import { z } from 'zod';
import { presentPage, readPage } from '../db/page.js';
import { lockRow } from '../db/rows.js';
import { parseInput } from '../input.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { logAction } from './action-log.js';
import { closeCases, openCases } from './cases.js';
import { CASE_SUMMARIES } from './summaries.js';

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
  summary: CASE_SUMMARIES[row.kind],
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

// Gives the case, or nothing if it is no longer open.
async function closeCase(ctx, { id, refId, kind }, resolution) {
  const [closed] = await closeCases(ctx, { refId, kinds: [kind], resolution });
  return closed?.id === id && closed;
}

async function lockOpenCase(ctx, id) {
  const row = await lockRow(ctx, 'cases', id);
  return row.closedAt === null && row;
}

export async function settleCase(ctx, operator, id, { action, note, input: given = {} }) {
  const found = await findCase(ctx, id);
  const { actions } = ctx.features.caseKinds[found.kind];
  if (!Object.hasOwn(actions, action)) throw refuse.unknown_action({ actions: Object.keys(actions) });
  const { input: schema = NO_INPUT, keepsOpen, run } = actions[action];
  const input = parseInput(schema, given);

  const row = await (keepsOpen ? lockOpenCase(ctx, id) : closeCase(ctx, found, action));
  if (!row) throw refuse.case_closed();
  const settled = { ...found, details: JSON.parse(row.details) };
  const result = await run?.(ctx, { operator, settled, input, note });
  const entry = { action: `${found.kind}.${action}`, refId: found.refId, note, details: input };
  await logAction(ctx, operator, { ...entry, ...(keepsOpen && result) });
  return presentCase(ctx, row);
}
