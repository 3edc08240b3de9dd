import { useTranslation } from 'react-i18next';
import { CodeTicket } from '../ui/CodeTicket';

export function VoucherCode({ code }) {
  const { t } = useTranslation();
  return (
    <CodeTicket
      code={code}
      label={t('rewards.vouchers.copy', { code })}
      copied={t('rewards.vouchers.copied')}
      notCopied={t('rewards.vouchers.notCopied')}
    />
  );
}
