import {useState, type ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/Dialog';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {useToday} from '../../components/useLocalTime';
import {formatWeekdayDate} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import type {WorkoutKey} from '../../domain/workout';
import type {RootScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {
  useDeleteWorkoutMutation,
  useGetWorkoutQuery,
} from '../../store/historyApi';
import {useAppSelector} from '../../store/hooks';
import {ExportTcxButton} from '../data/ExportTcxButton';
import {WorkoutFacts} from './WorkoutFacts';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  return (
    profile && (
      <WorkoutDetail
        profile={profile}
        workoutKey={route.params}
        onClose={navigation.goBack}
      />
    )
  );
}

interface Props {
  profile: UserProfile;
  workoutKey: WorkoutKey;
  onClose: () => void;
}

function WorkoutDetail({profile, workoutKey, onClose}: Props): ReactElement {
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const key = {userId: profile.id, ...workoutKey};
  // Skipping keeps the deleted workout on screen while the screen closes.
  const [isDeleted, setIsDeleted] = useState(false);
  const {
    data: workout,
    isError,
    refetch,
  } = useGetWorkoutQuery(key, {skip: isConfirming || isDeleted});

  function handleDeleted(): void {
    setIsDeleted(true);
    setIsConfirming(false);
    onClose();
  }

  const header = (
    <ScreenHeader
      title={workout ? MODE_APPEARANCE[workout.mode].label : 'Workout'}
      subtitle={
        <AppText variant="caption" color="textSecondary">
          {formatWeekdayDate(key.localDate, today)}
        </AppText>
      }
    />
  );
  if (!workout) {
    return (
      <Screen header={header}>
        <Placeholder
          isMissing={workout === null}
          isError={isError}
          onRetry={refetch}
          onClose={onClose}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <WorkoutFacts workout={workout} profile={profile} />
      <ExportTcxButton workout={workout} />
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          profile={profile}
          workoutKey={workoutKey}
          onDeleted={handleDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

interface PlaceholderProps {
  isMissing: boolean;
  isError: boolean;
  onRetry: () => void;
  onClose: () => void;
}

function Placeholder({
  isMissing,
  isError,
  onRetry,
  onClose,
}: PlaceholderProps): ReactElement {
  if (isError) {
    return (
      <ErrorState
        title="Couldn’t load this workout"
        message="It is still saved on this phone."
        onRetry={onRetry}
      />
    );
  }
  return isMissing ? (
    <EmptyState
      icon="trash-can-outline"
      title="This workout was deleted"
      message="It is no longer in your history.">
      <Button label="Back to History" onPress={onClose} />
    </EmptyState>
  ) : (
    <ListSkeleton />
  );
}

function DeleteDialog({
  profile,
  workoutKey,
  onDeleted,
  onClose,
}: Props & {onDeleted: () => void}): ReactElement {
  const [deleteWorkout, {isLoading, isError}] = useDeleteWorkoutMutation();

  async function confirmDeletion(): Promise<void> {
    const {error} = await deleteWorkout({userId: profile.id, ...workoutKey});
    if (!error) {
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      title="Delete this workout?"
      message={
        profile.isGuest
          ? 'It will be removed from your history and from that day’s totals.'
          : 'It will be removed from your history on all your phones. You keep the points it earned.'
      }
      confirmLabel="Delete workout"
      isLoading={isLoading}
      onConfirm={confirmDeletion}
      onCancel={onClose}>
      {isError && (
        <Banner
          tone="error"
          message="Couldn’t delete the workout. Try again."
        />
      )}
    </ConfirmDialog>
  );
}
