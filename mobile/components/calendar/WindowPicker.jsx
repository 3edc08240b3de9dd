import { DAY } from '@greenstoop/core/durations.js';
import { FURTHEST_WINDOW } from '@greenstoop/core/windows.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { dayOf, daysAfter, minutesOf, windowOn } from '../../utils/wallClock';
import { Column, Field } from '../ui';
import { DayPicker } from './DayPicker';
import { Stepper } from './Stepper';
import { Tiles } from './Tiles';

const STEP = 30;
const LAST_TIME = 24 * 60 - STEP;
const OTHER = 'other';

function TimeStepper({ name, time, min, max, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = minutesOf(time);
  const earlier = (Math.ceil(minutes / STEP) - 1) * STEP;
  const later = (Math.floor(minutes / STEP) + 1) * STEP;
  return (
    <Stepper
      name={name}
      figure={format.time(time)}
      down={{
        label: t('calendar.earlier', { name }),
        disabled: earlier < min,
        onPress: () => onChange(earlier),
      }}
      up={{ label: t('calendar.later', { name }), disabled: later > max, onPress: () => onChange(later) }}
    />
  );
}

// Picks a day and hours on the city's clock. `presets` are `{ from, until, name }`, in whole hours.
// `noteOn(window)` may give a preset's second line. `dayCount` days are one tap away, from `firstDay` on.
export function WindowPicker({ value, onChange, presets, noteOn, dayCount, firstDay = '', ...field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = format.iso(useNow());
  const [wantsOther, setWantsOther] = useState(false);

  const today = dayOf(now);
  const day = dayOf(value.windowStart);
  const from = minutesOf(value.windowStart);
  const until = dayOf(value.windowEnd) === day ? minutesOf(value.windowEnd) : LAST_TIME;
  const spans = presets.map((preset) => ({ ...preset, from: preset.from * 60, until: preset.until * 60 }));
  const hasPassed = (onDay, span) => windowOn(onDay, span.from, span.until).windowEnd <= now;
  const pick = (onDay, span) => onChange(windowOn(onDay, span.from, span.until));
  const stillAhead = (onDay) => [{ from, until }, ...spans].find((span) => !hasPassed(onDay, span));
  const pickDay = (onDay) => pick(onDay, stillAhead(onDay) ?? { from, until });

  const earliest = [firstDay, stillAhead(today) ? today : daysAfter(today, 1)].sort()[1];
  const days = Array.from({ length: dayCount }, (_, index) => daysAfter(earliest, index));
  const match = spans.findIndex((span) => span.from === from && span.until === until);
  const chosenHours = wantsOther || match < 0 ? OTHER : match;

  function hoursTile(span, index) {
    const window = windowOn(day, span.from, span.until);
    const hours = format.hours(window.windowStart, window.windowEnd);
    const words = span.name
      ? { title: span.name, detail: hours }
      : { title: hours, detail: noteOn?.(window) };
    return { value: index, disabled: hasPassed(day, span), ...words };
  }

  return (
    <Field {...field}>
      <Column>
        <DayPicker
          days={days}
          min={today}
          max={daysAfter(today, FURTHEST_WINDOW / DAY - 1)}
          value={day}
          onChange={pickDay}
        />
        <Tiles
          label={t('calendar.hours')}
          columns={3}
          options={[...spans.map(hoursTile), { value: OTHER, title: t('calendar.otherHours') }]}
          value={chosenHours}
          onChange={(index) => {
            setWantsOther(index === OTHER);
            if (index !== OTHER) pick(day, spans[index]);
          }}
        />
        {chosenHours === OTHER && (
          <Column gap="sm">
            <TimeStepper
              name={t('calendar.from')}
              time={value.windowStart}
              min={0}
              max={LAST_TIME - STEP}
              onChange={(start) => pick(day, { from: start, until: Math.max(until, start + STEP) })}
            />
            <TimeStepper
              name={t('calendar.until')}
              time={windowOn(day, from, until).windowEnd}
              min={day === today ? Math.max(STEP, minutesOf(now) + 1) : STEP}
              max={LAST_TIME}
              onChange={(end) => pick(day, { from: Math.min(from, end - STEP), until: end })}
            />
          </Column>
        )}
      </Column>
    </Field>
  );
}
