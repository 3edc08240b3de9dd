import { SECOND } from '@greenstoop/core/durations.js';
import { useEffect, useReducer } from 'react';
import { useConfig } from '../context/AppContext';
import { serverNow } from '../services/api/config';
import { useIsShown } from './useIsShown';

// The server's time in epoch milliseconds, redrawn every `tickMs` and when the server's clock jumps.
export function useNow(tickMs = 30 * SECOND) {
  const [, tick] = useReducer((count) => count + 1, 0);
  const isShown = useIsShown();
  useConfig();

  useEffect(() => {
    if (!isShown) return;
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [isShown, tickMs]);

  return serverNow();
}
