import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressList, saveAddress } from '../../services/api/addresses';
import { refreshData } from '../../services/cache';
import { toast } from '../../services/toast';
import { unusedLabel } from '../../utils/places';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';

// Edits `address`, or a new one without it. What is typed survives a restart.
export function useAddressForm(address, onSaved) {
  const { t } = useTranslation();
  const [wasSubmitted, setSubmitted] = useState(false);
  const others = useRecord(addressList).data?.items ?? [];
  const initial = {
    label: address?.label ?? unusedLabel(others, t),
    line: address?.line ?? '',
    floor: address?.floor ?? '',
    gate: address?.gate ?? '',
    landmark: address?.landmark ?? '',
    pin: address ? { lat: address.lat, lng: address.lng } : null,
  };
  const { draft, update, discard, send, isReady } = useDraft(`address:${address?.id ?? 'new'}`, initial);

  const save = useAction(
    ({ pin, precision, ...fields }) =>
      send((options) => saveAddress(address?.id, { ...fields, ...pin }, options)),
    {
      success: t('addresses.saved'),
      async onSuccess(saved) {
        await refreshData([addressList.path]);
        onSaved(saved);
      },
    },
  );

  const problems = {
    label: !draft.label.trim() && t('addresses.labelMissing'),
    line: !draft.line.trim() && t('addresses.lineMissing'),
    pin: !draft.pin && t('addresses.pinMissing'),
  };
  const isComplete = !Object.values(problems).some(Boolean);

  function submit() {
    setSubmitted(true);
    if (!isComplete) return toast.error(t('common.checkFields'));
    // Once it is saved another name is suggested, but a retry must send this one.
    update({ label: draft.label });
    save.run(draft);
  }

  const isChanged = JSON.stringify(draft) !== JSON.stringify(initial);
  return { draft, update, discard, isReady, isChanged, errors: wasSubmitted ? problems : {}, submit, save };
}
