import { openApp, people } from './support/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as posts from '../services/api/posts';
import { userKey, writeStored } from '../services/storage';
import { press, type } from './support/gestures';

test('a challenge is joined and shows its progress', async () => {
  await openApp(await people.resident(), '/challenges');
  await press('Join Bottle drive');
  expect(await screen.findByText('0 of 5 kg')).toBeOnTheScreen();
  await press('Badges', 'radio');
  expect(await screen.findByText('No badges yet')).toBeOnTheScreen();
});

test('a post is written, liked and deleted', async () => {
  const resident = await people.resident();
  await openApp(resident, '/feed');
  await press('New post');
  await type('Your post', '<b>=1+1</b> 🌱');
  await press('Post');
  await press('Like. Likes: 0');
  expect(screen.getByText('<b>=1+1</b> 🌱')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Unlike. Likes: 1' })).toBeOnTheScreen();

  await press('Delete');
  await press('Delete post');
  await screen.findAllByText('Post deleted');
  expect(screen.queryByText('<b>=1+1</b> 🌱')).not.toBeOnTheScreen();
  expect((await resident.get('/posts')).items.map(({ userId }) => userId)).not.toContain(resident.id);
});

test('a post of many lines is folded, and quick likes and unlikes all count', async () => {
  const resident = await people.resident();
  const numbers = Array.from({ length: 20 }, (_, line) => line).join('\n');
  await resident.post('/posts', { text: `First${'\n'.repeat(490)}last` });
  await resident.post('/posts', { text: numbers });
  const [{ id }] = (await resident.get('/posts')).items;
  await openApp(resident, '/feed');
  expect((await screen.findByText('First last')).props.children).toBe('First\n\nlast');
  expect(screen.getByText('0 1 2 3 4 5 6 7')).toBeOnTheScreen();
  await press('Show more');
  expect(screen.getByText(/18 19$/)).toBeOnTheScreen();

  const heart = () => screen.getAllByRole('button', { name: /like/i })[0];
  const setLike = jest.spyOn(posts, 'setLike');
  fireEvent.press(heart());
  fireEvent.press(heart());
  expect(heart()).toHaveAccessibleName('Like. Likes: 0');
  await waitFor(() =>
    expect(setLike.mock.calls).toEqual([
      [id, true],
      [id, false],
    ]),
  );
  await setLike.mock.results[1].value;
  expect((await resident.get('/posts')).items[0]).toMatchObject({ liked: false, likes: 0 });
});

test('sharing brings the impact card, even with a draft that has none', async () => {
  const resident = await people.signIn('resident@example.com');
  await writeStored(userKey(resident.id, 'draft:post'), {
    text: 'Begun before',
    photos: [],
    includeImpact: false,
  });
  await openApp(resident, '/impact');
  await press('Share with the community');
  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Begun before');
  await press('Post');
  await screen.findAllByText('Posted');
  expect((await resident.get('/posts')).items[0].impactSnapshot.kg).toBeGreaterThan(0);
});
