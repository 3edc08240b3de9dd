import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

// `current` counts from 0.
export function Steps({ names, current }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoom = !useIsCramped();
  const label = t('common.step', { current: current + 1, total: names.length, name: names[current] });

  return (
    <Row gap="sm" accessible role="img" aria-label={label} style={styles.steps}>
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={[styles.line, index <= current && styles.reached]} />}
          <View style={[styles.dot, index <= current && styles.reached, index === current && styles.current]}>
            {index < current ? (
              <Icon name="check" size={16} color="onHighlight" />
            ) : (
              <Text
                variant="caption"
                color={index === current ? 'onHighlight' : 'onHeader'}
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </Text>
            )}
          </View>
          {(index === current || hasRoom) && (
            <Text
              variant="label"
              color={index === current ? 'onHeader' : 'onHeaderMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  steps: { paddingHorizontal: space.xs },
  line: { flex: 1, minWidth: space.sm, height: 2, borderRadius: 1, backgroundColor: colors.headerLine },
  dot: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.headerGlass,
  },
  reached: { backgroundColor: colors.highlight },
  current: { backgroundColor: colors.onHeader },
}));
