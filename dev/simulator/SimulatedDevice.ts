import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import {isVibrationMode} from '../../src/domain/workout';
import type {
  BleAdvertisement,
  BleConnection,
} from '../../src/services/BleTransport';
import type {Clock} from '../../src/services/Clock';
import type {DeviceModel} from './DeviceModel';
import {Machine, type MachineCommand} from './Machine';
import type {MachineState} from './MachineState';
import {DEFAULT_QUIRKS, type Quirks} from './Quirks';
import {SimulatedConnection, type WriteOutcome} from './SimulatedConnection';
import {WIRE_ENCODERS} from './wires';

/** Absorbs the floating-point error of a sum of fractional distances. */
const COUNTER_EPSILON = 1e-6;

export type ReceivedCommand = MachineCommand & {
  timeMs: number;
  isAccepted: boolean;
};

/** One device with its power switch, radio and remote control. */
export class SimulatedDevice {
  readonly bleId: string;
  readonly quirks: Quirks;
  /** Commands that reached the device, without polls. Speeds are in km/h. */
  readonly commandLog: ReceivedCommand[] = [];
  /** Every write by the app, including polls and lost writes. */
  writeCount = 0;
  isPowered = false;
  isInRange = true;
  private readonly machine: Machine;
  private readonly changes = createEmitter();
  private connection?: SimulatedConnection;
  private plannedOutcomes: WriteOutcome[] = [];
  private lastWriteMs = -Infinity;

  readonly remote = {
    start: (speedKmh?: number): void =>
      this.useRemote(() => {
        const {state} = this.machine;
        if (
          this.model.type === 'pad' &&
          isVibrationMode(state.mode) &&
          this.machine.isStationary()
        ) {
          state.mode = 'manual';
        }
        this.machine.start(speedKmh);
      }),
    pause: (): void => this.useRemote(() => this.machine.halt('paused')),
    stop: (): void => this.useRemote(() => this.machine.halt('idle')),
    setSpeed: (speedKmh: number): void =>
      this.useRemote(() => this.machine.setSpeed(speedKmh)),
    /** A walker steps on the belt, which starts a pad in Auto. */
    stepOn: (): void =>
      this.useRemote(
        () => this.machine.state.mode === 'auto' && this.machine.start(),
      ),
  };

  constructor(
    private readonly clock: Clock,
    readonly model: DeviceModel,
  ) {
    this.bleId = model.id;
    this.quirks = {...DEFAULT_QUIRKS, ...model.quirks};
    this.machine = new Machine(clock, model, this.quirks);
    this.machine.ticks.subscribe(() => {
      this.connection?.wire.handleTick?.();
      this.changes.emit();
    });
  }

  get isConnected(): boolean {
    return this.connection !== undefined;
  }

  /** The true state of the belt, with the counters that the console shows. */
  getState(): MachineState {
    const {state} = this.machine;
    const hasSteps = this.quirks.stepCounter === 'counted';
    return {
      ...state,
      distanceM: Math.floor(state.distanceM + COUNTER_EPSILON),
      steps: hasSteps ? Math.floor(state.steps + COUNTER_EPSILON) : 0,
      calories: Math.floor(state.calories + COUNTER_EPSILON),
    };
  }

  /** Switching off stops the belt and clears the counters. */
  setPowered(isPowered: boolean): void {
    this.isPowered = isPowered;
    if (!isPowered) {
      this.machine.reset();
      this.dropConnection();
    }
    this.changes.emit();
  }

  /** Out of range the link drops, and the belt keeps running. */
  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) {
      this.dropConnection();
    }
    this.changes.emit();
  }

  overrideQuirks(quirks: Partial<Quirks>): void {
    Object.assign(this.quirks, quirks);
    this.changes.emit();
  }

  /** The next `count` writes, polls included, succeed but never arrive. */
  loseNextWrites(count: number): void {
    this.plannedOutcomes = Array<WriteOutcome>(count).fill('lost');
  }

  /** The next `count` writes, polls included, neither arrive nor complete. */
  stallNextWrites(count: number): void {
    this.plannedOutcomes = Array<WriteOutcome>(count).fill('stalled');
  }

  /** Delivers arbitrary bytes to the app, as a corrupt notification would. */
  injectNotification(uuid: string, value: Uint8Array): void {
    this.connection?.notify(uuid, value);
  }

  /** Called once a second while active, and after every other change. */
  onChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Undefined while the device is unreachable or connected. */
  getAdvertisement(): Omit<BleAdvertisement, 'rssi'> | undefined {
    const {model} = this;
    return this.isPowered && this.isInRange && !this.connection
      ? {
          bleId: this.bleId,
          name: model.advertisedName,
          manufacturerData: model.manufacturerData,
          ...WIRE_ENCODERS[model.protocol].describeAdvertisement(model),
        }
      : undefined;
  }

  acceptConnection(): BleConnection {
    const connection = new SimulatedConnection(this.clock, {
      model: this.model,
      quirks: this.quirks,
      getState: () => this.getState(),
      execute: command => this.execute(command),
      recordWrite: () => this.recordWrite(),
      handleClose: () => this.setConnection(undefined),
    });
    this.setConnection(connection);
    return connection;
  }

  dropConnection(): void {
    this.connection?.drop();
  }

  private setConnection(connection?: SimulatedConnection): void {
    this.connection = connection;
    this.machine.setObserved(connection !== undefined);
    this.changes.emit();
  }

  private recordWrite(): WriteOutcome {
    const gapMs = this.clock.now() - this.lastWriteMs;
    this.lastWriteMs = this.clock.now();
    this.writeCount++;
    return (
      this.plannedOutcomes.shift() ??
      (gapMs < this.quirks.minWriteGapMs ? 'lost' : 'delivered')
    );
  }

  private execute(command: MachineCommand): boolean {
    const isAccepted =
      !this.quirks.ignoresCommands && this.machine.execute(command);
    this.commandLog.push({...command, timeMs: this.clock.now(), isAccepted});
    this.changes.emit();
    return isAccepted;
  }

  private useRemote(action: () => void): void {
    if (this.isPowered) {
      action();
      this.connection?.wire.handleRemote?.();
      this.changes.emit();
    }
  }
}
