import { collect } from '#server/testing/pickups.js';
import { addPhoto, button, expect, expectAccessible, field, sheet, test, text } from './support/fixtures.js';

const postWith = (page, words) => page.getByRole('article').filter({ hasText: words });

test('check 11: own posts', async ({ open, people }) => {
  const page = await open(await people.resident(), '/feed');
  await button(page, 'New post').click();
  await expect(button(page, 'Post')).toBeDisabled();
  await field(page, 'Your post').fill('My first bag of bottles');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Post').click();
  const post = postWith(page, 'My first bag of bottles');
  await expect(post).toBeVisible();
  await expectAccessible(page);

  const neighbour = await open(await people.resident(), '/feed');
  const seen = postWith(neighbour, 'My first bag of bottles');
  await expect(seen.getByRole('img', { name: 'Photo by Sample resident' })).toBeVisible();
  await expect(button(seen, 'Delete')).toBeHidden();
  await button(post, /Show it whole/).click();
  await expect(sheet(page).locator('img')).toHaveCSS('object-fit', 'contain');
  await button(sheet(page), 'Close').click();

  await button(post, 'Delete').click();
  await expectAccessible(page);
  await button(sheet(page), 'Delete post').click();
  await expect(post).toBeHidden();
  await expect(postWith(neighbour, 'It adds up faster')).toBeVisible();
  await expect(seen).toBeHidden();
});

test('markup, formulas, emoji and Arabic stay text in a name and a post, which is liked and reported', async ({
  open,
  people,
}) => {
  const words = '<script>alert(1)</script> =1+1 🌱 مرحبا {{points}} $t(common.back)';
  const name = '<b>ليلى</b> 🌱 {{name}}';
  const author = await people.resident({ name });
  await author.post('/posts', { text: words });
  const page = await open(await people.collector(), '/feed');
  const post = postWith(page, words);
  await expect(text(post, name)).toBeVisible();

  await button(post, 'Like. Likes: 0').click();
  await expect(button(post, 'Unlike. Likes: 1')).toBeVisible();
  await expect.poll(async () => (await author.get('/posts')).items[0].likes).toBe(1);

  await button(post, 'Report').click();
  await expectAccessible(page);
  await button(sheet(page), 'Send report').click();
  await expect(post).toBeHidden();
  expect((await author.get('/posts')).items[0].reported).toBe(true);
});

test('a challenge is joined and won, and the impact behind it is shared', async ({ open, people }) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const page = await open(resident, '/challenges');
  await button(page, 'Join Bottle drive').click();
  await expect(text(page, /^0 of 5 kg/)).toBeVisible();
  await expectAccessible(page);

  await collect(resident, collector, { plastic_pet: 6 });
  await page.getByRole('radio', { name: 'Badges' }).click();
  await expect(text(page, 'Badge earned')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/impact');
  await expect(page.getByRole('img', { name: /6\.9 kg/ })).toBeVisible();
  await expect(text(page, 'Plastic (PET)')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share with the community').click();
  await button(page, 'Post').click();
  await expect(page.getByRole('article').first()).toContainText('6.9 kg');
});
