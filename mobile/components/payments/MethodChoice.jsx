import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { Column, ListRow, RadioRow, RowGroup } from '../ui';

// `way` is what usePaymentMethod gives.
export function MethodChoice({ way: { methods, method, choose }, transferHint }) {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const rows = {
    card: {
      icon: 'credit-card-outline',
      title: t('checkout.card'),
      subtitle: t(demo ? 'checkout.cardDemo' : 'checkout.cardHint'),
    },
    transfer: { icon: 'bank-outline', title: t('checkout.transfer.method'), subtitle: transferHint },
  };

  if (!method) return null;
  if (methods.length === 1) {
    return (
      <RowGroup>
        <ListRow tone="info" {...rows[method]} />
      </RowGroup>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('checkout.method')}>
      <RowGroup>
        {methods.map((name) => (
          <RadioRow
            key={name}
            tone="info"
            {...rows[name]}
            selected={name === method}
            onPress={() => choose(name)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
