import { SECOND } from '@greenstoop/core/durations.js';
import { useEffect } from 'react';
import { lostIntents, resumeIntents, settleIntents } from '../services/api/intents';
import { session } from '../services/session';
import { useStore } from '../utils/store';
import { useOnline } from './useOnline';

const ASK_EVERY = 3 * SECOND;

// The writes whose answers were lost, in this run or an earlier one. It keeps asking what came of them.
export function useLostIntents() {
  const signIn = useStore(session);
  const intents = useStore(lostIntents);
  const shouldAsk = useOnline() && intents.some(({ outcome }) => !outcome);

  useEffect(() => {
    if (signIn) resumeIntents();
  }, [signIn]);

  useEffect(() => {
    if (!shouldAsk) return;
    settleIntents();
    const timer = setInterval(settleIntents, ASK_EVERY);
    return () => clearInterval(timer);
  }, [shouldAsk]);

  return intents;
}
