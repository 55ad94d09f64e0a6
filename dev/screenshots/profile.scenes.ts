import type {SyncStatus} from '../../src/store/syncSlice';
import {pairDevice} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {overrideProfile, SCENE_TIME} from './historyData';

const PHOTO_PATH = 'ios/Treadle/Images.xcassets/AppIcon.appiconset/icon.png';
const VERSION_TEXT = /^Treadle \d/;
const LONG_NAME = 'Maximiliana-Alexandrina Featherstonehaugh';

async function overrideSyncStatus(
  phone: Phone,
  status: Partial<SyncStatus>,
): Promise<void> {
  await phone.page.evaluate(payload => {
    window.preview.runtime.store.dispatch({
      type: 'sync/updateSyncStatus',
      payload,
    });
  }, status);
}

async function captureDialog(
  phone: Phone,
  control: string | RegExp,
  name: string,
): Promise<void> {
  await phone.tap(control);
  await phone.capture(name);
  await phone.tap('Cancel');
}

async function addPhoto(phone: Phone): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo');
  await (await chooser).setFiles(PHOTO_PATH);
  await phone.getControl('Remove photo').waitFor();
}

async function openWithTwoDevices(
  phone: Phone,
  displayName: string,
): Promise<void> {
  await pairDevice(phone, /Treadle Plate/);
  await overrideProfile(phone, {
    isGuest: false,
    displayName,
    email: 'sam@example.com',
  });
  await phone.tap('Profile');
  await pairDevice(phone, /Stride S1/);
}

test.beforeEach(({phone}) => {
  test.slow();
  return phone.launchAsGuest({now: SCENE_TIME});
});

test('Profile of a guest', async ({phone}) => {
  await phone.tap('Profile');
  await phone.capture('profile-guest');
  await phone.tap('Edit profile');
  await addPhoto(phone);
  await phone.capture('profile-edit');
  await phone.tap('Save');
  await phone.tap(/^Daily goal/);
  await phone.fill('Steps', '500');
  await captureDialog(phone, 'Save', 'profile-goal-error');
  await captureDialog(phone, /^Units/, 'profile-units');
  await phone.capture('profile-guest-end', phone.getText(VERSION_TEXT));
  await captureDialog(phone, 'Erase my data', 'profile-erase');
});

test('Profile of a signed-in user', async ({phone}) => {
  await openWithTwoDevices(phone, 'Sam');
  await phone.getControl('Edit profile').scrollIntoViewIfNeeded();
  await phone.capture('profile');
  await phone.tap('Edit profile');
  await addPhoto(phone);
  await captureDialog(phone, 'Save', 'profile-edit-error');
  await phone.capture('profile-end', phone.getText(VERSION_TEXT));
  await overrideSyncStatus(phone, {isOnline: false, pendingCount: 2});
  await captureDialog(phone, 'Sign out', 'profile-sign-out');
  await captureDialog(phone, 'Delete account', 'profile-delete');
  await phone.tap(/^Treadle Plate/);
  await phone.capture('profile-device-inactive');
  await captureDialog(phone, 'Remove device', 'profile-device-remove');
});

test('Profile with long names, a failed backup and a session', async ({
  phone,
}) => {
  await openWithTwoDevices(phone, LONG_NAME);
  await overrideProfile(phone, {
    units: 'mi',
    goalSteps: 100_000,
    goalMinutes: 720,
  });
  await overrideSyncStatus(phone, {
    pendingCount: 12,
    lastError:
      'Something went wrong on our side. Please try again in a moment.',
  });
  await phone.tap(/^Stride S1/);
  await phone.tap('Rename');
  await phone.fill('Name', 'The walking pad under the old study desk');
  await phone.tap('Save');
  await phone.page.evaluate(() =>
    window.preview.bluetooth.getDevice('ftmsPad').remote.start(4),
  );
  await phone.skip(90_000);
  await phone.capture('profile-device-session');
  await phone.tap('Back');
  await phone.getControl('Edit profile').scrollIntoViewIfNeeded();
  await phone.capture('profile-long');
  await overrideSyncStatus(phone, {isOnline: false});
  await phone.capture('profile-offline');
  await phone.capture('profile-end-session', phone.getText(VERSION_TEXT));
});

test('Reminders', async ({phone}) => {
  await phone.page.evaluate(() => {
    window.preview.standIns.reminders.permissionStatus = 'blocked';
  });
  await phone.tap('Profile');
  await phone.tap('Time to move at 11:00');
  await phone
    .getText('Reminders')
    .evaluate(element => element.scrollIntoView());
  await phone.capture('profile-reminders-off');
  await phone.tap(/^Time to move 11:00/);
  await phone.capture('profile-reminder');
  await phone.tap(/^Change time/);
  await phone.capture('profile-reminder-time');
  await captureDialog(phone, 'Type the time', 'profile-reminder-time-typed');
});

test('Setup', async ({phone}) => {
  await phone.capture('setup-offer', phone.getText('Make it yours'));
  await phone.tap('Set up');
  await phone.tap('Miles');
  await phone.capture('setup-units');
  for (const name of ['setup-weight', 'setup-stride', 'setup-goal']) {
    await phone.tap('Next');
    await phone.capture(name);
  }
});
