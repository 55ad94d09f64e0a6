import {SAM} from '../support/AccountPhone';
import {toDiscoveredDevice} from '../support/FakeDeviceConnector';
import {connectFakeDevice, walkOnFakePad} from '../support/TaskPhone';

async function connectAsSam() {
  const fixture = await connectFakeDevice();
  fixture.phone.server.tables.addAccount(SAM);
  await fixture.phone.account.signIn(SAM);
  await fixture.phone.advanceSec(0);
  return fixture;
}

test('a walk is controlled and saved while the server does not answer', async () => {
  const {phone} = await connectAsSam();
  phone.server.delayMs = 3_600_000;
  phone.account.sync.requestSync();

  phone.workout.startWalk();
  await phone.advanceSec(60);
  phone.workout.stop();

  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 60}]);
});

test('a saved device stays on the phone after a sign-out', async () => {
  const {phone} = await connectAsSam();
  const expected = phone.activeDevice.id;

  await phone.account.signOut();
  await phone.relaunch();

  expect(phone.state.devices.saved).toMatchObject([{id: expected}]);
});

test('a profile edit does not change a saved workout', async () => {
  const {phone} = await walkOnFakePad(60);
  phone.workout.stop();
  const [expected] = await phone.listWorkouts();

  await phone.account.updateProfile({weightKg: 120, strideCm: 40});

  expect(await phone.listWorkouts()).toEqual([expected]);
});

test('a failed pairing goes to the crash reporter as a Bluetooth fault', async () => {
  const {phone, connector} = await connectAsSam();
  const error = new Error('GATT error 133');
  connector.connectionError = error;

  await phone.devices.pair(toDiscoveredDevice(connector.addDevice()));

  expect(phone.standIns.crashReporter.errors).toEqual([
    {area: 'bluetooth', error},
  ]);
});
