import { api } from './client';

// `scope` is active or past.
export const bookingList = (scope) => ({ path: '/bookings', params: { scope }, persist: true });
export const bookingRecord = (id) => ({ path: `/bookings/${id}`, persist: true });

// `step` is a key of core's BOOKING_STEPS.
export const takeBookingStep = (id, step, input) => api.post(`/bookings/${id}/${step}`, input);
export const postReview = (review) => api.post('/reviews', review);
