// Days ("2027-01-31") and times of day ("08:00") on the city's clock. Both sort as text.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { calendarDay } from './format';

export const daysAfter = (day, count) => lightFormat(addDays(calendarDay(day), count), 'yyyy-MM-dd');

export const dayOf = (time) => time.slice(0, 10);
export const minutesOf = (time) => Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));

const twoDigits = (number) => String(number).padStart(2, '0');
const timeOn = (day, minutes) => `${day}T${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

// `from` and `until` are minutes after midnight.
export const windowOn = (day, from, until) => ({
  windowStart: timeOn(day, from),
  windowEnd: timeOn(day, until),
});
