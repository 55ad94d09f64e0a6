import {launchRuntime} from '../support/launchRuntime';

async function launchSignedIn() {
  const app = await launchRuntime();
  await app.tasks.account.register({
    email: 'sam@example.com',
    password: 'correct horse',
  });
  await app.advance(0);
  return app;
}

test('crash reports are off for a guest', async () => {
  const {phone} = await launchRuntime();

  expect(phone.crashReporter.isEnabled).toBe(false);
});

test('crash reports are on for a signed-in user', async () => {
  const {phone} = await launchSignedIn();

  expect(phone.crashReporter.isEnabled).toBe(true);
});

test('a signed-in user can switch crash reports off', async () => {
  const {phone, tasks} = await launchSignedIn();

  await tasks.settings.update({isCrashReportingEnabled: false});

  expect(phone.crashReporter.isEnabled).toBe(false);
});

test('signing out switches crash reports off', async () => {
  const {phone, tasks} = await launchSignedIn();

  await tasks.account.signOut();

  expect(phone.crashReporter.isEnabled).toBe(false);
});
