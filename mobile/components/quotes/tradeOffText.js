import { tradeOff } from '@greenstoop/core/quote-comparison.js';
import { spanOf } from '../terms/wording';

// "$12.00 more than the cheapest for the whole job, but inside your window and rated 4.8 by 40 customers."
// `field` says whether the quote is "alone", the only "complete" one, or has "rivals".
export function tradeOffText(quote, field, { t, format }) {
  const figures = {
    amount: format.money(quote.extraMinor),
    span: spanOf(quote.fit, format),
    stars: format.rating(quote.ratingAvg),
    customers: t('terms.customers', { count: quote.customerCount }),
  };
  const term = (kind) =>
    t(`quotes.terms.${kind === 'same_price' && field !== 'rivals' ? field : kind}`, figures);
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
