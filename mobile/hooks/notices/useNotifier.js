import { MINUTE } from '@greenstoop/core/durations.js';
import { noticeGroup } from '@greenstoop/core/notice-groups.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { serverNow } from '../../services/api/config';
import { registerDevice } from '../../services/api/notices';
import { cancel, schedule, show } from '../../services/deviceNotices';
import { noticePath, noticeText } from '../../utils/notices';

// Shows notices on this device, in the user's language and unless they silenced that group.
export function useNotifier() {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();

  return useMemo(() => {
    const isWanted = (type) => !user.mutedNotices.includes(noticeGroup(type));
    const word = (type, payload) => ({
      text: noticeText({ type, payload }, { t, format }),
      path: noticePath(payload, user.role),
    });
    return {
      notify: async (userId, type, payload = {}) =>
        userId === user.id && isWanted(type) && show(word(type, payload)),
      register: registerDevice,
      // `at` is in epoch milliseconds on the server's clock. The same id replaces the earlier reminder.
      remind(id, at, type, payload = {}) {
        const delay = at - serverNow();
        return isWanted(type) && delay > MINUTE ? schedule(id, delay, word(type, payload)) : cancel(id);
      },
      cancelReminder: cancel,
    };
  }, [t, format, user]);
}
