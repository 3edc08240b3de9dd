import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { ThreadButton } from '../messages/ThreadButton';
import { JobDescription } from '../terms/JobDescription';
import { leewayText } from '../terms/wording';
import { Button, Card, Column, Divider, Fact, Header } from '../ui';
import { LeadFacts } from './LeadFacts';

export function LeadHeader({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasThread = lead?.status === 'open' || Boolean(lead?.myQuote);
  return (
    <Header
      title={lead ? format.category(lead.category) : t('provider.request')}
      actions={hasThread && <ThreadButton variant="glass" requestId={lead.id} />}
    />
  );
}

export function LeadSummary({ lead, leftOut }) {
  const { t } = useTranslation();
  const format = useFormat();
  const window = format.window(lead.windowStart, lead.windowEnd);
  return (
    <Card>
      <JobDescription job={lead} leftOut={leftOut} />
      <Divider />
      <Column gap="sm">
        <Fact icon="calendar-clock-outline" color="text" text={t('provider.wanted', { window })} />
        <Fact icon="arrow-expand-horizontal" text={leewayText(lead.leewayHours, { t, format })} />
        <LeadFacts lead={lead} />
      </Column>
    </Card>
  );
}

export function RankingLink() {
  const { t } = useTranslation();
  return (
    <Button
      title={t('provider.ranking')}
      icon="scale-balance"
      variant="plain"
      small
      onPress={() => router.push('/ranking')}
    />
  );
}
