// The resident asks for quotes and compares them.
import { openApp, people, setOnline } from './support/app';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { control, press, type } from './support/gestures';
import { openRequest } from './support/requests';

const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const firstAccept = () => screen.getAllByRole('button', { name: /^Accept / })[0];

async function openSample(preferences) {
  const resident = await people.signIn('resident@example.com');
  const [request] = (await resident.get('/service-requests?scope=active')).items;
  await openApp(resident, `/requests/${request.id}`, preferences);
}

test('quotes are explained, sorted on the phone while offline, and compared side by side', async () => {
  await openSample();
  await shown(/^The cheapest for the whole job .* but on average 21 h before your window/);
  expect(firstAccept()).toHaveAccessibleName(/Oak/);
  await press(/^Compare Oak/, 'checkbox');

  setOnline(false);
  await press(/Top rated/, 'radio');
  expect(firstAccept()).toHaveAccessibleName(/Birch/);
  expect(firstAccept()).toBeDisabled();
  await press(/^Compare Silver Birch/, 'checkbox');
  await press('Compare 2 side by side');
  await control(/^Oak.*Total, \$102.17, all in, best of these/, 'group');
  await control(/^Silver Birch.*Length of work, 5 h/, 'group');
  expect(screen.queryByText('Platform fee')).not.toBeOnTheScreen();
  await press('Fee and tax');
  await shown('Platform fee');
});

test('the trade-off is a sentence in Arabic too', async () => {
  await openSample({ language: 'ar' });
  await shown(/أغلى من أرخص عرض.*8\.32.*لكن.*ضمن فترتك.*4\.8/);
});

test('with no quote for the whole job there is no Best match, and a visit is never "all in"', async () => {
  const { resident, provider, route, offer } = await openRequest({ tasks: ['Floors', 'Oven'] });
  await offer(provider, { priceMinor: 3500, kind: 'visit' });
  await offer(await people.provider(), { leftOutTasks: [1] });
  await openApp(resident, route);
  for (const words of ['No Best match: none meets your request', 'visit only', 'Leaves out: Oven']) {
    await shown(words);
  }
  expect(screen.queryByText(/^(Best match|all in|Cheapest)$/)).not.toBeOnTheScreen();
  await press('How ranking works');
  await shown('It leaves out a task');
  await shown('needs 21% off to tie');
});

test('a resident asks a provider again, with picked and typed tasks', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const [resident, provider] = [await people.resident(), await people.provider()];
  await openApp(resident, `/book-service?category=repairs&providerId=${provider.id}&providerName=Sam`);
  await shown('Asking Sam again');
  await type('Describe the job', 'A sticking door');
  await press('Find the fault', 'checkbox');
  await type('A task in your own words', ' Oil the hinges ');
  await press('Continue');
  await shown('1 Test Street');
  if (Platform.OS === 'android') {
    act(() => listen.mock.lastCall[1]());
    expect(await screen.findByDisplayValue('A sticking door')).toBeOnTheScreen();
    await press('Continue');
  }
  await press(/Evening/, 'radio');
  await press('This window only', 'radio');
  await press('Ask for quotes');

  await shown('No quotes yet');
  const [request] = (await resident.get('/service-requests')).items;
  expect(request).toMatchObject({
    category: 'repairs',
    tasks: ['Find the fault', 'Oil the hinges'],
    leewayHours: 0,
    windowStart: expect.stringContaining('T16:00'),
  });
  expect((await provider.get(`/service-requests/${request.id}`)).isInvited).toBe(true);
});

test('an edit warns that quotes must be confirmed, and keeps what was changed elsewhere', async () => {
  const { resident, provider, path, route, offer } = await openRequest();
  await offer(provider);
  await openApp(resident, route.replace('requests', 'edit-request'));
  await press('Windows', 'checkbox');
  await shown(/^Providers must confirm/);
  await resident.patch(path, { description: 'Three rooms' });
  await press('Save changes');

  await shown('Request updated');
  expect(await provider.get(path)).toMatchObject({
    description: 'Three rooms',
    tasks: ['Windows'],
    changedSinceQuote: ['tasks'],
  });
});

test('a request whose time has passed says so, and takes a new one', async () => {
  const { resident, path, route } = await openRequest();
  await people.advance(37 * 60);
  await openApp(resident, route);
  await shown('Your window has passed');
  expect(screen.queryByText('No quotes yet')).not.toBeOnTheScreen();
  await press('Choose a new time');
  await press(/^Tomorrow/, 'radio');
  await press(/Morning/, 'radio');
  await press('Save changes');
  await shown('No quotes yet');
  expect((await resident.get(path)).windowStart).toContain('T08:00');
});

test('a cancelled request is posted again for another day', async () => {
  const { resident, path, route } = await openRequest();
  await resident.post(`${path}/cancel`);
  await openApp(resident, route);
  await press('Post for another day');
  await press(/^Tomorrow/, 'radio');
  await press(/Evening/, 'radio');
  await press('Ask for quotes');
  await shown('No quotes yet');
  expect((await resident.get('/service-requests?scope=active')).items).toMatchObject([
    { description: 'Two rooms', windowStart: expect.stringContaining('T16:00') },
  ]);
});
