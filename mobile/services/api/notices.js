import { api } from './client';

export const noticeList = { path: '/notices', persist: true };

export const markNoticesRead = () => api.post('/notices/read');
export const registerDevice = (token) => api.put('/notices/device', { token });
