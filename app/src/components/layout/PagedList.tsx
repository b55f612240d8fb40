import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';

import type {List} from '@jobsite/core/protocol';
import {errorMessage} from 'src/apis';
import ErrorState from 'src/components/states/ErrorState';
import LoadingState from 'src/components/states/LoadingState';

interface Props<Item> {
  query: {
    currentData?: {pages: List<Item>[]};
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A newest-first list that fetches the next page as its end comes into view. */
export default function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactElement {
  const {currentData: data, error, isFetching} = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);

  function footer(): ReactElement | undefined {
    if (error && !isFetching)
      return <ErrorState message={errorMessage(error)} onRetry={query.refetch} />;
    if (!data || query.isFetchingNextPage) return <LoadingState />;
    return items.length === 0 ? empty : undefined;
  }

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={() => query.hasNextPage && !isFetching && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
    />
  );
}
