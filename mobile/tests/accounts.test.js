import { openApp, people } from './support/app';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { press, type } from './support/gestures';

test('a newcomer signs in, chooses a role and gets the resident’s tabs', async () => {
  await openApp();
  await type('Phone or e-mail', ' Newcomer@Example.com');
  await press('Send code');
  await type('Code', '000000');
  await screen.findByRole('alert');
  await press('Send again');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  await type('Code', '123456');

  await type('Your name', '\u200b\u3164 ');
  await press('Continue');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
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

test('Help is open before signing in, and keeps what was typed', async () => {
  await openApp();
  await type('Phone or e-mail', 'half@exam');
  await press('Help');
  await press('My code does not arrive');
  expect(screen.getByText(/your spam folder/)).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByLabelText('Phone or e-mail')).toHaveDisplayValue('half@exam');
});

test('a suspended user sees only that, and reaches the team through Help', async () => {
  const resident = await people.resident();
  const operator = await people.operator();
  await operator.post(`/admin/users/${resident.id}/suspend`, { note: 'A test' });
  await openApp(resident, '/wallet');
  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();

  await press('Help');
  expect(await screen.findByText('Why is my account suspended?')).toBeOnTheScreen();
  await press(/Write to us/);
  expect(openURL).toHaveBeenLastCalledWith('mailto:operator@example.com');
});

test('a pending user reaches Help from the vetting notice', async () => {
  await openApp(await people.collector({ isApproved: false }), '/queue');
  await press('Help');
  expect(await screen.findByText('When will I be approved?')).toBeOnTheScreen();
});

test.each([
  ['the role choice', undefined],
  ['the application', 'collector'],
])('someone who stopped at %s can ask for deletion', async (step, role) => {
  const person = await people.signIn();
  if (role) await person.post('/me/onboarding', { name: 'Sample Leaver', role });
  await openApp(person);
  await press('Request data deletion');
  expect(await screen.findByText(/^Erasure waits for/)).toBeOnTheScreen();
  await press('Delete my account');
  await waitFor(() => expect(screen.getByLabelText('Phone or e-mail')).toBeOnTheScreen());
  expect((await (await people.signIn(person.contact)).get('/me')).status).toBe('deletion_requested');
});

test('the operator sees an ID whole, without saving it, and approves', async () => {
  const applicant = await people.provider({ name: 'Sample Newcomer', isApproved: false });
  await openApp(await people.operator());
  expect(await screen.findByText(applicant.contact)).toBeOnTheScreen();
  await press('ID of Sample Newcomer. Show it whole');
  const photos = await screen.findAllByLabelText('ID of Sample Newcomer');
  expect(photos.map(({ props }) => props.cachePolicy)).not.toContain('disk');
  await press('Close');
  await press('Approve Sample Newcomer');
  await screen.findAllByText('Sample Newcomer is approved');
  expect((await applicant.get('/me')).status).toBe('active');
});
