import { openApp, people } from './support/app';
import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from './support/gestures';

test('a new name and a silenced group of notices are saved', async () => {
  const resident = await people.resident();
  await openApp(resident, '/profile');
  await press(/Edit name and photo/);
  await type('Your name', 'ليلى 🌱');
  await press('Save');
  expect(await screen.findByText('ليلى 🌱')).toBeOnTheScreen();

  await press(/Notification choices/);
  await press(/Community/, 'switch');
  await waitFor(async () => expect((await resident.get('/me')).mutedNotices).toEqual(['community']));
});

test('deletion shows what is outstanding, and then signs the user out', async () => {
  const collector = await people.signIn('collector@example.com');
  await people.setGateway({ payouts: 'pending' });
  await collector.post('/wallet/withdraw', { amountMinor: 1000 });
  await openApp(collector, '/settings/deletion');
  expect(await screen.findByText(/in your wallet/)).toBeOnTheScreen();
  expect(screen.getByText('$10.00 is being paid out')).toBeOnTheScreen();
  await press('Request data deletion');
  await press('Delete my account');
  // Sign-in is drawn twice, as the app returns to its first route.
  await waitFor(() => expect(screen.getByLabelText('Phone or e-mail')).toBeOnTheScreen());
  expect((await (await people.signIn('collector@example.com')).get('/me')).status).toBe('deletion_requested');
});

test('a phone number is added with a code, and other devices are signed out', async () => {
  const resident = await people.resident();
  const otherDevice = await people.signIn(resident.contact);
  await openApp(resident, '/profile');
  await press(/Sign-in and devices/);
  await press(/Phone number/);
  await type('Phone number', '+44 740 012 345');
  await press('Send code');
  await screen.findByRole('alert');
  await type('Phone number', '+44 7400 123456');
  await press('Send code');
  await type('Code', '123456');
  expect(await screen.findByRole('button', { name: /\+447400123456/ })).toBeOnTheScreen();

  await press('Sign out other devices');
  await press('Sign them out');
  await screen.findAllByText('Your other devices are signed out');
  await expect(otherDevice.get('/me')).rejects.toThrow('401');
  expect(await resident.get('/me')).toMatchObject({ phone: '+447400123456', email: resident.contact });
});
