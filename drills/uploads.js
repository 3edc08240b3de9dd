import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { limits } from '#core/limits.js';
import { sendOverHttp } from '../server/testing/client.js';
import { GREENSTOOP } from '../server/testing/command.js';
import { startMailServer, withMailedCodes } from '../server/testing/mail-server.js';
import { noisyPhoto, peopleOf, photoForm, uploadPhoto } from '../server/testing/people.js';
import { beginUpload } from '../server/testing/uploads.js';
import { capMemory, totalMemory } from './process-limits.js';

const MOST_MEGABYTES = 600;
const FLOODERS = 10;
const STALL_MS = 3000;
const REFUSALS = ['503 photos_busy', '422 photo_too_large', '429 too_many_uploads'];

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

const interlacedPng = (width, height) =>
  blank(width, height).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer();

// Decoders ignore what follows the picture.
const largest = async (image) => Buffer.concat([await image.toBuffer()], limits.photoBytes);

// The heaviest of each kind that is taken, and some that are not.
async function floodsOf() {
  return [
    { count: 12, isTaken: true, bytes: await blank(8160, 6120).jpeg({ progressive: true }).toBuffer() },
    { count: 12, bytes: await blank(9000, 7000).jpeg({ progressive: true }).toBuffer() },
    { count: 16, bytes: await interlacedPng(9000, 7000) },
    { count: 16, isTaken: true, bytes: await interlacedPng(4700, 3540) },
    {
      count: 12,
      isTaken: true,
      bytes: await blank(6300, 4750).webp({ lossless: true, effort: 0 }).toBuffer(),
    },
    { count: 12, isTaken: true, bytes: await largest(blank(8160, 6120).jpeg({ progressive: true })) },
    { count: 100, bytes: await noisyPhoto(1600) },
    { count: 100, bytes: Buffer.alloc(14e6), stalls: true },
  ];
}

// Does the same again and again until stop(), which gives how long each time took.
function keepDoing(work, pauseMs) {
  const times = [];
  let isRunning = true;
  const running = (async () => {
    while (isRunning) {
      const started = performance.now();
      await work();
      times.push(performance.now() - started);
      await sleep(pauseMs);
    }
  })();
  running.catch(() => {});
  return async function stop() {
    isRunning = false;
    await running;
    return times.toSorted((a, b) => a - b);
  };
}

export async function uploadFloods(stage) {
  const floods = await floodsOf();
  const mail = await startMailServer();
  stage.atEnd(mail.stop);
  const city = { CURRENCY: 'GBP', TIME_ZONE: 'Europe/London', CODES_PER_ADDRESS: '1000' };
  const server = await stage.server({ ...(await stage.database()), ...mail.env, ...city }, [
    GREENSTOOP,
    'serve',
  ]);

  const people = peopleOf(withMailedCodes(sendOverHttp(server.origin), mail));
  const [bystander, ...flooders] = await Promise.all(
    Array.from({ length: 1 + FLOODERS }, () => people.resident()),
  );
  await uploadPhoto(bystander);
  await capMemory(server, MOST_MEGABYTES * 1e6);
  let peak = 0;
  const stopWatching = keepDoing(async () => {
    peak = Math.max(peak, Math.round((await totalMemory(server)) / 1e6));
  }, 20);
  const stopReading = keepDoing(() => bystander.get('/home'), 25);
  const stopSigningIn = keepDoing(() => people.signIn(), 500);

  let turn = 0;
  function send({ bytes, stalls }) {
    const upload = beginUpload(server.origin, flooders[turn++ % FLOODERS].token, bytes);
    if (!stalls) return upload.finish();
    return sleep(STALL_MS).then(() => Promise.race([upload.outcome, 'stalled']).finally(upload.hangUp));
  }
  const outcomes = [];
  // Each alone, and then all at once.
  for (const round of [...floods.map((flood) => [flood]), floods]) {
    const sending = round.flatMap((flood) => Array.from({ length: flood.count }, () => send(flood)));
    outcomes.push(...(await Promise.all(sending)));
  }
  const [reads, signIns] = [await stopReading(), await stopSigningIn()];

  const unexpected = outcomes.filter((outcome) => !['200', 'stalled', ...REFUSALS].includes(outcome));
  assert.deepEqual(unexpected, []);
  for (const { bytes } of floods.filter(({ isTaken }) => isTaken))
    await bystander.post('/photos', photoForm(bytes));
  await stopWatching();
  assert.ok(peak < MOST_MEGABYTES, `the server took ${peak} MB`);

  const stored = outcomes.filter((outcome) => outcome === '200').length;
  const p99 = reads[Math.ceil(reads.length * 0.99) - 1];
  return (
    `${outcomes.length} uploads, ${stored} of them stored, in ${peak} MB; ` +
    `meanwhile Home's p99 was ${Math.round(p99)} ms, and the slowest whole sign-in ${Math.round(signIns.at(-1))} ms`
  );
}
