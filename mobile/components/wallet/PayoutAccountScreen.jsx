import { limits } from '@greenstoop/core/limits.js';
import { parsePayoutAccount, spaceAccount } from '@greenstoop/core/payout-accounts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useChosen } from '../../hooks/useChosen';
import { useRecord } from '../../hooks/useData';
import { savePayoutAccount, walletRecord } from '../../services/api/wallet';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Callout,
  Card,
  ConfirmSheet,
  Fact,
  Header,
  Screen,
  Text,
  TextField,
  UnsavedGuard,
} from '../ui';

export default function PayoutAccountScreen() {
  const { t } = useTranslation();
  const { name } = useUser();
  const current = useRecord(walletRecord).data?.payoutAccount;
  const [typedHolder, setHolder] = useState();
  const [account, setAccount] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const checking = useChosen();
  const save = useAction(savePayoutAccount, {
    inlineError: true,
    success: t('wallet.account.saved'),
    onSuccess: checking.close,
  });

  const holder = typedHolder ?? current?.holder ?? name;
  const { value, error } = parsePayoutAccount(account);
  const problems = {
    holder: holder.trim() === '' && 'empty',
    account: error && t(`wallet.account.invalid.${error}`),
  };
  const errors = wasSubmitted ? problems : {};

  function submit() {
    setSubmitted(true);
    if (problems.holder || problems.account) return;
    Keyboard.dismiss();
    save.reset();
    checking.choose({ holder: holder.trim(), account: value });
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
      {checking.item && (
        <ConfirmSheet
          visible={checking.isOpen}
          title={t('wallet.account.check.title')}
          text={t('wallet.account.check.text')}
          confirmTitle={t('wallet.account.check.confirm')}
          cancelTitle={t('wallet.account.check.change')}
          busy={save.isBusy}
          error={save.errorText}
          onConfirm={() => save.run(checking.item)}
          onClose={() => !save.isBusy && checking.close()}
          onHidden={() => save.isDone && goBack()}
        >
          <Card tone="brand" gap="xs">
            <Text align="center">{checking.item.holder}</Text>
            <Text variant="heading" align="center" style={styles.number}>
              {spaceAccount(checking.item.account)}
            </Text>
          </Card>
        </ConfirmSheet>
      )}
      <UnsavedGuard isChanged={account !== '' || typedHolder !== undefined} save={save} />
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { writingDirection: 'ltr' } });
