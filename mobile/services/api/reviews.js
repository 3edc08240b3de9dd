import { api } from './client';

export const providerRecord = (id) => ({ path: `/providers/${id}`, persist: true });
export const reviewList = (providerId) => ({ path: `/providers/${providerId}/reviews`, persist: true });

export const postReview = (review, options) => api.post('/reviews', review, options);
export const replyToReview = (id, text, options) => api.post(`/reviews/${id}/reply`, { text }, options);
export const reportReview = (id, reason, options) => api.post(`/reviews/${id}/report`, { reason }, options);
export const saveIntroduction = (introduction, options) =>
  api.put('/me/introduction', { introduction }, options);
