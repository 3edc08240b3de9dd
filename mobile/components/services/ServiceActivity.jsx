import { SECOND } from '@greenstoop/core/durations.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/useData';
import { bookingList } from '../../services/api/bookings';
import { requestList } from '../../services/api/serviceRequests';
import { Button, SectionedList } from '../ui';
import { BookingCard } from './BookingCard';
import { RequestCard } from './RequestCard';

const LIVE = { pollMs: 15 * SECOND };

const requestCard = (request) => <RequestCard request={request} />;
const bookingCard = (booking) => <BookingCard booking={booking} />;

// A resident's requests and bookings. Goes in a `<Screen scroll={false}>`.
export function ServiceActivity() {
  const { t } = useTranslation();
  const open = usePagedList(requestList('active'), LIVE);
  const booked = usePagedList(bookingList('active'), LIVE);
  const past = usePagedList(bookingList('past'));
  const closed = usePagedList(requestList('past'));
  const book = { title: t('services.book.title'), icon: 'plus', onPress: () => router.push('/book-service') };
  const hasAny = [open, booked, past, closed].some(({ items }) => items.length > 0);

  return (
    <SectionedList
      sections={[
        { title: t('services.activity.open'), query: open, renderItem: requestCard },
        { title: t('services.activity.booked'), query: booked, renderItem: bookingCard },
        { title: t('services.activity.past'), query: past, renderItem: bookingCard },
        {
          title: t('services.activity.closed'),
          query: closed,
          items: closed.items.filter(({ bookingId }) => !bookingId),
          renderItem: requestCard,
        },
      ]}
      header={hasAny && <Button variant="tinted" small {...book} />}
      empty={{
        icon: 'toolbox-outline',
        title: t('services.activity.empty'),
        hint: t('services.activity.emptyHint'),
        action: book,
      }}
    />
  );
}
