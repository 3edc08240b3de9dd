import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { homeRecord } from '../../services/api/home';
import { pickupTurn, reschedulePickup } from '../../services/api/pickups';
import { Afterwards, Button, Callout, Card, Column, Fact, IconDisc, Row, Text } from '../ui';
import { STATUS_LOOKS } from './PickupStatusPill';
import { situationWords } from './pickupWords';
import { rewardWords } from './rewardWords';

const OVERDUE_LOOK = { icon: 'clock-alert-outline', tone: 'warning' };

function SlotOffer({ pickup: { id, slotOffer } }) {
  const { t } = useTranslation();
  const time = useFormat().window(slotOffer.start, slotOffer.end);
  const move = useAction(() => reschedulePickup(id, { slotStart: slotOffer.start }), {
    success: t('pickup.moved'),
  });
  return <Button title={t('pickup.moveTo', { time })} busy={move.isBusy} needsNetwork onPress={move.run} />;
}

function RewardNote() {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();
  const home = useRecord(homeRecord).data;
  if (!home) return null;
  if (home.isUnderReview) return <Callout tone="warning" text={t('pickup.underReview')} />;
  return <Fact icon="gift-outline" color="brand" text={rewardWords(home, minorDigits, { t, format })} />;
}

function Turn({ id }) {
  const { t } = useTranslation();
  const count = useRecord(pickupTurn(id)).data?.stopsBefore;
  if (!Number.isInteger(count)) return null;
  const text = count === 0 ? t('pickup.nextStop') : t('pickup.stopsBefore', { count });
  return <Fact icon="map-marker-path" color="info" variant="label" text={text} />;
}

// A collector without a signal may have come anyway, and needs the code to have it credited.
function LateCode({ pickup: { handoverCode } }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return isShown ? (
    <Callout title={handoverCode} text={t('pickup.alreadyCollected')} />
  ) : (
    <Button small variant="plain" title={t('pickup.collectedAnyway')} onPress={() => setShown(true)} />
  );
}

// Where the pickup stands, and what happens next. Children go at the foot.
export function SituationCard({ pickup, children }) {
  const { t } = useTranslation();
  const { title, text } = situationWords(pickup, { t, format: useFormat() });
  const hasRoom = !useIsCramped();
  const { status, isOverdue, isDayClosed, reasonNote, hadCollector } = pickup;

  return (
    <Card>
      <Row align="flex-start" aria-live="polite">
        {hasRoom && <IconDisc {...(isOverdue || isDayClosed ? OVERDUE_LOOK : STATUS_LOOKS[status])} />}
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
      {status === 'accepted' && (
        <Afterwards>
          <Turn id={pickup.id} />
        </Afterwards>
      )}
      {status === 'cancelled' && hadCollector && <LateCode pickup={pickup} />}
      {pickup.wasReturned && <Callout icon="backup-restore" text={t('pickup.returned')} />}
      {status === 'completed' && <RewardNote />}
      {pickup.slotOffer && <SlotOffer pickup={pickup} />}
      {children}
    </Card>
  );
}
