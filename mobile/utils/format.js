import { DAY, HOUR, MINUTE } from '@greenstoop/core/durations.js';
import { formatDecimal } from '@greenstoop/core/typed-numbers.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isRightToLeft } from '../localization';

const NEAR_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

const grouped = (decimal) => decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
const number = (value, places = 2) =>
  grouped(formatDecimal(Math.round(value * 10 ** places), places).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1'));

const currencySign = (currency) =>
  new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0).replace(/[\d.\s]/g, '');

// The server writes times in the city's zone, so their text is the city's wall clock.
const dateText = (iso) => iso.slice(0, 10);
const timeText = (iso) => iso.slice(11, 16);

// Noon of that calendar day on this device: safe to count days with and to hand to a date picker.
export const calendarDay = (iso) => new Date(`${dateText(iso)}T12:00:00`);

// Keeps a number's signs and groups in their order inside Arabic.
export const leftToRight = (text) => (isRightToLeft() ? `\u2066${text}\u2069` : text);

// Joins what people typed. In Arabic each part keeps its own direction, so that "3B" cannot jump its neighbour.
export function dotted(...parts) {
  const given = parts.filter(Boolean);
  if (given.length === 0 || !isRightToLeft()) return given.join(' · ');
  return `\u200f${given.map((part) => `\u2068${part}\u2069`).join(' · ')}`;
}

export function createFormat({ t, language, config, now }) {
  const isRtl = language === 'ar';
  const sign = currencySign(config.currency).replace(/[A-Z]$/, '$&\u00a0');
  const weekdays = t('common.time.weekdays').split(',');
  const months = t('common.time.months').split(',');
  const signOf = (value, signed) => (value < 0 ? '−' : signed && value > 0 ? '+' : '');
  const clockChangeAt = Date.parse(config.nextClockChange);

  // The server gives the city's offset and its next change, so the phone's own zone data plays no part.
  function toIso(ms) {
    const offset = ms >= clockChangeAt ? config.nextClockChange.slice(-6) : config.utcOffset;
    return new Date(ms - Date.parse(`1970-01-01T00:00:00${offset}`)).toISOString().replace('Z', offset);
  }

  const today = () => dateText(toIso(now()));
  const month = (iso) => months[Number(iso.slice(5, 7)) - 1];
  const weekday = (iso) => weekdays[calendarDay(iso).getDay()];

  function date(iso) {
    const year = iso.slice(0, 4);
    return `${calendarDay(iso).getDate()} ${month(iso)}${today().startsWith(year) ? '' : ` ${year}`}`;
  }

  function day(iso) {
    const near = NEAR_DAYS[differenceInCalendarDays(calendarDay(iso), calendarDay(today()))];
    return near ? t(`common.time.${near}`) : `${weekday(iso)} ${date(iso)}`;
  }

  const dayAnd = (iso, time) => t('common.time.dayAndTime', { day: day(iso), time });
  const dateTime = (iso) => dayAnd(iso, timeText(iso));
  const hours = (start, end) => leftToRight(`${timeText(start)}–${timeText(end)}`);
  // The word joiner keeps a line from ending at the dash.
  const unbroken = (start, end) => hours(start, end).replace('–', '–\u2060');

  function duration(ms) {
    const minutes = Math.max(1, Math.round(ms / MINUTE));
    if (minutes < 60) return t('common.units.minutes', { count: minutes });
    if (ms < 2 * DAY + HOUR / 2) return t('common.units.hours', { count: Math.round(ms / HOUR) });
    return t('common.units.days', { count: Math.round(ms / DAY) });
  }

  function relative(iso) {
    const ahead = Date.parse(iso) - now();
    if (Math.abs(ahead) < MINUTE) return t('common.time.now');
    return t(ahead > 0 ? 'common.time.ahead' : 'common.time.ago', { span: duration(Math.abs(ahead)) });
  }

  return {
    number,
    rating: (stars) => stars.toFixed(1),
    currencySign: sign.trim(),
    money: (minor, { signed } = {}) =>
      leftToRight(signOf(minor, signed) + sign + grouped(formatDecimal(Math.abs(minor), config.minorDigits))),
    points(points, { signed } = {}) {
      const prefix = signOf(points, signed);
      const value = prefix + number(Math.abs(points));
      // Arabic words one and two without digits, which would drop the sign.
      const count = isRtl && prefix && Math.abs(points) < 3 ? 0 : Math.abs(points);
      return t('common.units.points', { count, value });
    },
    kg: (kg, places) => t('common.units.kg', { value: number(kg, places) }),
    distance: (km) =>
      km < 0.995
        ? t('common.units.metres', { value: Math.round(km * 100) * 10 })
        : t('common.units.km', { value: number(km, 1) }),
    iso: toIso,
    today,
    month,
    weekday,
    date,
    day,
    time: timeText,
    dateTime,
    hours,
    window: (start, end) =>
      dateText(start) === dateText(end)
        ? dayAnd(start, unbroken(start, end))
        : `${dateTime(start)} – ${dateTime(end)}`,
    duration,
    relative,
    material: (code) => t(`common.materials.${code}`, { defaultValue: code }),
    category: (code) => config.categoryNames[code]?.[language] ?? code,
  };
}
