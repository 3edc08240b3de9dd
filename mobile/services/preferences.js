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

// Requests name the language from now on, though its words are still to be loaded.
export async function restorePreferences() {
  preferences.set({ theme: 'system', ...(await readStored(KEY)) });
  const wanted = [preferences.get().language, ...getLocales().map(({ languageCode }) => languageCode)];
  await i18n.changeLanguage(wanted.find((code) => code in languages) ?? 'en');
}

export const chooseTheme = (theme) => remember({ theme });

export const chooseLanguage = (language) =>
  switchLanguage(language).then(
    () => remember({ language }),
    () => toast.error(i18n.t('common.offline.needed')),
  );
