// One row of the side-by-side comparison.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { fonts } from '../../styles/fonts';
import { radius, space, themedStyles } from '../../styles/theme';
import { Beside, Column, Icon, Text, Touchable } from '../ui';

// A longer total would not fit a third of a small phone in large type.
const LONGEST_HEADLINE = 8;

export const Name = ({ quote }) => (
  <Text variant="caption" color="muted" align="center" numberOfLines={1}>
    {quote.providerName}
  </Text>
);

function Cell({ title, quote, figure, detail, isLacking, isBest, isLarge, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsCramped();
  const tone = isLacking ? 'warning' : isBest && 'lime';
  const spoken = [quote.providerName, title, figure, detail, isBest && t('quotes.compare.best')];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'link' : 'group'}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, !isStacked && styles.share, tone && styles[tone]]}
      {...(onPress && { onPress: () => onPress(quote) })}
    >
      {isStacked && <Name quote={quote} />}
      {isBest && (
        <View style={styles.mark}>
          <Icon name="check-circle" size={16} color="lime" />
        </View>
      )}
      {figure ? (
        <Text variant={isLarge ? 'heading' : 'label'} align="center" color={tone || 'text'}>
          {figure}
        </Text>
      ) : null}
      {detail ? (
        <Text
          variant="caption"
          align="center"
          color={tone || (onPress ? 'brand' : 'muted')}
          style={[styles.detail, onPress && styles.link]}
        >
          {detail}
        </Text>
      ) : null}
    </Frame>
  );
}

// `cell(quote)` gives `{ figure, detail, isLacking }`, and `best` lists the quotes to mark.
export function Criterion({ title, quotes, cell, best = [], isHeadline, onPress }) {
  const isLarge = isHeadline && quotes.every((quote) => cell(quote).figure.length <= LONGEST_HEADLINE);
  return (
    <Column gap="xxs">
      <Text variant="caption" color="muted">
        {title}
      </Text>
      <Beside gap="xs" align="stretch">
        {quotes.map((quote) => (
          <Cell
            key={quote.id}
            title={title}
            quote={quote}
            isBest={best.includes(quote)}
            isLarge={isLarge}
            onPress={onPress}
            {...cell(quote)}
          />
        ))}
      </Beside>
    </Column>
  );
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
  lime: { backgroundColor: tones.lime.tint },
  warning: { backgroundColor: tones.warning.tint },
  mark: { position: 'absolute', top: -7, end: -2, borderRadius: radius.full, backgroundColor: colors.card },
  detail: { fontFamily: fonts.regular },
  link: { textDecorationLine: 'underline' },
}));
