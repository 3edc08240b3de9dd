// A page has no say over its browser's cache.
export const clearPhotoCache = async () => {};
