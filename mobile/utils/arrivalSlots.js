// The two-hour arrival windows that a provider picks in one tap. `now` is an ISO time in the city's zone,
// and a job is a window with `workMinutes`.
import { MINUTE } from '@greenstoop/core/durations.js';
import { causesClash } from '@greenstoop/core/quote-clashes.js';
import { hoursOutside, windowsOverlap } from '@greenstoop/core/windows.js';
import { dayOf, daysAfter, minutesOf, windowOn } from './wallClock';

export const ARRIVAL_SLOTS = [8, 10, 12, 14, 16, 18].map((from) => ({ from, until: from + 2 }));

const DAYS_SEARCHED = 16;
const HALF_HOUR = 30;

// Read as if in UTC, times on the city's clock compare without the zone.
const clockMs = (time) => Date.parse(`${time.slice(0, 16)}Z`);

export const byTheClock = ({ windowStart, windowEnd }) => ({
  windowStart: clockMs(windowStart),
  windowEnd: clockMs(windowEnd),
});

const onTheClock = (job) => ({
  ...byTheClock(job),
  workMinutes: job.workMinutes,
  startedAt: job.startedAt && clockMs(job.startedAt),
});

// Whether the provider's bookings leave no way to do this job.
export const isTaken = (job, { bookedWindows, jobsAtOnce }, now) =>
  causesClash(onTheClock(job), bookedWindows.map(onTheClock), { jobsAtOnce, now: clockMs(now) });

const hoursOff = (window, lead) => hoursOutside(byTheClock(window), byTheClock(lead));

// "busy" if it cannot be done, else "suits" if it lies inside the customer's window.
export function slotStanding(job, lead, now) {
  if (isTaken(job, lead, now)) return 'busy';
  return hoursOff(job, lead) === 0 ? 'suits' : undefined;
}

// The arrival window, or the work if that runs on past it.
function timeOf(job) {
  const { windowStart, windowEnd } = byTheClock(job);
  return { windowStart, windowEnd: Math.max(windowEnd, windowStart + job.workMinutes * MINUTE) };
}

// Nearest the customer's window first: the slots, and what is left of that window itself.
function windowsAhead(lead, now) {
  const today = dayOf(now);
  const firstDay = [daysAfter(dayOf(lead.windowStart), -1), today].sort()[1];
  const slots = Array.from({ length: DAYS_SEARCHED }, (_, count) => daysAfter(firstDay, count)).flatMap(
    (day) => ARRIVAL_SLOTS.map(({ from, until }) => windowOn(day, from * 60, until * 60)),
  );
  const soon = (Math.floor(minutesOf(now) / HALF_HOUR) + 1) * HALF_HOUR;
  const rest = dayOf(lead.windowEnd) === today ? [windowOn(today, soon, minutesOf(lead.windowEnd))] : [];
  return [...slots, { windowStart: lead.windowStart, windowEnd: lead.windowEnd }, ...rest]
    .filter(({ windowStart, windowEnd }) => windowStart > now && windowStart < windowEnd)
    .sort((a, b) => hoursOff(a, lead) - hoursOff(b, lead));
}

// The best window that is clear of bookings and of other quotes. If the customer's leeway holds none, it may
// overlap a quote, and failing that it is the nearest that can be done at all.
export function suggestedArrival(lead, workMinutes, now) {
  const isPossible = (window) => !isTaken({ ...window, workMinutes }, lead, now);
  const isClearOf = (jobs) => (window) =>
    hoursOff(window, lead) <= lead.leewayHours &&
    jobs.filter((job) => windowsOverlap(timeOf(job), timeOf({ ...window, workMinutes }))).length <
      lead.jobsAtOnce &&
    isPossible(window);
  const windows = windowsAhead(lead, now);
  return (
    windows.find(isClearOf([...lead.bookedWindows, ...lead.quotedWindows])) ??
    windows.find(isClearOf(lead.bookedWindows)) ??
    windows.find(isPossible) ??
    windows[0]
  );
}
