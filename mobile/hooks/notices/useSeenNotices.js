import { noticePath } from '@greenstoop/core/notices.js';
import { usePathname } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { markNoticesRead, noticeList } from '../../services/api/notices';
import { useRecord } from '../useData';
import { useIsLookedAt } from '../useIsLookedAt';

// A screen tells its own news, so its notices count as read and no e-mail or text follows.
export function useSeenNotices() {
  const { role } = useUser();
  const shownPath = usePathname();
  const isLookedAt = useIsLookedAt();
  const seen = (useRecord(noticeList).data?.items ?? [])
    .filter(({ readAt, payload }) => isLookedAt && !readAt && noticePath(payload, role) === shownPath)
    .map(({ id }) => id)
    .join();

  // The news itself is drawn first.
  const read = useDeferredValue(seen);
  useEffect(() => {
    if (read) Promise.allSettled([markNoticesRead(read.split(','))]);
  }, [read]);
}
