import { windowFit } from '@greenstoop/core/windows.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useSendQuote } from '../../hooks/provider/useSendQuote';
import { useNow } from '../../hooks/useNow';
import { suggestedArrival } from '../../utils/arrivalSlots';
import { Button } from '../ui';

// Puts a quote back on offer at its price in one tap: as it is, or at a new time if its own no longer serves.
export function RenewButton({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = format.iso(useNow());
  const renew = useSendQuote(lead, { success: t('provider.form.sent') });
  const { myQuote: quote, changedSinceQuote } = lead;
  const isLeftBehind = changedSinceQuote.includes('window') && windowFit(quote, lead).kind !== 'inside';
  const window =
    (quote.isPaused || quote.isLapsed || isLeftBehind) && suggestedArrival(lead, quote.workMinutes, now);
  const title = window
    ? t('provider.offerWindow', { window: format.window(window.windowStart, window.windowEnd) })
    : t('provider.confirm', { price: format.money(quote.priceMinor) });
  return (
    <Button
      title={title}
      busy={renew.isBusy}
      needsNetwork
      onPress={() => renew.run({ ...quote, ...window })}
    />
  );
}
