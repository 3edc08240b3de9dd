import { POINTS_PER_MAJOR_UNIT, pointsToMinor } from '@greenstoop/core/money.js';
import { cashProblem, MIN_CASH_POINTS, mostCashPoints } from '@greenstoop/core/rewards.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { usePayout } from '../../hooks/wallet/usePayout';
import { redeemCash } from '../../services/api/rewards';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  Divider,
  Fact,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  ValueRow,
} from '../ui';
import { openPayoutAccount, PayoutAccountRow } from '../wallet/PayoutAccountRow';
import { ReviewNotice } from '../wallet/ReviewNotice';
import { PointsField, readPoints } from './PointsField';

const SHORTCUTS = [1, 2, 5].map((times) => times * MIN_CASH_POINTS);

function BelowMinimum({ balance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toGo = t('rewards.toGo', { points: format.points(MIN_CASH_POINTS - balance) });
  return (
    <Card>
      <ListRow
        flush
        icon="cash-lock"
        tone="warning"
        title={t('rewards.problems.below_cash_minimum', { limit: format.points(MIN_CASH_POINTS) })}
        subtitle={toGo}
      />
      <ProgressBar value={balance / MIN_CASH_POINTS} label={toGo} />
      <Button
        small
        variant="tinted"
        icon="plus"
        title={t('home.book')}
        onPress={() => router.push('/book-pickup')}
      />
    </Card>
  );
}

export function CashTab({ header, wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();
  const { pointsBalance, payoutAccount, isUnderReview } = wallet;
  const [typed, setTyped] = useState();
  // What the sheet confirms stays as it was shown, whatever becomes of the balance behind it.
  const [asked, setAsked] = useState(0);
  const payout = usePayout(redeemCash, () => setTyped(undefined));

  const most = mostCashPoints(pointsBalance);
  const shown = typed ?? String(most);
  const { points, problem } = readPoints(shown, (value) => cashProblem(value, pointsBalance));
  const worth = (value) => format.money(pointsToMinor(value, minorDigits));

  function ask() {
    setAsked(points);
    payout.open();
  }

  const footer =
    payoutAccount || !most ? (
      <Button
        title={t('rewards.cash.redeem')}
        disabled={Boolean(problem) || isUnderReview}
        needsNetwork
        onPress={ask}
      />
    ) : (
      <Button title={t('wallet.account.add')} icon="bank-outline" onPress={openPayoutAccount} />
    );

  return (
    <Screen header={header} footer={footer}>
      <ReviewNotice wallet={wallet} />
      {most ? (
        <Card gap="lg">
          <PointsField
            label={t('rewards.cash.points')}
            problem={problem}
            shortcuts={[...SHORTCUTS.filter((value) => value < most), most]}
            value={shown}
            onChange={setTyped}
          />
          <Divider />
          <ValueRow
            strong
            color="primary"
            label={t('rewards.cash.receive')}
            value={problem ? '–' : worth(points)}
          />
        </Card>
      ) : (
        <BelowMinimum balance={pointsBalance} />
      )}
      <RowGroup>
        <PayoutAccountRow account={payoutAccount} />
      </RowGroup>
      <Fact
        icon="information-outline"
        text={t('rewards.cash.rate', {
          points: format.points(POINTS_PER_MAJOR_UNIT),
          amount: worth(POINTS_PER_MAJOR_UNIT),
        })}
      />
      <ConfirmSheet
        {...payout.sheet}
        title={t('rewards.cash.question')}
        text={payoutAccount && t('wallet.account.goesTo', payoutAccount)}
        confirmTitle={t('rewards.cash.confirm', { amount: worth(asked) })}
        onConfirm={() => payout.send(asked)}
      >
        <Column gap="sm">
          <ValueRow label={t('rewards.spend')} value={format.points(asked)} />
          <ValueRow strong label={t('rewards.cash.receive')} value={worth(asked)} />
        </Column>
      </ConfirmSheet>
    </Screen>
  );
}
