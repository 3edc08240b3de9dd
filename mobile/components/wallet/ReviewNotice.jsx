import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { Callout } from '../ui';

export function ReviewNotice({ wallet }) {
  const { t } = useTranslation();
  const { role } = useUser();
  if (!wallet.isUnderReview) return null;
  return (
    <Callout
      tone="warning"
      icon="scale-balance"
      title={t(wallet.isCityOnHold ? 'wallet.review.city' : 'wallet.review.title')}
      text={t(role === 'resident' ? 'wallet.review.points' : 'wallet.review.cash')}
    />
  );
}
