// Runs in the browser. Expo puts what several screens share in one chunk, and would load it with the page.
// scripts/build-web.js leaves only its address there, so it is fetched before the first chunk that may need it.
import 'expo'; // Installs the loader that is wrapped here.

const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
const loadChunk = globalThis.__loadBundleAsync;

// The development server has no such chunk.
if (sharedChunk) globalThis.__loadBundleAsync = (path) => loadChunk(sharedChunk).then(() => loadChunk(path));
