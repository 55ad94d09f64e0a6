import type {Workout} from '../domain/workout';

/** `needsInstall`: Health Connect is missing or outdated on a phone that supports it. */
export type HealthAvailability = 'available' | 'needsInstall' | 'unsupported';

/** `granted` means that every data type of a walk can be written. */
export type HealthPermission = 'granted' | 'denied';

export type HealthWalk = Pick<
  Workout,
  'id' | 'startedAt' | 'endedAt' | 'steps' | 'distanceM' | 'calories'
>;

/**
 * Write-only access to Apple Health or Health Connect. Apple Health rejects
 * changes while the phone is locked, so callers retry in the foreground.
 */
export interface HealthExporter {
  /** The name that users know the health store by. */
  readonly storeName: string;
  getAvailability(): Promise<HealthAvailability>;
  checkPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  /** Opens the screen on which the user grants access or installs the store. */
  openSettings(): Promise<void>;
  /** Idempotent: a repeat with the same `walk.id` leaves one walk. */
  writeWalk(walk: HealthWalk): Promise<void>;
  /** Resolves also when the walk was never written. */
  removeWalk(walk: HealthWalk): Promise<void>;
}
