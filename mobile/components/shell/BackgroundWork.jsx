import { lazy, Suspense } from 'react';
import { useUser } from '../../context/AppContext';
import { useNoticeAlerts } from '../../hooks/useNoticeAlerts';
import { useRoutePreload } from '../../hooks/useRoutePreload';
import { useUpcomingPickups } from '../../hooks/useUpcomingPickups';

const CollectorWork = lazy(() => import('../collector/CollectorWork'));

// What runs for a signed-in user whichever screen is open. Remounted for each user.
export function BackgroundWork() {
  useNoticeAlerts();
  useRoutePreload();
  useUpcomingPickups();
  return <Suspense>{useUser().role === 'collector' && <CollectorWork />}</Suspense>;
}
