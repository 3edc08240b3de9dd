import { openApp, people, setOnline } from './support/app';
import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { press, type } from './support/gestures';

test('a newcomer signs in, chooses a role and gets the resident’s tabs', async () => {
  await openApp();
  await type('Phone or e-mail', ' Newcomer@Example.com');
  await press('Send code');
  await type('Code', '123456');
  await type('Your name', 'Sample Newcomer');
  await press('Continue');

  await press('Profile', 'link');
  expect(await screen.findByText('newcomer@example.com')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Activity' })).toBeOnTheScreen();
});

test('a pending provider sees the vetting notice, in Arabic', async () => {
  await openApp(await people.provider({ isApproved: false }), '/profile', { language: 'ar' });
  expect(await screen.findByText('طلبك قيد التحقق')).toBeOnTheScreen();
});

test('an address is saved with location denied, but not while offline', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const resident = await people.resident();
  await openApp(resident, '/addresses');
  await press('Add address');
  await type('Street and number', '4 Sample Lane');
  await press('Use my location');
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  await type('Coordinates', '٤٠٫٦٨، -٧٣٫٩٤');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
  setOnline(true);
  await press('Save address');
  expect(await screen.findByText('4 Sample Lane')).toBeOnTheScreen();
  expect((await resident.get('/addresses')).items[1]).toMatchObject({ lat: 40.68, lng: -73.94 });
});
