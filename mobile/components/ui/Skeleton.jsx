import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, space, useTheme } from '../../styles/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Pulse } from './Pulse';

export function Skeleton({ width = '100%', height = 14, round }) {
  const backgroundColor = useTheme().colors.line;
  return <View style={{ width, height, backgroundColor, borderRadius: round ? radius.full : radius.xs }} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      isStill={useReducedMotion()}
      style={{ gap: space.md }}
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
    </Pulse>
  );
}
