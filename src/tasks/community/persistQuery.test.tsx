import {screen} from '@testing-library/react-native';
import {PRIYA, SAM} from '../../../test/support/AccountPhone';
import {
  relaunchOffline,
  renderMemberApp,
  setOnline,
} from '../../../test/support/communitySteps';
import {serverApi} from '../../api/serverApi';

async function listCacheKeys(app) {
  return (await app.phone.storage.getAllKeys()).filter(key =>
    key.includes('/cache/'),
  );
}

/** Opens every cached query once. */
async function fillCache() {
  const app = await renderMemberApp();
  app.grantPoints(30);
  app.tables.addPost(app.priya, {text: 'Hello'});
  app.tables.addReward({title: 'Socks', cost: 50});
  for (const name of ['Community', 'Leaderboard', 'Rewards', 'My rewards']) {
    await app.tap(name);
  }
  return app;
}

describe('after an offline relaunch', () => {
  test.each([
    ['the feed', ['Community'], 'Hello'],
    ['the leaderboard', ['Community', 'Leaderboard'], '14 – 20 June'],
    ['the catalogue', ['Rewards'], 'Socks'],
    ['the redemption list', ['Rewards', 'My rewards'], 'Nothing redeemed yet'],
  ])('%s shows from the cache', async (_title, controlNames, expected) => {
    const app = await relaunchOffline(await fillCache());
    for (const name of controlNames) {
      await app.tap(name);
    }
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('an invalidation keeps restored data that no screen has shown yet', async () => {
  const app = await relaunchOffline(await fillCache());
  await app.run(() =>
    app.store.dispatch(serverApi.util.invalidateTags(['Points'])),
  );
  await app.tap('Rewards');
  expect(screen.getByLabelText(/^Your balance: 30 points/)).toBeOnTheScreen();
});

test('only the first page of the feed is stored', async () => {
  const app = await renderMemberApp();
  Array.from({length: 25}, () =>
    app.tables.addPost(app.priya, {text: 'Hello'}),
  );
  await app.tap('Community');
  await app.tap('Show more');
  await (await relaunchOffline(app)).tap('Community');
  expect(screen.getByLabelText('the feed').props.data).toHaveLength(20);
});

test('an unreadable cache is ignored', async () => {
  const first = await fillCache();
  await first.phone.storage.setMany({
    [`user/${first.sam.user.id}/cache/feed`]: '{"posts":1}',
  });
  await (await relaunchOffline(first)).tap('Community');
  expect(
    screen.getByText('Connect to the internet to see the feed.'),
  ).toBeOnTheScreen();
});

test.each([
  ['sign-out', account => account.signOut()],
  ['account deletion', account => account.deleteAccount(SAM.password)],
])('%s removes the stored cache', async (_name, leave) => {
  const app = await fillCache();
  expect(await listCacheKeys(app)).toHaveLength(5);
  await app.run(() => leave(app.tasks.account));
  expect(await listCacheKeys(app)).toEqual([]);
});

test('the next user sees nothing of the cache', async () => {
  const app = await fillCache();
  await app.run(() => app.tasks.account.signOut());
  await app.run(() => app.tasks.account.signIn(PRIYA));
  await setOnline(app, false);
  await app.tap('Rewards');
  expect(screen.getByLabelText(/^Your balance: not loaded/)).toBeOnTheScreen();
});
