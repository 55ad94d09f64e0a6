import {MAX_BACKUP_MEGABYTES, type BackupRefusal} from '../../domain/backup';
import {formatCount, formatInteger} from '../../domain/format';
import {PROGRAM_LIMITS} from '../../domain/program';
import type {RestoreSummary} from '../../tasks/export/ExportTask';

export interface Notice {
  title: string;
  message: string;
}

export const EXPORT_FAILURE: Notice = {
  title: 'Couldn’t create the file',
  message: 'Check that your phone has free space, then try again.',
};

export const RESTORE_FAILURE: Notice = {
  title: 'Couldn’t finish restoring',
  message:
    'The file couldn’t be read or saved. Check that it is a Treadle backup and that your phone has free space, then try again.',
};

export const EMPTY_EXPORT: Notice = {
  title: 'No workouts yet',
  message: 'You can export a spreadsheet after your first workout.',
};

const FIELD_LABELS: Record<string, string> = {
  startedAt: 'start time',
  endedAt: 'end time',
  localDate: 'date',
  durationSec: 'duration',
  steps: 'step count',
  distanceM: 'distance',
  calories: 'calorie count',
  avgSpeedKmh: 'speed',
  speedSamplesKmh: 'speed',
  intensity: 'intensity',
  goalSteps: 'daily goal',
  goalMinutes: 'daily goal',
};

export function describeBackupFile(workoutCount: number): Notice {
  return {
    title: 'Keep your backup safe',
    message: `The file holds ${formatCount(workoutCount, 'workout')}, your programs and your goals. Treadle keeps no copy, so back up again if you didn’t save or send it.`,
  };
}

export function describeRestore(
  result: RestoreSummary | BackupRefusal,
): Notice {
  if ('reason' in result) {
    return {
      title: 'Can’t restore this file',
      message: `${describeRefusal(result)} Nothing was changed.`,
    };
  }
  const {addedCount, skippedCount, programs, hasChangedProfile} = result;
  const hasChanges = addedCount + programs.addedCount > 0 || hasChangedProfile;
  return {
    title: hasChanges ? 'Backup restored' : 'Nothing new to restore',
    message: joinSentences([
      `${formatCount(addedCount, 'workout')} added to History.`,
      skippedCount > 0 &&
        `${formatInteger(skippedCount)} skipped: already here, or deleted earlier.`,
      programs.addedCount > 0 &&
        `${formatCount(programs.addedCount, 'program')} added.`,
      programs.omittedCount > 0 &&
        `${formatCount(programs.omittedCount, 'program')} left out, because you can keep up to ${PROGRAM_LIMITS.programCount}.`,
      hasChangedProfile && 'Your body figures and goals are back too.',
    ]),
  };
}

function describeRefusal(refusal: BackupRefusal): string {
  switch (refusal.reason) {
    case 'tooLarge':
      return `It is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`;
    case 'notBackup':
      return 'It isn’t a Treadle backup, or it is damaged. A backup’s name starts with “treadle-backup”.';
    case 'newerVersion':
      return 'It was made by a newer version of Treadle. Update the app, then try again.';
    case 'invalidSection':
      return `The part of the backup that holds your ${refusal.section} is damaged.`;
    case 'invalidWorkout': {
      const label = FIELD_LABELS[refusal.field] ?? 'detail';
      return `Workout ${formatInteger(refusal.workoutNumber)} in the backup has a missing or impossible ${label}.`;
    }
  }
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
