import { REJECT_REASONS } from '@greenstoop/core/pickup-states.js';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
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

export function FarArrivalSheet({ km, ...sheet }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      needsNetwork={false}
      title={t('collector.travel.far', { distance: useFormat().distance(km) })}
      text={t('collector.travel.farText')}
      confirmTitle={t('collector.travel.atDoor')}
      cancelTitle={t('collector.travel.notYet')}
      {...sheet}
    />
  );
}

// Nobody has to be home before their slot. Until then, gives the words that say so.
function useTooEarly({ slotStart }) {
  const { t } = useTranslation();
  const format = useFormat();
  return useNow() < Date.parse(slotStart)
    ? t('collector.reject.notBefore', { time: format.time(slotStart) })
    : undefined;
}

export function RejectSheet({ job, onReject, ...sheet }) {
  const { t } = useTranslation();
  const tooEarly = useTooEarly(job);
  // A missing bag has a sheet of its own, with a photo.
  const reasons = REJECT_REASONS.filter((value) => value !== 'nobody_home' || !job.leftOutside).map(
    (value) => ({
      value,
      label: t(`collector.reasons.${value}`),
      ...(value === 'nobody_home' && { subtitle: tooEarly, disabled: Boolean(tooEarly) }),
    }),
  );
  return (
    <ReasonSheet
      danger
      needsNetwork={false}
      title={t('collector.reject.title')}
      text={t('collector.reject.text')}
      confirmTitle={t('collector.reject.confirm')}
      reasons={reasons}
      onConfirm={onReject}
      {...sheet}
    />
  );
}

export function MissingBagSheet({ job, onReject, ...sheet }) {
  const { t } = useTranslation();
  const tooEarly = useTooEarly(job);
  return (
    <ConfirmSheet
      danger
      needsNetwork={false}
      title={t('collector.outside.missingTitle')}
      text={tooEarly ?? t('collector.outside.missingText')}
      confirmTitle={t('collector.outside.missingConfirm')}
      disabled={Boolean(tooEarly)}
      onConfirm={() => onReject({ reason: 'nobody_home' })}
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
