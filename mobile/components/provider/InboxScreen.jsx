import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { usePagedList } from '../../hooks/useData';
import { inboxList, quotedList } from '../../services/api/leads';
import { VettingNotice } from '../account/VettingNotice';
import { WorkAreaHelp } from '../account/WorkAreaHelp';
import { EmptyState, Header, PagedList, Screen, SectionedList, Segmented } from '../ui';
import { LeadCard } from './LeadCard';

const leadCard = (lead) => <LeadCard lead={lead} />;

function OpenRequests() {
  const { t } = useTranslation();
  const format = useFormat();
  const { categories, radiusKm } = useUser().profile;
  const query = usePagedList(inboxList);
  const reach = {
    categories: categories.map(format.category).join(' · '),
    radius: format.distance(radiusKm),
  };
  return (
    <PagedList
      query={query}
      renderItem={leadCard}
      empty={{
        icon: 'inbox-outline',
        title: t('provider.inbox.empty'),
        hint: t('provider.inbox.emptyHint', reach),
        children: <WorkAreaHelp />,
      }}
    />
  );
}

function MyQuotes() {
  const { t } = useTranslation();
  const waiting = usePagedList(quotedList('active'));
  const closed = usePagedList(quotedList('past'));
  return (
    <SectionedList
      sections={[
        { title: t('provider.inbox.waiting'), query: waiting, renderItem: leadCard },
        { title: t('provider.inbox.earlier'), query: closed, renderItem: leadCard },
      ]}
      empty={{
        icon: 'send-outline',
        title: t('provider.inbox.noQuotes'),
        hint: t('provider.inbox.noQuotesHint'),
      }}
    />
  );
}

export default function InboxScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { vetStatus, radiusKm } = useUser().profile;
  const [list, setList] = useState('requests');
  const title = t('common.tabs.inbox');

  if (vetStatus !== 'approved') {
    return (
      <Screen header={<Header title={title} />}>
        <VettingNotice />
        <EmptyState
          icon="inbox-outline"
          tone="neutral"
          title={t('provider.inbox.empty')}
          hint={t('provider.inbox.unvetted')}
        />
      </Screen>
    );
  }

  const options = ['requests', 'quotes'].map((value) => ({ value, label: t(`provider.inbox.${value}`) }));
  const header = (
    <Header title={title} subtitle={t('provider.inbox.within', { radius: format.distance(radiusKm) })}>
      <Segmented onHeader label={title} options={options} value={list} onChange={setList} />
    </Header>
  );
  return (
    <Screen header={header} scroll={false}>
      {list === 'requests' ? <OpenRequests /> : <MyQuotes />}
    </Screen>
  );
}
