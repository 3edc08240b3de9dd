import { isActive } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Card, Column, Fact, Row, Text } from '../ui';
import { MaterialMix } from './MaterialMix';
import { openPickup } from './pickupLinks';
import { PickupStatusPill } from './PickupStatusPill';
import { situationWords, whenText } from './pickupWords';

const weighedItems = ({ items }) =>
  items
    .filter(({ verifiedKg }) => verifiedKg)
    .map(({ materialCode, verifiedKg }) => ({ materialCode, kg: verifiedKg }));

// Children go at the foot.
export function PickupCard({ pickup, caption = pickup.address?.line, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, mode, receipt, isOverdue } = pickup;
  const isNow = mode === 'now' && isActive(status);

  return (
    <Card onPress={() => openPickup(pickup)}>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="small" color="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text variant="heading">{isNow ? t('pickup.soonest') : whenText(pickup, format)}</Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <PickupStatusPill status={status} />
        </Column>
      </Row>
      <MaterialMix items={receipt ? weighedItems(receipt) : pickup.estItems} />
      {children ?? (
        <Fact
          icon={receipt ? 'star-four-points-outline' : 'information-outline'}
          color={receipt ? 'brand' : isOverdue ? 'warning' : 'muted'}
          text={situationWords(pickup, { t, format }).title}
        />
      )}
    </Card>
  );
}
