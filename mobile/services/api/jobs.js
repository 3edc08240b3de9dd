import { SECOND } from '@greenstoop/core/durations.js';
import { api } from './client';
import { ApiError } from './errors';
import { storePickup } from './pickups';

// A collector holds at most 100 jobs, so one page has them all.
export const activeJobList = { path: '/pickups', params: { scope: 'active', limit: 100 }, persist: true };
export const queueNear = ({ lat, lng }) => ({ path: '/pickups/queue', params: { lat, lng }, persist: true });

export const acceptJob = (id) => api.post(`/pickups/${id}/accept`).then(storePickup);
export const giveJobBack = (id) => api.post(`/pickups/${id}/give-back`);
export const sharePosition = (id, position) => api.put(`/pickups/${id}/position`, position);

// Two people wait at a door for this, and the completion checks the code again, so it gives up early.
export const checkCode = (id, code) =>
  api.post(`/pickups/${id}/check-code`, { code }, { timeout: 6 * SECOND });

const STEP_PATHS = { set_off: 'en-route', arrive: 'arrive', reject: 'reject' };

export async function sendStep(id, { action, body, key }, asUser) {
  const path = action === 'complete' ? '/collections' : `/pickups/${id}/${STEP_PATHS[action]}`;
  const job = await api.post(path, body, { key, asUser });
  // Only our own server's yes takes a step out of the outbox.
  if (job?.id !== id) throw new ApiError('server');
  return job;
}
