// The ledger's entries of a period, summed under the names that an operator's books use.
import { sql } from 'kysely';
import { account } from './accounts.js';

const { rewardsFunding, payouts, refunds, lostRecords, outside, fees, tax } = account;
const [users, escrow, charities] = [account.user(''), account.escrow(''), account.charity('')];
const anywhere = undefined;

// Each is [from, to], net of what went the other way, such as a correction or a failed payout.
const POINT_FLOWS = {
  earned: ['pickups', users],
  cashed: [users, rewardsFunding],
  spentOnOffers: [users, 'offers'],
  donated: [users, charities],
  recordedAfterRestore: [lostRecords, users],
};

const CASH_FLOWS = {
  refundsSentMinor: [refunds, outside],
  payoutsSentMinor: [payouts, outside],
  charitiesPaidMinor: [charities, outside],
  bankChangeMinor: [outside, anywhere],
  platformFeesMinor: [anywhere, fees],
  taxMinor: [anywhere, tax],
  providerEarningsMinor: [escrow, users],
  collectorFeesMinor: [rewardsFunding, users],
  cashForPointsMinor: [rewardsFunding, payouts],
  donationsMinor: [rewardsFunding, charities],
  recordedAfterRestoreMinor: [lostRecords, anywhere],
};

export const FLOW_NAMES = {
  points: Object.keys(POINT_FLOWS),
  money: ['receivedMinor', ...Object.keys(CASH_FLOWS)],
};

// Accounts of one kind count as one. The points that rewards funding gives and takes are parted by their cause.
const groupOf = (column) => sql`case
  ${sql.join(
    [users, escrow, charities].map(
      (prefix) => sql`when ${sql.ref(column)} like ${sql.lit(`${prefix}%`)} then ${sql.lit(prefix)}`,
    ),
    sql` `,
  )}
  when unit = 'points' and ${sql.ref(column)} = ${sql.lit(rewardsFunding)} then case
    when exists (select 1 from vouchers where vouchers.id = entries."refId") then 'offers'
    when exists (select 1 from transfers where transfers.id = entries."refId") then ${sql.ref(column)}
    else 'pickups' end
  else ${sql.ref(column)} end`;

export async function flowsBetween({ db }, start, end) {
  const { rows } = await sql`
    select unit, ${groupOf('fromAccount')} as source, ${groupOf('toAccount')} as target, sum(amount) as amount
    from "ledgerEntries" as entries where "createdAt" >= ${start} and "createdAt" < ${end}
    group by 1, 2, 3`.execute(db);

  const moved = (unit, from, to) =>
    rows
      .filter(
        (row) =>
          row.unit === unit && row.source === (from ?? row.source) && row.target === (to ?? row.target),
      )
      .reduce((total, { amount }) => total + amount, 0);
  const netOf = (unit, flows) =>
    Object.fromEntries(
      Object.entries(flows).map(([name, [from, to]]) => [
        name,
        moved(unit, from, to) - moved(unit, to, from),
      ]),
    );
  return {
    points: netOf('points', POINT_FLOWS),
    money: { receivedMinor: moved('cash', outside, anywhere), ...netOf('cash', CASH_FLOWS) },
  };
}
