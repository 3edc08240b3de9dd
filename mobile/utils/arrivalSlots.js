// The two-hour arrival windows that a provider picks in one tap.
import { toMs, windowFit, windowsOverlap } from '@greenstoop/core/windows.js';
import { dayOf, daysAfter, windowOn } from './wallClock';

export const ARRIVAL_SLOTS = [8, 10, 12, 14, 16, 18].map((from) => ({ from, until: from + 2 }));

// Read as if in UTC, times on the city's clock compare without the zone.
const byTheClock = ({ windowStart, windowEnd }) => ({
  windowStart: `${windowStart.slice(0, 16)}Z`,
  windowEnd: `${windowEnd.slice(0, 16)}Z`,
});

export const clashingJob = (window, { bookedWindows }) =>
  bookedWindows.find((job) => windowsOverlap(byTheClock(window), byTheClock(job)));

// "busy" if it meets a booked job, else "suits" if it lies inside the customer's window.
export function slotStanding(window, lead) {
  if (clashingJob(window, lead)) return 'busy';
  return windowFit(byTheClock(window), byTheClock(lead)).kind === 'inside' ? 'suits' : undefined;
}

const slotsOn = (day) => ARRIVAL_SLOTS.map(({ from, until }) => windowOn(day, from * 60, until * 60));

// The quote's own window, else the first free slot that suits, else the customer's window, else tomorrow.
// `now` is an ISO time in the city's zone.
export function suggestedArrival(lead, now) {
  const ifAhead = (window) => toMs(window?.windowEnd) > toMs(now) && window;
  const suits = (slot) => slot.windowStart > now && slotStanding(slot, lead) === 'suits';
  const { windowStart, windowEnd } =
    ifAhead(lead.myQuote) ||
    slotsOn(dayOf(lead.windowStart)).find(suits) ||
    ifAhead(lead) ||
    slotsOn(daysAfter(dayOf(now), 1))[0];
  return { windowStart, windowEnd };
}
