import { book, collect } from '#server/testing/pickups.js';
import {
  addPhoto,
  button,
  expect,
  expectAccessible,
  field,
  heading,
  tab,
  test,
  TEST_PIN,
  text,
} from './support/fixtures.js';
import { DEMO_PIN } from './support/screens.js';

const material = (page, name) => page.getByRole('checkbox', { name });
const choice = (page, name) => page.getByRole('radio', { name });
const plasticWeight = (page) => field(page, 'Estimated weight of Plastic (PET)');
const latestPickup = async (resident) => (await resident.get('/pickups')).items[0];

// From here on, every click that reaches the page is counted.
async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  return () => page.evaluate(() => globalThis.taps);
}

test('check 1: pickup booking', async ({ open, people }) => {
  await people.collector();
  const resident = await people.signIn();
  await resident.post('/me/onboarding', { name: 'Sample Newcomer', role: 'resident' });
  const page = await open(resident, '/activity', { at: TEST_PIN });
  await expect(text(page, 'No pickups yet — book your first')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Home').click();
  await expect(heading(page, 'Your impact')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Book a pickup').click();
  await material(page, 'Plastic').click();
  await plasticWeight(page).fill('3');
  await expect(text(page, 'About 30 points')).toBeVisible();
  await expect(text(page, 'Worth $0.30')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await field(page, 'Street and number').fill('4 Sample Lane');
  await field(page, 'Coordinates').fill('10, 10');
  await expect(text(page, 'No collector covers this spot yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use my location').click();
  await expect(text(page, 'No collector covers this spot yet')).toBeHidden();
  await button(page, 'Save address').click();

  await choice(page, 'Scheduled').click();
  await button(page, 'Book a slot').click();
  await expect(text(page, 'Choose a time slot.').first()).toBeVisible();
  await choice(page, 'Tomorrow').click();
  await choice(page, '10:00–12:00').click();
  await field(page, 'Note').fill('Ring twice');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Book for Tomorrow, 10:00–.12:00/).click();

  await expect(text(page, /Requested · Tomorrow, 10:00–.12:00/)).toBeVisible();
  const pickup = await latestPickup(resident);
  await expect(text(page, /^\d{6}$/)).toHaveText(pickup.handoverCode);
  expect(pickup).toMatchObject({
    status: 'requested',
    slotStart: (await resident.get('/pickups/slots')).items[1].start,
    estItems: [{ materialCode: 'plastic_pet', kg: 3 }],
    address: { line: '4 Sample Lane', ...TEST_PIN },
    note: 'Ring twice',
    photoUrl: expect.any(String),
  });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, /Next pickup.*Tomorrow, 10:00–.12:00/)).toBeVisible();
  await button(page, 'Book pickup').click();
  await expect(material(page, 'Plastic')).not.toBeChecked();
});

test('a Now pickup at a saved address takes four taps from Home', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/home');
  const taps = await countTaps(page);
  await button(page, 'Book pickup').click();
  await material(page, 'Paper').click();
  await button(page, 'Continue').click();
  await expect(text(page, 'No collector covers this spot yet')).toBeVisible();
  await button(page, 'Book for now').click();

  await expect(heading(page, 'Finding you a collector')).toBeVisible();
  expect(await taps()).toBe(4);
  expect(await latestPickup(resident)).toMatchObject({
    mode: 'now',
    estItems: [{ materialCode: 'paper', kg: 3 }],
  });
});

test('another address is added while booking, and in the demo moves to where the samples are', async ({
  open,
  people,
}) => {
  const resident = await people.resident();
  const page = await open(resident, '/book-pickup', { at: TEST_PIN });
  await material(page, 'Paper').click();
  await button(page, 'Continue').click();
  await button(page, /1 Test Street/).click();
  await expect(choice(page, '1 Test Street')).toBeChecked();
  await expectAccessible(page);

  await button(page, 'Add address').click();
  await field(page, 'Street and number').fill('4 Sample Lane');
  await button(page, 'Use my location').click();
  await button(page, 'Move to their neighbourhood').click();
  await expectAccessible(page);
  await button(page, 'Save address').click();
  await expect(choice(page, '4 Sample Lane')).toBeChecked();
  await button(page, 'Continue').click();
  await button(page, 'Book for now').click();
  await expect(heading(page, 'Handover code')).toBeVisible();
  expect((await latestPickup(resident)).address).toMatchObject({ line: '4 Sample Lane', ...DEMO_PIN });
});

test('repeating the last pickup takes two taps from Home, with its address, weekday, hour and note', async ({
  open,
  people,
}) => {
  const resident = await people.resident();
  await collect(resident, await people.collector());
  const work = await resident.post('/addresses', { label: 'Work', line: '2 Test Yard', ...TEST_PIN });
  const slots = (await resident.get('/pickups/slots')).items;
  const estItems = [{ materialCode: 'glass', kg: 7.25 }];
  await book(resident, {
    addressId: work.id,
    mode: 'scheduled',
    slotStart: slots[14].start,
    estItems,
    note: 'Ring',
  });

  const page = await open(resident, '/home');
  const taps = await countTaps(page);
  await button(page, /Repeat last pickup/).click();
  await button(page, /^Book for .*, 12:00–.14:00/).click();

  await expect(heading(page, 'Your slot is booked')).toBeVisible();
  expect(await taps()).toBe(2);
  expect(await latestPickup(resident)).toMatchObject({
    addressId: work.id,
    slotStart: slots[14 + 7 * 6].start,
    note: 'Ring',
    estItems,
  });
});

test('the draft, and then the code, survive a restart without the server', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/book-pickup');
  const isStored = (words) =>
    expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(words);
  async function restartOffline() {
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(text(page, 'You are offline')).toBeVisible();
  }

  await material(page, 'Plastic').click();
  await plasticWeight(page).fill('2,5');
  await isStored('1 Test Street');
  await isStored('/pickups/slots');
  await page.context().setOffline(true);
  await button(page, 'Continue').click();
  await field(page, 'Note').fill('Side gate');
  await expect(button(page, 'Book for now')).toBeDisabled();
  await page.context().setOffline(false);

  await restartOffline();
  await expect(field(page, 'Note')).toHaveValue('Side gate');
  await expect(text(page, 'About 25 points')).toBeVisible();
  await expect(button(page, 'Book for now')).toBeDisabled();
  await expectAccessible(page);

  // Only the booking's own answer gets through: nothing reads the pickup again.
  await page.unrouteAll();
  await page.route(/\/api\/(home|pickups(\?|\/[\da-f]{8}))/, (route) => route.abort());
  await button(page, 'Book for now').click();
  await expect(heading(page, 'Handover code')).toBeVisible();
  const { handoverCode } = await latestPickup(resident);
  await isStored(handoverCode);

  await restartOffline();
  await expect(text(page, handoverCode)).toBeVisible();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expect(button(page, 'Cancel pickup')).toBeDisabled();
});

test('a pickup is booked in Arabic, right to left', async ({ open, people }) => {
  const resident = await people.resident();
  const page = await open(resident, '/home', { language: 'ar', theme: 'dark' });
  await button(page, 'احجز عملية جمع').click();
  await material(page, 'زجاج').click();
  await field(page, /الوزن التقديري/).fill('٢٫٥');
  await expectAccessible(page);
  expect((await button(page, 'رجوع').boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  await button(page, 'متابعة').click();
  await button(page, 'احجز الآن').click();

  await expect(heading(page, 'نبحث لك عن جامع')).toBeVisible();
  const { handoverCode, estItems } = await latestPickup(resident);
  await expect(text(page, handoverCode)).toBeVisible();
  expect(estItems).toEqual([{ materialCode: 'glass', kg: 2.5 }]);
  await expectAccessible(page);
});
