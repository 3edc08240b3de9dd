import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountStem, maskAccount, parsePayoutAccount } from './payout-accounts.js';
import { cashProblem, mostCashPoints, parsePoints } from './rewards.js';

test('the most that the app offers to redeem is allowed, and 100 more is not', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 5000 }), (balance) => {
      const most = mostCashPoints(balance);
      expect(cashProblem(most, balance)).toBe(balance < 1000 ? 'below_cash_minimum' : undefined);
      expect(cashProblem(most + 100, balance)).toBeDefined();
    }),
  );
});

test.each([
  [' gb82 west 1234 5698 7654 32 ', 'GB82WEST12345698765432'],
  ['IBAN: DE89-3704-0044-0532-0130-00', 'DE89370400440532013000'],
  ['SA٠٣ ٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩', 'SA0380000000608010167519'],
  ['+254 (712) 345-678', '+254712345678'],
  ['021000021 / 000123456', '021000021/000123456'],
])('the payout account %j is read as %s', (typed, value) => {
  expect(parsePayoutAccount(typed)).toEqual({ value });
});

test.each([
  [' ', 'empty'],
  ['GB82WEST12345698765433', 'wrong_iban'],
  ['GB82WEST12345698765423', 'wrong_iban'],
  ['GB82WEST', 'wrong_iban'],
  ['GB8 WEST 1234 5698 7654 32', 'wrong_iban'],
  ['G82WEST12345698765432', 'wrong_iban'],
  ['my account 1234', 'not_an_account'],
  ['000000', 'not_an_account'],
  ['12345', 'not_an_account'],
  ['my account', 'not_an_account'],
  ['=1+1234567', 'not_an_account'],
])('the payout account %j is refused as %s', (typed, error) => {
  expect(parsePayoutAccount(typed)).toEqual({ error });
});

test.each(['GB82WEST12345698765432', 'DE89370400440532013000', 'NO9386011117947'])(
  'no slip in the first four characters of %s passes as another kind of account',
  (iban) => {
    const slips = [0, 1, 2, 3].flatMap((at) => {
      const around = (middle, length) => iban.slice(0, at) + middle + iban.slice(at + length);
      const strays = [...'0189ABOXZ'].flatMap((stray) => [around(stray, 0), around(stray, 1)]);
      return [around('', 1), around(iban[at + 1] + iban[at], 2), ...strays];
    });
    expect(slips.filter((slip) => slip !== iban && !parsePayoutAccount(slip).error)).toEqual([]);
  },
);

test('one mobile-money number is one account, with or without its calling code', () => {
  const stems = ['+254712345678', '00254712345678', '0712345678', '0712345679'].map(accountStem);
  expect(stems.map((stem) => stem === stems[0])).toEqual([true, true, true, false]);
});

test('points are read however their thousands are marked, and must be whole', () => {
  for (const typed of ['1200', '1,200', '1.200', ' 1 200 ', '١٬٢٠٠'])
    expect(parsePoints(typed)).toEqual({ value: 1200 });
  for (const typed of ['12.5', '-100', '1e3']) expect(parsePoints(typed)).toEqual({ error: 'not_points' });
});

test('a mask shows four characters, and never more than half', () => {
  expect(['GB82WEST12345698765432', '123456'].map(maskAccount)).toEqual(['•••• 5432', '•••• 456']);
});
