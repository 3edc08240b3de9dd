import { REJECT_REASONS } from '@greenstoop/core/pickup-states.js';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { giveJobBack } from '../../services/api/jobs';
import { refreshData } from '../../services/cache';
import { forgetJob } from '../../services/outbox';
import { toast } from '../../services/toast';
import { goBack } from '../../utils/navigation';
import { Button, ConfirmSheet, ReasonSheet } from '../ui';

export function LocationSheet({ onRetry, ...sheet }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      needsNetwork={false}
      title={t('collector.travel.noLocation')}
      text={t('collector.travel.locationNeeded')}
      confirmTitle={t('common.retry')}
      onConfirm={onRetry}
      {...sheet}
    >
      {Platform.OS !== 'web' && (
        <Button variant="outline" title={t('collector.openSettings')} onPress={openSettings} />
      )}
    </ConfirmSheet>
  );
}

export function RejectSheet({ onReject, ...sheet }) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      danger
      needsNetwork={false}
      title={t('collector.reject.title')}
      text={t('collector.reject.text')}
      confirmTitle={t('collector.reject.confirm')}
      reasons={REJECT_REASONS.map((value) => ({ value, label: t(`collector.reasons.${value}`) }))}
      onConfirm={(rejection) => {
        sheet.onClose();
        onReject(rejection);
      }}
      {...sheet}
    />
  );
}

export function GiveBackSheet({ job, ...sheet }) {
  const { t } = useTranslation();
  const [isGivenBack, setGivenBack] = useState(false);
  const giveBack = useAction(() => giveJobBack(job.id), {
    inlineError: true,
    refresh: false,
    async onSuccess() {
      await forgetJob(job);
      setGivenBack(true);
      sheet.onClose();
    },
  });

  function leave() {
    if (!isGivenBack) return;
    goBack();
    refreshData(['/pickups']);
    toast.success(t('collector.giveBack.done'));
  }

  return (
    <ConfirmSheet
      danger
      title={t('collector.giveBack.title')}
      text={t('collector.giveBack.text')}
      confirmTitle={t('collector.giveBack.confirm')}
      cancelTitle={t('collector.giveBack.keep')}
      busy={giveBack.isBusy}
      error={giveBack.errorText}
      onConfirm={giveBack.run}
      onHidden={leave}
      {...sheet}
    />
  );
}
