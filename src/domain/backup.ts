import {z} from 'zod';
import {
  backupWorkoutSchema,
  toBackupWorkout,
  type BackupWorkout,
} from './backupWorkout';
import {parseJson} from './parseJson';
import {
  createGuestProfile,
  profileChangesSchema,
  type UserProfile,
} from './profile';
import {programSchema, type Program} from './program';
import type {Workout} from './workout';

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

export interface Backup<Entry = BackupWorkout> {
  profile: BackupProfile;
  programs: Program[];
  workouts: Entry[];
}

export type BackupRefusal =
  | {reason: 'tooLarge' | 'notBackup' | 'newerVersion'}
  | {reason: 'invalidSection'; section: string}
  /** `workoutNumber` starts at 1. `field` is empty when the entry is not an object. */
  | {reason: 'invalidWorkout'; workoutNumber: number; field: string};

export function serializeBackup(
  {profile, programs, workouts}: Backup<Workout>,
  nowMs: number,
): string {
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt: new Date(nowMs).toISOString(),
    profile: backupProfileSchema.parse(profile),
    programs,
    workouts: workouts.map(toBackupWorkout),
  });
}

export function parseBackup(text: string): Backup | BackupRefusal {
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
  const workouts: BackupWorkout[] = [];
  for (const entry of body.data.workouts) {
    const workout = backupWorkoutSchema.safeParse(entry);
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
