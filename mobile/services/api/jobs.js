import { SECOND } from '@greenstoop/core/durations.js';
import { queryClient } from '../cache';
import { api } from './client';
import { ApiError } from './errors';
import { storePickup } from './pickups';

const QUEUE_PATH = '/pickups/queue';

// A collector who holds more jobs than one page sees the soonest.
export const activeJobList = { path: '/pickups', params: { scope: 'active', limit: 100 }, persist: true };
export const earningsRecord = { path: '/pickups/earnings', persist: true };
export const offerRecord = (id) => ({ path: `/pickups/${id}/offer` });
export const queueNear = ({ lat, lng }, when) => ({
  path: QUEUE_PATH,
  params: { lat, lng, when },
  persist: true,
});

// A ride leaves a list for every place that it passed, which would crowd the jobs out of the saved answers.
export const forgetQueuesExceptAt = (places) =>
  queryClient.removeQueries({
    queryKey: [QUEUE_PATH],
    predicate: ({ queryKey: [, from] }) =>
      !places.some(({ lat, lng }) => from.lat === lat && from.lng === lng),
  });

export const acceptJob = (id) => api.post(`/pickups/${id}/accept`).then(storePickup);
export const giveJobBack = (id) => api.post(`/pickups/${id}/give-back`);
export const sharePosition = (id, position) =>
  api.put(`/pickups/${id}/position`, position, { isSilent: true });

// Two people wait at a door for this, and the completion checks the code again, so it gives up early.
export const checkCode = (id, code) =>
  api.post(`/pickups/${id}/check-code`, { code }, { isSilent: true, timeout: 6 * SECOND });

export const STEP_PATHS = {
  set_off: (id) => `/pickups/${id}/en-route`,
  arrive: (id) => `/pickups/${id}/arrive`,
  undo_arrival: (id) => `/pickups/${id}/undo-arrival`,
  reject: (id) => `/pickups/${id}/reject`,
  without_code: (id) => `/pickups/${id}/without-code`,
  complete: () => '/collections',
};

export async function sendStep(id, { action, body, key }, asUser) {
  const job = await api.post(STEP_PATHS[action](id), body, { key, asUser });
  // Only our own server's yes takes a step out of the outbox.
  if (job?.id !== id) throw new ApiError('server');
  return job;
}
