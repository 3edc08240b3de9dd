import { bookedJob, cashOf, quotedRequest, settleCaseOf } from '#server/testing/services.js';
import { addPhoto, button, expect, expectAccessible, field, tab, test, text } from './support/fixtures.js';

const HOSTILE = '<img src=x onerror=alert(1)> =1+1 $t(common.back) شكرًا 🎉';

test('check 8: quote acceptance', async ({ open, people }) => {
  const scene = await quotedRequest(people, { providerOptions: { name: 'Sample First' } });
  const { resident, provider, offer, request } = scene;
  const card = (name) => page.getByRole('article', { name, exact: true });
  await offer(provider, { priceMinor: 525 });
  const page = await open(resident, `/requests/${request.id}`);
  await expect(card('Sample First')).toContainText('$6.24');
  await button(page, 'Accept Sample First').click();
  for (const amount of ['$5.25', '$0.53', '$0.46']) await expect(text(page, amount)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pay $6.24').click();
  await expect(text(page, '$6.24 is held safely')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/requests/${request.id}`);
  await expect(card('Sample First')).toContainText('Accepted');
  await expect(card('Sample provider')).toContainText('Declined');
});

test('check 9: auto-release', async ({ open, people }) => {
  const { resident, provider, path } = await bookedJob(people, 'completed');
  const page = await open(resident, path);
  await expect(text(page, '$118.80 is released in 48 h')).toBeVisible();
  await expectAccessible(page);
  await people.advance(48 * 60 - 5);
  expect(await cashOf(provider)).toBe(0);

  await people.advance(5);
  await expect(text(page, /^Released$/)).toBeVisible();
  await expect(text(page, 'Automatically, as no issue was raised')).toBeVisible();
  await expect(button(page, 'Raise issue')).toBeHidden();

  const theirs = await open(provider, '/jobs');
  await expect(button(theirs, /Released.*\$100\.00/)).toBeVisible();
  await tab(theirs, 'Wallet').click();
  await expect(text(theirs, '+$100.00')).toBeVisible();
  expect(await cashOf(provider)).toBe(10_000);
});

test('an issue keeps its draft and photo, is answered, and both read why it was split', async ({
  open,
  people,
}) => {
  const { resident, provider, path } = await bookedJob(people, 'completed');
  const [page, theirs] = [await open(resident, path), await open(provider, path)];
  await button(page, 'Raise issue').click();
  await field(page, 'What happened').fill(HOSTILE);
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await page.reload();
  await expect(field(page, 'What happened')).toHaveValue(HOSTILE);
  await expectAccessible(page);
  await button(page, 'Send to our team').click();
  await expect(text(page, /^\$118\.80 is frozen$/)).toBeVisible();

  await expect(text(theirs, HOSTILE)).toBeVisible();
  await expect(button(theirs, /Photo 1/)).toBeVisible();
  await button(theirs, 'Give your side').click();
  await field(theirs, 'What happened').fill('The stain was there before');
  await button(theirs, 'Send to our team').click();
  await expect(text(page, 'The stain was there before')).toBeVisible();

  await settleCaseOf(people, 'booking_disputed', 'split', { providerMinor: 6000 });
  await expect(text(page, '$47.52 was refunded')).toBeVisible();
  await expect(text(theirs, '$60.00 was paid to your wallet')).toBeVisible();
  for (const side of [page, theirs]) await expect(text(side, 'Heard both sides')).toBeVisible();
  await expectAccessible(page);
});
