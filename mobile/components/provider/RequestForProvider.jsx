import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { withdrawQuote } from '../../services/api/leads';
import { requestRecord } from '../../services/api/serviceRequests';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { QuoteTerms } from '../terms/QuoteTerms';
import { NotFound } from '../ui/Failures';
import { Button, Callout, Card, ConfirmSheet, Divider, RecordScreen, Section } from '../ui';
import { LeadHeader, LeadSummary, RankingLink } from './LeadSummary';
import { QuoteForm } from './QuoteForm';
import { standingOf } from './quoteStanding';

function Outcome({ lead }) {
  const { t } = useTranslation();
  const { name, ...look } = standingOf(lead);
  const { myQuote } = lead;
  return (
    <>
      <Callout {...look} title={t(`provider.standing.${name}`)} text={t(`provider.outcome.${name}`)} />
      {myQuote && (
        <Section title={t('provider.yourQuote')}>
          <Card>
            <QuoteTerms terms={myQuote} />
            <Divider />
            <PriceBreakdown price={myQuote} totalLabel={t('provider.theyPay')} />
          </Card>
        </Section>
      )}
      <Section title={t('provider.request')}>
        <LeadSummary lead={lead} />
      </Section>
      <RankingLink />
    </>
  );
}

export default function RequestForProvider() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useRecord(requestRecord(id));
  const [asked, setAsked] = useState(null);
  const lead = query.data;
  const withdraw = useAction(() => withdrawQuote(lead.myQuote.id), {
    success: t('provider.withdraw.done'),
    onSuccess: () => setAsked(null),
    onError: () => setAsked(null),
  });
  if (query.error?.status === 404) return <NotFound />;

  const isOpen = lead?.status === 'open';
  const isStanding = isOpen && lead.myQuote?.status === 'sent';

  function footer({ bookingId }) {
    if (bookingId) {
      return <Button title={t('provider.openJob')} onPress={() => router.push(`/bookings/${bookingId}`)} />;
    }
    return (
      isStanding && (
        <>
          <Button title={t('provider.revise')} icon="pencil-outline" onPress={() => setAsked('revise')} />
          <Button
            title={t('provider.withdraw.action')}
            variant="dangerPlain"
            small
            needsNetwork
            onPress={() => setAsked('withdraw')}
          />
        </>
      )
    );
  }

  return (
    <>
      {isOpen && (!isStanding || asked === 'revise') ? (
        <QuoteForm lead={lead} onClose={isStanding ? () => setAsked(null) : undefined} />
      ) : (
        <RecordScreen query={query} header={<LeadHeader lead={lead} />} footer={footer}>
          {() => <Outcome lead={lead} />}
        </RecordScreen>
      )}
      <ConfirmSheet
        visible={asked === 'withdraw'}
        title={t('provider.withdraw.question')}
        text={t('provider.withdraw.text')}
        confirmTitle={t('provider.withdraw.action')}
        danger
        busy={withdraw.isBusy}
        onConfirm={withdraw.run}
        onClose={() => setAsked(null)}
      />
    </>
  );
}
