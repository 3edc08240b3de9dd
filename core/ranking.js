// "Best match". A quote's group and score rest on that quote and the request alone; docs/ranking.md has the
// promises.
import { DEFAULT_LEEWAY_HOURS } from './quote-terms.js';
import { hoursOutside, inMs, windowFit } from './windows.js';

export const RANKING = {
  starWeight: 0.25,
  priorStars: 4.3,
  priorReviews: 5,
  windowWeight: 0.12,
  windowScaleHours: 4,
  poorStars: 3.5,
  customersToJudge: 3,
};

// One vote for each customer, and one star for each no-show. Where customers were not counted, each review
// is taken for a different customer's.
function votesOf({
  reviewCount,
  ratingAvg,
  customerCount = reviewCount,
  customerRatingAvg,
  noShowCount = 0,
}) {
  const stars = customerCount ? (customerRatingAvg ?? ratingAvg) * customerCount : 0;
  return { count: customerCount + noShowCount, stars: stars + noShowCount };
}

export const voteCount = (quote) => votesOf(quote).count;

// The average as if every provider began with a few middling reviews.
export function shrunkRating(quote) {
  const { count, stars } = votesOf(quote);
  return (stars + RANKING.priorReviews * RANKING.priorStars) / (count + RANKING.priorReviews);
}

const FALLS_SHORT = {
  visit_only: (quote) => quote.kind === 'visit',
  tasks_left_out: (quote) => quote.leftOutTasks?.length > 0,
  no_materials: (quote, request) => request.needsMaterials && !quote.includesMaterials,
  too_far_from_window: (quote, request) =>
    windowFit(quote, request).hours > (request.leewayHours ?? DEFAULT_LEEWAY_HOURS),
  poorly_rated: (quote) =>
    voteCount(quote) >= RANKING.customersToJudge && shrunkRating(quote) < RANKING.poorStars,
};

export const SHORTFALLS = Object.keys(FALLS_SHORT);

export const shortfallsOf = (quote, request) =>
  SHORTFALLS.filter((name) => FALLS_SHORT[name](quote, request));

const windowPenalty = (hours) => RANKING.windowWeight * Math.log1p(hours / RANKING.windowScaleHours);

const scoreParts = (quote, request) => ({
  price: -Math.log(quote.totalMinor),
  window: -windowPenalty(hoursOutside(quote, request)),
  rating: RANKING.starWeight * shrunkRating(quote),
});

export function scoreQuote(quote, request) {
  const { price, rating, window } = scoreParts(quote, request);
  return price + rating + window;
}

// Gives { quote, shortfalls } for each quote, best first.
export function judgeQuotes(quotes, request) {
  const wanted = { ...request, ...inMs(request) };
  const group = ({ shortfalls }) => Math.sign(shortfalls.length);
  return quotes
    .map((quote) => ({ quote, shortfalls: shortfallsOf(quote, wanted), score: scoreQuote(quote, wanted) }))
    .sort((a, b) => group(a) - group(b) || b.score - a.score || (a.quote.id < b.quote.id ? -1 : 1));
}

export const rankQuotes = (quotes, request) => judgeQuotes(quotes, request).map(({ quote }) => quote);

// What counted most against a quote that lost: a shortfall that the winner did not share, or else the part of
// the score where it trailed furthest. It is `choice` if it trailed in nothing.
export function lostOn(loser, winner, request) {
  const shared = shortfallsOf(winner, request);
  const shortfall = shortfallsOf(loser, request).find((name) => !shared.includes(name));
  if (shortfall) return shortfall;
  const [theirs, mine] = [winner, loser].map((quote) => scoreParts(quote, request));
  const lead = (part) => theirs[part] - mine[part];
  const [widest] = Object.keys(mine).sort((a, b) => lead(b) - lead(a));
  return lead(widest) > 0 ? widest : 'choice';
}

// The weights in everyday terms: the per cent more that a better rating may cost and still tie,
// and the per cent off that a quote outside the window needs to tie.
export const percentWorthOfStars = (stars) => 100 * Math.expm1(RANKING.starWeight * stars);
export const percentOffForHours = (hours) => -100 * Math.expm1(-windowPenalty(hours));
