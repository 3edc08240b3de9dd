// Hands over to the phone's dialler or maps app, and says so where there is none.
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '../localization';
import { toast } from './toast';

const directionsUrl = ({ lat, lng }) =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });

// In a browser, expo-linking would leave the app for the map; a new tab keeps the job open.
const openMap = async (pin) =>
  Platform.OS === 'web' ? window.open(directionsUrl(pin), '_blank', 'noopener') : openURL(directionsUrl(pin));

export const openDirections = (pin) =>
  openMap(pin).catch(() => toast.error(i18n.t('bookings.party.noMapsApp')));

export const dial = (phone) =>
  openURL(`tel:${phone}`).catch(() => toast.error(i18n.t('bookings.party.cannotCall', { phone })));
