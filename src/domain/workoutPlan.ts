import type {Totals} from './counters';
import type {DeviceDescription} from './device';
import {sumSegmentSec, type Program} from './program';
import type {PadMode} from './workout';

export type TargetMetric = 'durationSec' | 'distanceM' | 'steps';

/** A total at which the belt stops. */
export interface WorkoutTarget {
  metric: TargetMetric;
  value: number;
}

export type WorkoutPlan =
  {kind: 'program'; program: Program} | {kind: 'target'; target: WorkoutTarget};

/** The modes in which a walk can have a plan. */
export type PlanMode = Exclude<PadMode, 'pet'>;

export function canRunProgram(
  {capabilities}: DeviceDescription,
  mode: PadMode,
): boolean {
  return mode === 'manual' && capabilities.includes('speed');
}

/** A program's target is its duration. */
export function getPlanTarget(plan: WorkoutPlan): WorkoutTarget {
  return plan.kind === 'target'
    ? plan.target
    : {metric: 'durationSec', value: sumSegmentSec(plan.program.segments)};
}

/** From 0 to 1. */
export function calculatePlanProgress(
  plan: WorkoutPlan,
  totals: Totals,
): number {
  const {metric, value} = getPlanTarget(plan);
  return Math.min(1, totals[metric] / value);
}
