import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import type {Workout} from '../../domain/workout';
import {calculatePlanProgress} from '../../domain/workoutPlan';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectWorkoutPlan} from '../../store/programsSlice';
import {describeTarget} from './planText';

/** Says so when `workout` completed its program or reached its target. */
export function PlanResult({workout}: {workout: Workout}): ReactElement | null {
  const units = useAppSelector(selectUnits);
  const plan = useAppSelector(state => selectWorkoutPlan(state, workout.id));
  if (!plan || calculatePlanProgress(plan, workout) < 1) {
    return null;
  }
  const text =
    plan.kind === 'program'
      ? {title: 'Program completed', message: plan.program.name}
      : {title: 'Target reached', message: describeTarget(plan.target, units)};
  return <Banner {...text} tone="success" icon="flag-checkered" />;
}
