import { JUST_FETCHED } from '../cache';

export const homeRecord = { path: '/home', persist: true, staleTime: JUST_FETCHED };
