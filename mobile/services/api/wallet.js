import { api } from './client';
import { storeRecord } from './queries';

export const walletRecord = { path: '/wallet', persist: true };
export const txnList = (type) => ({ path: '/wallet/transactions', params: { type }, persist: true });

export const savePayoutAccount = async (account) =>
  storeRecord(walletRecord, await api.put('/wallet/payout-account', account));
export const withdraw = (amountMinor) => api.post('/wallet/withdraw', { amountMinor });
