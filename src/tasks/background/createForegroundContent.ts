import {formatSpeed} from '../../domain/format';
import {isSupervisedMode, type Session} from '../../domain/session';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {isVibrationMode} from '../../domain/workout';
import type {ForegroundContent} from '../../services/ForegroundService';
import {selectUnits} from '../../store/accountSlice';
import {selectConnectionState} from '../../store/devicesSlice';
import {
  selectMotion,
  selectSession,
  selectSpeedKmh,
  selectStopState,
  selectTotals,
} from '../../store/sessionSlice';
import {selectSettings} from '../../store/settingsSlice';
import type {RootState} from '../../store/store';
import {describeTotals} from './describeTotals';

export const STOP_WARNING = {
  title: 'Your device has not stopped',
  body: 'Use its remote or its power switch to stop it.',
};

function describePhase({isReconnecting, phase, mode}: Session): string {
  if (isReconnecting) {
    return 'Reconnecting';
  }
  if (phase !== 'running') {
    return {starting: 'Starting', pausing: 'Pausing', paused: 'Paused'}[phase];
  }
  if (isVibrationMode(mode)) {
    return 'Vibrating';
  }
  return mode === 'pet' ? 'Pet Mode' : 'Walking';
}

function createSessionContent(
  state: RootState,
  session: Session,
  deviceName: string,
): ForegroundContent {
  const {mode, phase, isReconnecting} = session;
  const units = selectUnits(state);
  const isRunning = phase === 'running' && !isReconnecting;
  const totals = describeTotals(selectTotals(state), mode, units);
  const speed = `${formatSpeed(selectSpeedKmh(state), units)} ${SPEED_UNIT_LABELS[units]}`;
  return {
    title: `${describePhase(session)} · ${deviceName}`,
    body: isRunning && !isVibrationMode(mode) ? `${totals} · ${speed}` : totals,
    // Stop is first, so that it keeps its position when Pause disappears.
    actions:
      isRunning && !isSupervisedMode(mode) ? ['stop', 'pause'] : ['stop'],
  };
}

/** The foreground service's notification for the active device. */
export function createForegroundContent(
  state: RootState,
  deviceName: string,
): ForegroundContent {
  const session = selectSession(state);
  if (selectStopState(state) === 'warning') {
    return {...STOP_WARNING, actions: ['stop']};
  }
  if (session) {
    return createSessionContent(state, session, deviceName);
  }
  if (selectConnectionState(state) !== 'connected') {
    return {
      title: `Looking for ${deviceName}`,
      body: 'Treadle reconnects when it is switched on and nearby.',
      actions: [],
    };
  }
  return {
    title: `Connected to ${deviceName}`,
    body: selectSettings(state).isAutoRecordEnabled
      ? 'Ready to record your next workout.'
      : 'Automatic recording is off.',
    actions: selectMotion(state) === 'stationary' ? [] : ['stop'],
  };
}
