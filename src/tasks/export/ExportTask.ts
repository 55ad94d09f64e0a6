import {lightFormat} from 'date-fns';
import {
  getRestoredProfileChanges,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupRefusal,
} from '../../domain/backup';
import {toLocalDate} from '../../domain/localDate';
import type {UserProfile} from '../../domain/profile';
import type {Workout} from '../../domain/workout';
import {selectProfile} from '../../store/accountSlice';
import type {AccountTask} from '../account/AccountTask';
import type {ProgramRestoreCounts, ProgramTask} from '../programs/ProgramTask';
import type {TaskContext} from '../TaskContext';
import {createCsv} from './createCsv';
import {createTcx} from './createTcx';
import {readAllWorkouts, restoreWorkouts} from './workoutTransfer';

export interface RestoreSummary {
  addedCount: number;
  /** Workouts that History already has, or whose deletion the server confirmed. */
  skippedCount: number;
  programs: ProgramRestoreCounts;
  hasChangedProfile: boolean;
}

/** Shares the current user's data as files, and restores a backup. */
export class ExportTask {
  constructor(
    private readonly context: TaskContext,
    private readonly account: AccountTask,
    private readonly programs: ProgramTask,
  ) {}

  /** Resolves to the row count. Without a workout nothing is shared. */
  async shareCsv(): Promise<number> {
    const {clock, files} = this.context.services;
    const {id, units} = this.requireProfile();
    const workouts = await readAllWorkouts(this.context.workouts, id);
    if (workouts.length > 0) {
      await files.shareFile({
        name: `treadle-workouts-${toLocalDate(clock.now())}.csv`,
        mimeType: 'text/csv',
        text: createCsv(workouts, units),
      });
    }
    return workouts.length;
  }

  async shareTcx(workout: Workout): Promise<void> {
    const time = lightFormat(new Date(workout.startedAt), 'HHmm');
    await this.context.services.files.shareFile({
      name: `treadle-${workout.localDate}-${time}.tcx`,
      mimeType: 'application/vnd.garmin.tcx+xml',
      text: createTcx(workout),
    });
  }

  /** Resolves to the workout count. */
  async shareBackup(): Promise<number> {
    const {clock, files} = this.context.services;
    const profile = this.requireProfile();
    const workouts = await readAllWorkouts(this.context.workouts, profile.id);
    const programs = await this.programs.list();
    await files.shareFile({
      name: `treadle-backup-${toLocalDate(clock.now())}.json`,
      mimeType: 'application/json',
      text: serializeBackup({profile, programs, workouts}, clock.now()),
    });
    return workouts.length;
  }

  /**
   * Opens the file picker, and resolves to null when the user cancels. A refusal
   * changes nothing. After a rejection the restore is safe to repeat.
   */
  async restoreBackup(): Promise<RestoreSummary | BackupRefusal | null> {
    const file = await this.context.services.files.pick();
    if (!file) {
      return null;
    }
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      return {reason: 'tooLarge'};
    }
    const result = parseBackup(await file.readText());
    return 'reason' in result ? result : this.mergeBackup(result);
  }

  private async mergeBackup(backup: Backup): Promise<RestoreSummary> {
    const profile = this.requireProfile();
    const changes = getRestoredProfileChanges(profile, backup.profile);
    const hasChangedProfile = Object.keys(changes).length > 0;
    if (hasChangedProfile) {
      await this.account.updateProfile(changes);
    }
    const addedCount = await restoreWorkouts(
      this.context.workouts,
      profile.id,
      backup.workouts,
    );
    const programs = await this.programs.restore(backup.programs);
    const skippedCount = backup.workouts.length - addedCount;
    return {addedCount, skippedCount, programs, hasChangedProfile};
  }

  private requireProfile(): UserProfile {
    const profile = selectProfile(this.context.store.getState());
    if (!profile) {
      throw new Error('the export requires a user, but profile is null');
    }
    return profile;
  }
}
