import { isOnOffer } from '@greenstoop/core/quote-comparison.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { usePicks } from '../../hooks/quotes/usePicks';
import { useSorts } from '../../hooks/quotes/useSorts';
import { useSteadyQuotes } from '../../hooks/quotes/useSteadyQuotes';
import { haptics } from '../../services/haptics';
import { Questions } from '../messages/Questions';
import { NoWayToPay } from '../requests/NoWayToPay';
import { Header, IconButton, Screen } from '../ui';
import { HeldHeight } from './HeldHeight';
import { CompareTray, GroupHeading, ListIntro, NewsBar } from './QuoteBars';
import { QuoteCard } from './QuoteCard';
import { RequestSheet } from './RequestDetails';
import { ClosedNotice, NextStep, NoQuotes, OpenNotice } from './RequestStates';
import { SideBySide } from './SideBySide';
import { SortedLists } from './SortedLists';
import { SortTabs } from './SortTabs';

const keyOf = (row) => row.heading ?? row.id;

function fieldOf({ onOffer, complete }) {
  if (onOffer === 1) return 'alone';
  return complete === 1 ? 'complete' : 'rivals';
}

export default function QuotesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const steady = useSteadyQuotes(useLocalSearchParams().id);
  const { query, latest, placed, factsOf, hasNews, release } = steady;
  const request = query.data?.request;
  const isOpen = request?.status === 'open';
  const { orders, tabs, showsPrices, tapped, sort, choose } = useSorts(steady, isOpen);
  const { picked, pick, clear } = usePicks(latest);
  const [sheet, setSheet] = useState();
  const [columns, setColumns] = useState([]);
  const list = useRef(null);
  const counts = {
    onOffer: latest.filter(isOnOffer).length,
    complete: latest.filter(({ group }) => group === 'meets').length,
  };

  // Names the version that was in this place, so that Checkout points out a revision that has only just come.
  const accept = useCallback(
    (quote) => {
      const { id, version } = placed.find(({ id }) => id === quote.id) ?? quote;
      router.push(`/checkout/${id}?version=${version}`);
    },
    [placed],
  );

  function showLatest() {
    if (hasNews) release();
    list.current.showTop();
  }
  function sortBy(chosen) {
    haptics.select();
    if (chosen === tapped.get()) return showLatest();
    choose(chosen);
    if (hasNews) release();
  }
  function compare() {
    setColumns(picked);
    setSheet('compare');
  }

  function renderRow(row) {
    if (row.heading) return <GroupHeading group={row.heading} />;
    const quote = factsOf(row);
    return (
      <HeldHeight isHeld={hasNews}>
        <QuoteCard
          quote={quote}
          request={request}
          field={fieldOf(counts)}
          isSqueezed={hasNews && quote !== row}
          isPicked={picked.includes(quote)}
          onPick={pick}
          onAccept={accept}
        />
      </HeldHeight>
    );
  }

  const header = (
    <Header
      title={request ? format.category(request.category) : t('quotes.title')}
      subtitle={request && format.window(request.windowStart, request.windowEnd)}
      actions={
        request && (
          <IconButton
            icon={isOpen ? 'text-box-edit-outline' : 'text-box-outline'}
            variant="glass"
            label={t('quotes.request.title')}
            onPress={() => setSheet('request')}
          />
        )
      }
    >
      {tabs.length > 0 && (
        <SortTabs tabs={tabs} showsPrices={showsPrices} tapped={tapped} onChange={sortBy} />
      )}
    </Header>
  );
  const footer = isOpen
    ? picked.length > 0 && <CompareTray count={picked.length} onOpen={compare} onClear={clear} />
    : request && <NextStep request={request} />;
  const intro = isOpen ? (
    <>
      <NoWayToPay />
      <OpenNotice request={request} quotes={latest} />
      <Questions requestId={request.id} threads={steady.questions} />
      {placed.length > 0 && <ListIntro counts={counts} />}
    </>
  ) : (
    request && <ClosedNotice request={request} />
  );
  const listOf = (name) => ({
    query: { ...query, refetch: () => query.refetch().then(release) },
    items: orders[name],
    keyExtractor: keyOf,
    renderItem: renderRow,
    header: intro,
    ...(request && { ListEmptyComponent: <NoQuotes request={request} /> }),
    initialNumToRender: orders[name][0]?.heading ? 3 : 2,
    maxToRenderPerBatch: 1,
    onTouchStart: steady.hold,
  });

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <SortedLists
        sorts={tabs.length > 0 ? tabs.map((tab) => tab.sort) : [sort]}
        tapped={tapped}
        settled={sort}
        propsOf={listOf}
        ref={list}
      />
      <NewsBar news={steady.news} onPress={showLatest} />
      {request && <RequestSheet request={request} visible={sheet === 'request'} onClose={() => setSheet()} />}
      <SideBySide
        quotes={columns.map(factsOf)}
        request={request}
        visible={isOpen && sheet === 'compare'}
        onClose={() => setSheet()}
        onAccept={accept}
      />
    </Screen>
  );
}
