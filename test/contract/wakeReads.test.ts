import {expandUuid} from '../../src/devices/gatt';
import {createFixture} from './createFixture';

/** A polled pad whose only readable characteristic is in `serviceUuid`. */
async function connectPolledPad(serviceUuid = expandUuid('180a')) {
  const fixture = createFixture('walkingPadA1');
  const connection = fixture.device.acceptConnection();
  const readable = {...connection.characteristics[0], serviceUuid};
  connection.characteristics[0] = readable;
  const read = jest
    .spyOn(connection, 'read')
    .mockImplementation(
      () =>
        new Promise(resolve =>
          fixture.clock.setTimeout(() => resolve(new Uint8Array()), 100),
        ),
    );
  jest.spyOn(fixture.transport, 'connect').mockResolvedValue(connection);
  const handleStatus = jest.fn();
  (await fixture.connect()).onStatus(handleStatus);
  return {...fixture, read, handleStatus};
}

test('a polled pad is not read in the foreground', async () => {
  const {clock, read} = await connectPolledPad();
  await clock.advance(10_000);
  expect(read).not.toHaveBeenCalled();
});

test('a pad without Device Information is polled while timers are suspended', async () => {
  const {clock, suspendApp, handleStatus} = await connectPolledPad(
    expandUuid('ff10'),
  );
  suspendApp();
  await clock.advance(10_000);
  handleStatus.mockClear();
  await clock.advance(1000);
  expect(handleStatus).toHaveBeenCalled();
});

test('a failed read does not end the polls while timers are suspended', async () => {
  const {clock, suspendApp, read, handleStatus} = await connectPolledPad();
  read.mockImplementation(
    () =>
      new Promise((_resolve, reject) =>
        clock.setTimeout(() => reject(new Error('GATT')), 100),
      ),
  );
  suspendApp();
  await clock.advance(10_000);
  handleStatus.mockClear();
  await clock.advance(1000);
  expect(handleStatus).toHaveBeenCalled();
});
