// The strips around the list of quotes.
import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Button, IconButton, Row, Section, Text } from '../ui';
import { BottomClearance } from '../ui/Screen';

function summaryOf({ onOffer, complete }, t) {
  if (onOffer === 0) return t('quotes.summary.noneOnOffer');
  if (complete === onOffer) return t('quotes.summary.all', { count: onOffer });
  return complete ? t('quotes.summary.some', { count: complete, onOffer }) : t('quotes.summary.none');
}

export function ListIntro({ counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsCramped();
  return (
    <Row gap="sm" wrap={isStacked} style={styles.intro}>
      <Text variant="label" color={counts.complete ? 'muted' : 'warning'} grow={!isStacked}>
        {summaryOf(counts, t)}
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

export function GroupHeading({ group }) {
  const { t } = useTranslation();
  return <Section title={t(`quotes.groups.${group}`)} hint={t(`quotes.groups.${group}Hint`)} />;
}

// Floats over the list, so that its coming moves nothing.
export function NewsBar({ news: { added, changed }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = use(BottomClearance);
  const title = changed
    ? t('quotes.news.changed', { count: changed + added })
    : t('quotes.news.added', { count: added });
  return (
    <View aria-live="polite" style={[styles.news, { bottom }]}>
      {added + changed > 0 && (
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
