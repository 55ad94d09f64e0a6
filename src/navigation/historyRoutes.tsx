import type {WorkoutKey} from '../domain/workout';
import {RecordsScreen} from '../screens/history/RecordsScreen';
import {WorkoutDetailScreen} from '../screens/history/WorkoutDetailScreen';
import {Stack} from './Stack';

export type HistoryParamList = {
  WorkoutDetail: WorkoutKey;
  Records: undefined;
};

export const historyRoutes = (
  <Stack.Group>
    <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
    <Stack.Screen name="Records" component={RecordsScreen} />
  </Stack.Group>
);
