import { SECOND } from '@greenstoop/core/durations.js';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from './api/baseUrl';

export const recheckConnection = () => NetInfo.refresh();

// "Online" means that our own server answers, not that some network is joined.
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  // In a browser the manager also hears the window's own events; netinfo must not fall out of step.
  const stopManager = onlineManager.subscribe(recheckConnection);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    stopNetInfo();
    stopManager();
    appState.remove();
  };
}
