import { valueLines } from '@greenstoop/core/pickup-points.js';
import { toCentiKg, toKg } from '@greenstoop/core/weights.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { addressList } from '../../services/api/addresses';
import { homeRecord } from '../../services/api/home';
import { bookPickup } from '../../services/api/pickups';
import { estimateOf, readEstimate } from '../../utils/estimates';
import { useAction } from '../useAction';
import { useAddressForm } from '../addresses/useAddressForm';
import { useCoverage } from '../addresses/useCoverage';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';
import { useSlots } from './useSlots';

const BLANK = { step: 'materials', estimates: {}, mode: 'now', note: '', photos: [] };

// A scheduled pickup comes back at the same hour, on the first day that can be booked.
const draftFrom = ({ estItems, addressId, mode, slotStart }, format) => ({
  ...BLANK,
  step: 'time',
  estimates: Object.fromEntries(
    estItems.map(({ materialCode, kg }) => [materialCode, estimateOf(toCentiKg(kg))]),
  ),
  addressId,
  mode,
  time: slotStart && format.time(slotStart),
});

function useAddress(chosenId) {
  const addresses = useRecord(addressList);
  const lastUsedId = useRecord(homeRecord, { refetchOnMount: false }).data?.lastPickup?.addressId;
  const saved = addresses.data?.items ?? [];
  const find = (id) => saved.find((address) => address.id === id);
  // An address that was chosen and then removed is asked for again.
  const address = chosenId ? find(chosenId) : (find(lastUsedId) ?? saved[0]);
  return { address, isLoading: addresses.isLoading, hasNone: addresses.data?.items.length === 0 };
}

// A new booking, or one like `earlier`. Each keeps its own draft.
export function usePickupForm(earlier) {
  const { t } = useTranslation();
  const format = useFormat();
  const { materials, settings } = useConfig();
  const { draft, update, send, isReady } = useDraft(
    `pickup:${earlier?.id ?? 'new'}`,
    earlier ? draftFrom(earlier, format) : BLANK,
  );
  const { address, isLoading, hasNone } = useAddress(draft.addressId);
  const addressForm = useAddressForm(undefined, ({ id }) => update({ addressId: id, step: 'time' }));
  const coverage = useCoverage(address);
  const slots = useSlots(draft);

  const lines = materials
    .filter(({ code }) => draft.estimates[code])
    .map(({ code }) => ({
      materialCode: code,
      ...readEstimate(draft.estimates[code], code, settings.maxKgPerMaterial),
    }));
  const readable = lines.filter(({ problem }) => !problem);
  const estItems = readable.map(({ materialCode, centiKg }) => ({ materialCode, kg: toKg(centiKg) }));
  const hasMaterials = lines.length > 0 && readable.length === lines.length;

  const book = useAction(
    () =>
      send((options) =>
        bookPickup(
          {
            addressId: address.id,
            mode: draft.mode,
            slotStart: draft.mode === 'scheduled' ? slots.slot.start : undefined,
            estItems,
            note: draft.note,
            photoId: draft.photos[0]?.id,
          },
          options,
        ),
      ),
    {
      success: t('pickupForm.booked'),
      inlineError: true,
      onSuccess: ({ id }) => router.replace(`/pickups/${id}`),
    },
  );

  const unlessKnown = draft.step === 'time' && !address ? 'address' : draft.step;
  return {
    draft,
    update(change) {
      if (book.error) book.reset();
      update(change);
    },
    step: hasMaterials ? unlessKnown : 'materials',
    isReady: isReady && !(isLoading && draft.step !== 'materials'),
    lines,
    estItems,
    hasMaterials,
    totals: valueLines(readable, materials),
    address,
    firstAddress: hasNone && addressForm,
    isCheckingCoverage: coverage.isPending,
    slots,
    book,
  };
}
