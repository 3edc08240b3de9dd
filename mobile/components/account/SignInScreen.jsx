import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfig } from '../../context/AppContext';
import { languages } from '../../localization';
import { chooseLanguage } from '../../services/preferences';
import { radius, space } from '../../styles/theme';
import { DemoMark } from '../demo/DemoMark';
import { Button, Card, Column, Gradient, Row, Screen, Text } from '../ui';
import { HEADER_OVERLAP } from '../ui/Header';
import { SampleUsers } from './SampleUsers';
import { CodeForm, ContactForm } from './SignInForms';
import { Logo, Street } from './Street';

function Welcome({ overlap }) {
  const { t, i18n } = useTranslation();
  const { top } = useSafeAreaInsets();
  const other = i18n.language === 'ar' ? 'en' : 'ar';
  const shape = {
    gap: space.lg,
    paddingTop: top + space.md,
    paddingBottom: overlap ? HEADER_OVERLAP : 0,
    borderBottomStartRadius: radius.xl,
    borderBottomEndRadius: radius.xl,
  };

  return (
    <Gradient style={shape}>
      <Column gap="lg" style={{ paddingHorizontal: space.lg }}>
        <Row gap="sm">
          <Logo size={32} />
          <Text variant="heading" color="onHeader" grow>
            {t('common.appName')}
          </Text>
          <DemoMark />
          <Button
            title={languages[other].name}
            icon="translate"
            variant="glass"
            small
            onPress={() => chooseLanguage(other)}
          />
        </Row>
        <Column gap="xs">
          <Text variant="display" color="onHeader" align="center" role="heading" aria-level={1}>
            {t('account.welcome.title')}
          </Text>
          <Text color="onHeaderMuted" align="center">
            {t('account.welcome.text')}
          </Text>
        </Column>
      </Column>
      <Street />
    </Gradient>
  );
}

export default function SignInScreen() {
  const { demo } = useConfig();
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState(null);

  return (
    <Screen overlap header={<Welcome />}>
      <Card gap="lg">
        {sentTo ? (
          <CodeForm contact={sentTo} onBack={() => setSentTo(null)} />
        ) : (
          <ContactForm value={typed} onChange={setTyped} onSent={setSentTo} />
        )}
      </Card>
      {demo && !sentTo && <SampleUsers />}
    </Screen>
  );
}
