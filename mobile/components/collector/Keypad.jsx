import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { haptics } from '../../services/haptics';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Directed, Icon, Row, Text, Touchable } from '../ui';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'erase'],
];
const SHARE_OF_WINDOW = 0.066;

// The phone's own keyboard may lack a decimal point, and would cover the totals.
export const Keypad = memo(function Keypad({ onKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = Math.max(TOUCH_SIZE, Math.min(62, useWindowDimensions().height * SHARE_OF_WINDOW));
  const labels = { '.': t('collector.weigh.point'), erase: t('collector.weigh.erase') };

  function press(key) {
    haptics.select();
    onKey(key);
  }

  return (
    <Directed ltr style={styles.pad}>
      {ROWS.map((keys) => (
        <Row key={keys[0]} style={styles.pad}>
          {keys.map((key) => (
            <Touchable
              key={key}
              repeatable
              label={labels[key] ?? key}
              style={[styles.key, { height }]}
              onPress={() => press(key)}
            >
              {key === 'erase' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="display" maxFontSizeMultiplier={1.1}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Directed>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  pad: { gap: space.sm - 2 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
}));
