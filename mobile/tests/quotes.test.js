import { openApp, people, setOnline } from './support/app';
import { screen } from '@testing-library/react-native';
import { press } from './support/gestures';

const firstAccept = () => screen.getAllByRole('button', { name: /^Accept / })[0];

async function openQuotes(preferences) {
  const resident = await people.signIn('resident@example.com');
  const [request] = (await resident.get('/service-requests?scope=active')).items;
  await openApp(resident, `/requests/${request.id}`, preferences);
  return resident;
}

test('quotes are explained, sorted on the phone while offline, and compared side by side', async () => {
  await openQuotes();
  expect(
    await screen.findByText(/^The cheapest, but 3 days after your window and rated only 3.7/),
  ).toBeOnTheScreen();
  expect(firstAccept()).toHaveAccessibleName('Accept Oak Sample Co.');
  await press('Compare Oak Sample Co.', 'checkbox');

  setOnline(false);
  await press(/Top rated/, 'radio');
  expect(firstAccept()).toHaveAccessibleName('Accept Birch Sample Co.');
  expect(firstAccept()).toBeDisabled();
  await press('Compare Birch Sample Co.', 'checkbox');
  await press('Compare 2 side by side');
  expect(
    await screen.findByLabelText('Oak Sample Co., Total, all in, $96.23, best of these'),
  ).toBeOnTheScreen();
});

test('the trade-off is a sentence in Arabic too', async () => {
  await openQuotes({ language: 'ar' });
  expect(await screen.findByText(/أغلى من الأرخص.*36\.83.*لكن.*ضمن فترتك.*4\.8/)).toBeOnTheScreen();
});

test('a profile shows the record and reviews, and the ranking explains its weights', async () => {
  await openQuotes();
  await press(/Willow Sample Co./, 'link');
  expect(await screen.findByText('Only from customers who booked and paid here.')).toBeOnTheScreen();
  expect(await screen.findByText(/I had to ask them to redo/)).toBeOnTheScreen();
  await press('Back');
  await press('How ranking works');
  expect(await screen.findByText('needs 21% off to tie')).toBeOnTheScreen();
});

test('a declined payment is said, and paying again books the quote', async () => {
  const resident = await openQuotes();
  await people.setGateway({ payments: 'fail' });
  await press('Accept Oak Sample Co.');
  await press('Pay $96.23');
  expect(await screen.findByText(/You have not been charged/)).toBeOnTheScreen();

  await people.setGateway({ payments: 'succeed' });
  await press('Pay $96.23');
  expect((await screen.findAllByText(/Confirmed/))[0]).toBeOnTheScreen();
  expect((await resident.get('/bookings')).items[0]).toMatchObject({
    status: 'confirmed',
    amountMinor: 9623,
  });
});
