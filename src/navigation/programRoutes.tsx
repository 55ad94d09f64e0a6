import type {Program} from '../domain/program';
import type {PlanMode} from '../domain/workoutPlan';
import {ChoosePlanScreen} from '../screens/programs/ChoosePlanScreen';
import {EditProgramScreen} from '../screens/programs/EditProgramScreen';
import {Stack} from './Stack';

export type ProgramParamList = {
  ChoosePlan: {mode: PlanMode};
  /** With `isNew`, `program` holds the initial values and is not stored yet. */
  EditProgram: {program: Program; isNew: boolean};
};

export const programRoutes = (
  <Stack.Group>
    <Stack.Screen name="ChoosePlan" component={ChoosePlanScreen} />
    <Stack.Screen name="EditProgram" component={EditProgramScreen} />
  </Stack.Group>
);
