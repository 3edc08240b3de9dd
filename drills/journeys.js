// What people do in a drill. A household is { resident, collector, provider }.
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '#core/durations.js';

const POLL_MS = 20;
const PATIENCE_MS = 60_000;

// Gives the first truthy result of look().
export async function waitFor(what, look) {
  for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(POLL_MS)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export async function collectAluminium({ resident, collector }, kg) {
  const { id: addressId, lat, lng } = resident.address;
  const estItems = [{ materialCode: 'aluminium', kg }];
  const { id, handoverCode } = await resident.post('/pickups', { addressId, mode: 'now', estItems });
  await collector.post(`/pickups/${id}/accept`);
  await collector.post(`/pickups/${id}/en-route`, { lat, lng });
  await collector.post(`/pickups/${id}/arrive`);
  const items = [{ materialCode: 'aluminium', verifiedKg: kg }];
  await collector.post('/collections', { pickupId: id, code: handoverCode, items });
  return id;
}

// Gives the quote that was accepted and the booking's id.
export async function bookCleaning({ resident, provider }, priceMinor) {
  const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
  const window = { windowStart: inHours(1), windowEnd: inHours(3) };
  const job = { category: 'cleaning', description: 'Clean the stairs', addressId: resident.address.id };
  const request = await resident.post('/service-requests', { ...job, ...window });
  const quote = await provider.post('/quotes', { requestId: request.id, priceMinor, ...window });
  const { id } = await resident.post('/checkout', {
    quoteId: quote.id,
    version: quote.version,
    paymentMethod: 'card',
  });
  // A charge that was cut short is pending until the sweep asks again.
  const bookingId = await waitFor('a payment', async () => (await resident.get(`/payments/${id}`)).bookingId);
  return { quote, bookingId };
}
