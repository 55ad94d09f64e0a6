import {connectFakeDevice} from '../../../test/support/TaskPhone';

const PROGRAM_PLAN = {
  kind: 'program',
  program: {
    id: 'test',
    name: 'Test',
    segments: [2, 9, 3].map(speedKmh => ({durationSec: 30, speedKmh})),
  },
};

async function startPlan(plan, durationSec, mode = 'manual') {
  const fixture = await connectFakeDevice();
  fixture.phone.workout.startWalk(mode, plan);
  await fixture.phone.advanceSec(durationSec);
  return fixture;
}

test("a program sets each speed within the device's range, then stops", async () => {
  const {phone, device} = await startPlan(PROGRAM_PLAN, 90);

  expect(device.commands.slice(2)).toEqual([
    {cmd: 'setSpeed', value: 2},
    {cmd: 'setSpeed', value: 6},
    {cmd: 'setSpeed', value: 3},
    {cmd: 'stop'},
  ]);
  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 90}]);
  expect(phone.live.lastEnded.reason).toBe('completed');
});

test('one cue precedes a rise, and none a fall', async () => {
  const {phone, device} = await startPlan(PROGRAM_PLAN, 20);
  const {calls} = phone.standIns.haptics;
  calls.length = 0;
  await phone.advanceSec(7);
  expect(calls).toEqual(['cue']);
  expect(device.speedKmh).toBe(2);

  await phone.advanceSec(50);

  expect(calls).toEqual(['cue']);
});

test("a segment has no cue when the belt is already at the device's maximum", async () => {
  const segments = [8, 9].map(speedKmh => ({durationSec: 30, speedKmh}));
  const program = {...PROGRAM_PLAN.program, segments};
  const {phone} = await startPlan({...PROGRAM_PLAN, program}, 20);
  const {calls} = phone.standIns.haptics;
  calls.length = 0;

  await phone.advanceSec(20);

  expect(calls).toEqual([]);
});

test('a manual change holds until the next segment', async () => {
  const {phone, device} = await startPlan(PROGRAM_PLAN, 10);
  phone.workout.setSpeed(1);
  await phone.advanceSec(19);
  expect(device.speedKmh).toBe(1);
  await phone.advanceSec(1);
  expect(device.speedKmh).toBe(6);
});

test('a paused program sends nothing, and Resume returns to its segment', async () => {
  const {phone, device} = await startPlan(PROGRAM_PLAN, 20);
  device.pressRemote({cmd: 'pause'});
  device.commands.length = 0;
  await phone.advanceSec(200);
  expect(device.commands).toEqual([]);

  phone.workout.resume();
  await phone.advanceSec(3);

  expect(device.speedKmh).toBe(2);
});

test('a segment that begins while the belt slows writes no speed', async () => {
  const {phone, device} = await startPlan(PROGRAM_PLAN, 29);
  device.pressRemote({cmd: 'setSpeed', value: 1});
  await phone.advanceSec(1);
  expect(device.speedKmh).toBe(1);
});

describe('after a lost link has ended its session', () => {
  async function interruptPlan(plan, durationSec, outageSec) {
    const fixture = await startPlan(plan, durationSec);
    const {phone, device} = fixture;
    device.setInRange(false);
    device.commands.length = 0;
    await phone.advanceSec(outageSec);
    device.setInRange(true);
    return fixture;
  }

  test('a program sets no more speeds, and stops the belt at its end', async () => {
    const {phone, device} = await interruptPlan(PROGRAM_PLAN, 20, 15);
    await phone.advanceSec(100);

    expect(device.commands).toEqual([{cmd: 'stop'}]);
    expect(await phone.listWorkouts()).toMatchObject([{durationSec: 90}]);
  });

  const TARGET_PLAN = {
    kind: 'target',
    target: {metric: 'durationSec', value: 300},
  };

  test('a target counts both parts of the walk', async () => {
    const {phone, device} = await interruptPlan(TARGET_PLAN, 100, 30);
    await phone.advanceSec(300);

    expect(device.state).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([
      {durationSec: 100},
      {durationSec: 200},
    ]);
  });

  test('a target that passed in the outage stops the belt on reconnect', async () => {
    const {phone, device} = await interruptPlan(TARGET_PLAN, 100, 400);
    await phone.advanceSec(30);
    expect(device.commands).toEqual([{cmd: 'stop'}]);
  });

  test('a target does not stop a later walk', async () => {
    const {phone, device} = await interruptPlan(TARGET_PLAN, 100, 15);
    device.setInRange(false);
    device.pressRemote({cmd: 'stop'});
    await phone.advanceSec(3600);
    device.pressRemote({cmd: 'start'});
    await phone.advanceSec(400);
    device.setInRange(true);
    await phone.advanceSec(30);

    expect(phone.live.current.phase).toBe('running');
    expect(device.commands).toEqual([]);
  });
});

test.each([
  ['durationSec', 120],
  ['distanceM', 20],
  ['steps', 30],
])('a target of %s %d stops the belt', async (metric, value) => {
  const plan = {kind: 'target', target: {metric, value}};
  const {phone, device} = await startPlan(plan, 200);

  expect(device.state).toBe('idle');
  expect(await phone.listWorkouts()).toMatchObject([{[metric]: value}]);
});

test.each([
  ['program', PROGRAM_PLAN],
  ['target', {kind: 'target', target: {metric: 'steps', value: 100}}],
])('Pet Mode does not start with a %s', async (_title, plan) => {
  const {device} = await startPlan(plan, 5, 'pet');
  expect(device.commands).toEqual([]);
});
