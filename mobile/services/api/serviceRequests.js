import { api } from './client';
import { storeRecord } from './queries';

// `scope` is active or past.
export const requestList = (scope) => ({ path: '/service-requests', params: { scope }, persist: true });
export const requestRecord = (id) => ({ path: `/service-requests/${id}`, persist: true });

async function stored(write) {
  const request = await write;
  storeRecord(requestRecord(request.id), request);
  return request;
}

export const postRequest = (request, options) => stored(api.post('/service-requests', request, options));
export const cancelRequest = (id) => stored(api.post(`/service-requests/${id}/cancel`));
export const changeRequest = (id, changes) => stored(api.patch(`/service-requests/${id}`, changes));
export const repostRequest = (id, changes) => stored(api.post(`/service-requests/${id}/repost`, changes));
