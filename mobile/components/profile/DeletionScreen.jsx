import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { forgetUser, outstandingRecord, requestDeletion } from '../../services/api/profile';
import { walletRecord } from '../../services/api/wallet';
import { toast } from '../../services/toast';
import { goToStart } from '../../utils/navigation';
import { Button, Callout, ConfirmSheet, Header, ListRow, RecordScreen, RowGroup, Section } from '../ui';
import { Outstanding } from './Outstanding';

const STAGES = { now: 'logout', meanwhile: 'undo-variant', later: 'eraser' };

function Confirmation({ outstanding: { pointsBalance, cashBalanceMinor } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useUser();
  const [step, setStep] = useState('closed');
  const request = useAction(requestDeletion, {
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
        variant="danger"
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

export default function DeletionScreen() {
  const { t } = useTranslation();
  const query = useRecord(outstandingRecord);
  const wallet = useRecord(walletRecord).data;

  return (
    <RecordScreen
      query={query}
      header={<Header title={t('profile.deletion.header')} />}
      footer={(outstanding) => <Confirmation outstanding={outstanding} />}
    >
      {(outstanding) => (
        <>
          <Outstanding outstanding={outstanding} wallet={wallet} />
          <Section title={t('profile.deletion.whatHappens')}>
            <RowGroup>
              {Object.entries(STAGES).map(([stage, icon]) => (
                <ListRow
                  key={stage}
                  icon={icon}
                  tone="neutral"
                  title={t(`profile.deletion.stages.${stage}.title`)}
                  subtitle={t(`profile.deletion.stages.${stage}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </RecordScreen>
  );
}
