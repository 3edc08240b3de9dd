import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useSeriesOf } from '../../hooks/pickup/useSeries';
import { PickupCard } from '../pickup/PickupCard';
import { repeatPickup } from '../pickup/pickupLinks';
import { mixText, situationWords } from '../pickup/pickupWords';
import { Beside, Button, Card, Column, Divider, Fact, Icon, ListRow, RowGroup, Text } from '../ui';

const book = () => router.push('/book-pickup');

function NextPickup({ pickup }) {
  const { t } = useTranslation();
  const { title } = situationWords(pickup, { t, format: useFormat() });
  const isLocked = pickup.codeTriesLeft === 0;
  const needsResident = pickup.slotOffer || isLocked;
  return (
    <PickupCard pickup={pickup} caption={t('home.nextPickup')}>
      <Divider />
      <Beside justify="space-between">
        <Text variant="small" color={needsResident ? 'warning' : 'muted'} grow>
          {isLocked ? t('pickup.code.locked') : title}
        </Text>
        {needsResident ? (
          <Icon name="chevron-right" color="warning" />
        ) : (
          <Fact icon="qrcode" color="primary" variant="label" text={t('home.showCode')} />
        )}
      </Beside>
    </PickupCard>
  );
}

function Invitation({ isFirst }) {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      <ListRow
        flush
        variant="heading"
        icon="recycle"
        title={t(isFirst ? 'home.activity.empty' : 'home.nothingBooked')}
        subtitle={t('home.activity.emptyHint')}
      />
      <Button title={t('home.book')} icon="plus" onPress={book} />
    </Card>
  );
}

export function HomePickups({ next, last }) {
  const { t } = useTranslation();
  const format = useFormat();
  // A pickup that repeats by itself is not booked once more.
  const again = useSeriesOf(last)
    ? { title: t('home.series'), onPress: () => router.navigate('/activity') }
    : { title: t('home.repeat'), onPress: () => repeatPickup(last) };
  return (
    <Column>
      {next ? <NextPickup pickup={next} /> : <Invitation isFirst={!last} />}
      {last && (
        <RowGroup>
          {next && (
            <ListRow icon="plus" title={t('home.book')} subtitle={t('home.bookHint')} onPress={book} />
          )}
          <ListRow icon="repeat" tone="info" subtitle={mixText(last.estItems, { t, format })} {...again} />
        </RowGroup>
      )}
    </Column>
  );
}
