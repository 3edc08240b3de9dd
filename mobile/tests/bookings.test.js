import { openApp, people, setOnline } from './support/app';
import { HOUR } from '@greenstoop/core/durations.js';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { press, type } from './support/gestures';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const DECLINED = 'The payment was declined. You have not been charged.';

const shown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

afterEach(() => people.setGateway({ payments: 'succeed' }));

// A quote of 5.25, which is 6.24 all in, for a window that opens in an hour.
async function quotedJob(who = {}) {
  const [resident, provider] = [await people.resident(who), await people.provider()];
  const now = Date.parse((await people.stranger.get('/config')).now);
  const window = {
    windowStart: new Date(now + HOUR).toISOString(),
    windowEnd: new Date(now + 3 * HOUR).toISOString(),
  };
  const job = { category: 'cleaning', description: 'Two <rooms>', tasks: ['Floors', 'Oven'], ...window };
  const request = await resident.post('/service-requests', { ...job, addressId: resident.address.id });
  const offer = (terms, by = provider) =>
    by.post('/quotes', { requestId: request.id, priceMinor: 525, ...window, ...terms });
  const pay = ({ id, version }, paymentMethod = 'card') =>
    resident.post('/checkout', { quoteId: id, version, paymentMethod });
  const checkOut = ({ id, version }) => openApp(resident, `/checkout/${id}?version=${version}`);
  return { resident, provider, offer, pay, checkOut, quote: await offer() };
}

async function bookedJob(who) {
  const scene = await quotedJob(who);
  return { ...scene, path: `/bookings/${(await scene.pay(scene.quote)).id}` };
}

const proposeExtra = ({ provider, path }) =>
  provider.post(`${path}/proposals`, { extraMinor: 1000, note: 'The balcony' });

describe('checkout', () => {
  test('tells a decline, and a revision clears it, shows what changed and repeats the shortfall', async () => {
    const { resident, offer, checkOut, quote } = await quotedJob();
    await people.setGateway({ payments: 'fail' });
    await checkOut(quote);
    await press('Pay $6.24');
    await shown(DECLINED);

    await offer({ priceMinor: 1000, leftOutTasks: [1] });
    await people.setGateway({ payments: 'succeed' });
    await shown('The provider revised this quote');
    expect(screen.getByLabelText(/\$6\.24.*\$11\.88/)).toBeOnTheScreen();
    await shown(/Leaves out.*Oven/);
    expect((await resident.get('/bookings')).items).toEqual([]);

    await press('Continue with the new quote');
    await waitFor(() => expect(screen.queryAllByText(DECLINED).length).toBe(0));
    await press('Pay $11.88');
    await shown('$11.88 is held safely');
  });

  test('asks before it replaces a payment for another quote', async () => {
    const { resident, offer, pay, checkOut, quote } = await quotedJob();
    const other = await offer({ priceMinor: 1000, kind: 'visit' }, await people.provider());
    await people.setGateway({ payments: 'pending' });
    const { id } = await pay(quote);
    await checkOut(other);
    await shown('Total for the visit only');
    await press('Pay $11.88');
    await shown('You are already paying $6.24 for another quote');
    expect((await resident.get(`/payments/${id}`)).status).toBe('pending');
    await press('Pay $11.88 instead');
    await shown('Waiting for your bank');
    expect((await resident.get(`/payments/${id}`)).reason).toBe('payment_replaced');
  });

  test('promises no booking once the quote of a pending payment is revised', async () => {
    const { resident, offer, pay, quote } = await quotedJob();
    await people.setGateway({ payments: 'pending' });
    const { id } = await pay(quote);
    await offer({ priceMinor: 1000 });
    await openApp(resident, `/checkout/${quote.id}?version=${quote.version}&payment=${id}`);
    await shown('If that card payment still goes through, it is refunded in full.');
    expect(screen.queryByText('Waiting for your bank')).not.toBeOnTheScreen();
  });
});

test('a provider calls, navigates, starts and completes', async () => {
  const { resident, provider, path } = await bookedJob({ contact: '+12025550123' });
  await openApp(provider, path);
  await press('Call');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550123');
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('51.5072,-0.1276'));

  await press('Start job');
  await press('Start now');
  await press('Complete job');
  await press('Yes, it is done');
  await shown('$5.25 reaches your wallet in 48 h');
  expect((await resident.get(path)).status).toBe('completed');
});

test('a resident pays an extra, releases only when online, prints the receipt and asks again', async () => {
  const scene = await bookedJob();
  const { resident, provider, path } = scene;
  for (const step of ['start', 'complete']) await provider.post(`${path}/${step}`);
  await proposeExtra(scene);
  await openApp(resident, path);
  await press('Accept and pay');
  await press('Pay $11.88');
  await shown('$18.12 is released in 48 h');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Release payment' })).toBeDisabled();
  setOnline(true);
  await press('Release payment');
  await press('Release $15.25');
  await shown('The provider has been paid');

  await press('Print receipt');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = printAsync.mock.lastCall;
  for (const part of ['Two &lt;rooms&gt;', 'Extra: The balcony', '$6.24', '$11.88', '$18.12']) {
    expect(html).toContain(part);
  }
  await press('Ask them again');
  expect(await screen.findByLabelText('Describe the job')).toBeOnTheScreen();
});

test('a provider who cancels after a declined extra is warned of the no-show, and contests it', async () => {
  const scene = await bookedJob();
  const { resident, provider, path } = scene;
  await resident.post(`/proposals/${(await proposeExtra(scene)).id}/decline`);
  await openApp(provider, path);
  await press('Cancel booking');
  await shown(/your profile shows a no-show/);
  await press('Cancel and refund $6.24');
  await press('Contest the no-show');
  await type('What happened', 'The balcony was flooded');
  await press('Send to our team');
  await shown('Our team is looking at this no-show');
});

test('a cancelled transfer asks for an account, and the job is posted again in one tap', async () => {
  const { resident, pay, quote } = await quotedJob();
  const operator = await people.operator();
  await operator.patch('/admin/settings', { transferInstructions: 'Sample Bank' });
  const { id, amountMinor } = await pay(quote, 'transfer');
  await operator.post(`/admin/payments/${id}/received`, { amountMinor, reference: 'BANK-1' });
  await openApp(resident, `/bookings/${id}`);
  await press('Cancel booking');
  await press('Cancel and refund $6.24');
  await shown('$6.24 is waiting for you');
  expect(screen.getByRole('button', { name: 'Add a payout account' })).toBeOnTheScreen();
  await press('Ask for new quotes');
  await waitFor(async () => expect((await resident.get(`/bookings/${id}`)).repostId).not.toBeNull());
});

test('a provider introduces themselves on their own profile, and reports a review', async () => {
  const { resident, provider, path } = await bookedJob();
  for (const step of ['start', 'complete']) await provider.post(`${path}/${step}`);
  const { id: bookingId } = await resident.post(`${path}/release`);
  await resident.post('/reviews', { bookingId, stars: 1, text: 'Lives at 2 Test Street' });
  await openApp(provider, `/providers/${provider.id}`);
  await shown('Fixed prices that were the final price: 1 of 1');
  await shown(/^From 1 customer/);

  await press('Add an introduction');
  await type('Introduction', 'Ten years of ovens');
  await press('Save');
  await shown('Ten years of ovens');
  await press('Report');
  await type('What is wrong with it', 'It gives my address');
  await press('Send report');
  await shown('Reported to our team');
});
