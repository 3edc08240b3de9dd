import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Chips, Column, Field, Loaded, SkeletonCards } from '../ui';
import { DateField } from '../ui/DateField';

const NEAR_DAYS = 3;

// `slots` comes from useSlots. `onChange` gets the fields of `{ day, time }` that changed.
export function SlotPicker({ slots: { query, days, day, ofDay, slot }, onChange, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  const chooseDay = (chosen) => onChange({ day: chosen });

  return (
    <Loaded query={query} skeleton={<SkeletonCards count={1} />}>
      {() => (
        <Column gap="lg">
          <Column gap="sm">
            <DateField
              label={t('booking.day')}
              value={day}
              min={days[0]}
              max={days.at(-1)}
              onChange={chooseDay}
            />
            <Chips
              grid
              label={t('booking.nearDays')}
              options={days.slice(0, NEAR_DAYS).map((value) => ({ value, label: format.day(value) }))}
              value={day}
              onChange={chooseDay}
            />
          </Column>
          <Field label={t('booking.slot')} error={error}>
            <Chips
              grid
              label={t('booking.slot')}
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
