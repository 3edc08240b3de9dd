// What people do in a drill. A household is { resident, collector, provider }, with the city's operator.
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '#core/durations.js';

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

const windowFrom = (minutes) => ({
  windowStart: new Date(Date.now() + minutes * MINUTE).toISOString(),
  windowEnd: new Date(Date.now() + minutes * MINUTE + 2 * HOUR).toISOString(),
});

// Takes the answer to a checkout or to an accepted extra. Gives the booking's id once the money has arrived.
async function paidFor({ resident, operator }, { id, status, method, amountMinor }) {
  if (status !== 'pending') return id;
  if (method === 'transfer') {
    await operator.post(`/admin/payments/${id}/received`, { amountMinor, reference: `BANK-${id}` });
  }
  // A charge that was cut short is pending until the sweep asks again.
  return waitFor('a payment', async () => (await resident.get(`/payments/${id}`)).bookingId);
}

// Gives the booking's id and its charge, { method, amountMinor }.
export async function bookCleaning(household, priceMinor, method) {
  const { resident, provider } = household;
  const window = windowFrom(60);
  const job = { category: 'cleaning', description: 'Clean the stairs', addressId: resident.address.id };
  const request = await resident.post('/service-requests', { ...job, ...window });
  const quote = await provider.post('/quotes', { requestId: request.id, priceMinor, ...window });
  const order = { quoteId: quote.id, version: quote.version, paymentMethod: method };
  const id = await paidFor(household, await resident.post('/checkout', order));
  return { id, charge: { method, amountMinor: quote.totalMinor } };
}

// Gives the start of the window that was agreed.
export async function moveBooking({ resident, provider }, id) {
  const proposal = await resident.post(`/bookings/${id}/proposals`, windowFrom(90));
  await provider.post(`/proposals/${proposal.id}/accept`);
  return Date.parse(proposal.windowStart);
}

// Gives its charge.
export async function addExtra(household, id, extraMinor, method) {
  const { resident, provider } = household;
  const extra = await provider.post(`/bookings/${id}/proposals`, { extraMinor, note: 'The landing too' });
  await paidFor(household, await resident.post(`/proposals/${extra.id}/accept`, { paymentMethod: method }));
  return { method, amountMinor: extra.totalMinor };
}
