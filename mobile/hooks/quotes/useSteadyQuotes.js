import { useMemo, useState } from 'react';

const isSameOffer = (one, other) => one.version === other.version && one.isLapsed === other.isLapsed;

// What has happened to the quotes on screen: `stale` maps an id to "changed" or "withdrawn".
function newsSince(shown, latest) {
  const unmatched = new Map(latest.map((quote) => [quote.id, quote]));
  const stale = new Map();
  for (const quote of shown) {
    const current = unmatched.get(quote.id);
    if (!current || !isSameOffer(current, quote)) stale.set(quote.id, current ? 'changed' : 'withdrawn');
    unmatched.delete(quote.id);
  }
  return { stale, added: unmatched.size };
}

const NONE = [];

// Keeps the list as the resident saw it until they ask for the news, so that nothing moves under a finger.
// It follows the server only until a saved copy is first replaced, and while there is nothing to compare:
// an untouched first quote must not pass for the only one.
export function useSteadyQuotes({ data, isFetchedAfterMount }) {
  const [held, setHeld] = useState(null);
  const latest = data?.items ?? NONE;
  const isChoosing = data?.request.status === 'open';
  const canHold = isChoosing && latest.length > 0;
  if (canHold && latest.length > 1 && isFetchedAfterMount && !held) setHeld(latest);

  const quotes = (isChoosing && held) || latest;
  return {
    quotes,
    news: useMemo(() => newsSince(quotes, latest), [quotes, latest]),
    hold: () => canHold && setHeld(quotes),
    catchUp: () => setHeld(null),
  };
}
