// What the resident is told about each quote beside its place: tags, window fit, a warning and the trade-off.
import { RANKING, rankQuotes, shrunkRating } from './ranking.js';
import { extend } from './records.js';
import { toMs, windowFit } from './windows.js';

// A total under this share of the other quotes' median is labelled. The label never touches the score.
export const LOW_PRICE_SHARE = 2 / 3;
const FEWEST_TO_JUDGE_A_PRICE = 3;

// Lower is better.
const MEASURES = {
  price: (quote) => quote.totalMinor,
  soonest: (quote) => toMs(quote.windowStart),
  rating: (quote) => -shrunkRating(quote),
};

// Each sort is also a tag.
export const QUOTE_SORTS = ['best', ...Object.keys(MEASURES)];

// Those with the lowest measure, or nobody if all are level.
export function leaders(items, measure) {
  const values = items.map(measure);
  const lowest = Math.min(...values);
  const found = items.filter((item, index) => values[index] === lowest);
  return found.length < items.length ? found : [];
}

function tagWinners(ranked) {
  return {
    best: ranked.length > 1 ? ranked.slice(0, 1) : [],
    price: leaders(ranked, MEASURES.price),
    soonest: leaders(ranked, MEASURES.soonest),
    rating: leaders(ranked, MEASURES.rating).filter((quote) => quote.reviewCount > 0),
  };
}

// Only a total in the cheaper half can be labelled, and leaving any of those out gives the same median.
function lowPriceLine(totals) {
  if (totals.length < FEWEST_TO_JUDGE_A_PRICE) return 0;
  const others = [...totals].sort((a, b) => a - b).slice(1);
  // Of two in the middle the lower counts, so that one wild price cannot make the fair ones look suspect.
  return LOW_PRICE_SHARE * others[Math.floor((others.length - 1) / 2)];
}

// Gives the quotes best first, each with `rank`, `tags`, `fit`, `extraMinor` (over the cheapest) and
// `isPriceLow`. A lapsed quote can no longer be had, so it comes last and is measured against nothing.
export function compareQuotes(quotes, request) {
  const wanted = { windowStart: toMs(request.windowStart), windowEnd: toMs(request.windowEnd) };
  const ranked = rankQuotes(quotes, wanted);
  const contenders = ranked.filter((quote) => !quote.isLapsed);
  const totals = contenders.map(MEASURES.price);
  const [winners, cheapest, lowLine] = [tagWinners(contenders), Math.min(...totals), lowPriceLine(totals)];

  return [...contenders, ...ranked.filter((quote) => quote.isLapsed)].map((quote, index) =>
    extend(quote, {
      rank: index + 1,
      tags: QUOTE_SORTS.filter((tag) => winners[tag].includes(quote)),
      fit: windowFit(quote, wanted),
      extraMinor: quote.isLapsed ? 0 : quote.totalMinor - cheapest,
      isPriceLow: !quote.isLapsed && quote.totalMinor < lowLine,
    }),
  );
}

// Takes what compareQuotes gave. Level quotes keep their best-match order.
export function sortQuotes(compared, sort) {
  const measure = MEASURES[sort] ?? (() => 0);
  return compared
    .map((quote) => ({ quote, isLapsed: Boolean(quote.isLapsed), value: measure(quote) }))
    .sort((a, b) => a.isLapsed - b.isLapsed || a.value - b.value || a.quote.rank - b.quote.rank)
    .map(({ quote }) => quote);
}

function priceTerm({ extraMinor, tags }) {
  if (extraMinor > 0) return { kind: 'dearer', isGood: false };
  return { kind: tags.includes('price') ? 'cheapest' : 'same_price', isGood: true };
}

function ratingTerm(quote) {
  if (quote.reviewCount === 0) return { kind: 'unrated', isGood: false };
  if (quote.tags.includes('rating')) return { kind: 'well_rated', isGood: true };
  if (shrunkRating(quote) < RANKING.priorStars) return { kind: 'low_rated', isGood: false };
  const isProven = quote.reviewCount >= RANKING.priorReviews;
  return { kind: isProven ? 'well_rated' : 'few_reviews', isGood: isProven };
}

// The score's three terms as the halves of one sentence: the price and what goes with it, then "but" the rest.
export function tradeOff(quote) {
  const terms = [
    priceTerm(quote),
    { kind: quote.fit.kind, isGood: quote.fit.kind === 'inside' },
    ratingTerm(quote),
  ];
  const side = (isGood) => terms.filter((term) => term.isGood === isGood).map((term) => term.kind);
  return { lead: side(terms[0].isGood), but: side(!terms[0].isGood) };
}
