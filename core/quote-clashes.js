// Whether a provider can take one more job. A job is { windowStart, windowEnd, workMinutes, startedAt? }:
// its provider arrives before the window ends, and then works for that long.
import { MINUTE } from './durations.js';
import { toMs } from './windows.js';

// Finding an order is hard in general. A diary too tangled to settle in this many steps counts as full.
const MOST_STEPS = 5000;

// Nobody can arrive in the past, and a job under way holds its provider for what is left of it.
function spanOf({ windowStart, windowEnd, workMinutes, startedAt }, now) {
  const length = workMinutes * MINUTE;
  if (startedAt) return { from: now, until: now + 1, length: toMs(startedAt) + length - now };
  return { from: Math.max(now, toMs(windowStart)), until: toMs(windowEnd), length };
}

const isAhead = ({ from, until, length }) => from < until && length > 0;

const canTouch = (one, other) => one.from < other.until + other.length && other.from < one.until + one.length;

// Those that could push the new job, directly or through one another.
function neighboursOf(added, spans) {
  const found = new Set([added]);
  for (const span of found) for (const other of spans) if (canTouch(span, other)) found.add(other);
  return spans.filter((span) => found.has(span));
}

const without = (spans, gone) => spans.filter((span) => span !== gone);

const isTwin = (one, other) =>
  one.from === other?.from && one.until === other.until && one.length === other.length;

// Gives each job in turn to the crew that is free first, trying the most urgent first.
function canBeOrdered(spans, crews, budget) {
  function finish(left, [free, ...busy]) {
    if (!left.length) return true;
    if (left[0].until <= free || budget.steps-- <= 0) return false;
    const endOf = ({ from, length }) => Math.max(free, from) + length;
    // Waiting for a job is never right while another could be finished in the meantime.
    const firstEnd = Math.min(...left.map(endOf));
    return left.some((span, index) => {
      if (span.from >= firstEnd || isTwin(span, left[index - 1])) return false;
      const freeTimes = [...busy, endOf(span)].sort((a, b) => a - b);
      return finish(without(left, span), freeTimes);
    });
  }
  const byUrgency = [...spans].sort((a, b) => a.until - b.until || a.length - b.length || a.from - b.from);
  return finish(byUrgency, Array(crews).fill(-Infinity));
}

// True if the job cannot be added to some of the booked jobs that could be done without it. So bookings that
// already clash with each other block only the times that one of them would block anyway.
export function causesClash(job, booked, { jobsAtOnce = 1, now }) {
  const added = spanOf(job, now);
  if (!isAhead(added)) return false;
  const budget = { steps: MOST_STEPS };
  const fits = (spans) => canBeOrdered(spans, jobsAtOnce, budget);

  function clashesWith(all) {
    const spans = neighboursOf(added, all);
    if (fits([...spans, added])) return false;
    if (fits(spans) || budget.steps <= 0) return true;
    // Any set that can be done lacks one of a smallest set that cannot.
    const knot = spans.reduce(
      (kept, span) => (fits(without(kept, span)) ? kept : without(kept, span)),
      spans,
    );
    return budget.steps <= 0 || knot.some((span) => clashesWith(without(spans, span)));
  }
  return clashesWith(booked.map((other) => spanOf(other, now)).filter(isAhead));
}
