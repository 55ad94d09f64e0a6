import {selectIsSignedIn} from '../../store/accountSlice';
import {selectSavedDevices} from '../../store/devicesSlice';
import {observeStore} from '../../store/observeStore';
import {selectSettings} from '../../store/settingsSlice';
import type {ReminderTask} from '../reminders/ReminderTask';
import type {TaskContext} from '../TaskContext';
import {
  ForegroundServiceTask,
  type WorkoutControls,
} from './ForegroundServiceTask';
import type {GoalMonitor} from './GoalMonitor';
import {startActivityNotifications} from './startActivityNotifications';

interface Dependencies {
  workout: WorkoutControls;
  reminders: ReminderTask;
  goalMonitor: GoalMonitor;
}

function observeCrashReportingConsent({store, services}: TaskContext): void {
  observeStore(
    store,
    state =>
      selectIsSignedIn(state) && selectSettings(state).isCrashReportingEnabled,
    isEnabled => services.crashReporter.setEnabled(isEnabled),
  );
}

/** Without the permission, Android hides the notification that has Pause and Stop. */
function requestNotificationsAfterFirstPairing(
  {store, services}: TaskContext,
  reminders: ReminderTask,
): void {
  let hadDevice = selectSavedDevices(store.getState()).length > 0;
  observeStore(store, selectSavedDevices, devices => {
    if (devices.length > 0 && !hadDevice) {
      hadDevice = true;
      reminders
        .requestPermission()
        .catch(error => services.crashReporter.recordError('service', error));
    }
  });
}

/** Call once, after the settings, the profile and the devices are loaded. */
export function startBackgroundTasks(
  context: TaskContext,
  {workout, reminders, goalMonitor}: Dependencies,
): void {
  observeCrashReportingConsent(context);
  new ForegroundServiceTask(context, workout).start();
  goalMonitor.start();
  startActivityNotifications(context, goalMonitor);
  reminders.start();
  requestNotificationsAfterFirstPairing(context, reminders);
}
