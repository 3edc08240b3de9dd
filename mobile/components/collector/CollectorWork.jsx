import { MINUTE, SECOND } from '@greenstoop/core/durations.js';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat, useUser } from '../../context/AppContext';
import { useOutbox } from '../../hooks/collector/useOutbox';
import { useReminders } from '../../hooks/notices/useNotifier';
import { useRecord } from '../../hooks/useData';
import { useFollowedLocation } from '../../hooks/useLocation';
import { useOnline } from '../../hooks/useOnline';
import { useStableHandler } from '../../hooks/useStableHandler';
import { activeJobList, earningsRecord, sharePosition } from '../../services/api/jobs';
import { pickupRecord } from '../../services/api/pickups';
import { findPosition } from '../../services/location';
import { forgetJob, outbox, readOutbox, statusOnPhone } from '../../services/outbox';
import { lastOutcome, sendOutbox } from '../../services/outboxSender';
import { prepareQrDecoder } from '../../services/qrDecoder';
import { toast } from '../../services/toast';
import { problemTitle } from './problemText';

const RETRY_INTERVAL = 5 * SECOND;
const REMINDER_LEAD = 30 * MINUTE;

function useOutboxSending(entries) {
  const { id: userId, status } = useUser();
  const hasSteps = Object.values(entries ?? {}).some(({ steps }) => steps.length);
  const canSend = useOnline() && hasSteps && status === 'active';

  useEffect(() => {
    let isSignedIn = true;
    readOutbox(userId).then((stored) => isSignedIn && outbox.set(stored));
    return () => {
      isSignedIn = false;
      outbox.set({ userId: null, entries: {} });
    };
  }, [userId]);

  useEffect(() => {
    if (!canSend) return;
    sendOutbox();
    const timer = setInterval(sendOutbox, RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [canSend]);
}

// The job's own screen shows its outcome; anywhere else a toast does.
function useOutcomeToasts() {
  const { t } = useTranslation();
  const format = useFormat();
  const shownPath = usePathname();

  useEffect(
    () =>
      lastOutcome.subscribe(() => {
        const { job, problem } = lastOutcome.get();
        const path = `/job/${job.id}`;
        if (path === shownPath) return;
        const open = { label: t('collector.open'), onPress: () => router.push(path) };
        if (problem) toast.error(problemTitle(problem, t), open);
        else if (job.receipt)
          toast.success(t('collector.outbox.verified', { fee: format.money(job.receipt.feeMinor) }), open);
      }),
    [shownPath, t, format],
  );
}

// A browser fetches these on demand, and the door may have no signal.
// After a failure it tries again at the next connection, or when they are used.
const loadScanner = () => [import('./Scanner'), prepareQrDecoder()];
const loadPhotoTools = () => [import('expo-image-picker'), import('expo-image-manipulator')];

function usePreload(load, isNeeded) {
  const isWanted = useOnline() && isNeeded && Platform.OS === 'web';
  useEffect(() => {
    if (isWanted) Promise.allSettled(load());
  }, [load, isWanted]);
}

function usePositionSharing(jobIds) {
  const { t } = useTranslation();
  const shownPath = usePathname();
  const isOnline = useOnline();
  const { status, position } = useFollowedLocation(jobIds.length > 0);

  // A position that does not arrive shows as stale, and the next one replaces it.
  const share = useStableHandler(() => Promise.allSettled(jobIds.map((id) => sharePosition(id, position))));
  useEffect(() => {
    if (isOnline && status === 'found') share();
  }, [isOnline, status, position, share]);

  // The job's own screen says so beside its button.
  const warn = useStableHandler(() => {
    if (jobIds.some((id) => shownPath === `/job/${id}`)) return;
    const resume = { label: t('collector.travel.resume'), onPress: () => findPosition() };
    toast.error(t('collector.travel.sharingStopped'), resume);
  });
  const hasStopped = ['denied', 'unavailable'].includes(status);
  useEffect(() => {
    if (hasStopped) warn();
  }, [hasStopped, warn]);
}

const reminderOf = ({ id, slotStart }) => ({
  id,
  at: Date.parse(slotStart) - REMINDER_LEAD,
  type: 'pickup_job_reminder',
  payload: { pickupId: id },
});

// What the phone still holds of a job goes once the operator, or the collector's other phone, has settled it.
function Leftover({ job }) {
  const status = useRecord(pickupRecord(job.id)).data?.status;
  useEffect(() => {
    if (['completed', 'rejected'].includes(status)) forgetJob(job);
  }, [status, job]);
  return null;
}

// Runs for a collector whichever screen is open. It also keeps their jobs and today's earnings on the phone.
export default function CollectorWork() {
  const listed = useRecord(activeJobList).data?.items;
  const jobs = listed ?? [];
  const entries = useOutbox();
  useRecord(earningsRecord);
  useOutboxSending(entries);
  useOutcomeToasts();
  usePreload(loadScanner, jobs.length > 0);
  usePreload(
    loadPhotoTools,
    jobs.some(({ leftOutside }) => leftOutside),
  );
  useReminders('job', listed?.filter((job) => job.status === 'accepted' && job.slotStart).map(reminderOf));
  usePositionSharing(
    jobs
      .filter((job) => job.status === 'en_route' && statusOnPhone(job, entries?.[job.id]) === 'en_route')
      .map(({ id }) => id),
  );

  return Object.values(entries ?? {})
    .filter(({ job, steps }) => !steps.length && listed && !listed.some(({ id }) => id === job.id))
    .map(({ job }) => <Leftover key={job.id} job={job} />);
}
