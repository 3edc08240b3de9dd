export const storageModules = ({ state: { stored, secrets } }) => ({
  turbo: {
    RNCAsyncStorage: {
      getAllKeys: (done) => done(null, [...stored.keys()]),
      multiGet: (keys, done) =>
        done(
          null,
          keys.map((key) => [key, stored.get(key) ?? null]),
        ),
      multiSet: (pairs, done) => done(pairs.forEach((pair) => stored.set(...pair))),
      multiRemove: (keys, done) => done(keys.forEach((key) => stored.delete(key))),
    },
  },
  expo: {
    ExpoSecureStore: {
      getValueWithKeyAsync: (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: (value, key) => void secrets.set(key, value),
      deleteValueWithKeyAsync: (key) => void secrets.delete(key),
    },
  },
});
