import { DEFAULT_LEEWAY_HOURS } from '@greenstoop/core/quote-terms.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useConfig } from '../../context/AppContext';
import { addressList } from '../../services/api/addresses';
import { postRequest } from '../../services/api/serviceRequests';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';
import { bodyOf, useWindowAhead } from './requestValues';

const BLANK = {
  description: '',
  tasks: [],
  typedTask: '',
  needsMaterials: false,
  leewayHours: DEFAULT_LEEWAY_HOURS,
  photos: [],
};

// A new service request. What a saved draft names may have gone since: a category, an address, a day.
export function useRequestForm() {
  const { categories } = useConfig();
  const { category, providerId, providerName } = useLocalSearchParams();
  const addresses = useRecord(addressList).data?.items ?? [];
  const { draft, update, send, isReady } = useDraft('service', BLANK);
  const [pickedWindow, setPickedWindow] = useState();
  const savedWindow = useWindowAhead(draft.window);

  const values = {
    ...draft,
    category: [category, draft.category].find((code) => categories.includes(code)),
    addressId: (addresses.find(({ id }) => id === draft.addressId) ?? addresses[0])?.id,
    window: pickedWindow ?? savedWindow,
  };

  const post = useAction(
    async () => {
      const request = { ...(await bodyOf(values)), providerId };
      return send((options) => postRequest(request, options));
    },
    { inlineError: true, onSuccess: ({ id }) => router.replace(`/requests/${id}`) },
  );

  function change(fields) {
    if (fields.category) router.setParams({ category: fields.category });
    if (fields.window) setPickedWindow(fields.window);
    if (post.error) post.reset();
    update({ category: values.category, ...fields });
  }

  function onDrop() {
    router.setParams({ providerId: undefined, providerName: undefined });
    if (post.error) post.reset();
  }

  return { values, change, invitation: providerId && { name: providerName, onDrop }, isReady, post };
}
