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
  await openApp(await people.signIn('collector@example.com'), '/settings/deletion');
  expect(await screen.findByText(/in your wallet/)).toBeOnTheScreen();
  await press('Request data deletion');
  await press('Delete my account');
  // Sign-in is drawn twice, as the app returns to its first route.
  await waitFor(() => expect(screen.getByLabelText('Phone or e-mail')).toBeOnTheScreen());
  expect((await (await people.signIn('collector@example.com')).get('/me')).status).toBe('deletion_requested');
});
