import { dayToRepeat } from '@greenstoop/core/collecting-days.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { bookPickup } from '../../services/api/pickups';
import { useCoverage } from '../addresses/useCoverage';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { clearingError, fieldsOf, usePickupFields, useUnsavedDraft } from './usePickupFields';
import { useSlots } from './useSlots';

const BLANK = {
  step: 'materials',
  estimates: {},
  addressId: null,
  mode: 'now',
  day: null,
  time: null,
  repeatWeeks: 0,
  leftOutside: false,
  note: '',
  photos: [],
};

function useBooking({ send = (write) => write(), ...state }) {
  const { t } = useTranslation();
  const { materials, settings } = useConfig();
  const fields = usePickupFields(state, { materials, maxKg: settings.maxKgPerMaterial });
  const { draft, address, estItems } = fields;
  const coverage = useCoverage(address);
  const slots = useSlots(draft);
  const isScheduled = draft.mode === 'scheduled';

  const booking = () => ({
    addressId: address.id,
    mode: draft.mode,
    ...(isScheduled && { slotStart: slots.slot.start, repeatWeeks: draft.repeatWeeks || undefined }),
    estItems,
    leftOutside: draft.leftOutside,
    note: draft.note,
    photoId: draft.photos[0]?.id,
  });
  const save = useAction(() => send((options) => bookPickup(booking(), options)), {
    success: t('pickupForm.booked'),
    inlineError: true,
    onSuccess: ({ id }) => router.replace(`/pickups/${id}`),
  });

  return {
    ...fields,
    update: clearingError(save, state.update),
    isCheckingCoverage: coverage.isPending,
    lacksSlot: isScheduled && !slots.slot,
    slots,
    save,
  };
}

// A new booking, which is saved as it is typed. One that was restored comes with `discardDraft`.
export function useNewPickupForm() {
  const state = useDraft('pickup:new', BLANK);
  const [isRestored, setRestored] = useState(null);
  if (state.isReady && isRestored === null) setRestored(Object.keys(state.draft.estimates).length > 0);

  function discardDraft() {
    setRestored(false);
    state.update(BLANK);
  }
  return { ...useBooking(state), discardDraft: isRestored && discardDraft };
}

// A booking like `earlier`, and always from its details. A slot comes back on its weekday, at its hour.
export function useRepeatForm(earlier) {
  const format = useFormat();
  const { settings } = useConfig();
  const { addressId, mode, slotStart } = earlier;
  const state = useUnsavedDraft(() => ({
    ...BLANK,
    ...fieldsOf(earlier),
    addressId,
    mode,
    ...(slotStart && {
      day: dayToRepeat(slotStart.slice(0, 10), format.today(), settings),
      time: format.time(slotStart),
    }),
  }));
  const hasTypedNote = state.draft.note !== (earlier.note ?? '');
  return { ...useBooking(state), opensOnLastStep: true, wouldLoseChanges: hasTypedNote };
}
