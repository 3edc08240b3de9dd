import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Beside, Button, Card, Column, Icon, Pill, Row, Text, Touchable } from '../ui';
import { ProviderLine, Verified } from './ProviderLine';
import { Arrival, Materials, Note } from '../terms/QuoteFacts';
import { TAG_LOOKS, tradeOffText } from '../terms/wording';

const OUTCOME_LOOKS = { accepted: { tone: 'brand', icon: 'check-circle' } };

function Labels({ quote, outcome }) {
  const { t } = useTranslation();
  const labels = outcome
    ? [{ text: t(`quotes.outcome.${outcome}`), ...OUTCOME_LOOKS[outcome] }]
    : quote.tags.map((tag) => ({ text: t(`quotes.sorts.${tag}`), ...TAG_LOOKS[tag] }));
  if (quote.isPriceLow && !outcome) {
    labels.push({ text: t('quotes.lowPrice'), tone: 'danger', icon: 'alert-outline' });
  }
  if (labels.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {labels.map((label) => (
        <Pill key={label.text} {...label} />
      ))}
    </Row>
  );
}

function CompareBox({ name, isPicked, grow, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      label={t('quotes.compare.pickNamed', { name })}
      style={[styles.pick, grow && styles.grow]}
      onPress={onPress}
    >
      <Icon
        name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isPicked ? 'primary' : 'outline'}
        size={24}
      />
      <Text variant="label">{t('quotes.compare.pick')}</Text>
    </Touchable>
  );
}

// `stale` says that the quote was changed or withdrawn since it was drawn. Only its button shows that,
// so the card keeps its height.
export const QuoteCard = memo(function QuoteCard({ quote, isAlone, isPicked, stale, onPick, onAccept }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const name = quote.providerName;
  const outcome = quote.isLapsed ? 'lapsed' : quote.status !== 'sent' && quote.status;
  const isLeading = outcome ? outcome === 'accepted' : quote.tags.includes('best');

  return (
    <Card role="article" aria-label={name} selected={isLeading} style={styles.card}>
      <Labels quote={quote} outcome={outcome} />
      <Beside gap="sm" wrap>
        <ProviderLine quote={quote} grow />
        <Text variant="title" color={outcome && !isLeading ? 'muted' : 'text'}>
          {format.money(quote.totalMinor)}
        </Text>
      </Beside>

      {!outcome && (
        <Text
          variant="label"
          color={isLeading ? 'brand' : 'text'}
          style={[styles.why, isLeading && styles.whyBest]}
        >
          {tradeOffText(quote, isAlone, { t, format })}
        </Text>
      )}

      <Column gap="xs">
        <Arrival quote={quote} fit={quote.fit} />
        <Materials isIncluded={quote.includesMaterials} />
        <Verified checkedAt={quote.backgroundCheckedAt} />
        <Note text={quote.note} isWhole={quote.isPriceLow} />
      </Column>

      {!outcome && (
        <Beside gap="sm">
          {!isAlone && <CompareBox grow name={name} isPicked={isPicked} onPress={() => onPick(quote.id)} />}
          <Button
            small
            grow
            needsNetwork
            variant={isLeading || isAlone ? 'primary' : 'tinted'}
            disabled={Boolean(stale)}
            title={stale ? t(`quotes.outcome.${stale}`) : t('quotes.accept')}
            label={stale ? undefined : t('quotes.acceptNamed', { name })}
            onPress={() => onAccept(quote)}
          />
        </Beside>
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ colors, tones }) => ({
  card: { gap: space.md - 2, paddingVertical: space.md + 2 },
  why: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  whyBest: { backgroundColor: tones.brand.tint },
  grow: { flex: 1 },
  pick: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
