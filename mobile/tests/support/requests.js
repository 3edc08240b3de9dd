import { HOUR } from '@greenstoop/core/durations.js';
import { people } from './app';

// A resident's request for tomorrow, and a provider who can see it.
export async function openRequest(asked) {
  const [resident, provider] = [await people.resident(), await people.provider({ name: 'Sample First' })];
  const now = Date.parse((await people.stranger.get('/config')).now);
  const window = (from, until) => ({
    windowStart: new Date(now + from * HOUR).toISOString(),
    windowEnd: new Date(now + until * HOUR).toISOString(),
  });
  const job = { category: 'cleaning', description: 'Two rooms', addressId: resident.address.id };
  const ask = (changes) => resident.post('/service-requests', { ...job, ...window(24, 36), ...changes });
  const { id } = await ask(asked);
  const path = `/service-requests/${id}`;
  return {
    ...{ resident, provider, window, ask, path, route: `/requests/${id}` },
    offer: (by, terms) =>
      by.post('/quotes', { requestId: id, priceMinor: 10_000, ...window(24, 26), ...terms }),
    pay: (quote) =>
      resident.post('/checkout', { quoteId: quote.id, version: quote.version, paymentMethod: 'card' }),
    quotes: async () => (await resident.get(`${path}/quotes`)).items,
  };
}
