// Retakes the README's pictures from a fresh demo. Build the web app first.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { sendOverHttp } from '#server/testing/client.js';
import { scratchDatabase } from '#server/testing/database.js';
import { peopleOf } from '#server/testing/people.js';
import { pickupAt } from '#server/testing/pickups.js';
import { startServer } from '#server/testing/process.js';
import { launchOptions, phone, presetDevice } from '../e2e/support/browser.js';
import { keyIn, typeCode } from '../e2e/support/collector.js';
import { button } from '../e2e/support/fixtures.js';
import { ROOT } from './run.js';

const GAP = 16;
const SETTLE_MS = 1500;

const database = await scratchDatabase({ postgres: false });
const server = await startServer(database.env);
const browser = await chromium.launch(launchOptions);

async function shoot({ id, token }, path, act) {
  const page = await browser.newPage({ ...phone, baseURL: server.origin });
  await page.addInitScript(presetDevice, { session: { token, userId: id } });
  await page.goto(path);
  await button(page, /^(Back|Rewards)$/).waitFor();
  await act?.(page);
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot().finally(() => page.close());
}

const saveRow = (name, shots) =>
  sharp(shots, { join: { across: shots.length, shim: GAP, background: '#ffffff00' } })
    .webp({ quality: 90 })
    .toFile(join(ROOT, 'docs/images', name));

try {
  const people = peopleOf(sendOverHttp(server.origin));
  const resident = await people.signIn('resident@example.com');
  const collector = await people.signIn('collector@example.com');
  const [request] = (await resident.get('/service-requests?scope=active')).items;
  const quotes = `/requests/${request.id}`;

  await saveRow('quotes.webp', [
    await shoot(resident, '/home'),
    await shoot(resident, quotes),
    await shoot(resident, quotes, async (page) => {
      for (const nth of [0, 1, 2]) await page.getByRole('checkbox').nth(nth).click();
      await button(page, /side by side/).click();
    }),
    await shoot(resident, quotes, (page) =>
      button(page, /^Accept/)
        .first()
        .click(),
    ),
  ]);

  const booking = await shoot(resident, '/book-pickup', (page) => page.getByRole('checkbox').first().click());
  const [address] = (await resident.get('/addresses')).items;
  const pickup = await pickupAt('arrived', { ...resident, address }, collector);
  const code = await shoot(resident, `/pickups/${pickup.id}`);
  let weighing;
  await shoot(collector, `/job/${pickup.id}`, async (page) => {
    await typeCode(page, pickup.handoverCode);
    await keyIn(page, '2.5');
    await page.waitForTimeout(SETTLE_MS);
    weighing = await page.screenshot();
    await button(page, 'Complete').click();
  });
  await saveRow('pickup.webp', [booking, code, weighing, await shoot(resident, `/pickups/${pickup.id}`)]);
} finally {
  await browser.close();
  await server.stop();
  await database.remove();
}
