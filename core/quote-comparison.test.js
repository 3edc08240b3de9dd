import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR } from './durations.js';
import { compareQuotes, QUOTE_SORTS, sortQuotes, tellingSorts, tradeOff } from './quote-comparison.js';
import { priceQuote, shareOut } from './quote-pricing.js';
import { windowFit } from './windows.js';

const window = (start, end) => ({ windowStart: start * HOUR, windowEnd: end * HOUR });
const request = { ...window(100, 104), leewayHours: 168 };
const quote = (id, totalMinor, start, ratingAvg, reviewCount, more) => ({
  ...{ id, totalMinor, ratingAvg, reviewCount, ...more },
  ...window(start, start + 2),
});
const byId = (quotes, read) => Object.fromEntries(compareQuotes(quotes, request).map((q) => [q.id, read(q)]));

const FIVE = [
  quote('fair', 9600, 100, 4.8, 40),
  quote('star', 12800, 101, 4.9, 90),
  quote('quick', 11200, 78, 5, 1),
  quote('new', 9100, 105, 0, 0),
  quote('cheap', 5900, 172, 3.7, 30),
];

test('each tag goes to the quote that earns it, and each sort leads with that quote', () => {
  const winners = { best: 'fair', price: 'cheap', soonest: 'quick', rating: 'star' };
  const compared = compareQuotes(FIVE, request);
  for (const [tag, id] of Object.entries(winners)) {
    expect(compared.filter(({ tags }) => tags.includes(tag)).map((found) => found.id)).toEqual([id]);
    expect(sortQuotes(compared, tag)[0].id).toBe(id);
  }
});

test('a lone quote earns no tag, level quotes share one, and one that all would share is dropped', () => {
  expect(byId([FIVE[0]], (q) => q.tags)).toEqual({ fair: [] });
  const level = [quote('a', 100, 100, 0, 0), quote('b', 100, 100, 0, 0), quote('c', 120, 100, 3.6, 9)];
  expect(byId(level, (q) => q.tags)).toEqual({ a: ['best', 'price'], b: ['price'], c: [] });
});

test('a lapsed quote comes last in every sort and changes nothing for the rest', () => {
  const compared = compareQuotes([quote('gone', 10, 1, 5, 999, { isLapsed: true }), ...FIVE], request);
  expect(compared.slice(0, -1)).toEqual(compareQuotes(FIVE, request));
  for (const sort of ['best', 'price', 'soonest', 'rating']) {
    expect(sortQuotes(compared, sort).at(-1)).toMatchObject({ id: 'gone', tags: [], isPriceLow: false });
  }
});

test('under every sort: those that meet the request, those that fall short, those that wait', () => {
  const better = (id, more) => quote(id, 10, 90, 5, 999, more);
  const others = [better('paused', { isPaused: true }), better('visit', { kind: 'visit' })];
  const compared = compareQuotes([...others, ...FIVE], request);
  expect(compared.slice(0, 5)).toEqual(compareQuotes(FIVE, request));
  for (const sort of QUOTE_SORTS) {
    expect(sortQuotes(compared, sort).slice(5)).toMatchObject([
      { id: 'visit', group: 'short', shortfalls: ['visit_only'], tags: [] },
      { id: 'paused', group: 'waiting', tags: [] },
    ]);
  }
});

test('the one complete offer is Best match at any price, and with none there is no Best match', () => {
  const visit = quote('visit', 3500, 100, 5, 200, { kind: 'visit' });
  const tidy = quote('tidy', 4000, 100, 5, 200, { leftOutTasks: [1] });
  const whole = quote('whole', 9_500_000, 100, 0, 0);
  expect(byId([visit, tidy, whole], (q) => q.tags)).toEqual({ whole: ['best'], visit: [], tidy: [] });
  expect(byId([visit, tidy], (q) => q.tags)).toEqual({ visit: [], tidy: [] });
});

test('under Top rated, no reviews comes last in its group, and a poor rating earns no tag', () => {
  const [unrated, fair] = [quote('new', 100, 100, 0, 0), quote('fair', 200, 100, 4.2, 200)];
  const visit = quote('visit', 50, 100, 5, 200, { kind: 'visit' });
  const sorted = sortQuotes(compareQuotes([unrated, visit, fair], request), 'rating');
  expect(sorted.map(({ id }) => id)).toEqual(['fair', 'new', 'visit']);
  expect(byId([unrated, quote('poor', 200, 100, 2, 1)], (q) => q.tags).poor).toEqual([]);
});

test('a sort is offered only if it tells something', () => {
  const offered = (quotes) => tellingSorts(compareQuotes(quotes, request));
  const unbeaten = quote('unbeaten', 1000, 70, 5, 999);
  expect(offered(FIVE)).toEqual(QUOTE_SORTS);
  expect(offered(FIVE.slice(0, 2))).toEqual(['best', 'rating']);
  expect(offered([unbeaten, ...FIVE.slice(1)])).toEqual([]);
  expect(offered([unbeaten, ...FIVE])).toEqual(QUOTE_SORTS);
});

test('a price far below the others is labelled, once there are others to judge by', () => {
  const low = (quotes) => compareQuotes(quotes, request).flatMap((q) => (q.isPriceLow ? q.id : []));
  expect(low(FIVE)).toEqual(['cheap']);
  expect(low([FIVE[1], FIVE[4]])).toEqual([]);
  expect(low([...FIVE.slice(0, 4), quote('dear', 900_000, 100, 4, 4)])).toEqual([]);
  expect(low([119, 143, 14_666].map((total) => quote(`at ${total}`, total, 100, 4, 4)))).toEqual([]);
});

test('the trade-off names price, window and rating, each on its side of the "but"', () => {
  expect(byId(FIVE, tradeOff)).toEqual({
    fair: { lead: ['dearer'], but: ['inside', 'well_rated'] },
    star: { lead: ['dearer'], but: ['inside', 'well_rated'] },
    quick: { lead: ['dearer', 'early', 'few_reviews'], but: [] },
    new: { lead: ['dearer', 'late', 'unrated'], but: [] },
    cheap: { lead: ['cheapest'], but: ['late', 'low_rated'] },
  });
});

test.each([
  [100, 104, 'inside', 0],
  [100, 104.01, 'inside', 0],
  [103, 105, 'partly', 0.25],
  [104, 106, 'late', 1],
  [96, 98, 'early', 3],
])('hours %d to %d are %s', (start, end, kind, hours) => {
  expect(windowFit(window(start, end), request)).toEqual({ kind, hours });
});

const RATES = { platformFeeBasisPoints: 1000, taxBasisPoints: 800 };

test('fee and tax are each rounded half up, once', () => {
  expect(priceQuote(525, RATES)).toEqual({ priceMinor: 525, feeMinor: 53, taxMinor: 46, totalMinor: 624 });
});

test('a split loses no minor unit and never pays a negative one', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e11 }), fc.nat(100), (priceMinor, percent) => {
      const held = priceQuote(priceMinor, RATES);
      const shares = Object.values(shareOut(held, Math.floor((priceMinor * percent) / 100)));
      expect(shares.reduce((sum, share) => sum + share)).toBe(held.totalMinor);
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
    }),
  ));
