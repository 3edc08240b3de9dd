import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const directionsUrl = ({ lat, lng }) =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });

// In a browser, expo-linking would leave the app for the map; a new tab keeps the job open.
export const openDirections = async (pin) =>
  Platform.OS === 'web' ? window.open(directionsUrl(pin), '_blank', 'noopener') : openURL(directionsUrl(pin));
