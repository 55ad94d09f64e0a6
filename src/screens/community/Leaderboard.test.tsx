import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {storeWorkout} from '../../../test/fakeServer/workoutRoutes';
import {renderMemberApp} from '../../../test/support/communitySteps';

/** Sam has 1,000 steps this week, behind three other users. */
async function openLeaderboard(leaderboardOptIn) {
  const app = await renderMemberApp({leaderboardOptIn});
  const others = ['Lena', 'Marco', 'Omar'].map(displayName =>
    app.tables.addAccount(
      {email: displayName, password: ''},
      {displayName, leaderboardOptIn: true},
    ),
  );
  [app.sam, ...others].forEach((account, index) =>
    storeWorkout(app.tables, account, {
      ...createSampleWorkout(),
      steps: 1000 * (index + 1),
    }),
  );
  await app.tap('Community');
  await app.tap('Leaderboard');
  return app;
}

test('a user is listed only after joining', async () => {
  const app = await openLeaderboard(false);
  expect(
    screen.getByLabelText('Number 1, Omar, 4,000 steps'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Number 4/)).toBeNull();

  await app.tap('Join the leaderboard');
  await app.tap('Join');
  expect(screen.getByLabelText('Number 4, you, 1,000 steps')).toBeOnTheScreen();
});

test('leaving removes the user from the list', async () => {
  const app = await openLeaderboard(true);
  await app.tap('Leave the leaderboard');
  expect(screen.queryByLabelText(/^Number 4/)).toBeNull();
  expect(screen.getByText('Only you can see this')).toBeOnTheScreen();
});

test('a failed attempt to leave still shows the user as listed', async () => {
  const app = await openLeaderboard(true);
  app.server.refusal = {status: 500};
  await app.tap('Leave the leaderboard');
  expect(screen.getByText('You’re number 4')).toBeOnTheScreen();
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a new week starts with an empty podium', async () => {
  const app = await openLeaderboard(true);
  await app.run(() => app.phone.lifecycle.setForeground(false));
  await app.advance(4 * 24 * 3_600_000);
  expect(screen.getByText('21 – 27 June')).toBeOnTheScreen();
  expect(screen.getByLabelText('Number 1, nobody yet')).toBeOnTheScreen();
});
