import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../services/api/errors';
import { radius, space, themedStyles } from '../../styles/theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { Fact } from './Rows';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';

// `action` is a Button's props.
export function EmptyState({ icon, tone, title, hint, action, children }) {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" style={styles.empty}>
      <View style={styles.halo}>
        <IconDisc icon={icon} tone={tone} size={76} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('common.errors.title')}
      hint={messageOf(error)}
      action={{ title: t('common.retry'), icon: 'refresh', variant: 'tinted', onPress: onRetry }}
    />
  );
}

// Draws `children(data)` once there is data, and until then why there is none.
export function Loaded({ query, skeleton = <SkeletonCards />, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
      />
    );
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Fact
        icon="cloud-off-outline"
        color="warning"
        text={t('common.offline.banner')}
        maxFontSizeMultiplier={1.2}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones, shadows }) => ({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  halo: {
    padding: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  words: { maxWidth: 320 },
  action: { paddingHorizontal: space.xl },
  banner: {
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: tones.warning.tint,
  },
}));
