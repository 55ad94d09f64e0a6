import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {LikeState, NewPost, Post, PostPage} from './generated';
import {zApiError, zLikeState, zPost, zPostPage} from './generated/zod.gen';
import {CURSOR_PAGING, runOnSuccess, serverApi} from './serverApi';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- RTK Query's lifecycle callbacks declare their dispatch with `any`.
type Dispatch = ThunkDispatch<any, any, UnknownAction>;

/** Returns the posts of one page after a change. It must be idempotent. */
type PageEdit = (posts: Post[], pageIndex: number) => Post[];

export const feedApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listPosts: build.infiniteQuery<PostPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({pageParam}) => ({url: '/posts', params: {cursor: pageParam}}),
      responseSchema: zPostPage,
      providesTags: ['Feed'],
    }),
    /** The first page, read apart from the feed so that new posts never move it. */
    listLatestPosts: build.query<PostPage, void>({
      query: () => ({url: '/posts'}),
      responseSchema: zPostPage,
      providesTags: ['LatestPosts'],
      onQueryStarted: (_arg, {dispatch, queryFulfilled}) =>
        runOnSuccess(queryFulfilled, latest =>
          editPages(dispatch, posts => reconcilePosts(posts, latest)),
        ),
    }),
    createPost: build.mutation<Post, NewPost>({
      query: data => ({method: 'POST', url: '/posts', data}),
      responseSchema: zPost,
      onQueryStarted: (_arg, {dispatch, queryFulfilled}) =>
        runOnSuccess(queryFulfilled, created =>
          editFeed(dispatch, (posts, pageIndex) => [
            ...(pageIndex === 0 ? [created] : []),
            ...posts.filter(post => post.id !== created.id),
          ]),
        ),
    }),
    deletePost: build.mutation<unknown, string>({
      query: id => ({method: 'DELETE', url: `/posts/${id}`}),
      onQueryStarted: (id, {dispatch, queryFulfilled}) =>
        runOnSuccess(queryFulfilled, () =>
          removePosts(dispatch, post => post.id === id),
        ),
    }),
    reportPost: build.mutation<unknown, string>({
      query: id => ({method: 'POST', url: `/posts/${id}/report`}),
      onQueryStarted: (id, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          () => removePosts(dispatch, post => post.id === id),
          ({error}) => removePostIfNotFound(dispatch, id, error),
        ),
    }),
    setLike: build.mutation<LikeState, {id: string; isLiked: boolean}>({
      query: ({id, isLiked}) => ({
        method: isLiked ? 'POST' : 'DELETE',
        url: `/posts/${id}/like`,
      }),
      responseSchema: zLikeState,
      onQueryStarted: ({id}, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          ({data: likes}) =>
            editFeed(dispatch, posts =>
              posts.map(post => (post.id === id ? {...post, ...likes} : post)),
            ),
          ({error}) => removePostIfNotFound(dispatch, id, error),
        ),
    }),
  }),
});

/** Updates `posts` from the newest page, and drops those that it omits within its time range. */
function reconcilePosts(posts: Post[], latest: PostPage): Post[] {
  const postsById = new Map(latest.posts.map(post => [post.id, post]));
  const oldest = latest.nextCursor ? latest.posts.at(-1) : undefined;
  const rangeStartMs = oldest ? Date.parse(oldest.createdAt) : 0;
  return posts
    .filter(
      ({id, createdAt}) =>
        postsById.has(id) || Date.parse(createdAt) <= rangeStartMs,
    )
    .map(post => postsById.get(post.id) ?? post);
}

function editPages(dispatch: Dispatch, edit: PageEdit): void {
  dispatch(
    feedApi.util.updateQueryData('listPosts', undefined, ({pages}) => {
      pages.forEach((page, index) => (page.posts = edit(page.posts, index)));
    }),
  );
}

/** Edits both caches now, and again after requests in flight, which return older data. */
function editFeed(dispatch: Dispatch, edit: PageEdit): void {
  const {util} = feedApi;
  function applyEdit(): void {
    editPages(dispatch, edit);
    dispatch(
      util.updateQueryData('listLatestPosts', undefined, page => {
        page.posts = edit(page.posts, 0);
      }),
    );
  }
  applyEdit();
  void dispatch(util.getRunningQueryThunk('listPosts', undefined))?.then(
    applyEdit,
  );
  void dispatch(util.getRunningQueryThunk('listLatestPosts', undefined))?.then(
    applyEdit,
  );
}

export function removePosts(
  dispatch: Dispatch,
  shouldRemove: (post: Post) => boolean,
): void {
  editFeed(dispatch, posts => posts.filter(post => !shouldRemove(post)));
}

function removePostIfNotFound(
  dispatch: Dispatch,
  id: string,
  error: unknown,
): void {
  if (zApiError.safeParse(error).data?.code === 'not_found') {
    removePosts(dispatch, post => post.id === id);
  }
}

export const {
  useListPostsInfiniteQuery,
  useListLatestPostsQuery,
  useDeletePostMutation,
  useReportPostMutation,
  useSetLikeMutation,
} = feedApi;
