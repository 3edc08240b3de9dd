import { quotedRequest } from '#server/testing/services.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  radio,
  sheet,
  test,
  text,
} from './support/fixtures.js';

const cards = (page) => page.getByRole('article');
const card = (page, name) => page.getByRole('article', { name, exact: true });
const pick = (page, name) => page.getByRole('checkbox', { name: `Compare ${name}` });
const sortBy = (page, name) => page.getByRole('radio', { name }).click();
const expectFirst = (page, name) => expect(cards(page).first()).toHaveAccessibleName(name);

async function twoQuotes({ open, people }) {
  const scene = await quotedRequest(people, { providerOptions: { name: 'Sample First' } });
  const page = await open(scene.resident, `/requests/${scene.request.id}`);
  await expect(cards(page)).toHaveCount(2);
  return { ...scene, page };
}

test('four providers quote unequally, and the complete offer leads with its reason', async ({
  open,
  people,
}) => {
  const { resident, ask, offer, window } = await quotedRequest(people);
  const { id: requestId } = await ask({ tasks: ['Find the leak', 'Fit a new valve'], needsMaterials: true });
  const page = await open(resident, `/requests/${requestId}`);
  await expect(text(page, 'No quotes yet')).toBeVisible();

  const visitor = await open(await people.provider({ name: 'Sample Visitor' }), `/requests/${requestId}`);
  await radio(visitor, 'Visit only').click();
  await field(visitor, 'Your price').fill('35');
  await expect(text(visitor, 'Falls short: a visit only')).toBeVisible();
  await button(visitor, 'Send quote').click();
  await expect(text(page, 'No Best match: none meets your request')).toBeVisible();

  for (const [name, terms] of Object.entries({
    'Sample Half': { priceMinor: 4000, leftOutTasks: [1] },
    'Sample Late': { priceMinor: 4500, ...window(720, 722) },
    'Sample Whole': { priceMinor: 9500, workMinutes: 90, note: 'The valve is in the price.' },
  })) {
    await offer(await people.provider({ name }), { requestId, includesMaterials: true, ...terms });
  }
  await expect(text(page, '1 of 4 meets your request')).toBeVisible();
  await page.reload();
  await expect(cards(page)).toContainText([
    /Best match.*Sample Whole.*\$112\.86all in.*The only complete offer and inside your window/,
    /Sample Visitor.*\$41\.58visit only.*Buys a visit only/,
    /Sample Half.*1 of 2 tasks.*Leaves out: Fit a new valve/,
    /Sample Late.*Comes too late: 29 days after your window, on average/,
  ]);
  await expect(heading(page, 'Not all that you asked for')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expectAccessible(page);

  for (const name of ['Whole', 'Visitor', 'Half', 'Late']) await pick(page, `Sample ${name}`).click();
  await expect(text(page, 'Three fit side by side')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Compare 3 side by side').click();
  for (const name of [
    'Sample Whole, Fit a new valve, Included',
    'Sample Half, Fit a new valve, Not included',
    'Sample Whole, Length of work, 1.5 h',
    'Sample Whole, Note, The valve is in the price.',
  ]) {
    await expect(sheet(page).getByRole('group', { name })).toBeVisible();
  }
  await expectAccessible(page);
  await sheet(page)
    .getByRole('link', { name: /^Sample Whole, Rating/ })
    .click();
  await expect(page).toHaveURL(/\/providers\//);
  await button(page, 'Back').click();

  await button(page, 'Compare 3 side by side').click();
  await button(sheet(page), 'Accept Sample Half').click();
  await expect(button(page, 'Pay $47.52')).toBeVisible();
  await expect(text(page, 'Leaves out: Fit a new valve')).toBeVisible();
});

test('news changes the facts at once, and the places only when it is asked for', async ({ open, people }) => {
  const { page, request, provider, rival, rivalQuote, offer, window } = await twoQuotes({ open, people });
  const latecomer = await people.provider({ name: 'Sample Latecomer' });
  await offer(latecomer, { priceMinor: 13_000, ...window(20, 22) });
  await button(page, 'Show 1 new quote').click();
  for (const name of ['Sample First', 'Sample provider']) await pick(page, name).click();
  await expect(radio(page, /Best match/)).toContainText('$118.80');
  const boxes = () =>
    cards(page).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  const before = await boxes();

  const asker = await people.provider({ name: 'Sample Asker' });
  await asker.post(`/service-requests/${request.id}/messages`, { text: 'Is there a stopcock?' });
  await expect(button(page, 'Show 1 update')).toBeVisible();
  await offer(provider, { priceMinor: 20_000 });
  await rival.post(`/quotes/${rivalQuote.id}/withdraw`);
  await expect(card(page, 'Sample provider')).toContainText('Withdrawn');
  await expect(card(page, 'Sample First').getByRole('group')).toHaveAccessibleName(
    'Was $118.80, now $237.60',
  );
  await expect(card(page, 'Sample First')).not.toContainText('Best match');
  await expect(card(page, 'Sample Latecomer')).toContainText('Best match');
  await expect(radio(page, /Best match/)).not.toContainText('$118.80');
  await expect(button(page, 'Pick one or two more')).toBeVisible();
  expect(await boxes()).toEqual(before);
  await expectAccessible(page);

  await button(page, 'Show 3 updates').click();
  await expect(button(page, /Sample Asker.*Asked about this job/)).toBeVisible();
  await expect(cards(page)).toContainText(['Sample Latecomer', 'Sample First']);
});

test('the keyboard sorts, picks and accepts, and a sort brings the news', async ({ open, people }) => {
  const { page, rival, offer, window } = await twoQuotes({ open, people });
  await offer(rival, { priceMinor: 12_000, ...window(20, 22) });
  await button(page, 'Show 1 update').click();
  await offer(await people.provider({ name: 'Sample Latecomer' }), { priceMinor: 8000, ...window(2, 4) });
  await expect(button(page, 'Show 1 new quote')).toBeVisible();
  await page.getByRole('radio', { name: 'Soonest' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Soonest' })).toBeChecked();
  await expectFirst(page, 'Sample Latecomer');

  await pick(page, 'Sample Latecomer').press('Space');
  await expect(pick(page, 'Sample Latecomer')).toBeChecked();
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

test('questions reach the request live, and a pending payment shows on it and its quote', async ({
  open,
  people,
}) => {
  const { page, provider, request, quote, pay } = await twoQuotes({ open, people });
  const say = (by, words) => by.post(`/service-requests/${request.id}/messages`, { text: words });
  await say(provider, 'Is there parking?');
  await say(await people.provider({ name: 'Sample Asker' }), 'How big is the oven?');
  // A question that comes before the list is held shows at once.
  const [asker, update] = [button(page, /Sample Asker/), button(page, 'Show 1 update')];
  await expect(asker.or(update)).toBeVisible();
  if (await update.isVisible()) await update.click();
  await expect(asker).toBeVisible();
  await button(card(page, 'Sample First'), /1 (new|unread) message/).click();
  await expect(text(page, 'Is there parking?')).toBeVisible();
  await button(page, 'Back').click();

  await people.setGateway({ payments: 'pending' });
  await pay(quote);
  await expect(text(page, 'Your payment of $118.80 for Sample First is waiting')).toBeVisible();
  await expect(card(page, 'Sample First')).toContainText('Payment pending');
  await expectAccessible(page);
  await button(page, 'See payment').click();
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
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

test('80 quotes rank as one list that draws only what is near the screen', async ({ open, people }) => {
  const { resident, request, offer, quotes, window } = await quotedRequest(people);
  for (let number = 3; number <= 80; number++) {
    const hour = 4 + ((number * 13) % 60);
    const provider = await people.provider({ name: `Sample Firm ${number}` });
    await offer(provider, { priceMinor: 7000 + ((number * 7919) % 9000), ...window(hour, hour + 2) });
  }
  // A browser may never report that it is idle.
  const prepare = (page) => page.addInitScript(() => (window.requestIdleCallback = () => 1));
  const page = await open(resident, `/requests/${request.id}`, { prepare });
  await expect(text(page, /(80 quotes|of 80) meet your request/)).toBeVisible();
  await expectFirst(page, (await quotes())[0].providerName);

  await expect(cards(page).nth(3)).toBeAttached();

  const byPrice = await quotes('?sort=price');
  // Each of the other two sorts has two cards drawn ahead, and a tap shows those very cards.
  const ahead = page.locator('[aria-hidden=true] [role=article]');
  await expect(ahead).toHaveCount(4);
  await ahead.evaluateAll((all) => all.forEach((one) => (one.dataset.ahead = 'yes')));
  await sortBy(page, 'Cheapest');
  await expectFirst(page, byPrice[0].providerName);
  await expect(cards(page).first()).toHaveAttribute('data-ahead', 'yes');
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(card(page, byPrice.at(-1).providerName)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 45_000 });
  expect(await cards(page).count()).toBeLessThan(25);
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
