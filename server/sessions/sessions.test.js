import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

test('reads work while a sign-in cannot be renewed, as on a full disk', async () => {
  const city = await testCity();
  const resident = await city.resident();
  await city.advance(24 * 60);
  for (const statement of city.ctx.dialect.appendOnly('sessions'))
    await sql.raw(statement).execute(city.ctx.db);

  expect(await resident.get('/me')).toMatchObject({ id: resident.id });
});
