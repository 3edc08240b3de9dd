import { openApp, people } from './support/app';
import { screen } from '@testing-library/react-native';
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
  expect(screen.queryByText('<b>=1+1</b> 🌱')).toBeNull();
  expect((await resident.get('/posts')).items.map(({ userId }) => userId)).not.toContain(resident.id);
});
