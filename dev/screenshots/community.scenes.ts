import {addPhoto} from '../browser/communitySteps';
import {test} from '../browser/fixtures';
import {
  LEADERBOARD,
  LONG_NAME,
  POSTS,
  reconnect,
  showAsSignedIn,
  stallResponse,
  stubResponse,
} from './communityData';
import {overrideProfile, SCENE_TIME} from './historyData';

test.beforeEach(({phone}) => phone.launchAsGuest({now: SCENE_TIME}));

test('Community without content', async ({phone}) => {
  await phone.tap('Community');
  await phone.capture('community-guest');
  await stallResponse(phone, '/leaderboard');
  await stubResponse(phone, '/posts', {}, 500);
  await showAsSignedIn(phone);
  await phone.tap('Community');
  await phone.capture('feed-error');
  await stubResponse(phone, '/posts', {posts: []});
  await phone.tap('Retry');
  await phone.capture('feed-empty');
  await phone.tap('Leaderboard');
  await phone.capture('leaderboard-loading');
  await phone.setOnline(false);
  await phone.capture('leaderboard-offline');
});

test('the feed', async ({phone}) => {
  await stubResponse(phone, '/posts', {posts: POSTS.slice(1)});
  await showAsSignedIn(phone);
  await phone.tap('Community');
  await phone.getText(LONG_NAME).waitFor();
  await stubResponse(phone, '/posts', {posts: POSTS});
  await phone.page.evaluate(() =>
    window.preview.runtime.store.dispatch({
      type: 'serverApi/invalidateTags',
      payload: ['LatestPosts'],
    }),
  );
  await phone.capture('feed-new-posts');
  await phone.tap('New posts');
  await phone.capture('feed');
  await phone.tap('Open Priya’s photo');
  await phone.capture('post-photo');
  await phone.tap('Back');
  await phone.tap(`Options for ${LONG_NAME}’s post`);
  await phone.capture('post-options');
  await phone.tap(/Report post/);
  await phone.capture('post-report');
  await phone.tap('Cancel');
  await phone.setOnline(false);
  await phone.capture('feed-offline');
  await stubResponse(phone, '/posts', {}, 500);
  await phone.setOnline(true);
  await phone.capture('feed-stale');
});

test('the leaderboard', async ({phone}) => {
  await stubResponse(phone, '/leaderboard', {...LEADERBOARD, entries: []});
  await showAsSignedIn(phone);
  await phone.tap('Community');
  await phone.tap('Leaderboard');
  await phone.capture('leaderboard-empty');
  await phone.tap('Join the leaderboard');
  await phone.capture('leaderboard-join');
  await phone.tap('Cancel');
  await stubResponse(phone, '/leaderboard', LEADERBOARD);
  await overrideProfile(phone, {displayName: 'Sam', leaderboardOptIn: true});
  await reconnect(phone);
  await phone.capture('leaderboard');
});

test('New post', async ({phone}) => {
  await showAsSignedIn(phone);
  await phone.tap('Community');
  await phone.tap('New post');
  await phone.capture('new-post-empty');
  await phone.fill('Your post', 'One more step. '.repeat(35));
  await phone.tap('Post');
  await phone.capture('new-post-too-long');
  await phone.fill('Your post', 'The real hills felt easy this morning.');
  await addPhoto(phone);
  await phone.tap('Post');
  await phone.capture('new-post-rules');
  await phone.tap('Cancel');
  await overrideProfile(phone, {
    displayName: 'Sam',
    communityRulesAccepted: true,
  });
  await stubResponse(phone, '/media', {}, 503);
  await phone.tap('Post');
  await phone.capture('new-post-failed');
  await stallResponse(phone, '/media');
  await phone.tap('Post');
  await phone.capture('new-post-uploading');
  await phone.tap('Back');
  await phone.capture('new-post-discard');
});

test('Blocked people', async ({phone}) => {
  const users = ['Marco', LONG_NAME].map(displayName => ({
    id: displayName,
    displayName,
  }));
  await stubResponse(phone, '/blocks', {users});
  await showAsSignedIn(phone);
  await phone.tap(/^Profile/);
  await phone.tap(/Blocked people/);
  await phone.capture('blocked');
  await stubResponse(phone, '/blocks', {users: []});
  await reconnect(phone);
  await phone.capture('blocked-empty');
});
