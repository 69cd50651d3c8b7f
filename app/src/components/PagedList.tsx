import type { Page } from '@frostlane/core';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useOnline } from '../features/connection';
import { t } from '../i18n';
import { Loadable, type Query } from './Loadable';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** Leaves room at the end for a floating button. */
  underButton?: boolean;
  /** Leaves room at the start, which a header would bring itself. */
  underTabs?: boolean;
}

/** A list from an infinite query, with pull to refresh. It goes in a `fill` screen. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  underButton,
  underTabs,
}: Props<Item>): ReactNode {
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => query.currentData?.pages.flatMap((page) => page.items), [query.currentData]);
  const [wantsMore, setWantsMore] = useState(false);
  const online = useOnline();
  // Under a header, a full-page failure would have its Retry out of sight.
  const failure = (items ? online : Boolean(header)) && !query.isFetching && query.error?.message;

  // The cache ignores a call for the next page while it refreshes the others, so the wish has to wait.
  useEffect(() => {
    if (!wantsMore || query.isFetching) return;
    setWantsMore(false);
    if (query.hasNextPage) query.fetchNextPage();
  }, [wantsMore, query]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  const failed = (retry: () => unknown): ReactElement | null =>
    failure ? (
      <Notice tone="danger" title={failure} action={{ label: t('common.retry'), onPress: retry }} />
    ) : null;
  const above = query.isFetchNextPageError ? null : failed(refresh);
  const below = query.isFetchNextPageError ? failed(query.fetchNextPage) : null;
  const top = (
    <>
      {header}
      {above}
    </>
  );

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow gap-3 px-edge ${underTabs ? 'pt-4' : 'pt-1'} ${underButton ? 'pb-24' : 'pb-4'}`}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={() => setWantsMore(query.hasNextPage)}
      ListHeaderComponent={header || above ? top : null}
      ListHeaderComponentStyle={{ gap: 12 }}
      ListEmptyComponent={above && !items ? null : <Loadable query={query}>{() => empty}</Loadable>}
      ListFooterComponent={wantsMore || query.isFetchingNextPage ? <Spinner color="muted" /> : below}
    />
  );
}
