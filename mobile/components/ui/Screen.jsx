import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { cloneElement, createContext, use, useState } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useOnline';
import { radius, space, themedStyles, useTheme } from '../../styles/theme';
import { HoldFooter, IsHeld, useFooterHold } from './footerHold';
import { HEADER_OVERLAP } from './Header';
import { RidesOnKeyboard, ScrollsToFocus, ShrinksForKeyboard } from './keyboard';
import { Column } from './Layout';
import { Loaded, OfflineBanner } from './States';

// The room that scrolling content leaves beneath itself.
export const BottomClearance = createContext(space.xl);

export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  // Browsers have no such gesture.
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

// With `overlap` the header scrolls away, and the first card rides over its foot.
// With `scroll={false}` the child fills the screen and scrolls itself, as a PagedList does.
// Either way the footer stays above the keyboard.
export function Screen({ header, footer, scroll = true, overlap, onRefresh, scrollRef, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const tabBar = use(BottomTabBarHeightContext);
  const isOnline = useOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const { hold, isHeld } = useFooterHold();
  const [footerHeight, setFooterHeight] = useState(0);
  const underneath = tabBar ?? bottom;
  const spare = Math.max(underneath - space.lg, 0);
  const clearance = space.xl + (footer ? 0 : underneath);
  const isOverlapping = overlap && isOnline;

  return (
    <ShrinksForKeyboard enabled={!scroll} spare={spare} style={styles.screen}>
      {!overlap && header}
      {!overlap && <OfflineBanner />}
      {scroll ? (
        <ScrollsToFocus
          spare={spare}
          footerHeight={footer ? footerHeight : 0}
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrolled}
        >
          {overlap && cloneElement(header, { overlap: isOverlapping })}
          {overlap && <OfflineBanner />}
          <Column
            gap="lg"
            style={[styles.content, { paddingBottom: clearance }, isOverlapping && styles.overlapping]}
          >
            <HoldFooter value={hold}>{children}</HoldFooter>
          </Column>
        </ScrollsToFocus>
      ) : (
        <BottomClearance value={clearance}>
          <Column gap="none" grow>
            {children}
          </Column>
        </BottomClearance>
      )}
      {overlap && <View style={[styles.statusBar, { height: top }]} />}
      {footer ? (
        <RidesOnKeyboard enabled={scroll} spare={spare} onHeight={setFooterHeight}>
          <Column gap="sm" style={[styles.footer, { paddingBottom: space.lg + spare }]}>
            <IsHeld value={isHeld}>{footer}</IsHeld>
          </Column>
        </RidesOnKeyboard>
      ) : null}
    </ShrinksForKeyboard>
  );
}

// A screen about one record. `children` and `footer` are functions of it, called once it is there.
export function RecordScreen({ query, footer, children, ...screen }) {
  return (
    <Screen onRefresh={query.refetch} footer={query.data !== undefined && footer?.(query.data)} {...screen}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, gradient, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.lg },
  overlapping: { marginTop: -HEADER_OVERLAP, paddingTop: 0 },
  statusBar: { position: 'absolute', top: 0, width: '100%', backgroundColor: gradient[0] },
  footer: {
    padding: space.lg,
    paddingTop: space.md + 2,
    borderTopStartRadius: radius.xl - 4,
    borderTopEndRadius: radius.xl - 4,
    backgroundColor: colors.card,
    boxShadow: shadows.float,
  },
}));
