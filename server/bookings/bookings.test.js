import { expect, test } from 'vitest';
import { HOUR } from '#core/durations.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { auditLedger } from '../ledger/audit.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { bookedJob, cashOf, openCaseKinds, settleCaseOf, statementOf } from '../testing/services.js';

const DAYS = 24 * 60;
const ISSUE = { reason: 'The oven was not touched' };

test('check 9: 48 h after completion the money is released to the provider, once', async () => {
  const city = await testCity();
  const { resident, provider, path, booking } = await bookedJob(city, 'completed');
  expect(booking).toMatchObject({
    releaseAt: city.inMinutes(2 * DAYS),
    actions: ['release', 'dispute', 'review'],
  });
  await city.advance(2 * DAYS - 1);
  expect(await cashOf(provider)).toBe(0);
  await city.advance(1);
  expect(await resident.get(path)).toMatchObject({ status: 'released', closedBy: 'deadline' });
  expect(outcomeOf(await resident.attempt.post(`${path}/release`))).toBe('409 booking_changed');
  expect(await statementOf(provider)).toEqual(['service_earning 10000 done']);
});

test('steps come in order, from the right party, and no earlier than 2 h before the window', async () => {
  const city = await testCity();
  const { resident, provider, rival, path } = await bookedJob(city);
  const tried = async (person, step) => outcomeOf(await person.attempt.post(`${path}/${step}`, ISSUE));
  expect(await tried(resident, 'start')).toBe('403 wrong_role');
  expect(await tried(rival, 'cancel')).toBe('404 not_found');
  expect(await tried(provider, 'complete')).toBe('409 booking_changed');
  expect(await tried(resident, 'dispute')).toBe('409 booking_changed');
  await city.advance(22 * 60 - 1);
  expect(await tried(provider, 'start')).toBe('422 too_early_to_start');
  await city.advance(1);
  await provider.post(`${path}/start`);
  expect(await tried(resident, 'cancel')).toBe('409 booking_changed');
  await provider.post(`${path}/complete`);
  expect((await resident.post(`${path}/release`)).status).toBe('released');
  expect(await cashOf(provider)).toBe(10_000);
});

test('the provider has the address and phone number only until the job is done', async () => {
  const city = await testCity();
  const residentOptions = { contact: '+447400123456' };
  const { provider, path, ask } = await bookedJob(city, 'in_progress', { residentOptions });
  expect(await provider.get(path)).toMatchObject({
    address: { line: '1 Test Street' },
    resident: { phone: '+447400123456' },
  });
  const another = `/service-requests/${(await ask()).id}`;
  expect((await provider.get(another)).bookedWindows).toHaveLength(1);
  expect(await provider.post(`${path}/complete`)).toMatchObject({ address: null, resident: { phone: null } });
  expect((await provider.get(another)).bookedWindows).toEqual([]);
});

test.each([
  ['release', undefined, { status: 'released', earnedMinor: 10_000, refundedMinor: 0 }],
  ['refund', undefined, { status: 'refunded', earnedMinor: 0, refundedMinor: 11_880 }],
  ['split', { providerMinor: 2500 }, { status: 'released', earnedMinor: 2500, refundedMinor: 8910 }],
])('a dispute freezes the money until the operator chooses to %s', async (action, input, outcome) => {
  const city = await testCity();
  const { resident, provider, path, booking } = await bookedJob(city, 'completed');
  await resident.post(`${path}/dispute`, ISSUE);
  await city.advance(10 * DAYS);
  expect((await resident.get(path)).status).toBe('disputed');
  const tooMuch = await settleCaseOf(city, 'booking_disputed', 'split', { providerMinor: 10_001 });
  expect(outcomeOf(tooMuch)).toBe('422 split_out_of_range');

  await settleCaseOf(city, 'booking_disputed', action, input);
  expect(await resident.get(path)).toMatchObject(outcome);
  expect(await cashOf(provider)).toBe(outcome.earnedMinor);
  expect((await resident.post('/reviews', { bookingId: booking.id, stars: 2 })).stars).toBe(2);
});

test('a dispute racing the auto-release has exactly one outcome', async () => {
  const city = await testCity();
  for (let ticks = 0; ticks < 8; ticks++) {
    const { resident, provider, path } = await bookedJob(city, 'completed');
    await city.advance(2 * DAYS - 1);
    const disputing = resident.attempt.post(`${path}/dispute`, ISSUE);
    // Each round lets the dispute get a little further before the deadline passes.
    for (let tick = 0; tick < ticks; tick++) await city.stranger.get('/health');
    city.ctx.clock.lead += HOUR;
    const [{ status }] = await Promise.all([disputing, runAllDue(city.ctx)]);
    expect([status, (await resident.get(path)).status, await cashOf(provider)]).toEqual(
      status === 200 ? [200, 'disputed', 0] : [409, 'released', 10_000],
    );
  }
});

test('a booking unfinished a week after its window opens a case, which finishing it closes', async () => {
  const city = await testCity();
  const { provider, path } = await bookedJob(city, 'in_progress');
  await city.advance(7 * DAYS + 120);
  await settleCaseOf(city, 'booking_stuck', 'wait');
  await city.advance(7 * DAYS);
  expect(await openCaseKinds(city)).toEqual(['booking_stuck']);
  await provider.post(`${path}/complete`);
  expect(await openCaseKinds(city)).toEqual([]);

  const absent = await bookedJob(city);
  await city.advance(9 * DAYS);
  await settleCaseOf(city, 'booking_stuck', 'refund');
  expect(await absent.resident.get(absent.path)).toMatchObject({
    status: 'cancelled',
    refundedMinor: 11_880,
  });
  expect((await absent.resident.get(`/providers/${absent.provider.id}`)).noShows).toBe(1);
});

test.each(['retry', 'mark_paid'])(
  'a refund that fails stays owed until the operator can %s',
  async (action) => {
    const city = await testCity();
    const { resident, path } = await bookedJob(city);
    await city.setGateway({ refunds: 'pending' });
    expect((await resident.post(`${path}/cancel`)).refundStatus).toBe('pending');
    await city.setGateway({ refunds: 'fail' });
    expect((await resident.get(path)).refundStatus).toBe('failed');
    expect((await auditLedger(city.ctx)).problems).toEqual([]);
    await city.setGateway({ refunds: 'succeed' });
    await settleCaseOf(city, 'refund_failed', action);
    expect((await resident.get(path)).refundStatus).toBe('sent');
    expect((await statementOf(resident)).slice(0, 2)).toEqual(['refund 11880 done', 'refund 11880 failed']);
  },
);

test('the audit notices escrow that does not match its booking', async () => {
  const city = await testCity({ expectsProblems: true });
  await bookedJob(city);
  await city.ctx.db.updateTable('bookings').set({ amountMinor: 1 }).execute();
  expect((await auditLedger(city.ctx)).problems).toEqual([expect.stringContaining('by its booking')]);
});
