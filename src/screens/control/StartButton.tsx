import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '../../components/Button';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import {isSupervisedMode, type Session} from '../../domain/session';
import {selectConnectionState} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import {selectIsStopping} from '../session/statusSelectors';
import {useDoubleTapGuard} from './useDoubleTapGuard';

const ACTION_APPEARANCE = {
  start: {label: 'Start', icon: 'play'},
  pause: {label: 'Pause', icon: 'pause'},
  resume: {label: 'Resume', icon: 'play'},
} as const;

interface Props {
  isDisabled: boolean;
  onStart: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Start, then Pause or Resume. It is disabled until the device confirms each
 * command, so that the second tap of a double tap has no effect.
 */
export function StartButton({isDisabled, onStart, style}: Props): ReactElement {
  const {workout} = useTasks();
  const {haptics} = useServices();
  const session = useAppSelector(selectSession);
  const isDeviceReady = useAppSelector(
    state =>
      selectConnectionState(state) === 'connected' && !selectIsStopping(state),
  );
  const action = getAction(session);
  // The pad can pause itself just before a tap on Pause.
  const hasJustPaused =
    useDoubleTapGuard(action === 'pause') && action === 'resume';
  const handlers = {
    start: onStart,
    pause: () => workout.pause(),
    resume: () => workout.resume(),
  };
  const isSettled =
    !session || (action !== 'start' && !isInTransition(session));
  return (
    <Button
      {...ACTION_APPEARANCE[action]}
      size="belt"
      isDisabled={isDisabled || hasJustPaused || !isDeviceReady || !isSettled}
      onPress={() => {
        haptics.tap();
        handlers[action]();
      }}
      style={style}
    />
  );
}

function getAction(session: Session | null): keyof typeof ACTION_APPEARANCE {
  if (!session || isSupervisedMode(session.mode)) {
    return 'start';
  }
  return session.phase === 'paused' ? 'resume' : 'pause';
}

function isInTransition({phase, isReconnecting}: Session): boolean {
  return phase === 'starting' || phase === 'pausing' || isReconnecting;
}
