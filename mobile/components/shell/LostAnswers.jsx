import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLostIntents } from '../../hooks/useLostIntents';
import { forgetIntent } from '../../services/api/intents';
import { space, themedStyles } from '../../styles/theme';
import { Icon, IconButton, Row, Text } from '../ui';

const SUBJECTS = [
  [/^\/wallet\/withdraw$/, 'withdrawal'],
  [/^\/rewards\/cash$/, 'cashOut'],
  [/\/donate$/, 'donation'],
  [/\/redeem$/, 'voucher'],
  [/^\/checkout$/, 'payment'],
  [/^\/pickups$/, 'pickup'],
  [/^\/service-requests$/, 'request'],
  [/^\/quotes$/, 'quote'],
  [/^\/posts$/, 'post'],
  [/\/cancel$/, 'cancellation'],
];

const ICONS = { unknown: 'cloud-sync-outline', made: 'check-circle-outline' };

const subjectOf = ({ url, endsSignIn }) =>
  endsSignIn ? 'deletion' : (SUBJECTS.find(([path]) => path.test(url))?.[1] ?? 'change');

function Notice({ intent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outcome = 'unknown', why } = intent;
  return (
    <Row role="alert" style={styles.notice}>
      <Icon name={ICONS[outcome] ?? 'alert-circle-outline'} color="highlight" />
      <Text variant="small" color="onInverse" grow maxFontSizeMultiplier={1.3}>
        {t(`sync.outcomes.${outcome}`, { what: t(`sync.subjects.${subjectOf(intent)}`), why })}
      </Text>
      {intent.outcome && (
        <IconButton
          icon="close"
          variant="glass"
          aria-label={t('common.close')}
          onPress={() => forgetIntent(intent)}
        />
      )}
    </Row>
  );
}

// A strip above every screen. What came of a write stays there until it is dismissed, since it may be about money.
export function LostAnswers({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [intent] = useLostIntents();
  return (
    <>
      {intent && (
        <View style={[styles.strip, { paddingTop: insets.top }]}>
          <Notice key={intent.key} intent={intent} />
        </View>
      )}
      <SafeAreaInsetsContext value={intent ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { backgroundColor: colors.inverse },
  notice: { minHeight: 52, paddingVertical: space.xs, paddingStart: space.lg, paddingEnd: space.sm },
}));
