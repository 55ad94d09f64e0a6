import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {getBalance} from '../../../test/fakeServer/Tables';
import {
  renderMemberApp,
  sendEvent,
  setOnline,
} from '../../../test/support/communitySteps';
import {renderApp, renderGuestApp} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';

const getRedeemButton = () =>
  screen.getByRole('button', {name: 'Redeem Socks'});
const getBalanceCard = points =>
  screen.getByLabelText(new RegExp(`^Your balance: ${points} points`));

/** Opens the catalogue with 100 points and socks that cost 50. */
async function openCatalogue(stock = 3) {
  const app = await renderMemberApp();
  app.grantPoints(100);
  const reward = app.tables.addReward({title: 'Socks', cost: 50, stock});
  await app.tap('Rewards');
  return {...app, reward};
}

async function redeemSocks(app) {
  await app.tap('Redeem Socks');
  await app.tap('Redeem');
}

async function redeemWithLostResponse(app) {
  app.server.shouldLoseResponses = true;
  await redeemSocks(app);
  app.server.shouldLoseResponses = false;
  await app.tap('Cancel');
}

test('a guest is asked to sign in, and nothing is requested', async () => {
  const app = await renderGuestApp();
  await app.tap('Rewards');
  expect(screen.getByText('Turn your steps into rewards')).toBeOnTheScreen();
  expect(app.phone.server.requests).toEqual([]);
});

test('a guest earns badges', async () => {
  const app = await renderGuestApp();
  await storeWorkouts(app, [
    {...createSampleWorkout({durationSec: 36_000}), steps: 60_000},
  ]);
  await app.tap('Rewards');
  await app.tap('Badges');
  expect(
    screen.getByLabelText('Bronze, 50,000 steps, earned'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('60,000 of 500,000 steps for silver'),
  ).toBeOnTheScreen();
});

test('cancelling the confirmation spends nothing', async () => {
  const app = await openCatalogue();
  await app.tap('Redeem Socks');
  await app.tap('Cancel');
  expect(getBalance(app.sam)).toBe(100);
});

test('redeeming lowers the balance and the stock', async () => {
  const app = await openCatalogue();
  await redeemSocks(app);
  await app.tap('Done');
  expect(getBalanceCard(50)).toBeOnTheScreen();
  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

test('a reward can be redeemed again, down to a balance of zero', async () => {
  const app = await openCatalogue();
  await redeemSocks(app);
  await app.tap('Done');
  await redeemSocks(app);
  expect(getBalance(app.sam)).toBe(0);
});

test('a retry after a lost response spends once and says so, also after leaving the catalogue', async () => {
  const app = await openCatalogue();
  await redeemWithLostResponse(app);
  await app.tap('Points');
  await app.tap('Catalogue');
  await redeemSocks(app);
  expect(getBalance(app.sam)).toBe(50);
  expect(screen.getByText(/you’ve paid only once/)).toBeOnTheScreen();
});

test('a retry after a lost response and a relaunch spends once', async () => {
  const first = await openCatalogue();
  await redeemWithLostResponse(first);
  screen.unmount();
  const app = await renderApp(first.phone);
  await app.tap('Rewards');
  await redeemSocks(app);
  expect(getBalance(first.sam)).toBe(50);
});

test('a redemption that follows a refusal is not described as a retry', async () => {
  const app = await openCatalogue();
  app.grantPoints(-80);
  await redeemSocks(app);
  app.grantPoints(80);
  await app.tap('Redeem');
  expect(screen.getByText(/^We’ve got your request/)).toBeOnTheScreen();
});

test('the server’s refusal shows in the dialog and corrects the balance', async () => {
  const app = await openCatalogue();
  app.grantPoints(-80);
  await redeemSocks(app);
  expect(screen.getByRole('alert')).toHaveTextContent('Not enough points');
  await app.tap('Cancel');
  expect(getBalanceCard(20)).toBeOnTheScreen();
});

test.each([
  [80, 'It costs 80 points. You’ll have 20 points left.'],
  [150, 'It costs 150 points. You have 100 points.'],
])(
  'an open confirmation follows a change of the cost to %d',
  async (cost, expected) => {
    const app = await openCatalogue();
    await app.tap('Redeem Socks');
    app.reward.cost = cost;
    await sendEvent(app, {type: 'rewardsChanged'});
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a cost that rose unseen is charged only after a second confirmation', async () => {
  const app = await openCatalogue();
  app.reward.cost = 80;
  await redeemSocks(app);
  expect(getBalance(app.sam)).toBe(100);
  await app.tap('Redeem');
  expect(getBalance(app.sam)).toBe(20);
});

test('a reward without stock is disabled and says so', async () => {
  await openCatalogue(0);
  expect(getRedeemButton()).toBeDisabled();
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
});

test('a redemption shows its state and follows the operator’s decision', async () => {
  const app = await openCatalogue();
  await redeemSocks(app);
  await app.tap('See my rewards');
  expect(screen.getByText('Being prepared')).toBeOnTheScreen();

  app.sam.redemptions[0].state = 'rejected';
  await sendEvent(app, {type: 'redemptionsChanged'});
  expect(screen.getByText('Declined, points returned')).toBeOnTheScreen();
});

test('the points history loads page by page', async () => {
  const app = await openCatalogue();
  Array.from({length: 24}, () => app.grantPoints(7));
  await app.tap('Points');
  const countEntries = () =>
    screen.getByLabelText('your points').props.data.length;
  expect(countEntries()).toBe(20);
  await app.tap('Show more');
  expect(countEntries()).toBe(25);
});

test('offline, the cached catalogue is read-only under a banner', async () => {
  const app = await openCatalogue();
  await setOnline(app, false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getBalanceCard(100)).toBeOnTheScreen();
  expect(getRedeemButton()).toBeDisabled();
});
