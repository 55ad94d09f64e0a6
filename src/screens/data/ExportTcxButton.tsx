import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Workout} from '../../domain/workout';
import {EXPORT_FAILURE} from './exportText';
import {useNoticeAction} from './useNoticeAction';

export function ExportTcxButton({workout}: {workout: Workout}): ReactElement {
  const {exporter} = useTasks();
  const {run, isRunning, dialog} = useNoticeAction(
    () => exporter.shareTcx(workout).then(() => null),
    EXPORT_FAILURE,
  );
  return (
    <>
      <Button
        label="Export for Strava or Garmin"
        icon="export-variant"
        variant="secondary"
        isLoading={isRunning}
        onPress={run}
      />
      {dialog}
    </>
  );
}
