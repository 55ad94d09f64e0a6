import type {DailyActivity} from '../../domain/activity';
import {formatCount} from '../../domain/format';
import type {EndedSession} from '../../domain/session';
import {isVibrationMode} from '../../domain/workout';
import type {LocalNotification} from '../../services/Notifier';
import {selectUnits} from '../../store/accountSlice';
import {observeStore} from '../../store/observeStore';
import {
  selectLastEnded,
  selectLiveWorkouts,
  selectStopState,
} from '../../store/sessionSlice';
import {selectSettings} from '../../store/settingsSlice';
import type {RootState} from '../../store/store';
import type {TaskContext} from '../TaskContext';
import {STOP_WARNING} from './createForegroundContent';
import {describeTotals} from './describeTotals';
import type {GoalMonitor} from './GoalMonitor';

function describeGoal({steps, activeMin}: DailyActivity): LocalNotification {
  return {
    topic: 'goal',
    title: 'Daily goal reached',
    body: `${formatCount(Math.round(steps), 'step')} and ${formatCount(activeMin, 'active minute')}. Well done.`,
  };
}

function describeEnd(
  state: RootState,
  {key, mode, reason, outcome}: EndedSession,
): LocalNotification[] {
  const workout = selectLiveWorkouts(state).find(({id}) => id === key.id);
  const notifications: LocalNotification[] = [];
  if (outcome === 'saved' && workout) {
    const body = describeTotals(workout, mode, selectUnits(state));
    notifications.push({topic: 'workout', title: 'Workout saved', body});
  }
  if (outcome === 'failed') {
    const body = 'Open Treadle to try again.';
    notifications.push({
      topic: 'workout',
      title: 'Workout not saved yet',
      body,
    });
  }
  if (reason === 'linkLost') {
    const body = `The ${isVibrationMode(mode) ? 'plate' : 'belt'} may still be moving. Use its remote to stop it.`;
    notifications.push({topic: 'connection', title: 'Connection lost', body});
  }
  return notifications;
}

/** Notifies of a met goal, and of what the screen cannot show in the background. */
export function startActivityNotifications(
  {store, services}: TaskContext,
  goalMonitor: GoalMonitor,
): void {
  const {lifecycle, notifier, crashReporter} = services;
  const notify = (notification: LocalNotification): void => {
    notifier
      .notify(notification)
      .catch(error => crashReporter.recordError('service', error));
  };

  goalMonitor.achievements.subscribe(activity => {
    if (selectSettings(store.getState()).isGoalNotificationEnabled) {
      notify(describeGoal(activity));
    }
  });
  observeStore(store, selectLastEnded, ended => {
    const state = store.getState();
    const {isWorkoutNotificationEnabled} = selectSettings(state);
    if (ended && isWorkoutNotificationEnabled && !lifecycle.isForeground()) {
      describeEnd(state, ended).forEach(notify);
    }
  });
  // A safety warning, so no setting switches it off.
  observeStore(store, selectStopState, stopState => {
    if (stopState === 'warning' && !lifecycle.isForeground()) {
      notify({topic: 'connection', ...STOP_WARNING});
    }
  });
}
