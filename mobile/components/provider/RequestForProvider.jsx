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
import { Beside, Button, Callout, Card, ConfirmSheet, Divider, Fact, RecordScreen, Section } from '../ui';
import { LeadHeader, LeadSummary, RankingLink } from './LeadSummary';
import { QuoteForm } from './QuoteForm';
import { standingOf } from './quoteStanding';
import { RenewButton } from './RenewButton';
import { shortfallsOn, Verdict } from './Verdict';

const NEEDS_RENEWING = ['unconfirmed', 'paused', 'lapsed'];

function Standing({ lead }) {
  const { t } = useTranslation();
  const { name, ...look } = standingOf(lead);
  const changes = NEEDS_RENEWING.includes(name) ? lead.changedSinceQuote : [];
  return (
    <Callout {...look} title={t(`provider.standing.${name}`)} text={t(`provider.outcome.${name}`)}>
      {changes.map((part) => (
        <Fact key={part} icon="arrow-right" color="text" text={t(`provider.changed.${part}`)} />
      ))}
      {name === 'lost' && lead.lostOn && (
        <Fact
          icon="lightbulb-outline"
          variant="label"
          color="text"
          text={t(`provider.lostOn.${lead.lostOn}`)}
        />
      )}
    </Callout>
  );
}

function Outcome({ lead, wasRevising }) {
  const { t } = useTranslation();
  const { myQuote } = lead;
  const fallsShort = standingOf(lead).name === 'sent' && shortfallsOn(lead, myQuote).length > 0;
  return (
    <>
      {wasRevising && (
        <Callout tone="warning" title={t('provider.tooLate')} text={t('provider.tooLateHint')} />
      )}
      <Standing lead={lead} />
      {fallsShort && <Verdict lead={lead} offer={myQuote} />}
      <Section title={t('provider.request')}>
        <LeadSummary lead={lead} leftOut={myQuote?.kind === 'fixed' ? myQuote.leftOutTasks : undefined} />
      </Section>
      {myQuote && (
        <Section title={t('provider.yourQuote')}>
          <Card>
            <QuoteTerms terms={myQuote} />
            <Divider />
            <PriceBreakdown price={myQuote} totalLabel={t('provider.theyPay')} />
          </Card>
        </Section>
      )}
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

  const isOpen = lead?.status === 'open' && standingOf(lead).name !== 'held';
  const isStanding = isOpen && lead.myQuote?.status === 'sent';

  function footer({ bookingId }) {
    if (bookingId) {
      return <Button title={t('provider.openJob')} onPress={() => router.push(`/bookings/${bookingId}`)} />;
    }
    return (
      isStanding && (
        <>
          {NEEDS_RENEWING.includes(standingOf(lead).name) && <RenewButton lead={lead} />}
          <Beside gap="sm">
            <Button
              title={t('provider.withdraw.action')}
              variant="dangerPlain"
              small
              grow
              needsNetwork
              onPress={() => setAsked('withdraw')}
            />
            <Button
              title={t('provider.revise')}
              variant="tinted"
              small
              grow
              onPress={() => setAsked('revise')}
            />
          </Beside>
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
          {() => <Outcome lead={lead} wasRevising={asked === 'revise'} />}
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
