import { api } from './client';

export const applicationList = { path: '/admin/applications' };

export const approveApplication = (userId) => api.post(`/admin/applications/${userId}/approve`);
export const rejectApplication = (userId, reason) =>
  api.post(`/admin/applications/${userId}/reject`, { reason });
