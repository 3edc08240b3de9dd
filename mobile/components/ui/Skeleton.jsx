import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, space, useTheme } from '../../styles/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({ width = '100%', height = 14, round }) {
  const backgroundColor = useTheme().colors.line;
  return <View style={{ width, height, backgroundColor, borderRadius: round ? radius.full : radius.xs }} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return;
    const fade = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.55), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: space.md, opacity }}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={44} height={44} round />
            <Column gap="sm" grow>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
          <Skeleton width="85%" height={10} />
        </Card>
      ))}
    </Animated.View>
  );
}
