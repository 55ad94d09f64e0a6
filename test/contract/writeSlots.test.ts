import type {DeviceModelId} from '../../dev/simulator/catalogue';
import {createRunningFixture, PROTOCOL_PAD_IDS} from './createFixture';

/** Together they begin a burst in every phase of every poll interval. */
const OFFSETS_MS = [0, 90, 180, 270, 360, 450, 540, 630, 720];

/** The longest time, in write intervals, from a burst's last command to its write. */
async function measureWorstDelay(
  id: DeviceModelId,
  tapCounts: number[],
  lastCommand = {cmd: 'setSpeed', value: 4},
) {
  const {clock, link, device} = await createRunningFixture(id);
  const delaysMs: number[] = [];
  for (const tapCount of tapCounts) {
    for (const offsetMs of OFFSETS_MS) {
      await clock.advance(offsetMs);
      for (let index = 1; index < tapCount; index++) {
        link.send({cmd: 'setSpeed', value: 2 + (index % 10) / 10});
        await clock.advance(100);
      }
      const tapMs = clock.now();
      device.commandLog.length = 0;
      link.send(lastCommand);
      await clock.advance(3000);
      expect(device.commandLog[0]).toMatchObject(lastCommand);
      delaysMs.push(device.commandLog[0].timeMs - tapMs);
    }
  }
  return Math.max(...delaysMs) / link.writeIntervalMs;
}

test.each(PROTOCOL_PAD_IDS)(
  'the last of up to 20 taps in 2 s reaches %s within one write interval',
  async id => {
    expect(await measureWorstDelay(id, [1, 7, 20])).toBeLessThanOrEqual(1);
  },
);

test.each(PROTOCOL_PAD_IDS.filter(id => id !== 'walkingPadA1'))(
  'the last target of a long hold reaches %s within one write interval',
  async id => {
    expect(await measureWorstDelay(id, [29, 33, 64])).toBeLessThanOrEqual(1);
  },
);

test('the last target of a long hold waits for at most one KingSmith poll', async () => {
  const actual = await measureWorstDelay('walkingPadA1', [29, 33, 64]);
  expect(actual).toBeLessThanOrEqual((700 + 750) / 700);
});

test.each(PROTOCOL_PAD_IDS)(
  'Stop reaches %s within one write interval at any moment of a hold',
  async id => {
    for (let tapCount = 28; tapCount < 43; tapCount += 2) {
      const {clock, link, device} = await createRunningFixture(id);
      for (let index = 0; index < tapCount; index++) {
        await clock.advance(100);
        link.send({cmd: 'setSpeed', value: 2 + (index % 10) / 10});
      }
      device.commandLog.length = 0;
      link.send({cmd: 'stop'});
      await clock.advance(link.writeIntervalMs);
      expect(device.commandLog).toMatchObject([{cmd: 'stop'}]);
    }
  },
);
