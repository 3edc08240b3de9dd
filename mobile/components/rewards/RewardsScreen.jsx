import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { walletRecord } from '../../services/api/wallet';
import { Header, RecordScreen, Segmented } from '../ui';
import { CashTab } from './CashTab';
import { DonateTab } from './DonateTab';
import { OffersTab } from './OffersTab';

const TABS = { cash: CashTab, offers: OffersTab, donate: DonateTab };

export default function RewardsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { tab: asked } = useLocalSearchParams();
  const wallet = useRecord(walletRecord);
  const tab = Object.keys(TABS).includes(asked) ? asked : 'cash';
  const Tab = TABS[tab];

  const header = (
    <Header
      title={t('rewards.title')}
      subtitle={wallet.data && t('rewards.balance', { points: format.points(wallet.data.pointsBalance) })}
    >
      <Segmented
        onHeader
        label={t('rewards.title')}
        options={Object.keys(TABS).map((value) => ({ value, label: t(`rewards.tabs.${value}`) }))}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
    </Header>
  );

  return wallet.data ? (
    <Tab header={header} wallet={wallet.data} />
  ) : (
    <RecordScreen query={wallet} header={header} />
  );
}
