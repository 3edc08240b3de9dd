import { NOTICE_GROUPS } from '@greenstoop/core/notice-groups.js';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { editProfile } from '../../services/api/profile';
import { Fact, Header, RowGroup, Screen, SwitchRow } from '../ui';

const NEVER_SENT = { resident: ['nearby'], collector: ['services'], provider: ['pickups', 'nearby'] };

export default function NoticeChoicesScreen() {
  const { t } = useTranslation();
  const { role, mutedNotices } = useUser();
  const isOnline = useOnline();
  const save = useAction((muted) => editProfile({ mutedNotices: muted }), { refresh: false });
  const muted = save.isBusy ? save.input : mutedNotices;

  return (
    <Screen header={<Header title={t('inbox.choices.title')} />}>
      <RowGroup>
        {NOTICE_GROUPS.filter((group) => !NEVER_SENT[role].includes(group)).map((group) => (
          <SwitchRow
            key={group}
            title={t(`inbox.choices.groups.${group}.title`)}
            subtitle={t(`inbox.choices.groups.${group}.text`)}
            value={!muted.includes(group)}
            disabled={!isOnline || save.isBusy}
            onChange={(isOn) => save.run(isOn ? muted.filter((other) => other !== group) : [...muted, group])}
          />
        ))}
      </RowGroup>
      <Fact icon="bell-outline" text={t('inbox.choices.hint')} />
    </Screen>
  );
}
