import { sql } from 'kysely';
import { allows } from '#core/pickup-states.js';
import { MAX_PROBLEMS_PER_CHECK } from '../ledger/audit.js';
import { deletePhoto } from '../photos/photos.js';
import { followClosedDays } from './closures.js';
import { lockPickup } from './deadlines.js';
import { outdatedPickupsAt } from './editing.js';
import { cancel, returnToQueue, tellResident } from './release.js';
import { endSeriesAt, haltSeries, liveSeriesOf } from './series.js';
import { activePickupsOf, countActive, partyColumn } from './store.js';

const activeIds = async (ctx, user) =>
  (await activePickupsOf(ctx, user).select('id').orderBy('id').execute()).map(({ id }) => id);

// A job at the door is left to finish, or to become a case.
// Pickups are locked before their series, as a completion locks them.
async function stopWork(ctx, user) {
  for (const id of await activeIds(ctx, user)) await lockPickup(ctx, id);
  const running = liveSeriesOf(ctx, user.id).selectAll();
  for (const series of await running.$call(ctx.dialect.lock).execute()) {
    await haltSeries(ctx, series, 'paused', 'account_closed');
  }
  for (const id of await activeIds(ctx, user)) {
    const pickup = await lockPickup(ctx, id);
    if (!allows(pickup.status, 'cancel')) continue;
    if (pickup.residentId === user.id) {
      await cancel(ctx, pickup, 'cancel', { cancelReason: 'account_closed' });
    } else if (pickup.collectorId === user.id) {
      await returnToQueue(ctx, pickup, 'account_closed');
      await tellResident(ctx, pickup, 'returned');
    }
  }
}

async function eraseAccount(ctx, user) {
  const { db } = ctx;
  const home = { address: null, areaLat: null, areaLng: null, note: null, photoId: null, seriesId: null };
  // A collector's photo of a load shows the resident's doorstep.
  const loads = db.selectFrom('pickups').select('loadPhotoId').where('residentId', '=', user.id);
  for (const { loadPhotoId } of await loads.execute()) await deletePhoto(ctx, loadPhotoId);
  await db.deleteFrom('pickupSeries').where('residentId', '=', user.id).execute();
  await db
    .updateTable('pickups')
    .set({ reasonNote: null, loadPhotoId: null, ...(user.role === 'resident' && home) })
    .where(partyColumn(user), '=', user.id)
    .execute();
}

const mispaid = (party, type, amount, paid) => sql`
  select pickups.id from pickups left join (
    select "refId", "userId", sum(${sql.ref(amount)}) as total from "walletTxns"
    where type = ${type} group by "refId", "userId"
  ) as txns on txns."refId" = pickups.id and txns."userId" = ${sql.ref(party)}
  where coalesce(total, 0) <> ${sql.ref(paid)}`;

const CHECKS = {
  'paid other points than it records': mispaid('residentId', 'points_earned', 'points', 'pointsPaid'),
  'paid another fee than it records': mispaid('collectorId', 'collector_fee', 'amountMinor', 'feePaidMinor'),
  'is unfinished, with neither a deadline nor a case': sql`
    select id from pickups where "endedAt" is null and "dueAt" is null
    and not exists (select 1 from cases where "refId" = pickups.id and "closedAt" is null)`,
};

async function audit({ db }) {
  const problems = [];
  for (const [fault, query] of Object.entries(CHECKS)) {
    const { rows } = await sql`${query} limit ${sql.lit(MAX_PROBLEMS_PER_CHECK)}`.execute(db);
    problems.push(...rows.map(({ id }) => `Pickup ${id} ${fault}`));
  }
  return problems;
}

export const hooks = {
  outstanding: async (ctx, user) => ({ activePickups: await countActive(ctx, user) }),
  erasureBlockers: async (ctx, user) => (await activeIds(ctx, user)).map((id) => `Pickup ${id} is under way`),
  addressChanged: async (ctx, address) => ({
    outdatedPickups: (await outdatedPickupsAt(ctx, address)).length,
  }),
  addressRemoved: endSeriesAt,
  settingsChanged: followClosedDays,
  stopWork,
  eraseAccount,
  audit,
};
