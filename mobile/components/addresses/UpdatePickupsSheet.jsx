import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updatePickupsAt } from '../../services/api/pickups';
import { ConfirmSheet } from '../ui';

// Opens by itself for an edited `address` that has `outdatedPickups`. `onDone` follows either answer.
export function UpdatePickupsSheet({ address: { id, outdatedPickups }, onDone }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(true);
  const close = () => setOpen(false);
  const update = useAction(() => updatePickupsAt(id), {
    success: t('pickup.follow.done'),
    inlineError: true,
    onSuccess: close,
  });

  return (
    <ConfirmSheet
      visible={isOpen}
      title={t('pickup.follow.title', { count: outdatedPickups })}
      text={t('pickup.follow.text')}
      confirmTitle={t('pickup.follow.confirm')}
      cancelTitle={t('pickup.follow.keep')}
      busy={update.isBusy}
      error={update.errorText}
      onConfirm={update.run}
      onClose={close}
      onHidden={onDone}
    />
  );
}
