import { useTranslation } from 'react-i18next';
import { VettingNotice } from '../../components/account/VettingNotice';
import { Header, Screen } from '../../components/ui';

export default function Inbox() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.inbox')} />}>
      <VettingNotice />
    </Screen>
  );
}
