import {fireEvent, screen} from '@testing-library/react-native';
import {
  renderMemberApp,
  sendEvent,
  setOnline,
} from '../../../test/support/communitySteps';
import {renderGuestApp} from '../../../test/support/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../api/createHttpClient';

const getList = () => screen.getByLabelText('the feed');
const getButton = name => screen.getByRole('button', {name});
const listTexts = () => getList().props.data.map(post => post.text);
const pullToRefresh = app =>
  app.run(() => getList().props.refreshControl.props.onRefresh());
const scrollToEnd = app => app.run(() => fireEvent(getList(), 'endReached'));

/** Opens a feed of Priya's posts, "Post 1" being the oldest. */
async function openFeed(postCount = 1) {
  const app = await renderMemberApp();
  for (let number = 1; number <= postCount; number++) {
    app.tables.addPost(app.priya, {text: `Post ${number}`});
  }
  await app.tap('Community');
  await app.advance(1000);
  return {...app, post: app.tables.posts[0]};
}

test('a guest is asked to sign in, and nothing is requested', async () => {
  const app = await renderGuestApp();
  await app.tap('Community');
  expect(screen.getByText('Walk with others')).toBeOnTheScreen();
  expect(app.phone.server.requests).toEqual([]);
});

test('the next page neither repeats nor skips a post when one is added meanwhile', async () => {
  const app = await openFeed(22);
  app.tables.addPost(app.priya, {text: 'Newer'});
  await scrollToEnd(app);
  expect(listTexts().slice(18)).toEqual([
    'Post 4',
    'Post 3',
    'Post 2',
    'Post 1',
  ]);
});

test('a page that fails to load can be retried', async () => {
  const app = await openFeed(21);
  app.server.refusal = {status: 500};
  await scrollToEnd(app);
  app.server.refusal = null;
  await app.tap('Retry');
  expect(listTexts()).toHaveLength(21);
});

test('pulling down loads newer posts', async () => {
  const app = await openFeed();
  app.tables.addPost(app.priya, {text: 'Newer'});
  await pullToRefresh(app);
  expect(listTexts()).toEqual(['Newer', 'Post 1']);
});

test('a like shows before the server answers, and stays', async () => {
  const app = await openFeed();
  app.server.delayMs = 3000;
  await app.tap('Like, 0 likes');
  expect(getButton('Unlike, 1 like')).toBeOnTheScreen();
  await app.advance(3000);
  expect(getButton('Unlike, 1 like')).toBeOnTheScreen();
});

test('a failed like rolls back and says so', async () => {
  const app = await openFeed();
  app.server.refusal = {status: 500};
  await app.tap('Like, 0 likes');
  expect(getButton('Like, 0 likes')).toBeOnTheScreen();
  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
});

test('the last of several quick taps decides the like', async () => {
  const app = await openFeed();
  app.server.delayMs = 3000;
  await app.tap('Like, 0 likes');
  app.server.delayMs = 0;
  await app.tap('Unlike, 1 like');
  await app.advance(3000);
  expect(getButton('Like, 0 likes')).toBeOnTheScreen();
  expect(app.post.likerIds.size).toBe(0);
});

test('a like survives a page that was loading at the time', async () => {
  const app = await openFeed(21);
  app.server.delayMs = 3000;
  await scrollToEnd(app);
  app.server.delayMs = 0;
  await app.tap('Like, 0 likes');
  await app.advance(3000);
  expect(getButton('Unlike, 1 like')).toBeOnTheScreen();
});

test('a reported post leaves the feed and is not offered as new', async () => {
  const app = await openFeed();
  await app.tap('Options for Priya’s post');
  await app.tap(/Report post/);
  await app.tap('Report');
  expect(listTexts()).toEqual([]);
  expect([...app.post.reporterIds]).toEqual([app.sam.user.id]);
  expect(screen.queryByText('New posts')).toBeNull();
});

test('a failed report keeps the post and shows the cause', async () => {
  const app = await openFeed();
  await app.tap('Options for Priya’s post');
  await app.tap(/Report post/);
  app.server.refusal = {
    status: 429,
    body: {code: 'rate_limited', message: 'Too many reports.'},
  };
  await app.tap('Report');
  expect(screen.getByText('Too many reports.')).toBeOnTheScreen();
  await app.tap('Cancel');
  expect(listTexts()).toEqual(['Post 1']);
});

test('blocking hides every post of the author until they are unblocked', async () => {
  const app = await openFeed(2);
  await app.tap('Options for Priya’s post');
  await app.tap(/Block Priya/);
  await app.tap('Block');
  expect(listTexts()).toEqual([]);

  await app.tap('Home');
  await app.tap(/^Profile/);
  await app.tap(/Blocked people/);
  await app.tap('Unblock Priya');
  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();

  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Community');
  expect(listTexts()).toEqual(['Post 2', 'Post 1']);
});

test('a live post waits behind "New posts" instead of moving the feed', async () => {
  const app = await openFeed();
  const {id} = app.tables.addPost(app.priya, {text: 'Newer'});
  await sendEvent(app, {type: 'postCreated', postId: id});
  expect(listTexts()).toEqual(['Post 1']);

  await app.tap('New posts');
  expect(listTexts()).toEqual(['Newer', 'Post 1']);
  expect(screen.queryByText('New posts')).toBeNull();
});

test('a live like updates the count', async () => {
  const app = await openFeed();
  app.post.likerIds.add(app.priya.user.id);
  await sendEvent(app, {type: 'postChanged', postId: app.post.id});
  expect(getButton('Like, 1 like')).toBeOnTheScreen();
});

test('a live removal takes the post out of the feed', async () => {
  const app = await openFeed(2);
  await sendEvent(app, {type: 'postRemoved', postId: app.post.id});
  expect(listTexts()).toEqual(['Post 1']);
});

test('a post that was removed while the socket was closed leaves the feed', async () => {
  const app = await openFeed(2);
  app.tables.posts.shift();
  await sendEvent(app, {type: 'ready'});
  expect(listTexts()).toEqual(['Post 1']);
});

test('posts that newer ones push out of the newest page stay in the feed', async () => {
  const app = await openFeed(20);
  const {id} = app.tables.addPost(app.priya, {text: 'Newer'});
  await sendEvent(app, {type: 'postCreated', postId: id});
  expect(listTexts()).toHaveLength(20);
});

test('liking a post that no longer exists removes it', async () => {
  const app = await openFeed();
  app.tables.posts = [];
  await app.tap('Like, 0 likes');
  expect(listTexts()).toEqual([]);
});

test('reporting a post that no longer exists removes it', async () => {
  const app = await openFeed();
  app.tables.posts = [];
  await app.tap('Options for Priya’s post');
  await app.tap(/Report post/);
  await app.tap('Report');
  await app.tap('Cancel');
  expect(listTexts()).toEqual([]);
});

test('a live post causes no request until the user returns to the feed', async () => {
  const app = await openFeed();
  await app.tap('Home');
  const expected = app.server.listRequests('GET /posts').length;
  const {id} = app.tables.addPost(app.priya, {text: 'Newer'});
  await sendEvent(app, {type: 'postCreated', postId: id});
  expect(app.server.listRequests('GET /posts')).toHaveLength(expected);

  await app.tap('Community');
  expect(getButton('New posts')).toBeOnTheScreen();
});

test('a run of blank lines shows as one', async () => {
  const app = await openFeed(0);
  app.tables.addPost(app.priya, {text: `Top${'\n '.repeat(200)}\nBottom`});
  await pullToRefresh(app);
  expect(screen.getByText(/^Top/).props.children).toBe('Top\n\nBottom');
});

test('offline, the cached feed is read-only under a banner', async () => {
  const app = await openFeed();
  await setOnline(app, false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(listTexts()).toEqual(['Post 1']);
  expect(getButton('Like, 0 likes')).toBeDisabled();
  expect(getButton('Options for Priya’s post')).toBeDisabled();
  expect(getButton('New post')).toBeDisabled();
});

test('reconnecting refreshes the feed', async () => {
  const app = await openFeed();
  await setOnline(app, false);
  app.tables.addPost(app.priya, {text: 'Newer'});
  await setOnline(app, true);
  expect(listTexts()).toEqual(['Newer', 'Post 1']);
});

test('a slow server leaves the cached feed under a banner', async () => {
  const app = await openFeed();
  app.server.delayMs = REQUEST_TIMEOUT_MS;
  await pullToRefresh(app);
  await app.advance(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('Couldn’t refresh this')).toBeOnTheScreen();
  expect(listTexts()).toEqual(['Post 1']);
});

test('a first load that fails can be retried', async () => {
  const app = await renderMemberApp();
  app.server.refusal = {status: 500};
  await app.tap('Community');
  app.server.refusal = null;
  await app.tap('Retry');
  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});
