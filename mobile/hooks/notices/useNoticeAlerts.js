import { noticePath } from '@greenstoop/core/notices.js';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { noticeList } from '../../services/api/notices';
import { listen } from '../../services/deviceNotices';
import { deviceToken } from '../../services/deviceToken';
import { useRecord } from '../useData';
import { useNotifier } from './useNotifier';
import { useSeenNotices } from './useSeenNotices';

const MAX_AT_ONCE = 3;

// Announces the notices that arrive while the app is open. Older ones wait behind the bell.
export function useNoticeAlerts() {
  const { id: userId, role } = useUser();
  const { language } = useTranslation().i18n;
  const shownPath = usePathname();
  const { notify, register } = useNotifier();
  const { data, isFetchedAfterMount } = useRecord(noticeList);
  const known = useRef(null);

  useSeenNotices();
  useEffect(() => listen(), []);

  // At each start, which makes up for a try that failed. It also sets the language of e-mails and texts.
  useEffect(() => void Promise.allSettled([deviceToken().then(register)]), [register, language]);

  useEffect(() => {
    if (!data || !isFetchedAfterMount) return;
    const fresh = known.current ? data.items.filter(({ id }) => !known.current.has(id)) : [];
    known.current = new Set(data.items.map(({ id }) => id));
    // That screen tells its own news, and a banner would only cover its title.
    const news = fresh.filter(({ readAt, payload }) => !readAt && noticePath(payload, role) !== shownPath);
    for (const { type, payload } of news.slice(0, MAX_AT_ONCE).reverse()) notify(userId, type, payload);
  }, [data, isFetchedAfterMount, notify, userId, role, shownPath]);
}
