import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { daysAfter } from '../../utils/wallClock';
import { Icon } from '../ui';
import { DateField } from '../ui/DateField';
import { Tiles } from './Tiles';

const OTHER = 'other';

// `days` are one tap away. Any other from `min` to `max` is picked from a calendar.
export function DayPicker({ days, min, max, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [wantsOther, setWantsOther] = useState(false);
  const isOther = wantsOther || !days.includes(value);
  const tomorrow = daysAfter(format.today(), 1);
  const label = t('calendar.day');

  const options = [
    ...days.map((day) => ({
      value: day,
      title: day <= tomorrow ? format.day(day) : format.weekday(day),
      detail: format.date(day),
    })),
    {
      value: OTHER,
      title: t('calendar.otherDay'),
      picture: <Icon name="calendar-blank-outline" color="muted" />,
    },
  ];

  function choose(day) {
    setWantsOther(day === OTHER);
    if (day !== OTHER) onChange(day);
  }

  return (
    <>
      <Tiles label={label} columns={4} options={options} value={isOther ? OTHER : value} onChange={choose} />
      {isOther && <DateField label={label} value={value} min={min} max={max} onChange={onChange} />}
    </>
  );
}
