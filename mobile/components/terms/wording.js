import { HOUR } from '@greenstoop/core/durations.js';
import { tradeOff } from '@greenstoop/core/quote-comparison.js';

export const TAG_LOOKS = {
  best: { icon: 'trophy', tone: 'lime' },
  price: { icon: 'tag-outline', tone: 'brand' },
  soonest: { icon: 'lightning-bolt', tone: 'info' },
  rating: { icon: 'star', tone: 'warning' },
};

const spanOf = ({ hours }, format) => format.duration(hours * HOUR);

export const fitText = (fit, { t, format }) => t(`quotes.fit.${fit.kind}`, { span: spanOf(fit, format) });

export const fitTone = ({ kind }) => (kind === 'inside' ? 'brand' : 'warning');

// "$12.00 more than the cheapest, but inside your window and rated 4.8 by 40 customers."
export function tradeOffText(quote, isAlone, { t, format }) {
  const figures = {
    amount: format.money(quote.extraMinor),
    span: spanOf(quote.fit, format),
    stars: format.rating(quote.ratingAvg),
    customers: t('quotes.customers', { count: quote.reviewCount }),
  };
  const term = (kind) => t(`quotes.terms.${isAlone && kind === 'same_price' ? 'alone' : kind}`, figures);
  function list(kinds) {
    const [first, second, third] = kinds.map(term);
    return second ? t(third ? 'quotes.why.three' : 'quotes.why.two', { first, second, third }) : first;
  }
  const { lead, but } = tradeOff(quote);
  return t(but.length ? 'quotes.why.mixed' : 'quotes.why.plain', {
    lead: list(lead),
    but: but.length ? list(but) : '',
  });
}
