import { isActive } from '@greenstoop/core/pickup-states.js';
import { useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useSeriesOf } from '../../hooks/pickup/useSeries';
import { useRecord } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { pickupRecord } from '../../services/api/pickups';
import { SampleCollectorOffer } from '../demo/SampleCollectorOffer';
import { NotFound } from '../ui/Failures';
import { Button, Header, RecordScreen } from '../ui';
import { CollectorCard } from './CollectorCard';
import { Contest } from './Contest';
import { HandoverCode } from './HandoverCode';
import { LivePosition } from './LivePosition';
import { PickupChanges } from './PickupChanges';
import { PickupFacts, PickupProgress } from './PickupFacts';
import { repeatPickup } from './pickupLinks';
import { LoadPicture, PickupReceipt } from './PickupReceipt';
import { whenText } from './pickupWords';
import { SeriesCard } from './SeriesCard';
import { SituationCard } from './SituationCard';

// It lies below the news, and follows just after that is drawn.
const Record = memo(function Record({ pickup }) {
  return (
    <>
      <PickupProgress pickup={pickup} />
      <PickupFacts pickup={pickup} />
    </>
  );
});

function Pickup({ pickup, series }) {
  const { status, collector, receipt } = pickup;
  const code = isActive(status) && !pickup.isInReview && <HandoverCode pickup={pickup} />;
  // At the door the code is in sight without scrolling, however large the text.
  const isCodeFirst = useIsCramped() && status === 'arrived';
  return (
    <>
      {isCodeFirst && code}
      <SituationCard pickup={pickup}>
        {status === 'en_route' && <LivePosition pickup={pickup} />}
        {!receipt && <LoadPicture pickup={pickup} />}
        <SampleCollectorOffer pickup={pickup} />
      </SituationCard>
      {status === 'arrived' && !isCodeFirst && code}
      {collector && <CollectorCard pickup={pickup} />}
      {status !== 'arrived' && code}
      {receipt && <PickupReceipt pickup={pickup} />}
      <Contest pickup={pickup} />
      <PickupChanges pickup={pickup} />
      {series && <SeriesCard series={series} />}
      <Record pickup={useDeferredValue(pickup)} />
    </>
  );
}

export default function PickupScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const query = useRecord(pickupRecord(id));
  const { data: shown } = query;
  const series = useSeriesOf(shown);
  const scroller = useRef(null);

  // The news, and the code once it is needed, are at the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [shown?.status]);

  if (query.error?.status === 404) return <NotFound />;
  const subtitle = shown && `${t(`pickup.status.${shown.status}`)} · ${whenText(shown, format)}`;
  return (
    <RecordScreen
      query={query}
      scrollRef={scroller}
      header={<Header title={t('pickup.title')} subtitle={subtitle} />}
      footer={(pickup) =>
        !isActive(pickup.status) &&
        !series && <Button title={t('pickup.bookAgain')} icon="repeat" onPress={() => repeatPickup(pickup)} />
      }
    >
      {(pickup) => <Pickup pickup={pickup} series={series} />}
    </RecordScreen>
  );
}
