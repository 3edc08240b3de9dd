import { api } from './client';

export const quotesOnRequest = (id) => ({ path: `/service-requests/${id}/quotes`, persist: true });
export const quoteRecord = (id) => ({ path: `/quotes/${id}` });
export const paymentRecord = (id) => ({ path: `/payments/${id}` });
export const providerRecord = (id) => ({ path: `/providers/${id}`, persist: true });
export const reviewList = (providerId) => ({ path: `/providers/${providerId}/reviews`, persist: true });

// Resolves to the booking, or to the payment while its status is pending.
export const payForQuote = (order) => api.post('/checkout', order);
