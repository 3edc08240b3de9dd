import { limits } from '@greenstoop/core/limits.js';
import { parsePayoutAccount } from '@greenstoop/core/payout-accounts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { savePayoutAccount, walletRecord } from '../../services/api/wallet';
import { goBack } from '../../utils/navigation';
import { Button, Callout, Card, Fact, Header, Screen, TextField, UnsavedGuard } from '../ui';

export default function PayoutAccountScreen() {
  const { t } = useTranslation();
  const { name } = useUser();
  const current = useRecord(walletRecord).data?.payoutAccount;
  const [typedHolder, setHolder] = useState();
  const [account, setAccount] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const save = useAction(savePayoutAccount, { success: t('wallet.account.saved'), onSuccess: goBack });

  const holder = typedHolder ?? current?.holder ?? name;
  const { error } = parsePayoutAccount(account);
  const problems = {
    holder: holder.trim() === '' && 'empty',
    account: error && t(`wallet.account.invalid.${error}`),
  };
  const errors = wasSubmitted ? problems : {};

  function submit() {
    setSubmitted(true);
    if (!problems.holder && !problems.account) save.run({ holder, account });
  }

  return (
    <Screen
      header={<Header title={t('wallet.account.title')} />}
      footer={<Button title={t('wallet.account.save')} busy={save.isBusy} needsNetwork onPress={submit} />}
    >
      {current && (
        <Callout
          tone="brand"
          icon="bank-outline"
          title={t('wallet.account.summary', current)}
          text={t('wallet.account.current')}
        />
      )}
      <Card gap="lg">
        <TextField
          label={t('wallet.account.holder')}
          error={errors.holder}
          autoComplete="name"
          maxLength={limits.payoutHolder}
          value={holder}
          onChangeText={setHolder}
        />
        <TextField
          label={t('wallet.account.number')}
          hint={t('wallet.account.numberHint')}
          error={errors.account}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={limits.payoutAccount}
          value={account}
          onChangeText={setAccount}
          onSubmitEditing={submit}
        />
      </Card>
      <Fact icon="lock-outline" text={t('wallet.account.privacy')} />
      <UnsavedGuard isChanged={account !== '' || typedHolder !== undefined} save={save} />
    </Screen>
  );
}
