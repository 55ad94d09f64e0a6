import type {WorkoutMode} from '../../src/domain/workout';
import type {DeviceModel} from './DeviceModel';

export const ZERO_COUNTERS = {
  elapsedSec: 0,
  distanceM: 0,
  steps: 0,
  calories: 0,
};

export type Phase = 'idle' | 'countdown' | 'running' | 'stopping' | 'paused';

export interface MachineState {
  phase: Phase;
  /** The phase in which `stopping` ends. */
  restPhase: 'idle' | 'paused';
  remainingCountdownSec: number;
  isVibrating: boolean;
  isStandby: boolean;
  mode: WorkoutMode;
  speedKmh: number;
  targetSpeedKmh: number;
  inclinePercent: number;
  intensity: number;
  elapsedSec: number;
  distanceM: number;
  steps: number;
  calories: number;
}

export function createInitialState(model: DeviceModel): MachineState {
  return {
    phase: 'idle',
    restPhase: 'idle',
    remainingCountdownSec: 0,
    isVibrating: false,
    isStandby: false,
    mode: model.type === 'pad' ? 'manual' : 'flow',
    speedKmh: 0,
    targetSpeedKmh: 0,
    inclinePercent: 0,
    intensity: 1,
    ...ZERO_COUNTERS,
  };
}
