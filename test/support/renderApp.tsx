import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import type {DeviceDescription} from '../../src/domain/device';
import {createRuntime} from '../../src/runtime';
import {createFakeServices} from './createFakeServices';
import {createTestClock} from './createTestClock';
import {toDiscoveredDevice} from './FakeDeviceConnector';

/** Long enough for Redux's batched notifications and a short animation. */
const UI_SETTLE_MS = 50;
const UI_SETTLE_ROUND_COUNT = 3;

// Jest's timers drive only the UI. Tasks and devices run on the test clock.
beforeEach(() => jest.useFakeTimers());

/** Fake services whose server is unreachable while the network is off. */
export function createTestPhone(clock = createTestClock()) {
  const phone = createFakeServices(clock);
  phone.network.onChange(isOnline => (phone.server.isOffline = !isOnline));
  return phone;
}

/** Launches the whole app on `phone` and waits for its first screen. */
export async function renderApp(phone = createTestPhone()) {
  jest.setSystemTime(phone.clock.now());
  const runtime = createRuntime(phone);
  render(<App runtime={runtime} />);

  /** Runs `action`, then the promises, queries and renders that follow from it. */
  async function run<Result>(action: () => Result | Promise<Result>) {
    let result: Result;
    await act(async () => {
      result = await action();
    });
    for (let round = 0; round < UI_SETTLE_ROUND_COUNT; round++) {
      await act(async () => {
        await phone.clock.advance(0);
        jest.advanceTimersByTime(UI_SETTLE_MS);
      });
    }
    return result!;
  }

  const advance = (durationMs: number) =>
    run(() => phone.clock.advance(durationMs));

  /** Presses the topmost control with this accessible name. */
  function tap(name: string | RegExp) {
    const controls = screen.getAllByRole(
      /^(button|tab|switch|radio|checkbox)$/,
      {name},
    );
    return run(() => fireEvent.press(controls[controls.length - 1]));
  }

  const fill = (label: string, text: string) =>
    run(() => fireEvent.changeText(screen.getByLabelText(label), text));

  /** Saves and connects a fake device without the Add Device screen. */
  async function addDevice(description?: Partial<DeviceDescription>) {
    const device = phone.connector.addDevice(description);
    await run(() => runtime.tasks.devices.pair(toDiscoveredDevice(device)));
    await advance(1000);
    return device;
  }

  await advance(0);
  return {...runtime, phone, run, advance, tap, fill, addDevice};
}

/** Launches the app on Home as a new guest. */
export async function renderGuestApp(phone = createTestPhone()) {
  const app = await renderApp(phone);
  await app.run(() => app.tasks.account.continueAsGuest());
  return app;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
