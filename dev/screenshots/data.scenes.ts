import {serializeBackup} from '../../src/domain/backup';
import {createGuestProfile} from '../../src/domain/profile';
import type {HealthStatus} from '../../src/store/healthSlice';
import {pairDevice, startSession} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {createSampleWorkout} from '../sampleWorkouts';
import {disableReads, SCENE_TIME, SCENE_WORKOUTS} from './historyData';

async function scrollTo(phone: Phone, text: string): Promise<void> {
  await phone.getText(text).evaluate(element => element.scrollIntoView());
}

async function captureHealth(
  phone: Phone,
  name: string,
  status: Partial<HealthStatus>,
): Promise<void> {
  await phone.page.evaluate(changes => {
    window.preview.runtime.store.dispatch({
      type: 'health/updateHealthStatus',
      payload: {availability: 'available', isDenied: false, ...changes},
    });
  }, status);
  await scrollTo(phone, 'Your data');
  await phone.capture(name);
}

async function captureNotice(phone: Phone, name: string): Promise<void> {
  await phone.getControl('OK').waitFor();
  await phone.capture(name);
  await phone.tap('OK');
}

async function restoreText(phone: Phone, text: string): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/Restore a backup/);
  await (
    await chooser
  ).setFiles({
    name: 'treadle-backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Records a walk of 10 h 20 min on the active pad for each of `dates`. */
async function recordLongWalks(phone: Phone, dates: string[]): Promise<void> {
  await phone.page.evaluate(
    async walks => {
      const {store, workouts} = window.preview.runtime;
      const {account, devices} = store.getState();
      const deviceId = String(devices.activeDeviceId);
      await workouts.add(
        String(account.profile?.id),
        walks.map(walk => ({...walk, deviceId})),
      );
    },
    dates.map(localDate =>
      createSampleWorkout({localDate, durationSec: 37_200}),
    ),
  );
}

test.beforeEach(async ({phone}) => {
  test.slow();
  await phone.launchAsGuest({now: SCENE_TIME});
});

test('Health states', async ({phone}) => {
  await phone.tap('Profile');
  await captureHealth(phone, 'data', {});
  await phone.tap('Health Connect');
  await captureHealth(phone, 'data-health-denied', {isDenied: true});
  await captureHealth(phone, 'data-health-failed', {hasFailed: true});
  await captureHealth(phone, 'data-health-install', {
    availability: 'needsInstall',
  });
  await captureHealth(phone, 'data-health-unavailable', {
    availability: 'unsupported',
  });
});

test('export, backup and restore', async ({phone}) => {
  const text = serializeBackup(
    {
      profile: {...createGuestProfile('guest', SCENE_TIME), weightKg: 82},
      programs: [],
      workouts: SCENE_WORKOUTS,
    },
    SCENE_TIME.getTime(),
  );
  await phone.tap('Profile');
  await phone.tap(/Export a spreadsheet/);
  await captureNotice(phone, 'data-export-empty');
  await restoreText(phone, text.replace('"steps":', '"steps":-'));
  await captureNotice(phone, 'data-restore-refused');
  await restoreText(phone, text);
  await captureNotice(phone, 'data-restored');
  await phone.tap(/Back up to a file/);
  await captureNotice(phone, 'data-backup-created');
  await disableReads(phone, 'fail');
  await phone.tap(/Back up to a file/);
  await captureNotice(phone, 'data-export-failed');
  await disableReads(phone, 'stall');
  await phone.tap(/Back up to a file/);
  await scrollTo(phone, 'Your data');
  await phone.capture('data-export-running');
});

test('files during a workout', async ({phone}) => {
  await pairDevice(phone, /Stride S1/);
  await phone.tap('Start');
  await startSession(phone);
  await phone.tap('Back');
  await phone.tap('Profile');
  await scrollTo(phone, 'Your data');
  await phone.capture('data-session');
});

test('belt care', async ({phone}) => {
  await pairDevice(phone, /Stride S1/);
  await recordLongWalks(phone, ['2027-06-01', '2027-06-02']);
  await phone.tap('Profile');
  await phone.tap(/Stride S1/);
  await phone.capture('belt-care');
  await phone.tap(/^Lubricate every/);
  await phone.fill('Hours of use', '2');
  await phone.tap('Save');
  await phone.capture('belt-care-interval');
  await phone.tap('Cancel');
  await recordLongWalks(phone, ['2027-06-03', '2027-06-04', '2027-06-07']);
  await phone.capture('belt-care-due');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.capture('belt-care-notice', phone.getText('Belt care is due'));
  await phone.tap('Mark as done');
  await phone.capture('belt-care-confirm');
  await phone.tap('Yes, it’s done');
  await phone.tap('Profile');
  await phone.tap(/Stride S1/);
  await disableReads(phone, 'fail');
  await phone.capture('belt-care-done');
  await phone.page.evaluate(() =>
    window.preview.runtime.tasks.beltCare.refresh(),
  );
  await phone.capture('belt-care-error');
});
