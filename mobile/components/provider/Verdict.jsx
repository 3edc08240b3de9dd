import { shortfallsOf } from '@greenstoop/core/ranking.js';
import { windowFit } from '@greenstoop/core/windows.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { SHORTFALL_ICONS } from '../terms/Shortfalls';
import { spanOf, taskNames } from '../terms/wording';
import { Callout, Column, Fact } from '../ui';

export const shortfallsOn = (lead, offer) => shortfallsOf({ ...offer, ...lead.record }, lead);

// Whether an offer meets the request, and what would make it.
export function Verdict({ lead, offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortfalls = shortfallsOn(lead, offer);
  const fit = windowFit(offer, lead);
  const figures = {
    window: format.window(lead.windowStart, lead.windowEnd),
    span: spanOf(fit, format),
    tasks: taskNames(offer.leftOutTasks, lead.tasks, t),
  };
  if (shortfalls.length === 0) {
    return (
      <Callout
        tone="brand"
        title={t('provider.verdict.meets')}
        text={t(`provider.verdict.fit.${fit.kind}`, figures)}
      />
    );
  }
  return (
    <Callout tone="warning" title={t('provider.verdict.short')} text={t('provider.verdict.shortHint')}>
      <Column gap="xs">
        {shortfalls.map((name) => (
          <Fact
            key={name}
            variant="label"
            color="warning"
            icon={SHORTFALL_ICONS[name]}
            text={t(`provider.verdict.fixes.${name}`, figures)}
          />
        ))}
      </Column>
    </Callout>
  );
}
