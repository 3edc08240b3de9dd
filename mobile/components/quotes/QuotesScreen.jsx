import { QUOTE_SORTS, sortQuotes } from '@greenstoop/core/quote-comparison.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useSteadyQuotes } from '../../hooks/quotes/useSteadyQuotes';
import { quotesOnRequest } from '../../services/api/comparison';
import { haptics } from '../../services/haptics';
import { toast } from '../../services/toast';
import { Header, IconButton, PagedList, Screen } from '../ui';
import { CompareTray, ListIntro, NewsBar } from './QuoteBars';
import { QuoteCard } from './QuoteCard';
import { RequestSheet } from './RequestDetails';
import { ClosedNotice, NextStep, NoQuotes } from './RequestStates';
import { SideBySide } from './SideBySide';
import { chooseSort, SortedLists, useSorting } from './SortedLists';
import { SortTabs } from './SortTabs';

const MOST_SIDE_BY_SIDE = 3;

const accept = ({ id, version }) => router.push(`/checkout/${id}?version=${version}`);
const acceptedFirst = (a, b) => (b.status === 'accepted') - (a.status === 'accepted');

function usePicks(quotes) {
  const [ids, setIds] = useState([]);
  return {
    picked: quotes.filter((quote) => ids.includes(quote.id) && !quote.isLapsed).slice(0, MOST_SIDE_BY_SIDE),
    toggle: useCallback((id) => {
      haptics.select();
      setIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
    }, []),
    clear: () => setIds([]),
  };
}

export default function QuotesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRecord(quotesOnRequest(useLocalSearchParams().id));
  const { quotes, news, hold, catchUp } = useSteadyQuotes(query);
  const { picked, toggle, clear } = usePicks(quotes);
  const sorting = useSorting();
  const [sheet, setSheet] = useState();
  const list = useRef(null);

  const request = query.data?.request;
  const isOpen = request?.status === 'open';
  const orders = useMemo(
    () => QUOTE_SORTS.map((sort) => sortQuotes(quotes, sort).sort(acceptedFirst)),
    [quotes],
  );
  const onOffer = quotes.filter((quote) => !quote.isLapsed).length;
  const canSort = isOpen && onOffer > 1;

  const refuseFourth = useCallback(() => toast.info(t('quotes.compare.full')), [t]);
  function showLatest() {
    catchUp();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }
  function sortBy(chosen) {
    haptics.select();
    if (chosen === sorting.get().sort) return showLatest();
    chooseSort(sorting, chosen);
    if (quotes !== query.data.items) catchUp();
  }

  function renderQuote(quote) {
    const isPicked = picked.includes(quote);
    return (
      <QuoteCard
        quote={quote}
        isAlone={onOffer === 1}
        isPicked={isPicked}
        stale={news.stale.get(quote.id)}
        onPick={isPicked || picked.length < MOST_SIDE_BY_SIDE ? toggle : refuseFourth}
        onAccept={accept}
      />
    );
  }

  const header = (
    <Header
      title={request ? format.category(request.category) : t('quotes.title')}
      subtitle={request && format.window(request.windowStart, request.windowEnd)}
      actions={
        request && (
          <IconButton
            icon="text-box-outline"
            variant="glass"
            label={t('quotes.request.title')}
            onPress={() => setSheet('request')}
          />
        )
      }
    >
      {canSort && <SortTabs orders={orders} sorting={sorting} onChange={sortBy} />}
    </Header>
  );
  const footer = isOpen
    ? picked.length > 0 && (
        <CompareTray count={picked.length} onOpen={() => setSheet('compare')} onClear={clear} />
      )
    : request && <NextStep request={request} />;
  const intro = isOpen
    ? quotes.length > 0 && <ListIntro count={onOffer} />
    : request && <ClosedNotice request={request} />;
  const listOf = (items) => (
    <PagedList
      ref={list}
      query={{ ...query, refetch: () => query.refetch().then(catchUp) }}
      items={items}
      renderItem={renderQuote}
      header={intro}
      {...(request && { ListEmptyComponent: <NoQuotes request={request} /> })}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      onTouchStart={hold}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <SortedLists sorting={sorting} lists={orders.map(listOf)} drawsAhead={canSort} />
      <NewsBar news={news} onPress={showLatest} />
      {request && <RequestSheet request={request} visible={sheet === 'request'} onClose={() => setSheet()} />}
      <SideBySide
        quotes={picked}
        stale={news.stale}
        visible={isOpen && sheet === 'compare'}
        onClose={() => setSheet()}
        onAccept={accept}
      />
    </Screen>
  );
}
