import { parseCode } from '@greenstoop/core/typed-numbers.js';
import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkCode } from '../../services/api/jobs';
import { haptics } from '../../services/haptics';
import { changeEntry, CODE_PROBLEMS, entryOf } from '../../services/outbox';
import { sendOutbox } from '../../services/outboxSender';
import { atMost } from '../../utils/atMost';
import { useAction } from '../useAction';

// Resolves to whether the server could be asked, and throws its refusal.
async function verify(job, code) {
  await atMost(sendOutbox());
  if (!onlineManager.isOnline() || entryOf(job.id)?.steps.length) return false;
  try {
    await checkCode(job.id, code);
    return true;
  } catch (error) {
    if (error.isTemporary) return false;
    throw error;
  }
}

// Takes the code at the door, as soon as its sixth digit is typed.
// Where the server cannot check it, a typed one must be typed twice.
export function useHandoverCode(job) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [firstEntry, setFirstEntry] = useState(null);
  const [error, setError] = useState(null);

  function keep(code, isCodeChecked) {
    haptics.success();
    changeEntry(job, ({ door }) => ({ problem: null, door: { ...door, code, isCodeChecked } }));
  }

  function startOver(message) {
    haptics.error();
    setTyped('');
    setFirstEntry(null);
    setError(message);
  }

  const check = useAction(({ code }) => verify(job, code), {
    inlineError: true,
    refresh: ['/pickups'],
    onSuccess(isChecked, { code, isScanned }) {
      if (isChecked || isScanned) return keep(code, isChecked);
      setTyped('');
      setFirstEntry(code);
    },
    onError(failure) {
      if (CODE_PROBLEMS.includes(entryOf(job.id)?.problem?.code)) changeEntry(job, () => ({ problem: null }));
      // The job itself says that its code is locked, and for how long.
      const isLocked = failure.code === 'code_locked' || failure.body?.triesLeft === 0;
      startOver(isLocked ? null : failure.message);
    },
  });

  function submit(text) {
    const { value: code, error: cause } = parseCode(text);
    setError(cause);
    if (cause) return;
    if (!firstEntry) check.run({ code });
    else if (code === firstEntry) keep(code, false);
    else startOver(t('collector.code.differs'));
  }

  return {
    typed,
    error,
    isRepeating: Boolean(firstEntry),
    isBusy: check.isBusy,
    type(text) {
      setTyped(text);
      setError(null);
      if (parseCode(text).value) submit(text);
    },
    submit: () => submit(typed),
    submitScanned: (code) => check.run({ code, isScanned: true }),
  };
}
