import { useNoticeAlerts } from '../../hooks/useNoticeAlerts';

// What runs for a signed-in user whichever screen is open. Remounted for each user.
export function BackgroundWork() {
  useNoticeAlerts();
  return null;
}
