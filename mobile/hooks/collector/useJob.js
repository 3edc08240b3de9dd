import { activeJobList, offerRecord } from '../../services/api/jobs';
import { pickupRecord } from '../../services/api/pickups';
import { isFinal, LOSSES, statusOnPhone } from '../../services/outbox';
import { useRecord } from '../useData';
import { useOutbox } from './useOutbox';

const FATES = {
  already_taken: 'pickup_reassigned',
  pickup_cancelled: 'pickup_cancelled',
  day_closed: 'day_closed',
};

// What has become of a pickup that is not this collector's.
function fateOf({ data, error }) {
  if (error) return FATES[error.code];
  return data && 'in_queue';
}

// Why the job is not this collector's, as a key of `collector.problems`. While steps wait, their answer decides.
function lossOf(job, entry, isOthers, offer) {
  if (entry?.steps.length || (job?.status === 'completed' && !isOthers)) return undefined;
  const refusal = LOSSES.find((code) => code === entry?.problem?.code);
  if (isOthers) return fateOf(offer) ?? refusal ?? 'not_found';
  return job?.status === 'cancelled' ? 'pickup_cancelled' : refusal;
}

function stageOf(job, entry, loss) {
  if (['completed', 'rejected'].includes(job?.status)) return 'ended';
  if (entry?.steps.some(isFinal)) return 'saved';
  const { door, problem } = entry ?? {};
  const hasProof = door?.code || door?.isWithoutCode;
  const hasWork = hasProof || door?.weights || problem?.weightsKept;
  if (loss) return loss === 'in_queue' && !hasWork ? 'offer' : 'lost';
  if (!job) return 'loading';
  if (job.isInReview) return 'review';
  if (hasProof) return 'weigh';
  return statusOnPhone(job, entry) === 'arrived' ? 'code' : 'travel';
}

// A job as the server and the phone know it together.
// `stage` is loading, offer, travel, code, weigh, saved, review, ended or lost.
export function useJob(id) {
  const query = useRecord(pickupRecord(id));
  const isOthers = query.error?.status === 404;
  const offer = useRecord(offerRecord(id), { enabled: isOthers });
  const listed = useRecord(activeJobList, { enabled: false }).data?.items.find((job) => job.id === id);
  const entries = useOutbox();
  const entry = entries?.[id];
  // A cancelled job comes without its address, which the steps still on the phone may need.
  const fresh = query.data ?? listed;
  const job = entry ? { ...entry.job, ...fresh } : fresh;
  const loss = lossOf(job, entry, isOthers, offer);
  const isKnown = entries && !(isOthers && offer.isLoading && !entry);

  return {
    query,
    job,
    entry,
    loss,
    request: offer.data,
    status: job && statusOnPhone(job, entry),
    stage: isKnown ? stageOf(job, entry, loss) : 'loading',
  };
}
