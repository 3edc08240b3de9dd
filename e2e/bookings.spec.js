import { bookedJob, cashOf, settleCaseOf, statementOf } from '#server/testing/services.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  radio,
  sheet,
  tab,
  test,
  text,
} from './support/fixtures.js';

const HOSTILE = '<img src=x onerror=alert(1)> =1+1 $t(common.back) شكرًا 🎉';

async function confirm(page, action, confirmation) {
  await button(page, action).click();
  await button(sheet(page), confirmation).click();
  await expect(sheet(page)).toBeHidden();
}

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

test('a job goes from Start to its review', async ({ open, people }) => {
  const { resident, provider, path } = await bookedJob(people, 'confirmed', {
    residentOptions: { contact: '+12025550123' },
  });
  const work = await open(provider, '/jobs');
  await expect(button(work, 'Start job')).toBeDisabled();
  await expect(text(work, '2 h before the arrival window')).toBeVisible();
  await expectAccessible(work);
  await people.advance(22 * 60);
  await confirm(work, 'Start job', 'Start now');

  await button(work, /Two rooms/).click();
  await expect(button(work, 'Call')).toBeVisible();
  await expect(button(work, 'Navigate')).toBeVisible();
  await expectAccessible(work);
  await confirm(work, 'Complete job', 'Yes, it is done');
  await expect(text(work, '$100.00 reaches your wallet in 48 h')).toBeVisible();
  await expect(text(work, '1 Test Street')).toBeHidden();

  const page = await open(resident, path);
  await button(page, 'Release payment').click();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await expect(button(sheet(page), 'Release $100.00')).toBeDisabled();
  await page.context().setOffline(false);
  await button(sheet(page), 'Release $100.00').click();
  await expect(text(page, 'The provider has been paid')).toBeVisible();
  expect(await cashOf(provider)).toBe(10_000);

  await radio(page, '4 stars').click();
  await field(page, 'Your review').fill(HOSTILE);
  await expectAccessible(page);
  await button(page, 'Post review').click();
  await expect(text(page, 'Rated 4.0 by 1 customer')).toBeVisible();
  await expect(button(page, 'Post review')).toBeHidden();
  await expect(text(page, HOSTILE)).toBeVisible();
  await work.reload();
  await expect(text(work, HOSTILE)).toBeVisible();
});

test('an issue freezes the money until the operator splits it', async ({ open, people }) => {
  const { resident, provider, path } = await bookedJob(people, 'completed');
  const page = await open(resident, path);
  await button(page, 'Raise issue').click();
  await expect(button(sheet(page), 'Raise issue')).toBeDisabled();
  await field(sheet(page), 'Reason').fill(HOSTILE);
  await expectAccessible(page);
  await button(sheet(page), 'Raise issue').click();
  await expect(text(page, /^\$118\.80 is frozen$/)).toBeVisible();
  await expectAccessible(page);

  await people.advance(72 * 60);
  const theirs = await open(provider, path);
  await expect(text(theirs, '$100.00 is frozen')).toBeVisible();
  await expect(text(theirs, HOSTILE)).toBeVisible();

  await settleCaseOf(people, 'booking_disputed', 'split', { providerMinor: 6000 });
  await expect(text(page, '$47.52 goes back to you')).toBeVisible();
  await expect(text(theirs, '$60.00 was paid to your wallet')).toBeVisible();
  await expectAccessible(page);
});

test('a booking is cancelled with a full refund and posted again in one tap', async ({ open, people }) => {
  const { resident, request, path } = await bookedJob(people);
  const page = await open(resident, path);
  await expect(text(page, '$118.80 is held safely')).toBeVisible();
  await button(page, 'Cancel booking').click();
  await expectAccessible(page);
  await button(sheet(page), 'Cancel and refund $118.80').click();
  await expect(text(page, '$118.80 goes back to you')).toBeVisible();
  await expect.poll(() => statementOf(resident)).toContain('refund 11880 done');
  await expectAccessible(page);

  await button(page, 'Ask for new quotes').click();
  await expect(text(page, 'No quotes yet')).toBeVisible();
  const { repostId } = await resident.get(`/service-requests/${request.id}`);
  expect(page.url()).toContain(`/requests/${repostId}`);
  await button(page, 'Back').click();
  await expect(button(page, 'See the new request')).toBeVisible();
});

test('a provider who cancels late is told of the no-show, and the resident reads it in Arabic', async ({
  open,
  people,
}) => {
  const { resident, provider, path } = await bookedJob(people);
  await people.advance(27 * 60);
  const work = await open(provider, path);
  await button(work, 'Cancel booking').click();
  await expect(text(sheet(work), 'your profile shows a no-show')).toBeVisible();
  await button(sheet(work), 'Cancel and refund $118.80').click();
  await expect(text(work, 'The customer was refunded')).toBeVisible();

  const page = await open(resident, path, { language: 'ar' });
  await expect(text(page, 'من قِبل مقدّم الخدمة')).toBeVisible();
  await expect(button(page, 'اطلب عروضًا جديدة')).toBeEnabled();
  await expectAccessible(page);
});
