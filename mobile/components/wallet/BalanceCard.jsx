import { pointsToMinor } from '@greenstoop/core/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat, useUser } from '../../context/AppContext';
import { Button, Card, Column, Divider, Row, Stat, Text } from '../ui';
import { WithdrawButton } from './WithdrawButton';

function Figure({ label, value }) {
  return (
    <Column gap="none" accessible>
      <Text color="muted" align="center">
        {label}
      </Text>
      <Text variant="figure" color="primary" align="center">
        {value}
      </Text>
    </Column>
  );
}

export function BalanceCard({ wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();
  const cash = { label: t('wallet.cashBalance'), value: format.money(wallet.cashBalanceMinor) };

  if (useUser().role !== 'resident') {
    return (
      <Card>
        <Figure {...cash} />
        <WithdrawButton wallet={wallet} />
      </Card>
    );
  }
  return (
    <Card>
      <Figure label={t('wallet.pointsBalance')} value={format.number(wallet.pointsBalance)} />
      <Divider />
      <Row align="flex-start">
        <Stat
          label={t('wallet.worth')}
          value={format.money(pointsToMinor(wallet.pointsBalance, minorDigits))}
        />
        <Stat {...cash} />
      </Row>
      <Row gap="sm" align="stretch">
        <Button grow small title={t('rewards.cash.redeem')} onPress={() => router.push('/rewards')} />
        <Button
          grow
          small
          variant="tinted"
          title={t('rewards.tabs.offers')}
          onPress={() => router.push('/rewards?tab=offers')}
        />
      </Row>
    </Card>
  );
}
