import { QUOTE_SORTS, sortQuotes, tellingSorts } from '@greenstoop/core/quote-comparison.js';
import { startTransition, useMemo, useState } from 'react';
import { createStore } from '../../utils/store';

const acceptedFirst = (a, b) => (b.status === 'accepted') - (a.status === 'accepted');

const withHeadings = (quotes) =>
  quotes.flatMap((quote, index) =>
    quote.group === (quotes[index - 1]?.group ?? 'meets') ? quote : [{ heading: quote.group }, quote],
  );

function rowsBySort(quotes, isOpen) {
  const arrange = isOpen ? withHeadings : (sorted) => sorted.sort(acceptedFirst);
  return Object.fromEntries(QUOTE_SORTS.map((sort) => [sort, arrange(sortQuotes(quotes, sort))]));
}

// A price for less than the request would mislead in a tab.
const priceOf = (quote) => (quote?.group === 'meets' ? quote.totalMinor : null);

const leadingPrices = (quotes) =>
  Object.fromEntries(QUOTE_SORTS.map((sort) => [sort, priceOf(sortQuotes(quotes, sort)[0])]));

// The quotes in each order, with `{ heading }` before each later group, and the tabs that choose one.
// Which tabs there are is held with the places; what each leads with is a fact.
// The store `tapped` has the choice at once, and `sort` follows it, so that a tap need not redraw the screen.
export function useSorts({ placed, latest }, isOpen) {
  const [tapped] = useState(() => createStore('best'));
  const [chosen, setChosen] = useState('best');
  const orders = useMemo(() => rowsBySort(placed, isOpen), [placed, isOpen]);
  const telling = useMemo(() => tellingSorts(placed), [placed]);
  const prices = useMemo(() => leadingPrices(latest), [latest]);
  const sort = isOpen ? chosen : 'best';

  // The tab that was chosen stays, whatever it tells by now.
  const offered =
    sort === 'best' ? telling : QUOTE_SORTS.filter((one) => [...telling, 'best', sort].includes(one));
  const showsPrices = new Set(offered.map((one) => priceOf(orders[one][0]))).size > 1;
  const tabs = isOpen ? offered.map((one) => ({ sort: one, price: prices[one] })) : [];

  function choose(one) {
    tapped.set(one);
    startTransition(() => setChosen(one));
  }

  return { orders, tabs, showsPrices, tapped, sort, choose };
}
