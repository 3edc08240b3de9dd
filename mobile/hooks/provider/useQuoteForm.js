import { limits } from '@greenstoop/core/limits.js';
import { parseMoney } from '@greenstoop/core/money.js';
import { priceQuote } from '@greenstoop/core/quote-pricing.js';
import { DEFAULT_WORK_MINUTES, minimumPrice, placeOfTask } from '@greenstoop/core/quote-terms.js';
import { formatDecimal } from '@greenstoop/core/typed-numbers.js';
import { useConfig, useFormat } from '../../context/AppContext';
import { isPicked, windowInstants } from '../../services/api/calendar';
import { isTaken, suggestedArrival } from '../../utils/arrivalSlots';
import { useRecord } from '../useData';
import { useDraft } from '../useDraft';
import { useNow } from '../useNow';
import { useSendQuote } from './useSendQuote';

function readPrice(text, { minorDigits, currency, settings }) {
  const parsed = parseMoney(text, minorDigits, currency);
  const lowest = minimumPrice(settings, minorDigits);
  if (parsed.value < lowest) return { error: 'too_low', lowest };
  return parsed.value > limits.amountMinor ? { error: 'too_large' } : parsed;
}

// Until the server has said what instants a picked window is, it is taken to be in the offset of the request.
function useInstants(window, lead) {
  const resolved = useRecord(windowInstants(window), { enabled: isPicked(window), staleTime: Infinity });
  if (!isPicked(window)) return window;
  const inOffset = (time) => `${time}:00${lead.windowStart.match(/Z|[+-]\d\d:\d\d$/)[0]}`;
  return (
    resolved.data ?? { windowStart: inOffset(window.windowStart), windowEnd: inOffset(window.windowEnd) }
  );
}

export function useQuoteForm(lead, { success, onSent }) {
  const config = useConfig();
  const now = useFormat().iso(useNow());
  const { myQuote: earlier, tasks } = lead;
  // Tasks are kept by name, since the resident may edit the list meanwhile.
  const { draft, update, discard, isReady } = useDraft(`quote:${lead.id}`, {
    price: earlier ? formatDecimal(earlier.priceMinor, config.minorDigits) : '',
    kind: earlier?.kind ?? 'fixed',
    leftOut: earlier?.leftOutTasks.map((index) => tasks[index]) ?? [],
    workMinutes: earlier?.workMinutes ?? DEFAULT_WORK_MINUTES,
    includesMaterials: earlier?.includesMaterials ?? lead.needsMaterials,
    note: earlier?.note ?? '',
  });
  const { kind, workMinutes } = draft;
  const { windowStart, windowEnd } =
    [draft.window, !earlier?.isPaused && earlier].find((window) => window?.windowEnd > now) ??
    suggestedArrival(lead, workMinutes, now);
  const window = { windowStart, windowEnd };
  const price = readPrice(draft.price, config);
  const isLeftOut = (index) => kind === 'fixed' && placeOfTask(draft.leftOut, tasks[index]) >= 0;
  const terms = {
    ...draft,
    priceMinor: price.value,
    leftOutTasks: [...tasks.keys()].filter(isLeftOut),
    includesMaterials: kind === 'fixed' && draft.includesMaterials,
  };
  const sending = useSendQuote(lead, { success, inlineError: true, onSuccess: () => discard().then(onSent) });

  return {
    values: { ...draft, window },
    change(fields) {
      if (sending.error) sending.reset();
      // Once the form is touched, the suggestion must not move under it.
      update({ window, ...fields });
    },
    discard,
    isReady,
    sending,
    send: () => sending.run({ ...terms, ...window }),
    price,
    priced: price.error ? undefined : priceQuote(price.value, lead.rates),
    offer: { ...terms, ...useInstants(window, lead) },
    isClashing: isTaken({ ...window, workMinutes }, lead, now),
    now,
  };
}
