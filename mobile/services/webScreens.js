const files = require.context('../app', true, /\.jsx$/, 'lazy');

export const routeFiles = files.keys();

// Each route file's screen, once the browser has fetched it.
export const loadedScreens = new Map();

export async function loadScreen(file) {
  loadedScreens.set(file, (await files(file)).default);
}
