import { storeUser } from './account';
import { api } from './client';

export const outstandingRecord = { path: '/me/deletion' };

export const editProfile = (changes) => api.patch('/me', changes).then(storeUser);
export const changeWorkArea = (area) => api.patch('/me/work-area', area).then(storeUser);

export const requestContactCode = (contact) =>
  api.post('/me/contact/request-code', { contact }, { isSilent: true });
export const changeContact = (proof) => api.put('/me/contact', proof).then(storeUser);
export const signOutOtherDevices = () => api.delete('/me/other-sessions');

export const requestDeletion = () => api.post('/me/deletion', {}, { endsSignIn: true });
