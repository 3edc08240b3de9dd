import { SECOND } from '@greenstoop/core/durations.js';
import { POSITION_INTERVAL } from '@greenstoop/core/pickup-states.js';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppState } from 'react-native';
import { createStore } from '../utils/store';
import { definePermission } from './permissions';

const GIVE_UP_AFTER = 15 * SECOND;
const UNAVAILABLE = { status: 'unavailable' };
const SEARCHING = { status: 'locating', position: null };

// Empty while nobody follows it, since a position from before a pause may be far behind.
export const followedLocation = createStore(SEARCHING);
let followers = 0;
let stopFollowing;

const mayLocate = definePermission({
  read: getForegroundPermissionsAsync,
  request: requestForegroundPermissionsAsync,
});

// Indoors a phone can search for ever.
function searchForFix() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, GIVE_UP_AFTER, new Error('No position in time'));
    // Without `maximumAge` a browser answers with its last position, however old.
    getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

// The dialogs come before the search, so that the time spent reading them does not count.
async function askDevice(unprompted) {
  if (!(await mayLocate({ unprompted }))) return { status: 'denied' };
  if (!(await hasServicesEnabledAsync())) {
    if (unprompted) return UNAVAILABLE;
    await enableNetworkProviderAsync();
  }
  const { latitude, longitude, accuracy } = (await searchForFix()).coords;
  return { status: 'found', position: { lat: latitude, lng: longitude }, accuracyM: accuracy };
}

// Resolves to `{ status }`, with `position` and `accuracyM` when the status is `found`.
export async function findPosition({ unprompted = false } = {}) {
  const outcome = await askDevice(unprompted).catch(() => UNAVAILABLE);
  if (followers > 0) followedLocation.set({ ...followedLocation.get(), ...outcome });
  return outcome;
}

function startFollowing() {
  let isSearching = false;
  async function look() {
    if (isSearching || AppState.currentState === 'background') return;
    isSearching = true;
    await findPosition({ unprompted: true });
    isSearching = false;
  }
  look();
  const timer = setInterval(look, POSITION_INTERVAL);
  const returns = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    returns.remove();
    followedLocation.set(SEARCHING);
  };
}

// Keeps `followedLocation` fresh until the returned function is called. All followers share one search.
export function followPosition() {
  if (followers++ === 0) stopFollowing = startFollowing();
  return () => {
    if (--followers === 0) stopFollowing();
  };
}
