// What points can be spent on. Each check gives the code of the first rule that says no, or undefined.
import { POINTS_PER_MAJOR_UNIT } from './money.js';
import { parseDecimal, plainDigits } from './typed-numbers.js';

export const MIN_CASH_POINTS = 1000;
export const MIN_DONATION_POINTS = 100;
// From here down, residents are shown how many vouchers are left.
export const LOW_STOCK = 10;

// Points are whole, so a mark before three digits can only group thousands.
export function parsePoints(text) {
  const { value, error } = parseDecimal(
    plainDigits(text).replace(/(\d)[.,](?=\d{3}\s*$|\d{3}[.,])/g, '$1'),
    0,
  );
  return error ? { error: error === 'empty' ? error : 'not_points' } : { value };
}

export function cashProblem(points, balance) {
  if (points < MIN_CASH_POINTS) return 'below_cash_minimum';
  if (points % POINTS_PER_MAJOR_UNIT) return 'not_whole_hundreds';
  if (points > balance) return 'insufficient_points';
}

export const mostCashPoints = (balance) =>
  balance < MIN_CASH_POINTS ? 0 : balance - (balance % POINTS_PER_MAJOR_UNIT);

export function donationProblem(points, balance) {
  if (points < MIN_DONATION_POINTS) return 'below_donation_minimum';
  if (points > balance) return 'insufficient_points';
}

// An offer lasts through the whole of its `expiresAt` day. Both days are the city's, as YYYY-MM-DD.
export function offerProblem({ stock, expiresAt, pointsCost }, balance, today) {
  if (stock < 1) return 'out_of_stock';
  if (expiresAt < today) return 'offer_expired';
  if (pointsCost > balance) return 'insufficient_points';
}
