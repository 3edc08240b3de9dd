import { lockUser } from '../accounts/users.js';
import { refuse } from './refusals.js';
import { countActive } from './store.js';

// Locks the user, so that neither a twin request nor a suspension slips between this count and the new work.
export async function lockWorkload(ctx, user) {
  const { status } = await lockUser(ctx, user.id);
  if (status !== 'active') throw refuse.account_inactive();
  return countActive(ctx, user);
}
