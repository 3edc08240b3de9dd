import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/useData';
import { bookingList } from '../../services/api/bookings';
import { requestList } from '../../services/api/serviceRequests';
import { Button, SectionedList } from '../ui';
import { BookingCard } from '../bookings/BookingCard';
import { RequestCard } from '../requests/RequestCard';

const requestCard = (request) => <RequestCard request={request} />;
const bookingCard = (booking) => <BookingCard booking={booking} />;

// A resident's requests and bookings. Goes in a `<Screen scroll={false}>`.
export function ServiceActivity() {
  const { t } = useTranslation();
  const open = usePagedList(requestList('active'));
  const booked = usePagedList(bookingList('active'));
  const past = usePagedList(bookingList('past'));
  const closed = usePagedList(requestList('past'));
  const book = { title: t('requests.form.title'), icon: 'plus', onPress: () => router.push('/book-service') };
  const hasAny = [open, booked, past, closed].some(({ items }) => items.length > 0);

  return (
    <SectionedList
      sections={[
        { title: t('requests.activity.open'), query: open, renderItem: requestCard },
        { title: t('requests.activity.booked'), query: booked, renderItem: bookingCard },
        { title: t('requests.activity.past'), query: past, renderItem: bookingCard },
        {
          title: t('requests.activity.closed'),
          query: closed,
          items: closed.items.filter(({ bookingId }) => !bookingId),
          renderItem: requestCard,
        },
      ]}
      header={hasAny && <Button variant="tinted" small {...book} />}
      empty={{
        icon: 'toolbox-outline',
        title: t('requests.activity.empty'),
        hint: t('requests.activity.emptyHint'),
        action: book,
      }}
    />
  );
}
