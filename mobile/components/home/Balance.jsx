import { pointsToMinor } from '@greenstoop/core/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { space } from '../../styles/theme';
import { Button, Column, Row, Text } from '../ui';

const FITTED = { maxWidth: '100%' };
const INDENT = { paddingStart: space.xs };

// Keeps its height while `points` is unknown, so that nothing jumps.
export function Balance({ points }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();
  const isKnown = points !== undefined;
  const cash = isKnown && format.money(pointsToMinor(points, minorDigits));

  return (
    <Row wrap justify="space-between" style={INDENT}>
      <Column gap="none" accessible style={FITTED}>
        <Text variant="figure" color="onHeader">
          {isKnown ? format.number(points) : '–'}
        </Text>
        <Text variant="label" color="onHeaderMuted">
          {isKnown ? t('home.pointsWorth', { cash }) : t('home.points')}
        </Text>
      </Column>
      <Button
        title={t('home.rewards')}
        icon="gift-outline"
        variant="highlight"
        small
        onPress={() => router.push('/rewards')}
      />
    </Row>
  );
}
