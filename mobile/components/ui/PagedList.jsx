import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { BottomClearance, usePullToRefresh } from './Screen';
import { SkeletonCards } from './Skeleton';
import { EmptyState, Loaded } from './States';

function NextPage({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonCards count={1} />;
  return <Button title={t('common.showMore')} variant="plain" needsNetwork onPress={query.fetchNextPage} />;
}

// Goes in a `<Screen scroll={false}>`. `empty` is an EmptyState's props; `items` replaces the query's own.
export function PagedList({
  query,
  items = query.items,
  renderItem,
  empty,
  header,
  footer,
  gap = 'md',
  ...props
}) {
  const paddingBottom = use(BottomClearance);
  const canLoadMore = query.hasNextPage && !query.isFetchNextPageError;

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={<Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>}
      ListFooterComponent={
        query.hasNextPage ? <NextPage query={query} /> : footer ? <Column>{footer}</Column> : null
      }
      onEndReached={() => canLoadMore && query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // Small batches, because a tap waits for the one that is being drawn.
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { gap: space[gap], paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
