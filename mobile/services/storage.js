import AsyncStorage from '@react-native-async-storage/async-storage';

export const userKey = (userId, name) => `user:${userId}:${name}`;

export const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(key));
export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));
export const removeStored = (...keys) => AsyncStorage.multiRemove(keys);

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

// Gives { key: value } for the keys that start with `prefix`, leaving out any value that cannot be read.
export async function readAllStored(prefix) {
  const keys = await keysUnder(prefix);
  const read = await Promise.allSettled(keys.map(readStored));
  return Object.fromEntries(keys.map((key, place) => [key, read[place].value]).filter(([, value]) => value));
}

export const removeUserData = async (userId) =>
  AsyncStorage.multiRemove(await keysUnder(userKey(userId, '')));
