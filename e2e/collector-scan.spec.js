import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { handoverPayload } from '#core/pickup-handover.js';
import { book, otherCode, pickupAt } from '#server/testing/pickups.js';
import { launchOptions } from './support/browser.js';
import { fakeCameraArgs, holdBeforeCamera, qrPicture } from './support/camera.js';
import { keyIn, pointsOf, SAVED } from './support/collector.js';
import { button, expect, expectAccessible, test, text } from './support/fixtures.js';

const VIDEO = path.join(tmpdir(), `greenstoop-camera-${process.pid}.y4m`);

test.use({ launchOptions: { ...launchOptions, args: fakeCameraArgs(VIDEO) } });
test.afterEach(() => rm(VIDEO, { force: true }));

test("check 2: completion by scanning the QR on the resident's screen", async ({ open, people }) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id } = await pickupAt('arrived', resident, collector);
  const home = await open(resident, `/pickups/${id}`);
  await holdBeforeCamera(VIDEO, await home.getByRole('img', { name: /QR/ }).screenshot());

  const page = await open(collector, `/job/${id}`);
  await button(page, 'Scan QR code').click();
  await expect(text(page, 'The code is right')).toBeVisible();
  await keyIn(page, '2.5');
  await button(page, 'Complete').click();
  await expect(text(page, 'You earned $1.13')).toBeVisible();
  expect(await pointsOf(resident)).toBe(25);
});

test('a QR is scanned with the network cut, though the scanner was never opened', async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const pickup = await pickupAt('arrived', resident, collector);
  await holdBeforeCamera(VIDEO, await qrPicture(handoverPayload(pickup)));
  const page = await open(collector, `/job/${pickup.id}`);
  await page.waitForFunction(
    () => performance.getEntriesByName(`${location.origin}/zxing_reader.wasm`).length,
  );

  await page.context().setOffline(true);
  await button(page, 'Scan QR code').click();
  await keyIn(page, '2.5');
  await button(page, 'Complete').click();
  await expect(text(page, SAVED)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => pointsOf(resident)).toBe(25);
});

test("another pickup's QR costs no try, and a wrong one that is seen five times costs one", async ({
  open,
  people,
}) => {
  const [resident, collector] = [await people.resident(), await people.collector()];
  const { id, handoverCode } = await pickupAt('arrived', resident, collector);
  const page = await open(collector, `/job/${id}`);
  const checks = [];
  page.on('request', (request) => request.url().endsWith('/check-code') && checks.push(request));

  await holdBeforeCamera(VIDEO, await qrPicture(handoverPayload(await book(resident))));
  await button(page, 'Scan QR code').click();
  await expect(text(page, 'That QR code belongs to another pickup.')).toBeVisible();
  await expectAccessible(page);

  await page.addInitScript(
    (rawValue) => {
      const found = { format: 'qr_code', rawValue, boundingBox: new DOMRect(), cornerPoints: [] };
      window.BarcodeDetector = class {
        detect = async () => Array(5).fill(found);
      };
    },
    handoverPayload({ id, handoverCode: otherCode(handoverCode) }),
  );
  await page.reload();
  await button(page, 'Scan QR code').click();
  await expect(text(page, 'That code is wrong. Tries left: 4.')).toBeVisible();
  expect(checks).toHaveLength(1);
});
