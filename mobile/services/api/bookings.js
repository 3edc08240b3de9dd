import { api } from './client';
import { storeRecord } from './queries';

// `scope` is active or past.
export const bookingList = (scope) => ({ path: '/bookings', params: { scope }, persist: true });
export const bookingRecord = (id) => ({ path: `/bookings/${id}`, persist: true });

// `step` is a key of core's BOOKING_STEPS, or answer or contest.
export const takeBookingStep = async (id, step, input, options) =>
  storeRecord(bookingRecord(id), await api.post(`/bookings/${id}/${step}`, input, options));

export const propose = (id, terms, options) => api.post(`/bookings/${id}/proposals`, terms, options);
// `answer` is accept, decline or withdraw.
export const answerProposal = (id, answer) => api.post(`/proposals/${id}/${answer}`);
