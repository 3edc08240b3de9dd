import { HOUR } from '#core/durations.js';

// A resident's open request for tomorrow and two providers' quotes on it, with shorthands for what follows.
// `people` is a test city, or peopleOf() a running server.
export async function quotedRequest(people, { residentOptions, providerOptions } = {}) {
  const now = Date.parse((await people.stranger.get('/config')).now);
  const window = (from, until) => ({
    windowStart: new Date(now + from * HOUR).toISOString(),
    windowEnd: new Date(now + until * HOUR).toISOString(),
  });
  const resident = await people.resident(residentOptions);
  const [provider, rival] = [await people.provider(providerOptions), await people.provider()];

  const job = { category: 'cleaning', description: 'Two rooms', addressId: resident.address.id };
  const ask = (changes) => resident.post('/service-requests', { ...job, ...window(24, 28), ...changes });
  const request = await ask();
  const terms = (changes) => ({ requestId: request.id, priceMinor: 10_000, ...window(24, 26), ...changes });
  const offer = (by, changes) => by.post('/quotes', terms(changes));
  const pay = ({ id, version }, headers) =>
    resident.attempt.post('/checkout', { quoteId: id, version, paymentMethod: 'card' }, headers);
  const hold = ({ id, version }) =>
    resident.attempt.post('/checkout', { quoteId: id, version, paymentMethod: 'transfer' });

  return {
    ...{ resident, provider, rival, request, job, window, ask, terms, offer, pay, hold },
    quote: await offer(provider),
    rivalQuote: await offer(rival, { priceMinor: 12_000 }),
    quotes: async (query = '') =>
      (await resident.get(`/service-requests/${request.id}/quotes${query}`)).items,
  };
}

// The same, with the first quote paid for and the job taken as far as `status`.
export async function bookedJob(people, status = 'confirmed', options) {
  const scene = await quotedRequest(people, options);
  const path = `/bookings/${(await scene.pay(scene.quote)).body.id}`;
  if (status !== 'confirmed') {
    await people.advance(24 * 60);
    await scene.provider.post(`${path}/start`);
  }
  if (status === 'completed') await scene.provider.post(`${path}/complete`);
  return { ...scene, path, booking: await scene.resident.get(path) };
}

export const TRANSFER_INSTRUCTIONS = 'Sample Bank, account 0001 2345 6789';

export const allowTransfers = async (people) =>
  (await people.operator()).patch('/admin/settings', { transferInstructions: TRANSFER_INSTRUCTIONS });

// The operator records that this much has arrived for a payment.
export const receiveTransfer = async (people, { id, amountMinor }, credit) =>
  (await people.operator()).attempt.post(`/admin/payments/${id}/received`, {
    amountMinor,
    reference: 'BANK-1',
    ...credit,
  });

// The provider of a bookedJob proposes an extra. With a method, the resident accepts it, which gives `paid`.
export async function proposeExtra({ resident, provider, path }, paymentMethod, extraMinor = 5000) {
  const proposal = await provider.post(`${path}/proposals`, { extraMinor, note: 'The balcony too' });
  const paid = paymentMethod && (await resident.post(`/proposals/${proposal.id}/accept`, { paymentMethod }));
  return { ...proposal, paid };
}

export const cashOf = async (person) => (await person.get('/wallet')).cashBalanceMinor;

export const statementOf = async (person) =>
  (await person.get('/wallet/transactions')).items.map(
    (txn) => `${txn.type} ${txn.amountMinor} ${txn.status}`,
  );

// Settles the one open case of this kind.
export async function settleCaseOf(people, kind, action, input) {
  const operator = await people.operator();
  const { id } = (await operator.get('/admin/cases')).items.find((found) => found.kind === kind);
  await operator.get(`/admin/cases/${id}`);
  return operator.attempt.post(`/admin/cases/${id}/settle`, { action, input, note: 'Heard both sides' });
}

export const openCaseKinds = async (people) =>
  (await (await people.operator()).get('/admin/cases')).items.map(({ kind }) => kind);
