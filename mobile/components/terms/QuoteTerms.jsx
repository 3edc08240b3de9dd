import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Materials } from './QuoteFacts';
import { Column, Fact } from '../ui';

// What a quote, or the booking made from it, promises besides its price.
export function QuoteTerms({ terms: { windowStart, windowEnd, includesMaterials, note } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="sm">
      <Fact
        icon="clock-outline"
        text={t('terms.arrival', { window: format.window(windowStart, windowEnd) })}
      />
      <Materials isIncluded={includesMaterials} />
      {note ? <Fact icon="message-text-outline" color="text" text={note} selectable /> : null}
    </Column>
  );
}
