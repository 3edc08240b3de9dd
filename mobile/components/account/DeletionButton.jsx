import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { closeSignIn } from '../../services/api/account';
import { outstandingRecord, requestDeletion } from '../../services/api/profile';
import { Button, Callout, ConfirmSheet, Fact } from '../ui';

export function DeletionButton({ variant = 'danger' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outstanding = useRecord(outstandingRecord).data;
  const { pointsBalance, cashBalanceMinor, pendingPayoutMinor } = outstanding ?? {};
  const [step, setStep] = useState('closed');
  const request = useAction(requestDeletion, { refresh: false, onSuccess: () => setStep('requested') });

  return (
    <>
      <Button
        title={t('profile.deletion.title')}
        variant={variant}
        disabled={!outstanding}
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
        onHidden={() => step === 'requested' && closeSignIn({ isDeleted: true })}
      >
        {cashBalanceMinor > 0 && (
          <Callout
            tone="warning"
            title={t('profile.deletion.cash', { amount: format.money(cashBalanceMinor) })}
            text={t('profile.deletion.cashText')}
          />
        )}
        {pendingPayoutMinor > 0 && (
          <Callout
            title={t('profile.deletion.payout', { amount: format.money(pendingPayoutMinor) })}
            text={t('profile.deletion.payoutText')}
          />
        )}
        {pointsBalance > 0 && (
          <Callout tone="warning" title={format.points(pointsBalance)} text={t('profile.deletion.points')} />
        )}
        <Fact icon="timer-sand" text={t('profile.deletion.stages.delay.text')} />
      </ConfirmSheet>
    </>
  );
}
