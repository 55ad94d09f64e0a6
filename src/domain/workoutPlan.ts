import type {Totals} from './counters';
import {sumSegmentSec, type Program} from './program';

/** A total at which the belt stops. */
export interface WorkoutTarget {
  metric: 'durationSec' | 'distanceM' | 'steps';
  value: number;
}

export type WorkoutPlan =
  {kind: 'program'; program: Program} | {kind: 'target'; target: WorkoutTarget};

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
