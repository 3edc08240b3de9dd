// NetInfo's and expo-secure-store's own JavaScript, over stand-ins for their native sides.
import './support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { api } from '../services/api/client';
import { watchConnection } from '../services/connection';
import { endSession, restoreSession, session } from '../services/session';
import { line } from './support/line';

const mockKeychain = new Map();

jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));
jest.mock('expo-secure-store', () => jest.requireActual('expo-secure-store'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void mockKeychain.delete(key),
}));

describe('being online', () => {
  let flips;
  let stops;

  // As Android reports it: with its own verdict on the network.
  function join(type, isInternetReachable) {
    const network = { type, isConnected: type !== 'none', isInternetReachable, details: {} };
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(network);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
  }

  async function startOn(...network) {
    join(...network);
    flips = [];
    stops = [onlineManager.subscribe((isOnline) => flips.push(isOnline)), watchConnection()];
    await waitFor(() => expect(line.tried).toContain('GET /health'));
  }

  afterEach(() => stops.forEach((stop) => stop()));

  test('with our server down it goes offline once, whatever Android says, and comes back by itself', async () => {
    line.isDown = true;
    await startOn('wifi', true);
    for (let count = 0; count < 20; count++) {
      join('wifi', true);
      await expect(api.get('/config')).rejects.toMatchObject({ kind: 'unreachable' });
    }
    expect(flips).toEqual([false]);

    line.isDown = false;
    await waitFor(() => expect(flips).toEqual([false, true]));
  });

  test('it stays online on a network that Android has not validated, and through one failed call', async () => {
    await startOn('wifi', false);
    line.loseRequest('GET /config');
    await expect(api.get('/config')).rejects.toMatchObject({ kind: 'unreachable' });
    await api.get('/config');
    expect(flips).toEqual([]);
  });

  test('losing the network is noticed without waiting for a call', async () => {
    await startOn('wifi', true);
    await api.get('/config');
    line.isDown = true;
    join('none', false);
    await waitFor(() => expect(flips).toEqual([false]));
  });
});

describe('a sign-in in the keychain', () => {
  const signIn = { token: 'sample-token', userId: 'sample-user' };

  beforeEach(async () => {
    await AsyncStorage.clear();
    mockKeychain.set('session', JSON.stringify(signIn));
  });
  afterEach(endSession);

  test('is removed after a reinstall, which empties all but the keychain', async () => {
    await restoreSession();
    expect(session.get()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test('outlasts an upgrade from 0.2.0, which always stored a cache beside it', async () => {
    await AsyncStorage.setItem('user:sample-user:cache', '{"buster":"0.2.0","timestamp":1}');
    await restoreSession();
    expect(session.get()).toEqual(signIn);
  });
});
