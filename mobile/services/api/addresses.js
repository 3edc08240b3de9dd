import { api } from './client';

export const addressList = { path: '/addresses', persist: true };

export const saveAddress = (id, address) =>
  id ? api.put(`/addresses/${id}`, address) : api.post('/addresses', address);
export const removeAddress = (id) => api.delete(`/addresses/${id}`);
