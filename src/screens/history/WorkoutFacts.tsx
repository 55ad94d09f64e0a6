import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {WorkoutTotalsCard} from '../../components/WorkoutTotalsCard';
import {formatInteger} from '../../domain/format';
import {formatTimeOfDay} from '../../domain/localDate';
import type {UserProfile} from '../../domain/profile';
import type {Workout} from '../../domain/workout';
import {useGetWorkoutPointsQuery} from '../../store/historyApi';
import {getSyncAppearance} from './syncAppearance';

const NOTICE_TITLES = {
  overlap: 'No points for this workout',
  rejected: 'Saved on this phone only',
};

interface Props {
  workout: Workout;
  profile: UserProfile;
}

/** A workout's totals, notices and details. */
export function WorkoutFacts({workout, profile}: Props): ReactElement {
  const {id, userId, localDate, syncNotice} = workout;
  const {data: points} = useGetWorkoutPointsQuery(
    {userId, id, localDate},
    {skip: profile.isGuest},
  );
  return (
    <>
      <WorkoutTotalsCard workout={workout} units={profile.units} />
      {syncNotice && (
        <Banner
          tone="warning"
          title={NOTICE_TITLES[syncNotice.kind]}
          message={syncNotice.message}
        />
      )}
      {workout.isPartial && (
        <Banner
          icon="bluetooth-off"
          title="Recording ended early"
          message="The connection was lost or the app closed. Everything up to then is saved."
        />
      )}
      {workout.mode === 'pet' && (
        <Banner
          icon="paw"
          message="Pet walks don’t count towards your daily goal."
        />
      )}
      <ListGroup>
        <ListRow
          title="When"
          value={`${formatTimeOfDay(workout.startedAt)} – ${formatTimeOfDay(workout.endedAt)}`}
        />
        <ListRow title="Device" value={workout.deviceName} />
        {points && (
          <ListRow title="Points" value={formatInteger(points.totalPoints)} />
        )}
        <ListRow
          title="Backup"
          value={
            profile.isGuest
              ? 'On this phone only'
              : getSyncAppearance(workout).label
          }
        />
      </ListGroup>
    </>
  );
}
