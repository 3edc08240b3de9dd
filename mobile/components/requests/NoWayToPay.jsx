import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { Callout } from '../ui';

export function NoWayToPay() {
  const { t } = useTranslation();
  if (useConfig().acceptsPayments) return null;
  return <Callout tone="warning" title={t('requests.noPayments')} text={t('requests.noPaymentsHint')} />;
}
