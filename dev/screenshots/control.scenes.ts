import {
  pairDevice,
  setPowered,
  startSession,
  tapRepeatedly,
} from '../browser/deviceSteps';
import {expect, test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {createSampleWorkout} from '../sampleWorkouts';
import {addWorkouts, overrideProfile, SCENE_TIME} from './historyData';

const MINUTE_MS = 60_000;
const BELT_STOP_MS = 15_000;

async function openControl(phone: Phone, deviceName: RegExp): Promise<void> {
  await pairDevice(phone, deviceName);
  await phone.tap('Start');
  await phone.getText('Ready').waitFor();
}

/** For a state that ends by itself sooner than a capture does. */
async function captureWithTimeFrozen(
  phone: Phone,
  name: string,
): Promise<void> {
  // The preview's clock follows real time by calling its own `skip`.
  await phone.page.evaluate(() => {
    window.preview.clock.skip = async () => {};
  });
  await phone.capture(name);
  await phone.page.evaluate(() =>
    Reflect.deleteProperty(window.preview.clock, 'skip'),
  );
}

test.beforeEach(({phone}) => phone.launchAsGuest({now: SCENE_TIME}));

test('a walk on a pad with every function', async ({phone}) => {
  await openControl(phone, /Treadle Pad Pro/);
  await phone.capture('control-ready');
  await startSession(phone);
  await phone.tap(/Preset 2/);
  await phone.skip(2 * MINUTE_MS);
  await phone.capture('control-incline', phone.getText('Incline'));
  await phone.tap('Back');
  await phone.tap('History');
  await phone.capture('session-bar');
  await phone.tap('Open workout controls');
  await phone.tap('Pause');
  await phone.skip(5000);
  await phone.capture('control-paused');
});

test('a walk that reaches the goal', async ({phone}) => {
  await addWorkouts(phone, [createSampleWorkout({durationSec: 3360})]);
  await openControl(phone, /Stride S1/);
  await startSession(phone);
  await phone.tap(/Preset 4/);
  await phone.skip(2 * MINUTE_MS);
  await phone.capture('control-walking');
  await phone.tap(/Preset 5/);
  await phone.skip(3 * MINUTE_MS);
  await phone.capture('control-goal-reached');
  await phone.tap('Stop');
  await captureWithTimeFrozen(phone, 'summary-stopping');
  await phone.skip(BELT_STOP_MS);
  await phone.capture('summary-walk');
});

test('a pad that counts down and does not stop', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await phone.page.evaluate(() =>
    window.preview.bluetooth
      .getDevice('ftmsPad')
      .overrideQuirks({countdownSec: 10}),
  );
  await phone.tap('Start');
  await phone.getText('Get ready…').waitFor();
  await captureWithTimeFrozen(phone, 'control-countdown');
  await phone.skip(10_000);
  await phone.page.evaluate(() =>
    window.preview.bluetooth
      .getDevice('ftmsPad')
      .overrideQuirks({ignoresCommands: true}),
  );
  await phone.tap('Stop');
  await phone.skip(4000);
  await expect(phone.getControl('Dismiss')).toBeHidden();
  await phone.capture('control-stop-warning');
});

test('a lost connection', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await startSession(phone);
  await phone.skip(3 * MINUTE_MS);
  await setPowered(phone, 'ftmsPad', false);
  await captureWithTimeFrozen(phone, 'control-reconnecting');
  await phone.skip(10_000);
  await phone.getControl('Done').waitFor();
  await phone.capture('summary-partial');
  await phone.tap('Dismiss');
  await phone.tap('Done');
  await phone.tap('Home');
  await phone.tap('Start');
  await phone.capture('control-connecting');
  await phone.page.evaluate(() => window.preview.bluetooth.setState('off'));
  await phone.capture('control-bluetooth-off');
});

test('a target that continues after a lost link', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await phone.page.evaluate(async () => {
    const {runtime, bluetooth, clock} = window.preview;
    const pad = bluetooth.getDevice('ftmsPad');
    runtime.tasks.workout.startWalk('manual', {
      kind: 'target',
      target: {metric: 'durationSec', value: 1200},
    });
    await clock.skip(90_000);
    pad.setInRange(false);
    await clock.skip(15_000);
    pad.setInRange(true);
    await clock.skip(30_000);
  });
  await phone.tap('Dismiss');
  await phone.tap('Open workout controls');
  await phone.capture('control-remaining-target');
});

test('a failed save', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await startSession(phone);
  await phone.skip(2 * MINUTE_MS);
  await phone.page.evaluate(() => {
    window.preview.runtime.workouts.add = () =>
      Promise.reject(new Error('storage is full'));
  });
  await phone.tap('Stop');
  await phone.skip(BELT_STOP_MS);
  await phone.tap('Back');
  await phone.capture('session-save-failed');
});

test('Auto in miles with a long device name', async ({phone}) => {
  await openControl(phone, /Treadle Pad Pro/);
  await overrideProfile(phone, {units: 'mi'});
  await phone.page.evaluate(() => {
    const {store, tasks} = window.preview.runtime;
    const id = String(store.getState().devices.activeDeviceId);
    return tasks.devices.renameDevice(id, 'The pad under my standing desk');
  });
  await phone.tap('Auto');
  await phone.tap('Start');
  await phone.skip(2000);
  await phone.page.evaluate(() =>
    window.preview.bluetooth.getDevice('fullPad').remote.stepOn(),
  );
  await phone.skip(MINUTE_MS);
  await phone.capture('control-auto');
});

test('a pet walk', async ({phone}) => {
  await openControl(phone, /Treadle Pad Pro/);
  await phone.tap('Pet');
  await phone.capture('pet-advice');
  await phone.tap('I understand');
  await expect(phone.getControl('Start')).toBeEnabled();
  await phone.capture('pet-ready');
  await startSession(phone);
  await tapRepeatedly(phone, 'Faster', 13);
  await phone.skip(2 * MINUTE_MS);
  await phone.capture('pet-walking');
  await phone.tap('Stop');
  await phone.skip(BELT_STOP_MS);
  await phone.capture('summary-pet');
});

test('a vibration session', async ({phone}) => {
  await openControl(phone, /Treadle Plate/);
  await phone.tap('Burn');
  await tapRepeatedly(phone, 'Decrease timer', 7);
  await tapRepeatedly(phone, 'Increase intensity', 6);
  await phone.capture('vibration-ready');
  await startSession(phone, 'left of 3 min');
  await phone.skip(MINUTE_MS);
  await phone.capture('vibration-running');
  await phone.skip(2 * MINUTE_MS);
  await phone.capture('summary-vibration');
});

test('a pad that also vibrates', async ({phone}) => {
  await setPowered(phone, 'speraxP3Max', true);
  await openControl(phone, /SPERAX/);
  await phone.tap('Vibrate');
  await phone.capture('vibration-on-pad');
  await phone.tap('Diagnostics');
  await phone.capture('diagnostics');
});

test('a first increase, and a walk that is not recorded', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await startSession(phone);
  await phone.tap(/Preset 4/);
  await captureWithTimeFrozen(phone, 'control-speed-check');
  await phone.tap('Stop');
  await phone.tap('Dismiss');
  await phone.skip(BELT_STOP_MS);
  await phone.page.evaluate(async () => {
    const {runtime, bluetooth} = window.preview;
    await runtime.tasks.settings.update({isAutoRecordEnabled: false});
    bluetooth.getDevice('ftmsPad').remote.start();
  });
  await phone.skip(10_000);
  await phone.tap('Back');
  await phone.capture('session-bar-unrecorded');
});

test('a pad without speed control that is then removed', async ({phone}) => {
  await phone.page.evaluate(() =>
    window.preview.bluetooth
      .getDevice('walkingPadA1')
      .overrideQuirks({takesMphTargets: true}),
  );
  await setPowered(phone, 'walkingPadA1', true);
  await openControl(phone, /^WalkingPad/);
  await phone.capture('control-remote-only');
  await phone.tap('Diagnostics');
  await phone.page.evaluate(() => {
    const {store, tasks} = window.preview.runtime;
    const id = String(store.getState().devices.activeDeviceId);
    return tasks.devices.removeDevice(id);
  });
  await phone.capture('diagnostics-removed');
  await phone.tap('Back');
  await phone.capture('control-no-device');
});

test('a render error during a walk', async ({phone}) => {
  await openControl(phone, /Stride S1/);
  await startSession(phone);
  await phone.page.evaluate(() => {
    window.preview.runtime.store.dispatch({
      type: 'devices/setConnectionState',
      payload: 'invalid',
    });
  });
  await phone.getText('Something went wrong').waitFor();
  // React logs each error that a boundary catches.
  phone.problems.length = 0;
  await phone.capture('render-error');
});
