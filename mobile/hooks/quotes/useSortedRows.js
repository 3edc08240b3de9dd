import { QUOTE_SORTS, sortQuotes, tellingSorts } from '@greenstoop/core/quote-comparison.js';
import { useDeferredValue, useMemo, useState } from 'react';

const FIRST_SCREENFUL = 3;

const acceptedFirst = (a, b) => (b.status === 'accepted') - (a.status === 'accepted');

const withHeadings = (quotes) =>
  quotes.flatMap((quote, index) =>
    quote.group === (quotes[index - 1]?.group ?? 'meets') ? quote : [{ heading: quote.group }, quote],
  );

function rowsBySort(quotes, isOpen) {
  const arrange = isOpen ? withHeadings : (sorted) => sorted.sort(acceptedFirst);
  return Object.fromEntries(QUOTE_SORTS.map((sort) => [sort, arrange(sortQuotes(quotes, sort))]));
}

// The quotes in the chosen order, with `{ heading }` before each later group, and the tabs that choose it.
// Which tabs there are is held with the places; what each leads with is a fact.
export function useSortedRows({ placed, latest }, isOpen) {
  const [chosen, choose] = useState('best');
  const tabs = useMemo(
    () => (isOpen ? tellingSorts(placed) : []).map((sort) => ({ sort, leader: sortQuotes(latest, sort)[0] })),
    [placed, latest, isOpen],
  );
  const sort = tabs.some((tab) => tab.sort === chosen) ? chosen : 'best';
  const orders = useMemo(() => rowsBySort(placed, isOpen), [placed, isOpen]);

  // A tap redraws only what is in sight. The cards below follow once that is on the screen.
  const sortBelow = useDeferredValue(sort);
  const rows = orders[sortBelow].map((row, index) => (index < FIRST_SCREENFUL ? orders[sort][index] : row));
  return { rows, tabs, sort, choose };
}
