import { expect, test, vi } from 'vitest';
import { testCity } from '../testing/city.js';

test('health is 503 while the database does not answer', async () => {
  const { ctx, stranger } = await testCity();
  vi.spyOn(ctx.db.getExecutor(), 'executeQuery').mockRejectedValueOnce(new Error('Connection refused'));
  expect(await stranger.attempt.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'database_down' },
  });
  expect(await stranger.get('/health')).toEqual({ ok: true });
});
