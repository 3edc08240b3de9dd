import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { keepAccount } from '../../services/api/account';
import { HelpButton } from '../help/HelpButton';
import { Button, EmptyState, Header, Screen } from '../ui';
import { DeletionButton } from './DeletionButton';
import { SignOutButton } from './SignOutButton';

// All that a suspended account, or one on its way to deletion, can see.
export default function AccountOnHoldScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, eraseAt } = useUser();
  const keep = useAction(keepAccount, { success: t('account.leaving.kept') });
  const isLeaving = status === 'deletion_requested';

  const footer = (
    <>
      {isLeaving && (
        <Button title={t('account.leaving.keep')} busy={keep.isBusy} needsNetwork onPress={keep.run} />
      )}
      <HelpButton variant={isLeaving ? 'outline' : 'primary'} />
      <SignOutButton />
      {!isLeaving && <DeletionButton variant="dangerPlain" />}
    </>
  );

  return (
    <Screen header={<Header title={t('common.appName')} back={false} />} footer={footer}>
      {isLeaving ? (
        <EmptyState
          icon="account-clock-outline"
          tone="warning"
          title={t('account.leaving.title')}
          hint={eraseAt ? t('account.leaving.text', { date: format.date(eraseAt) }) : undefined}
        />
      ) : (
        <EmptyState
          icon="account-lock-outline"
          tone="danger"
          title={t('account.suspended.title')}
          hint={t('account.suspended.text')}
        />
      )}
    </Screen>
  );
}
