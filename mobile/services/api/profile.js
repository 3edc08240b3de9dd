import { endSession } from '../session';
import { removeUserData } from '../storage';
import { storeUser } from './account';
import { api } from './client';

export const outstandingRecord = { path: '/me/deletion' };

export const editProfile = (changes) => api.patch('/me', changes).then(storeUser);
export const changeWorkArea = (area) => api.patch('/me/work-area', area).then(storeUser);
export const requestDeletion = () => api.post('/me/deletion');

// The server has ended every sign-in by now. Drafts go too, which a plain sign-out keeps.
export async function forgetUser(userId) {
  await endSession();
  await removeUserData(userId);
}
