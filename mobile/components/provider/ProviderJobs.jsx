import { VISIT_STATUSES } from '@greenstoop/core/booking-states.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/useData';
import { bookingList } from '../../services/api/bookings';
import { BookingCard } from '../bookings/BookingCard';
import { useBookingSteps } from '../bookings/useBookingSteps';
import { WorkButton } from '../bookings/WorkButton';
import { Header, Screen, SectionedList } from '../ui';

const isToDo = ({ status }) => VISIT_STATUSES.includes(status);

export default function ProviderJobs() {
  const { t } = useTranslation();
  const active = usePagedList(bookingList('active'));
  const past = usePagedList(bookingList('past'));
  const { ask, sheet } = useBookingSteps(active.items);
  const renderItem = (booking) => (
    <BookingCard
      booking={booking}
      controls={isToDo(booking) && <WorkButton small booking={booking} ask={ask} />}
    />
  );

  return (
    <Screen header={<Header title={t('common.tabs.jobs')} />} scroll={false}>
      <SectionedList
        sections={[
          { title: t('provider.jobs.toDo'), query: active, items: active.items.filter(isToDo), renderItem },
          {
            title: t('provider.jobs.unpaid'),
            query: active,
            items: active.items.filter((booking) => !isToDo(booking)),
            renderItem,
          },
          { title: t('requests.activity.past'), query: past, renderItem },
        ]}
        empty={{
          icon: 'toolbox-outline',
          title: t('provider.jobs.empty'),
          hint: t('provider.jobs.emptyHint'),
          action: {
            title: t('provider.jobs.toInbox'),
            variant: 'tinted',
            onPress: () => router.navigate('/inbox'),
          },
        }}
      />
      {sheet}
    </Screen>
  );
}
