import { DAY, HOUR } from '#core/durations.js';
import { TRANSFER_INSTRUCTIONS, cashOf, quotedRequest } from '#server/testing/services.js';
import { presetDevice } from './support/browser.js';
import { button, expect, expectAccessible, field, radio, sheet, text } from './support/fixtures.js';
import { test } from './support/liveCity.js';

const REFERENCE = /^[A-Z\d]{7}$/;
const HOSTILE = '<img src=x onerror=alert(1)> =1+1 $t(common.back) شكرًا 🎉';

async function confirm(page, action, confirmation) {
  await button(page, action).click();
  await button(sheet(page), confirmation).click();
  await expect(sheet(page)).toBeHidden();
}

const expectCleanAudit = async ({ greenstoop }) =>
  expect(await greenstoop.json('audit')).toEqual({ ok: true, problems: [] });

test('with no gateway, a job goes from a question to the reply to its review', async ({
  open,
  people,
  server,
}) => {
  test.slow();
  const { greenstoop } = server;
  await greenstoop.json('settings', 'set', '--transfer-instructions', TRANSFER_INSTRUCTIONS);
  const [resident, provider] = [await people.resident(), await people.provider()];
  const { id } = await resident.post('/service-requests', {
    category: 'cleaning',
    description: 'Two rooms',
    addressId: resident.address.id,
    windowStart: new Date(Date.now() + 2 * DAY).toISOString(),
    windowEnd: new Date(Date.now() + 2 * DAY + 5 * HOUR).toISOString(),
  });
  const [home, work] = [await open(resident, `/requests/${id}`), await open(provider, `/requests/${id}`)];

  async function sendTransfer(amount) {
    await expect(text(home, `Send exactly $${amount}`)).toBeVisible();
    await expect(text(home, TRANSFER_INSTRUCTIONS)).toBeVisible();
    await expectAccessible(home);
    const reference = await text(home, REFERENCE).innerText();
    expect(await greenstoop.text('waiting')).toContain(reference);
    await greenstoop.json(
      'payments',
      'received',
      reference,
      '--amount',
      amount,
      '--reference',
      `BANK-${reference}`,
    );
  }

  await test.step('a question and a quote', async () => {
    await button(work, /question|Message/).click();
    await field(work, 'Message').fill('Is there an oven?');
    await button(work, 'Send').click();
    await text(home, 'Sample provider').click();
    await field(home, 'Message').fill('No oven');
    await button(home, 'Send').click();
    await expect(text(work, 'No oven')).toBeVisible();
    for (const page of [home, work]) await button(page, 'Back').click();
    await field(work, /Your price/).fill('100');
    await button(work, 'Send quote').click();
  });

  await test.step('a transfer', async () => {
    await button(home, 'Accept Sample provider').click();
    await button(home, 'Pay $110.00 by transfer').click();
    await expect(text(work, 'Their transfer is on its way')).toBeVisible();
    await sendTransfer('110.00');
    await expect(text(home, '$110.00 is held safely')).toBeVisible();
    await button(work, 'Open the job').click();
  });

  await test.step('a new day', async () => {
    await expect(button(work, 'Start job')).toBeDisabled();
    await button(home, 'Change time').click();
    await radio(home, /^Today/).click();
    await radio(home, /^12:00/).click();
    await expectAccessible(home);
    await button(home, /^Propose Today/).click();
    await expect(text(home, 'You proposed a new time')).toBeVisible();
    await button(work, 'Accept').click();
    await confirm(work, 'Start job', 'Start now');
  });

  await test.step('an extra', async () => {
    await button(work, 'Add an extra').click();
    await field(work, 'What it is for').fill('The balcony too');
    await field(work, /Your price for it/).fill('20');
    await expectAccessible(work);
    await button(work, 'Propose the extra').click();
    await confirm(home, 'Accept and pay', 'Pay $22.00 by transfer');
    await sendTransfer('22.00');
    await expect(text(work, '$120.00 is held for you')).toBeVisible();
  });

  await test.step('release, a review and its reply', async () => {
    await confirm(work, 'Complete job', 'Yes, it is done');
    await confirm(home, 'Release payment', 'Release $120.00');
    await radio(home, '4 stars').click();
    await field(home, 'Your review').fill(HOSTILE);
    await button(home, 'Post review').click();
    await expect(text(work, HOSTILE)).toBeVisible();
    await button(work, 'Reply').click();
    await field(sheet(work), 'Your reply').fill('Thank you');
    await button(sheet(work), 'Post reply').click();
    await expect(text(home, /^Thank you$/)).toBeVisible();
    await expectAccessible(home);
    await button(home, /^(Messages|\d+ new messages?)$/).click();
    for (const words of ['Is there an oven?', /new time.*accepted|accepted.*time|agreed/i, /extra.*paid/i]) {
      await expect(text(home, words).first()).toBeVisible();
    }
  });

  expect(await cashOf(provider)).toBe(12_000);
  await expectCleanAudit(server);
});

test.describe('with a card processor', () => {
  test.use({ hasProcessor: true });

  // Not through `open`, which forbids any page but ours.
  test('its page declines and then approves, and a refund that fails is owed until it is sent', async ({
    page,
    people,
    server,
  }) => {
    const { origin, processor, greenstoop } = server;
    const { resident, quote } = await quotedRequest(people);
    await page.route(processor.env.PROCESSOR_URL.replace('http:', 'https:') + '/**', async (route) => {
      const url = route.request().url().replace('https:', 'http:');
      await route.fulfill({ response: await route.fetch({ url, maxRedirects: 0 }) });
    });
    await page.addInitScript(presetDevice, { session: { token: resident.token, userId: resident.id } });
    await page.goto(`${origin}/checkout/${quote.id}`);

    async function payAnd(choice) {
      await button(page, 'Pay $110.00').click();
      await button(page, 'Approve the payment').click();
      await button(page, choice).click();
    }
    await payAnd('Decline');
    await expect(text(page, 'You have not been charged').first()).toBeVisible();
    await payAnd('Approve');
    await expect(text(page, '$110.00 is held safely')).toBeVisible();

    processor.opensAs.refund = 'declined';
    await confirm(page, 'Cancel booking', 'Cancel and refund $110.00');
    await expect(text(page, '$110.00 could not be refunded yet')).toBeVisible();
    await expect(text(page, /^Refunded$|was refunded/)).toBeHidden();

    processor.opensAs.refund = 'paid';
    const [failed] = (await greenstoop.json('cases')).items;
    await greenstoop.json('cases', 'settle', failed.id, 'retry', '--note', 'The processor is back');
    await expect(text(page, '$110.00 was refunded')).toBeVisible();
    expect(
      Object.values(processor.transfers).map(({ kind, state, amount }) => [kind, state, amount]),
    ).toEqual([
      ['charge', 'declined', 11_000],
      ['charge', 'paid', 11_000],
      ['refund', 'declined', 11_000],
      ['refund', 'paid', 11_000],
    ]);
    await expectCleanAudit(server);
  });
});
