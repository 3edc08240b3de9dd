import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../services/api/errors';
import { settleIntents, watchWrites } from '../services/api/intents';
import { refreshData } from '../services/cache';
import { toast } from '../services/toast';

const IDLE = { status: 'idle' };

// Runs one write at a time, reports its failure and reloads what is on screen.
// `run(input)` never throws: it resolves to true when the write succeeded. If the answer is lost, the action
// says so and waits. Should the user go elsewhere meanwhile, the app's banner tells the outcome in its place.
export function useAction(write, options = {}) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const [{ status, input, error }, setState] = useState(IDLE);
  const latest = useRef(null);
  const current = useRef(null);

  useLayoutEffect(() => {
    latest.current = { ...options, write, t, navigation };
  });

  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const run = useCallback(async function run(input) {
    if (current.current?.isLost) settleIntents();
    if (current.current) return false;

    const attempt = {
      isWatching: () =>
        current.current === attempt && isMounted.current && latest.current.navigation?.isFocused() !== false,
      onLost() {
        attempt.isLost = true;
        setState({ status: 'lost', input });
      },
    };
    current.current = attempt;
    setState({ status: 'busy', input });

    async function conclude() {
      const answer = await watchWrites(() => latest.current.write(input), attempt);
      if (attempt.isLost && !attempt.isWatching()) return IDLE;
      const { success, onSuccess } = latest.current;
      if (success) toast.success(success);
      await onSuccess?.(answer, input);
      return { status: 'done', input };
    }

    function report(error) {
      if (attempt.isLost && !attempt.isWatching()) return IDLE;
      const { onError, inlineError, t } = latest.current;
      onError?.(error, input);
      if (!inlineError && !attempt.isLost && error.kind !== 'signedOut') {
        const retry = { label: t('common.retry'), onPress: () => run(input) };
        toast.error(messageOf(error), error.isTemporary ? retry : undefined);
      }
      return { status: 'failed', input, error };
    }

    const outcome = await conclude().catch(report);
    // A refusal often means that the screen was out of date, so it reloads then too.
    if (latest.current.refresh !== false) refreshData(latest.current.refresh);
    if (current.current !== attempt) return false;
    current.current = null;
    setState(outcome);
    return outcome.status === 'done';
  }, []);

  const reset = useCallback(() => {
    if (current.current && !current.current.isLost) return;
    current.current = null;
    setState(IDLE);
  }, []);

  const failure = error ? messageOf(error) : undefined;
  return {
    run,
    isBusy: status === 'busy',
    isDone: status === 'done',
    input,
    error,
    errorText: status === 'lost' ? t('sync.errors.lost') : failure,
    reset,
  };
}
