import { Platform } from 'react-native';
import { bookingRecord } from './bookings';
import { api } from './client';
import { storeRecord } from './queries';

const returnTo = Platform.OS === 'web' ? 'web' : 'app';

export const paymentRecord = (id) => ({ path: `/payments/${id}`, persist: true });

// Resolves to the booking, or to the payment while its status is pending.
async function pay(path, order) {
  const answer = await api.post(path, { ...order, returnTo });
  storeRecord((answer.status === 'pending' ? paymentRecord : bookingRecord)(answer.id), answer);
  return answer;
}

export const payForQuote = (order) => pay('/checkout', order);
export const payForExtra = (proposalId, paymentMethod) =>
  pay(`/proposals/${proposalId}/accept`, { paymentMethod });
export const cancelPayment = (id) => api.post(`/payments/${id}/cancel`);
