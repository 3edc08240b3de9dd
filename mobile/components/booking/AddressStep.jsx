import { useTranslation } from 'react-i18next';
import { AddressChooser } from '../addresses/AddressChooser';
import { Section } from '../ui';
import { CoverageNote } from './CoverageNote';

export function AddressStep({ form: { address, update } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.where')} hint={t(address ? 'addresses.privacy' : 'booking.whereHint')}>
      <CoverageNote pin={address} />
      <AddressChooser value={address?.id} onChange={({ id }) => update({ addressId: id, step: 'address' })} />
    </Section>
  );
}
