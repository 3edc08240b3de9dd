import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { bookingRecord } from '../../services/api/bookings';
import { storeRecord } from '../../services/api/queries';
import { UnreadMessages } from '../messages/UnreadMessages';
import { JobCard } from '../terms/JobCard';
import { Fact, Pill } from '../ui';
import { bookingNews } from './bookingNews';

const LOOKS = {
  confirmed: { tone: 'info', icon: 'calendar-check-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  completed: { tone: 'warning', icon: 'check' },
  released: { tone: 'brand', icon: 'check-all' },
  disputed: { tone: 'danger', icon: 'alert-outline' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

// "Refunded" is said only once the money has gone back.
export function BookingStatus({ booking: { status, refundStatus } }) {
  const { t } = useTranslation();
  const text = t(status === 'refunded' ? `bookings.refund.${refundStatus}` : `bookings.status.${status}`);
  return <Pill {...LOOKS[status]} text={text} />;
}

// What the booking costs the resident or earns the provider; nothing once it is all refunded.
function amountFor(role, { closedAt, amountMinor, refundedMinor, priceMinor, earnedMinor }) {
  if (role === 'resident') return amountMinor - refundedMinor;
  return closedAt ? earnedMinor : priceMinor;
}

export function BookingCard({ booking, controls }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { name } = role === 'resident' ? booking.provider : booking.resident;
  const amount = amountFor(role, booking);

  // The list has the whole booking, so it opens at once, and at a door with no signal.
  function open() {
    storeRecord(bookingRecord(booking.id), booking);
    router.push(`/bookings/${booking.id}`);
  }

  return (
    <JobCard
      job={booking}
      controls={controls}
      status={<BookingStatus booking={booking} />}
      amount={amount && format.money(amount)}
      onPress={open}
    >
      <Fact icon="account-outline" text={name ?? t('bookings.formerUser')} numberOfLines={1} />
      {role === 'provider' && booking.address && (
        <Fact icon="map-marker-outline" text={booking.address.line} numberOfLines={2} />
      )}
      {booking.releaseAt && (
        <Fact icon="timer-sand" text={t('bookings.releases', { when: format.relative(booking.releaseAt) })} />
      )}
      {booking.actions.includes('review') && (
        <Fact icon="star-outline" color="primary" text={t('bookings.review.prompt')} />
      )}
      {bookingNews(booking, role, t).map((text) => (
        <Fact key={text} icon="alert-circle-outline" color="warning" text={text} />
      ))}
      <UnreadMessages requestId={booking.requestId} providerId={booking.provider.id} />
    </JobCard>
  );
}
