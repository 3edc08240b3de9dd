// When the city collects. A day is the city's date, as 2027-11-07.
import { DAY } from './durations.js';
import { SLOT_HOURS } from './pickup-states.js';

export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

export const weekdayOf = (day) => WEEKDAYS[new Date(day).getUTCDay()];

export const daysAfter = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

// The first day after `today` that lies a whole number of `weeks` periods from `day`, before or after it.
export function nextInRhythm(day, weeks, today) {
  const period = weeks * WEEKDAYS.length;
  const periods = Math.floor((Date.parse(today) - Date.parse(day)) / DAY / period) + 1;
  return daysAfter(day, periods * period);
}

export const isClosedOn = (day, { closedDates, closedWeekdays }) =>
  closedDates.includes(day) || closedWeekdays.includes(weekdayOf(day));

// The day on which to repeat a pickup: its weekday, in the first later week that can be booked.
export function dayToRepeat(day, today, settings) {
  const first = nextInRhythm(day, 1, today);
  const bookable = [first, daysAfter(first, WEEKDAYS.length)].filter(
    (other) => other !== day && !isClosedOn(other, settings),
  );
  return bookable.find((other) => other > day) ?? bookable[0] ?? first;
}

export const collectingHours = ({ firstSlotHour, lastSlotHour }) => [
  firstSlotHour,
  lastSlotHour + SLOT_HOURS,
];

// Why nobody collects at this time on the city's clock: closed_day, outside_hours or nothing.
export function closureAt(iso, settings) {
  if (isClosedOn(iso.slice(0, 10), settings)) return 'closed_day';
  const [hour, [opens, closes]] = [Number(iso.slice(11, 13)), collectingHours(settings)];
  if (hour < opens || hour >= closes) return 'outside_hours';
}
