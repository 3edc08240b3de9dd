import { closureAt, collectingHours } from '@greenstoop/core/collecting-days.js';
import { REPEAT_WEEKS } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { clockOf } from '../pickup/pickupWords';
import { SlotPicker } from '../pickup/SlotPicker';
import { Button, Callout, Chips, Column, Fact, Field, Segmented } from '../ui';

const ONCE = 0;

// Now can be booked at any hour, since a collector may still be out.
function NowNote({ firstSlot, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { settings } = useConfig();
  const closure = closureAt(format.iso(useNow()), settings);
  if (!closure) return <Fact icon="truck-fast-outline" text={t('pickupForm.nowHint')} />;

  const [opens, closes] = collectingHours(settings).map(clockOf);
  const { start, end } = firstSlot ?? {};
  return (
    <Callout
      tone="warning"
      icon="clock-alert-outline"
      text={t(`pickupForm.closure.${closure}`, { opens, closes })}
    >
      {start && (
        <Button
          small
          variant="outline"
          title={t('pickupForm.firstSlot', { time: format.window(start, end) })}
          onPress={() => onChange({ mode: 'scheduled', day: start.slice(0, 10), time: format.time(start) })}
        />
      )}
    </Callout>
  );
}

function Rhythm({ weeks, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: ONCE, label: t('pickupForm.once') },
    ...REPEAT_WEEKS.map((value) => ({ value, label: t(`pickup.series.every.${value}`) })),
  ];
  return (
    <Field label={t('pickupForm.rhythm')} hint={weeks === ONCE ? undefined : t('pickupForm.rhythmHint')}>
      <Chips label={t('pickupForm.rhythm')} options={options} value={weeks} onChange={onChange} />
    </Field>
  );
}

export function WhenFields({ form: { draft, update, slots }, showsProblems }) {
  const { t } = useTranslation();
  const modes = [
    { value: 'now', label: t('pickupForm.now'), icon: 'lightning-bolt-outline' },
    { value: 'scheduled', label: t('pickupForm.scheduled'), icon: 'calendar-blank-outline' },
  ];
  return (
    <Column>
      <Segmented
        label={t('pickupForm.when')}
        options={modes}
        value={draft.mode}
        onChange={(mode) => update({ mode })}
      />
      {draft.mode === 'now' ? (
        <NowNote firstSlot={slots.first} onChange={update} />
      ) : (
        <>
          <SlotPicker
            slots={slots}
            onChange={update}
            error={showsProblems && !slots.slot && t('pickupForm.slotMissing')}
          />
          <Rhythm weeks={draft.repeatWeeks} onChange={(repeatWeeks) => update({ repeatWeeks })} />
        </>
      )}
    </Column>
  );
}
