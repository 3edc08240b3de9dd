import { api } from './client';

// `scope` is active or past.
export const requestList = (scope) => ({ path: '/service-requests', params: { scope }, persist: true });
export const requestRecord = (id) => ({ path: `/service-requests/${id}`, persist: true });

export const postRequest = (request, options) => api.post('/service-requests', request, options);
export const cancelRequest = (id) => api.post(`/service-requests/${id}/cancel`);
export const changeRequest = (id, changes) => api.patch(`/service-requests/${id}`, changes);
export const repostRequest = (id, changes) => api.post(`/service-requests/${id}/repost`, changes);
