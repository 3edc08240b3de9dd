import { toKg } from '@greenstoop/core/weights.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, TextInput, useWindowDimensions } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { fonts } from '../../styles/fonts';
import { radius, space, themedStyles, TOUCH_SIZE, useTheme } from '../../styles/theme';
import { materialLook } from '../../utils/catalogue';
import { Card, Column, IconDisc, Row, Text, Touchable } from '../ui';

// Narrower than this, the material's name needs the icon's room.
const WIDTH_FOR_ICON = 360;
// A whole row must fit above the keypad, whatever the text size.
const MOST_GROWTH = 1.3;

// What the line is worth, or why not: { text, color }.
function remarkOn(line, maxKg, { t, format }) {
  const { error, leftOutReason, zeroReason, material, centiKg, points } = line;
  if (error === 'too_heavy')
    return { color: 'danger', text: t('collector.weigh.tooHeavy', { kg: format.kg(maxKg) }) };
  if (error) return { color: 'danger', text: t(`common.invalid.${error}`) };
  if (leftOutReason) {
    return {
      color: 'warning',
      text: t('collector.weigh.leftOut', { reason: t(`collector.reasons.${leftOutReason}`) }),
    };
  }
  if (zeroReason === 'below_minimum') {
    return { color: 'warning', text: t('collector.weigh.belowMinimum', { kg: format.kg(material.minKg) }) };
  }
  if (centiKg) return { color: 'brand', text: format.points(points, { signed: true }) };
  return { color: 'muted', text: t('collector.weigh.rate', { points: format.points(material.pointsPerKg) }) };
}

// The field takes a real keyboard and pasting too, but leaves the phone's keyboard closed.
// It takes a line's fields one by one, so that a key redraws only the row that it changes.
export const WeightRow = memo(function WeightRow({
  maxKg,
  isSelected,
  onSelect,
  onType,
  onLeaveOut,
  onLayout,
  ...line
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const code = line.materialCode;
  const name = format.material(code);
  const remark = remarkOn(line, maxKg, { t, format });
  const removal = line.estimate ? t('collector.weigh.leaveOut') : t('common.remove');

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onSelect(code)}
      onLayout={(event) => onLayout(code, event)}
    >
      <Card selected={isSelected} gap="none" style={styles.card}>
        <Row>
          {width / fontScale >= WIDTH_FOR_ICON && <IconDisc {...materialLook(code)} size={40} />}
          <Column gap="none" grow>
            <Text variant="strong" maxFontSizeMultiplier={MOST_GROWTH}>
              {name}
            </Text>
            <Text variant="small" color="muted" maxFontSizeMultiplier={MOST_GROWTH}>
              {line.estimate
                ? t('collector.weigh.estimate', { kg: format.kg(toKg(line.estimate)) })
                : t('collector.weigh.added')}
            </Text>
          </Column>
          <Row gap="xs" style={[styles.box, isSelected && styles.selectedBox]}>
            <TextInput
              aria-label={t('collector.weigh.field', { material: name })}
              aria-invalid={Boolean(line.error)}
              value={line.text}
              placeholder={line.leftOutReason ? '–' : '0'}
              placeholderTextColor={colors.muted}
              inputMode="none"
              showSoftInputOnFocus={false}
              caretHidden={Platform.OS !== 'web'}
              maxLength={12}
              maxFontSizeMultiplier={1.2}
              onFocus={() => onSelect(code)}
              onChangeText={(text) => onType(code, text)}
              style={styles.input}
            />
            <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} style={styles.unit}>
              {t('collector.weigh.kg')}
            </Text>
          </Row>
        </Row>
        <Row justify="space-between" style={styles.foot}>
          <Text
            variant="label"
            color={remark.color}
            maxFontSizeMultiplier={MOST_GROWTH}
            role={line.error ? 'alert' : undefined}
          >
            {remark.text}
          </Text>
          {!line.leftOutReason && (
            <Touchable label={`${removal}: ${name}`} style={styles.removal} onPress={() => onLeaveOut(line)}>
              <Text variant="label" color="primary" maxFontSizeMultiplier={MOST_GROWTH}>
                {removal}
              </Text>
            </Touchable>
          )}
        </Row>
      </Card>
    </Pressable>
  );
});

const useStyles = themedStyles(({ colors, tones }) => ({
  card: { padding: space.md, paddingBottom: 0 },
  box: { width: 122, paddingHorizontal: space.sm, borderRadius: radius.sm, backgroundColor: colors.sunken },
  selectedBox: { backgroundColor: tones.brand.tint },
  input: {
    flex: 1,
    minWidth: 0,
    height: 50,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 24,
    color: colors.text,
    textAlign: 'center',
    // The card shows the focus.
    ...Platform.select({ web: { outlineStyle: 'none' } }),
  },
  unit: { flexShrink: 0 },
  foot: { minHeight: TOUCH_SIZE, paddingStart: space.xs },
  removal: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingStart: space.md, paddingEnd: space.xs },
}));
