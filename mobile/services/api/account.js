import { queryClient } from '../cache';
import { endSession, startSession } from '../session';
import { api } from './client';
import { recordQuery } from './queries';

export const userQuery = (userId) => ({
  ...recordQuery({ path: '/me', persist: true }),
  queryKey: ['/me', userId],
});

// For every write that answers with the user: `useUser()` has the change at once.
export function storeUser(user) {
  queryClient.setQueryData(userQuery(user.id).queryKey, user);
  return user;
}

export const requestCode = (contact) => api.post('/auth/request-code', { contact });

export async function signIn({ contact, code }) {
  const { token, user } = await api.post('/auth/verify', { contact, code });
  storeUser(user);
  await startSession({ token, userId: user.id });
}

// The phone forgets the token at once, whether or not the server can be told.
export function signOut() {
  Promise.allSettled([api.delete('/me/session')]);
  return endSession();
}

export const chooseRole = (choice) => api.post('/me/onboarding', choice).then(storeUser);
export const submitApplication = (application) => api.post('/me/application', application).then(storeUser);
export const keepAccount = () => api.delete('/me/deletion').then(storeUser);
