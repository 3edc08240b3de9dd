import { parseMoney } from '@greenstoop/core/money.js';
import { formatDecimal } from '@greenstoop/core/typed-numbers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { usePayout } from '../../hooks/wallet/usePayout';
import { withdraw } from '../../services/api/wallet';
import { toast } from '../../services/toast';
import { Button, ConfirmSheet, TextField } from '../ui';
import { openPayoutAccount } from './PayoutAccountRow';

export function WithdrawButton({ wallet: { cashBalanceMinor, payoutAccount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits, currency } = useConfig();
  const payout = usePayout(withdraw);
  // The balance as the sheet opened: a reload after a lost answer must not block sending it again.
  const [available, setAvailable] = useState(0);
  const [typed, setTyped] = useState('');

  const { value, error } = parseMoney(typed, minorDigits, currency);
  const problem = error ?? (value === 0 ? 'negative' : value > available && t('wallet.withdraw.tooMuch'));

  function start() {
    if (!payoutAccount) {
      toast.info(t('wallet.account.needed'));
      return openPayoutAccount();
    }
    setAvailable(cashBalanceMinor);
    setTyped(formatDecimal(cashBalanceMinor, minorDigits));
    payout.open();
  }

  return (
    <>
      <Button
        title={t('wallet.withdraw.title')}
        icon="bank-transfer-out"
        disabled={!cashBalanceMinor}
        needsNetwork
        onPress={start}
      />
      <ConfirmSheet
        {...payout.sheet}
        title={t('wallet.withdraw.title')}
        text={payoutAccount && t('wallet.account.goesTo', payoutAccount)}
        confirmTitle={
          problem ? t('wallet.withdraw.title') : t('wallet.withdraw.confirm', { amount: format.money(value) })
        }
        disabled={Boolean(problem)}
        onConfirm={() => payout.send(value)}
      >
        <TextField
          label={t('wallet.withdraw.amount')}
          hint={t('wallet.withdraw.available', { amount: format.money(available) })}
          error={problem}
          unit={format.currencySign}
          inputMode="decimal"
          selectTextOnFocus
          value={typed}
          onChangeText={setTyped}
        />
      </ConfirmSheet>
    </>
  );
}
