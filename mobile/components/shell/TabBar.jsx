import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { memo, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { openTab, useIsTabOn } from '../../hooks/shell/comingTab';
import { useTabPreload } from '../../hooks/shell/useTabPreload';
import { haptics } from '../../services/haptics';
import { radius, space, themedStyles, useTheme } from '../../styles/theme';
import { TABS_BY_ROLE } from '../../utils/navigation';
import { Icon, Text, Touchable } from '../ui';

const ICONS = {
  home: ['home-variant-outline', 'home-variant'],
  activity: ['clipboard-text-clock-outline', 'clipboard-text-clock'],
  wallet: ['wallet-outline', 'wallet'],
  profile: ['account-outline', 'account'],
  queue: ['map-marker-radius-outline', 'map-marker-radius'],
  inbox: ['inbox-outline', 'inbox'],
  jobs: ['briefcase-outline', 'briefcase'],
};
const RAISED_BY = 22;

function Caption({ isOn, children }) {
  return (
    <Text
      variant="caption"
      color={isOn ? 'brand' : 'muted'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={useIsCramped() ? 1 : 1.15}
      style={useStyles().caption}
    >
      {children}
    </Text>
  );
}

const Tab = memo(function Tab({ name, isFocused, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOn = useIsTabOn(name, isFocused);
  const title = useMemo(() => t(`common.tabs.${name}`), [t, name]);
  return (
    <Touchable
      role="link"
      label={title}
      aria-current={isOn ? 'page' : undefined}
      accessibilityState={{ selected: isOn }}
      onPress={() => {
        haptics.select();
        openTab(navigation, name);
      }}
      style={styles.tab}
    >
      <View style={[styles.icon, isOn && styles.iconOn]}>
        <Icon name={ICONS[name][Number(isOn)]} size={22} color={isOn ? 'brand' : 'muted'} />
      </View>
      <Caption isOn={isOn}>{title}</Caption>
    </Touchable>
  );
});

const BookPickup = memo(function BookPickup() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={t('common.tabs.bookPickup')}
      onPress={() => router.push('/book-pickup')}
      style={[styles.tab, styles.raisedTab]}
    >
      <View style={styles.raised}>
        <Icon name="recycle" size={26} color="onPrimary" />
      </View>
      <Caption isOn>{t('common.tabs.bookPickup')}</Caption>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const { isDark } = useTheme();
  const { role } = useUser();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  useTabPreload(navigation);

  const items = TABS_BY_ROLE[role].map((name) => (
    <Tab key={name} name={name} isFocused={state.routes[state.index].name === name} navigation={navigation} />
  ));
  if (role === 'resident') items.splice(2, 0, <BookPickup key="book" />);

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom - space.sm, space.md) }]}
    >
      <View style={styles.bar}>
        <BlurView intensity={50} tint={isDark ? 'dark' : 'light'} style={styles.pane} />
        <View style={[styles.pane, styles.tint]} />
        {items}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones, shadows }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingTop: RAISED_BY,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.xs,
    borderRadius: radius.xl,
    boxShadow: shadows.float,
  },
  pane: { ...StyleSheet.absoluteFillObject, borderRadius: radius.xl, overflow: 'hidden' },
  tint: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.bar },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm + 1,
    borderRadius: radius.lg,
  },
  icon: { width: 50, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  caption: { fontSize: 11 },
  iconOn: { backgroundColor: tones.brand.tint },
  raisedTab: { flex: 1.4, marginTop: -RAISED_BY, paddingTop: 0, gap: 1 },
  raised: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
}));
