// "Best match". A quote's score rests on that quote and the request alone; docs/ranking.md has the promises.
import { hoursOutside } from './windows.js';

export const RANKING = {
  starWeight: 0.25,
  priorStars: 4.3,
  priorReviews: 5,
  windowWeight: 0.12,
  windowScaleHours: 4,
};

// The average as if every provider began with a few middling reviews.
export const shrunkRating = ({ ratingAvg, reviewCount }) =>
  ((reviewCount ? ratingAvg * reviewCount : 0) + RANKING.priorReviews * RANKING.priorStars) /
  (reviewCount + RANKING.priorReviews);

const windowPenalty = (hours) => RANKING.windowWeight * Math.log1p(hours / RANKING.windowScaleHours);

export const scoreQuote = (quote, request) =>
  -Math.log(quote.totalMinor) +
  RANKING.starWeight * shrunkRating(quote) -
  windowPenalty(hoursOutside(quote, request));

export const rankQuotes = (quotes, request) =>
  quotes
    .map((quote) => ({ quote, score: scoreQuote(quote, request) }))
    .sort((a, b) => b.score - a.score || (a.quote.id < b.quote.id ? -1 : 1))
    .map(({ quote }) => quote);

// The weights in everyday terms: the per cent more that a better rating may cost and still tie,
// and the per cent off that a quote outside the window needs to tie.
export const percentWorthOfStars = (stars) => 100 * Math.expm1(RANKING.starWeight * stars);
export const percentOffForHours = (hours) => -100 * Math.expm1(-windowPenalty(hours));
