import type {Locator} from '@playwright/test';
import {
  createCredentials,
  submitCredentials,
} from '../../dev/browser/accountSteps';
import {pairDevice, startSession} from '../../dev/browser/deviceSteps';
import {expect, test} from '../../dev/browser/fixtures';
import type {Phone} from '../../dev/browser/Phone';
import {DEMO_LOGINS} from '../../dev/demo/demoLogins';
import {loadDemoData} from '../../dev/demo/loadDemoData';

const PAD_NAME = /Stride S1/;

/** Yesterday at 09:00, so that no journey crosses midnight or ends in the future. */
function getLaunchTime() {
  const time = new Date();
  time.setDate(time.getDate() - 1);
  time.setHours(9, 0, 0, 0);
  return time;
}

/** Walks from Home, and ends on the Summary. */
async function recordWalk(phone: Phone, minutes: number) {
  await phone.tap(/^Start/);
  await startSession(phone);
  await phone.skip(minutes * 60_000);
  await phone.tap('Stop');
  await phone.getControl('Done').waitFor();
}

function getSyncIcons(phone: Phone, name: string): Locator {
  return phone.page.getByRole('img', {name, exact: true});
}

function getWalkRows(phone: Phone): Locator {
  return phone.page.getByRole('button', {name: /^Walk · /});
}

test('a workout finished offline is backed up on reconnection', async ({
  phone,
  serverUrl,
}) => {
  await phone.launch({serverUrl, now: getLaunchTime()});
  await submitCredentials(phone, 'Create account', createCredentials());
  await pairDevice(phone, PAD_NAME);

  await phone.setOnline(false);
  await recordWalk(phone, 2);
  await phone.tap('Done');
  await expect(getSyncIcons(phone, 'Waiting to back up')).toHaveCount(1);

  await phone.setOnline(true);
  await expect(getSyncIcons(phone, 'Backed up')).toHaveCount(1);
});

test("a guest's two workouts join the new account and reach a second phone", async ({
  phone,
  secondPhone,
  serverUrl,
}) => {
  test.slow();
  const credentials = createCredentials();
  const now = getLaunchTime();
  await phone.launchAsGuest({serverUrl, now});
  await pairDevice(phone, PAD_NAME);
  await recordWalk(phone, 2);
  await phone.tap('Done');
  await phone.tap('Home');
  await recordWalk(phone, 3);

  await phone.tap('Sign in');
  await submitCredentials(phone, 'Create account', credentials);
  await phone.tap('Add to my account');
  await phone.tap('History');
  await expect(getSyncIcons(phone, 'Backed up')).toHaveCount(2);

  await secondPhone.launch({serverUrl, now});
  await submitCredentials(secondPhone, 'Sign in', credentials);
  await secondPhone.tap('History');
  await expect(getWalkRows(phone)).toHaveCount(2);
  await expect(getWalkRows(secondPhone)).toHaveText(
    await getWalkRows(phone).allTextContents(),
  );
});

test('a password reset by e-mailed code signs in, and signs the other phone out', async ({
  phone,
  secondPhone,
  serverUrl,
  request,
}) => {
  const credentials = createCredentials();
  const readCode = async () => {
    const response = await request.get(`${serverUrl}/dev/mail`, {
      params: {to: credentials.email},
    });
    const [message] = await response.json();
    return message?.text.match(/\b\d{6}\b/)?.[0];
  };
  await secondPhone.launch({serverUrl});
  await submitCredentials(secondPhone, 'Create account', credentials);
  await secondPhone.getControl('Home').waitFor();
  await secondPhone.setOnline(false);

  await phone.launch({serverUrl});
  await submitCredentials(phone, 'Sign in', {
    ...credentials,
    password: 'forgotten',
  });
  await expect(phone.getText(/password is incorrect/)).toBeVisible();
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  await expect.poll(readCode).toBeDefined();
  await phone.fill('Code', await readCode());
  await phone.fill('New password', 'another long password');
  await phone.tap('Set new password');
  await expect(phone.getControl('Home')).toBeVisible();

  await secondPhone.setOnline(true);
  await expect(secondPhone.getText(/sign in again/)).toBeVisible();
  await expect(secondPhone.getControl('Continue as guest')).toBeVisible();
});

test('a demo login shows its month of workouts', async ({phone, serverUrl}) => {
  await loadDemoData(serverUrl);
  const lastWeek = new Date(Date.now() - 7 * 24 * 3_600_000);
  await phone.launch({serverUrl, now: lastWeek});
  await submitCredentials(phone, 'Sign in', DEMO_LOGINS[0]);
  await phone.tap('History');
  await expect(getSyncIcons(phone, 'Backed up').first()).toBeVisible();
});
