import { api } from './client';

export const challengeList = { path: '/challenges', persist: true };
export const badgeList = { path: '/challenges/badges', persist: true };

export const joinChallenge = (id) => api.post(`/challenges/${id}/join`);
