import { expect, test } from 'vitest';
import { movePin } from '#core/geo.js';
import { rankQuotes } from '#core/ranking.js';
import { changeSettings } from '../city/settings.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { quotedRequest } from '../testing/services.js';

const inboxOf = async (provider) => (await provider.get('/service-requests/inbox')).items;
const away = (northKm, eastKm = 0) => movePin(TEST_PIN, { northKm, eastKm });

test('check 7: only approved providers in the category and radius see a request or can quote', async () => {
  const city = await testCity();
  const pending = await city.provider({ isApproved: false });
  const outsiders = [
    await city.provider({ categories: ['plumbing'] }),
    await city.provider(away(11)),
    await city.provider(away(9, 9)),
  ];
  const { provider, request, terms } = await quotedRequest(city);

  expect(request.providerCount).toBe(2);
  expect(await inboxOf(provider)).toMatchObject([{ id: request.id, myQuote: { priceMinor: 10_000 } }]);
  expect(await inboxOf(pending)).toEqual([]);
  expect(outcomeOf(await pending.attempt.post('/quotes', terms()))).toBe('403 account_pending');
  for (const outsider of outsiders) {
    expect(await inboxOf(outsider)).toEqual([]);
    expect((await outsider.attempt.get(`/service-requests/${request.id}`)).status).toBe(404);
    expect((await outsider.attempt.post('/quotes', terms())).status).toBe(404);
  }
});

test('a resident who waits for few providers sees one join', async () => {
  const city = await testCity();
  const { resident, ask } = await quotedRequest(city);
  const { id, providerCount } = await ask();
  await city.provider();
  expect((await resident.get(`/service-requests/${id}`)).providerCount).toBe(providerCount + 1);
});

test('inbox pages are full although requests beyond the radius lie between', async () => {
  const city = await testCity();
  const { provider, resident, request, ask } = await quotedRequest(city);
  const corner = await resident.post('/addresses', { label: 'Far', line: '2 Far Road', ...away(9, 9) });
  const wanted = [request.id];
  for (let round = 0; round < 3; round++) {
    await ask({ addressId: corner.id });
    wanted.unshift((await ask()).id);
  }
  const first = await provider.get('/service-requests/inbox?limit=3');
  const second = await provider.get(`/service-requests/inbox?limit=3&cursor=${first.nextCursor}`);
  expect([first, second].map(({ items }) => items.map(({ id }) => id))).toEqual([
    wanted.slice(0, 3),
    [request.id],
  ]);
});

test('a provider sees no address, resident or rival, and photos only while bidding', async () => {
  const city = await testCity();
  const { provider, rival, resident, rivalQuote, request, ask } = await quotedRequest(city);
  const seen = JSON.stringify([
    await inboxOf(provider),
    await provider.get(`/service-requests/${request.id}`),
  ]);
  for (const secret of ['Test Street', TEST_PIN.lat, resident.id, rival.id, rivalQuote.id]) {
    expect(seen).not.toContain(String(secret));
  }
  expect((await provider.attempt.get(`/service-requests/${request.id}/quotes`)).status).toBe(403);
  expect((await provider.attempt.post(`/quotes/${rivalQuote.id}/withdraw`)).status).toBe(404);
  const neighbour = await city.resident();
  for (const path of [`/service-requests/${request.id}/quotes`, `/quotes/${rivalQuote.id}`]) {
    expect((await neighbour.attempt.get(path)).status).toBe(404);
  }

  const { id, photoUrls } = await ask({ photoIds: [(await uploadPhoto(resident)).id] });
  expect((await provider.attempt.get(photoUrls[0])).status).toBe(200);
  expect((await neighbour.attempt.get(photoUrls[0])).status).toBe(404);
  await resident.post(`/service-requests/${id}/cancel`);
  expect((await provider.attempt.get(photoUrls[0])).status).toBe(404);
  expect((await resident.post(`/service-requests/${id}/repost`)).photoUrls).toHaveLength(1);
});

test('a window that cannot be used is refused with its cause', async () => {
  const { resident, provider, job, terms, window } = await quotedRequest(await testCity());
  const causes = { backwards: [5, 4], passed: [-3, -1], too_long: [1, 400], too_far: [5000, 5001] };
  for (const [cause, hours] of Object.entries(causes)) {
    const refusals = [
      await resident.attempt.post('/service-requests', { ...job, ...window(...hours) }),
      await provider.attempt.post('/quotes', terms(window(...hours))),
    ];
    expect(refusals.map(outcomeOf)).toEqual(Array(2).fill(`422 window_${cause}`));
  }
});

test('quotes come ranked as one list, in any of the four sorts', async () => {
  const city = await testCity();
  const { request, quote, rivalQuote, rival, offer, quotes, window } = await quotedRequest(city);
  await offer(rival, { priceMinor: 12_000, ...window(2, 4) });
  const listed = await quotes();
  expect(listed).toEqual(rankQuotes(listed, request));
  expect(listed).toMatchObject([
    { id: quote.id, tags: ['best', 'price'], providerName: 'Sample provider', totalMinor: 11_880 },
    { id: rivalQuote.id, tags: ['soonest'], fit: { kind: 'early' }, backgroundCheckedAt: '2027-03-01' },
  ]);
  expect((await quotes('?sort=soonest'))[0].id).toBe(rivalQuote.id);
  expect(quote.id).toMatch(/^.{14}4/);
});

test('a provider has one quote: it is revised, withdrawn and sent again under the same id', async () => {
  const city = await testCity();
  const { resident, provider, request, quote, offer, quotes, window } = await quotedRequest(city);
  await changeSettings(city.ctx, { platformFeeBasisPoints: 2000 });
  expect((await quotes())[0]).toMatchObject({ id: quote.id, feeMinor: 1000 });

  const revised = await offer(provider, { priceMinor: 9000 });
  expect(revised).toMatchObject({ id: quote.id, version: 2, feeMinor: 1800 });
  expect(await offer(provider, { priceMinor: 9000 })).toEqual(revised);

  await provider.post(`/quotes/${quote.id}/withdraw`);
  expect(await quotes()).toHaveLength(1);
  expect((await provider.get('/service-requests/quoted?scope=active')).items).toEqual([]);
  const again = await offer(provider, window(-5, 2));
  expect(again).toMatchObject({ id: quote.id, version: 3, status: 'sent', windowStart: city.inMinutes(0) });
  expect(await noticeTypes(resident)).toEqual(
    ['received', 'withdrawn', 'revised', 'received', 'received'].map((event) => `quote_${event}`),
  );
  expect(await resident.get(`/service-requests/${request.id}`)).toMatchObject({ quoteCount: 2 });
});

test('a request expires after 72 h, and is reposted once, for the same hours across a clock change', async () => {
  const city = await testCity({ now: '2027-03-11T15:00:00Z' });
  const { resident, provider, request, terms, quotes, window } = await quotedRequest(city);
  const path = `/service-requests/${request.id}`;
  expect(outcomeOf(await resident.attempt.post(`${path}/repost`))).toBe('409 request_still_open');
  await city.advance(72 * 60 - 1);
  expect((await resident.get(path)).status).toBe('open');
  await city.advance(1);

  expect((await resident.get(path)).status).toBe('expired');
  expect((await quotes()).map(({ status }) => status)).toEqual(['declined', 'declined']);
  expect(await inboxOf(provider)).toEqual([]);
  expect(outcomeOf(await provider.attempt.post('/quotes', terms(window(80, 82))))).toBe(
    '409 request_expired',
  );

  const repost = await resident.post(`${path}/repost`);
  expect(repost).toMatchObject({ status: 'open', windowStart: '2027-03-14T10:00:00-04:00', quoteCount: 0 });
  expect((await resident.attempt.post(`${path}/repost`)).body).toMatchObject({ requestId: repost.id });
  const listed = async (scope) => (await resident.get(`/service-requests?scope=${scope}`)).items;
  expect(await listed('active')).toMatchObject([{ id: repost.id }]);
  expect(await listed('past')).toMatchObject([{ id: request.id, repostId: repost.id }]);
});
