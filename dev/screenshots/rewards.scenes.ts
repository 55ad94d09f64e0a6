import {test} from '../browser/fixtures';
import {
  POINTS_ENTRIES,
  reconnect,
  REDEMPTIONS,
  REWARDS,
  showAsSignedIn,
  stubResponse,
} from './communityData';
import {addWorkouts, SCENE_TIME, SCENE_WORKOUTS} from './historyData';

test.beforeEach(({phone}) => phone.launchAsGuest({now: SCENE_TIME}));

test('Rewards without content', async ({phone}) => {
  await phone.tap('Rewards');
  await phone.capture('rewards-guest');
  await phone.tap('Badges');
  await phone.capture('badges-guest');
  await stubResponse(phone, '/rewards', {}, 500);
  await showAsSignedIn(phone);
  await phone.tap('Rewards');
  await phone.capture('catalogue-error');
  await stubResponse(phone, '/rewards', {rewards: []});
  await stubResponse(phone, '/points', {balance: 0, entries: []});
  await stubResponse(phone, '/redemptions', {redemptions: []});
  await phone.tap('Retry');
  await phone.capture('catalogue-empty');
  await phone.tap('Points');
  await phone.capture('points-empty');
  await phone.tap('My rewards');
  await phone.capture('redemptions-empty');
});

test('the catalogue', async ({phone}) => {
  await stubResponse(phone, '/rewards', {rewards: REWARDS});
  await stubResponse(phone, '/points', {balance: 1240, entries: []});
  await showAsSignedIn(phone);
  await phone.tap('Rewards');
  await phone.capture('catalogue');
  await phone.tap('Redeem Belt lubricant');
  await stubResponse(
    phone,
    '/redemptions',
    {code: 'out_of_stock', message: 'Out of stock'},
    409,
  );
  await phone.tap('Redeem');
  await phone.capture('redeem-refused');
  await stubResponse(phone, '/redemptions', {
    redemption: REDEMPTIONS[0],
    balance: 440,
  });
  await phone.tap('Redeem');
  await phone.capture('redeem-done');
  await phone.tap('Done');
  await stubResponse(phone, '/points', {balance: 1_234_567, entries: []});
  await reconnect(phone);
  await phone.getText('1,234,567').waitFor();
  await phone.setOnline(false);
  await phone.capture('catalogue-offline');
});

test('badges, points and redemptions', async ({phone}) => {
  await stubResponse(phone, '/points', {
    balance: 1240,
    entries: POINTS_ENTRIES,
  });
  await stubResponse(phone, '/redemptions', {redemptions: REDEMPTIONS});
  await showAsSignedIn(phone);
  await addWorkouts(phone, SCENE_WORKOUTS);
  await phone.tap('Rewards');
  await phone.tap('Badges');
  await phone.capture('badges');
  await phone.tap('Points');
  await phone.capture('points');
  await phone.tap('My rewards');
  await phone.capture('redemptions');
});
