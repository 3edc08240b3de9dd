// The check can fail: each test breaks the bundle in a way that Jest or a browser would let through.
import { expect, test } from 'vitest';
import { quotedRequest } from '#server/testing/services.js';
import { openApp, people } from './support/city.js';

test.each([
  ['toSorted, which Hermes lacks', /\.sort\(/g, '.toSorted(', /undefined is not a function/],
  ['an icon that the release leaves out', /"arrow-left":\d+,/, '', /An icon is missing/],
  ['text outside Text', /\.screen,children:\[/, '$&"stray",', /Text outside <Text>/],
])('%s', async (_, right, wrong, complaint) => {
  const { resident, request } = await quotedRequest(people);
  const edit = (bundle) => bundle.replace(right, wrong);
  const phone = await openApp('android', resident, `/requests/${request.id}`, { edit });
  await expect(phone.see('Cheapest')).rejects.toThrow(complaint);
});
