import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { testCity } from '../testing/city.js';
import { apiClient, sendInProcess } from '../testing/client.js';
import { pageOf } from './answers.js';
import { buildApp } from './app.js';

test('a field that the schema does not declare leaves in no read, write or replay', async () => {
  const { ctx, resident } = await testCity();
  const rows = () => ({ items: [{ name: 'Ada', phone: '+447400123456' }], nextCursor: null, code: '123456' });
  const leaky = {
    url: '/rows',
    access: 'account',
    answer: pageOf(z.object({ name: z.string() })),
    handle: rows,
  };
  const routes = [
    { method: 'GET', ...leaky },
    { method: 'POST', ...leaky },
    { method: 'PUT', finish: rows, ...leaky },
  ];
  const app = buildApp({ ...ctx, features: { ...ctx.features, routes } });
  onTestFinished(() => app.close());

  const caller = apiClient(sendInProcess(app), (await resident()).token);
  for (const verb of ['get', 'post', 'post', 'put', 'put']) {
    const answer = await caller[verb]('/rows', undefined, { 'idempotency-key': verb });
    expect(answer).toEqual({ items: [{ name: 'Ada' }], nextCursor: null });
  }
});
