import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { space } from '../../styles/theme';
import { rewardWords } from '../pickup/rewardWords';
import { Button, Column, Row, Text } from '../ui';

const FITTED = { maxWidth: '100%' };
const INDENT = { paddingStart: space.xs };

// Keeps its height while `home` is unknown, so that nothing jumps.
export function Balance({ home }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();

  return (
    <Column gap="none" style={INDENT}>
      <Row wrap justify="space-between">
        <Row gap="sm" align="baseline" wrap accessible style={FITTED}>
          <Text variant="figure" color="onHeader">
            {home ? format.number(home.pointsBalance) : '–'}
          </Text>
          <Text variant="label" color="onHeaderMuted">
            {t('home.points', { count: home?.pointsBalance ?? 0 })}
          </Text>
        </Row>
        <Button
          title={t('home.rewards')}
          icon="gift-outline"
          variant="highlight"
          small
          onPress={() => router.push('/rewards')}
        />
      </Row>
      <Text variant="label" color="onHeaderMuted">
        {home ? rewardWords(home, minorDigits, { t, format }) : ' '}
      </Text>
    </Column>
  );
}
