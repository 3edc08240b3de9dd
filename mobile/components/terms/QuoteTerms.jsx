import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Materials, Work } from './QuoteFacts';
import { Column, Fact } from '../ui';

// What a quote, or the booking made from it, promises besides its price.
export function QuoteTerms({ terms }) {
  const { windowStart, windowEnd, includesMaterials, note } = terms;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="sm">
      <Fact
        icon="clock-outline"
        text={t('terms.arrival', { window: format.window(windowStart, windowEnd) })}
      />
      <Work terms={terms} />
      <Materials isIncluded={includesMaterials} />
      {note ? <Fact icon="message-text-outline" color="text" text={note} selectable /> : null}
    </Column>
  );
}
