// What the resident is told about each quote beside its place: group, tags, window fit, a warning and the
// trade-off.
import { RANKING, judgeQuotes, shrunkRating, voteCount } from './ranking.js';
import { inMs, toMs, windowFit } from './windows.js';

// A total under this share of the other quotes' median is labelled. The label never touches the score.
export const LOW_PRICE_SHARE = 2 / 3;
const FEWEST_TO_JUDGE_A_PRICE = 3;
const SEEN_AT_A_GLANCE = 5;
const GOOD_STARS = 4;

// Lower is better. Providers with no reviews have no rating to be top in.
const MEASURES = {
  price: (quote) => quote.totalMinor,
  soonest: (quote) => toMs(quote.windowStart),
  rating: (quote) => (quote.reviewCount ? -shrunkRating(quote) : 0),
};

// Each sort is also a tag.
export const QUOTE_SORTS = ['best', ...Object.keys(MEASURES)];

// In the order that every sort keeps. The last two cannot be paid for.
export const QUOTE_GROUPS = ['meets', 'short', 'waiting', 'lapsed'];

function groupOf({ isLapsed, isPaused, isUnconfirmed }, shortfalls) {
  if (isLapsed) return 'lapsed';
  if (isPaused || isUnconfirmed) return 'waiting';
  return shortfalls.length ? 'short' : 'meets';
}

export const isOnOffer = ({ group }) => group === 'meets' || group === 'short';

// Those with the lowest measure, or nobody if all are level.
export function leaders(items, measure) {
  const values = items.map(measure);
  const lowest = Math.min(...values);
  const found = items.filter((item, index) => values[index] === lowest);
  return found.length < items.length ? found : [];
}

// Only a total in the cheaper half can be labelled, and leaving any of those out gives the same median.
function lowPriceLine(totals) {
  if (totals.length < FEWEST_TO_JUDGE_A_PRICE) return 0;
  const others = [...totals].sort((a, b) => a - b).slice(1);
  // Of two in the middle the lower counts, so that one wild price cannot make the fair ones look suspect.
  return LOW_PRICE_SHARE * others[Math.floor((others.length - 1) / 2)];
}

const byGroup = (a, b) => QUOTE_GROUPS.indexOf(a.group) - QUOTE_GROUPS.indexOf(b.group);

// Gives the quotes best first, each with `rank`, `group`, `shortfalls`, `fit`, `tags`, `extraMinor` (over the
// cheapest) and `isPriceLow`. The last three compare like with like: only quotes that meet the request.
export function compareQuotes(quotes, request) {
  const judged = judgeQuotes(quotes, request)
    .map(({ quote, shortfalls }) => ({ quote, shortfalls, group: groupOf(quote, shortfalls) }))
    .sort(byGroup);
  const complete = judged.filter(({ group }) => group === 'meets').map(({ quote }) => quote);
  const winners = { best: judged.filter(isOnOffer).length > 1 ? complete.slice(0, 1) : [] };
  for (const [tag, measure] of Object.entries(MEASURES)) winners[tag] = leaders(complete, measure);
  winners.rating = winners.rating.filter((quote) => quote.ratingAvg >= GOOD_STARS);
  const totals = complete.map(MEASURES.price);
  const [cheapest, lowLine, wanted] = [Math.min(...totals), lowPriceLine(totals), inMs(request)];

  return judged.map(({ quote, shortfalls, group }, index) =>
    Object.assign({}, quote, {
      rank: index + 1,
      group,
      shortfalls,
      fit: windowFit(quote, wanted),
      tags: QUOTE_SORTS.filter((tag) => winners[tag].includes(quote)),
      extraMinor: group === 'meets' ? quote.totalMinor - cheapest : 0,
      isPriceLow: group === 'meets' && quote.totalMinor < lowLine,
    }),
  );
}

// Takes what compareQuotes gave, and sorts within each group. Level quotes keep their best-match order.
export function sortQuotes(compared, sort) {
  const measure = MEASURES[sort] ?? (() => 0);
  return compared
    .map((quote) => ({ quote, value: measure(quote) }))
    .sort((a, b) => byGroup(a.quote, b.quote) || a.value - b.value || a.quote.rank - b.quote.rank)
    .map(({ quote }) => quote);
}

// The sorts worth offering beside Best match, if any: those that put another quote first, or reorder a long list.
export function tellingSorts(compared) {
  const onOffer = compared.filter(isOnOffer);
  const judged = onOffer.length > SEEN_AT_A_GLANCE ? onOffer : onOffer.slice(0, 1);
  const others = Object.keys(MEASURES).filter((sort) => {
    const sorted = sortQuotes(onOffer, sort);
    return judged.some((quote, index) => quote !== sorted[index]);
  });
  return others.length ? ['best', ...others] : [];
}

function priceTerm({ extraMinor, tags }) {
  if (extraMinor > 0) return { kind: 'dearer', isGood: false };
  return { kind: tags.includes('price') ? 'cheapest' : 'same_price', isGood: true };
}

function ratingTerm(quote) {
  if (quote.noShowCount > 0 && shrunkRating(quote) < RANKING.priorStars) {
    return { kind: 'no_shows', isGood: false };
  }
  if (quote.reviewCount === 0) return { kind: 'unrated', isGood: false };
  if (quote.ratingAvg < GOOD_STARS) return { kind: 'low_rated', isGood: false };
  const isProven = voteCount(quote) >= RANKING.priorReviews;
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
