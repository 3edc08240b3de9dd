import { VISIT_STATUSES } from '@greenstoop/core/booking-states.js';
import { toMs } from '@greenstoop/core/windows.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useNow } from '../../hooks/useNow';
import { bookingRecord } from '../../services/api/bookings';
import { NotFound } from '../ui/Failures';
import {
  Button,
  Callout,
  Card,
  Divider,
  Header,
  RecordScreen,
  Row,
  Section,
  Text,
  Timeline,
  ValueRow,
} from '../ui';
import { BookingStatus } from './BookingCard';
import { BookingParty } from './BookingParty';
import { BookingReview } from './BookingReview';
import { moneyStory, timelineOf } from './bookingStory';
import { JobDescription } from '../terms/JobDescription';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { QuoteTerms } from '../terms/QuoteTerms';
import { RepostButton } from '../requests/RepostButton';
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
        <StepButton step="dispute" booking={booking} ask={ask} variant="dangerPlain" small />
      </>
    )
  );
}

function Details({ booking, ask }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const isOverdue = useNow() > toMs(booking.windowEnd) && booking.status === 'confirmed';
  const words = { t, format };

  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="heading">{format.window(booking.windowStart, booking.windowEnd)}</Text>
          <BookingStatus status={booking.status} />
        </Row>
        <Callout {...moneyStory(booking, role, words)} />
        {isOverdue && <Callout tone="warning" text={t(`bookings.detail.overdue.${role}`)} />}
      </Card>
      <BookingReview booking={booking} />
      <BookingParty booking={booking} />
      <Card>
        <Timeline steps={timelineOf(booking, role, words)} />
      </Card>
      <Section title={t('bookings.detail.job')}>
        <Card>
          <JobDescription job={booking} />
          <Divider />
          <QuoteTerms terms={booking} />
        </Card>
      </Section>
      <Section title={t('bookings.detail.payment')}>
        <Card gap="sm">
          <PriceBreakdown price={booking} totalLabel={t(`bookings.detail.paidBy.${role}`)} />
          {booking.refundedMinor > 0 && (
            <ValueRow label={t('bookings.status.refunded')} value={format.money(-booking.refundedMinor)} />
          )}
        </Card>
      </Section>
      <StepButton step="cancel" booking={booking} ask={ask} variant="dangerPlain" />
      {!booking.actions.includes('release') && (
        <StepButton step="dispute" booking={booking} ask={ask} variant="dangerPlain" />
      )}
    </>
  );
}

export default function BookingScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { id } = useLocalSearchParams();
  const query = useRecord(bookingRecord(id));
  const { ask, sheet } = useBookingSteps();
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
