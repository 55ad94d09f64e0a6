import {formatSpeed} from '../../src/domain/format';
import {convertToKm} from '../../src/domain/units';
import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

const TWO_MPH_KMH = convertToKm(2, 'mi');

test.each(['ftmsPad', 'walkingPadA1', 'fitshowMphPad'] as const)(
  'on %s each tap in miles changes the speed by 0.1 mph',
  async modelId => {
    const {phone, pad} = await connectSimulatedDevice(modelId);
    await phone.account.updateProfile({units: 'mi'});
    phone.workout.startWalk();
    phone.workout.setSpeed(TWO_MPH_KMH);
    await phone.advanceSec(15);

    const actual: string[] = [];
    for (const direction of [1, 1, 1, 1, 1, -1, -1, -1, -1, -1] as const) {
      phone.workout.stepSpeed(direction);
      await phone.advanceSec(3);
      actual.push(formatSpeed(phone.live.targetSpeedKmh!, 'mi'));
    }

    expect(actual.join(' ')).toBe('2.1 2.2 2.3 2.4 2.5 2.4 2.3 2.2 2.1 2.0');
    expect(formatSpeed(pad.getState().speedKmh, 'mi')).toBe('2.0');
  },
);

test('a pad that is known to take mph runs at the chosen 2.0 mph', async () => {
  const {phone, pad} = await connectSimulatedDevice('toggleMphPad', {
    isTargetUnitVerified: false,
  });
  phone.workout.startWalk();
  phone.workout.setSpeed(TWO_MPH_KMH);
  await phone.advanceSec(30);

  expect(formatSpeed(pad.getState().speedKmh, 'mi')).toBe('2.0');
});

describe.each(['ftmsPad', 'fullPad'] as const)(
  '%s unexpectedly takes mph',
  modelId => {
    async function askForTwoMph() {
      const fixture = await connectSimulatedDevice(modelId, {
        isTargetUnitVerified: false,
      });
      const {phone, pad} = fixture;
      pad.overrideQuirks({takesMphTargets: true});
      const speedsKmh: number[] = [];
      pad.onChange(() => speedsKmh.push(pad.getState().speedKmh));
      phone.workout.startWalk();
      phone.workout.setSpeed(TWO_MPH_KMH);
      await phone.advanceSec(30);
      return {...fixture, speedsKmh};
    }

    test('it is stopped with a message, below the chosen speed', async () => {
      const {phone, pad, speedsKmh} = await askForTwoMph();

      expect(pad.getState().phase).toBe('idle');
      expect(phone.toasts.join()).toContain('faster than you asked');
      expect(Math.max(...speedsKmh)).toBeLessThan(TWO_MPH_KMH);
    });

    test('the next walk runs at the chosen speed', async () => {
      const {phone, pad} = await askForTwoMph();
      phone.workout.startWalk();
      phone.workout.setSpeed(TWO_MPH_KMH);
      await phone.advanceSec(30);

      expect(formatSpeed(pad.getState().speedKmh, 'mi')).toBe('2.0');
      expect(phone.activeDevice).toMatchObject({
        targetUnit: 'mph',
        isTargetUnitVerified: true,
      });
    });
  },
);

test('a km/h pad that was mistaken for an mph pad recovers after one walk', async () => {
  const {phone, pad} = await connectSimulatedDevice('ftmsPad', {
    isTargetUnitVerified: false,
  });
  const walkAtRemoteSpeed = async (afterTap = () => {}) => {
    phone.workout.startWalk();
    await phone.advanceSec(8);
    pad.remote.setSpeed(3.5);
    await phone.advanceSec(5);
    phone.workout.stepSpeed(1);
    afterTap();
    await phone.advanceSec(10);
    const {speedKmh} = pad.getState();
    phone.workout.stop();
    await phone.advanceSec(15);
    return speedKmh;
  };
  await walkAtRemoteSpeed(() => pad.remote.setSpeed(5.5));
  expect(phone.activeDevice.targetUnit).toBe('mph');

  await walkAtRemoteSpeed();

  expect(await walkAtRemoteSpeed()).toBe(3.6);
});

test.each(PROTOCOL_PAD_IDS)(
  '%s gets no target below its range after a mistaken correction',
  async modelId => {
    const {phone, pad, listCommands} = await connectSimulatedDevice(modelId);
    phone.devices.recordTargetUnit(phone.activeDevice.id, {
      targetUnit: 'mph',
      isTargetUnitVerified: false,
    });
    phone.devices.reconnect();
    await phone.advanceSec(5);
    phone.workout.startWalk();
    await phone.advanceSec(10);
    pad.remote.setSpeed(3);
    await phone.advanceSec(5);
    phone.workout.setSpeed(0);
    await phone.advanceSec(2);

    expect(listCommands('setSpeed').at(-1).value).toBe(pad.model.minSpeedKmh);
  },
);

test('a verified pad that is switched to miles is stopped and corrected', async () => {
  const {phone, pad} = await connectSimulatedDevice('merachPad');
  pad.overrideQuirks({takesMphTargets: true});
  phone.workout.startWalk();
  phone.workout.setSpeed(3);
  await phone.advanceSec(30);

  expect(pad.getState().phase).toBe('idle');
  expect(phone.activeDevice.targetUnit).toBe('mph');
});

test.each(['fullPad', 'speraxRm01', 'urevoPad'] as const)(
  'Pet Mode in miles never runs %s above 3.0 km/h',
  async modelId => {
    const {phone, pad} = await connectSimulatedDevice(modelId);
    await phone.account.updateProfile({units: 'mi'});
    phone.workout.startWalk('pet');
    await phone.advanceSec(10);
    for (let tapCount = 0; tapCount < 30; tapCount++) {
      phone.workout.stepSpeed(1);
      await phone.advanceSec(1);
    }

    expect(phone.live.current?.mode).toBe('pet');
    expect(pad.getState().speedKmh).toBeGreaterThan(2.8);
    expect(pad.getState().speedKmh).toBeLessThanOrEqual(3);
  },
);
