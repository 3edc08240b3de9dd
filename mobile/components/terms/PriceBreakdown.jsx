import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Column, Divider, ValueRow } from '../ui';

// `price` is a quote, a booking or what core's priceQuote gives. `lines` of { label, amountMinor }
// stand in for its one price.
export function PriceBreakdown({ price, lines, totalLabel }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const parts = lines ?? [{ label: t('terms.price.quote'), amountMinor: price.priceMinor }];
  return (
    <Column gap="sm">
      {parts.map(({ label, amountMinor }, place) => (
        <ValueRow key={place} label={label} value={money(amountMinor)} />
      ))}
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
