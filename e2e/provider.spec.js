import { bookedJob, quotedRequest } from '#server/testing/services.js';
import { uploadPhoto } from '#server/testing/people.js';
import { button, expect, expectAccessible, field, radio, sheet, test, text } from './support/fixtures.js';

const HOSTILE = '<script>alert(1)</script> =1+1 {{total}} مرحبا 🧹';

// A morning in the city, so that "tomorrow" has the same hours whenever the tests run.
test.beforeEach(({ people }) =>
  people.stranger.post('/demo/clock', { to: `${new Date().getFullYear() + 1}-01-12T08:00:00-05:00` }),
);

test('check 7: provider vetting', async ({ open, people }) => {
  await quotedRequest(people);
  const provider = await people.provider({ isApproved: false });
  const page = await open(provider, '/inbox');
  await expect(text(page, 'You are being vetted')).toBeVisible();
  await expect(text(page, 'No requests yet')).toBeVisible();
  await expect(text(page, 'Two rooms')).toBeHidden();
  await expectAccessible(page);

  await (await people.operator()).post(`/admin/applications/${provider.id}/approve`);
  await expect(button(page, /Two rooms/)).toBeVisible();
  await expect(text(page, 'You are being vetted')).toBeHidden();
  await expectAccessible(page);
});

test('a quote of 5.25 costs 6.24, and is revised, withdrawn and sent again', async ({ open, people }) => {
  const { resident, provider, ask } = await quotedRequest(people);
  const request = await ask({ description: 'An oven', photoIds: [(await uploadPhoto(resident)).id] });
  const quotes = async () => (await resident.get(`/service-requests/${request.id}/quotes`)).items;
  const page = await open(provider, '/inbox');
  await button(page, /An oven/).click();
  await button(page, 'Photo 1').click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await button(page, 'Photo 1').click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeHidden();

  await button(page, 'Send quote').click();
  await expect(text(page, 'Enter your price.')).toBeVisible();
  await expect(field(page, 'Your price')).toBeFocused();
  await field(page, 'Your price').fill('1,250');
  await button(page, 'Send quote').click();
  await expect(text(page, 'That could be read two ways.')).toBeVisible();
  await field(page, 'Your price').fill(' ٥٫٢٥ ');
  await expect(text(page, '$0.53 platform fee and $0.46 tax')).toBeVisible();
  await expect(text(page, /^\$5\.25You receive\$6\.24They pay$/)).toBeVisible();
  // Their quote on the other request stands for 08:00.
  await expect(radio(page, '10:00–12:00, Suits them')).toBeChecked();
  await field(page, 'Note to the customer').fill(HOSTILE);
  await page.getByRole('switch', { name: 'Materials included' }).click();
  await expectAccessible(page);
  await button(page, 'Send quote').click();

  await expect(button(page, 'Revise quote')).toBeVisible();
  await expect(text(page, HOSTILE)).toBeVisible();
  await expectAccessible(page);
  expect(await quotes()).toMatchObject([
    { priceMinor: 525, feeMinor: 53, taxMinor: 46, totalMinor: 624, includesMaterials: true, note: HOSTILE },
  ]);

  await button(page, 'Revise quote').click();
  await expect(field(page, 'Your price')).toHaveValue('5.25');
  await field(page, 'Your price').fill('80');
  await radio(page, '14:00–16:00').click();
  await expect(text(page, 'On average 3 h after their window')).toBeVisible();
  await button(page, 'Send revised quote').click();
  await button(page, 'Withdraw quote').click();
  expect(await quotes()).toMatchObject([{ priceMinor: 8000, version: 2, fit: { kind: 'late' } }]);
  await expectAccessible(page);
  await button(sheet(page), 'Withdraw quote').click();
  await expect(text(page, 'You withdrew your quote.')).toBeVisible();
  expect(await quotes()).toEqual([]);

  await button(page, 'Send quote').click();
  await expect(button(page, 'Revise quote')).toBeVisible();
  expect(await quotes()).toMatchObject([{ priceMinor: 8000, note: HOSTILE }]);
  await button(page, 'How ranking works').click();
  await expect(page).toHaveURL(/\/ranking$/);
});

test('the form refuses a time that a booking has taken, and offers another', async ({ open, people }) => {
  const { provider, ask, offer, pay } = await quotedRequest(people);
  await pay(await offer(provider, { workMinutes: 180 }));
  const page = await open(provider, `/requests/${(await ask()).id}`);
  await button(page, 'Longer').click({ clickCount: 3, delay: 50 });
  await radio(page, '08:00–10:00, Booked').click();
  await expect(button(page, 'Send quote')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /^Use Tomorrow, 12:00/).click();
  await expect(button(page, 'Send quote')).toBeEnabled();
});

test('each provider sees what became of their quote', async ({ open, people }) => {
  const { provider, rival, request } = await bookedJob(people);
  const loser = await open(rival, '/inbox');
  await radio(loser, 'My quotes').click();
  await expect(button(loser, /Went to another provider/)).toBeVisible();
  await expectAccessible(loser);
  await button(loser, /Went to another provider/).click();
  await expect(text(loser, 'What counted most: your price.')).toBeVisible();
  await expect(button(loser, 'Revise quote')).toBeHidden();
  await expectAccessible(loser);

  const winner = await open(provider, `/requests/${request.id}`);
  await button(winner, 'Open the job').click();
  await expect(text(winner, '$100.00 is held for you')).toBeVisible();
  await expect(text(winner, '1 Test Street')).toBeVisible();
});

test('a quote is sent in Arabic', async ({ open, people }) => {
  const { request, quotes } = await quotedRequest(people);
  const page = await open(await people.provider(), `/requests/${request.id}`, {
    language: 'ar',
    theme: 'dark',
  });
  await field(page, 'سعرك').fill('٥٫٢٥');
  await expect(text(page, '6.24').first()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'أرسل العرض').click();
  await expect(button(page, 'عدّل العرض')).toBeVisible();
  expect((await quotes('?sort=price'))[0].totalMinor).toBe(624);
});
