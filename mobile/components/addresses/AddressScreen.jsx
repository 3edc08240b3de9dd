import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAddressForm } from '../../hooks/addresses/useAddressForm';
import { useRecord } from '../../hooks/useData';
import { addressList, removeAddress } from '../../services/api/addresses';
import { goBack } from '../../utils/navigation';
import { renderCoverage } from './CoverageNote';
import { NotFound } from '../ui/Failures';
import { Button, ConfirmSheet, Header, RecordScreen, Screen, UnsavedGuard } from '../ui';
import { AddressFields } from './AddressFields';
import { UpdatePickupsSheet } from './UpdatePickupsSheet';

function Removal({ address }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('closed');
  const remove = useAction(() => removeAddress(address.id), {
    success: t('addresses.removed'),
    onSuccess: () => setStep('removed'),
  });

  return (
    <>
      <Button
        title={t('addresses.remove')}
        icon="trash-can-outline"
        variant="dangerPlain"
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        visible={step === 'asking'}
        title={t('addresses.removeQuestion', { label: address.label })}
        text={t('addresses.removeText')}
        confirmTitle={t('common.remove')}
        danger
        busy={remove.isBusy}
        onConfirm={remove.run}
        onClose={() => setStep('closed')}
        onHidden={() => step === 'removed' && goBack()}
      />
    </>
  );
}

function Editor({ address }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const form = useAddressForm(address, (saved) => (saved.outdatedPickups > 0 ? setEdited(saved) : goBack()));
  return (
    <Screen
      header={<Header title={t(address ? 'addresses.edit' : 'addresses.new')} />}
      footer={
        <Button title={t('addresses.save')} busy={form.save.isBusy} needsNetwork onPress={form.submit} />
      }
    >
      <AddressFields form={form} renderPinNote={renderCoverage} />
      {address && <Removal address={address} />}
      {edited && <UpdatePickupsSheet address={edited} onDone={goBack} />}
      <UnsavedGuard isChanged={form.isChanged} save={form.save} onDiscard={form.discard} />
    </Screen>
  );
}

export default function AddressScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const addresses = useRecord(addressList);
  // An address that is removed stays on its screen, which may have a sheet to close or typed text to keep.
  const [address, setAddress] = useState();
  const listed = addresses.data?.items.find((saved) => saved.id === id);
  if (listed && listed !== address) setAddress(listed);

  if (id === 'new') return <Editor />;
  if (!addresses.data)
    return <RecordScreen query={addresses} header={<Header title={t('addresses.edit')} />} />;
  return address ? <Editor address={address} /> : <NotFound />;
}
