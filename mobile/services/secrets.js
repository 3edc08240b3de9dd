import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const removeSecret = deleteItemAsync;

// The iOS keychain outlives the app, and the app's own storage does not. A secret that is found beside an
// empty storage was left by an earlier install.
export async function readSecret(key) {
  const [value, storedKeys] = await Promise.all([getItemAsync(key), AsyncStorage.getAllKeys()]);
  if (value === null || storedKeys.length > 0) return value;
  await removeSecret(key);
  return null;
}

export async function writeSecret(key, value) {
  await AsyncStorage.setItem('hasSecrets', 'true');
  await setItemAsync(key, value);
}

// Only a browser has other tabs.
export function watchSecret() {}
