import { quotedRequest } from '#server/testing/services.js';
import { button, expect, expectAccessible, heading, sheet, test, text } from './support/fixtures.js';

const cards = (page) => page.getByRole('article');
const card = (page, name) => page.getByRole('article', { name, exact: true });
const sortBy = (page, name) => page.getByRole('radio', { name }).click();
const expectFirst = (page, name) => expect(cards(page).first()).toHaveAccessibleName(name);

async function twoQuotes({ open, people }) {
  const scene = await quotedRequest(people, { providerOptions: { name: 'Sample First' } });
  const page = await open(scene.resident, `/requests/${scene.request.id}`);
  await expect(cards(page)).toHaveCount(2);
  return { ...scene, page };
}

test('check 8: quote acceptance', async ({ open, people }) => {
  const { page, provider, offer, request } = await twoQuotes({ open, people });
  await offer(provider, { priceMinor: 525 });
  await button(page, 'Show 1 update').click();
  await expect(card(page, 'Sample First')).toContainText('$6.24');
  await button(page, 'Accept Sample First').click();
  for (const amount of ['$5.25', '$0.53', '$0.46']) await expect(text(page, amount)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pay $6.24').click();
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(text(page, /Confirmed/).first()).toBeVisible();

  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/requests/${request.id}`);
  await expect(card(page, 'Sample First')).toContainText('Accepted');
  await expect(card(page, 'Sample provider')).toContainText('Declined');
  await expectAccessible(page);
});

test('five quotes are sorted, explained, looked into and compared side by side', async ({ open, people }) => {
  const resident = await people.signIn('resident@example.com');
  const [request] = (await resident.get('/service-requests?scope=active')).items;
  const page = await open(resident, `/requests/${request.id}`);
  await expectFirst(page, 'Oak Sample Co.');
  await expect(cards(page).first()).toContainText(
    '$36.83 more than the cheapest, but inside your window and rated 4.8 by 14 customers.',
  );
  await expect(card(page, 'Willow Sample Co.')).toContainText('Check what is included');
  await expectAccessible(page);

  for (const [sort, firm] of [
    ['Cheapest', 'Willow'],
    ['Soonest', 'Cedar'],
    ['Top rated', 'Birch'],
  ]) {
    await sortBy(page, sort);
    await expectFirst(page, `${firm} Sample Co.`);
    await expect(cards(page).first()).toContainText(sort);
    await page.getByRole('checkbox', { name: `Compare ${firm}` }).click();
  }
  await page.getByRole('checkbox', { name: 'Compare Oak' }).click();
  await expect(text(page, 'Three fit side by side')).toBeVisible();
  await button(page, 'Dismiss').click();

  await button(page, 'How ranking works').click();
  await expect(text(page, 'Half a star is worth about 13% of the price')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.getByRole('link', { name: /Birch/ }).click();
  await expect(text(page, 'Only from customers who booked and paid here.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '5 stars' })).toHaveAttribute('aria-valuenow', '94');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Compare 3 side by side').click();
  for (const best of [/^Willow.*Total/, /^Birch.*Arrival/, /^Birch.*Rating/]) {
    await expect(sheet(page).getByRole('group', { name: best })).toHaveAccessibleName(/best of these$/);
  }
  await expectAccessible(page);
  await button(sheet(page), 'Accept Birch Sample Co.').click();
  await expect(button(page, 'Pay $128.30')).toBeVisible();
});

test('new, revised and withdrawn quotes move nothing until they are asked for', async ({ open, people }) => {
  const { page, provider, rival, rivalQuote, offer } = await twoQuotes({ open, people });
  const boxes = () =>
    cards(page).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  const before = await boxes();

  await offer(await people.provider({ name: 'Sample Latecomer' }), { priceMinor: 8000 });
  await expect(button(page, 'Show 1 new quote')).toBeVisible();
  await offer(provider, { priceMinor: 20_000 });
  await rival.post(`/quotes/${rivalQuote.id}/withdraw`);
  await expect(button(card(page, 'Sample First'), 'Changed')).toBeDisabled();
  await expect(button(card(page, 'Sample provider'), 'Withdrawn')).toBeDisabled();
  expect(await boxes()).toEqual(before);
  await expectAccessible(page);

  await button(page, 'Show 3 updates').click();
  await expect(cards(page)).toContainText(['Sample Latecomer', '$237.60']);
});

test('the keyboard sorts, picks and accepts, and a sort brings the news', async ({ open, people }) => {
  const { page, offer } = await twoQuotes({ open, people });
  await offer(await people.provider({ name: 'Sample Latecomer' }), { priceMinor: 8000 });
  await expect(button(page, 'Show 1 new quote')).toBeVisible();
  await page.getByRole('radio', { name: 'Cheapest' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Cheapest' })).toBeChecked();
  await expectFirst(page, 'Sample Latecomer');

  const pick = page.getByRole('checkbox', { name: 'Compare Sample Latecomer' });
  await pick.press('Space');
  await expect(pick).toBeChecked();
  await button(page, 'Accept Sample Latecomer').press('Enter');
  await expect(button(page, 'Pay $95.04')).toBeVisible();
});

test('a request waits for quotes, is cancelled and posted again', async ({ open, people }) => {
  const { resident, provider, rival, ask, offer } = await quotedRequest(people);
  const { id } = await ask();
  const page = await open(resident, `/requests/${id}`);
  for (const words of ['No quotes yet', '2 vetted providers can see', 'Expires in 3 days']) {
    await expect(text(page, words)).toBeVisible();
  }
  await expectAccessible(page);
  await offer(provider, { requestId: id });
  await expect(cards(page)).toContainText(['Your only quote so far']);
  await expect(text(page, 'Best match')).toBeHidden();
  await offer(rival, { requestId: id });
  await expect(cards(page)).toHaveCount(2);

  await button(page, 'Your request').click();
  await button(sheet(page), 'Cancel request').click();
  await expectAccessible(page);
  await button(sheet(page), 'Yes, cancel it').click();
  await expect(text(page, 'This request was cancelled')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Post again').click();
  await expect(text(page, 'No quotes yet')).toBeVisible();
  expect(page.url()).not.toContain(id);
});

test('a failed payment books nothing, and a pending one books after a reload', async ({ open, people }) => {
  const { page, resident } = await twoQuotes({ open, people });
  await people.setGateway({ payments: 'fail' });
  await button(page, 'Accept Sample First').click();
  await button(page, 'Pay $118.80').click();
  await expect(page.getByRole('alert')).toContainText('You have not been charged');
  await expectAccessible(page);

  await people.setGateway({ payments: 'pending' });
  await button(page, 'Pay $118.80').click();
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await people.advance(15);
  await expect(text(page, 'not approved within 15 minutes')).toBeVisible();

  await button(page, 'Pay $118.80').click();
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  await expectAccessible(page);
  expect((await resident.get('/bookings')).items).toEqual([]);
  await people.setGateway({ payments: 'succeed' });
  await expect(page).toHaveURL(/\/bookings\//);
  expect((await resident.get('/bookings')).items).toHaveLength(1);
});

test('a long note opens in place, and checkout repeats that the arrival is late', async ({
  open,
  people,
}) => {
  const { resident, request, provider, offer, window } = await quotedRequest(people, {
    providerOptions: { name: 'Sample First' },
  });
  await offer(provider, { note: 'We bring ladders and cloths. '.repeat(15), ...window(47, 49) });
  const page = await open(resident, `/requests/${request.id}`);
  const note = button(page, /We bring ladders/);
  const { height } = await note.boundingBox();
  await note.click();
  await expect(note).toContainText('Show less');
  expect((await note.boundingBox()).height).toBeGreaterThan(2 * height);

  await button(page, 'Accept Sample First').click();
  await expect(heading(page, 'Checkout')).toBeVisible();
  await expect(text(page, '20 h late')).toBeVisible();
});

test('checkout never pays a price that was not agreed to', async ({ open, people }) => {
  const { page, provider, quote, offer } = await twoQuotes({ open, people });
  await button(page, 'Accept Sample First').click();
  await expect(button(page, 'Pay $118.80')).toBeVisible();
  await offer(provider, { priceMinor: 20_000 });
  await expect(text(page, 'It is now $237.60 all in')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, /^Pay \$/)).toBeHidden();
  await button(page, 'Continue with the new quote').click();
  await expect(button(page, 'Pay $237.60')).toBeVisible();

  await provider.post(`/quotes/${quote.id}/withdraw`);
  await expect(text(page, 'This quote was withdrawn')).toBeVisible();
  await button(page, 'Back to quotes').click();
  await expect(heading(page, 'Cleaning')).toBeVisible();
});

test('200 quotes rank as one list that draws only what is near the screen', async ({ open, people }) => {
  const { resident, request, offer, quotes, window } = await quotedRequest(people);
  for (let number = 3; number <= 200; number++) {
    const hour = 4 + ((number * 13) % 60);
    const provider = await people.provider({ name: `Sample Firm ${number}` });
    await offer(provider, { priceMinor: 7000 + ((number * 7919) % 9000), ...window(hour, hour + 2) });
  }
  const page = await open(resident, `/requests/${request.id}`);
  await expect(text(page, '200 quotes')).toBeVisible();
  await expectFirst(page, (await quotes())[0].providerName);

  const byPrice = await quotes('?sort=price');
  await sortBy(page, 'Cheapest');
  await expectFirst(page, byPrice[0].providerName);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(card(page, byPrice.at(-1).providerName)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 45_000 });
  expect(await cards(page).count()).toBeLessThan(40);
  await sortBy(page, 'Soonest');
  const soonest = card(page, (await quotes('?sort=soonest'))[0].providerName);
  await expect(soonest).toBeInViewport();

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1000);
  await expect(soonest).not.toBeInViewport();
  await sortBy(page, 'Soonest');
  await expect(soonest).toBeInViewport();
  await sortBy(page, 'Cheapest');
  await expect(card(page, byPrice[0].providerName)).toBeInViewport();
});
