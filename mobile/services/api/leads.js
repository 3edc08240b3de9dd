import { api } from './client';

export const inboxList = { path: '/service-requests/inbox', persist: true };
// `scope` is active or past.
export const quotedList = (scope) => ({ path: '/service-requests/quoted', params: { scope }, persist: true });

// Sending again revises the quote.
export const sendQuote = (quote) => api.post('/quotes', quote);
export const withdrawQuote = (id) => api.post(`/quotes/${id}/withdraw`);
export const setJobsAtOnce = (jobsAtOnce) => api.put('/me/jobs-at-once', { jobsAtOnce });
