import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {isVibrationMode} from '../../domain/workout';
import {selectConnectionState} from '../../store/devicesSlice';
import {
  selectMotion,
  selectSession,
  selectStopState,
} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';

/** A belt can keep running without a link, so "0.0" would be false. */
export const UNKNOWN_SPEED = '–';

/** True in a session, and whenever the device moves or counts down. */
export function selectIsDeviceInUse(state: RootState): boolean {
  return selectSession(state) !== null || selectMotion(state) !== 'stationary';
}

/** True from Stop until the device stands still. */
export function selectIsStopping(state: RootState): boolean {
  return (
    selectStopState(state) !== 'none' && selectMotion(state) !== 'stationary'
  );
}

/** What the device is doing, in one or two words. */
export function selectStatusLabel(state: RootState): string {
  const session = selectSession(state);
  if (selectConnectionState(state) !== 'connected' || session?.isReconnecting) {
    return 'No signal';
  }
  if (selectIsStopping(state)) {
    return 'Stopping…';
  }
  if (selectMotion(state) === 'countdown') {
    return 'Get ready…';
  }
  if (!session) {
    return selectMotion(state) === 'stationary' ? 'Ready' : 'Not recording';
  }
  switch (session.phase) {
    case 'starting':
      return session.mode === 'auto' ? 'Step on' : 'Starting…';
    case 'running':
      return isVibrationMode(session.mode)
        ? MODE_APPEARANCE[session.mode].label
        : 'Walking';
    case 'pausing':
      return 'Pausing…';
    case 'paused':
      return 'Paused';
  }
}
