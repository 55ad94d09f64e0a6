import type {ReactElement} from 'react';
import {useTasks} from '../../contexts/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectInclinePercent, selectSession} from '../../store/sessionSlice';
import {sizes} from '../../theme/tokens';
import {StepperCard} from './StepperCard';

export function InclineStepper(): ReactElement {
  const {workout} = useTasks();
  const inclinePercent = useAppSelector(selectInclinePercent);
  const isRunning = useAppSelector(state => {
    const session = selectSession(state);
    return session?.phase === 'running' && !session.isReconnecting;
  });
  return (
    <StepperCard
      title="Incline"
      value={`${Number(inclinePercent.toFixed(1))}%`}
      buttonSize={sizes.beltControl}
      isDisabled={!isRunning}
      onStep={direction => workout.stepIncline(direction)}
    />
  );
}
