import { settleTransfer } from '../gateways/transfers.js';

// Returns to the wallet the payouts that a user has asked for since a freezing case opened. The case has held
// them from their start, so neither a bank nor the gateway has heard of them. Ids are in the order of time.
export async function callBackPayoutsSince(ctx, { id: caseId, userId }) {
  const held = await ctx.db
    .selectFrom('transfers')
    .select('id')
    .where('userId', '=', userId)
    .where('kind', '=', 'payout')
    .where('status', 'in', ['created', 'manual'])
    .where('batchId', 'is', null)
    .where('id', '>', caseId)
    .execute();
  for (const { id } of held) await settleTransfer(ctx, id, { status: 'failed', reason: 'Called back' });
}
