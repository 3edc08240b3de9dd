import { collectionOf, pickupAt, pickupScene } from '#server/testing/pickups.js';
import { button, expect, expectAccessible, field, heading, sheet, test, text } from './support/fixtures.js';

const pathOf = ({ id }) => `/pickups/${id}`;

test('a pickup that lost its collector says so, and is rescheduled and cancelled', async ({
  open,
  people,
}) => {
  const { resident, collector, at, show } = await pickupScene(people);
  const pickup = await at('accepted');
  const page = await open(resident, '/activity');
  await button(page, /Sample collector accepted/).click();
  await expect(heading(page, 'Sample collector accepted')).toBeVisible();
  await collector.post(`${pathOf(pickup)}/give-back`);
  await expect(text(page, 'Your earlier collector could not come')).toBeVisible();

  const last = (await resident.get('/pickups/slots')).items.at(-1);
  await button(page, 'Reschedule').click();
  await sheet(page).getByRole('radio', { name: 'Other day' }).click();
  await sheet(page).locator('input[type=date]').fill(last.start.slice(0, 10));
  await sheet(page).getByRole('radio', { name: '18:00–20:00' }).click();
  await expectAccessible(page);
  await button(sheet(page), /^Move to/).click();
  await expect(sheet(page)).toBeHidden();
  expect((await show(pickup)).slotStart).toBe(last.start);

  await button(page, 'Cancel pickup').click();
  await field(sheet(page), 'Reason').fill('Away that week');
  await expectAccessible(page);
  await button(sheet(page), 'Cancel pickup').click();
  await expect(heading(page, 'You cancelled this pickup')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await expect(text(page, 'Away that week')).toBeVisible();
  await expect(text(page, pickup.handoverCode)).toBeHidden();
  await button(page, 'Back').click();
  await expect(heading(page, 'Upcoming')).toBeHidden();
  await expect(button(page, /You cancelled this pickup/)).toBeVisible();
});

test('the position turns stale and live again, and arrival ends cancelling', async ({ open, people }) => {
  const { resident, collector, at } = await pickupScene(people);
  const pickup = await at('en_route');
  const moveTo = (lat) => collector.put(`${pathOf(pickup)}/position`, { lat, lng: -0.1276 });
  await moveTo(51.5172);
  const page = await open(resident, pathOf(pickup));
  await expect(text(page, '1.1 km away')).toBeVisible();
  await expectAccessible(page);

  await people.advance(3);
  await expect(text(page, 'Stale')).toBeVisible();
  await expect(text(page, /Last seen [34] min ago/)).toBeVisible();
  await expect(text(page, '1.1 km away')).toBeVisible();
  await moveTo(51.5092);
  await expect(text(page, '220 m away')).toBeVisible();
  await expect(text(page, /^Live$/)).toBeVisible();

  await expect(button(page, 'Cancel pickup')).toBeEnabled();
  await collector.post(`${pathOf(pickup)}/arrive`);
  await expect(heading(page, 'Sample collector is at your door')).toBeVisible();
  await expect(button(page, 'Cancel pickup')).toBeHidden();
  await expect(text(page, '220 m away')).toBeHidden();
  await expectAccessible(page);
});

test('the collector is rated, and contested weights are corrected', async ({ open, people }) => {
  const { resident, collector, at, settle } = await pickupScene(people);
  const pickup = await at('arrived');
  await collector.post('/collections', collectionOf(pickup, { plastic_pet: 0.25 }));
  const page = await open(resident, pathOf(pickup));
  await expect(text(page, 'Below the minimum of 0.5 kg')).toBeVisible();
  await expect(text(page, 'Collector’s fee')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Send rating').click();
  await expect(text(page, '4.0 · 1 rating')).toBeVisible();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeHidden();

  await button(page, 'Contest the weights').click();
  await field(sheet(page), 'Reason').fill('It was 2.5 kg');
  await expectAccessible(page);
  await button(sheet(page), 'Send to our team').click();
  await expect(text(page, 'You contested the weights.')).toBeVisible();
  await expect(button(page, 'Contest the weights')).toBeHidden();

  await settle('pickup_contested', 'correct', { items: collectionOf(pickup).items });
  await expect(heading(page, 'You earned 25 points')).toBeVisible();
  await expect(text(page, 'Our team corrected the weights.')).toBeVisible();
  await expectAccessible(page);
});

test('what people typed stays text on the receipt: shown, printed and shared', async ({ open, people }) => {
  const name = '<script>alert(1)</script> 🙂 سامي';
  const note = '=1+1 <img src=x onerror="alert(1)"> &amp;';
  const line = '</bdi><h1>1 Test Street';
  const [resident, collector] = [
    await people.resident({ address: { line } }),
    await people.collector({ name }),
  ];
  const pickup = await pickupAt('arrived', resident, collector, { note });
  await collector.post('/collections', collectionOf(pickup));
  const page = await open(resident, pathOf(pickup), { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(text(page, name).first()).toBeVisible();
  await expect(text(page, note)).toBeVisible();

  await button(page, 'Print').click();
  const printed = page.frameLocator('iframe').locator('body');
  await button(page, 'Share').click();
  await expect(text(page, 'Receipt copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  for (const typed of [name, note, line, '25 points']) {
    await expect(printed).toContainText(typed);
    expect(shared).toContain(typed);
  }
  await expect(printed.locator('script, img')).toHaveCount(0);
});
