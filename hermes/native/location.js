// As LocationModule.kt has it.
import { openDialog } from './dialogs.js';

export function locationModules({ platform, state, permissions }) {
  async function offerSettings() {
    if (platform === 'android') state.isLocationOn ||= await openDialog(state, 'location settings');
  }

  return {
    expo: {
      ExpoLocation: {
        getForegroundPermissionsAsync: () => permissions.read('location'),
        requestForegroundPermissionsAsync: () => permissions.request('location'),
        hasServicesEnabledAsync: () => state.isLocationOn,
        enableNetworkProviderAsync: offerSettings,
        async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
          if (mayShowUserSettingsDialog) await offerSettings();
          if (!state.permissions.location || !state.isLocationOn) throw new Error('Location is unavailable');
          const { lat, lng, accuracy = 12 } = state.position;
          return { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() };
        },
      },
    },
  };
}
