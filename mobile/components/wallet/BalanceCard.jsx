import { pointsToMinor } from '@greenstoop/core/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat, useUser } from '../../context/AppContext';
import { Beside, Button, Card, Column, Divider, Text } from '../ui';
import { Figures } from './Figures';
import { WithdrawButton } from './WithdrawButton';

// More characters than this do not fit a small phone in the largest type.
const LONGEST_FIGURE = 9;

function Balance({ label, value }) {
  return (
    <Column gap="none" accessible>
      <Text color="muted" align="center">
        {label}
      </Text>
      <Text
        variant={value.length > LONGEST_FIGURE ? 'display' : 'figure'}
        color="primary"
        align="center"
        maxFontSizeMultiplier={1.1}
      >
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
        <Balance {...cash} />
        <WithdrawButton wallet={wallet} />
      </Card>
    );
  }
  return (
    <Card>
      <Balance label={t('wallet.pointsBalance')} value={format.number(wallet.pointsBalance)} />
      <Divider />
      <Figures
        items={[
          { label: t('wallet.worth'), value: format.money(pointsToMinor(wallet.pointsBalance, minorDigits)) },
          cash,
        ]}
      />
      <Beside gap="sm" align="stretch">
        <Button grow small title={t('rewards.cash.redeem')} onPress={() => router.push('/rewards')} />
        <Button
          grow
          small
          variant="tinted"
          title={t('rewards.tabs.offers')}
          onPress={() => router.push('/rewards?tab=offers')}
        />
      </Beside>
    </Card>
  );
}
