import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { forgetUser, requestDeletion } from '../../services/api/profile';
import { toast } from '../../services/toast';
import { goToStart } from '../../utils/navigation';
import { Button, Callout, ConfirmSheet } from '../ui';

export function DeletionButton({ outstanding: { pointsBalance, cashBalanceMinor }, variant = 'danger' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useUser();
  const [step, setStep] = useState('closed');
  const request = useAction(() => requestDeletion(id), {
    refresh: false,
    onSuccess: () => setStep('requested'),
  });

  async function leave() {
    if (step !== 'requested') return;
    await forgetUser(id);
    goToStart();
    toast.success(t('profile.deletion.done'));
  }

  return (
    <>
      <Button
        title={t('profile.deletion.title')}
        variant={variant}
        needsNetwork
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        danger
        visible={step === 'asking'}
        title={t('profile.deletion.question')}
        text={t('profile.deletion.text')}
        confirmTitle={t('profile.deletion.confirm')}
        busy={request.isBusy}
        onConfirm={request.run}
        onClose={() => !request.isBusy && setStep('closed')}
        onHidden={leave}
      >
        {cashBalanceMinor > 0 && (
          <Callout
            tone="warning"
            title={t('profile.deletion.cash', { amount: format.money(cashBalanceMinor) })}
            text={t('profile.deletion.cashText')}
          />
        )}
        {pointsBalance > 0 && (
          <Callout tone="warning" title={format.points(pointsBalance)} text={t('profile.deletion.points')} />
        )}
      </ConfirmSheet>
    </>
  );
}
