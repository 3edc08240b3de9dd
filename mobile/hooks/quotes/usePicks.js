import { isOnOffer } from '@greenstoop/core/quote-comparison.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { toast } from '../../services/toast';

const MOST_SIDE_BY_SIDE = 3;

// The quotes ticked for comparison. One that can no longer be had loses its tick.
export function usePicks(quotes) {
  const { t } = useTranslation();
  const [ids, setIds] = useState([]);
  const picked = quotes.filter((quote) => ids.includes(quote.id) && isOnOffer(quote));
  if (picked.length < ids.length) setIds(picked.map(({ id }) => id));

  const isFull = ids.length >= MOST_SIDE_BY_SIDE;
  const pick = useCallback(
    (id, isPicked) => {
      if (isPicked && isFull) return toast.info(t('quotes.compare.full'));
      haptics.select();
      setIds((ids) => (isPicked ? [...ids, id] : ids.filter((other) => other !== id)));
    },
    [isFull, t],
  );
  return { picked, pick, clear: () => setIds([]) };
}
