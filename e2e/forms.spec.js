import { book } from '#server/testing/pickups.js';
import { addPhoto, button, expect, field, sheet, test, text } from './support/fixtures.js';

// The server does the work, and its answer never arrives.
const loseAnswer = (page, path) =>
  page.route(`**/api${path}`, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    return route.abort();
  });

async function restartAfterLostAnswer(page) {
  await expect(text(page, 'Greenstoop cannot be reached')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
}

test('a booking whose answer was lost is not made again after a restart', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, `/book-pickup?repeat=${(await book(resident)).id}`);
  await loseAnswer(page, '/pickups');
  await button(page, 'Book for now').click();
  await restartAfterLostAnswer(page);
  await button(page, 'Book for now').click();
  await expect(page).toHaveURL(/pickups\//);
  expect((await resident.get('/pickups')).items).toHaveLength(2);
});

test('a post changed after a lost answer says that the first one arrived', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/feed/new');
  await page.getByRole('textbox').fill('First words');
  await loseAnswer(page, '/posts');
  await button(page, 'Post').click();
  await restartAfterLostAnswer(page);
  await page.getByRole('textbox').fill('Second words');
  await button(page, 'Post').click();
  await expect(text(page, 'Your earlier try did reach us')).toBeVisible();
  expect((await resident.get('/posts')).items[0].text).toBe('First words');
});

test('a form waits for its photo', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/feed/new');
  const upload = new Promise((resolve) => page.route('**/api/photos', resolve));
  await page.getByRole('textbox').fill('With a photo');
  await addPhoto(page);
  const held = await upload;
  await expect(button(page, 'Post')).toBeDisabled();
  await held.continue();
  await button(page, 'Post').click();
  await expect(page).toHaveURL(/feed$/);
  expect((await resident.get('/posts')).items[0].photoUrl).toEqual(expect.any(String));
});

test('Back asks before it drops what was typed', async ({ open, people }) => {
  const typeInto = (label) => (page) => field(page, label).fill('Changed');
  const [resident, provider] = [await people.resident(), await people.provider()];
  const forms = [
    [resident, '/profile', /Edit name and photo/, typeInto('Your name')],
    [resident, '/addresses', /1 Test Street/, typeInto('Street and number')],
    [provider, '/wallet', /Payout account/, typeInto('Account number')],
    [provider, '/profile', /Work area/, (page) => page.getByRole('radio', { name: '25 km' }).click()],
  ];
  for (const [person, start, entry, change] of forms) {
    const page = await open(person, start);
    await button(page, entry).click();
    await change(page);
    await button(page, 'Back').click();
    await button(sheet(page), 'Keep editing').click();
    await expect(sheet(page)).toBeHidden();
    await button(page, 'Back').click();
    await button(sheet(page), 'Discard').click();

    await button(page, entry).click();
    await button(page, 'Back').click();
    await expect(button(page, entry)).toBeVisible();
  }
});

test('a suspended user can ask for deletion, and their drafts leave the phone', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/feed/new');
  await page.getByRole('textbox').fill('Unsent words');
  await (await people.operator()).post(`/admin/users/${resident.id}/suspend`, { note: 'A test' });
  await page.reload();
  await button(page, 'Request data deletion').click();
  await button(sheet(page), 'Delete my account').click();
  await expect(text(page, 'Deletion requested.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(resident.id);
  expect((await (await people.signIn(resident.contact)).get('/me')).status).toBe('deletion_requested');
});
