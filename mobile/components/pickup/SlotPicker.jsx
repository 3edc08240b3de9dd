import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { DayPicker } from '../calendar/DayPicker';
import { Callout, Chips, Column, Field, Loaded, SkeletonCards } from '../ui';

const NEAR_DAYS = 7;

// `slots` comes from useSlots. `onChange` gets the fields of `{ day, time }` that changed.
export function SlotPicker({ slots: { query, days, day, ofDay, slot, closedDay }, onChange, error }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Loaded query={query} skeleton={<SkeletonCards count={1} />}>
      {() =>
        days.length === 0 ? (
          <Callout tone="warning" text={t('pickupForm.noSlots')} />
        ) : (
          <Column>
            {closedDay && (
              <Callout tone="warning" text={t('pickupForm.dayClosed', { day: format.day(closedDay) })} />
            )}
            <DayPicker
              days={days.slice(0, NEAR_DAYS)}
              min={days[0]}
              max={days.at(-1)}
              value={day}
              onChange={(chosen) => onChange({ day: chosen })}
            />
            <Field label={t('pickupForm.slot')} error={error}>
              <Chips
                grid
                label={t('pickupForm.slot')}
                options={ofDay.map(({ start, end }) => ({ value: start, label: format.hours(start, end) }))}
                value={slot?.start}
                onChange={(start) => onChange({ day, time: format.time(start) })}
              />
            </Field>
          </Column>
        )
      }
    </Loaded>
  );
}
