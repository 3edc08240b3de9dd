import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';

export const STATUS_LOOKS = {
  requested: { tone: 'warning', icon: 'timer-sand' },
  accepted: { tone: 'info', icon: 'account-check-outline' },
  en_route: { tone: 'info', icon: 'truck-fast-outline' },
  arrived: { tone: 'lime', icon: 'door-open' },
  completed: { tone: 'brand', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  rejected: { tone: 'danger', icon: 'cancel' },
};

export function PickupStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill text={t(`pickup.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
