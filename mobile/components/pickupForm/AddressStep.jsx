import { useTranslation } from 'react-i18next';
import { AddressChooser } from '../addresses/AddressChooser';
import { AddressFields } from '../addresses/AddressFields';
import { Section } from '../ui';
import { CoverageNote, renderCoverage } from '../addresses/CoverageNote';

export function AddressStep({ form: { address, firstAddress, update } }) {
  const { t } = useTranslation();
  if (firstAddress) {
    return (
      <>
        <Section title={t('pickupForm.where')} hint={t('pickupForm.whereHint')} />
        <AddressFields form={firstAddress} renderPinNote={renderCoverage} />
      </>
    );
  }
  return (
    <Section title={t('pickupForm.where')}>
      <CoverageNote pin={address} />
      <AddressChooser
        value={address?.id}
        renderPinNote={renderCoverage}
        onChange={({ id }) => update({ addressId: id, step: 'address' })}
      />
    </Section>
  );
}
