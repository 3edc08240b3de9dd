import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeContact, requestContactCode } from '../../services/api/profile';
import { goBack } from '../../utils/navigation';
import { CodeForm, ContactForm } from '../account/SignInForms';
import { Card, Fact, Header, Screen } from '../ui';

export default function NewContactScreen() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams().kind === 'email' ? 'email' : 'phone';
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState(null);

  return (
    <Screen header={<Header title={t(`profile.signIn.new.${kind}`)} />}>
      <Card gap="lg">
        {sentTo ? (
          <CodeForm
            contact={sentTo}
            submitTitle={t('common.save')}
            requestCode={requestContactCode}
            redeemCode={changeContact}
            outcome={{ success: t('common.saved'), onSuccess: goBack }}
            onBack={() => setSentTo(null)}
          />
        ) : (
          <ContactForm
            kind={kind}
            requestCode={requestContactCode}
            value={typed}
            onChange={setTyped}
            onSent={setSentTo}
          />
        )}
      </Card>
      <Fact icon="information-outline" text={t('profile.signIn.kept')} />
    </Screen>
  );
}
