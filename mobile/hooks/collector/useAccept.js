import { acceptJob } from '../../services/api/jobs';
import { haptics } from '../../services/haptics';
import { changeEntry } from '../../services/outbox';
import { useAction } from '../useAction';

export const useAccept = (onAccepted) =>
  useAction(acceptJob, {
    refresh: ['/pickups'],
    onSuccess(job) {
      haptics.success();
      // It may have been theirs, and lost, before.
      changeEntry(job, () => ({ job, problem: null }));
      onAccepted?.(job);
    },
  });
