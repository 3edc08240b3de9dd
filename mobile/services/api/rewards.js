import { api } from './client';

export const offerList = { path: '/rewards/offers', persist: true };
export const voucherList = { path: '/rewards/vouchers', persist: true };
export const charityList = { path: '/rewards/charities', persist: true };
export const voucherRecord = (id) => ({ path: `/rewards/vouchers/${id}` });
export const charityRecord = (id) => ({ path: `/rewards/charities/${id}` });

export const redeemCash = (points) => api.post('/rewards/cash', { points });
export const redeemOffer = ({ id, pointsCost }) => api.post(`/rewards/offers/${id}/redeem`, { pointsCost });
export const donate = ({ charity, points }) =>
  api.post(`/rewards/charities/${charity.id}/donate`, { points });
