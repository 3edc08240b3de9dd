import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { DayPicker } from '../calendar/DayPicker';
import { Chips, Column, Field, Loaded, SkeletonCards } from '../ui';

const NEAR_DAYS = 7;

// `slots` comes from useSlots. `onChange` gets the fields of `{ day, time }` that changed.
export function SlotPicker({ slots: { query, days, day, ofDay, slot }, onChange, error }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Loaded query={query} skeleton={<SkeletonCards count={1} />}>
      {() => (
        <Column>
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
      )}
    </Loaded>
  );
}
