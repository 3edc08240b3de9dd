import { expect, test } from 'vitest';
import { MAX_PROPOSALS } from '#core/booking-states.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import {
  allowTransfers,
  bookedJob,
  cashOf,
  openCaseKinds,
  proposeExtra,
  quotedRequest,
  receiveTransfer,
  settleCaseOf,
  statementOf,
} from '../testing/services.js';
import { PAYOUT_ACCOUNT } from '../testing/wallets.js';

const HOURS = 60;
const tried = async (person, path, body) => outcomeOf(await person.attempt.post(path, body));

const eventsOf = async ({ provider, request }) =>
  (await provider.get(`/service-requests/${request.id}/messages`)).items.map(({ event }) => event.type);

test.each([
  ['resident', 'provider'],
  ['provider', 'resident'],
])(
  'the %s proposes a new window and the %s accepts: the money stays and the deadlines move',
  async (one, other) => {
    const city = await testCity();
    const scene = await bookedJob(city);
    const { path, provider } = scene;
    const { id } = await scene[one].post(`${path}/proposals`, scene.window(240, 242));
    expect(await noticeTypes(scene[other])).toContain('proposal_made');
    expect(await tried(scene[one], `/proposals/${id}/accept`)).toBe('403 own_proposal');
    expect(await tried(scene.rival, `/proposals/${id}/accept`)).toBe('404 not_found');

    expect(await scene[other].post(`/proposals/${id}/accept`)).toMatchObject({
      status: 'confirmed',
      amountMinor: 11_880,
      windowStart: city.inMinutes(240 * HOURS),
      startableAt: city.inMinutes(238 * HOURS),
    });
    expect(await eventsOf(scene)).toEqual(['window_accepted', 'window_proposed', 'booking_confirmed']);
    await city.advance(237 * HOURS);
    expect(await openCaseKinds(city)).toEqual([]);
    expect(await tried(provider, `${path}/start`)).toBe('422 too_early_to_start');
    expect((await scene.resident.post(`${path}/cancel`)).noShow).toBeNull();
  },
);

test.each([
  ['declined', ({ provider }, id) => provider.post(`/proposals/${id}/decline`)],
  ['declined', ({ provider, path, window }) => provider.post(`${path}/proposals`, window(60, 62))],
  ['withdrawn', ({ resident }, id) => resident.post(`/proposals/${id}/withdraw`)],
  ['lapsed', ({ city }) => city.advance(24 * HOURS)],
  [
    'lapsed',
    ({ city, provider, path }) => city.advance(22 * HOURS).then(() => provider.post(`${path}/start`)),
  ],
])('a window that is %s leaves the booked one standing (%#)', async (status, end) => {
  const city = await testCity();
  const scene = await bookedJob(city);
  const { resident, provider, booking, path } = scene;
  const { id } = await resident.post(`${path}/proposals`, scene.window(48, 50));
  await end({ ...scene, city }, id);
  expect(await tried(provider, `/proposals/${id}/accept`)).toBe('409 proposal_closed');
  const { windowStart, proposals } = await resident.get(path);
  expect([windowStart, proposals[0].status]).toEqual([booking.windowStart, status]);
});

test('a window that clashes with another job is refused, when proposed and when accepted', async () => {
  const { resident, provider, path, ask, offer, pay, window } = await bookedJob(await testCity());
  const wanted = window(48, 48.5);
  const { id } = await resident.post(`${path}/proposals`, wanted);
  await pay(await offer(provider, { requestId: (await ask()).id, ...wanted }));
  expect(await tried(provider, `/proposals/${id}/accept`)).toBe('409 provider_busy');
  expect(await tried(provider, `${path}/proposals`, wanted)).toBe('409 provider_busy');
});

test('a proposal that makes no sense is refused with its cause', async () => {
  const { resident, provider, ask, offer, pay, window } = await quotedRequest(await testCity());
  const { id: requestId } = await ask({ tasks: ['Clean the oven', 'Windows'] });
  const path = `/bookings/${(await pay(await offer(provider, { requestId, leftOutTasks: [1] }))).body.id}/proposals`;
  const extra = { extraMinor: 500, note: 'Windows' };
  expect(await tried(resident, path, extra)).toBe('403 extra_is_providers');
  expect(await tried(resident, path, window(24, 26))).toBe('422 window_unchanged');
  expect(await tried(resident, path, window(-3, -1))).toBe('422 window_passed');
  for (const malformed of [{}, { extraMinor: 500 }, { ...extra, ...window(48, 50) }])
    expect(await tried(provider, path, malformed)).toMatch(/^400/);
  expect(await tried(provider, path, { ...extra, note: 'clean the OVEN.' })).toBe('422 task_already_paid');
  expect(await tried(provider, path, extra)).toBe('200');
  expect(await tried(provider, path, extra)).toBe('409 extra_unanswered');
  for (let count = 0; count < MAX_PROPOSALS; count++) await resident.post(path, window(48, 50));
  expect(await tried(resident, path, window(48, 50))).toBe('429 too_many_proposals');
  expect(await tried(provider, path, window(50, 52))).toBe('200');
});

test('an extra is shown all in, charged once however often it is accepted, and released with the rest', async () => {
  const city = await testCity();
  const scene = await bookedJob(city, 'in_progress');
  const { resident, provider, path } = scene;
  const extra = await proposeExtra(scene, null, 525);
  expect(extra).toMatchObject({ extraMinor: 525, feeMinor: 53, taxMinor: 46, totalMinor: 624 });
  const accept = () => tried(resident, `/proposals/${extra.id}/accept`, { paymentMethod: 'card' });
  await city.setGateway({ payments: 'fail' });
  expect(await accept()).toBe('422 payment_failed');
  await city.setGateway({ payments: 'succeed' });
  expect(await Promise.all([accept(), accept(), accept()])).toContain('200');
  expect(await resident.get(path)).toMatchObject({
    amountMinor: 12_504,
    priceMinor: 10_525,
    extraMinor: 525,
  });
  expect(await statementOf(resident)).toEqual(['service_payment -624 done', 'service_payment -11880 done']);

  await provider.post(`${path}/complete`);
  await resident.post(`${path}/release`);
  expect(await cashOf(provider)).toBe(10_525);
});

test('the profile says how often a fixed price was the final one', async () => {
  const scene = await quotedRequest(await testCity());
  const { resident, provider, ask, offer, pay, window } = scene;
  for (const [kind, paymentMethod] of [
    ['fixed', 'card'],
    ['fixed', null],
    ['visit', 'card'],
  ]) {
    const { body } = await pay(await offer(provider, { requestId: (await ask()).id, kind, ...window(1, 2) }));
    const path = `/bookings/${body.id}`;
    await proposeExtra({ ...scene, path }, paymentMethod);
    for (const step of ['start', 'complete']) await provider.post(`${path}/${step}`);
    await resident.post(`${path}/release`);
  }
  expect(await resident.get(`/providers/${provider.id}`)).toMatchObject({
    jobsDone: 3,
    fixedJobs: 2,
    fixedJobsKept: 1,
  });
});

test.each([
  ['refund', undefined, [11_880, 5940]],
  ['split', { providerMinor: 3750 }, [8910, 4455]],
])(
  "the operator's %s covers every charge, each the way that it came",
  async (action, input, [card, bank]) => {
    const city = await testCity();
    await allowTransfers(city);
    const scene = await bookedJob(city, 'in_progress');
    const { resident, path } = scene;
    await resident.put('/wallet/payout-account', PAYOUT_ACCOUNT);
    await receiveTransfer(city, (await proposeExtra(scene, 'transfer')).paid);
    await resident.post(`${path}/dispute`, { reason: 'Left early' });
    await settleCaseOf(city, 'booking_disputed', action, input);

    expect(await resident.get(path)).toMatchObject({ refundedMinor: card + bank, refundStatus: 'pending' });
    expect((await statementOf(resident)).slice(0, 2)).toEqual([
      `refund ${bank} pending`,
      `refund ${card} done`,
    ]);
    expect((await (await city.operator()).get('/admin/payouts')).items).toMatchObject([
      { kind: 'refund', amountMinor: bank, ...PAYOUT_ACCOUNT },
    ]);
  },
);

test('a card payment for an extra that succeeds after the booking was cancelled is refunded', async () => {
  const city = await testCity();
  const scene = await bookedJob(city);
  await city.setGateway({ payments: 'pending' });
  const { id, paid } = await proposeExtra(scene, 'card');
  expect(await tried(scene.provider, `/proposals/${id}/withdraw`)).toBe('409 extra_being_paid');
  await scene.provider.post(`${scene.path}/cancel`);
  await city.setGateway({ payments: 'succeed' });
  expect(await scene.resident.get(`/payments/${paid.id}`)).toMatchObject({
    status: 'refunded',
    reason: 'proposal_closed',
  });
  expect(await statementOf(scene.resident)).toContain('refund 5940 done');
});

test.each([
  ['arrives', (city, scene, paid) => receiveTransfer(city, paid), 15_000],
  ['is cancelled', (city, { resident }, paid) => resident.post(`/payments/${paid.id}/cancel`), 10_000],
  ['lapses', (city) => city.advance(HOURS), 10_000],
])("the release waits until an extra's transfer %s", async (_, end, earnedMinor) => {
  const city = await testCity();
  await allowTransfers(city);
  const scene = await bookedJob(city, 'completed');
  await city.advance(40 * HOURS);
  const { paid } = await proposeExtra(scene, 'transfer');
  expect(paid).toMatchObject({ status: 'pending', expiresAt: city.inMinutes(24 * HOURS) });
  expect(await tried(scene.resident, `${scene.path}/release`)).toBe('409 extra_unpaid');
  await city.advance(23 * HOURS);
  expect(await cashOf(scene.provider)).toBe(0);

  await end(city, scene, paid);
  await city.advance(1);
  expect(await cashOf(scene.provider)).toBe(earnedMinor);
});
