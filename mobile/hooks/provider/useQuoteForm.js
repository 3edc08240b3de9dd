import { limits } from '@greenstoop/core/limits.js';
import { parseMoney } from '@greenstoop/core/money.js';
import { priceQuote } from '@greenstoop/core/quote-pricing.js';
import { formatDecimal } from '@greenstoop/core/typed-numbers.js';
import { windowFit } from '@greenstoop/core/windows.js';
import { useConfig, useFormat } from '../../context/AppContext';
import { isPicked, toInstants, windowInstants } from '../../services/api/calendar';
import { sendQuote } from '../../services/api/leads';
import { storeRecord } from '../../services/api/queries';
import { requestRecord } from '../../services/api/serviceRequests';
import { clashingJob, suggestedArrival } from '../../utils/arrivalSlots';
import { dayOf } from '../../utils/wallClock';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';
import { useNow } from '../useNow';

function readPrice(text, minorDigits) {
  const parsed = parseMoney(text, minorDigits);
  if (parsed.value === 0) return { error: 'negative' };
  return parsed.value > limits.amountMinor ? { error: 'too_large' } : parsed;
}

export function useQuoteForm(lead, { success, onSent }) {
  const { minorDigits } = useConfig();
  const now = useFormat().iso(useNow());
  const { myQuote: earlier } = lead;
  const initial = {
    price: earlier ? formatDecimal(earlier.priceMinor, minorDigits) : '',
    includesMaterials: earlier?.includesMaterials ?? false,
    note: earlier?.note ?? '',
    window: suggestedArrival(lead, now),
  };
  const { draft, update, discard, isReady } = useDraft(`quote:${lead.id}`, initial);
  const window = dayOf(draft.window.windowEnd) >= dayOf(now) ? draft.window : initial.window;
  const price = readPrice(draft.price, minorDigits);
  const resolved = useRecord(windowInstants(window), { enabled: isPicked(window), staleTime: Infinity });
  const offered = isPicked(window) ? resolved.data : window;

  const send = useAction(
    async () => {
      const { includesMaterials, note } = draft;
      const terms = { priceMinor: price.value, includesMaterials, note, ...(await toInstants(window)) };
      return sendQuote({ requestId: lead.id, ...terms });
    },
    {
      success,
      inlineError: true,
      async onSuccess(myQuote) {
        await discard();
        storeRecord(requestRecord(lead.id), { ...lead, myQuote });
        onSent();
      },
    },
  );

  return {
    values: { ...draft, window },
    change(fields) {
      if (send.error) send.reset();
      // Once the form is touched, the suggestion must not move under it.
      update({ window, ...fields });
    },
    discard,
    isReady,
    send,
    priceError: price.error,
    priced: price.error ? undefined : priceQuote(price.value, lead.rates),
    fit: offered && windowFit(offered, lead),
    clash: clashingJob(window, lead),
  };
}
