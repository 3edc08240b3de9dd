// One payout account behind many users, or behind both sides of a pickup, is how points are farmed.
// Whoever named it later is held, so that nobody can have another held by typing their account.
// An account counts from the day it is named, also once it has been replaced.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { accountStem } from '#core/payout-accounts.js';
import { suspendUser } from '../accounts/suspension.js';
import { openCase } from '../cases/cases.js';
import { compileOnce } from '../db/compiled.js';
import { newId } from '../db/ids.js';
import { setColumns } from '../db/rows.js';
import { callBackHeldPayouts } from '../gateways/transfers.js';

const CASE_KIND = 'shared_payout_account';
const HOUSEHOLD_SIZE = 3;
const MOST_SHOWN = 50;

const hold = (ctx, { id, userId }) =>
  openCase(ctx, { kind: CASE_KIND, refId: id, userId, freezesUser: true });

const pickupsBetween = ({ db }, one, other) =>
  db
    .selectFrom('pickups')
    .select(db.fn.countAll().as('count'))
    .where('status', '=', 'completed')
    .where((eb) =>
      eb.or([
        eb.and({ residentId: one, collectorId: other }),
        eb.and({ residentId: other, collectorId: one }),
      ]),
    );

// Everyone who has named this use's account, first to last.
const sharersOf = (ctx, useId) =>
  ctx.db
    .selectFrom('payoutAccountUses as own')
    .innerJoin('payoutAccountUses as uses', 'uses.accountKey', 'own.accountKey')
    .innerJoin('users', 'users.id', 'uses.userId')
    .select(['uses.userId', 'name', 'role', 'uses.createdAt as namedAt'])
    .select(pickupsBetween(ctx, sql.ref('own.userId'), sql.ref('uses.userId')).as('pickupsTogether'))
    .where('own.id', '=', useId)
    .orderBy('uses.id')
    .limit(MOST_SHOWN)
    .execute();

const hasPair = (sharers) => sharers.some(({ pickupsTogether }) => pickupsTogether);

export async function noteAccountUse(ctx, userId, account) {
  const accountKey = hash('sha256', accountStem(account), 'base64url');
  // Taking this row makes those who name one account together take turns, so each sees the ones before.
  await ctx.db
    .insertInto('payoutAccounts')
    .values({ accountKey })
    .onConflict((conflict) => conflict.column('accountKey').doUpdateSet({ accountKey }))
    .execute();
  const use = await ctx.db
    .insertInto('payoutAccountUses')
    .values({ id: newId(), userId, accountKey, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!use) return;
  const sharers = await sharersOf(ctx, use.id);
  if (sharers.length > HOUSEHOLD_SIZE || hasPair(sharers)) await hold(ctx, use);
}

const selectSharedUses = compileOnce(({ db }, { pickupId }) =>
  db
    .selectFrom('pickups')
    .innerJoin('payoutAccountUses as resident', 'resident.userId', 'pickups.residentId')
    .innerJoin('payoutAccountUses as collector', (join) =>
      join
        .onRef('collector.userId', '=', 'pickups.collectorId')
        .onRef('collector.accountKey', '=', 'resident.accountKey'),
    )
    .select(['resident.id as residentUseId', 'residentId', 'collector.id as collectorUseId', 'collectorId'])
    .where('pickups.id', '=', pickupId)
    .where('resident.isPairCleared', '=', sql.lit(0))
    .where('collector.isPairCleared', '=', sql.lit(0)),
);

export async function holdSharingPair(ctx, { pickupId, pickups }) {
  if (!pickups) return;
  for (const shared of await selectSharedUses(ctx, { pickupId })) {
    const later = shared.residentUseId > shared.collectorUseId ? 'resident' : 'collector';
    await hold(ctx, { id: shared[`${later}UseId`], userId: shared[`${later}Id`] });
  }
}

export async function forgetAccountUses({ db }, user) {
  const uses = await db
    .deleteFrom('payoutAccountUses')
    .where('userId', '=', user.id)
    .returningAll()
    .execute();
  for (const { accountKey } of uses) {
    const others = db.selectFrom('payoutAccountUses').select('id').where('accountKey', '=', accountKey);
    await db
      .deleteFrom('payoutAccounts')
      .where('accountKey', '=', accountKey)
      .where((eb) => eb.not(eb.exists(others)))
      .execute();
  }
}

export const sharedAccountCases = {
  [CASE_KIND]: {
    describe: async (ctx, { refId }) => ({
      namedBy: (await sharersOf(ctx, refId)).map((user) => ({ ...user, namedAt: ctx.iso(user.namedAt) })),
    }),
    actions: {
      clear: {
        summary: 'The sharing is honest: let their payouts go',
        async run(ctx, { settled }) {
          const isPairCleared = Number(hasPair(await sharersOf(ctx, settled.refId)));
          await setColumns(ctx, 'payoutAccountUses', settled.refId, { isPairCleared });
        },
      },
      suspend: {
        summary: 'Suspend the user, and return the payouts that this case holds to their wallet',
        async run(ctx, { operator, settled, note }) {
          await callBackHeldPayouts(ctx, settled);
          await suspendUser(ctx, operator, settled.userId, { note });
        },
      },
    },
  },
};
