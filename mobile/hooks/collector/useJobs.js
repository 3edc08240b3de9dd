import { MINUTE } from '@greenstoop/core/durations.js';
import { detourFor, paceOf, planRound, roundDayOf } from '@greenstoop/core/round.js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useConfig, useFormat, useUser } from '../../context/AppContext';
import { activeJobList } from '../../services/api/jobs';
import { isFinal, statusOnPhone } from '../../services/outbox';
import { useRecord } from '../useData';
import { useNow } from '../useNow';
import { useOutbox } from './useOutbox';

const asOnPhone = (job, entry, listed) => ({
  ...job,
  entry,
  // Lost with work begun on it, and no step on its way that could win it back.
  isGone: Boolean(listed) && !listed.includes(job) && !entry.steps.length,
  status: statusOnPhone(job, entry),
  enRouteAt: job.enRouteAt ?? entry?.steps.find(({ action }) => action === 'set_off')?.body.at,
});

function groupOf(job, today) {
  if (job.entry?.problem || job.isGone || !job.address) return 'stopped';
  if (job.isInReview || job.entry?.steps.some(isFinal)) return 'waiting';
  return roundDayOf(job, today) === today ? 'today' : 'later';
}

// A collector's jobs as the server and the phone know them together, each with its outbox `entry`:
// `stopped` by a refusal or a loss, `waiting` for the server or the operator, and still to do `today` or `later`.
export function useJobs(options) {
  const query = useRecord(activeJobList, options);
  const entries = useOutbox(useIsFocused());
  const today = useFormat().today();
  const listed = query.data?.items;

  const groups = useMemo(() => {
    // Work in hand counts also where the server no longer lists its job.
    const inHand = Object.values(entries ?? {}).map(({ job }) => job);
    const byId = new Map([...inHand, ...(listed ?? [])].map((job) => [job.id, job]));
    const sorted = { stopped: [], waiting: [], today: [], later: [] };
    for (const known of byId.values()) {
      const job = asOnPhone(known, entries?.[known.id], listed);
      sorted[groupOf(job, today)].push(job);
    }
    return sorted;
  }, [listed, entries, today]);

  return { query, ...groups };
}

function usePace(from) {
  const { settings } = useConfig();
  const now = Math.floor(useNow() / MINUTE) * MINUTE;
  return useMemo(() => paceOf(settings, from, now), [settings, from, now]);
}

// The stops of one day's jobs, in the order to ride them.
export function useRound(jobs, from) {
  const pace = usePace(from);
  return useMemo(() => planRound(jobs, pace), [jobs, pace]);
}

// Gives what a request would add to the round of its day, or nothing if that day has none.
// Today's round starts at `place`, and a later one at the base.
export function useDetours({ today: todays, later }, place) {
  const { profile } = useUser();
  const today = useFormat().today();
  const pace = usePace(place ?? profile);

  return useMemo(() => {
    const rounds = {};
    return (request) => {
      const day = roundDayOf(request, today);
      const dayPace = day === today ? pace : { ...pace, from: profile };
      const jobs = day === today ? todays : later.filter((job) => roundDayOf(job, today) === day);
      rounds[day] ??= planRound(jobs, dayPace);
      return jobs.length > 0 && detourFor(request, rounds[day], dayPace);
    };
  }, [todays, later, today, pace, profile]);
}
