import {useScrollToTop} from '@react-navigation/native';
import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import {toQueryFailure, type QueryError} from '../../api/serverApi';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {useScreenContentStyle} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {PagingFooter, type Paging} from './PagingFooter';
import {StaleDataBanner} from './StaleDataBanner';

interface Props<Item> {
  /** What the list shows, in the user's words: "the feed". */
  subject: string;
  /** Undefined until the server or the cache supplies them. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  error: QueryError | undefined;
  refresh: () => Promise<unknown>;
  paging?: Paging;
  header?: ReactNode;
  emptyState?: ReactElement;
  listRef?: RefObject<FlatList<Item> | null>;
}

/** A virtualised list of server data with pull to refresh, paging and every loading state. */
export function ServerList<Item>({
  subject,
  items,
  getKey,
  renderItem,
  error,
  refresh,
  paging,
  header,
  emptyState,
  listRef,
}: Props<Item>): ReactElement {
  const colors = useColors();
  const isOnline = useAppSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ownRef = useRef<FlatList<Item>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (isOnline && !error && paging?.hasNextPage) {
      paging.fetchNextPage();
    }
  }

  const hasRefreshFailed =
    !!error && !paging?.isFetchNextPageError && !isRefreshing;
  const isStale = items !== undefined && (!isOnline || hasRefreshFailed);
  return (
    <>
      {isStale && (
        <View style={styles.banner}>
          <StaleDataBanner isOnline={isOnline} onRetry={startRefresh} />
        </View>
      )}
      <FlatList
        ref={ref}
        role="list"
        aria-label={subject}
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        contentContainerStyle={useScreenContentStyle()}
        onEndReached={loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={
          items ? (
            emptyState
          ) : (
            <Placeholder
              subject={subject}
              isOnline={isOnline}
              error={isRefreshing ? undefined : error}
              onRetry={startRefresh}
            />
          )
        }
        ListFooterComponent={
          isOnline && paging?.hasNextPage ? (
            <PagingFooter paging={paging} />
          ) : null
        }
      />
    </>
  );
}

interface PlaceholderProps {
  subject: string;
  isOnline: boolean;
  error: QueryError | undefined;
  onRetry: () => void;
}

function Placeholder({
  subject,
  isOnline,
  error,
  onRetry,
}: PlaceholderProps): ReactElement {
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You’re offline"
        message={`Connect to the internet to see ${subject}.`}
      />
    );
  }
  return error ? (
    <ErrorState
      title={`Couldn’t load ${subject}`}
      message={toQueryFailure(error).message}
      onRetry={onRetry}
    />
  ) : (
    <ListSkeleton rowCount={4} />
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  header: {gap: spacing.md},
});
