import {setPowered} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';

const SCAN_MS = 15_000;

test.beforeEach(({phone}) => phone.launchAsGuest());

test('Add Device while it scans and connects', async ({phone}) => {
  await phone.tap('Add a device');
  await phone.skip(3000);
  await phone.capture('add-device-scanning');
  await phone.skip(SCAN_MS);
  await phone.capture('add-device-results');
  await phone.tap('Can’t see your device?');
  await phone.capture('add-device-help');
  await phone.tap('Got it');
  await setPowered(phone, 'ftmsPad', false);
  await phone.tap(/Stride S1/);
  await phone.capture('add-device-connecting');
  await phone.skip(60_000);
  await phone.getControl('Retry').waitFor();
  await phone.capture('add-device-failed');
});

test('Add Device with no device and with an unsupported one', async ({
  phone,
}) => {
  await phone.page.evaluate(() =>
    window.preview.bluetooth.devices.forEach(device =>
      device.setPowered(false),
    ),
  );
  await phone.tap('Add a device');
  await phone.skip(SCAN_MS);
  await phone.getText('No devices found').waitFor();
  await phone.capture('add-device-none');
  await setPowered(phone, 'unsupportedDevice', true);
  await phone.tap('Retry');
  await phone.tap(/YESOUL/);
  await phone.getText(/isn’t supported/).waitFor();
  await phone.capture('add-device-unsupported');
});

test('Add Device without Bluetooth', async ({phone}) => {
  await phone.page.evaluate(() => {
    const {standIns, bluetooth} = window.preview;
    standIns.permissions.bluetoothStatus = 'denied';
    standIns.permissions.promptResult = 'denied';
    bluetooth.setState('off');
  });
  await phone.tap('Add a device');
  await phone.capture('add-device-permission');
  await phone.page.evaluate(() => {
    window.preview.standIns.permissions.promptResult = 'granted';
  });
  await phone.tap('Allow access');
  await phone.capture('add-device-bluetooth-off');
  await phone.page.evaluate(() =>
    window.preview.bluetooth.setState('unsupported'),
  );
  await phone.capture('add-device-unsupported-phone');
});

for (const [phase, name] of [
  ['failed', 'add-device-scan-failed'],
  ['locationOff', 'add-device-location-off'],
] as const) {
  test(`Add Device in the scan phase ${phase}`, async ({phone}) => {
    await phone.tap('Add a device');
    await phone.getText(/Stride S1/).waitFor();
    await phone.page.evaluate(
      payload =>
        window.preview.runtime.store.dispatch({
          type: 'devices/setScanPhase',
          payload,
        }),
      phase,
    );
    await phone.getControl('Retry').waitFor();
    await phone.capture(name);
  });
}
