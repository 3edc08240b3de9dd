import { VISIT_STATUSES } from '@greenstoop/core/booking-states.js';
import { SECOND } from '@greenstoop/core/durations.js';
import { toMs } from '@greenstoop/core/windows.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useNow } from '../../hooks/useNow';
import { bookingRecord } from '../../services/api/bookings';
import { NotFound } from '../shell/Failures';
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
import { JobDescription } from './JobDescription';
import { PriceBreakdown } from './PriceBreakdown';
import { QuoteTerms } from './QuoteTerms';
import { RepostButton } from './RepostButton';
import { useBookingSteps } from './useBookingSteps';
import { WorkButton } from './WorkButton';

function StepButton({ step, booking, ask, ...button }) {
  const { t } = useTranslation();
  if (!booking.actions.includes(step)) return null;
  return (
    <Button
      title={t(`services.steps.${step}.action`)}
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
      title={t('services.booking.repost')}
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
        {isOverdue && <Callout tone="warning" text={t(`services.booking.overdue.${role}`)} />}
      </Card>
      <BookingReview booking={booking} />
      <BookingParty booking={booking} />
      <Card>
        <Timeline steps={timelineOf(booking, role, words)} />
      </Card>
      <Section title={t('services.booking.job')}>
        <Card>
          <JobDescription job={booking} />
          <Divider />
          <QuoteTerms terms={booking} />
        </Card>
      </Section>
      <Section title={t('services.booking.payment')}>
        <Card gap="sm">
          <PriceBreakdown price={booking} totalLabel={t(`services.booking.paidBy.${role}`)} />
          {booking.refundedMinor > 0 && (
            <ValueRow
              label={t('services.bookingStatus.refunded')}
              value={format.money(-booking.refundedMinor)}
            />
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
  const query = useRecord(bookingRecord(id), { pollMs: (booking) => !booking?.closedAt && 5 * SECOND });
  const { ask, sheet } = useBookingSteps();
  if (query.error?.status === 404) return <NotFound />;

  const subtitle = query.data && format.category(query.data.category);
  return (
    <RecordScreen
      query={query}
      header={<Header title={t('services.booking.title')} subtitle={subtitle} />}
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
