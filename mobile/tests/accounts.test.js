import { openApp, people } from './support/app';
import { screen } from '@testing-library/react-native';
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
