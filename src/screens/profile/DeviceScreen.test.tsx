import {screen} from '@testing-library/react-native';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {renderGuestProfile} from '../../../test/support/profileSteps';
import {selectActiveDevice, selectSavedDevices} from '../../store/devicesSlice';

/** Opens a saved plate while a pad is the active device. */
async function renderPlateScreen() {
  const app = await renderGuestProfile();
  await app.addDevice(FAKE_PLATE);
  const pad = await app.addDevice();
  await app.tap(/Last used today/);
  return {app, pad};
}

test('a renamed device shows its new name on Profile', async () => {
  const {app} = await renderPlateScreen();
  await app.tap('Rename');
  await app.fill('Name', ' Studio plate ');
  await app.tap('Save');
  await app.tap('Back');

  expect(screen.getByRole('button', {name: /^Studio plate/})).toBeOnTheScreen();
});

test('Use this device connects to it', async () => {
  const {app} = await renderPlateScreen();
  await app.tap('Use this device');
  await app.advance(2000);

  expect(selectActiveDevice(app.store.getState())?.type).toBe('vibration');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('a confirmed removal returns to Profile without the device', async () => {
  const {app} = await renderPlateScreen();
  await app.tap('Remove device');
  await app.tap('Remove');

  expect(selectSavedDevices(app.store.getState())).toMatchObject([
    {type: 'pad'},
  ]);
  expect(screen.getByText('Body and goals')).toBeOnTheScreen();
});

test('a session disables the removal in an open dialog', async () => {
  const {app, pad} = await renderPlateScreen();
  await app.tap('Remove device');
  pad.pressRemote({cmd: 'start'});
  await app.advance(5000);

  expect(screen.getByRole('button', {name: 'Remove'})).toBeDisabled();
});

test('a session disables device changes', async () => {
  const {app, pad} = await renderPlateScreen();
  pad.pressRemote({cmd: 'start'});
  await app.advance(5000);

  for (const name of ['Use this device', 'Rename', 'Remove device']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});

test('a dialog left open does not cover the control screen', async () => {
  const {app, pad} = await renderPlateScreen();
  await app.tap('Rename');
  pad.pressRemote({cmd: 'start'});
  await app.advance(5000);
  await app.tap('Open workout controls');

  expect(screen.queryByText('Rename device')).toBeNull();
  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
});
