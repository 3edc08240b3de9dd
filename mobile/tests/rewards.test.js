import { openApp, people, setOnline } from './support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { press, type } from './support/gestures';
import { pointsOf } from './support/pickups';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const sampleResident = () => people.signIn('resident@example.com');

test('a new resident has no transactions and cannot redeem cash', async () => {
  await openApp(await people.resident(), '/wallet');
  expect(await screen.findByText('No transactions')).toBeOnTheScreen();
  await press('Redeem to cash');
  expect(await screen.findByText('The minimum for cash is 1,000 points.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem to cash' })).toBeDisabled();
});

test('cash waits for a connection, and a failed payout can be tried again from its sheet', async () => {
  const resident = await sampleResident();
  const before = await pointsOf(resident);
  await people.setGateway({ payouts: 'fail' });
  await openApp(resident, '/rewards');
  await type('Points to redeem', '1,000');
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Redeem to cash' })).toBeDisabled();
  setOnline(true);

  await press('Redeem to cash');
  await press('Pay out $10.00');
  expect(await screen.findByText(/your points are back/)).toBeOnTheScreen();
  expect(await pointsOf(resident)).toBe(before);

  await people.setGateway({ payouts: 'succeed' });
  await press('Pay out $10.00');
  await screen.findAllByText('$10.00 was paid out');
  expect(await pointsOf(resident)).toBe(before - 1000);
});

test('an offer without stock cannot be redeemed, and a voucher is copied', async () => {
  const resident = await sampleResident();
  const [{ code }] = (await resident.get('/rewards/vouchers')).items;
  await openApp(resident, '/rewards?tab=offers');
  expect(await screen.findByRole('button', { name: /Two tickets/ })).toBeDisabled();
  await press(/My vouchers/);
  await press(`Copy ${code}`);
  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(code);
});

test('a collector withdraws an amount typed with a decimal comma', async () => {
  const collector = await people.signIn('collector@example.com');
  await openApp(collector, '/wallet');
  await press('Withdraw');
  await type('Amount', '2,5');
  await press('Withdraw $2.50');
  expect(await screen.findByText('−$2.50')).toBeOnTheScreen();
});

test('a payout account is shown whole before it is saved', async () => {
  const resident = await people.resident();
  await openApp(resident, '/payout-account');
  await type('Account number', 'gb82west 1234-5698-7654-32');
  await press('Save account');
  expect(await screen.findByText('GB82 WEST 1234 5698 7654 32')).toBeOnTheScreen();
  expect((await resident.get('/wallet')).payoutAccount).toBeNull();
  await press('Yes, save it');
  await screen.findAllByText('Payout account saved');
  expect((await resident.get('/wallet')).payoutAccount.account).toBe('•••• 5432');
});

test('a wallet row names its offer and opens its voucher, which says when it has ended', async () => {
  const [resident, operator] = [await sampleResident(), await people.operator()];
  const expiresAt = (await people.stranger.get('/config')).now.slice(0, 10);
  const terms = { partnerName: 'Sample Kiosk', title: 'A tea', pointsCost: 100, stock: 1, expiresAt };
  const offer = await operator.post('/admin/offers', terms);
  const { code } = await resident.post(`/rewards/offers/${offer.id}/redeem`);
  await people.advance(24 * 60);

  await openApp(resident, '/wallet');
  await screen.findAllByRole('button', { name: /[\d.]+ kg · \w+/ });
  await press(/A tea · Sample Kiosk/);
  expect(await screen.findByText(code)).toBeOnTheScreen();
  expect(screen.getByText(/^Expired on /)).toBeOnTheScreen();
});

test('impact draws a bar for each month, and says where its factors come from', async () => {
  await openApp(await sampleResident(), '/impact');
  const chart = await screen.findByRole('img', { name: /^(\w+: [\d.]+ kg(, |$)){6}/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(chart.findAllByType('RNSVGRect').length).toBeGreaterThanOrEqual(6);
  expect(screen.getByText(/WARM/)).toBeOnTheScreen();
});
