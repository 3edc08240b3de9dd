import { MIN_CASH_POINTS, MIN_DONATION_POINTS } from '@greenstoop/core/rewards.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Button, Callout, Card, ListRow, Section } from '../ui';
import { WithdrawButton } from '../wallet/WithdrawButton';

const WORK_ICONS = {
  activePickups: 'recycle',
  openRequests: 'file-document-outline',
  activeBookings: 'toolbox-outline',
};

function Points({ balance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canCashOut = balance >= MIN_CASH_POINTS;
  return (
    <Card gap="sm">
      <ListRow
        icon="star-four-points-outline"
        tone="warning"
        title={format.points(balance)}
        subtitle={t('profile.deletion.points')}
      />
      {balance >= MIN_DONATION_POINTS && (
        <Button
          title={t(canCashOut ? 'rewards.cash.redeem' : 'profile.deletion.donate')}
          onPress={() => router.push(canCashOut ? '/rewards' : '/rewards?tab=donate')}
        />
      )}
    </Card>
  );
}

// What the account still holds, each with the way to take it out first.
export function Outstanding({ outstanding, wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pointsBalance, cashBalanceMinor, pendingPayoutMinor } = outstanding;
  const work = Object.keys(WORK_ICONS).filter((kind) => outstanding[kind]);
  // Stays once it has shown, so that its sheet is not torn away when the withdrawal empties the wallet.
  const [hadCash, setHadCash] = useState(false);
  if (cashBalanceMinor > 0 && !hadCash) setHadCash(true);

  if (!pointsBalance && !hadCash && !pendingPayoutMinor && work.length === 0) {
    return <Callout tone="brand" text={t('profile.deletion.nothing')} />;
  }
  return (
    <Section title={t('profile.deletion.outstanding')}>
      {hadCash && (
        <Card gap="sm">
          <ListRow
            icon="wallet-outline"
            tone="warning"
            title={t('profile.deletion.cash', { amount: format.money(cashBalanceMinor) })}
            subtitle={cashBalanceMinor > 0 && t('profile.deletion.cashText')}
          />
          {wallet && <WithdrawButton wallet={wallet} />}
        </Card>
      )}
      {pendingPayoutMinor > 0 && (
        <Card>
          <ListRow
            icon="bank-outline"
            tone="info"
            title={t('profile.deletion.payout', { amount: format.money(pendingPayoutMinor) })}
            subtitle={t('profile.deletion.payoutText')}
          />
        </Card>
      )}
      {pointsBalance > 0 && <Points balance={pointsBalance} />}
      {work.length > 0 && (
        <Card gap="none">
          {work.map((kind) => (
            <ListRow
              key={kind}
              icon={WORK_ICONS[kind]}
              tone="info"
              title={t(`profile.deletion.work.${kind}`)}
              value={format.number(outstanding[kind])}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
