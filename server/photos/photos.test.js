import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { limits } from '#core/limits.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { photoForm, samplePhoto, uploadPhoto } from '../testing/people.js';
import { attachPhoto, dailyUploads, deletePhoto } from './photos.js';

const solid = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

// A few bytes that claim to be a huge picture.
function pngClaiming(width, height, { bits = 8, interlace = 0 } = {}) {
  const word = (number) => Buffer.from(number.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, data) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), body, word(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(width), word(height), Buffer.from([bits, 2, 0, 0, interlace])])),
    chunk('IDAT', deflateSync(Buffer.alloc(100))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('a sideways JPEG with a GPS position comes back upright and without it', async () => {
  const resident = await (await testCity()).resident();
  const redOnTheLeft = await solid(60, 20, 'blue')
    .composite([{ input: await solid(30, 20, 'red').png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(redOnTheLeft).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const stored = sharp(await resident.get((await resident.post('/photos', photoForm(redOnTheLeft))).url));
  const { width, height, exif } = await stored.metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 60, exif: undefined });
  const [red, , blue] = await stored.raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test.each(['png', 'webp'])('a large %s is stored as a JPEG in two sizes', async (format) => {
  const resident = await (await testCity()).resident();
  const { url } = await resident.post(
    '/photos',
    photoForm(await solid(3200, 1600, 'green')[format]().toBuffer()),
  );
  expect(await sharp(await resident.get(url)).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
  expect(await sharp(await resident.get(`${url}?size=thumb`)).metadata()).toMatchObject({ width: 400 });
});

test.each([
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'unsupported_photo'],
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'unsupported_photo'],
  ['GIF', () => solid(9, 9, 'red').gif().toBuffer(), 'unsupported_photo'],
  ['half a JPEG', async () => (await samplePhoto()).subarray(0, 150), 'unsupported_photo'],
  ['nothing', () => Buffer.alloc(0), 'unsupported_photo'],
  ['2,500 megapixels', () => pngClaiming(50_000, 50_000), 'photo_too_large'],
  [
    'an interlaced PNG of 380 MB',
    () => pngClaiming(9000, 7000, { bits: 16, interlace: 1 }),
    'photo_too_large',
  ],
  [
    'an interlaced PNG of 155 MB',
    () => pngClaiming(4800, 3600, { bits: 16, interlace: 1 }),
    'photo_too_large',
  ],
  ['a strip of a million pixels', () => pngClaiming(1_000_000, 60), 'photo_too_large'],
  ['too many bytes', () => Buffer.alloc(limits.photoBytes + 1), 'file_too_large'],
])('%s named .jpg is refused with the cause', async (name, make, code) => {
  const resident = await (await testCity()).resident();
  const { status, body } = await resident.attempt.post('/photos', photoForm(await make()));
  expect([Math.floor(status / 100), body.code]).toEqual([4, code]);
});

test('a photo is private until it is an avatar, and goes when it is replaced or never used', async () => {
  const city = await testCity();
  const [ada, bob] = [await city.resident(), await city.resident()];
  const [avatar, unused] = [await uploadPhoto(ada), await uploadPhoto(ada)];
  const statusFor = async (person, photo) => (await person.attempt.get(photo.url)).status;

  expect(await statusFor(bob, avatar)).toBe(404);
  expect((await bob.attempt.patch('/me', { avatarPhotoId: avatar.id })).body.code).toBe('photo_unavailable');
  await ada.patch('/me', { avatarPhotoId: avatar.id });
  await city.advance(8 * 24 * 60);
  expect([await statusFor(bob, avatar), await statusFor(ada, unused)]).toEqual([200, 404]);

  await ada.patch('/me', { avatarPhotoId: null });
  expect(await statusFor(ada, avatar)).toBe(404);
});

test('a decoder that runs out of memory does not blame the photo', async () => {
  const resident = await (await testCity()).resident();
  const form = photoForm(await samplePhoto());
  const decoding = vi.spyOn(sharp.prototype, 'toBuffer');
  onTestFinished(() => decoding.mockRestore());
  decoding.mockRejectedValueOnce(new Error('VipsJpeg: Insufficient memory (case 4)'));
  expect(outcomeOf(await resident.attempt.post('/photos', form))).toBe('503 photos_busy');
});

test('a photo attached to many things is stored once, and lasts until the last of them goes', async () => {
  const city = await testCity();
  const resident = await city.resident();
  const uploaded = await uploadPhoto(resident);
  const bytes = await resident.get(uploaded.url);
  const storedBytes = async () =>
    Buffer.concat((await city.ctx.db.selectFrom('photos').select('full').execute()).map(({ full }) => full));

  const ids = [];
  for (const refId of ['a', 'b', 'c', 'd']) {
    const attach = (ctx) => attachPhoto(ctx, resident, ids.at(-1) ?? uploaded.id, { purpose: 'post', refId });
    ids.push(await city.inTransaction(attach));
  }
  while (ids.length) {
    expect(await storedBytes()).toEqual(bytes);
    for (const id of ids) expect(await resident.get(`/photos/${id}`)).toEqual(bytes);
    await city.inTransaction((ctx) => deletePhoto(ctx, ids.shift()));
  }
  expect(await storedBytes()).toHaveLength(0);
});

test("a deleted photo still counts among the day's 200", async () => {
  const city = await testCity();
  const resident = await city.resident();
  await city.inTransaction(async (ctx) => {
    for (let count = 0; count < 199; count++) await dailyUploads.spend(ctx, resident.id);
  });
  await deletePhoto(city.ctx, (await uploadPhoto(resident)).id);
  await expect(uploadPhoto(resident)).rejects.toThrow('too_many_photos');
});

test('a heavy photo is decoded apart, and comes out as a light one does', async () => {
  const resident = await (await testCity()).resident();
  const sideways = await solid(2400, 1800, 'red')
    .jpeg({ progressive: true })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { url } = await resident.post('/photos', photoForm(sideways));
  const { width, height, exif } = await sharp(await resident.get(url)).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);

  const cutShort = photoForm(sideways.subarray(0, sideways.length / 2));
  expect(outcomeOf(await resident.attempt.post('/photos', cutShort))).toBe('422 unsupported_photo');
});
