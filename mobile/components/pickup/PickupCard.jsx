import { isActive } from '@greenstoop/core/pickup-states.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { UnreadMessages } from '../messages/UnreadMessages';
import { Card, Column, Fact, Row, Text } from '../ui';
import { MaterialMix } from './MaterialMix';
import { openPickup } from './pickupLinks';
import { PickupStatusPill } from './PickupStatusPill';
import { mixText, situationWords, whenText } from './pickupWords';

const weighedItems = ({ items }) =>
  items
    .filter(({ verifiedKg }) => verifiedKg)
    .map(({ materialCode, verifiedKg }) => ({ materialCode, kg: verifiedKg }));

// Children replace the last line.
export const PickupCard = memo(function PickupCard({ pickup, caption = pickup.address?.line, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, mode, receipt, isOverdue, isDayClosed } = pickup;
  const isCramped = useIsCramped();
  const isNow = mode === 'now' && isActive(status);

  return (
    <Card gap={isActive(status) ? 'md' : 'sm'} onPress={() => openPickup(pickup)}>
      <Column gap="none">
        <Row gap="sm" justify="space-between" wrap={isCramped}>
          <Text variant="small" color="muted" numberOfLines={1} grow={!isCramped}>
            {caption}
          </Text>
          <PickupStatusPill status={status} />
        </Row>
        <Text variant="heading">{isNow ? t('pickup.soonest') : whenText(pickup, format)}</Text>
      </Column>
      {isActive(status) ? (
        <MaterialMix pickup={pickup} />
      ) : (
        <Fact
          icon="weight-kilogram"
          text={mixText(receipt ? weighedItems(receipt) : pickup.estItems, { t, format })}
        />
      )}
      {isActive(status) && <UnreadMessages pickupId={pickup.id} />}
      {children ?? (
        <Fact
          icon={receipt ? 'star-four-points-outline' : 'information-outline'}
          color={receipt ? 'brand' : isOverdue || isDayClosed ? 'warning' : 'muted'}
          text={situationWords(pickup, { t, format }).title}
        />
      )}
    </Card>
  );
});
