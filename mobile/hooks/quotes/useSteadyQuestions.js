import { useState } from 'react';
import { threadsOnRequest } from '../../services/api/messages';
import { useRecord } from '../useData';
import { useIsFresh, WATCHING_AGE } from './useIsFresh';

// The threads of providers who have no quote. They stand above the quotes, so they are held while those are.
export function useSteadyQuestions(requestId, areQuotesHeld) {
  const query = useRecord(threadsOnRequest(requestId), WATCHING_AGE);
  const mayHold = useIsFresh(query) && areQuotesHeld;
  const [held, setHeld] = useState(null);
  const latest = (query.data?.items ?? []).filter(({ hasQuote }) => !hasQuote);
  if (mayHold !== Boolean(held)) setHeld(mayHold ? latest : null);

  const placed = held ?? latest;
  const isNew = ({ providerId }) => !placed.some((row) => row.providerId === providerId);
  return { placed, added: latest.filter(isNew).length, release: () => setHeld(null) };
}
