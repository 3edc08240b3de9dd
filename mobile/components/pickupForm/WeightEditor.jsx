import { presetsFor } from '@greenstoop/core/pickup-estimates.js';
import { isBelowMinimum } from '@greenstoop/core/pickup-points.js';
import { toCentiKg, toKg } from '@greenstoop/core/weights.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { haptics } from '../../services/haptics';
import { radius, space, themedStyles } from '../../styles/theme';
import { estimateOf } from '../../utils/estimates';
import { Callout, Column, Icon, IconButton, Row, Text, TextField, Touchable } from '../ui';

const CONTAINER_ICONS = { bag: 'shopping-outline', sack: 'sack-outline', box: 'archive-outline' };
// Typing "0.5" passes through these, so they wait for Continue.
const UNFINISHED = ['empty', 'zero'];
const MAX_TYPED = 12;
const FITTED = { align: 'center', maxFontSizeMultiplier: 1.5 };

function Preset({ container, centiKg, count, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = count ? 'brand' : 'muted';
  const name = t(`pickupForm.containers.${container}`);
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(count)}
      onPress={onPress}
      style={[styles.preset, count && styles.chosen]}
    >
      <Row gap="xxs">
        <Icon name={CONTAINER_ICONS[container]} size={24} color={color} />
        {count > 1 && (
          <Text variant="label" color={color} {...FITTED}>
            ×{count}
          </Text>
        )}
      </Row>
      <Text variant="label" color={count ? 'brand' : 'text'} {...FITTED}>
        {name}
      </Text>
      <Text variant="caption" color={color} {...FITTED}>
        {useFormat().kg(toKg(centiKg))}
      </Text>
    </Touchable>
  );
}

// `line` is what readEstimate makes of `estimate`.
export function WeightEditor({ material, estimate, line, maxKg, showsProblems, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { centiKg = 0, step, count, problem } = line;
  const name = format.material(material.code);
  const presets = presetsFor(material.code);

  function set(weight, container = estimate.container) {
    haptics.select();
    onChange(estimateOf(weight, container));
  }

  const ownWords = { zero: 'negative', too_heavy: t('pickupForm.tooHeavy', { max: format.kg(maxKg) }) };
  const isShown = showsProblems || !UNFINISHED.includes(problem);
  const stepLabel = (key) => t(key, { weight: format.kg(toKg(step)), material: name });
  const stepper = (
    <>
      <IconButton
        icon="minus"
        repeatable
        label={stepLabel('pickupForm.less')}
        disabled={centiKg <= step}
        onPress={() => set(centiKg - step)}
      />
      <IconButton
        icon="plus"
        repeatable
        label={stepLabel('pickupForm.more')}
        disabled={centiKg + step > toCentiKg(maxKg)}
        onPress={() => set(centiKg + step)}
      />
    </>
  );

  return (
    <Column>
      {presets.length > 0 && (
        <Row
          gap="sm"
          align="stretch"
          role="radiogroup"
          aria-label={t('pickupForm.presets', { material: name })}
        >
          {presets.map((preset) => (
            <Preset
              key={preset.container}
              {...preset}
              count={preset.container === estimate.container ? count : undefined}
              onPress={() => set(preset.centiKg, preset.container)}
            />
          ))}
        </Row>
      )}
      <TextField
        label={t('pickupForm.weight')}
        aria-label={t('pickupForm.weightOf', { material: name })}
        unit={t('pickupForm.kg')}
        inputMode="decimal"
        maxLength={MAX_TYPED}
        selectTextOnFocus
        value={estimate.text}
        error={isShown ? (ownWords[problem] ?? problem) : undefined}
        onChangeText={(text) => onChange({ ...estimate, text })}
        end={stepper}
      />
      {!problem && isBelowMinimum(centiKg, material) && (
        <Callout tone="warning" text={t('pickupForm.belowMinimum', { minimum: format.kg(material.minKg) })} />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  preset: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tones.brand.tint },
}));
