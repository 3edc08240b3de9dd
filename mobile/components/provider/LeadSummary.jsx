import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { JobDescription } from '../terms/JobDescription';
import { Button, Card, Column, Divider, Fact, Header } from '../ui';
import { LeadFacts } from './LeadFacts';

export function LeadHeader({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  return <Header title={lead ? format.category(lead.category) : t('provider.request')} />;
}

export function LeadSummary({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const window = format.window(lead.windowStart, lead.windowEnd);
  return (
    <Card>
      <JobDescription job={lead} />
      <Divider />
      <Column gap="sm">
        <Fact icon="calendar-clock-outline" color="text" text={t('provider.wanted', { window })} />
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
