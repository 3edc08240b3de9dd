// Runs in the browser. Expo puts what several screens share in one chunk, and would load it with the page.
// scripts/build-web.js leaves only its address there, so it is fetched with the first chunk that may need it.

// The Arabic strings import nothing, and come before the first screen.
const standsAlone = (path) => path.includes('/arabic-');

// Wraps Expo's loader, which is there once Expo has been used.
export function fetchSharedChunkOnDemand() {
  const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
  // The development server has no such chunk.
  if (!sharedChunk) return;
  const loadChunk = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (path) =>
    standsAlone(path) ? loadChunk(path) : Promise.all([loadChunk(sharedChunk), loadChunk(path)]);
}
