import { MINUTE, SECOND } from '@greenstoop/core/durations.js';
import { POSITION_INTERVAL } from '@greenstoop/core/pickup-states.js';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useLocation } from '../../hooks/useLocation';
import { useNotifier } from '../../hooks/notices/useNotifier';
import { useOnline } from '../../hooks/useOnline';
import { useOutbox } from '../../hooks/collector/useOutbox';
import { activeJobList, sharePosition } from '../../services/api/jobs';
import { outbox, readOutbox, statusOnPhone } from '../../services/outbox';
import { lastOutcome, sendOutbox } from '../../services/outboxSender';
import { prepareQrDecoder } from '../../services/qrDecoder';
import { toast } from '../../services/toast';
import { problemTitle } from './problemText';

const RETRY_INTERVAL = 5 * SECOND;
const REMINDER_LEAD = 30 * MINUTE;
const NO_JOBS = [];

function useOutboxSending(entries) {
  const { id: userId } = useUser();
  const canSend = useOnline() && Object.values(entries ?? {}).some(({ steps }) => steps.length);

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

// A browser fetches the scanner and its decoder on demand, and the door may have no signal.
// After a failure it tries again at the next connection, or when the scanner is opened.
function useScannerPreload(hasJob) {
  const isWanted = useOnline() && hasJob && Platform.OS === 'web';
  useEffect(() => {
    if (isWanted) Promise.allSettled([import('./Scanner'), prepareQrDecoder()]);
  }, [isWanted]);
}

// Mounted anew for each trip, so that a refusal of location is not remembered beyond it.
function PositionSharing({ jobIds }) {
  const { status, locate } = useLocation();
  const isSharing = useOnline() && status !== 'denied';

  useEffect(() => {
    if (!isSharing) return;
    let timer;
    async function report() {
      const position = await locate();
      // A position that does not arrive shows as stale, and the next one replaces it.
      if (position && timer)
        await Promise.allSettled(jobIds.split(' ').map((id) => sharePosition(id, position)));
      timer &&= setTimeout(report, POSITION_INTERVAL);
    }
    timer = setTimeout(report);
    return () => (timer = clearTimeout(timer));
  }, [isSharing, jobIds, locate]);
  return null;
}

function Reminder({ job: { id, slotStart } }) {
  const { remind, cancelReminder } = useNotifier();
  useEffect(() => {
    remind(`job-${id}`, Date.parse(slotStart) - REMINDER_LEAD, 'pickup_job_reminder', { pickupId: id });
    return () => void cancelReminder(`job-${id}`);
  }, [id, slotStart, remind, cancelReminder]);
  return null;
}

// Runs for a collector whichever screen is open. It also keeps their active jobs on the phone.
export default function CollectorWork() {
  const jobs = useRecord(activeJobList).data?.items ?? NO_JOBS;
  const entries = useOutbox();
  useOutboxSending(entries);
  useOutcomeToasts();
  useScannerPreload(jobs.length > 0);

  const idsOnTheWay = jobs
    .filter((job) => job.status === 'en_route' && statusOnPhone(job, entries?.[job.id]) === 'en_route')
    .map(({ id }) => id)
    .join(' ');
  return (
    <>
      {idsOnTheWay !== '' && <PositionSharing key={idsOnTheWay} jobIds={idsOnTheWay} />}
      {jobs.map((job) => job.status === 'accepted' && job.slotStart && <Reminder key={job.id} job={job} />)}
    </>
  );
}
