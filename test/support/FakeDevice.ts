import type {
  DeviceCommand,
  DeviceDescription,
  DeviceStatus,
} from '../../src/domain/device';
import {createEmitter} from '../../src/domain/subscription';
import {isVibrationMode, type WorkoutMode} from '../../src/domain/workout';
import type {CancelTimer, Clock} from '../../src/services/Clock';

const STRIDE_M = 0.7;

export const FAKE_PAD: DeviceDescription = {
  protocol: 'fake',
  type: 'pad',
  model: 'Fake Pad',
  capabilities: ['speed', 'auto', 'pet'],
  minSpeedKmh: 0.5,
  maxSpeedKmh: 6,
  speedIncrementKmh: 0.1,
  targetUnit: 'kmh',
};

export const FAKE_PLATE: DeviceDescription = {
  protocol: 'fake',
  type: 'vibration',
  model: 'Fake Plate',
  capabilities: ['intensity', 'flow', 'tone', 'beat', 'burn'],
  minSpeedKmh: 0,
  maxSpeedKmh: 0,
  speedIncrementKmh: 0,
  targetUnit: 'kmh',
};

/**
 * A device with no countdown and no inertia, which reports once a second. It
 * outlives its links, so it keeps running through a disconnect.
 */
export class FakeDevice {
  /** Every command that a link delivered, oldest first. */
  readonly commands: DeviceCommand[] = [];
  readonly statuses = createEmitter<DeviceStatus>();
  readonly disconnections = createEmitter();
  state: DeviceStatus['state'] = 'idle';
  mode: WorkoutMode = 'manual';
  speedKmh = 0;
  elapsedSec = 0;
  distanceM = 0;
  isOn = true;
  isInRange = true;
  /** The device stays connected and reports nothing. */
  isSilent = false;
  /** The device logs commands without acting on them. */
  isIgnoringCommands = false;
  /** Replaces fields of every status, for example `{steps: undefined}`. */
  statusOverrides: Partial<DeviceStatus> = {};
  private inclinePercent = 0;
  private cancelTick?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    readonly description: DeviceDescription,
    readonly bleId: string,
  ) {
    this.scheduleTick();
  }

  get isReachable() {
    return this.isOn && this.isInRange;
  }

  receiveCommand(command: DeviceCommand) {
    this.commands.push(command);
    if (!this.isIgnoringCommands) {
      this.pressRemote(command);
    }
  }

  /** Acts on `command` without logging it. */
  pressRemote(command: DeviceCommand) {
    switch (command.cmd) {
      case 'start':
        return this.start();
      case 'pause':
      case 'stop':
        this.state = command.cmd === 'pause' ? 'paused' : 'idle';
        this.speedKmh = 0;
        if (command.cmd === 'stop' && this.mode === 'auto') {
          this.mode = 'manual';
        }
        return;
      case 'setSpeed':
        this.speedKmh = this.state === 'running' ? command.value : 0;
        return;
      case 'setIncline':
        this.inclinePercent = command.value;
        return;
      case 'setMode':
        this.mode = command.value;
        return;
    }
  }

  switchOff() {
    this.isOn = false;
    this.pressRemote({cmd: 'stop'});
    this.resetCounters();
    this.disconnections.emit();
  }

  switchOn() {
    this.isOn = true;
  }

  /** Out of range, the link drops and the belt keeps running. */
  setInRange(isInRange: boolean) {
    this.isInRange = isInRange;
    if (!isInRange) {
      this.disconnections.emit();
    }
  }

  resetCounters() {
    this.elapsedSec = 0;
    this.distanceM = 0;
  }

  private start() {
    if (this.state === 'idle') {
      this.resetCounters();
    }
    this.state = 'running';
    this.speedKmh = isVibrationMode(this.mode)
      ? 0
      : this.description.minSpeedKmh;
    // Restarted, so that n seconds after a start the counter reads n.
    this.scheduleTick();
  }

  private scheduleTick() {
    this.cancelTick?.();
    this.cancelTick = this.clock.setTimeout(() => this.tick(), 1000);
  }

  private tick() {
    this.scheduleTick();
    if (this.state === 'running') {
      this.elapsedSec += 1;
      this.distanceM += this.speedKmh / 3.6;
    }
    if (this.isReachable && !this.isSilent) {
      this.statuses.emit({
        state: this.state,
        isVibrating: isVibrationMode(this.mode),
        speedKmh: this.speedKmh,
        inclinePercent: this.inclinePercent,
        elapsedSec: this.elapsedSec,
        steps: Math.round(this.distanceM / STRIDE_M),
        distanceM: Math.round(this.distanceM),
        ...this.statusOverrides,
      });
    }
  }
}
