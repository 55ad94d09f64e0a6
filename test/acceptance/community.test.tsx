import {screen} from '@testing-library/react-native';
import {renderMemberApp} from '../support/communitySteps';

test('10. with 30 points, a reward costing 50 cannot be redeemed and says "Not enough points"', async () => {
  const app = await renderMemberApp();
  app.grantPoints(30);
  app.tables.addReward({title: 'Coffee voucher', cost: 50});

  await app.tap('Rewards');

  expect(screen.getByLabelText(/^Your balance: 30 points/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Redeem Coffee voucher'}),
  ).toBeDisabled();
  expect(screen.getByText('Not enough points')).toBeOnTheScreen();
});

test('11. deleting an own post removes it from the feed', async () => {
  const app = await renderMemberApp();
  app.tables.addPost(app.sam, {text: 'My first walk'});
  await app.tap('Community');
  expect(screen.getByText('My first walk')).toBeOnTheScreen();

  await app.tap('Options for your post');
  await app.tap(/Delete post/);
  await app.tap('Delete');

  expect(screen.queryByText('My first walk')).toBeNull();
  expect(app.tables.posts).toEqual([]);
});
