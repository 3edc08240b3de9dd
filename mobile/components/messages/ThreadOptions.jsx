import { noticePath } from '@greenstoop/core/notices.js';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { muteThread, reportThread } from '../../services/api/messages';
import { Column, IconButton, ListRow, ReasonSheet, Sheet, SwitchRow } from '../ui';

export function ThreadOptions({ thread, isMuted, canReport }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const isOnline = useOnline();
  const [shown, setShown] = useState(null);
  const afterMenu = useRef(null);
  const mute = useAction((isOn) => muteThread(thread, { isMuted: isOn }));
  const report = useAction(({ note }) => reportThread(thread, { reason: note }), {
    success: t('messages.reported'),
    onSuccess: () => setShown(null),
    inlineError: true,
  });

  function leaveMenu(next) {
    afterMenu.current = next;
    setShown(null);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="glass"
        label={t('messages.options')}
        onPress={() => setShown('menu')}
      />
      <Sheet
        visible={shown === 'menu'}
        title={t('messages.options')}
        onClose={() => leaveMenu(null)}
        onHidden={() => afterMenu.current?.()}
      >
        <Column gap="none">
          <ListRow
            icon={thread.pickupId ? 'recycle' : 'toolbox-outline'}
            title={t(thread.pickupId ? 'messages.seePickup' : 'messages.seeRequest')}
            onPress={() => leaveMenu(() => router.dismissTo(noticePath(thread, role)))}
          />
          <SwitchRow
            icon="bell-off-outline"
            tone="neutral"
            title={t('messages.mute')}
            subtitle={t('messages.muteHint')}
            value={mute.isBusy ? mute.input : isMuted}
            disabled={!isOnline || mute.isBusy}
            onChange={mute.run}
          />
          {canReport && (
            <ListRow
              icon="flag-outline"
              tone="danger"
              title={t('messages.report')}
              onPress={() => leaveMenu(() => setShown('report'))}
            />
          )}
        </Column>
      </Sheet>
      <ReasonSheet
        danger
        optional
        visible={shown === 'report'}
        title={t('messages.report')}
        text={t('messages.reportText')}
        confirmTitle={t('messages.reportConfirm')}
        busy={report.isBusy}
        error={report.errorText}
        onConfirm={report.run}
        onClose={() => setShown(null)}
      />
    </>
  );
}
