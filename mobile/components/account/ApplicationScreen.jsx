import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { submitApplication } from '../../services/api/account';
import { toast } from '../../services/toast';
import { Button, Callout, Header, Screen } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { WorkAreaFields } from './WorkAreaFields';

const DEFAULT_RADIUS_KM = 10;

export default function ApplicationScreen({ onBack, onSent, children }) {
  const { t } = useTranslation();
  const { role, profile } = useUser();
  const config = useConfig();
  const [wasSubmitted, setSubmitted] = useState(false);
  const { draft, update, discard, isReady } = useDraft('application', {
    photos: [],
    pin: profile && { lat: profile.lat, lng: profile.lng },
    categories: profile?.categories ?? [],
    radiusKm: profile?.radiusKm ?? DEFAULT_RADIUS_KM,
  });
  const send = useAction(submitApplication, {
    success: t('account.application.sent'),
    async onSuccess() {
      await discard();
      onSent?.();
    },
  });

  const isProvider = role === 'provider';
  const categories = draft.categories.filter((code) => config.categories.includes(code));
  const problems = {
    photos: draft.photos.length === 0 && t('account.application.idMissing'),
    categories: isProvider && categories.length === 0 && t('account.application.categoriesMissing'),
    pin: !draft.pin && t('account.application.baseMissing'),
  };
  const errors = wasSubmitted ? problems : {};

  function submit() {
    setSubmitted(true);
    if (Object.values(problems).some(Boolean)) return toast.error(t('common.checkFields'));
    send.run({
      idPhotoId: draft.photos[0].id,
      ...draft.pin,
      ...(isProvider && { categories, radiusKm: draft.radiusKm }),
    });
  }

  return (
    <Screen
      header={
        <Header title={t('account.application.title')} subtitle={t(`common.roles.${role}`)} back={onBack} />
      }
      footer={
        <Button title={t('account.application.submit')} busy={send.isBusy} needsNetwork onPress={submit} />
      }
    >
      {profile?.vetStatus === 'rejected' && (
        <Callout tone="danger" title={t('account.vetting.rejected')} text={profile.rejectionReason} />
      )}
      {isReady && (
        <>
          <PhotoPicker
            label={t('account.application.id')}
            hint={t('account.application.idHint')}
            error={errors.photos}
            photos={draft.photos}
            onChange={(photos) => update({ photos })}
          />
          <WorkAreaFields value={draft} onChange={update} errors={errors} />
          {children}
        </>
      )}
    </Screen>
  );
}
