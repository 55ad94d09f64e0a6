import {screen} from '@testing-library/react-native';
import {
  renderControlScreen,
  skipDoubleTapInterval,
  startSession,
} from '../../../test/support/controlSteps';

const getButton = (name: string) => screen.getByRole('button', {name});

describe('Start, Pause and Stop', () => {
  test('opening the screen sends no command', async () => {
    const {app, device} = await renderControlScreen();

    await app.advance(5000);

    expect(device.commands).toEqual([]);
  });

  test('Resume appears only after the pad confirms the pause', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);

    await app.tap('Pause');
    expect(getButton('Pause')).toBeDisabled();
    await app.advance(1000);
    await skipDoubleTapInterval(app);

    expect(getButton('Resume')).toBeEnabled();
  });

  test('Resume restarts the belt', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);
    await app.tap('Pause');
    await app.advance(1000);
    await skipDoubleTapInterval(app);

    await app.tap('Resume');

    expect(device.state).toBe('running');
  });

  test('Stop reaches the pad when no session is active', async () => {
    const {app, device} = await renderControlScreen();

    await app.tap('Stop');

    expect(device.commands).toEqual([{cmd: 'stop'}]);
  });

  test('without a connection Start is disabled and Stop is enabled', async () => {
    const {app, device} = await renderControlScreen();

    await app.run(() => device.switchOff());

    expect(getButton('Start')).toBeDisabled();
    expect(getButton('Stop')).toBeEnabled();
  });

  test('the countdown is announced', async () => {
    const {app, device} = await renderControlScreen();
    device.statusOverrides = {
      state: 'idle',
      transition: 'countdown',
      speedKmh: 0,
    };

    await startSession(app);

    expect(screen.getByText('Get ready…')).toBeOnTheScreen();
  });
});

describe('a tap that was aimed at another control', () => {
  test('the second tap of a double tap on Start has no effect', async () => {
    const {app, device} = await renderControlScreen();

    await app.tap('Start');
    await app.tap('Pause');

    expect(device.commands.at(-1)).toEqual({cmd: 'start'});
  });

  test.each(['I understand', 'Not now'])(
    'a double tap on "%s" in the pet advice starts nothing',
    async name => {
      const {app, device} = await renderControlScreen();
      await app.tap('Pet');

      await app.tap(name);
      await app.tap('Start');

      expect(device.commands).toEqual([]);
    },
  );

  test('a double tap that closes a screen above Control starts nothing', async () => {
    const {app, device} = await renderControlScreen();
    await app.tap(/Plan your walk/);

    await app.tap('Back');
    await app.tap('Start');

    expect(device.commands).toEqual([]);
  });

  test('a tap on Pause just after the pad paused itself does not resume', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);
    device.pressRemote({cmd: 'pause'});
    await app.advance(1000);

    await app.tap('Resume');

    expect(device.state).toBe('paused');
  });
});

describe('a pad without speed control', () => {
  const renderPad = () => renderControlScreen({capabilities: ['auto']});

  test('the screen says to use the remote', async () => {
    await renderPad();

    expect(screen.getByText(/^Use the remote to start/)).toBeOnTheScreen();
  });

  test('Manual offers no target, because no tap would start it', async () => {
    await renderPad();

    expect(screen.queryByText('Set a target')).not.toBeOnTheScreen();
  });

  test('Start in Manual sends nothing, because the first speed is unknown', async () => {
    const {app, device} = await renderPad();

    await startSession(app);

    expect(device.commands).toEqual([]);
  });

  test('Resume sends nothing', async () => {
    const {app, device} = await renderPad();
    device.pressRemote({cmd: 'start'});
    await app.advance(2000);
    device.pressRemote({cmd: 'pause'});
    await app.advance(1000);
    await skipDoubleTapInterval(app);

    await app.tap('Resume');

    expect(device.commands).toEqual([]);
  });
});
