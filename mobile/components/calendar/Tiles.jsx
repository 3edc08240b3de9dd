import { useWindowDimensions } from 'react-native';
import { haptics } from '../../services/haptics';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Row, Text, Touchable } from '../ui';

// One choice of a grid. Options are `{ value, title, detail, picture, disabled }`.
export function Tiles({ label, options, value, onChange, columns }) {
  const styles = useStyles();
  const fitting = Math.max(2, Math.round(columns / Math.max(1, useWindowDimensions().fontScale)));
  // A share that is too wide for one more to fit; the tiles then grow to fill their line.
  const flexBasis = `${100 / (fitting + 1)}%`;

  return (
    <Row gap="sm" align="stretch" wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={[option.title, option.detail].filter(Boolean).join(', ')}
            aria-checked={isOn}
            disabled={option.disabled}
            style={[styles.tile, { flexBasis }, isOn && styles.on, option.disabled && styles.faded]}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
          >
            {option.picture}
            <Text variant="label" align="center" color={isOn ? 'brand' : 'text'} maxFontSizeMultiplier={1.7}>
              {option.title}
            </Text>
            {option.detail ? (
              <Text
                variant="small"
                align="center"
                color={isOn ? 'brand' : 'muted'}
                maxFontSizeMultiplier={1.7}
              >
                {option.detail}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    // Room for "Tomorrow".
    minWidth: 66,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  on: {
    borderColor: colors.primary,
    backgroundColor: tones.brand.tint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  faded: { opacity: 0.4 },
}));
