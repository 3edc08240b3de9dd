import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { signOutOtherDevices } from '../../services/api/profile';
import { leftToRight } from '../../utils/format';
import { CONTACT_KINDS } from '../account/SignInForms';
import { Button, ConfirmSheet, Header, ListRow, RowGroup, Screen, Section } from '../ui';

export default function SignInSettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const signOut = useAction(signOutOtherDevices, {
    success: t('profile.devices.done'),
    refresh: false,
    onSuccess: close,
  });

  return (
    <Screen header={<Header title={t('profile.signIn.title')} />}>
      <Section title={t('profile.signIn.contacts')} hint={t('profile.signIn.contactsHint')}>
        <RowGroup>
          {['phone', 'email'].map((kind) => (
            <ListRow
              key={kind}
              icon={CONTACT_KINDS[kind].icon}
              title={t(`account.contact.${kind}`)}
              subtitle={user[kind] ? leftToRight(user[kind]) : t('profile.signIn.none')}
              onPress={() => router.push(`/settings/contact?kind=${kind}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('profile.devices.title')} hint={t('profile.devices.hint')}>
        <Button
          title={t('profile.devices.signOut')}
          icon="logout"
          variant="outline"
          needsNetwork
          onPress={() => setAsking(true)}
        />
      </Section>
      <ConfirmSheet
        visible={isAsking}
        title={t('profile.devices.question')}
        text={t('profile.devices.text')}
        confirmTitle={t('profile.devices.confirm')}
        busy={signOut.isBusy}
        onConfirm={signOut.run}
        onClose={close}
      />
    </Screen>
  );
}
