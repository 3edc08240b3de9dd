import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { Beside, Column, IconDisc, Row, Text } from '../ui';

export const whenText = (job, { t, format }) =>
  job.slotStart ? format.window(job.slotStart, job.slotEnd) : t('collector.now');

// The head of a job's card: when, a line of detail, and what it pays.
export function JobHead({ job, title, detail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const look = job.slotStart
    ? { icon: 'calendar-clock-outline', tone: 'info' }
    : { icon: 'flash-outline', tone: 'lime' };
  const isUnpaid = job.endedAt && !job.receipt;
  const isCramped = useIsCramped();
  const Pay = isCramped ? Row : Column;
  return (
    <Beside gap={isCramped ? 'xs' : 'md'}>
      {!isCramped && (
        <IconDisc {...(job.endedAt ? { icon: 'recycle', tone: isUnpaid ? 'neutral' : 'brand' } : look)} />
      )}
      <Column gap="none" grow>
        <Text variant="strong">{title ?? whenText(job, { t, format })}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      {!isUnpaid && (
        <Pay gap={isCramped ? 'sm' : 'none'} align={isCramped ? 'baseline' : 'flex-end'}>
          <Text variant="heading" color="brand">
            {format.money((job.receipt ?? job.estimate).feeMinor)}
          </Text>
          <Text variant="caption" color="muted">
            {t(job.receipt ? 'collector.earned' : 'collector.estimatedFee')}
          </Text>
        </Pay>
      )}
    </Beside>
  );
}
