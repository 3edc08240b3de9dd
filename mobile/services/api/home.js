export const homeRecord = { path: '/home', persist: true };
