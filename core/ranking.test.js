import { readFileSync } from 'node:fs';
import { URL } from 'node:url';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR } from './durations.js';
import { compareQuotes } from './quote-comparison.js';
import {
  percentOffForHours,
  percentWorthOfStars,
  rankQuotes,
  scoreQuote,
  shortfallsOf,
  shrunkRating,
  lostOn,
} from './ranking.js';
import { hoursOutside } from './windows.js';

const NINE = Date.parse('2027-03-04T09:00:00Z');
const at = (hours) => new Date(NINE + hours * HOUR).toISOString();
const window = (start, end) => ({ windowStart: at(start), windowEnd: at(end) });
const request = window(0, 4);
const NEW = { ratingAvg: 0, reviewCount: 0 };
const WITH_MATERIALS = { ...request, needsMaterials: true };
const COMPLETE = {
  ...{ kind: 'fixed', leftOutTasks: [], includesMaterials: true, ratingAvg: 4.6, reviewCount: 50 },
  ...window(1, 3),
};
const FALLING_SHORT = {
  visit_only: { kind: 'visit' },
  tasks_left_out: { leftOutTasks: [2] },
  no_materials: { includesMaterials: false },
  too_far_from_window: window(720, 722),
  poorly_rated: { ratingAvg: 1, reviewCount: 100 },
};

const anyQuote = fc
  .record({
    id: fc.uuid(),
    totalMinor: fc.integer({ min: 100, max: 10_000_000 }),
    start: fc.integer({ min: -100, max: 200 }),
    length: fc.integer({ min: 1, max: 48 }),
    ratingAvg: fc.integer({ min: 10, max: 50 }).map((tenths) => tenths / 10),
    reviewCount: fc.nat(500),
  })
  .map(({ start, length, ...quote }) => ({ ...quote, ...window(start, start + length) }));
const anyScope = fc.oneof(fc.constant({}), fc.constantFrom({ kind: 'visit' }, { leftOutTasks: [0] }));
const anyOffer = fc.tuple(anyQuote, anyScope).map(([quote, scope]) => ({ ...quote, ...scope }));
const field = fc.uniqueArray(anyOffer, { minLength: 2, maxLength: 12, selector: (quote) => quote.id });

const holds = (...parts) => fc.assert(fc.property(...parts), { numRuns: 300 });
const order = (quotes) => rankQuotes(quotes, request).map((quote) => quote.id);
const place = (quotes, { id }) => order(quotes).indexOf(id);

// The winner gets the id that would lose a tie.
function expectToBeat(base, winner, loser) {
  const pair = [
    { ...base, ...loser, id: 'a' },
    { ...base, ...winner, id: 'z' },
  ];
  expect(order(pair)).toEqual(['z', 'a']);
}

describe('the nine promises', () => {
  test('1. independent: removing a quote never reorders the others', () =>
    holds(field, ([gone, ...rest]) => {
      expect(order(rest)).toEqual(order([gone, ...rest]).filter((id) => id !== gone.id));
    }));

  test('2. monotone: a lower total, a closer window or a higher rating never lowers a quote', () =>
    holds(field, fc.double({ min: 0, max: 1, noNaN: true }), ([quote, ...rivals], part) => {
      const [start, end] = [quote.windowStart, quote.windowEnd].map(
        (time) => (Date.parse(time) - NINE) / HOUR,
      );
      const shift = part * (2 - (start + end) / 2);
      const improvements = [
        { totalMinor: Math.ceil(quote.totalMinor * part) || 1 },
        window(start + shift, end + shift),
        { ratingAvg: quote.ratingAvg + part * (5 - quote.ratingAvg) },
      ];
      for (const better of improvements) {
        expect(place([{ ...quote, ...better }, ...rivals], quote)).toBeLessThanOrEqual(
          place([quote, ...rivals], quote),
        );
      }
    }));

  test('3. proportional: multiplying every total changes nothing', () =>
    holds(field, fc.integer({ min: 2, max: 10_000 }), (quotes, factor) => {
      const scaled = quotes.map((quote) => ({ ...quote, totalMinor: quote.totalMinor * factor }));
      expect(order(scaled)).toEqual(order(quotes));
    }));

  test('3. proportional: 1% never outweighs half a star between well-reviewed providers', () => {
    const reviews = fc.integer({ min: 20, max: 5000 });
    holds(anyQuote, reviews, reviews, fc.integer({ min: 30, max: 45 }), (quote, mine, theirs, tenths) =>
      expectToBeat(
        quote,
        { totalMinor: quote.totalMinor * 101, ratingAvg: tenths / 10 + 0.5, reviewCount: mine },
        { totalMinor: quote.totalMinor * 100, ratingAvg: tenths / 10, reviewCount: theirs },
      ),
    );
  });

  test('4. evidence counts: 4.7 from 100 reviews beats 5.0 from one or two', () =>
    holds(anyQuote, fc.constantFrom(1, 2), (quote, reviewCount) => {
      const [proven, lucky] = [
        { ratingAvg: 4.7, reviewCount: 100 },
        { ratingAvg: 5, reviewCount },
      ];
      expectToBeat(quote, proven, lucky);
      expect(shrunkRating(proven)).toBeGreaterThan(shrunkRating(lucky));
    }));

  test('5. open to newcomers: no reviews beats a proven 3.5, and a proven 4.8 at 20% off but not at 3%', () =>
    holds(anyQuote, fc.integer({ min: 5, max: 5000 }), (quote, reviewCount) => {
      const priced = (percent) => ({ totalMinor: quote.totalMinor * percent });
      const star = { ratingAvg: 4.8, reviewCount: 200, ...priced(100) };
      expectToBeat(quote, NEW, { ratingAvg: 3.5, reviewCount });
      expectToBeat(quote, { ...NEW, ...priced(80) }, star);
      expectToBeat(quote, star, { ...NEW, ...priced(97) });
    }));

  test("6. the resident's window is the target, early or late", () =>
    holds(anyQuote, fc.integer({ min: 1, max: 200 }), (quote, hours) => {
      const [late, early] = [(by) => window(4 + by, 5 + by), (by) => window(-1 - by, -by)];
      expect(scoreQuote({ ...quote, ...window(0, 1) }, request)).toBe(
        scoreQuote({ ...quote, ...window(2, 4) }, request),
      );
      expectToBeat(quote, window(1, 3), window(-hours, 4 + hours));
      for (const off of [late, early]) {
        expectToBeat(quote, window(1, 3), off(hours));
        expectToBeat(quote, off(hours), off(hours + 1));
        expectToBeat(
          quote,
          { ...window(1, 3), totalMinor: quote.totalMinor * 100 },
          { ...off(24), totalMinor: quote.totalMinor * 95 },
        );
      }
    }));

  test('7. nothing else counts: not the order of sending, not any other field; ties fall by id', () =>
    holds(field, (quotes) => {
      const dressed = quotes.map((quote, index) => ({ ...quote, isSponsored: index % 2, createdAt: -index }));
      expect(order(dressed.reverse())).toEqual(order(quotes));
      const twins = quotes.map(({ id }) => ({ ...quotes[0], id }));
      expect(order(twins)).toEqual(quotes.map((quote) => quote.id).sort());
    }));

  test('8. like for like: no price lifts a shortfall, and only a quote without one is Best match', () =>
    holds(field, fc.constantFrom(...Object.keys(FALLING_SHORT)), (quotes, name) => {
      const whole = { ...quotes[0], ...COMPLETE, id: 'z', totalMinor: 1e11 };
      const short = { ...whole, ...FALLING_SHORT[name], id: 'a', totalMinor: 1 };
      expect(shortfallsOf(short, WITH_MATERIALS)).toEqual([name]);
      expect(rankQuotes([short, whole], WITH_MATERIALS)).toEqual([whole, short]);

      const compared = compareQuotes(quotes, request);
      const complete = compared.filter(({ shortfalls }) => !shortfalls.length);
      expect(compared.slice(0, complete.length)).toEqual(complete);
      expect(compared.filter(({ tags }) => tags.includes('best'))).toEqual(complete.slice(0, 1));
    }));

  test("9. earned: a customer's reviews count as one, and a no-show as a one-star review", () =>
    holds(anyQuote, fc.integer({ min: 2, max: 100 }), fc.nat(20), (quote, times, noShowCount) => {
      const { ratingAvg, reviewCount: customerCount } = quote;
      const score = (changes) => scoreQuote({ ...quote, ...changes }, request);
      const padded = { ratingAvg: 5, reviewCount: customerCount * times };
      expect(score({ ...padded, customerCount, customerRatingAvg: ratingAvg })).toBe(score());

      const reviewCount = customerCount + noShowCount;
      const withOneStars = {
        reviewCount,
        ratingAvg: (ratingAvg * customerCount + noShowCount) / reviewCount,
      };
      expect(score({ noShowCount })).toBeCloseTo(score(withOneStars), 9);
    }));
});

test.each([
  [0, window(2, 4), []],
  [0, window(3, 5), ['too_far_from_window']],
  [36, window(39, 41), []],
  [36, window(40, 42), ['too_far_from_window']],
  [undefined, window(-38, -36), ['too_far_from_window']],
  [168, window(100, 102), []],
  [36, { ratingAvg: 1, reviewCount: 2 }, []],
  [36, { ratingAvg: 1, reviewCount: 100, customerCount: 2 }, []],
  [36, { ratingAvg: 2, reviewCount: 3 }, ['poorly_rated']],
  [36, { ...NEW, noShowCount: 3 }, ['poorly_rated']],
])('with a leeway of %s hours, %o falls short by %o', (leewayHours, terms, expected) => {
  expect(shortfallsOf({ ...COMPLETE, ...terms }, { ...request, leewayHours })).toEqual(expected);
});

test.each([
  ['price', { totalMinor: 13_000, ...window(4, 6) }],
  ['window', { totalMinor: 10_500, ...window(24, 26) }],
  ['rating', { ratingAvg: 3.8, totalMinor: 10_500 }],
  ['visit_only', { kind: 'visit', totalMinor: 100 }],
  ['choice', { totalMinor: 9000 }],
])('a quote can lose on %s', (cause, terms) => {
  const winner = { ...COMPLETE, totalMinor: 10_000 };
  expect(lostOn({ ...winner, ...terms }, winner, request)).toBe(cause);
});

test('ranking keeps every field and leaves its input alone', () =>
  holds(field, (quotes) => {
    const given = Object.freeze(quotes.map(Object.freeze));
    expect(new Set(rankQuotes(given, request))).toEqual(new Set(given));
  }));

test('hours outside are the mean over the arrival window', () =>
  holds(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 1, max: 40 }), (start, length) => {
    const moments = Array.from({ length: 60 * length }, (_, minute) => start + (minute + 0.5) / 60);
    const total = moments.reduce((sum, hour) => sum + Math.max(0, -hour, hour - 4), 0);
    expect(hoursOutside(window(start, start + length), request)).toBeCloseTo(total / moments.length, 6);
  }));

describe('docs/ranking.md', () => {
  const page = readFileSync(new URL('../docs/ranking.md', import.meta.url), 'utf8');
  const tableUnder = (heading) =>
    page
      .split(`## ${heading}`)[1]
      .split('\n## ')[0]
      .split('\n')
      .filter((line) => line.startsWith('|'))
      .slice(2)
      .map((line) => line.split(/\s*\|\s*/).slice(1, -1));

  test('its worked example is what the ranking computes', () => {
    const rows = tableUnder('A worked example');
    const quotes = rows.map(([id, total, arrival, rating]) => {
      const [day, from, until] = arrival.match(/(\w+) (\d+):00–(\d+):00/).slice(1);
      const dayStart = 24 * (['Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(day) - 1) - 9;
      const [ratingAvg, reviewCount] = rating === 'New' ? [0, 0] : rating.split(' from ').map(Number);
      const arrives = window(dayStart + Number(from), dayStart + Number(until));
      return { id, totalMinor: Math.round(total * 100), ...arrives, ratingAvg, reviewCount };
    });
    expect(rows).toHaveLength(5);
    expect(
      rankQuotes(quotes, request).map((quote) => [
        quote.id,
        String(hoursOutside(quote, request)),
        shrunkRating(quote).toFixed(2),
        scoreQuote(quote, request).toFixed(3).replace('-', '−'),
      ]),
    ).toEqual(rows.map(([id, , , , ...worked]) => [id, ...worked]));
  });

  test('its everyday weights follow from the constants', () => {
    const percents = [percentWorthOfStars(0.5), ...[2, 24, 72].map(percentOffForHours)];
    expect(tableUnder('The weights').map(([, worth]) => parseInt(worth))).toEqual(percents.map(Math.round));
  });
});
