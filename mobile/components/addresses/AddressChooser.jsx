import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { addressList } from '../../services/api/addresses';
import { addressIcon } from '../../utils/places';
import { Button, Column, Loaded, RadioRow, RowGroup, SkeletonCards } from '../ui';
import { NewAddressSheet } from './NewAddressSheet';

// `value` is an address's id and `onChange` gets the whole address. A new one is added in a sheet, and chosen.
export function AddressChooser({ value, onChange, renderPinNote }) {
  const { t } = useTranslation();
  const addresses = useRecord(addressList);
  const [sheet, setSheet] = useState(null);

  function saved(address) {
    setSheet('closing');
    onChange(address);
  }

  return (
    <Column>
      <Loaded query={addresses} skeleton={<SkeletonCards count={1} />}>
        {({ items }) =>
          items.length > 0 && (
            <Column role="radiogroup" aria-label={t('addresses.title')}>
              <RowGroup>
                {items.map((address) => (
                  <RadioRow
                    key={address.id}
                    icon={addressIcon(address, t)}
                    title={address.label}
                    subtitle={address.line}
                    lines={2}
                    selected={address.id === value}
                    onPress={() => onChange(address)}
                  />
                ))}
              </RowGroup>
            </Column>
          )
        }
      </Loaded>
      <Button
        title={t('addresses.add')}
        icon="plus"
        variant="tinted"
        small
        onPress={() => setSheet('open')}
      />
      {sheet && (
        <NewAddressSheet
          visible={sheet === 'open'}
          renderPinNote={renderPinNote}
          onSaved={saved}
          onClose={() => setSheet('closing')}
          onHidden={() => setSheet(null)}
        />
      )}
    </Column>
  );
}
