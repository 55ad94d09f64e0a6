import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {WorkoutTotalsCard} from '../../components/WorkoutTotalsCard';
import type {UserProfile} from '../../domain/profile';
import type {WorkoutKey} from '../../domain/workout';
import type {RootScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useGetWorkoutQuery} from '../../store/historyApi';
import {useAppSelector} from '../../store/hooks';
import {ShareWorkoutButton} from '../community/ShareWorkoutButton';
import {PlanResult} from '../programs/PlanResult';
import {PointsCard} from './PointsCard';
import {SummaryHeading} from './SummaryHeading';
import {SummarySkeleton} from './SummarySkeleton';

export function SummaryScreen({
  navigation,
  route,
}: RootScreenProps<'Summary'>): ReactElement {
  const profile = useAppSelector(selectProfile);
  const openHistory = (): void =>
    navigation.popTo('Tabs', {
      screen: 'History',
      params: {date: route.params.localDate},
    });
  return (
    <Screen footer={<Button label="Done" onPress={openHistory} />}>
      {profile && (
        <SummaryContent workoutKey={route.params} profile={profile} />
      )}
    </Screen>
  );
}

interface ContentProps {
  workoutKey: WorkoutKey;
  profile: UserProfile;
}

function SummaryContent({workoutKey, profile}: ContentProps): ReactElement {
  const query = {...workoutKey, userId: profile.id};
  const {currentData: workout, isError, refetch} = useGetWorkoutQuery(query);
  if (workout === undefined) {
    return isError ? (
      <ErrorState
        title="Couldn’t load this workout"
        message="It is still saved on this phone."
        onRetry={refetch}
      />
    ) : (
      <SummarySkeleton />
    );
  }
  if (workout === null) {
    return (
      <EmptyState
        icon="trash-can-outline"
        title="This workout was deleted"
        message="Your other workouts are in History."
      />
    );
  }
  return (
    <>
      <SummaryHeading workout={workout} />
      <PlanResult workout={workout} />
      {workout.isPartial && (
        <Banner
          tone="warning"
          message="The connection was lost, so this is your workout up to that moment."
        />
      )}
      <WorkoutTotalsCard workout={workout} units={profile.units} />
      {workout.syncNotice ? (
        <Banner
          tone="warning"
          title="No points for this workout"
          message={workout.syncNotice.message}
        />
      ) : (
        <PointsCard workoutKey={workoutKey} profile={profile} />
      )}
      <ShareWorkoutButton workout={workout} profile={profile} />
    </>
  );
}
