import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {
  listTodaysWorkouts,
  renderControlScreen,
  renderHomeDuringWalk,
} from '../../../test/support/controlSteps';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {showToast} from '../../store/toastSlice';
import * as DialModule from '../control/Dial';

const STOP_WARNING = 'Use the remote or the power switch.';

const querySessionBar = () =>
  screen.queryByRole('button', {name: 'Open workout controls'});
const queryDone = () => screen.queryByRole('button', {name: 'Done'});

afterEach(() => jest.restoreAllMocks());

describe('opening the Summary', () => {
  test('Stop opens it from another screen', async () => {
    const {app} = await renderHomeDuringWalk();

    await app.tap('Stop');

    expect(queryDone()).toBeOnTheScreen();
  });

  test('the end of the timer opens it from another screen', async () => {
    const {app} = await renderControlScreen(FAKE_PLATE);
    await app.run(() =>
      app.tasks.workout.startVibration({
        mode: 'flow',
        intensity: 1,
        minutes: 1,
      }),
    );
    await app.tap('Back');

    await app.advance(60_000);

    expect(queryDone()).toBeOnTheScreen();
  });

  test('an automatic save leaves another screen in front', async () => {
    const {app, device} = await renderHomeDuringWalk();

    await app.run(() => device.switchOff());
    await app.advance(10_000);

    expect(await listTodaysWorkouts(app)).toHaveLength(1);
    expect(queryDone()).not.toBeOnTheScreen();
  });

  test('a discarded session has none', async () => {
    const {app} = await renderHomeDuringWalk(59);

    await app.tap('Stop');

    expect(screen.getByText(/under a minute/)).toBeOnTheScreen();
    expect(queryDone()).not.toBeOnTheScreen();
  });
});

describe('alerts', () => {
  async function renderIgnoredStop() {
    const {app, device} = await renderHomeDuringWalk(10);
    device.isIgnoringCommands = true;
    await app.tap('Stop');
    await app.advance(4000);
    return {app, device};
  }

  test('the warning about an ignored Stop follows the user to other screens', async () => {
    const {app} = await renderIgnoredStop();

    await app.tap('History');
    await app.advance(60_000);

    expect(screen.getByText(STOP_WARNING)).toBeOnTheScreen();
  });

  test('the warning ends when the belt stops', async () => {
    const {app, device} = await renderIgnoredStop();

    device.pressRemote({cmd: 'stop'});
    await app.advance(2000);

    expect(screen.queryByText(STOP_WARNING)).not.toBeOnTheScreen();
  });

  test('Retry saves a workout whose save failed', async () => {
    const {app} = await renderHomeDuringWalk();
    app.phone.storage.shouldFailWrites = true;
    await app.tap('Stop');
    app.phone.storage.shouldFailWrites = false;

    await app.tap('Retry');

    expect(await listTodaysWorkouts(app)).toMatchObject([{durationSec: 60}]);
  });
});

describe('after a render error', () => {
  const renderError = new Error('Dial failed to render');

  async function renderBrokenControl() {
    const {app, device} = await renderHomeDuringWalk();
    const recordError = jest.spyOn(app.phone.crashReporter, 'recordError');
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(DialModule, 'Dial').mockImplementation(() => {
      throw renderError;
    });
    await app.tap('Open workout controls');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    return {app, device, recordError};
  }

  test('Stop still stops the belt', async () => {
    const {app, device} = await renderBrokenControl();

    await app.tap('Stop');

    expect(device.state).toBe('idle');
  });

  test('the error goes to the crash reporter', async () => {
    const {recordError} = await renderBrokenControl();

    expect(recordError).toHaveBeenCalledWith('render', renderError);
  });

  test('Retry returns to Home with the session bar', async () => {
    const {app} = await renderBrokenControl();

    await app.tap('Retry');

    expect(querySessionBar()).toBeOnTheScreen();
  });
});

describe('toasts', () => {
  function getToastTop() {
    const {wrapperStyle} = screen.UNSAFE_getByType(Snackbar).props;
    return StyleSheet.flatten(wrapperStyle).top;
  }

  test('on Control a toast is at the top, away from Stop', async () => {
    const {app} = await renderControlScreen();

    await app.run(() => app.store.dispatch(showToast('Saved.')));

    expect(getToastTop()).toBe(0);
  });

  test('elsewhere a toast is not at the top, beside the session bar', async () => {
    const {app} = await renderHomeDuringWalk();

    await app.run(() => app.store.dispatch(showToast('Saved.')));

    expect(getToastTop()).toBeUndefined();
  });

  test('VoiceOver reads a toast', async () => {
    const {app} = await renderControlScreen();

    await app.run(() => app.store.dispatch(showToast('Goal reached.')));

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Goal reached.', {queue: true});
  });
});
