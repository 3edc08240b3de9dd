// The rows of the side-by-side comparison.
import { isOnOffer, leaders } from '@greenstoop/core/quote-comparison.js';
import { shrunkRating } from '@greenstoop/core/ranking.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { fitText, oneParagraph, scopeText, workText } from '../terms/wording';
import { Button } from '../ui';
import { Criterion } from './Criterion';

const PRICE_PARTS = { quote: 'priceMinor', fee: 'feeMinor', tax: 'taxMinor' };

const lacks = (quote, ...names) => names.some((name) => quote.shortfalls.includes(name));

function coverRows({ quotes, request, t, format }) {
  const inclusion = (isIncluded) => t(isIncluded ? 'quotes.compare.included' : 'quotes.compare.excluded');
  const complete = quotes.filter(({ group }) => group === 'meets');
  return [
    {
      title: t('terms.price.total'),
      isHeadline: true,
      // A lower price for less of the job is no better price.
      best: leaders(complete, (quote) => quote.totalMinor),
      cell: (quote) => ({
        figure: format.money(quote.totalMinor),
        detail: quote.isPriceLow ? t('quotes.lowPrice') : scopeText(quote, request, t),
        isLacking: lacks(quote, 'visit_only', 'tasks_left_out', 'no_materials'),
      }),
    },
    ...request.tasks.map((title, index) => ({
      title,
      cell({ kind, leftOutTasks }) {
        const isLacking = kind === 'visit' || leftOutTasks.includes(index);
        return { figure: inclusion(!isLacking), isLacking };
      },
    })),
    {
      title: t('quotes.compare.materials'),
      cell: (quote) => ({
        figure: inclusion(quote.includesMaterials),
        isLacking: lacks(quote, 'no_materials'),
      }),
    },
    {
      title: t('quotes.compare.work'),
      cell: (quote) => ({ figure: workText(quote.workMinutes, { t, format }) }),
    },
  ];
}

function providerRows({ quotes, t, format, onOpenReviews }) {
  const onOffer = quotes.filter(isOnOffer);
  return [
    {
      title: t('quotes.compare.arrival'),
      best: leaders(onOffer, (quote) => quote.fit.hours),
      cell: (quote) => ({
        figure: format.window(quote.windowStart, quote.windowEnd).replace(/[,،] /, '\n'),
        detail: fitText(quote.fit, { t, format }),
        isLacking: lacks(quote, 'too_far_from_window'),
      }),
    },
    {
      title: t('quotes.compare.rating'),
      best: leaders(onOffer, (quote) => (quote.reviewCount ? -shrunkRating(quote) : 0)),
      onPress: onOpenReviews,
      cell: (quote) => ({
        figure: quote.reviewCount ? format.rating(quote.ratingAvg) : t('quotes.new'),
        detail: t('quotes.reviews', { count: quote.reviewCount }),
        isLacking: lacks(quote, 'poorly_rated'),
      }),
    },
    {
      title: t('quotes.compare.note'),
      cell: ({ note }) => ({ detail: note ? oneParagraph(note) : t('terms.noNote') }),
    },
    { title: t('quotes.compare.jobs'), cell: ({ jobsDone }) => ({ figure: format.number(jobsDone) }) },
    {
      title: t('quotes.compare.checked'),
      cell: (quote) => ({ figure: format.date(quote.backgroundCheckedAt) }),
    },
  ];
}

export function Criteria({ quotes, request, onOpenReviews }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsFees, setShowsFees] = useState(false);
  const given = { quotes, request, t, format, onOpenReviews };
  return (
    <>
      {[...coverRows(given), ...providerRows(given)].map((row, index) => (
        <Criterion key={index} quotes={quotes} {...row} />
      ))}
      <Button
        small
        variant="plain"
        icon={showsFees ? 'chevron-up' : 'chevron-down'}
        title={t('quotes.compare.fees')}
        aria-expanded={showsFees}
        onPress={() => setShowsFees(!showsFees)}
      />
      {showsFees &&
        Object.entries(PRICE_PARTS).map(([part, field]) => (
          <Criterion
            key={part}
            title={t(`terms.price.${part}`)}
            quotes={quotes}
            cell={(quote) => ({ figure: format.money(quote[field]) })}
          />
        ))}
    </>
  );
}
