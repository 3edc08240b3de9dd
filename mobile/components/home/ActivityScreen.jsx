import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllSeries } from '../../hooks/pickup/useSeries';
import { usePagedList } from '../../hooks/useData';
import { activePickups, pastPickups } from '../../services/api/pickups';
import { PickupCard } from '../pickup/PickupCard';
import { SeriesCard } from '../pickup/SeriesCard';
import { ServiceActivity } from './ServiceActivity';
import { Header, Screen, SectionedList, Segmented } from '../ui';

const renderItem = (pickup) => <PickupCard pickup={pickup} />;

function PickupActivity() {
  const { t } = useTranslation();
  const upcoming = usePagedList(activePickups);
  const past = usePagedList(pastPickups);
  const series = useAllSeries();
  return (
    <SectionedList
      header={series.length > 0 && series.map((one) => <SeriesCard key={one.id} series={one} />)}
      sections={[
        { title: t('home.activity.upcoming'), query: upcoming, renderItem },
        { title: t('home.activity.past'), query: past, renderItem },
      ]}
      empty={{
        icon: 'recycle',
        title: t('home.activity.empty'),
        hint: t('home.activity.emptyHint'),
        action: { title: t('home.book'), icon: 'plus', onPress: () => router.push('/book-pickup') },
      }}
    />
  );
}

export default function ActivityScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('pickups');
  const options = [
    { value: 'pickups', label: t('home.activity.pickups'), icon: 'recycle' },
    { value: 'services', label: t('home.activity.services'), icon: 'toolbox-outline' },
  ];
  const title = t('common.tabs.activity');

  return (
    <Screen
      scroll={false}
      header={
        <Header title={title}>
          <Segmented onHeader label={title} options={options} value={segment} onChange={setSegment} />
        </Header>
      }
    >
      {segment === 'pickups' ? <PickupActivity /> : <ServiceActivity />}
    </Screen>
  );
}
