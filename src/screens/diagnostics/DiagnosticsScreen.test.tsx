import {screen} from '@testing-library/react-native';
import {renderControlScreen} from '../../../test/support/controlSteps';
import {selectActiveDevice} from '../../store/devicesSlice';

async function renderDiagnostics() {
  const {app, device} = await renderControlScreen({
    capabilities: ['speed', 'incline', 'flow', 'burn'],
    inclineRange: {min: 0, max: 9, increment: 1},
  });
  await app.tap('Diagnostics');
  return {app, device};
}

test('the protocol, ranges and vibration modes are listed', async () => {
  await renderDiagnostics();

  expect(screen.getByText('fake')).toBeOnTheScreen();
  expect(screen.getByText('0.5 to 6.0 km/h')).toBeOnTheScreen();
  expect(screen.getByText('0 to 9%')).toBeOnTheScreen();
  expect(screen.getByText('Flow, Burn')).toBeOnTheScreen();
});

test("the device's frame log is shared as a JSON file", async () => {
  const {app, device} = await renderDiagnostics();
  const exportFrameLog = jest.spyOn(app.phone.connector, 'exportFrameLog');

  await app.tap('Share connection log');

  expect(exportFrameLog).toHaveBeenCalledWith(device.bleId);
  expect(app.phone.files.sharedFiles).toEqual([
    {name: 'treadle-fake-log.json', mimeType: 'application/json', text: '[]'},
  ]);
});

test('a failed share is reported to the user', async () => {
  const {app} = await renderDiagnostics();
  app.phone.files.shouldFail = true;

  await app.tap('Share connection log');

  expect(screen.getByText(/Couldn’t share the log/)).toBeOnTheScreen();
});

test('a removed device leads to Add Device', async () => {
  const {app} = await renderDiagnostics();
  const {id} = selectActiveDevice(app.store.getState())!;
  await app.run(() => app.tasks.devices.removeDevice(id));

  await app.tap('Add it again');

  expect(screen.getByText('Can’t see your device?')).toBeOnTheScreen();
});
