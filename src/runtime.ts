import {AccessToken} from './api/AccessToken';
import {createHttpClient} from './api/createHttpClient';
import type {Services} from './services/Services';
import {createWorkoutRepository} from './storage/createWorkoutRepository';
import {migrateStorage} from './storage/migrateStorage';
import {invalidateHistoryOnChange} from './store/historyApi';
import {createStore} from './store/store';
import {AccountTask} from './tasks/account/AccountTask';
import {GoalMonitor} from './tasks/background/GoalMonitor';
import {reportStorageRepairs} from './tasks/background/reportStorageRepairs';
import {startBackgroundTasks} from './tasks/background/startBackgroundTasks';
import {BeltCareTask} from './tasks/beltCare/BeltCareTask';
import {startCommunityTasks} from './tasks/community/startCommunityTasks';
import {DeviceTask} from './tasks/connection/DeviceTask';
import {ExportTask} from './tasks/export/ExportTask';
import {HealthTask} from './tasks/health/HealthTask';
import {LaunchTask} from './tasks/LaunchTask';
import {ProgramTask} from './tasks/programs/ProgramTask';
import {ReminderTask} from './tasks/reminders/ReminderTask';
import {SettingsTask} from './tasks/SettingsTask';
import type {TaskContext} from './tasks/TaskContext';
import {WorkoutTask} from './tasks/workout/WorkoutTask';

/** The tasks that screens call. */
export interface Tasks {
  launch: LaunchTask;
  settings: SettingsTask;
  account: AccountTask;
  devices: DeviceTask;
  workout: WorkoutTask;
  programs: ProgramTask;
  reminders: ReminderTask;
  health: HealthTask;
  beltCare: BeltCareTask;
  exporter: ExportTask;
}

export interface Runtime extends TaskContext {
  tasks: Tasks;
}

function createTasks(context: TaskContext, accessToken: AccessToken): Tasks {
  const settings = new SettingsTask(context);
  const devices = new DeviceTask(context);
  const workout = new WorkoutTask(context, devices);
  const programs = new ProgramTask(context);
  const account = new AccountTask(context, accessToken, workout, programs);
  const goalMonitor = new GoalMonitor(context);
  const reminders = new ReminderTask(context, goalMonitor);
  const health = new HealthTask(context, settings);
  const beltCare = new BeltCareTask(context, reminders);
  const exporter = new ExportTask(context, account, programs);
  const launch = new LaunchTask(context, [
    () => migrateStorage(context.services.storage),
    () => settings.load(),
    () => account.load(),
    () => startCommunityTasks(context, accessToken),
    // The checkpoint is recovered before a device can connect and report.
    () => workout.load(),
    () => devices.load(),
    () => startBackgroundTasks(context, {workout, reminders, goalMonitor}),
    () => health.start(),
    () => beltCare.start(),
  ]);
  return {
    launch,
    settings,
    account,
    devices,
    workout,
    programs,
    reminders,
    health,
    beltCare,
    exporter,
  };
}

/**
 * Creates and starts everything that runs without a screen. The entry point
 * calls it once, because the phone can run the app without mounting React.
 */
export function createRuntime(services: Services): Runtime {
  const accessToken = new AccessToken(services.tokenStore);
  const http = createHttpClient(services, accessToken);
  const workouts = createWorkoutRepository(services.storage);
  const store = createStore({workouts, http});
  invalidateHistoryOnChange(workouts, store.dispatch);

  const context = {services, store, workouts, http};
  reportStorageRepairs(context);
  const tasks = createTasks(context, accessToken);
  void tasks.launch.run();
  return {...context, tasks};
}
