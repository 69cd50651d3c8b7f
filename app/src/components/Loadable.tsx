import { roadClosed } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../i18n';
import { Art } from './Art';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** The part of a query hook's result that says how it is doing. */
export interface Query<Data> {
  currentData?: Data;
  error?: { message?: string };
  isFetching: boolean;
  refetch(): unknown;
}

function Skeleton(): ReactNode {
  return (
    <View className="gap-3 overflow-hidden">
      {[0, 1, 2].map((row) => (
        <Card key={row} aria-hidden className="gap-3">
          <View className="h-3 w-2/5 rounded-full bg-tile" />
          <View className="h-4 w-4/5 rounded-full bg-line" />
          <View className="h-4 w-3/5 rounded-full bg-line" />
        </Card>
      ))}
      <Spinner color="muted" />
    </View>
  );
}

interface Props<Data> {
  query: Query<Data>;
  /** Set inside a `fill` screen, which has no margins of its own. */
  fill?: boolean;
  children(data: Data): ReactNode;
}

/** Draws cached data at once. With none, it shows a skeleton, or the failure with Retry. */
export function Loadable<Data>({ query, fill, children }: Props<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  const waiting =
    query.error && !query.isFetching ? (
      <EmptyState
        art={<Art svg={roadClosed} width={160} />}
        title={t('common.cannotLoad')}
        body={query.error.message ?? t('common.unreachable')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    ) : (
      <Skeleton />
    );
  return fill ? (
    <ScrollView contentContainerClassName="grow px-edge pb-4 pt-1">{waiting}</ScrollView>
  ) : (
    waiting
  );
}
