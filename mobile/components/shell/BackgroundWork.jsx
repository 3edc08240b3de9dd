import { useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { useNoticeAlerts } from '../../hooks/notices/useNoticeAlerts';
import { useUpcomingPickups } from '../../hooks/pickup/useUpcomingPickups';
import { recoverPhoto } from '../../services/photoPicking';
import { keepSendingMessages } from '../../services/unsentMessages';
import CollectorWork from '../collector/CollectorWork';

// Apart from the rest, since it runs again at every change of screen.
const NoticeAlerts = () => void useNoticeAlerts();

// What runs for a signed-in user whichever screen is open. Remounted for each user.
export function BackgroundWork() {
  const { id, role } = useUser();
  useUpcomingPickups();
  useEffect(() => void recoverPhoto(id), [id]);
  useEffect(() => keepSendingMessages(id), [id]);
  return (
    <>
      <NoticeAlerts />
      {role === 'collector' && <CollectorWork />}
    </>
  );
}
