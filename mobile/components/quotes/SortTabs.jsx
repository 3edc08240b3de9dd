import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { useStore } from '../../utils/store';
import { Text, Touchable } from '../ui';

// Each sort shows what its first quote costs, so the price of each priority is known before any scrolling.
// Tabs too wide for the screen scroll sideways, since a price must never break.
// `tabs` are `{ sort, price }`, with no price while no quote meets the request.
export function SortTabs({ tabs, showsPrices, tapped, onChange }) {
  const chosen = useStore(tapped);
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('quotes.sortBy')}
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(({ sort, price }) => {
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
              {sort === 'best' && !price ? t('quotes.overall') : t(`quotes.sorts.${sort}`)}
            </Text>
            {showsPrices && (
              <Text variant="strong" color={isOn ? 'onHighlight' : 'onHeader'} {...FITTED}>
                {price ? money(price) : '–'}
              </Text>
            )}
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
    minHeight: TOUCH_SIZE,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.md - 3,
  },
  tabOn: { backgroundColor: colors.highlight },
}));
