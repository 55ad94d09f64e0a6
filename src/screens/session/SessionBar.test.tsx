import {screen} from '@testing-library/react-native';
import {
  renderControlScreen,
  renderHomeDuringWalk,
  startSession,
  startUnrecordedWalk,
} from '../../../test/support/controlSteps';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {renderApp, renderGuestApp} from '../../../test/support/renderApp';

const querySessionBar = () =>
  screen.queryByRole('button', {name: 'Open workout controls'});
const queryStop = () => screen.queryByRole('button', {name: 'Stop'});

describe('during a session', () => {
  test('it shows the figures on another screen', async () => {
    await renderHomeDuringWalk();

    expect(querySessionBar()).toHaveTextContent(/1:00.*0\.5 km\/h · 12 steps/);
  });

  test('a tap opens Control, which has no bar', async () => {
    const {app} = await renderHomeDuringWalk(10);

    await app.tap('Open workout controls');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
    expect(querySessionBar()).not.toBeOnTheScreen();
  });

  test('its Stop stops the belt', async () => {
    const {app, device} = await renderHomeDuringWalk(10);

    await app.tap('Stop');

    expect(device.state).toBe('idle');
  });

  test('without a link it does not show the speed as zero', async () => {
    const {app, device} = await renderHomeDuringWalk(10);

    await app.run(() => device.setInRange(false));

    expect(querySessionBar()).toHaveTextContent(/– km\/h/);
  });

  test('in a vibration session it shows the remaining time, as Control does', async () => {
    const {app} = await renderControlScreen(FAKE_PLATE);
    await startSession(app, 8);

    await app.tap('Back');

    expect(querySessionBar()).toHaveTextContent(/9:52 left/);
  });
});

describe('while the device moves outside a session', () => {
  test('Stop stops a belt that is not being recorded', async () => {
    const app = await renderGuestApp();
    const device = await app.addDevice();
    await startUnrecordedWalk(app, device);

    await app.tap('Stop');

    expect(device.state).toBe('idle');
  });

  test('Stop stops the belt on Welcome', async () => {
    const app = await renderApp();
    const device = await app.addDevice();
    device.pressRemote({cmd: 'start'});
    await app.advance(1000);

    await app.tap('Stop');

    expect(device.state).toBe('idle');
  });

  test('the Summary has Stop while the belt still moves', async () => {
    const {app, device} = await renderHomeDuringWalk(60);
    device.isIgnoringCommands = true;

    await app.tap('Stop');

    expect(screen.getByText('Nice walk!')).toBeOnTheScreen();
    expect(queryStop()).toBeOnTheScreen();
  });

  test('the bar closes once the belt is stationary', async () => {
    const {app} = await renderHomeDuringWalk(10);

    await app.tap('Stop');
    await app.advance(1000);

    expect(queryStop()).not.toBeOnTheScreen();
  });

  test('a countdown by the remote is announced', async () => {
    const app = await renderGuestApp();
    const device = await app.addDevice();

    device.statusOverrides = {transition: 'countdown'};
    await app.advance(1000);

    expect(querySessionBar()).toHaveTextContent(/Get ready…/);
  });
});
