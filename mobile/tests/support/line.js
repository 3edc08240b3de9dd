// Stands in for the network between the app and the real server, so that a test can lose what it likes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, getAdapter } from 'axios';
import { http } from '../../services/api/transport';
import { queryClient } from '../../services/cache';
import { endSession } from '../../services/session';

const deliver = getAdapter('http');
const lost = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
const traps = new Map();

export const line = {
  isDown: false,
  // Every request that was tried, as "GET /path".
  tried: [],
  // handle(pass) takes the next such request; pass() lets it reach the server and gives the response.
  intercept: (request, handle) => traps.set(request, handle),
  loseRequest: (request, options) => line.intercept(request, () => fail(options)),
  loseAnswer: (request, options) => line.intercept(request, (pass) => pass().finally(() => fail(options))),
};

function fail({ staysDown = false } = {}) {
  line.isDown = staysDown;
  return lost();
}

http.defaults.adapter = (config) => {
  const request = `${config.method.toUpperCase()} ${config.url}`;
  line.tried.push(request);
  if (line.isDown) return lost();
  const handle = traps.get(request) ?? ((pass) => pass());
  traps.delete(request);
  return handle(() => deliver(config));
};

afterEach(() => {
  Object.assign(line, { isDown: false, tried: [] });
  traps.clear();
});

// Leaves only what is on the device's disk, as closing the app does.
export async function forgetMemory() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await endSession();
  queryClient.clear();
  await AsyncStorage.multiSet(stored);
}
