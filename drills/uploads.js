import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { sendOverHttp } from '../server/testing/client.js';
import { GREENSTOOP } from '../server/testing/command.js';
import { startMailServer, withMailedCodes } from '../server/testing/mail-server.js';
import { noisyPhoto, peopleOf, photoForm } from '../server/testing/people.js';
import { beginUpload } from '../server/testing/uploads.js';
import { limitProcess, peakMegabytes } from './process-limits.js';

const MOST_MEGABYTES = 600;
const FLOODERS = 10;
const STALL_MS = 3000;
const REFUSALS = ['503 photos_busy', '422 photo_too_large', '429 too_many_uploads'];

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

const interlacedPng = (width, height) =>
  blank(width, height).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer();

// The heaviest of each kind that is taken, and some that are not.
async function floodsOf() {
  const floods = [
    { count: 12, bytes: await blank(9000, 7000).jpeg({ progressive: true }).toBuffer() },
    { count: 16, bytes: await interlacedPng(9000, 7000) },
    { count: 16, bytes: await interlacedPng(6600, 5000) },
    { count: 12, bytes: await blank(7200, 5500).webp({ lossless: true, effort: 0 }).toBuffer() },
    { count: 100, bytes: await noisyPhoto(1600) },
    { count: 100, bytes: Buffer.alloc(14e6), stalls: true },
  ];
  return [...floods.map((flood) => [flood]), floods];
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
  const rounds = await floodsOf();
  const mail = await startMailServer();
  stage.atEnd(mail.stop);
  const city = { CURRENCY: 'GBP', TIME_ZONE: 'Europe/London', CODES_PER_ADDRESS: '1000' };
  const server = await stage.server({ ...(await stage.database()), ...mail.env, ...city }, [
    GREENSTOOP,
    'serve',
  ]);
  await limitProcess(server, 'data', MOST_MEGABYTES * 1e6);

  const people = peopleOf(withMailedCodes(sendOverHttp(server.origin), mail));
  const [bystander, ...flooders] = await Promise.all(
    Array.from({ length: 1 + FLOODERS }, () => people.resident()),
  );
  const stopReading = keepDoing(() => bystander.get('/home'), 25);
  const stopSigningIn = keepDoing(() => people.signIn(), 500);

  let turn = 0;
  function send({ bytes, stalls }) {
    const upload = beginUpload(server.origin, flooders[turn++ % FLOODERS].token, bytes);
    if (!stalls) return upload.finish();
    return sleep(STALL_MS).then(() => Promise.race([upload.outcome, 'stalled']).finally(upload.hangUp));
  }
  const outcomes = [];
  for (const floods of rounds) {
    const sending = floods.flatMap((flood) => Array.from({ length: flood.count }, () => send(flood)));
    outcomes.push(...(await Promise.all(sending)));
  }
  const [reads, signIns] = [await stopReading(), await stopSigningIn()];

  const unexpected = outcomes.filter((outcome) => !['200', 'stalled', ...REFUSALS].includes(outcome));
  assert.deepEqual(unexpected, []);
  for (const { bytes } of [rounds[0][0], rounds[2][0], rounds[3][0]])
    await bystander.post('/photos', photoForm(bytes));
  const peak = await peakMegabytes(server);
  assert.ok(peak < MOST_MEGABYTES, `the server took ${peak} MB`);

  const stored = outcomes.filter((outcome) => outcome === '200').length;
  const p99 = reads[Math.ceil(reads.length * 0.99) - 1];
  return (
    `${outcomes.length} uploads, ${stored} of them stored, in ${peak} MB; ` +
    `meanwhile Home's p99 was ${Math.round(p99)} ms, and the slowest whole sign-in ${Math.round(signIns.at(-1))} ms`
  );
}
