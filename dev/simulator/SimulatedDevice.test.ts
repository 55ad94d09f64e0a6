import {createTestClock} from '../../test/support/createTestClock';
import {SimulatedBleTransport} from './SimulatedBleTransport';

async function createWalkedDevice(id, durationSec, quirks = {}) {
  const clock = createTestClock();
  const device = new SimulatedBleTransport(clock, [id]).getDevice(id);
  device.overrideQuirks({countdownSec: 0, ...quirks});
  device.remote.start(3.6);
  await clock.advance(durationSec * 1000);
  return {clock, device};
}

test('the counters follow the speed', async () => {
  const {device} = await createWalkedDevice('ftmsPad', 700);
  expect(device.getState()).toMatchObject({
    elapsedSec: 700,
    distanceM: 700,
    steps: 1000,
  });
});

test('the timer of wrappingPad wraps at 6000 s', async () => {
  const {device} = await createWalkedDevice('wrappingPad', 6005);
  expect(device.getState().elapsedSec).toBe(5);
});

test.each([
  ['pause', {}, 60],
  ['pause', {resetsCountersOnPause: true}, 0],
  ['stop', {}, 0],
  ['stop', {keepsCountersAfterStop: true}, 60],
])('%s with %j leaves %d m', async (action, quirks, expected) => {
  const {clock, device} = await createWalkedDevice('ftmsPad', 60, quirks);
  device.remote[action]();
  await clock.advance(5000);
  expect(device.getState().distanceM).toBe(expected);
});

test('the belt keeps running out of range', async () => {
  const {clock, device} = await createWalkedDevice('ftmsPad', 10);
  device.setInRange(false);
  await clock.advance(10000);
  expect(device.getState().elapsedSec).toBe(20);
});

test('losing power stops the belt and clears the counters', async () => {
  const {device} = await createWalkedDevice('ftmsPad', 10);
  device.setPowered(false);
  expect(device.getState()).toMatchObject({speedKmh: 0, elapsedSec: 0});
});
