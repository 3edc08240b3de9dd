import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Column, Divider, ValueRow } from '../ui';

// `price` is a quote, a booking or what core's priceQuote gives.
export function PriceBreakdown({ price, totalLabel }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Column gap="sm">
      <ValueRow label={t('terms.price.quote')} value={money(price.priceMinor)} />
      <ValueRow label={t('terms.price.fee')} value={money(price.feeMinor)} />
      <ValueRow label={t('terms.price.tax')} value={money(price.taxMinor)} />
      <Divider />
      <ValueRow
        strong
        label={totalLabel ?? t('terms.price.total')}
        value={money(price.totalMinor ?? price.amountMinor)}
      />
    </Column>
  );
}
