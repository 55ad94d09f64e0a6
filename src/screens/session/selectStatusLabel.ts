import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {isVibrationMode} from '../../domain/workout';
import {selectConnectionState} from '../../store/devicesSlice';
import {
  selectMotion,
  selectSession,
  selectStopState,
} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';

/** What the device is doing, in one or two words. */
export function selectStatusLabel(state: RootState): string {
  const session = selectSession(state);
  if (selectStopState(state) !== 'none') {
    return 'Stopping…';
  }
  if (!session) {
    return selectConnectionState(state) === 'connected' ? 'Ready' : 'Waiting';
  }
  if (session.isReconnecting) {
    return 'No signal';
  }
  switch (session.phase) {
    case 'starting':
      return selectMotion(state) === 'countdown' ? 'Get ready…' : 'Starting…';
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
