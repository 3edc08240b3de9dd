import { valueLines } from '@greenstoop/core/pickup-points.js';
import { toCentiKg, toKg } from '@greenstoop/core/weights.js';
import { useState } from 'react';
import { addressList } from '../../services/api/addresses';
import { homeRecord } from '../../services/api/home';
import { estimateOf, readEstimate } from '../../utils/estimates';
import { useAddressForm } from '../addresses/useAddressForm';
import { useRecord } from '../useData';

// The form's fields as an earlier pickup had them. It opens on its last step.
export const fieldsOf = ({ estItems, note, leftOutside }) => ({
  step: 'time',
  estimates: Object.fromEntries(
    estItems.map(({ materialCode, kg }) => [materialCode, estimateOf(toCentiKg(kg))]),
  ),
  note: note ?? '',
  leftOutside,
});

// Like useDraft, for a form that must start afresh each time.
export function useUnsavedDraft(initial) {
  const [first] = useState(initial);
  const [draft, setDraft] = useState(first);
  const update = (change) =>
    setDraft((before) => ({ ...before, ...(typeof change === 'function' ? change(before) : change) }));
  const contents = ({ step, ...fields }) => JSON.stringify(fields);
  return { draft, update, isReady: true, isChanged: contents(draft) !== contents(first) };
}

function useAddress(chosenId, present) {
  const addresses = useRecord(addressList);
  const lastUsedId = useRecord(homeRecord, { refetchOnMount: false }).data?.lastPickup?.addressId;
  const saved = addresses.data?.items ?? [];
  const find = (id) => saved.find((address) => address.id === id);
  // An address that was chosen and then removed is asked for again.
  const address = chosenId ? find(chosenId) : (present ?? find(lastUsedId) ?? saved[0]);
  return { address, isLoading: addresses.isLoading, hasNone: addresses.data?.items.length === 0 };
}

// What booking and editing share: the materials, the address and the step that asks for them.
// `presentAddress` is the one to keep unless another is chosen.
export function usePickupFields({ draft, update, isReady }, { materials, maxKg, presentAddress }) {
  const { address, isLoading, hasNone } = useAddress(draft.addressId, presentAddress);
  const addressForm = useAddressForm(undefined, ({ id }) => update({ addressId: id, step: 'time' }));

  const lines = materials
    .filter(({ code }) => draft.estimates[code])
    .map(({ code }) => ({ materialCode: code, ...readEstimate(draft.estimates[code], code, maxKg) }));
  const readable = lines.filter(({ problem }) => !problem);
  const hasMaterials = lines.length > 0 && readable.length === lines.length;
  const unlessKnown = draft.step === 'time' && !address ? 'address' : draft.step;

  return {
    draft,
    step: hasMaterials ? unlessKnown : 'materials',
    isReady: isReady && !(isLoading && draft.step !== 'materials'),
    materials,
    maxKg,
    lines,
    estItems: readable.map(({ materialCode, centiKg }) => ({ materialCode, kg: toKg(centiKg) })),
    hasMaterials,
    totals: valueLines(readable, materials),
    address,
    firstAddress: hasNone && addressForm,
  };
}

// A change takes away the refusal of what was sent before it.
export const clearingError = (save, update) => (change) => {
  if (save.error) save.reset();
  update(change);
};
