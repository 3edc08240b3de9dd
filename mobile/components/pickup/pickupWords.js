import { daysAfter, WEEKDAYS } from '@greenstoop/core/collecting-days.js';

const NO_BREAK = '\u00a0';

export const clockOf = (hour) => `${String(hour).padStart(2, '0')}:00`;

export const mixText = (items, { t, format }) =>
  items
    .map(({ materialCode, kg }) => `${format.material(materialCode)} ${format.kg(kg).replace(' ', NO_BREAK)}`)
    .join(t('pickup.comma'));

export const whenText = ({ slotStart, slotEnd, createdAt, receipt }, format) =>
  slotStart ? format.window(slotStart, slotEnd) : format.dateTime(receipt?.collectedAt ?? createdAt);

// The key of a pickup's words under `pickup.situation`: its status, told apart wherever what follows differs.
function situationOf({
  status,
  mode,
  isOverdue,
  isInReview,
  isDayClosed,
  cancelReason,
  leftOutside,
  seriesId,
}) {
  if (isDayClosed) return 'needs_another_day';
  if (status === 'requested') return `${isOverdue ? 'unclaimed' : 'requested'}_${mode}`;
  if (status === 'accepted') return `accepted_${mode}`;
  if (isInReview) return 'in_review';
  if (isOverdue) return 'stuck';
  if (cancelReason === 'resident_cancelled' && seriesId) return 'skipped';
  const situation = cancelReason ?? status;
  return leftOutside && ['en_route', 'arrived', 'nobody_home'].includes(situation)
    ? `${situation}_outside`
    : situation;
}

const LONGEST_NAME = 24;

// The headline must leave the code in sight. The collector's card has the whole name.
const shortened = (name) => (name.length > LONGEST_NAME ? name.split(/\s/)[0] : name);

// `title` says where the pickup stands and `text` what happens next.
export function situationWords(pickup, { t, format }) {
  const key = `pickup.situation.${situationOf(pickup)}`;
  const due = pickup.deadline?.at;
  const values = {
    name: shortened(pickup.collector?.name ?? t('pickup.yourCollector')),
    points: pickup.receipt && format.points(pickup.receipt.points),
    time:
      due && (due.startsWith(format.today()) ? format.time(due) : `${format.time(due)} (${format.day(due)})`),
  };
  return { title: t(`${key}.title`, values), text: t(`${key}.text`, values) };
}

// A weekday is named through any date that falls on it.
const A_SUNDAY = '2023-01-01';

export function seriesWords({ repeatWeeks, weekday, hour }, { t, format }) {
  const day = format.weekday(daysAfter(A_SUNDAY, WEEKDAYS.indexOf(weekday)));
  return `${t(`pickup.series.every.${repeatWeeks}`)} · ${t('common.time.dayAndTime', { day, time: clockOf(hour) })}`;
}
