import { useTranslation } from 'react-i18next';
import { useAddressForm } from '../../hooks/addresses/useAddressForm';
import { Button, Sheet } from '../ui';
import { AddressFields } from './AddressFields';

export function NewAddressSheet({ onSaved, renderPinNote, ...sheet }) {
  const { t } = useTranslation();
  const form = useAddressForm(undefined, onSaved);
  const save = (
    <Button title={t('addresses.save')} busy={form.save.isBusy} needsNetwork onPress={form.submit} />
  );
  return (
    <Sheet title={t('addresses.new')} footer={save} {...sheet}>
      <AddressFields form={form} renderPinNote={renderPinNote} />
    </Sheet>
  );
}
