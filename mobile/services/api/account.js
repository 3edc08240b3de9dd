import { queryClient } from '../cache';
import { startSession } from '../session';
import { api } from './client';
import { isDemo } from './config';
import { recordQuery } from './queries';
import { leaveOthersScreen } from './signOut';

export { closeSignIn, signOut } from './signOut';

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
  await leaveOthersScreen(user.id);
  storeUser(user);
  // In the demo, one person can play two roles in two tabs.
  await startSession({ token, userId: user.id }, { isPerTab: isDemo() });
}

export const chooseRole = (choice) => api.post('/me/onboarding', choice).then(storeUser);
export const submitApplication = (application) => api.post('/me/application', application).then(storeUser);
export const keepAccount = () => api.delete('/me/deletion').then(storeUser);
