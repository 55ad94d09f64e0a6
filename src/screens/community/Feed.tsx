import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type FlatList} from 'react-native';
import {
  useListLatestPostsQuery,
  useListPostsInfiniteQuery,
} from '../../api/feedApi';
import type {Post} from '../../api/generated';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {hasUnseenPosts} from '../../domain/post';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {shadows, spacing} from '../../theme/tokens';
import {ServerList} from '../serverData/ServerList';
import {PostCard} from './PostCard';
import {PostOptionsDialog} from './PostOptionsDialog';
import {useMinuteClock} from './useMinuteClock';

export function Feed({userId}: {userId: string}): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const nowMs = useMinuteClock();
  const feed = useListPostsInfiniteQuery();
  // Every like by any user invalidates this query, and a tab stays mounted.
  const latest = useListLatestPostsQuery(undefined, {skip: !useIsFocused()});
  const [selectedPost, setSelectedPost] = useState<Post>();
  const listRef = useRef<FlatList<Post>>(null);
  const posts = feed.data?.pages.flatMap(page => page.posts);

  // Brings the user's own new post into view.
  const ownFirstPostId = posts?.[0]?.authorId === userId && posts[0].id;
  useEffect(() => {
    if (ownFirstPostId) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [ownFirstPostId]);

  function refresh(): Promise<unknown> {
    return Promise.all([
      feed.refetch({refetchCachedPages: false}),
      latest.refetch(),
    ]);
  }

  function showNewPosts(): void {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    void refresh();
  }

  const hasNewPosts =
    isOnline &&
    posts &&
    latest.data &&
    hasUnseenPosts(posts, latest.data.posts);
  return (
    <View style={styles.fill}>
      <ServerList
        listRef={listRef}
        subject="the feed"
        items={posts}
        getKey={post => post.id}
        renderItem={({item}) => (
          <PostCard
            post={item}
            isOwn={item.authorId === userId}
            isReadOnly={!isOnline}
            nowMs={nowMs}
            onOpenOptions={setSelectedPost}
          />
        )}
        error={feed.error}
        refresh={refresh}
        paging={feed}
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title="No posts yet"
            message="Be the first. Tap New post and tell everyone how your walking is going."
          />
        }
      />
      {hasNewPosts && (
        <Button
          label="New posts"
          icon="arrow-up"
          size="pill"
          isLoading={feed.isFetching}
          onPress={showNewPosts}
          style={styles.newPosts}
        />
      )}
      {selectedPost && (
        <PostOptionsDialog
          post={selectedPost}
          isOwn={selectedPost.authorId === userId}
          onClose={() => setSelectedPost(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  newPosts: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
});
