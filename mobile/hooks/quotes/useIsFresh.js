import { useState } from 'react';
import { useIsShown } from '../useIsShown';

// For the options of a query that useIsFresh is given.
export const WATCHING_AGE = { notifyOnChangeProps: ['data', 'error', 'isPaused', 'dataUpdatedAt'] };

// Whether the server has answered since the screen was last shown. A saved copy may be days old.
export function useIsFresh({ dataUpdatedAt: answeredAt }) {
  const isShown = useIsShown();
  const [before, setBefore] = useState({ isShown, answeredAt });
  if (before.isShown !== isShown) setBefore({ isShown, answeredAt });
  return before.isShown === isShown && answeredAt > before.answeredAt;
}
