import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfig } from '../../context/AppContext';
import { languages } from '../../localization';
import { requestCode, signIn } from '../../services/api/account';
import { chooseLanguage } from '../../services/preferences';
import { radius, space } from '../../styles/theme';
import { DemoMark } from '../demo/DemoMark';
import { HelpButton } from '../help/HelpButton';
import { Button, Card, Column, Gradient, IconButton, Row, Screen, Text } from '../ui';
import { HEADER_OVERLAP } from '../ui/Header';
import { SampleUsers } from './SampleUsers';
import { CodeForm, ContactForm } from './SignInForms';
import { Logo, Street } from './Street';

// Lower than this, the picture would push the form off the screen.
const HEIGHT_FOR_STREET = 600;
// Narrower than this, the top line has no room for the other language's name.
const WIDTH_FOR_LANGUAGE = 340;
const TITLE = { role: 'heading', 'aria-level': 1 };

// `isBrief` leaves only the top line, so that the code and its error stay above the keyboard.
function Welcome({ overlap, isBrief }) {
  const { t, i18n } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const hasStreet = !isBrief && height / fontScale >= HEIGHT_FOR_STREET;
  const other = i18n.language === 'ar' ? 'en' : 'ar';
  const switcher = { icon: 'translate', variant: 'glass', onPress: () => chooseLanguage(other) };
  const shape = {
    gap: space.lg,
    paddingTop: top + space.md,
    paddingBottom: (overlap ? HEADER_OVERLAP : 0) + (hasStreet ? 0 : space.lg),
    borderBottomStartRadius: radius.xl,
    borderBottomEndRadius: radius.xl,
  };

  return (
    <Gradient style={shape}>
      <Column gap="lg" style={{ paddingHorizontal: space.lg }}>
        <Row gap="sm">
          <Logo size={32} />
          <Text variant="heading" color="onHeader" grow maxFontSizeMultiplier={1.2} {...(isBrief && TITLE)}>
            {t('common.appName')}
          </Text>
          <DemoMark />
          {width / fontScale < WIDTH_FOR_LANGUAGE ? (
            <IconButton label={languages[other].name} {...switcher} />
          ) : (
            <Button title={languages[other].name} small {...switcher} />
          )}
        </Row>
        {!isBrief && (
          <Column gap="xs">
            <Text variant="display" color="onHeader" align="center" maxFontSizeMultiplier={1} {...TITLE}>
              {t('account.welcome.title')}
            </Text>
            <Text color="onHeaderMuted" align="center" maxFontSizeMultiplier={1.4}>
              {t('account.welcome.text')}
            </Text>
          </Column>
        )}
      </Column>
      {hasStreet && <Street />}
    </Gradient>
  );
}

export default function SignInScreen() {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState(null);

  return (
    <Screen overlap header={<Welcome isBrief={Boolean(sentTo)} />}>
      <Card gap="lg">
        {sentTo ? (
          <CodeForm
            contact={sentTo}
            submitTitle={t('account.code.submit')}
            requestCode={requestCode}
            redeemCode={signIn}
            onBack={() => setSentTo(null)}
          />
        ) : (
          <ContactForm requestCode={requestCode} value={typed} onChange={setTyped} onSent={setSentTo} />
        )}
      </Card>
      {demo && !sentTo && <SampleUsers />}
      <HelpButton />
    </Screen>
  );
}
