import { VISIT_STATUSES, hasMissedWindow } from '@greenstoop/core/booking-states.js';
import { toMs } from '@greenstoop/core/windows.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useNow } from '../../hooks/useNow';
import { bookingRecord } from '../../services/api/bookings';
import { RefundNote } from '../payments/RefundNote';
import { RepostButton } from '../requests/RepostButton';
import { JobDescription } from '../terms/JobDescription';
import { QuoteTerms } from '../terms/QuoteTerms';
import { Button, Callout, Card, Divider, Header, RecordScreen, Row, Section, Text, Timeline } from '../ui';
import { NotFound } from '../ui/Failures';
import { BookingStatus } from './BookingCard';
import { BookingIssue, NoShow } from './BookingIssue';
import { BookingParty } from './BookingParty';
import { BookingPayment } from './BookingPayment';
import { BookingReview } from './BookingReview';
import { moneyStory, timelineOf } from './bookingStory';
import { OpenProposals, ProposeButtons } from './Proposals';
import { useBookingSteps } from './useBookingSteps';
import { WorkButton } from './WorkButton';

function StepButton({ step, booking, ask, ...button }) {
  const { t } = useTranslation();
  if (!booking.actions.includes(step)) return null;
  return (
    <Button
      title={t(`bookings.steps.${step}.action`)}
      needsNetwork
      onPress={() => ask(step, booking)}
      {...button}
    />
  );
}

function IssueButton({ booking: { id, actions }, ...button }) {
  const { t } = useTranslation();
  if (!actions.includes('dispute')) return null;
  return (
    <Button
      title={t('bookings.issue.dispute.action')}
      variant="dangerPlain"
      onPress={() => router.push(`/bookings/${id}/issue`)}
      {...button}
    />
  );
}

function Repost({ booking: { requestId, repostId } }) {
  const { t } = useTranslation();
  return (
    <RepostButton
      title={t('bookings.detail.repost')}
      requestId={requestId}
      repostId={repostId}
      go={router.push}
    />
  );
}

function footerFor(role, booking, ask) {
  if (role === 'provider') {
    return VISIT_STATUSES.includes(booking.status) && <WorkButton booking={booking} ask={ask} />;
  }
  if (booking.status === 'cancelled') return <Repost booking={booking} />;
  return (
    booking.actions.includes('release') && (
      <>
        <StepButton step="release" booking={booking} ask={ask} />
        <IssueButton booking={booking} small />
      </>
    )
  );
}

function warningOn(booking, role, now) {
  const { status, provider, windowEnd } = booking;
  if (status === 'in_progress' && !provider.isActive) return 'providerLeft';
  const isOverdue = role === 'provider' ? hasMissedWindow(booking, now) : now > toMs(windowEnd);
  return status === 'confirmed' && isOverdue ? role : undefined;
}

function Standing({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const warning = warningOn(booking, role, useNow());
  const story = moneyStory(booking, role, { t, format });
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="heading">{format.window(booking.windowStart, booking.windowEnd)}</Text>
        <BookingStatus booking={booking} />
      </Row>
      {story && <Callout {...story} />}
      {role === 'resident' && booking.refundStatus && (
        <RefundNote status={booking.refundStatus} amountMinor={booking.refundedMinor} />
      )}
      {warning && (
        <Callout tone="warning" text={t(`bookings.detail.warnings.${warning}`)}>
          <IssueButton booking={booking} variant="outline" small />
        </Callout>
      )}
      <ProposeButtons booking={booking} />
    </Card>
  );
}

function Details({ booking, ask }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  return (
    <>
      <OpenProposals booking={booking} />
      <Standing booking={booking} />
      <NoShow booking={booking} />
      <BookingIssue booking={booking} />
      <BookingReview booking={booking} />
      <BookingParty booking={booking} />
      <Card>
        <Timeline steps={timelineOf(booking, role, { t, format })} />
      </Card>
      <Section title={t('bookings.detail.job')}>
        <Card>
          <JobDescription job={booking} leftOut={booking.leftOutTasks} />
          <Divider />
          <QuoteTerms terms={booking} />
        </Card>
      </Section>
      <BookingPayment booking={booking} />
      <StepButton step="cancel" booking={booking} ask={ask} variant="dangerPlain" />
      {booking.status === 'in_progress' && booking.provider.isActive && <IssueButton booking={booking} />}
    </>
  );
}

export default function BookingScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { id } = useLocalSearchParams();
  const query = useRecord(bookingRecord(id));
  const { ask, sheet } = useBookingSteps(query.data ? [query.data] : []);
  if (query.error?.status === 404) return <NotFound />;

  const subtitle = query.data && format.category(query.data.category);
  return (
    <RecordScreen
      query={query}
      header={<Header title={t('bookings.detail.title')} subtitle={subtitle} />}
      footer={(booking) => footerFor(role, booking, ask)}
    >
      {(booking) => (
        <>
          <Details booking={booking} ask={ask} />
          {sheet}
        </>
      )}
    </RecordScreen>
  );
}
