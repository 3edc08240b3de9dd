import { TZDate } from '@date-fns/tz';

function midnight({ city }, date, daysLater) {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day + daysLater, city.timeZone).getTime();
}

// The instants between which a YYYY-MM-DD day lasts in the city. Its end is the next day's start.
export const startOfDay = (ctx, date) => midnight(ctx, date, 0);
export const endOfDay = (ctx, date) => midnight(ctx, date, 1);
