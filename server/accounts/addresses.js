import { limits } from '#core/limits.js';
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { runHooks } from '../hooks.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { lockUser } from './users.js';

const refuse = defineRefusals({
  too_many_addresses: [
    422,
    `You can save ${limits.addressesPerUser} addresses. Remove one first.`,
    `يمكنك حفظ ${limits.addressesPerUser} عنوانًا. احذف أحدها أولًا.`,
  ],
});

const FIELDS = ['id', 'userId', 'label', 'line', 'floor', 'gate', 'landmark', 'lat', 'lng'];
const NO_NOTES = { floor: null, gate: null, landmark: null };

const addressesOf = ({ db }, user) => db.selectFrom('addresses').select(FIELDS).where('userId', '=', user.id);

export const listAddresses = (ctx, user) =>
  addressesOf(ctx, user).orderBy('createdAt').orderBy('id').execute();

// A job keeps its own copy of the address, so an edit moves only those that its hooks move.
export const findAddress = async (ctx, user, id) =>
  orNotFound(await addressesOf(ctx, user).where('id', '=', id).executeTakeFirst());

export async function addAddress(ctx, user, address) {
  await lockUser(ctx, user.id);
  if ((await listAddresses(ctx, user)).length >= limits.addressesPerUser) throw refuse.too_many_addresses();
  const id = newId();
  await publishChange(ctx, [user.id], 'address', id);
  return ctx.db
    .insertInto('addresses')
    .values({ ...address, id, userId: user.id, createdAt: ctx.clock.now() })
    .returning(FIELDS)
    .executeTakeFirst();
}

export async function replaceAddress(ctx, user, id, fields) {
  await lockUser(ctx, user.id);
  await findAddress(ctx, user, id);
  await ctx.db
    .updateTable('addresses')
    .set({ ...NO_NOTES, ...fields })
    .where('id', '=', id)
    .execute();
  const address = await findAddress(ctx, user, id);
  const effects = await runHooks(ctx, 'addressChanged', address);
  await publishChange(ctx, [user.id], 'address', id);
  return Object.assign(address, ...effects);
}

export async function removeAddress(ctx, user, id) {
  await lockUser(ctx, user.id);
  const address = await findAddress(ctx, user, id);
  await ctx.db.deleteFrom('addresses').where('id', '=', id).execute();
  await runHooks(ctx, 'addressRemoved', address);
  await publishChange(ctx, [user.id], 'address', id);
}
