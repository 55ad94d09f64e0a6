import {fireEvent, screen} from '@testing-library/react-native';
import {
  reachSpeed,
  renderControlScreen,
  skipDoubleTapInterval,
  startSession,
  startUnrecordedWalk,
  tapRepeatedly,
} from '../../../test/support/controlSteps';
import type {TestApp} from '../../../test/support/renderApp';
import {selectActiveDevice} from '../../store/devicesSlice';
import {selectTargetSpeedKmh} from '../../store/sessionSlice';

const SPEED_CHECK_HINT = /while we check your pad/;

const getButton = (name: string) => screen.getByRole('button', {name});

describe('speed', () => {
  test('a tap on + shows the target at once, beside the live speed', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);

    await app.tap('Faster');

    expect(screen.getByLabelText('0.6 km/h · now 0.5')).toBeOnTheScreen();
  });

  test('a tap on + gives haptic feedback', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);
    app.phone.haptics.calls.length = 0;

    await app.tap('Faster');

    expect(app.phone.haptics.calls).toEqual(['tap']);
  });

  test('holding + repeats until it is released', async () => {
    const {app} = await renderControlScreen();
    const getTarget = () => selectTargetSpeedKmh(app.store.getState());
    await startSession(app);

    await app.run(() => fireEvent(getButton('Faster'), 'longPress'));
    await app.run(() => jest.advanceTimersByTime(1000));
    await app.run(() => fireEvent(getButton('Faster'), 'pressOut'));
    const targetAtRelease = getTarget();
    await app.run(() => jest.advanceTimersByTime(1000));

    expect(targetAtRelease).toBeGreaterThan(1);
    expect(getTarget()).toBe(targetAtRelease);
  });

  test('a hold that a pause interrupted does not continue after Resume', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);
    await app.run(() => fireEvent(getButton('Faster'), 'longPress'));
    device.pressRemote({cmd: 'pause'});
    await app.advance(1000);
    await skipDoubleTapInterval(app);

    await app.tap('Resume');
    await app.run(() => jest.advanceTimersByTime(1000));

    expect(selectTargetSpeedKmh(app.store.getState())).toBe(0.5);
  });

  test.each([
    {
      event: 'another screen opens',
      trigger: (app: TestApp) => app.tap('Diagnostics'),
    },
    {
      event: 'the app goes to the background',
      trigger: (app: TestApp) =>
        app.run(() => app.phone.lifecycle.setForeground(false)),
    },
  ])('a hold ends when $event', async ({trigger}) => {
    const {app} = await renderControlScreen();
    await startSession(app);
    await app.run(() => fireEvent(getButton('Faster'), 'longPress'));

    await trigger(app);
    const expected = selectTargetSpeedKmh(app.store.getState());
    await app.run(() => jest.advanceTimersByTime(1000));

    expect(selectTargetSpeedKmh(app.store.getState())).toBe(expected);
  });

  test('the slow first increase on a new pad is explained', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);

    await app.tap('Preset 4.0 km/h');

    expect(screen.getByText(SPEED_CHECK_HINT)).toBeOnTheScreen();
  });

  test('an increase on a checked pad has no explanation', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);
    await reachSpeed(app, 1.5);

    await app.tap('Preset 4.0 km/h');

    expect(screen.queryByText(SPEED_CHECK_HINT)).not.toBeOnTheScreen();
  });

  test('a belt that is not being recorded says how to record it', async () => {
    const {app, device} = await renderControlScreen();

    await startUnrecordedWalk(app, device);

    expect(screen.getByText('Tap Start to record this walk')).toBeOnTheScreen();
  });

  test('a preset sets its speed', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);

    await app.tap('Preset 2.5 km/h');
    await app.advance(30_000);

    expect(device.speedKmh).toBe(2.5);
  });

  test('a long press stores the current speed in that preset', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);
    await reachSpeed(app, 3.3);

    await app.run(() => fireEvent(getButton('Preset 2.5 km/h'), 'longPress'));

    const actual = selectActiveDevice(app.store.getState())?.presetSpeedsKmh;
    expect(actual).toEqual([1.5, 3.3, 4, 5]);
  });

  test('a screen reader action stores the current speed in a preset', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);

    await app.run(() =>
      fireEvent(getButton('Preset 1.5 km/h'), 'accessibilityAction'),
    );

    const actual = selectActiveDevice(app.store.getState())?.presetSpeedsKmh;
    expect(actual).toEqual([0.5, 2.5, 4, 5]);
  });

  test('in miles, five taps on + add 0.5 mph', async () => {
    const {app} = await renderControlScreen();
    await app.run(() => app.tasks.account.updateProfile({units: 'mi'}));
    await startSession(app);
    await reachSpeed(app, 3.2);

    await tapRepeatedly(app, 'Faster', 5);

    expect(screen.getByLabelText('2.5 mph · now 2.0')).toBeOnTheScreen();
  });

  test('Auto disables the speed controls', async () => {
    const {app} = await renderControlScreen();
    await app.tap('Auto');

    await startSession(app, 2);

    expect(screen.getByText('Walking')).toBeOnTheScreen();
    expect(getButton('Faster')).toBeDisabled();
    expect(getButton('Slower')).toBeDisabled();
  });
});

describe('incline', () => {
  test('a pad without the capability has no incline stepper', async () => {
    const {app} = await renderControlScreen();

    await startSession(app);

    expect(screen.queryByText('Incline')).not.toBeOnTheScreen();
  });

  test('the stepper raises the incline by one increment', async () => {
    const {app, device} = await renderControlScreen({
      capabilities: ['speed', 'incline'],
      inclineRange: {min: 0, max: 9, increment: 1},
    });
    await startSession(app);

    await app.tap('Increase incline');

    expect(device.commands.at(-1)).toEqual({cmd: 'setIncline', value: 1});
  });
});

describe('figures', () => {
  test('time, distance and steps follow the pad', async () => {
    const {app} = await renderControlScreen({minSpeedKmh: 4.2});

    await startSession(app, 60);

    expect(screen.getByText('1:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('0.07 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('100 steps')).toBeOnTheScreen();
  });

  test.each([
    {speedKmh: 5.04, expected: '5,880 steps to today’s goal'},
    {speedKmh: 1, expected: '59 minutes to today’s goal'},
  ])(
    'at $speedKmh km/h the nearer goal reads "$expected"',
    async ({speedKmh, expected}) => {
      const {app} = await renderControlScreen({minSpeedKmh: speedKmh});

      await startSession(app, 60);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});

test('after a lost link the continued walk shows the rest of its target', async () => {
  const {app, device} = await renderControlScreen();
  await app.run(() =>
    app.tasks.workout.startWalk('manual', {
      kind: 'target',
      target: {metric: 'durationSec', value: 600},
    }),
  );
  await app.advance(60_000);
  await app.run(() => device.setInRange(false));
  await app.advance(10_000);
  await app.run(() => device.setInRange(true));
  await app.advance(20_000);

  await app.tap('Open workout controls');

  expect(screen.getByText('8:30 to go')).toBeOnTheScreen();
});
