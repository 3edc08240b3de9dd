import { lockActiveUser } from '../accounts/suspension.js';
import { countActive } from './store.js';

// Locks the user, so that neither a twin request nor a suspension slips between this count and the new work.
export async function lockWorkload(ctx, user) {
  await lockActiveUser(ctx, user);
  return countActive(ctx, user);
}
