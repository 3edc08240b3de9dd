import { windowFit } from '@greenstoop/core/windows.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Fact } from '../ui';
import { Inset } from './Inset';
import { spanOf, taskNames } from './wording';

export const SHORTFALL_ICONS = {
  visit_only: 'door-open',
  tasks_left_out: 'playlist-remove',
  no_materials: 'package-variant-closed-remove',
  too_far_from_window: 'clock-alert-outline',
  poorly_rated: 'star-off-outline',
};

// What a quote lacks of the request, in the resident's terms. It takes no room if there is nothing.
export function Shortfalls({ quote, request }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (quote.shortfalls.length === 0) return null;
  const fit = windowFit(quote, request);
  const figures = {
    tasks_left_out: { tasks: taskNames(quote.leftOutTasks, request.tasks, t) },
    too_far_from_window: { context: fit.kind, span: spanOf(fit, format) },
    poorly_rated: {
      context: quote.noShowCount > 0 ? 'missed' : undefined,
      stars: format.rating(quote.customerRatingAvg),
      customers: t('terms.customers', { count: quote.customerCount }),
    },
  };
  return (
    <Inset tone="warning">
      {quote.shortfalls.map((name) => (
        <Fact
          key={name}
          variant="label"
          color="warning"
          icon={SHORTFALL_ICONS[name]}
          text={t(`terms.shortfalls.${name}`, figures[name])}
        />
      ))}
    </Inset>
  );
}
