import type {LikeState, Post, PostPage} from '../../src/api/generated';
import {zNewPost} from '../../src/api/generated/zod.gen';
import {
  PAGE_SIZE,
  parseBody,
  Refusal,
  type Route,
  type RouteRequest,
} from './route';
import {getPublicName, type Account, type PostRow} from './Tables';

const HIDING_REPORT_COUNT = 3;

function isHidden(row: PostRow): boolean {
  return row.reporterIds.size >= HIDING_REPORT_COUNT;
}

function isVisible(row: PostRow, reader: Account): boolean {
  return (
    row.author === reader ||
    !(
      isHidden(row) ||
      row.reporterIds.has(reader.user.id) ||
      reader.blockedUserIds.has(row.author.user.id)
    )
  );
}

function getLikeState({likerIds}: PostRow, {user}: Account): LikeState {
  return {likeCount: likerIds.size, likedByMe: likerIds.has(user.id)};
}

function toPost(row: PostRow, reader: Account): Post {
  const {id, text, imageUrl, createdAt, author} = row;
  return {
    id,
    text,
    imageUrl,
    createdAt,
    authorId: author.user.id,
    authorName: getPublicName(author),
    authorAvatarUrl: author.user.avatarUrl,
    reported: isHidden(row),
    ...getLikeState(row, reader),
  };
}

function requirePost({tables, id}: RouteRequest): PostRow {
  const row = tables.posts.find(post => post.id === id);
  if (!row) {
    throw new Refusal(404, {
      code: 'not_found',
      message: 'This post is no longer available.',
    });
  }
  return row;
}

export const postRoutes: Route[] = [
  {
    method: 'GET',
    path: '/posts',
    handle({tables, query}, account): PostPage {
      const cursor = Number(query.cursor ?? Infinity);
      const rows = tables.posts.filter(
        row => row.sequenceNumber < cursor && isVisible(row, account),
      );
      const page = rows.slice(0, PAGE_SIZE);
      return {
        posts: page.map(row => toPost(row, account)),
        nextCursor:
          rows.length > PAGE_SIZE
            ? String(page.at(-1)?.sequenceNumber)
            : undefined,
      };
    },
  },
  {
    method: 'POST',
    path: '/posts',
    status: 201,
    handle({tables, body}, account): Post {
      const post = parseBody(zNewPost, body);
      const existing = tables.posts.find(({id}) => id === post.id);
      if (existing) {
        return toPost(existing, account);
      }
      if (!account.user.communityRulesAccepted) {
        throw new Refusal(403, {
          code: 'rules_not_accepted',
          message: 'Accept the community rules first.',
        });
      }
      if (post.imageUrl && !account.unusedMediaUrls.delete(post.imageUrl)) {
        throw new Refusal(400, {
          code: 'invalid_request',
          message: 'imageUrl is not an unused upload',
          field: 'imageUrl',
        });
      }
      return toPost(tables.addPost(account, post), account);
    },
  },
  {
    method: 'DELETE',
    path: '/posts/:id',
    handle({tables, id}, account) {
      tables.posts = tables.posts.filter(
        row => row.id !== id || row.author !== account,
      );
    },
  },
  {
    method: 'POST',
    path: '/posts/:id/like',
    handle(request, account): LikeState {
      const row = requirePost(request);
      row.likerIds.add(account.user.id);
      return getLikeState(row, account);
    },
  },
  {
    method: 'DELETE',
    path: '/posts/:id/like',
    handle(request, account): LikeState {
      const row = requirePost(request);
      row.likerIds.delete(account.user.id);
      return getLikeState(row, account);
    },
  },
  {
    method: 'POST',
    path: '/posts/:id/report',
    handle(request, {user}) {
      requirePost(request).reporterIds.add(user.id);
    },
  },
];
