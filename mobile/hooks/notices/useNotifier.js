import { noticeGroup } from '@greenstoop/core/notice-groups.js';
import { noticePath, noticeText } from '@greenstoop/core/notices.js';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { serverNow } from '../../services/api/config';
import { registerDevice } from '../../services/api/notices';
import { setReminders, show } from '../../services/deviceNotices';

// Gives a notice's `{ text, path }` in the user's language, or null if they silenced its group.
function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutedNotices, role } = useUser();
  return useCallback(
    (type, payload = {}) =>
      mutedNotices.includes(noticeGroup(type))
        ? null
        : { text: noticeText({ type, payload }, { t, format }), path: noticePath(payload, role) },
    [t, format, mutedNotices, role],
  );
}

// Shows notices on this device.
export function useNotifier() {
  const { id } = useUser();
  const word = useWording();
  return useMemo(
    () => ({
      async notify(userId, type, payload) {
        const notice = userId === id && word(type, payload);
        if (notice) await show(notice);
      },
      register: registerDevice,
    }),
    [id, word],
  );
}

// Keeps the device's reminders of `group` equal to `reminders`, each `{ id, at, type, payload }` with `at` in
// milliseconds on the server's clock. Pass undefined until they are known. They outlast the component and the app.
export function useReminders(group, reminders) {
  const word = useWording();
  const worded = JSON.stringify(
    reminders?.flatMap(({ id, at, type, payload }) => {
      const notice = word(type, payload);
      return notice ? { id, at, ...notice } : [];
    }),
  );

  useEffect(() => {
    if (!worded) return;
    const clockGap = Date.now() - serverNow();
    setReminders(
      group,
      JSON.parse(worded).map((reminder) => ({ ...reminder, at: reminder.at + clockGap })),
    );
  }, [group, worded]);
}
