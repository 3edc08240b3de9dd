import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/ui';

export default function Jobs() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('common.tabs.jobs')} />}></Screen>;
}
