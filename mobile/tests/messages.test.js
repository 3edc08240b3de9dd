import { openApp, people, setOnline } from './support/app';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { press, type } from './support/gestures';

async function heldPickup() {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id } = await resident.post('/pickups', {
    addressId: resident.address.id,
    mode: 'scheduled',
    slotStart: (await resident.get('/pickups/slots')).items[0].start,
    estItems: [{ materialCode: 'plastic_pet', kg: 3 }],
  });
  await collector.post(`/pickups/${id}/accept`);
  const path = `/pickups/${id}/messages`;
  const texts = async () => (await resident.get(path)).items.map(({ text }) => text);
  return { resident, collector, id, path, texts, route: `/messages/pickup/${id}` };
}

test('opening a thread reads it, and a ready line goes in one tap', async () => {
  const { resident, collector, path, texts, route } = await heldPickup();
  await resident.post(path, { text: 'Second floor' });
  await openApp(collector, route);
  await screen.findByText('Second floor');
  await press('I’m at the gate');

  await waitFor(async () => expect(await texts()).toEqual(['I’m at the gate', 'Second floor']));
  await waitFor(async () => expect((await collector.get('/threads/unread')).items).toEqual([]));
});

test('a message to a thread that closed meanwhile stays, with the reason, until it is discarded', async () => {
  const { resident, id, route } = await heldPickup();
  await openApp(resident, route);
  await screen.findByText('No messages yet');
  await setOnline(false);
  await type('Message', 'Come to the back');
  await press('Send');
  await screen.findByText('Not sent yet');

  cleanup();
  await resident.post(`/pickups/${id}/cancel`);
  await setOnline(true);
  await openApp(resident, route);
  await screen.findByText(/^Not sent\. /);
  expect(screen.getByText('Come to the back')).toBeOnTheScreen();
  await press('Discard');
  expect(screen.queryByText('Come to the back')).not.toBeOnTheScreen();
});
