import { useTranslation } from 'react-i18next';
import { editPickup } from '../../services/api/pickups';
import { goBack } from '../../utils/navigation';
import { useAction } from '../useAction';
import { clearingError, fieldsOf, usePickupFields, useUnsavedDraft } from './usePickupFields';

// Changes a booked pickup, which keeps its own rates, and its own copy of the address unless another is chosen.
export function useEditForm(pickup) {
  const { t } = useTranslation();
  const { id, photoUrl, address, addressId, rates, maxKg } = pickup;
  const state = useUnsavedDraft(() => ({
    ...fieldsOf(pickup),
    photos: photoUrl ? [{ id: photoUrl.split('/').pop(), url: photoUrl }] : [],
    andLater: false,
  }));
  const presentAddress = { ...address, id: addressId };
  const fields = usePickupFields(state, { materials: rates, maxKg, presentAddress });

  const { note, leftOutside, andLater, photos, addressId: chosenId } = state.draft;
  const changes = { estItems: fields.estItems, addressId: chosenId, photoId: photos[0]?.id ?? null };
  const save = useAction(() => editPickup(id, { ...changes, note, leftOutside, andLater }), {
    success: t('pickupForm.edited'),
    inlineError: true,
    onSuccess: goBack,
  });

  return {
    ...fields,
    update: clearingError(save, state.update),
    edited: pickup,
    opensOnLastStep: true,
    wouldLoseChanges: state.isChanged,
    save,
  };
}
