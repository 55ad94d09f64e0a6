import {z} from 'zod';
import {createBackupWorkoutSchema, type BackupWorkout} from './backupWorkout';
import {parseJson} from './parseJson';
import {
  createGuestProfile,
  profileChangesSchema,
  type UserProfile,
} from './profile';
import {programSchema, type Program} from './program';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FORMAT = 'treadle-backup';
const VERSION = 1;

/** The only fields that every version has. */
const headerSchema = z.looseObject({
  format: z.literal(FORMAT),
  version: z.int().positive(),
});

const backupProfileSchema = profileChangesSchema
  .pick({
    weightKg: true,
    strideCm: true,
    units: true,
    goalSteps: true,
    goalMinutes: true,
  })
  .required();

const bodySchema = z.object({
  profile: backupProfileSchema,
  programs: z.array(programSchema),
  workouts: z.array(z.unknown()),
});

type BackupProfile = z.infer<typeof backupProfileSchema>;

export interface Backup {
  profile: BackupProfile;
  programs: Program[];
  workouts: BackupWorkout[];
}

export type BackupRefusal =
  | {reason: 'tooLarge' | 'notBackup' | 'newerVersion'}
  | {reason: 'invalidSection'; section: string}
  /** `workoutNumber` starts at 1. `field` is empty when the entry is not an object. */
  | {reason: 'invalidWorkout'; workoutNumber: number; field: string};

export interface SerializedBackup {
  text: string;
  workoutCount: number;
  /** Workouts outside the limits, such as those recorded with a wrong clock. */
  omittedCount: number;
}

/** Omits a workout that would make `parseBackup` refuse the whole file. */
export function serializeBackup(
  backup: Backup,
  nowMs: number,
): SerializedBackup {
  const schema = createBackupWorkoutSchema(nowMs);
  const workouts = backup.workouts.flatMap(
    workout => schema.safeParse(workout).data ?? [],
  );
  const text = JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt: new Date(nowMs).toISOString(),
    profile: backupProfileSchema.parse(backup.profile),
    programs: backup.programs,
    workouts,
  });
  const workoutCount = workouts.length;
  const omittedCount = backup.workouts.length - workoutCount;
  return {text, workoutCount, omittedCount};
}

export function parseBackup(
  text: string,
  nowMs: number,
): Backup | BackupRefusal {
  // `trim` also removes a byte order mark.
  const header = parseJson(headerSchema, text.trim());
  if (!header) {
    return {reason: 'notBackup'};
  }
  if (header.version > VERSION) {
    return {reason: 'newerVersion'};
  }
  const body = bodySchema.safeParse(header);
  if (!body.success) {
    return {reason: 'invalidSection', section: getInvalidField(body.error)};
  }
  const schema = createBackupWorkoutSchema(nowMs);
  const workouts: BackupWorkout[] = [];
  for (const entry of body.data.workouts) {
    const workout = schema.safeParse(entry);
    if (!workout.success) {
      const workoutNumber = workouts.length + 1;
      const field = getInvalidField(workout.error);
      return {reason: 'invalidWorkout', workoutNumber, field};
    }
    workouts.push(workout.data);
  }
  return {...body.data, workouts};
}

/** A value from the backup replaces a default, and never the user's own choice. */
export function getRestoredProfileChanges(
  profile: UserProfile,
  restored: BackupProfile,
): Partial<BackupProfile> {
  const defaults = createGuestProfile(profile.id, new Date(0));
  return Object.fromEntries(
    backupProfileSchema
      .keyof()
      .options.filter(
        field =>
          profile[field] === defaults[field] &&
          profile[field] !== restored[field],
      )
      .map(field => [field, restored[field]]),
  );
}

function getInvalidField({issues}: z.ZodError): string {
  return String(issues[0]?.path[0] ?? '');
}
