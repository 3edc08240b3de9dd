import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { inkOf, radius, space, themedStyles, TOUCH_SIZE, useTheme } from '../../styles/theme';
import { IsHeld } from './footerHold';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  tinted: 'brand',
  outline: 'text',
  plain: 'primary',
  danger: 'onDanger',
  dangerPlain: 'danger',
  highlight: 'onHighlight',
  glass: 'onHeader',
};
const UNFILLED = ['plain', 'dangerPlain'];

export function Button({
  title,
  icon,
  variant = 'primary',
  small,
  grow,
  busy,
  disabled,
  needsNetwork,
  label,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isBusy = use(IsHeld) || Boolean(busy);
  const isCutOff = !useOnline() && needsNetwork;
  const isOff = Boolean(disabled || isCutOff);
  const ink = isOff && variant !== 'glass' ? 'muted' : INKS[variant];
  const shownIcon = isCutOff ? 'cloud-off-outline' : icon;

  return (
    <Touchable
      label={label ?? title}
      accessibilityHint={isCutOff ? t('common.offline.needed') : undefined}
      aria-busy={isBusy}
      disabled={isOff || isBusy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        styles[variant],
        isOff && variant !== 'glass' && !UNFILLED.includes(variant) && styles.off,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={inkOf(theme, ink)} />}
      {!isBusy && shownIcon && <Icon name={shownIcon} color={ink} size={small ? 18 : 20} />}
      <Text variant={small ? 'label' : 'strong'} color={ink} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, variant = 'tinted', badge, disabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      style={[styles.round, styles[variant], disabled && styles.faded, style]}
      {...props}
    >
      <Icon name={icon} color={INKS[variant]} size={22} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onHighlight" align="center" maxFontSizeMultiplier={1}>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: { minHeight: TOUCH_SIZE, gap: 6, paddingHorizontal: space.md + 2, borderRadius: radius.sm + 2 },
  grow: { flex: 1 },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: tones.brand.tint },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.line },
  danger: { backgroundColor: colors.danger },
  highlight: { backgroundColor: colors.highlight },
  glass: { backgroundColor: colors.headerGlass },
  off: { backgroundColor: colors.line },
  faded: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 19,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.highlight,
  },
}));
