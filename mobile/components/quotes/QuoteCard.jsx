import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { ThreadButton } from '../messages/ThreadButton';
import { Inset } from '../terms/Inset';
import { Arrival, Materials, Note, Work } from '../terms/QuoteFacts';
import { Revision } from '../terms/Revision';
import { Shortfalls } from '../terms/Shortfalls';
import { scopeText } from '../terms/wording';
import { Beside, Card, Column, Icon, Pill, Row, Text, Touchable } from '../ui';
import { AcceptButton, outcomeOf } from './AcceptButton';
import { SpareLines } from './HeldHeight';
import { ProviderLine, Verified } from './ProviderLine';
import { tradeOffText } from './tradeOffText';

const TAG_LOOKS = {
  best: { icon: 'trophy', tone: 'lime' },
  price: { icon: 'tag-outline', tone: 'brand' },
  soonest: { icon: 'lightning-bolt', tone: 'info' },
  rating: { icon: 'star', tone: 'warning' },
};

const OUTCOME_LOOKS = {
  accepted: { tone: 'brand', icon: 'check-circle' },
  unconfirmed: { tone: 'warning', icon: 'timer-sand' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
};

function Labels({ quote, outcome, isBeingPaid }) {
  const { t } = useTranslation();
  const labels = outcome
    ? [{ text: t(`quotes.outcome.${outcome}`), ...OUTCOME_LOOKS[outcome] }]
    : [
        isBeingPaid && { text: t('requests.status.paying'), tone: 'info', icon: 'timer-sand' },
        ...quote.tags.map((tag) => ({ text: t(`quotes.sorts.${tag}`), ...TAG_LOOKS[tag] })),
        quote.isPriceLow && { text: t('quotes.lowPrice'), tone: 'danger', icon: 'alert-outline' },
      ].filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {labels.map((label) => (
        <Pill key={label.text} {...label} />
      ))}
    </Row>
  );
}

function CompareBox({ name, isPicked, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      label={t('quotes.compare.pickNamed', { name })}
      style={styles.pick}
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

function Reason({ quote, field, isLeading }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Inset tone={isLeading ? 'brand' : undefined}>
      <Text variant="label" color={isLeading ? 'brand' : 'text'}>
        {tradeOffText(quote, field, { t, format })}
      </Text>
    </Inset>
  );
}

// `field` is what tradeOffText takes. `isSqueezed` is for a quote that has changed in a place of a held height.
export const QuoteCard = memo(function QuoteCard({
  quote,
  request,
  field,
  isSqueezed,
  isPicked,
  onPick,
  onAccept,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isStacked = useIsCramped();
  const name = quote.providerName;
  const outcome = outcomeOf(quote);
  const isLeading = outcome ? outcome === 'accepted' : quote.tags.includes('best');
  const isShort = quote.shortfalls.length > 0;
  const saysMaterials = quote.kind !== 'visit' && !quote.shortfalls.includes('no_materials');

  return (
    <Card role="article" aria-label={name} selected={isLeading} style={styles.card}>
      <Labels quote={quote} outcome={outcome} isBeingPaid={request.pendingPayment?.quoteId === quote.id} />
      <Beside gap="sm" wrap>
        <ProviderLine quote={quote} grow />
        <Column gap="none" align={isStacked ? 'flex-start' : 'flex-end'}>
          <Text variant="title" color={outcome && !isLeading ? 'muted' : 'text'}>
            {format.money(quote.totalMinor)}
          </Text>
          <Text variant="caption" color="muted" style={styles.scope}>
            {scopeText(quote, request, t)}
          </Text>
        </Column>
      </Beside>

      <SpareLines isSqueezed={isSqueezed}>
        {!outcome && isShort && <Shortfalls quote={quote} request={request} />}
        {!outcome && quote.previous && (
          <Revision before={quote.previous} after={quote} tasks={request.tasks} />
        )}
        {!outcome && !isShort && <Reason quote={quote} field={field} isLeading={isLeading} />}
        <Arrival quote={quote} fit={quote.fit} />
        <Work terms={quote} />
        {saysMaterials && <Materials isIncluded={quote.includesMaterials} />}
        {quote.note ? <Note text={quote.note} isWhole={quote.isPriceLow} /> : null}
        <Verified checkedAt={quote.backgroundCheckedAt} />
      </SpareLines>

      {request.status === 'open' && (
        <Row gap="sm" wrap justify="flex-end">
          {!outcome && field !== 'alone' && (
            <CompareBox name={name} isPicked={isPicked} onPress={() => onPick(quote.id, !isPicked)} />
          )}
          <ThreadButton variant="outline" requestId={request.id} providerId={quote.providerId} name={name} />
          {!outcome && (
            <AcceptButton
              quote={quote}
              request={request}
              isLeading={isLeading || (field === 'alone' && quote.group === 'meets')}
              style={styles.accept}
              onPress={() => onAccept(quote)}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: space.md - 2, paddingVertical: space.md + 2 },
  scope: { marginTop: -space.xs },
  pick: { flexGrow: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  accept: { flexGrow: 3 },
});
