import { collect } from '#server/testing/pickups.js';
import { PAYOUT_ACCOUNT } from '#server/testing/wallets.js';
import { button, expect, expectAccessible, field, radio, sheet, test, text } from './support/fixtures.js';

// Aluminium earns 30 points a kg.
async function residentWith(people, points) {
  const resident = await people.resident();
  await collect(resident, await people.collector(), { aluminium: points / 30 });
  return resident;
}

test('check 4: cash minimum', async ({ open, people }) => {
  const page = await open(await residentWith(people, 900), '/wallet');
  await expect(text(page, '+900 points')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Redeem to cash').click();
  await expect(text(page, 'The minimum for cash is 1,000 points.')).toBeVisible();
  await expect(button(page, 'Redeem to cash')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Book a pickup').click();
  await expect(text(page, 'What are you recycling?')).toBeVisible();
});

test('check 5: failed payout', async ({ open, people }) => {
  await people.setGateway({ payouts: 'fail' });
  const page = await open(await residentWith(people, 1200), '/wallet');
  await button(page, 'Redeem to cash').click();
  await button(page, 'Add payout account').click();
  await field(page, 'Account number').fill('gb82 west 1234 5698 7654 33');
  await button(page, 'Save account').click();
  await expect(text(page, 'This IBAN has a wrong or missing character.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Account number').fill('gb82 west 1234 5698 7654 32');
  await button(page, 'Save account').click();
  await expect(text(sheet(page), 'GB82 WEST 1234 5698 7654 32')).toBeVisible();
  await button(sheet(page), 'Yes, save it').click();

  await field(page, 'Points to redeem').fill('1,050');
  await expect(text(page, 'Redeem in multiples of 100 points.')).toBeVisible();
  await field(page, 'Points to redeem').fill('١٠٠٠');
  await button(page, 'Redeem to cash').click();
  await expect(text(sheet(page), '•••• 5432')).toBeVisible();
  await button(sheet(page), 'Pay out $10.00').click();
  await expect(text(sheet(page), 'The payout failed and your points are back.')).toBeVisible();
  await expectAccessible(page);

  await button(sheet(page), 'Close').click();
  await button(page, 'Back').click();
  await expect(text(page, '$10.00 payout')).toBeVisible();
  await expect(text(page, /^Failed$/)).toBeVisible();
  await expect(text(page, /^1,200$/)).toBeVisible();
  await radio(page, 'Donations').click();
  await expect(text(page, 'No transactions')).toBeVisible();
});

test('check 6: offer stock', async ({ open, people }) => {
  const page = await open(await people.signIn('resident@example.com'), '/rewards');
  await radio(page, 'Partner offers').click();
  await expect(text(page, 'Out of stock')).toBeVisible();
  await expect(button(page, 'Redeem: Two tickets for the price of one')).toBeDisabled();
  await expect(button(page, 'Redeem: A free loaf with any order')).toBeEnabled();
  await expectAccessible(page);
});

test('a voucher is bought, found again and copied, and the rest is donated', async ({ open, people }) => {
  const resident = await residentWith(people, 300);
  const page = await open(resident, '/rewards?tab=offers', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Redeem: A free loaf with any order').click();
  await expectAccessible(page);
  await button(sheet(page), 'Get voucher').click();
  await expect(text(sheet(page), 'Your voucher')).toBeVisible();
  const [{ code }] = (await resident.get('/rewards/vouchers')).items;
  await expect(text(sheet(page), code)).toBeVisible();
  await expectAccessible(page);
  await button(sheet(page), 'Done').click();

  await button(page, /My vouchers/).click();
  await button(page, `Copy ${code}`).click();
  await expect(text(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await radio(page, 'Donate').click();
  await button(page, 'Donate to Sample Tree Trust').click();
  await field(page, 'Points to donate').fill('99');
  await expect(text(page, 'The minimum donation is 100 points.')).toBeVisible();
  await radio(page, '150').click();
  await expectAccessible(page);
  await button(sheet(page), 'Donate 150 points').click();
  await expect(text(page, 'You have 0 points')).toBeVisible();
});

test.describe('in a currency with three decimals', () => {
  test.use({ serverEnv: { CURRENCY: 'KWD' } });

  test('a withdrawal is pending, then paid', async ({ open, people }) => {
    const collector = await people.collector();
    await collect(await people.resident(), collector, { paper: 10 });
    await collector.put('/wallet/payout-account', PAYOUT_ACCOUNT);
    await people.setGateway({ payouts: 'pending' });
    const page = await open(collector, '/wallet');
    await button(page, 'Withdraw').click();
    await expect(text(page, 'KWD 1.500 available')).toBeVisible();
    await field(page, 'Amount').fill('9');
    await expect(text(page, 'That is more than your balance.')).toBeVisible();
    await field(page, 'Amount').fill('1.125 KWD');
    await button(sheet(page), 'Withdraw KWD 1.125').click();
    await expect(text(page, '−KWD 1.125')).toBeVisible();
    await expect(text(page, /^Pending$/)).toBeVisible();
    await people.setGateway({ payouts: 'succeed' });
    await expect(text(page, /^Pending$/)).toBeHidden();
  });
});
