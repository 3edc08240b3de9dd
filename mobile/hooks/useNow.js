import { SECOND } from '@greenstoop/core/durations.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useConfig } from '../context/AppContext';
import { serverNow } from '../services/api/config';

// The server's time in epoch milliseconds, redrawn every `tickMs` and when the server's clock jumps.
export function useNow(tickMs = 30 * SECOND) {
  const [, tick] = useReducer((count) => count + 1, 0);
  const isShown = useIsFocused();
  useConfig();

  useEffect(() => {
    if (!isShown) return;
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [isShown, tickMs]);

  return serverNow();
}
