import { getLocales } from 'expo-localization';
import { i18n, languages, switchLanguage } from '../localization';
import { createStore } from '../utils/store';
import { readStored, writeStored } from './storage';
import { toast } from './toast';

const KEY = 'preferences';

// Only what was chosen is stored, so the language follows the device until then.
export const preferences = createStore({ theme: 'system' });

function remember(choice) {
  preferences.set({ ...preferences.get(), ...choice });
  return writeStored(KEY, preferences.get());
}

export async function restorePreferences() {
  preferences.set({ theme: 'system', ...(await readStored(KEY)) });
  const ofDevice = getLocales().find(({ languageCode }) => languageCode in languages)?.languageCode;
  await switchLanguage(preferences.get().language ?? ofDevice ?? 'en');
}

export const chooseTheme = (theme) => remember({ theme });

// A browser fetches a language when it is first chosen.
export const chooseLanguage = (language) =>
  switchLanguage(language).then(
    () => remember({ language }),
    () => toast.error(i18n.t('common.offline.needed')),
  );
