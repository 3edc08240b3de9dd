// Kept per tab, so that one person can play two roles side by side.
export const readSecret = async (key) => sessionStorage.getItem(key);
export const writeSecret = async (key, value) => sessionStorage.setItem(key, value);
export const removeSecret = async (key) => sessionStorage.removeItem(key);
