import { openApp, people, setOnline } from './support/app';
import { screen } from '@testing-library/react-native';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { press, type } from './support/gestures';

const PLACE_LINK =
  'https://www.google.com/maps/place/Sample/@40.6962,-74.0525,14z/data=!8m2!3d40.68925!4d-74.0445';

test('a pin comes from the device with its accuracy, or from a link, and is not saved offline', async () => {
  const resident = await people.resident();
  await openApp(resident, '/addresses');
  await press('Add address');
  await type('Street and number', '4 Sample Lane');

  for (const [accuracy, words] of [
    [18, 'Accurate to about 20 m.'],
    [2000, 'This pin may be 2 km off'],
  ]) {
    getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 40.7, longitude: -74, accuracy } });
    await press('Use my location');
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }

  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await press('Use my location');
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  await type('Coordinates', 'https://maps.app.goo.gl/sample');
  expect(screen.getByText(/This link holds no position/)).toBeOnTheScreen();
  await type('Coordinates', PLACE_LINK);
  expect(screen.queryByText(/This pin may be/)).not.toBeOnTheScreen();

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
  setOnline(true);
  await press('Save address');
  expect(await screen.findByText('4 Sample Lane')).toBeOnTheScreen();
  expect((await resident.get('/addresses')).items[1]).toMatchObject({ lat: 40.68925, lng: -74.0445 });
});
