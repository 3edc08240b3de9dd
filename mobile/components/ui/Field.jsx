import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useIsRtl } from '../../hooks/useIsRtl';
import { fonts } from '../../styles/fonts';
import { radius, space, themedStyles, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Fact } from './Rows';
import { Text } from './Text';

const CAUSE_CODE = /^[a-z_]+$/;

// A label and an error around any control. `error` is a sentence, or a cause code from core's parsers.
// A `bare` field shows no label.
export function Field({ label, optional, hint, error, grow, bare, children }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" grow={grow}>
      {!bare && (
        <Row gap="xxs" justify="space-between" wrap>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="small" color="muted">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Fact
          role="alert"
          icon="alert-circle-outline"
          color="danger"
          text={CAUSE_CODE.test(error) ? t(`common.invalid.${error}`) : error}
        />
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

// The frame of a text field, for controls that should look like one.
export function InputBox({ icon, isFocused, isInvalid, children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color={isFocused ? 'primary' : 'muted'} />}
      {children}
    </Row>
  );
}

export function TextField({
  label,
  optional,
  hint,
  error,
  grow,
  bare,
  icon,
  unit,
  end,
  multiline,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const textAlign = useIsRtl() ? 'right' : 'left';
  const isCramped = useIsCramped();
  const [isFocused, setFocused] = useState(false);
  const tracking = (focused, listener) => (event) => {
    setFocused(focused);
    listener?.(event);
  };

  return (
    <Field label={label} optional={optional} hint={hint} error={error} grow={grow} bare={bare}>
      <Row gap="sm">
        <Column grow>
          <InputBox icon={icon} isFocused={isFocused} isInvalid={Boolean(error)}>
            <TextInput
              aria-label={label}
              aria-invalid={Boolean(error)}
              multiline={multiline}
              maxFontSizeMultiplier={2}
              placeholderTextColor={colors.muted}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              onFocus={tracking(true, onFocus)}
              onBlur={tracking(false, onBlur)}
              style={[
                styles.input,
                { textAlign },
                multiline && styles.multiline,
                multiline && isCramped && styles.taller,
                style,
              ]}
              {...props}
            />
            {unit && (
              <Text variant="strong" color="muted">
                {unit}
              </Text>
            )}
          </InputBox>
        </Column>
        {end}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.md - 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    ...Platform.select({ web: { outlineStyle: 'none' } }),
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  taller: { minHeight: 150 },
}));
