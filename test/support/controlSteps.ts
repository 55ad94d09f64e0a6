import {fireEvent, screen} from '@testing-library/react-native';
import type {DeviceDescription} from '../../src/domain/device';
import {toLocalDate} from '../../src/domain/localDate';
import {selectProfile} from '../../src/store/accountSlice';
import type {FakeDevice} from './FakeDevice';
import {renderGuestApp, type TestApp} from './renderApp';

/** Opens the control screen of a connected device as a guest. The default is a pad. */
export async function renderControlScreen(
  description?: Partial<DeviceDescription>,
) {
  const app = await renderGuestApp();
  const device = await app.addDevice(description);
  await app.tap('Start');
  return {app, device};
}

/** Start and Resume stay disabled for the length of a double tap. */
export function skipDoubleTapInterval(app: TestApp) {
  return app.run(() => jest.advanceTimersByTime(500));
}

/** Taps Start and lets the device run for `durationSec`. */
export async function startSession(app: TestApp, durationSec = 1) {
  await skipDoubleTapInterval(app);
  await app.tap('Start');
  await app.advance(durationSec * 1000);
}

export async function selectPetMode(app: TestApp) {
  await app.tap('Pet');
  await app.tap('I understand');
}

export async function tapRepeatedly(
  app: TestApp,
  name: string,
  tapCount: number,
) {
  const button = screen.getByRole('button', {name});
  for (let index = 0; index < tapCount; index++) {
    await app.run(() => fireEvent.press(button));
  }
}

/** Sets the speed as a preset does, and waits until the belt holds it. */
export async function reachSpeed(app: TestApp, speedKmh: number) {
  await app.run(() => app.tasks.workout.setSpeed(speedKmh));
  await app.advance(55_000);
}

export function listTodaysWorkouts({store, workouts, phone}: TestApp) {
  const today = toLocalDate(phone.clock.now());
  return workouts.list(selectProfile(store.getState())!.id, {
    from: today,
    to: today,
  });
}

/** Starts the belt with its remote while automatic recording is off. */
export async function startUnrecordedWalk(app: TestApp, device: FakeDevice) {
  await app.run(() => app.tasks.settings.update({isAutoRecordEnabled: false}));
  device.pressRemote({cmd: 'start'});
  await app.advance(1000);
}

/** Leaves a walk of `durationSec` running, with Home in front. */
export async function renderHomeDuringWalk(durationSec = 60) {
  const app = await renderGuestApp();
  const device = await app.addDevice();
  await app.run(() => app.tasks.workout.startWalk());
  await app.advance(durationSec * 1000);
  return {app, device};
}
