import { allows } from '@greenstoop/core/pickup-states.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useSlots } from '../../hooks/pickup/useSlots';
import { cancelPickup, reschedulePickup } from '../../services/api/pickups';
import { Beside, Button, Column, ConfirmSheet, ReasonSheet } from '../ui';
import { openEditor } from './pickupLinks';
import { SlotPicker } from './SlotPicker';

function RescheduleSheet({ pickup, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState({ day: pickup.slotStart?.slice(0, 10) });
  const slots = useSlots(choice);
  const { slot } = slots;
  const move = useAction(() => reschedulePickup(pickup.id, { slotStart: slot.start }), {
    success: t('pickup.moved'),
    inlineError: true,
    onSuccess: sheet.onClose,
  });

  return (
    <ConfirmSheet
      title={t('pickup.reschedule')}
      text={pickup.collector && t('pickup.rescheduleText')}
      confirmTitle={
        slot ? t('pickup.moveTo', { time: format.window(slot.start, slot.end) }) : t('pickup.chooseSlot')
      }
      disabled={!slot || slot.start === pickup.slotStart}
      busy={move.isBusy}
      error={move.errorText}
      onConfirm={move.run}
      {...sheet}
    >
      <SlotPicker slots={slots} onChange={(change) => setChoice({ ...choice, ...change })} />
    </ConfirmSheet>
  );
}

const cancelTitle = ({ seriesId }, t) => t(seriesId ? 'pickup.series.skip' : 'pickup.cancel');

function CancelSheet({ pickup, ...sheet }) {
  const { t } = useTranslation();
  const cancel = useAction(({ note }) => cancelPickup(pickup.id, { reason: note }), {
    inlineError: true,
    onSuccess: sheet.onClose,
  });
  const onceText = pickup.collector ? 'pickup.cancelTellsCollector' : 'pickup.cancelText';
  return (
    <ReasonSheet
      optional
      danger
      title={t(pickup.seriesId ? 'pickup.series.skipQuestion' : 'pickup.cancelQuestion')}
      text={t(pickup.seriesId ? 'pickup.series.skipText' : onceText)}
      confirmTitle={cancelTitle(pickup, t)}
      cancelTitle={t('pickup.keep')}
      busy={cancel.isBusy}
      error={cancel.errorText}
      onConfirm={cancel.run}
      {...sheet}
    />
  );
}

// An open sheet outlives its button, so that a refusal can say what changed meanwhile.
export function PickupChanges({ pickup }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const open = (Sheet) => () => setSheet({ Sheet, visible: true });

  return (
    <>
      {allows(pickup.status, 'cancel') && (
        <Column gap="sm">
          {allows(pickup.status, 'edit') && (
            <Beside gap="sm" align="stretch">
              <Button
                title={t('pickup.edit')}
                variant="outline"
                grow
                needsNetwork
                onPress={() => openEditor(pickup)}
              />
              <Button
                title={t('pickup.reschedule')}
                variant="outline"
                grow
                needsNetwork
                onPress={open(RescheduleSheet)}
              />
            </Beside>
          )}
          <Button
            title={cancelTitle(pickup, t)}
            variant="dangerPlain"
            needsNetwork
            onPress={open(CancelSheet)}
          />
        </Column>
      )}
      {sheet && (
        <sheet.Sheet
          pickup={pickup}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
          onHidden={() => setSheet(null)}
        />
      )}
    </>
  );
}
