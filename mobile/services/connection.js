// "Online" means that our own server answers. NetInfo only says when to look again: on Android it reports the
// system's own test of the network, whatever it is configured to do, and that knows nothing of our server.
import { CHECK_TIMEOUT, waitAfterSilence } from '@greenstoop/core/sync.js';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from '../utils/store';
import { revokeTokens } from './api/signOut';
import { http, send } from './api/transport';

// The kind of network that the device has joined, such as wifi.
export const network = createStore(null);

let answerCount = 0;
let silences = 0;
let nextCheck;
let checking;

export function noteAnswer() {
  answerCount++;
  if (!silences) return;
  silences = 0;
  clearTimeout(nextCheck);
  onlineManager.setOnline(true);
  revokeTokens();
}

function noteSilence() {
  silences++;
  onlineManager.setOnline(false);
  clearTimeout(nextCheck);
  if (focusManager.isFocused())
    nextCheck = setTimeout(checkConnection, waitAfterSilence(silences, Math.random()));
}

async function check() {
  const countBefore = answerCount;
  await Promise.allSettled([send(null, { url: '/health', timeout: CHECK_TIMEOUT })]);
  if (answerCount === countBefore) noteSilence();
}

// One failed call proves little, so it takes this check to go offline.
export const checkConnection = () => (checking ??= check().finally(() => (checking = null)));

function hearEveryCall() {
  const interceptor = http.interceptors.response.use(
    (response) => {
      noteAnswer();
      return response;
    },
    (failure) => {
      if (failure.response?.data?.code) noteAnswer();
      else checkConnection();
      throw failure;
    },
  );
  return () => http.interceptors.response.eject(interceptor);
}

function hearNetInfo() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    // It also speaks up at each change of signal strength.
    const state = `${type} ${isConnected} ${Boolean(isInternetReachable)}`;
    if (state === last) return;
    last = state;
    if (type !== network.get()) network.set(type);
    // Not the check that may be under way: that one went out on the old network.
    check();
  });
}

export function watchConnection() {
  // In a browser, the manager would otherwise believe the window's own events.
  onlineManager.setEventListener(() => {});
  const stops = [hearEveryCall(), hearNetInfo()];
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') (silences ? checkConnection : revokeTokens)();
  });
  revokeTokens();

  return () => {
    stops.forEach((stop) => stop());
    appState.remove();
    noteAnswer();
  };
}
