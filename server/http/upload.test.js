import { expect, onTestFinished, test, vi } from 'vitest';
import { SECOND } from '#core/durations.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { photoForm, samplePhoto } from '../testing/people.js';
import { beginUpload } from '../testing/uploads.js';

async function listeningCity() {
  const city = await testCity();
  const origin = await city.app.listen({ host: '127.0.0.1', port: 0 });
  function stall(person, bytes) {
    const upload = beginUpload(origin, person.token, Buffer.alloc(bytes));
    onTestFinished(upload.hangUp);
    return upload.outcome;
  }
  return { ...city, stall };
}

const upload = async (person) =>
  outcomeOf(await person.attempt.post('/photos', photoForm(await samplePhoto())));

test('large uploads past the budget are refused, and leave room for a small one', async () => {
  const city = await listeningCity();
  const [flooder, neighbour] = [await city.resident(), await city.resident()];
  const stalled = Array.from({ length: 4 }, () => city.stall(flooder, 14e6));
  expect([await Promise.race(stalled), await upload(neighbour)]).toEqual(['503 photos_busy', '200']);
});

test('one user has twelve uploads at a time, and those that stall are ended', async () => {
  const city = await listeningCity();
  const [flooder, neighbour] = [await city.resident(), await city.resident()];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  const stalled = Array.from({ length: 13 }, () => city.stall(flooder, 100));
  expect([await Promise.race(stalled), await upload(neighbour)]).toEqual(['429 too_many_uploads', '200']);

  vi.advanceTimersByTime(20 * SECOND);
  expect((await Promise.all(stalled)).filter((outcome) => outcome === '408 upload_stalled')).toHaveLength(12);
  expect(await upload(flooder)).toBe('200');
});
