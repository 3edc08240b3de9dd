export const impactRecord = { path: '/impact', persist: true };
