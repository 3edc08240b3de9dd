import { useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { useNoticeAlerts } from '../../hooks/notices/useNoticeAlerts';
import { useUpcomingPickups } from '../../hooks/pickup/useUpcomingPickups';
import { recoverPhoto } from '../../services/photoPicking';
import { keepSendingMessages } from '../../services/unsentMessages';
import CollectorWork from '../collector/CollectorWork';

// What runs for a signed-in user whichever screen is open. Remounted for each user.
export function BackgroundWork() {
  const { id, role } = useUser();
  useNoticeAlerts();
  useUpcomingPickups();
  useEffect(() => void recoverPhoto(id), [id]);
  useEffect(() => keepSendingMessages(id), [id]);
  return role === 'collector' && <CollectorWork />;
}
