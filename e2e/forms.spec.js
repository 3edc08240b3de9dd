import { addPhoto, button, expect, field, sheet, test, text } from './support/fixtures.js';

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
