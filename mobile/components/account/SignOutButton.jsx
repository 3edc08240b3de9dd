import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/api/account';
import { goToStart } from '../../utils/navigation';
import { Button, ConfirmSheet } from '../ui';

export function SignOutButton({ variant = 'outline' }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('closed');

  // Only once the sheet has gone, so that it slides away.
  async function leave() {
    if (step !== 'confirmed') return;
    await signOut();
    goToStart();
  }

  return (
    <>
      <Button
        title={t('account.signOut.title')}
        icon="logout"
        variant={variant}
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        visible={step === 'asking'}
        title={t('account.signOut.question')}
        text={t('account.signOut.text')}
        confirmTitle={t('account.signOut.title')}
        needsNetwork={false}
        onConfirm={() => setStep('confirmed')}
        onClose={() => setStep('closed')}
        onHidden={leave}
      />
    </>
  );
}
