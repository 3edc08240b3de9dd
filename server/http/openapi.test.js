import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

test('the OpenAPI document describes every route, with what it takes and gives', async () => {
  const city = await testCity();
  const { paths } = await city.stranger.get('/openapi.json');

  for (const { method, url, summary } of city.ctx.features.routes) {
    expect(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
  const { parameters, requestBody, responses } = paths['/collections'].post;
  expect(parameters).toMatchObject([{ in: 'header', name: 'Idempotency-Key' }]);
  expect(requestBody.content['application/json'].schema.required).toEqual(['pickupId', 'code', 'items']);
  expect(responses[200].content['application/json'].schema.properties).toHaveProperty('status');
  expect(paths['/photos'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
});
