import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { usePagedList, useRecord } from '../../hooks/useData';
import { txnList, walletRecord } from '../../services/api/wallet';
import { Chips, Header, PagedList, RecordScreen, RowGroup, Screen, Section } from '../ui';
import { BalanceCard } from './BalanceCard';
import { PayoutAccountRow } from './PayoutAccountRow';
import { ReviewNotice } from './ReviewNotice';
import { TxnRow } from './TxnRow';

const TYPES_BY_ROLE = {
  resident: [
    'points_earned',
    'points_redeemed_cash',
    'points_offer',
    'points_donated',
    'service_payment',
    'refund',
  ],
  collector: ['collector_fee', 'withdrawal'],
  provider: ['service_earning', 'withdrawal'],
};

export default function WalletScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const [filter, setFilter] = useState('all');
  const wallet = useRecord(walletRecord);
  const txns = usePagedList(txnList(filter === 'all' ? undefined : filter));
  const header = <Header title={t('common.tabs.wallet')} />;
  if (!wallet.data) return <RecordScreen query={wallet} header={header} />;

  const filters = ['all', ...TYPES_BY_ROLE[role]].map((value) => ({
    value,
    label: t(`wallet.filters.${value}`),
  }));

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={{ ...txns, refetch: () => Promise.all([txns.refetch(), wallet.refetch()]) }}
        gap="sm"
        header={
          <>
            <BalanceCard wallet={wallet.data} />
            <ReviewNotice wallet={wallet.data} />
            <RowGroup>
              <PayoutAccountRow account={wallet.data.payoutAccount} />
            </RowGroup>
            <Section title={t('wallet.transactions')}>
              <Chips
                scroll
                label={t('wallet.filter')}
                options={filters}
                value={filter}
                onChange={setFilter}
              />
            </Section>
          </>
        }
        renderItem={(txn) => <TxnRow txn={txn} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t('wallet.empty'),
          hint: t(`wallet.emptyHints.${filter === 'all' ? role : 'filtered'}`),
        }}
      />
    </Screen>
  );
}
