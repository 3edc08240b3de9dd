import { clearPhotoCache } from '../photoCache';
import { endSession } from '../session';
import { removeUserData } from '../storage';
import { storeUser } from './account';
import { api } from './client';

export const outstandingRecord = { path: '/me/deletion' };

export const editProfile = (changes) => api.patch('/me', changes).then(storeUser);
export const changeWorkArea = (area) => api.patch('/me/work-area', area).then(storeUser);

// Drafts go too, which a plain sign-out keeps. They go at once: the next poll's 401 can close the screen.
export async function requestDeletion(userId) {
  await api.post('/me/deletion');
  await Promise.allSettled([removeUserData(userId), clearPhotoCache()]);
}

// The server has ended every sign-in by now.
export async function forgetUser(userId) {
  await endSession();
  await removeUserData(userId);
}
