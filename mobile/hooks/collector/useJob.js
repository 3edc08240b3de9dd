import { activeJobList } from '../../services/api/jobs';
import { pickupRecord } from '../../services/api/pickups';
import { isFinal, LOSSES, statusOnPhone } from '../../services/outbox';
import { useRecord } from '../useData';
import { useOutbox } from './useOutbox';

// Why the job is no longer this collector's, as a refusal's code. While steps wait, their answer decides.
function lossOf(job, entry, error) {
  if (entry?.steps.length || job?.status === 'completed') return undefined;
  if (LOSSES.includes(entry?.problem?.code)) return entry.problem.code;
  if (error?.status === 404) return 'not_found';
  return job?.status === 'cancelled' ? 'pickup_cancelled' : undefined;
}

function stageOf(job, entry, loss) {
  if (['completed', 'rejected'].includes(job?.status)) return 'ended';
  if (entry?.steps.some(isFinal)) return 'saved';
  if (loss) return 'lost';
  if (!job) return 'loading';
  if (entry?.door?.code) return 'weigh';
  return statusOnPhone(job, entry) === 'arrived' ? 'code' : 'travel';
}

// A job as the server and the phone know it together.
// `stage` is loading, travel, code, weigh, saved, ended or lost.
export function useJob(id) {
  const query = useRecord(pickupRecord(id));
  const listed = useRecord(activeJobList, { enabled: false }).data?.items.find((job) => job.id === id);
  const entries = useOutbox();
  const entry = entries?.[id];
  // A cancelled job comes without its address, which the steps still on the phone may need.
  const fresh = query.data ?? listed;
  const job = entry ? { ...entry.job, ...fresh } : fresh;
  const loss = lossOf(job, entry, query.error);

  return {
    query,
    job,
    entry,
    loss,
    status: job && statusOnPhone(job, entry),
    stage: entries ? stageOf(job, entry, loss) : 'loading',
  };
}
