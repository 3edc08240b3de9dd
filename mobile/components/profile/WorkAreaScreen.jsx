import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { changeWorkArea } from '../../services/api/profile';
import { goBack } from '../../utils/navigation';
import { WorkAreaFields } from '../account/WorkAreaFields';
import { JobsAtOnce } from '../provider/JobsAtOnce';
import { Button, Header, Screen, UnsavedGuard } from '../ui';

function Editor({ isProvider, profile }) {
  const { t } = useTranslation();
  const offered = useConfig().categories;
  const saved = {
    pin: { lat: profile.lat, lng: profile.lng },
    categories: profile.categories.filter((code) => offered.includes(code)),
    radiusKm: profile.radiusKm,
  };
  const [area, setArea] = useState(saved);
  const save = useAction(changeWorkArea, { success: t('common.saved'), onSuccess: goBack });

  const { pin, categories, radiusKm } = area;
  const errors = {
    categories: isProvider && categories.length === 0 && t('account.application.categoriesMissing'),
    pin: !pin && t('account.application.baseMissing'),
  };

  return (
    <Screen
      header={<Header title={t('profile.menu.workArea')} />}
      footer={
        <Button
          title={t('common.save')}
          disabled={Object.values(errors).some(Boolean)}
          busy={save.isBusy}
          needsNetwork
          onPress={() => save.run({ ...pin, ...(isProvider && { categories, radiusKm }) })}
        />
      }
    >
      <WorkAreaFields
        value={area}
        errors={errors}
        onChange={(change) => setArea((before) => ({ ...before, ...change }))}
      />
      {isProvider && <JobsAtOnce />}
      <UnsavedGuard isChanged={JSON.stringify(area) !== JSON.stringify(saved)} save={save} />
    </Screen>
  );
}

export default function WorkAreaScreen() {
  const { role, profile } = useUser();
  return profile ? (
    <Editor isProvider={role === 'provider'} profile={profile} />
  ) : (
    <Redirect href="/profile" />
  );
}
