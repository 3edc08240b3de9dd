import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { toast } from '../../services/toast';
import { useAction } from '../useAction';

// Drives a payout's confirm sheet. A payout that the bank turns down is an answer and not an error,
// so it is told apart here, and the sheet stays open to say so.
export function usePayout(write, onSent) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const [failure, setFailure] = useState();

  const payout = useAction(write, {
    inlineError: true,
    onSuccess({ type, status, amountMinor }) {
      if (status === 'failed') return setFailure(t(`wallet.failed.${type}`));
      toast.success(t(`wallet.sent.${status}`, { amount: format.money(Math.abs(amountMinor)) }));
      setOpen(false);
      onSent?.();
    },
  });

  return {
    open() {
      setFailure(undefined);
      payout.reset();
      setOpen(true);
    },
    send(amount) {
      setFailure(undefined);
      payout.run(amount);
    },
    sheet: {
      visible: isOpen,
      busy: payout.isBusy,
      error: payout.errorText ?? failure,
      // The sheet is where a failure is told, so it stays until the answer is in.
      onClose: () => !payout.isBusy && setOpen(false),
    },
  };
}
