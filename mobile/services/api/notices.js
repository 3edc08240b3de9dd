import { api } from './client';

export const noticeList = { path: '/notices', persist: true };

// Without ids, all of them.
export const markNoticesRead = (ids) => api.post('/notices/read', { ids }, { isSilent: true });
export const registerDevice = (token) => api.put('/notices/device', { token }, { isSilent: true });
