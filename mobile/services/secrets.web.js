// A secret is for every tab of this browser, unless it was written for one alone.
const storageOf = (key) => (sessionStorage.getItem(key) === null ? localStorage : sessionStorage);

export const readSecret = async (key) => storageOf(key).getItem(key);
export const removeSecret = async (key) => storageOf(key).removeItem(key);
export const writeSecret = async (key, value, { isPerTab } = {}) =>
  (isPerTab ? sessionStorage : localStorage).setItem(key, value);

export const watchSecret = (key, onChange) =>
  window.addEventListener('storage', (event) => event.key === key && onChange());
