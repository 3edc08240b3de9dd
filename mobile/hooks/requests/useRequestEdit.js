import { isSameTasks } from '@greenstoop/core/quote-terms.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressList } from '../../services/api/addresses';
import { changeRequest, repostRequest } from '../../services/api/serviceRequests';
import { byTheClock } from '../../utils/arrivalSlots';
import { goBack } from '../../utils/navigation';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { bodyOf, tasksOf, useWindowAhead } from './requestValues';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

// Changes an open request, or posts a closed one again with changes.
export function useRequestEdit(request) {
  const { t } = useTranslation();
  const { id, windowStart, windowEnd, quoteCount, waitingCount } = request;
  const [isOpen] = useState(request.status === 'open');
  const [changes, setChanges] = useState({});
  const addresses = useRecord(addressList).data?.items;
  const hasQuotes = quoteCount + waitingCount > 0;
  const ahead = useWindowAhead({ windowStart, windowEnd });

  const saved = {
    ...request,
    typedTask: '',
    photos: request.photoIds.map((id, index) => ({ id, url: request.photoUrls[index] })),
    addressId: addresses?.every(({ id }) => id !== request.addressId) ? undefined : request.addressId,
    // Moving the window unasked would void the quotes that still stand.
    window: hasQuotes ? { windowStart, windowEnd } : ahead,
  };
  const values = { ...saved, ...changes };

  // Only what differs is sent, so that a change made elsewhere meanwhile is not undone.
  async function send() {
    const [body, stored] = await Promise.all([values, { ...saved, window: request }].map(bodyOf));
    const differing = Object.entries(body).filter(([name, value]) => !isSame(value, stored[name]));
    return isOpen ? changeRequest(id, Object.fromEntries(differing)) : repostRequest(id, body);
  }

  const save = useAction(send, {
    inlineError: true,
    success: t(isOpen ? 'requests.edit.saved' : 'requests.edit.reposted'),
    onSuccess: (answer) => (isOpen ? goBack() : router.replace(`/requests/${answer.id}`)),
  });

  const isBinding =
    !isSameTasks(tasksOf(values), request.tasks) ||
    values.addressId !== request.addressId ||
    !isSame(byTheClock(values.window), byTheClock(request));

  return {
    values,
    change(fields) {
      if (save.error) save.reset();
      setChanges((earlier) => ({ ...earlier, ...fields }));
    },
    save,
    isOpen,
    isChanged: !isSame(values, saved),
    asksToConfirm: hasQuotes && isBinding,
  };
}
