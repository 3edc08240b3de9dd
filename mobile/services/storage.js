import AsyncStorage from '@react-native-async-storage/async-storage';

export const userKey = (userId, name) => `user:${userId}:${name}`;

export const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(key));
export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));
export const removeStored = (...keys) => AsyncStorage.multiRemove(keys);

export async function removeUserData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(userKey(userId, ''))));
}
