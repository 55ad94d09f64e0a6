import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useTasks} from '../../contexts/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectHasSaveFailed, selectStopState} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';

function selectHasStopWarning(state: RootState): boolean {
  return selectStopState(state) === 'warning';
}

export function selectHasSessionAlert(state: RootState): boolean {
  return selectHasStopWarning(state) || selectHasSaveFailed(state);
}

/** The errors that stay on every screen until they are resolved. */
export function SessionAlerts(): ReactElement {
  const {workout} = useTasks();
  const hasStopWarning = useAppSelector(selectHasStopWarning);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  return (
    <>
      {hasStopWarning && (
        <Banner
          tone="error"
          icon="alert-octagon"
          title="Your device may still be moving"
          message="Use the remote or the power switch."
          action={{
            label: 'It’s stopped',
            onPress: () => workout.dismissStopWarning(),
          }}
        />
      )}
      {hasSaveFailed && (
        <Banner
          tone="error"
          title="Your workout isn’t saved yet"
          message="Free up some space on your phone, then retry."
          action={{label: 'Retry', onPress: () => workout.retrySave()}}
        />
      )}
    </>
  );
}
