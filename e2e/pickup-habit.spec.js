import { daysAfter, nextInRhythm } from '#core/collecting-days.js';
import { collectionOf } from '#server/testing/pickups.js';
import { pointsOf } from './support/collector.js';
import {
  button,
  expect,
  expectAccessible,
  heading,
  radio,
  sheet,
  tab,
  test,
  TEST_PIN,
  text,
} from './support/fixtures.js';

// New York's clocks go back on the first Sunday of November, between the third Wednesday and the fourth.
const A_SUNDAY = '2027-11-07';
const CLOCK_CHANGE = nextInRhythm(A_SUNDAY, 1, `${new Date().getFullYear() + 1}-10-31`);
const WEDNESDAYS = [-18, -11, -4, 3, 10, 17].map((days) => daysAfter(CLOCK_CHANGE, days));
const [SKIPPED, CLOSED] = [WEDNESDAYS[1], WEDNESDAYS[4]];

const at = (day, hour) => `${day}T${hour}:00:00${day < CLOCK_CHANGE ? '-04:00' : '-05:00'}`;

test.use({ serverEnv: { TIME_ZONE: 'America/New_York' } });

test('six weeks of a weekly pickup, with a skip, a closed day and a clock change', async ({
  open,
  people,
}) => {
  const goTo = (to) => people.stranger.post('/demo/clock', { to });
  await goTo(at(daysAfter(WEDNESDAYS[0], -1), 12));
  const [resident, collector, operator] = [
    await people.resident(),
    await people.collector(),
    await people.operator(),
  ];
  await operator.patch('/admin/settings', { closedDates: [CLOSED] });
  const pickupsOn = async (day) =>
    (await resident.get('/pickups')).items.filter(({ slotStart }) => slotStart.startsWith(day));

  const page = await open(resident, '/book-pickup');
  await page.getByRole('checkbox', { name: 'Plastic' }).click();
  await button(page, 'Continue').click();
  await radio(page, 'Scheduled').click();
  await radio(page, /10:00–12:00/).click();
  await radio(page, 'Every week').click();
  await expectAccessible(page);
  await button(page, /^Book weekly from Tomorrow, 10:00/).click();
  await expect(text(page, 'Every week · Wed, 10:00')).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Activity').click();
  await expectAccessible(page);
  await button(page, /Wed \d+ Oct, 10:00/).click();
  await button(page, 'Skip this one').click();
  await button(sheet(page), 'Skip this one').click();
  await expect(heading(page, 'You skipped this pickup')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Pause:/).click();
  await button(sheet(page), 'Pause').click();
  await expect(heading(page, 'Upcoming')).toBeHidden();
  await button(page, /^Resume:/).click();
  await expect(heading(page, 'Upcoming')).toBeVisible();
  await tab(page, 'Home').click();

  for (const day of WEDNESDAYS) {
    await goTo(at(day, '09'));
    const booked = (await pickupsOn(day)).filter(({ endedAt }) => !endedAt);
    const isOff = [SKIPPED, CLOSED].includes(day);
    expect(booked.map(({ slotStart }) => Date.parse(slotStart))).toEqual(
      isOff ? [] : [Date.parse(at(day, 10))],
    );
    if (isOff) continue;

    await button(page, /Next pickup.*Today, 10:00–.12:00/).click();
    const handoverCode = await text(page, /^\d{6}$/).textContent();
    for (const step of ['accept', 'en-route', 'arrive'])
      await collector.post(`/pickups/${booked[0].id}/${step}`, TEST_PIN);
    await collector.post('/collections', collectionOf({ id: booked[0].id, handoverCode }));
    await expect(heading(page, 'You earned 25 points')).toBeVisible();
    await button(page, 'Back').click();
  }
  expect(await pointsOf(resident)).toBe(100);
  const notices = (await resident.get('/notices?limit=100')).items;
  expect(notices.filter(({ type }) => type === 'pickup_series_skipped')).toHaveLength(1);

  await button(page, /Your repeating pickups/).click();
  await button(page, /^Stop repeating:/).click();
  await button(sheet(page), 'Stop repeating').click();
  await expect(text(page, 'Every week · Wed, 10:00')).toBeHidden();
  expect((await resident.get('/pickups?scope=active')).items).toEqual([]);
});
