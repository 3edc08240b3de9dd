import { api } from './client';
import { storeRecord } from './queries';

export const pickupRecord = (id) => ({ path: `/pickups/${id}`, persist: true });
export const activePickups = { path: '/pickups', params: { scope: 'active' }, persist: true };
export const pastPickups = { path: '/pickups', params: { scope: 'past' }, persist: true };
export const slotList = { path: '/pickups/slots', persist: true };
export const seriesList = { path: '/pickups/series', persist: true };
export const coverageAt = ({ lat, lng }) => ({ path: '/pickups/coverage', params: { lat, lng } });
export const collectorPosition = (id) => ({ path: `/pickups/${id}/position`, persist: true });
export const pickupTurn = (id) => ({ path: `/pickups/${id}/turn` });

// Once stored, a pickup and its handover code open without a connection.
export function storePickup(pickup) {
  storeRecord(pickupRecord(pickup.id), pickup);
  return pickup;
}

const step = (name) => (id, body) => api.post(`/pickups/${id}/${name}`, body).then(storePickup);

export const bookPickup = (booking, options) => api.post('/pickups', booking, options).then(storePickup);
export const editPickup = (id, changes) => api.patch(`/pickups/${id}`, changes).then(storePickup);
export const cancelPickup = step('cancel');
export const reschedulePickup = step('reschedule');
export const issueNewCode = step('new-code');
export const rateCollector = step('rate');
export const contestPickup = step('contest');

export const updatePickupsAt = (addressId) => api.post('/pickups/follow-address', { addressId });

// `change` is pause, resume or stop.
export const changeSeries = (id, change) => api.post(`/pickups/series/${id}/${change}`);
