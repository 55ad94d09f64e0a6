import {screen} from '@testing-library/react-native';
import {listWorkouts} from '../fakeServer/Tables';
import {SAM} from '../support/AccountPhone';
import {
  createTestPhone,
  renderApp,
  renderGuestApp,
  type TestApp,
} from '../support/renderApp';

/** Walks from Home, and ends on the Summary. */
async function recordWalk(app: TestApp, minutes: number) {
  await app.tap(/^Start/);
  await app.tap('Start');
  await app.advance(minutes * 60_000);
  await app.tap('Stop');
  await app.advance(5000);
}

async function submitCredentials(app: TestApp, action: string) {
  await app.tap(action);
  await app.fill('E-mail', SAM.email);
  await app.fill('Password', SAM.password);
  await app.tap(action);
}

test('9. a workout finished in airplane mode moves from local to synced on reconnection', async () => {
  const phone = createTestPhone();
  const {user} = phone.server.tables.addAccount(SAM);
  const app = await renderApp(phone);
  const readWorkouts = () =>
    app.workouts.list(user.id, {from: '2027-06-17', to: '2027-06-17'});
  await submitCredentials(app, 'Sign in');
  await app.addDevice();

  await app.run(() => phone.network.setOnline(false));
  await recordWalk(app, 2);
  await app.tap('Done');
  expect(await readWorkouts()).toMatchObject([{syncState: 'local'}]);
  expect(screen.getByLabelText('Waiting to back up')).toBeOnTheScreen();

  await app.run(() => phone.network.setOnline(true));
  expect(await readWorkouts()).toMatchObject([{syncState: 'synced'}]);
  expect(screen.getByLabelText('Backed up')).toBeOnTheScreen();
});

test('12. History still shows both guest workouts after the merge into a new account', async () => {
  const app = await renderGuestApp();
  await app.addDevice();
  await recordWalk(app, 2);
  await app.tap('Done');
  await app.tap('Home');
  await recordWalk(app, 3);

  await app.tap('Sign in');
  await submitCredentials(app, 'Create account');
  await app.tap('Add to my account');
  await app.tap('History');

  expect(screen.getByText('Walk · 2:00')).toBeOnTheScreen();
  expect(screen.getByText('Walk · 3:00')).toBeOnTheScreen();
  expect(
    listWorkouts(app.phone.server.tables.accounts.get(SAM.email)),
  ).toHaveLength(2);
});
