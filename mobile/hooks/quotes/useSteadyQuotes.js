import { isOnOffer } from '@greenstoop/core/quote-comparison.js';
import { useMemo, useState } from 'react';
import { quotesOnRequest } from '../../services/api/comparison';
import { useRecord } from '../useData';
import { useIsShown } from '../useIsShown';
import { useIsFresh, WATCHING_AGE } from './useIsFresh';
import { useSteadyQuestions } from './useSteadyQuestions';

const NONE = [];
const NO_NEWS = { added: 0, changed: 0 };
const WITHDRAWN = { status: 'withdrawn', group: 'withdrawn', tags: NONE, isPriceLow: false };

function newsSince(placed, current) {
  const hasChanged = ({ id, version, group }) => {
    const now = current.get(id);
    return now?.version !== version || now.group !== group;
  };
  const kept = placed.filter(({ id }) => current.has(id));
  return { added: current.size - kept.length, changed: placed.filter(hasChanged).length };
}

// Keeps each quote's place until the resident asks for the news, so that nothing moves under a finger.
// `placed` gives the order, and `factsOf` what is true of one of those now. Nothing is held of a screen that
// was left, or of a list with nothing to accept. A saved copy, and a first quote, which must not pass for the
// only one, are held only once they are touched.
export function useSteadyQuotes(requestId) {
  const query = useRecord(quotesOnRequest(requestId), WATCHING_AGE);
  const { data } = query;
  const isShown = useIsShown();
  const isFresh = useIsFresh(query);
  const [held, setHeld] = useState(null);
  const latest = data?.items ?? NONE;
  const onOffer = latest.filter(isOnOffer).length;
  const canHold = isShown && data?.request.status === 'open' && onOffer > 0;
  const current = useMemo(() => new Map(latest.map((quote) => [quote.id, quote])), [latest]);
  const news = useMemo(() => (held ? newsSince(held.items, current) : NO_NEWS), [held, current]);
  const questions = useSteadyQuestions(requestId, Boolean(held));
  const hasNews = news.added + news.changed + questions.added > 0;

  if (held && (!canHold || held.request.version !== data.request.version)) setHeld(null);
  else if (held ? held !== data && !hasNews : canHold && onOffer > 1 && isFresh) setHeld(data);

  return {
    query,
    latest,
    placed: held?.items ?? latest,
    factsOf: (quote) => current.get(quote.id) ?? { ...quote, ...WITHDRAWN },
    questions: questions.placed,
    news: { added: news.added, changed: news.changed + questions.added },
    hasNews,
    hold: () => canHold && !held && setHeld(data),
    release() {
      setHeld(null);
      questions.release();
    },
  };
}
