import type {AuthSession} from '../../src/api/generated';
import {createGuestProfile} from '../../src/domain/profile';
import {pairDevice, startSession} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {createSampleHistory} from '../sampleWorkouts';

const EMAIL = 'sam@example.com';

async function stubResponse(
  phone: Phone,
  path: string,
  status: number,
  json?: object,
): Promise<void> {
  await phone.page.route(`**${path}`, route => route.fulfill({status, json}));
}

async function submitCredentials(phone: Phone, action: string): Promise<void> {
  await phone.fill('E-mail', EMAIL);
  await phone.fill('Password', 'a long password');
  await phone.tap(action);
}

test('welcome', async ({phone}) => {
  await phone.launch();
  await phone.getControl('Continue as guest').waitFor();
  await phone.capture('welcome');
});

test('sign in', async ({phone}) => {
  await phone.launch();
  await phone.tap('Sign in');
  await phone.capture('sign-in');

  await phone.page.route('**/auth/login', route => route.abort());
  await submitCredentials(phone, 'Sign in');
  await phone.getText(/can’t be reached/).waitFor();
  await phone.capture('sign-in-offline');

  await stubResponse(phone, '/auth/login', 403, {
    code: 'invalid_credentials',
    field: 'password',
    message: 'The e-mail address or password is incorrect.',
  });
  await phone.tap('Show password');
  await phone.tap('Sign in');
  await phone.getText(/is incorrect/).waitFor();
  await phone.capture('sign-in-wrong-password');

  await phone.page.route('**/auth/login', () => {});
  await phone.tap('Sign in');
  await phone.capture('sign-in-loading');
});

test('sign in during a session', async ({phone}) => {
  await phone.launchAsGuest();
  await pairDevice(phone, /Stride S1/);
  await phone.tap(/^Start/);
  await startSession(phone);
  await phone.skip(70_000);
  await phone.tap('Stop');
  await phone.tap('Sign in');
  await phone.skip(10_000);
  await phone.page.evaluate(() =>
    window.preview.bluetooth.getDevice('ftmsPad').remote.start(),
  );
  await phone.getText(/Finish your workout first/).waitFor();
  await phone.capture('sign-in-during-session');
});

test('create account', async ({phone}) => {
  await phone.launch();
  await phone.tap('Create account');
  await phone.capture('create-account');

  await phone.fill('E-mail', 'sam');
  await phone.fill('Password', 'short');
  await phone.tap('Create account');
  await phone.capture('create-account-invalid');
});

test('password reset', async ({phone}) => {
  await stubResponse(phone, '/auth/password-reset', 204);
  await stubResponse(phone, '/auth/password-reset/confirm', 403, {
    code: 'invalid_reset_code',
    field: 'code',
    message: 'That code is incorrect or has expired.',
  });
  await phone.launch();
  await phone.tap('Sign in');
  await phone.tap('Forgot password?');
  await phone.capture('forgot-password');

  await phone.fill('E-mail', 'samantha.featherstonehaugh@mail.example.co.uk');
  await phone.tap('Send code');
  await phone.getText('Check your e-mail').waitFor();
  await phone.capture('reset-password');

  await phone.fill('Code', '123456');
  await phone.fill('New password', 'a long password');
  await phone.tap('Set new password');
  await phone.getText(/has expired/).waitFor();
  await phone.capture('reset-password-wrong-code');
});

test('guest merge', async ({phone}) => {
  const profile = createGuestProfile('sam', new Date());
  await stubResponse(phone, '/auth/register', 201, {
    token: 'token',
    user: {...profile, email: EMAIL, updatedAt: profile.createdAt},
  } satisfies AuthSession);
  await phone.launchAsGuest();
  await phone.page.evaluate(
    async history => {
      const {store, workouts} = window.preview.runtime;
      await workouts.add(String(store.getState().account.profile?.id), history);
    },
    createSampleHistory({workoutCount: 12, lastDate: '2027-01-05'}),
  );
  await phone.page.evaluate(
    credentials => window.preview.runtime.tasks.account.register(credentials),
    {email: EMAIL, password: 'a long password'},
  );
  await phone.getControl('Add to my account').waitFor();
  await phone.capture('guest-merge');
});
