import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Undefined leaves it to Playwright's own download.
export const systemChromium =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

export const launchOptions = { executablePath: systemChromium };

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  reducedMotion: 'reduce',
};

// Runs in the page before the app does. Only once per tab, so that signing out and reloading still work.
export function presetDevice({ session, preferences }) {
  if (location.protocol === 'about:' || sessionStorage.getItem('preset')) return;
  sessionStorage.setItem('preset', 'done');
  if (session) sessionStorage.setItem('session', JSON.stringify(session));
  if (preferences) localStorage.setItem('preferences', JSON.stringify(preferences));
}
