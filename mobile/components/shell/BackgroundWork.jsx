import { useUser } from '../../context/AppContext';
import { useNoticeAlerts } from '../../hooks/notices/useNoticeAlerts';
import { useUpcomingPickups } from '../../hooks/pickup/useUpcomingPickups';
import CollectorWork from '../collector/CollectorWork';

// What runs for a signed-in user whichever screen is open. Remounted for each user.
export function BackgroundWork() {
  useNoticeAlerts();
  useUpcomingPickups();
  return useUser().role === 'collector' && <CollectorWork />;
}
