// A resident whose every name, address and note is as long as the server allows, with prices to match.
import { limits } from '#core/limits.js';
import { collectionOf, pickupAt } from '#server/testing/pickups.js';
import { quotedRequest } from '#server/testing/services.js';

const filled = (words) => (length) => `${words} `.repeat(length).slice(0, length).trim();
export const latin = filled('Sample Wolfeschlegelsteinhausenbergerdorff Housekeeping and Maintenance');
export const arabic = filled('مؤسسة تجريبية لأعمال التنظيف والصيانة المنزلية');

const HEAVY = { plastic_pet: 123.45, cardboard: 88.88, aluminium: 12.5, ewaste: 0.05 };

export async function longNames(people, { contact, words = latin } = {}) {
  const address = {
    label: words(limits.addressLabel),
    line: words(limits.addressLine),
    ...Object.fromEntries(['floor', 'gate', 'landmark'].map((note) => [note, words(limits.accessNote)])),
  };
  const scene = await quotedRequest(people, {
    residentOptions: { contact, name: words(limits.name), address },
    providerOptions: { name: latin(limits.name) },
  });
  const { resident, provider, ask, offer, pay, window } = scene;
  const firm = await people.provider({ name: arabic(limits.name) });
  const collector = await people.collector({ name: words(limits.name) });

  const job = { description: words(limits.description) };
  const quoteOn = ({ id }, by, terms) =>
    offer(by, { requestId: id, priceMinor: 123_456_789, note: words(limits.note), ...terms });
  const request = await ask(job);
  const quote = await quoteOn(request, provider);
  await quoteOn(request, firm, { priceMinor: 98_765_432, note: arabic(limits.note), ...window(47, 70) });
  await quoteOn(request, scene.rival, { priceMinor: 4_567_890, ...window(27, 30) });
  const booking = (await pay(await quoteOn(await ask(job), provider))).body;

  const estItems = Object.entries(HEAVY).map(([materialCode, kg]) => ({ materialCode, kg }));
  const booked = { estItems, note: words(limits.note) };
  const collected = await pickupAt('arrived', resident, collector, booked);
  await collector.post('/collections', collectionOf(collected, HEAVY));
  const coming = await pickupAt('en_route', resident, collector, booked);
  await resident.post('/posts', { text: words(limits.post), includeImpact: true });

  return { ...scene, collector, request, quote, booking, collected, coming, quoteOn, booked, job };
}
