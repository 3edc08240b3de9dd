// The rows of the side-by-side comparison.
import { leaders } from '@greenstoop/core/quote-comparison.js';
import { shrunkRating } from '@greenstoop/core/ranking.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { fonts, radius, space, themedStyles } from '../../styles/theme';
import { Beside, Column, Icon, Text } from '../ui';
import { fitText } from '../terms/wording';

// A longer total would not fit a third of a small phone in large type.
const LONGEST_HEADLINE = 8;

// Each gives a cell's [figure, small print, warning]. The lowest `measure` is marked as the best.
const criteria = ({ t, format }) => ({
  total: {
    measure: (quote) => quote.totalMinor,
    isHeadline: true,
    cell: (quote) => [format.money(quote.totalMinor), null, quote.isPriceLow && t('quotes.lowPrice')],
  },
  arrival: {
    measure: (quote) => quote.fit.hours,
    cell: (quote) => [
      fitText(quote.fit, { t, format }),
      format.window(quote.windowStart, quote.windowEnd).replace(/[,،] /, '\n'),
    ],
  },
  rating: {
    measure: (quote) => -shrunkRating(quote),
    canLead: (quote) => quote.reviewCount > 0,
    cell: ({ ratingAvg, reviewCount: count }) => [
      count ? format.rating(ratingAvg) : t('quotes.new'),
      t('quotes.reviews', { count }),
    ],
  },
  materials: {
    measure: (quote) => -quote.includesMaterials,
    cell: (quote) => [t(quote.includesMaterials ? 'quotes.compare.included' : 'quotes.compare.excluded')],
  },
  jobs: { measure: (quote) => -quote.jobsDone, cell: (quote) => [format.number(quote.jobsDone)] },
  checked: { cell: (quote) => [format.date(quote.backgroundCheckedAt)] },
  quote: { cell: (quote) => [format.money(quote.priceMinor)] },
  fee: { cell: (quote) => [format.money(quote.feeMinor)] },
  tax: { cell: (quote) => [format.money(quote.taxMinor)] },
});

export const Name = ({ quote }) => (
  <Text variant="caption" color="muted" align="center" numberOfLines={1}>
    {quote.providerName}
  </Text>
);

function Criterion({ title, quotes, cell, isHeadline, measure = () => 0, canLead = () => true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsCramped();
  const isLarge = isHeadline && quotes.every((quote) => cell(quote)[0].length <= LONGEST_HEADLINE);
  const best = leaders(quotes, measure).filter(canLead);
  return (
    <Column gap="xxs">
      <Text variant="caption" color="muted">
        {title}
      </Text>
      <Beside gap="xs" align="stretch">
        {quotes.map((quote) => {
          const [figure, detail, warning] = cell(quote);
          const isBest = best.includes(quote);
          const spoken = [
            quote.providerName,
            title,
            figure,
            detail,
            warning,
            isBest && t('quotes.compare.best'),
          ];
          return (
            <View
              key={quote.id}
              accessible
              role="group"
              aria-label={spoken.filter(Boolean).join(', ')}
              style={[styles.cell, !isStacked && styles.share, isBest && styles.best]}
            >
              {isStacked && <Name quote={quote} />}
              {isBest && (
                <View style={styles.mark}>
                  <Icon name="check-circle" size={16} color="lime" />
                </View>
              )}
              <Text variant={isLarge ? 'heading' : 'label'} align="center" color={isBest ? 'lime' : 'text'}>
                {figure}
              </Text>
              {warning ? (
                <Text variant="caption" align="center" color="danger">
                  {warning}
                </Text>
              ) : null}
              {detail ? (
                <Text
                  variant="caption"
                  align="center"
                  color={isBest ? 'lime' : 'muted'}
                  style={styles.detail}
                >
                  {detail}
                </Text>
              ) : null}
            </View>
          );
        })}
      </Beside>
    </Column>
  );
}

export function Criteria({ quotes }) {
  const { t } = useTranslation();
  const format = useFormat();
  return Object.entries(criteria({ t, format })).map(([name, criterion]) => (
    <Criterion key={name} title={t(`quotes.compare.${name}`)} quotes={quotes} {...criterion} />
  ));
}

const useStyles = themedStyles(({ colors, tones }) => ({
  share: { flex: 1, minWidth: 0 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.sm - 2,
    backgroundColor: colors.sunken,
  },
  best: { backgroundColor: tones.lime.tint },
  mark: { position: 'absolute', top: -7, end: -2, borderRadius: radius.full, backgroundColor: colors.card },
  detail: { fontFamily: fonts.regular },
}));
