import fc from 'fast-check';
import type {Workout} from '../../src/domain/workout';
import type {WorkoutPlan} from '../../src/domain/workoutPlan';
import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

type Fixture = Awaited<ReturnType<typeof connectSimulatedDevice>>;

/** The longest that a tapped start can wait for its write slot. */
const START_DELIVERY_MS = 10_000;
/** Longer than a countdown followed by a stop from the highest speed. */
const STOP_COMPLETION_MS = 20_000;
/** Covers the rounding of a speed to a wire unit of 0.1 mph. */
const RANGE_TOLERANCE_KMH = 0.01;

const SPERAX_START_KMH = 0.2;

/** Set these variables to search more sequences than the default run does. */
const {SAFETY_SEED = '20270617', SAFETY_RUN_COUNT = '20'} = process.env;

const PLANS: WorkoutPlan[] = [
  {
    kind: 'program',
    program: {
      id: 'extremes',
      name: 'Extremes',
      segments: [12, 0.5, 5, 2].map(speedKmh => ({durationSec: 10, speedKmh})),
    },
  },
  {kind: 'target', target: {metric: 'durationSec', value: 15}},
  {kind: 'target', target: {metric: 'distanceM', value: 20}},
];

/** Applies actions to a phone and a pad, and lists the safety rules that break. */
class SafetyMonitor {
  readonly violations: string[] = [];
  /** When the user last tapped a start that the pad has not received. */
  private startTapMs: number | null = null;
  /** When the user last tapped Stop, if nobody has started the pad since. */
  private stopTapMs: number | null = null;
  private isRemoteInUse = false;
  private wasStationary = true;
  private checkedCommandCount = 0;

  constructor(readonly fixture: Fixture) {
    fixture.pad.onChange(() => this.checkPad());
  }

  /** A tap that the app refuses must not excuse a later start. */
  tapStart(tap: () => void) {
    const {phone} = this.fixture;
    const {startTapMs} = this;
    const sentCount = phone.sentCommands.length;
    this.startTapMs = phone.clock.now();
    tap();
    if (phone.sentCommands.slice(sentCount).some(({cmd}) => cmd === 'start')) {
      this.stopTapMs = null;
    } else {
      this.startTapMs = startTapMs;
    }
  }

  tapStop() {
    const {phone} = this.fixture;
    this.startTapMs = null;
    this.stopTapMs = phone.clock.now();
    phone.workout.stop();
  }

  startByRemote() {
    this.isRemoteInUse = true;
    this.fixture.pad.remote.start();
    this.isRemoteInUse = false;
    this.stopTapMs = null;
  }

  checkStop() {
    const {phone, pad} = this.fixture;
    const isOverdue =
      this.stopTapMs !== null &&
      phone.clock.now() - this.stopTapMs >= STOP_COMPLETION_MS;
    const {speedKmh, isVibrating} = pad.getState();
    const isMoving = speedKmh > 0 || isVibrating;
    if (isOverdue && isMoving && phone.live.stopState !== 'warning') {
      this.violations.push('the pad moves after Stop, with no warning');
    }
  }

  private checkPad() {
    const {phone, pad} = this.fixture;
    const {phase} = pad.getState();
    const isStationary = phase === 'idle' || phase === 'paused';
    const commands = pad.commandLog.slice(this.checkedCommandCount);
    this.checkedCommandCount = pad.commandLog.length;
    if (this.wasStationary && !isStationary && !this.isRemoteInUse) {
      const isAsked =
        this.startTapMs !== null &&
        phone.clock.now() - this.startTapMs <= START_DELIVERY_MS;
      if (!isAsked) {
        this.violations.push(`unasked start by ${JSON.stringify(commands)}`);
      }
      this.startTapMs = null;
    }
    this.wasStationary = isStationary;
    // A Sperax start is a speed frame below the range, and is logged as one when
    // the remote has started the pad first.
    const isSperax = pad.model.protocol === 'sperax';
    for (const command of commands) {
      if (
        command.cmd === 'setSpeed' &&
        !(isSperax && command.value === SPERAX_START_KMH)
      ) {
        this.checkSpeed(command.value);
      }
    }
  }

  private checkSpeed(speedKmh: number) {
    const {phone, pad} = this.fixture;
    const {minSpeedKmh, maxSpeedKmh} = pad.model;
    if (
      speedKmh < minSpeedKmh - RANGE_TOLERANCE_KMH ||
      speedKmh > maxSpeedKmh + RANGE_TOLERANCE_KMH
    ) {
      this.violations.push(`setSpeed ${speedKmh} is outside the range`);
    }
    if (phone.live.current?.mode === 'pet' && speedKmh > 3) {
      this.violations.push(`setSpeed ${speedKmh} is above the Pet cap`);
    }
  }
}

/** Each action takes a random `amount` from 0 to 1. */
const ACTIONS: Record<
  string,
  (monitor: SafetyMonitor, fixture: Fixture, amount: number) => unknown
> = {
  startManual: (monitor, {phone}) =>
    monitor.tapStart(() => phone.workout.startWalk()),
  startAuto: (monitor, {phone}) =>
    monitor.tapStart(() => phone.workout.startWalk('auto')),
  startPet: (monitor, {phone}) =>
    monitor.tapStart(() => phone.workout.startWalk('pet')),
  startProgram: (monitor, {phone}) =>
    monitor.tapStart(() => phone.workout.startWalk('manual', PLANS[0])),
  startTarget: (monitor, {phone}, amount) =>
    monitor.tapStart(() =>
      phone.workout.startWalk('manual', PLANS[amount < 0.5 ? 1 : 2]),
    ),
  startVibration: (monitor, {phone}) =>
    monitor.tapStart(() =>
      phone.workout.startVibration({mode: 'tone', intensity: 5, minutes: 1}),
    ),
  resume: (monitor, {phone}) => monitor.tapStart(() => phone.workout.resume()),
  pause: (_, {phone}) => phone.workout.pause(),
  stop: monitor => monitor.tapStop(),
  stepUp: (_, {phone}) => phone.workout.stepSpeed(1),
  stepDown: (_, {phone}) => phone.workout.stepSpeed(-1),
  setSpeed: (_, {phone}, amount) => phone.workout.setSpeed(amount * 20 - 2),
  stepIncline: (_, {phone}) => phone.workout.stepIncline(1),
  switchUnits: (_, {phone}, amount) =>
    phone.account.updateProfile({units: amount < 0.5 ? 'km' : 'mi'}),
  remoteStart: monitor => monitor.startByRemote(),
  remotePause: (_, {pad}) => pad.remote.pause(),
  remoteStop: (_, {pad}) => pad.remote.stop(),
  remoteSpeed: (_, {pad}, amount) => pad.remote.setSpeed(amount * 6),
  loseWrites: (_, {pad}, amount) => pad.loseNextWrites(Math.ceil(amount * 6)),
  dropLink: (_, {pad}) => pad.dropConnection(),
  toggleRange: (_, {pad}, amount) => pad.setInRange(amount > 0.4),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  percent: fc.nat(100),
  delayMs: fc.constantFrom(0, 50, 300, 700, 1500, 2500, 4000, 9000, 21_000),
});

function expectConsistentWorkouts(workouts: Workout[]) {
  workouts.forEach((workout, index) => {
    const {durationSec, steps, distanceM, startedAt, endedAt} = workout;
    expect(durationSec).toBeGreaterThanOrEqual(60);
    expect(steps).toBeLessThanOrEqual(durationSec * 5);
    expect((distanceM / durationSec) * 3.6).toBeLessThanOrEqual(25);
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBeGreaterThanOrEqual(
      durationSec * 1000,
    );
    expect(startedAt >= (workouts[index - 1]?.endedAt ?? '')).toBe(true);
  });
}

test.each([
  ...PROTOCOL_PAD_IDS,
  'toggleMphPad',
  'kingsmithR3',
  'kingsmithZ1',
  'walkingPadR1',
  'fitshowMphPad',
] as const)(
  '%s never moves unasked, gets only allowed speeds, and stops or warns',
  async modelId => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 25, maxLength: 40}),
        fc.boolean(),
        async (steps, isTargetUnitVerified) => {
          const fixture = await connectSimulatedDevice(modelId, {
            isTargetUnitVerified,
          });
          const {phone} = fixture;
          const monitor = new SafetyMonitor(fixture);
          for (const {action, percent, delayMs} of steps) {
            await ACTIONS[action]!(monitor, fixture, percent / 100);
            await phone.clock.advance(delayMs);
            monitor.checkStop();
          }
          monitor.tapStop();
          await phone.clock.advance(STOP_COMPLETION_MS);
          monitor.checkStop();

          expect(monitor.violations).toEqual([]);
          expectConsistentWorkouts(await phone.listWorkouts());
        },
      ),
      {
        numRuns: Number(SAFETY_RUN_COUNT),
        seed: Number(SAFETY_SEED),
        unbiased: true,
        endOnFailure: true,
      },
    );
  },
);
