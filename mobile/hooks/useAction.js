import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../services/api/errors';
import { refreshData } from '../services/cache';
import { toast } from '../services/toast';

// Runs one write at a time, reports its failure and reloads what is on screen.
// `run(input)` never throws: it resolves to true when the write succeeded.
export function useAction(write, { success, onSuccess, onError, inlineError, refresh } = {}) {
  const { t } = useTranslation();
  const isRunning = useRef(false);

  const mutation = useMutation({
    mutationFn: (input) => write(input),
    async onSuccess(answer, input) {
      if (success) toast.success(success);
      await onSuccess?.(answer, input);
    },
    onError(error, input) {
      onError?.(error, input);
      if (inlineError || error.kind === 'signedOut') return;
      const retry = { label: t('common.retry'), onPress: () => run(input) };
      toast.error(messageOf(error), error.isTemporary ? retry : undefined);
    },
    // A refusal often means that the screen was out of date, so it reloads then too.
    onSettled() {
      if (refresh !== false) refreshData(refresh);
    },
  });

  const { mutateAsync, isPending, isSuccess, error, variables, reset } = mutation;

  const run = useCallback(
    async (input) => {
      if (isRunning.current) return false;
      isRunning.current = true;
      const [outcome] = await Promise.allSettled([mutateAsync(input)]);
      isRunning.current = false;
      return outcome.status === 'fulfilled';
    },
    [mutateAsync],
  );

  return {
    run,
    isBusy: isPending,
    isDone: isSuccess,
    input: variables,
    error,
    errorText: error ? messageOf(error) : undefined,
    reset,
  };
}
