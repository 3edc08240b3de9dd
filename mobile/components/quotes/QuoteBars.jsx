// The strips around the list of quotes.
import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Button, IconButton, Row, Text } from '../ui';
import { BottomClearance } from '../ui/Screen';

export function ListIntro({ count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" wrap justify="space-between" style={styles.intro}>
      <Text variant="small" color="muted">
        {t('quotes.count', { count })}
      </Text>
      <Button
        small
        variant="plain"
        icon="information-outline"
        title={t('quotes.ranking.title')}
        style={styles.link}
        onPress={() => router.push('/ranking')}
      />
    </Row>
  );
}

// Floats over the list, so that its coming moves nothing.
export function NewsBar({ news: { added, stale }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = use(BottomClearance);
  const title = stale.size
    ? t('quotes.news.changed', { count: stale.size + added })
    : t('quotes.news.added', { count: added });
  return (
    <View aria-live="polite" style={[styles.news, { bottom }]}>
      {added + stale.size > 0 && (
        <Button
          variant="highlight"
          icon="refresh"
          title={title}
          style={styles.newsButton}
          onPress={onPress}
        />
      )}
    </View>
  );
}

export function CompareTray({ count, onOpen, onClear }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton icon="close" variant="outline" label={t('quotes.compare.clear')} onPress={onClear} />
      <Button
        grow
        icon="view-column-outline"
        disabled={count < 2}
        title={count < 2 ? t('quotes.compare.oneMore') : t('quotes.compare.open', { number: count })}
        onPress={onOpen}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  intro: { marginTop: -space.md, marginBottom: -space.sm, paddingStart: space.xs, minHeight: TOUCH_SIZE },
  link: { paddingHorizontal: space.xs, flexShrink: 1 },
  news: { position: 'absolute', width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  newsButton: { borderRadius: radius.full, paddingHorizontal: space.xl, boxShadow: shadows.float },
}));
