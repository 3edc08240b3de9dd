import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { homeRecord } from '../../services/api/home';
import { reschedulePickup } from '../../services/api/pickups';
import { Button, Callout, Card, Column, Fact, IconDisc, Row, Text } from '../ui';
import { STATUS_LOOKS } from './PickupStatusPill';
import { situationWords } from './pickupWords';

const OVERDUE_LOOK = { icon: 'clock-alert-outline', tone: 'warning' };

function SlotOffer({ pickup: { id, slotOffer } }) {
  const { t } = useTranslation();
  const time = useFormat().window(slotOffer.start, slotOffer.end);
  const move = useAction(() => reschedulePickup(id, { slotStart: slotOffer.start }), {
    success: t('pickup.moved'),
  });
  return <Button title={t('pickup.moveTo', { time })} busy={move.isBusy} needsNetwork onPress={move.run} />;
}

function ReviewNote() {
  const { t } = useTranslation();
  return useRecord(homeRecord).data?.isUnderReview ? (
    <Callout tone="warning" text={t('pickup.underReview')} />
  ) : null;
}

// Where the pickup stands, and what happens next. Children go at the foot.
export function SituationCard({ pickup, children }) {
  const { t } = useTranslation();
  const { title, text } = situationWords(pickup, { t, format: useFormat() });
  const hasRoom = !useIsCramped();
  const { status, isOverdue, reasonNote, cancelReason, enRouteAt } = pickup;

  return (
    <Card>
      <Row align="flex-start" aria-live="polite">
        {hasRoom && <IconDisc {...(isOverdue ? OVERDUE_LOOK : STATUS_LOOKS[status])} />}
        <Column gap="xxs" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </Column>
      </Row>
      {reasonNote ? <Fact icon="message-text-outline" color="text" text={reasonNote} /> : null}
      {cancelReason === 'resident_cancelled' && enRouteAt && <Callout text={t('pickup.alreadyCollected')} />}
      {pickup.wasReturned && <Callout icon="backup-restore" text={t('pickup.returned')} />}
      {status === 'completed' && <ReviewNote />}
      {pickup.slotOffer && <SlotOffer pickup={pickup} />}
      {children}
    </Card>
  );
}
