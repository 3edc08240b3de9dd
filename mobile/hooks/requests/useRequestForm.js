import { router, useLocalSearchParams } from 'expo-router';
import { useConfig, useFormat } from '../../context/AppContext';
import { addressList } from '../../services/api/addresses';
import { toInstants } from '../../services/api/calendar';
import { postRequest } from '../../services/api/serviceRequests';
import { dayOf, daysAfter, windowOn } from '../../utils/wallClock';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';

// A new service request. What a saved draft names may have gone since: a category, an address, a day.
export function useRequestForm() {
  const { categories } = useConfig();
  const today = useFormat().today();
  const params = useLocalSearchParams();
  const addresses = useRecord(addressList).data?.items ?? [];
  const { draft, update, send, isReady } = useDraft('service', { description: '', photos: [] });

  const isAhead = draft.window && dayOf(draft.window.windowEnd) >= today;
  const values = {
    ...draft,
    category: [params.category, draft.category].find((code) => categories.includes(code)),
    addressId: (addresses.find(({ id }) => id === draft.addressId) ?? addresses[0])?.id,
    window: isAhead ? draft.window : windowOn(daysAfter(today, 1), 8 * 60, 12 * 60),
  };

  const post = useAction(
    async () => {
      const { category, description, addressId, photos, window } = values;
      const photoIds = photos.map(({ id }) => id);
      const request = { category, description, addressId, photoIds, ...(await toInstants(window)) };
      return send((options) => postRequest(request, options));
    },
    {
      inlineError: true,
      onSuccess: ({ id }) => router.replace(`/requests/${id}`),
    },
  );

  function change(fields) {
    if (fields.category) router.setParams({ category: fields.category });
    if (post.error) post.reset();
    update({ category: values.category, ...fields });
  }

  return { values, change, isReady, post };
}
