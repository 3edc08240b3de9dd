import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/people.js';

const feedOf = async (person) => (await person.get('/posts')).items;

async function cityWithPost() {
  const city = await testCity();
  const [author, reader, operator] = [await city.resident(), await city.collector(), await city.operator()];
  const post = await author.post('/posts', { text: 'Hello', photoId: (await uploadPhoto(author)).id });
  return { city, author, reader, operator, post };
}

test('only its author can delete a post, and then it and its photo are gone for everyone', async () => {
  const { author, reader, post } = await cityWithPost();
  expect(await feedOf(reader)).toEqual([post]);
  expect(outcomeOf(await reader.attempt.get(post.photoUrl))).toBe('200');
  expect(outcomeOf(await reader.attempt.delete(`/posts/${post.id}`))).toBe('404 not_found');

  await reader.post(`/posts/${post.id}/like`);
  await author.delete(`/posts/${post.id}`);
  expect([await feedOf(author), await feedOf(reader)]).toEqual([[], []]);
  expect(outcomeOf(await author.attempt.get(post.photoUrl))).toBe('404 not_found');
  expect(outcomeOf(await reader.attempt.post(`/posts/${post.id}/like`))).toBe('404 not_found');
});

test('text stays text, up to 500 characters, and a post cannot be empty', async () => {
  const author = await (await testCity()).resident();
  const texts = [
    '<script>alert(1)</script>',
    '=1+1',
    "'; drop table posts; --",
    'مرحبا 🌱',
    '🌱'.repeat(500),
  ];
  for (const text of texts) await author.post('/posts', { text });
  const first = await author.get('/posts?limit=2');
  const rest = await author.get(`/posts?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map((post) => post.text)).toEqual(texts.toReversed());

  for (const text of ['  ', 'a'.repeat(501), undefined]) {
    expect(outcomeOf(await author.attempt.post('/posts', { text }))).toBe('400 invalid_input');
  }
});

test("an author cannot make up an impact card or use someone else's photo", async () => {
  const { author, reader } = await cityWithPost();
  const boast = await author.post('/posts', { text: 'Look', impactSnapshot: { kg: 999, co2Kg: 999 } });
  expect(boast.impactSnapshot).toBeNull();
  expect(outcomeOf(await author.attempt.post('/posts', { includeImpact: true }))).toBe('422 no_impact_yet');
  const photoId = (await uploadPhoto(reader)).id;
  expect(outcomeOf(await author.attempt.post('/posts', { photoId }))).toBe('422 photo_unavailable');
});

test('each user likes a post once, however often and however fast they tap', async () => {
  const { author, reader, post } = await cityWithPost();
  const path = `/posts/${post.id}/like`;
  await Promise.all([author, reader, author, reader, reader].map((person) => person.post(path)));
  expect(await feedOf(reader)).toMatchObject([{ likes: 2, liked: true }]);
  await Promise.all([reader.delete(path), reader.delete(path)]);
  expect(await feedOf(reader)).toMatchObject([{ likes: 1, liked: false }]);
});

test('reports open one case and hide the post from the reporters; the operator removes it', async () => {
  const { city, author, reader, operator, post } = await cityWithPost();
  const path = `/posts/${post.id}/report`;
  expect(outcomeOf(await author.attempt.post(path))).toBe('422 own_post');
  await reader.post(path, { reason: 'Advertising' });
  await (await city.resident()).post(path);
  expect(await feedOf(reader)).toEqual([]);
  expect(await feedOf(author)).toMatchObject([{ reported: true }]);

  const { items } = await operator.get('/admin/cases');
  expect(items).toMatchObject([{ kind: 'post_reported', refId: post.id }]);
  const { details } = await operator.get(`/admin/cases/${items[0].id}`);
  expect(details).toMatchObject({ text: 'Hello', reports: 2, reasons: ['Advertising'] });
  await operator.post(`/admin/cases/${items[0].id}/settle`, { action: 'remove', note: 'Spam' });
  expect(await feedOf(author)).toEqual([]);
  expect((await author.get('/notices')).items).toMatchObject([{ type: 'post_removed' }]);
  expect(await operator.get(`/admin/cases/${items[0].id}`)).toMatchObject({ resolution: 'remove' });
});

test('a kept post is not reopened by the same reporter, and deleting a post closes its case', async () => {
  const { city, author, reader, operator, post } = await cityWithPost();
  const cases = async () => (await operator.get('/admin/cases')).items;
  await reader.post(`/posts/${post.id}/report`);
  await operator.post(`/admin/cases/${(await cases())[0].id}/settle`, { action: 'keep', note: 'Harmless' });
  await reader.post(`/posts/${post.id}/report`);
  expect(await cases()).toEqual([]);
  expect(await feedOf(author)).toMatchObject([{ reported: false }]);

  await (await city.resident()).post(`/posts/${post.id}/report`);
  expect(await cases()).toHaveLength(1);
  await author.delete(`/posts/${post.id}`);
  expect(await cases()).toEqual([]);
});

test('posts disappear when their author asks for deletion, and return if the account is kept', async () => {
  const { city, author, reader, post } = await cityWithPost();
  await author.post('/me/deletion');
  expect(await feedOf(reader)).toEqual([]);
  expect(outcomeOf(await reader.attempt.get(post.photoUrl))).toBe('404 not_found');
  await (await city.signIn(author.contact)).delete('/me/deletion');
  expect(await feedOf(reader)).toEqual([post]);
});

test("erasure takes a user's likes off other people's posts", async () => {
  const { city, author, reader, post } = await cityWithPost();
  await reader.post(`/posts/${post.id}/like`);
  await reader.post('/me/deletion');
  await city.advance(30 * 24 * 60);
  expect(await feedOf(author)).toMatchObject([{ likes: 0 }]);
});

test('the 101st post in a day waits until tomorrow', async () => {
  const city = await testCity();
  const author = await city.resident();
  const post = () => author.attempt.post('/posts', { text: 'Again' });
  await Promise.all(Array.from({ length: 100 }, post));
  expect(outcomeOf(await post())).toBe('429 daily_limit_reached');
  await city.advance(24 * 60);
  expect(outcomeOf(await post())).toBe('200');
});
