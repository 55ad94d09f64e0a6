import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {FAKE_THUMBNAIL} from '../../../dev/standIns/FakeImagePicker';
import {SAM} from '../../../test/support/AccountPhone';
import {
  getProfile,
  renderGuestProfile,
  renderSignedInProfile,
} from '../../../test/support/profileSteps';
import {renderApp} from '../../../test/support/renderApp';

const PHOTO = {
  uri: 'file:///tmp/photo.jpg',
  sizeBytes: 1000,
  file: {uri: 'file:///tmp/photo.jpg', name: 'photo.jpeg', type: 'image/jpeg'},
};

async function editNameAndPhoto() {
  const {app, account} = await renderSignedInProfile();
  app.phone.imagePicker.image = PHOTO;
  await app.tap('Edit profile');
  await app.tap('Add a photo');
  await app.fill('Display name', ' Sam Lee ');
  return {app, account};
}

describe('name and photo', () => {
  test('a failed upload shows its cause and changes nothing', async () => {
    const {app} = await editNameAndPhoto();
    app.phone.server.isOffline = true;
    await app.tap('Save');

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(getProfile(app)?.avatarUrl).toBeUndefined();
  });

  test('the attempt after a failed upload saves the name and the photo', async () => {
    const {app, account} = await editNameAndPhoto();
    app.phone.server.isOffline = true;
    await app.tap('Save');
    app.phone.server.isOffline = false;
    await app.tap('Save');

    expect(account.user).toMatchObject({
      displayName: 'Sam Lee',
      avatarUrl: expect.stringMatching(/^https:/),
    });
  });

  test('Cancel during an upload saves nothing', async () => {
    const {app} = await editNameAndPhoto();
    const expected = getProfile(app);
    app.phone.server.delayMs = 5000;
    await app.tap('Save');
    await app.tap('Cancel');
    await app.advance(10_000);

    expect(getProfile(app)).toEqual(expected);
  });

  test('Remove photo removes the avatar from the account', async () => {
    const {app, account} = await editNameAndPhoto();
    await app.tap('Save');
    await app.tap('Edit profile');
    await app.tap('Remove photo');
    await app.tap('Save');

    expect(account.user.avatarUrl).toBeUndefined();
  });
});

describe('a guest’s photo', () => {
  async function saveGuestPhoto() {
    const app = await renderGuestProfile();
    app.phone.imagePicker.image = PHOTO;
    await app.tap('Edit profile');
    await app.tap('Add a photo');
    await app.tap('Save');
    return app;
  }

  test('is kept after a relaunch', async () => {
    const {phone} = await saveGuestPhoto();
    screen.unmount();

    const app = await renderApp(phone);

    expect(getProfile(app)?.avatarUrl).toBe(FAKE_THUMBNAIL);
  });

  test('cannot be uploaded', async () => {
    const app = await renderGuestProfile();

    await expect(app.tasks.account.uploadAvatar(PHOTO)).rejects.toThrow(
      'isGuest',
    );
  });

  test('is never sent, also after a merge', async () => {
    const app = await saveGuestPhoto();
    const {server} = app.phone;
    const {id} = getProfile(app)!;
    await app.run(() => app.workouts.add(id, [createSampleWorkout()]));
    server.tables.addAccount(SAM);
    await app.run(() => app.tasks.account.signIn(SAM));

    await app.tap('Add to my account');

    expect(server.listRequests('PATCH /me')).toHaveLength(1);
    expect(JSON.stringify(server.requests)).not.toContain(FAKE_THUMBNAIL);
  });
});

test('Retry repeats a failed backup', async () => {
  const {app, account} = await renderSignedInProfile();
  app.phone.server.isOffline = true;
  await app.run(() =>
    app.workouts.add(account.user.id, [createSampleWorkout()]),
  );
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();

  app.phone.server.isOffline = false;
  await app.tap('Retry');
  expect(screen.getByText('All workouts backed up')).toBeOnTheScreen();
});

describe('privacy', () => {
  test('the leaderboard opt-in reaches the server', async () => {
    const {app, account} = await renderSignedInProfile();
    await app.tap('Appear on the leaderboard');

    expect(account.user.leaderboardOptIn).toBe(true);
  });

  test('crash reports can be switched off', async () => {
    const {app} = await renderSignedInProfile();
    await app.tap('Crash reports');

    expect(app.phone.crashReporter.isEnabled).toBe(false);
  });

  test('crash reports are off and disabled for a guest', async () => {
    await renderGuestProfile();

    expect(
      screen.getByRole('switch', {name: 'Crash reports', checked: false}),
    ).toBeDisabled();
  });
});

test('a toggle whose save fails keeps its value and shows the failure', async () => {
  const app = await renderGuestProfile();
  app.phone.storage.shouldFailWrites = true;
  await app.tap('Record automatically');

  expect(
    screen.getByRole('switch', {name: 'Record automatically'}),
  ).toBeChecked();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

describe('account', () => {
  test('sign-out warns of changes that are not uploaded', async () => {
    const {app, account} = await renderSignedInProfile();
    await app.run(() => app.phone.network.setOnline(false));
    await app.run(() =>
      app.workouts.add(account.user.id, [createSampleWorkout()]),
    );
    await app.tap('Sign out');

    expect(screen.getByText('1 change not backed up yet')).toBeOnTheScreen();
  });

  test('a confirmed sign-out returns to Welcome', async () => {
    const {app} = await renderSignedInProfile();
    await app.tap('Sign out');
    await app.tap('Sign out');

    expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  });

  test('deletion with a wrong password is refused inline', async () => {
    const {app} = await renderSignedInProfile();
    await app.tap('Delete account');
    await app.fill('Password', 'not the password');
    await app.tap('Delete for good');

    expect(screen.getByText('The password is incorrect.')).toBeOnTheScreen();
  });

  test('deletion with the password removes the account', async () => {
    const {app} = await renderSignedInProfile();
    await app.tap('Delete account');
    await app.fill('Password', SAM.password);
    await app.tap('Delete for good');

    expect(app.phone.server.tables.accounts.has(SAM.email)).toBe(false);
    expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  });

  test('Erase my data removes the guest’s workouts', async () => {
    const app = await renderGuestProfile();
    const {id} = getProfile(app)!;
    await app.run(() => app.workouts.add(id, [createSampleWorkout()]));
    await app.tap('Erase my data');
    await app.tap('Erase');

    expect(await app.workouts.getCounts(id)).toMatchObject({workoutCount: 0});
    expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  });

  test('a session disables account changes and gives the reason', async () => {
    const {app} = await renderSignedInProfile();
    const pad = await app.addDevice();
    pad.pressRemote({cmd: 'start'});
    await app.advance(5000);

    expect(screen.getByRole('button', {name: 'Sign out'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Delete account'})).toBeDisabled();
    expect(
      screen.getByText(/Finish your workout to sign out/),
    ).toBeOnTheScreen();
  });
});
