import { QUOTE_SORTS } from '@greenstoop/core/quote-comparison.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { radius, space, themedStyles } from '../../styles/theme';
import { useStore } from '../../utils/store';
import { Text, Touchable } from '../ui';

// Each sort shows what its first quote costs, so the price of each priority is known before any scrolling.
// Tabs too wide for the screen scroll sideways, since a price must never break.
export function SortTabs({ orders, sorting, onChange }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const chosen = useStore(sorting).sort;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('quotes.sortBy')}
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {QUOTE_SORTS.map((sort, index) => {
        const isOn = sort === chosen;
        return (
          <Touchable
            key={sort}
            role="radio"
            aria-checked={isOn}
            style={[styles.tab, isOn && styles.tabOn]}
            onPress={() => onChange(sort)}
          >
            <Text variant="caption" color={isOn ? 'onHighlight' : 'onHeaderMuted'} {...FITTED}>
              {t(`quotes.sorts.${sort}`)}
            </Text>
            <Text variant="strong" color={isOn ? 'onHighlight' : 'onHeader'} {...FITTED}>
              {money(orders[index][0].totalMinor)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const FITTED = { align: 'center', maxFontSizeMultiplier: 1.3 };

const useStyles = themedStyles(({ colors }) => ({
  track: { flexGrow: 0, borderRadius: radius.md, backgroundColor: colors.headerGlass },
  tabs: { flexGrow: 1, padding: 3 },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.md - 3,
  },
  tabOn: { backgroundColor: colors.highlight },
}));
