import { api } from './client';
import { storeInList, storeRecord } from './queries';

export const offerList = { path: '/rewards/offers', persist: true };
export const voucherList = { path: '/rewards/vouchers', persist: true };
export const charityList = { path: '/rewards/charities', persist: true };
export const voucherRecord = (id) => ({ path: `/rewards/vouchers/${id}`, persist: true });
export const charityRecord = (id) => ({ path: `/rewards/charities/${id}` });

export const redeemCash = (points) => api.post('/rewards/cash', { points });
export const donate = ({ charity, points }) =>
  api.post(`/rewards/charities/${charity.id}/donate`, { points });

// Saved at once, since the till may have no signal.
export async function redeemOffer({ id, pointsCost }) {
  const voucher = await api.post(`/rewards/offers/${id}/redeem`, { pointsCost });
  storeInList(voucherList, voucher);
  storeRecord(voucherRecord(voucher.id), voucher);
  return voucher;
}
