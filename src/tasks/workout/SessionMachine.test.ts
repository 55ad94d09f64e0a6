import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {
  connectFakeDevice,
  walkOnFakePad,
} from '../../../test/support/TaskPhone';

describe('starting', () => {
  test('a start that has no effect is not retried, and the user is told', async () => {
    const {phone, device} = await connectFakeDevice();
    device.isIgnoringCommands = true;
    phone.workout.startWalk();
    phone.workout.startWalk();
    await phone.advanceSec(60);

    expect(device.commands.filter(({cmd}) => cmd === 'start')).toHaveLength(1);
    expect(phone.live.current).toBeNull();
    expect(phone.toasts).toEqual(['Your device did not start. Try again.']);
  });

  test('a start with no link is not replayed on reconnect', async () => {
    const {phone, device} = await connectFakeDevice();
    device.setInRange(false);
    phone.workout.startWalk();
    device.setInRange(true);
    await phone.advanceSec(5);

    expect(device.commands).toEqual([]);
    expect(phone.toasts.join()).toContain('not connected');
  });

  test('a mode without its capability does not start', async () => {
    const {phone, device} = await connectFakeDevice({capabilities: ['speed']});
    phone.workout.startWalk('pet');
    phone.workout.startVibration({mode: 'flow', intensity: 1, minutes: 1});
    expect(device.commands).toEqual([]);
  });

  test('vibration does not start until the belt is stationary', async () => {
    const {phone, device} = await connectFakeDevice({
      capabilities: ['speed', 'flow'],
    });
    phone.workout.startWalk();
    await phone.advanceSec(5);
    device.isIgnoringCommands = true;
    phone.workout.stop();
    phone.workout.startVibration({mode: 'flow', intensity: 1, minutes: 1});

    expect(device.commands.at(-1)).toEqual({cmd: 'stop'});
    expect(phone.toasts.join()).toContain('Wait until');
  });

  test('with automatic recording off, only Start records a running belt', async () => {
    const {phone, device} = await connectFakeDevice();
    await phone.runtime.tasks.settings.update({isAutoRecordEnabled: false});
    device.pressRemote({cmd: 'start'});
    await phone.advanceSec(100);
    expect(phone.live.current).toBeNull();

    phone.workout.startWalk();
    await phone.advanceSec(70);

    expect(phone.live.totals.durationSec).toBe(70);
    expect(device.commands).toEqual([]);
  });

  test('the remote begins no session on the Welcome screen', async () => {
    const {phone, device} = await connectFakeDevice();
    await phone.account.eraseGuestData();
    device.pressRemote({cmd: 'start'});
    await phone.advanceSec(5);
    expect(phone.live.current).toBeNull();
  });
});

describe('pausing', () => {
  test('paused time is not counted', async () => {
    const {phone} = await walkOnFakePad(40);
    phone.workout.pause();
    await phone.advanceSec(100);
    phone.workout.resume();
    await phone.advanceSec(30);
    expect(phone.live.totals.durationSec).toBe(70);
  });

  test('a pause that has no effect returns to running, and the user is told', async () => {
    const {phone, device} = await walkOnFakePad(10);
    device.isIgnoringCommands = true;
    phone.workout.pause();
    await phone.advanceSec(5);

    expect(phone.live.current?.phase).toBe('running');
    expect(phone.toasts.join()).toContain('did not pause');
  });

  test.each([false, true])(
    'a session paused for 10 min is saved (timers suspended: %s)',
    async isSuspended => {
      const {phone} = await walkOnFakePad(90);
      phone.workout.pause();
      await phone.advanceSec(600);
      expect(phone.live.current?.phase).toBe('paused');
      if (isSuspended) {
        phone.appClock.suspend();
      }
      await phone.advanceSec(1);

      expect(await phone.listWorkouts()).toMatchObject([{durationSec: 90}]);
    },
  );

  test('the end of a pause in Auto leaves Auto', async () => {
    const {phone, device} = await connectFakeDevice();
    phone.workout.startWalk('auto');
    await phone.advanceSec(90);
    device.pressRemote({cmd: 'pause'});
    await phone.advanceSec(602);
    expect(device.mode).toBe('manual');
  });
});

describe('a lost link', () => {
  test('saves a partial workout 10 s after the last status, with a warning', async () => {
    const {phone, device} = await walkOnFakePad(180);
    device.switchOff();
    await phone.advanceSec(9.9);
    expect(phone.live.current?.isReconnecting).toBe(true);

    await phone.advanceSec(0.1);

    expect(await phone.listWorkouts()).toMatchObject([
      {durationSec: 180, isPartial: true},
    ]);
    expect(phone.toasts.join()).toContain('belt may still be moving');
  });

  test('is assumed after 5 s without a status', async () => {
    const {phone, device} = await walkOnFakePad(180);
    device.isSilent = true;
    await phone.advanceSec(10);
    expect(await phone.listWorkouts()).toMatchObject([{isPartial: true}]);
  });

  test('in a pause does not claim that the belt may be moving', async () => {
    const {phone, device} = await walkOnFakePad(180);
    device.pressRemote({cmd: 'stop'});
    await phone.advanceSec(5);
    device.switchOff();
    await phone.advanceSec(10);
    expect(phone.toasts).toEqual(['Connection lost. Your workout was saved.']);
  });
});

describe('Pet Mode', () => {
  async function walkPet(durationSec) {
    const fixture = await connectFakeDevice();
    fixture.phone.workout.startWalk('pet');
    fixture.phone.workout.setSpeed(6);
    await fixture.phone.advanceSec(durationSec);
    return fixture;
  }

  test('caps any chosen speed at 3.0 km/h', async () => {
    const {device} = await walkPet(5);
    expect(device.speedKmh).toBe(3);
  });

  test('stops a belt that the remote takes above the cap', async () => {
    const {phone, device} = await walkPet(5);
    device.pressRemote({cmd: 'setSpeed', value: 3.1});
    await phone.advanceSec(1);

    expect(device.state).toBe('idle');
    expect(phone.toasts.join()).toContain('Pet Mode limit');
  });

  test('has no pause', async () => {
    const {phone, device} = await walkPet(5);
    phone.workout.pause();
    expect(device.state).toBe('running');
  });

  test('stops after 30 min, with distance and points but no steps or calories', async () => {
    const {phone, device} = await walkPet(1800);

    expect(device.state).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([
      {
        mode: 'pet',
        durationSec: 1800,
        distanceM: expect.closeTo(1500, -1),
        steps: 0,
        calories: 0,
        pointsAwarded: 30,
      },
    ]);
  });

  test.each([2, 120])(
    'stops the belt after a link drop of %d s, and records no Manual walk',
    async dropSec => {
      const {phone, device} = await walkPet(90);
      device.setInRange(false);
      await phone.advanceSec(dropSec);
      device.setInRange(true);
      await phone.advanceSec(3);

      expect(device.state).toBe('idle');
      expect(phone.live.current).toBeNull();
      expect(await phone.listWorkouts()).toMatchObject([{mode: 'pet'}]);
    },
  );

  test('stops the belt after a relaunch', async () => {
    const {phone, device} = await walkPet(90);
    await phone.relaunch();
    await phone.advanceSec(3);

    expect(device.state).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([{mode: 'pet'}]);
  });
});

describe('vibration', () => {
  async function vibrate(durationSec) {
    const fixture = await connectFakeDevice(FAKE_PLATE);
    const {phone} = fixture;
    phone.workout.startVibration({mode: 'burn', intensity: 7, minutes: 2});
    await phone.advanceSec(durationSec);
    return fixture;
  }

  test('stops at the end of its timer', async () => {
    const {phone, device} = await vibrate(120);

    expect(device.state).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([
      {mode: 'burn', intensity: 7, durationSec: 120, steps: 0, calories: 5.83},
    ]);
  });

  test('saves exactly the timer when the first status after it comes late', async () => {
    const {phone, device} = await vibrate(10);
    phone.appClock.suspend();
    device.isSilent = true;
    await phone.advanceSec(300);
    device.isSilent = false;
    await phone.advanceSec(1);

    expect(device.state).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([
      {durationSec: 120, calories: 5.83},
    ]);
  });

  test("stops on time although the plate's counter has frozen", async () => {
    const {phone, device} = await vibrate(10);
    device.statusOverrides = {elapsedSec: 10};
    await phone.advanceSec(110);
    expect(device.state).toBe('idle');
  });

  test('sends and saves a changed intensity, up to 10', async () => {
    const {phone, device} = await vibrate(70);
    phone.workout.setIntensity(11);
    expect(device.commands.at(-1)).toEqual({cmd: 'setIntensity', value: 10});
    phone.workout.stop();
    expect(await phone.listWorkouts()).toMatchObject([{intensity: 10}]);
  });

  test('started by the remote is not recorded as a walk', async () => {
    const {phone, device} = await connectFakeDevice(FAKE_PLATE);
    device.pressRemote({cmd: 'start'});
    await phone.advanceSec(5);
    expect(phone.live.current).toBeNull();
  });
});
