import { api } from './client';

export const addressList = { path: '/addresses', persist: true };

export const saveAddress = (id, address, options) =>
  id ? api.put(`/addresses/${id}`, address, options) : api.post('/addresses', address, options);
export const removeAddress = (id) => api.delete(`/addresses/${id}`);
