import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useIsRtl } from '../../hooks/useIsRtl';
import { radius, space, themedStyles, TOUCH_SIZE, useTheme } from '../../styles/theme';
import { goBack } from '../../utils/navigation';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Steps } from './Steps';
import { Text } from './Text';

export const HEADER_OVERLAP = 44;

// What the shell adds to headers: `{ everywhere, onTabs }`.
export const HeaderExtras = createContext({});

export function Gradient({ style, children }) {
  const { gradient } = useTheme();
  const styles = useStyles();
  const from = useIsRtl() ? 1 : 0;
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: from, y: 0 }}
      end={{ x: 1 - from, y: 1 }}
      style={[styles.gradient, style]}
    >
      <View style={[styles.disc, styles.largeDisc]} />
      <View style={[styles.disc, styles.smallDisc]} />
      {children}
    </LinearGradient>
  );
}

// A tab's header has the bell; any other has Back. `back` replaces what Back does, or hides it when false.
export function Header({ title, subtitle, back, start, actions, steps, overlap, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const extras = use(HeaderExtras);
  const onBack = back ?? (!isTab && goBack);

  return (
    <Gradient style={[styles.header, { paddingTop: top + space.md }, overlap && styles.overlapped]}>
      <Row style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" variant="glass" label={t('common.back')} onPress={onBack} />}
        {start}
        <Column gap="none" grow style={!onBack && !start && styles.indent}>
          <Text
            variant="title"
            color="onHeader"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={isCramped ? 1 : 1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="onHeaderMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="sm">
          {extras.everywhere}
          {actions}
          {isTab && extras.onTabs}
        </Row>
      </Row>
      {steps && <Steps {...steps} />}
      {children}
    </Gradient>
  );
}

// A pane on the header, for live totals. Holds Stats with `onHeader`.
export function HeaderPanel({ style, ...props }) {
  return <Row align="flex-start" gap="sm" style={[useStyles().panel, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  gradient: { overflow: 'hidden' },
  disc: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.headerDecor,
    pointerEvents: 'none',
  },
  largeDisc: { width: 300, height: 300, top: -150, end: -110 },
  smallDisc: { width: 180, height: 180, top: -90, end: -50 },
  header: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg + 2,
    borderBottomStartRadius: radius.xl,
    borderBottomEndRadius: radius.xl,
  },
  overlapped: { paddingBottom: space.lg + 2 + HEADER_OVERLAP },
  bar: { minHeight: TOUCH_SIZE },
  indent: { paddingStart: space.xs },
  panel: { padding: space.md, borderRadius: radius.lg, backgroundColor: colors.headerGlass },
}));
