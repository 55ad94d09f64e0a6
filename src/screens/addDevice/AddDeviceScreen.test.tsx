import {fireEvent, screen, within} from '@testing-library/react-native';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {createTestPhone, renderGuestApp} from '../../../test/support/renderApp';
import {
  UnsupportedDeviceError,
  type DeviceConnector,
} from '../../devices/DeviceConnector';
import {LocationOffError} from '../../services/BleTransport';
import {selectSavedDevices} from '../../store/devicesSlice';

const SCAN_MS = 15_000;

async function renderAddDevice(phone = createTestPhone()) {
  const app = await renderGuestApp(phone);
  await app.tap('Add a device');
  return app;
}

function createPhoneNearPad() {
  const phone = createTestPhone();
  phone.connector.addDevice();
  return phone;
}

async function renderFailedScan(error: Error) {
  const phone = createPhoneNearPad();
  const connector: DeviceConnector = phone.connector;
  jest.spyOn(connector, 'scan').mockImplementationOnce((_onDevice, onError) => {
    void Promise.resolve(error).then(onError);
    return () => {};
  });
  return renderAddDevice(phone);
}

describe('scanning', () => {
  test('a found device shows its name, type and signal strength', async () => {
    const phone = createTestPhone();
    phone.connector.addDevice(FAKE_PLATE);

    await renderAddDevice(phone);

    const row = within(screen.getByRole('button', {name: /Fake Plate/}));
    expect(row.getByText('Vibration plate')).toBeOnTheScreen();
    expect(row.getByLabelText('Strong signal')).toBeOnTheScreen();
  });

  test('the countdown shows the seconds that remain', async () => {
    const app = await renderAddDevice();

    await app.advance(6000);
    await app.run(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('9 seconds left')).toBeOnTheScreen();
  });

  test('a scan with no result ends in "No devices found"', async () => {
    const app = await renderAddDevice();

    await app.advance(SCAN_MS);

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
  });

  test('Retry finds a device that was switched on after the scan', async () => {
    const app = await renderAddDevice();
    await app.advance(SCAN_MS);
    app.phone.connector.addDevice();

    await app.tap('Retry');

    expect(screen.getByText('Fake Pad')).toBeOnTheScreen();
  });

  test('Retry after a failed scan finds the device', async () => {
    const app = await renderFailedScan(new Error('scan failed'));

    await app.tap('Retry');

    expect(screen.getByText('Fake Pad')).toBeOnTheScreen();
  });

  test('leaving the screen ends the scan', async () => {
    const app = await renderAddDevice();

    await app.tap('Back');

    expect(app.phone.connector).toMatchObject({
      scanCount: 1,
      activeScanCount: 0,
    });
  });

  test('the help lists what to check', async () => {
    const app = await renderAddDevice();

    await app.tap('Can’t see your device?');

    expect(screen.getByText('Close other fitness apps')).toBeOnTheScreen();
  });
});

describe('without Bluetooth', () => {
  test('a blocked permission links to the app settings', async () => {
    const phone = createTestPhone();
    phone.permissions.bluetoothStatus = 'blocked';
    const app = await renderAddDevice(phone);

    await app.tap('Open settings');

    expect(phone.permissions.openedSettings).toEqual(['app']);
  });

  test('a denied permission can be requested again', async () => {
    const phone = createPhoneNearPad();
    phone.permissions.bluetoothStatus = 'denied';
    phone.permissions.promptResult = 'denied';
    const app = await renderAddDevice(phone);
    phone.permissions.promptResult = 'granted';

    await app.tap('Allow access');

    expect(screen.getByText('Fake Pad')).toBeOnTheScreen();
  });

  test('the scan starts with no tap once Bluetooth is on', async () => {
    const phone = createPhoneNearPad();
    phone.connector.setBluetoothState('off');
    const app = await renderAddDevice(phone);

    await app.run(() => phone.connector.setBluetoothState('on'));

    expect(screen.getByText('Fake Pad')).toBeOnTheScreen();
  });

  test('a phone without Bluetooth Low Energy is told that it cannot connect', async () => {
    const phone = createTestPhone();
    phone.connector.setBluetoothState('unsupported');

    await renderAddDevice(phone);

    expect(screen.getByText('This phone can’t connect')).toBeOnTheScreen();
  });
});

describe('with Location off on Android 11', () => {
  test('the screen links to the location settings', async () => {
    const app = await renderFailedScan(new LocationOffError());

    await app.tap('Turn on Location');

    expect(app.phone.permissions.openedSettings).toEqual(['location']);
  });

  test('the scan restarts on the return from the settings', async () => {
    const app = await renderFailedScan(new LocationOffError());

    await app.run(() => app.phone.lifecycle.setForeground(false));
    await app.run(() => app.phone.lifecycle.setForeground(true));

    expect(screen.getByText('Fake Pad')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  test('a tapped device is saved and appears connected on Home', async () => {
    const app = await renderAddDevice(createPhoneNearPad());

    await app.tap(/Fake Pad/);

    expect(selectSavedDevices(app.store.getState())).toHaveLength(1);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('a pending connection names the device', async () => {
    const app = await renderAddDevice(createPhoneNearPad());
    app.phone.connector.devices[0]!.switchOff();

    await app.run(() => {
      fireEvent.press(screen.getByText('Fake Pad'));
    });

    expect(screen.getByText('Connecting to Fake Pad…')).toBeOnTheScreen();
  });

  test('Retry after a failed connection connects to the same device', async () => {
    const app = await renderAddDevice(createPhoneNearPad());
    app.phone.connector.connectionError = new Error('connection refused');
    await app.tap(/Fake Pad/);
    app.phone.connector.connectionError = null;

    await app.tap('Retry');

    expect(screen.getByText('Fake Pad is ready to use.')).toBeOnTheScreen();
  });

  test('an unsupported device is named as unsupported', async () => {
    const app = await renderAddDevice(createPhoneNearPad());
    app.phone.connector.connectionError = new UnsupportedDeviceError();

    await app.tap(/Fake Pad/);

    expect(screen.getByText('Fake Pad isn’t supported')).toBeOnTheScreen();
  });
});
