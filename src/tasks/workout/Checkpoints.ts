import {z} from 'zod';
import {readingSchema} from '../../domain/counters';
import {createWorkout, recordingSchema} from '../../domain/recording';
import {
  MIN_WORKOUT_SEC,
  workoutModeSchema,
  workoutSchema,
  type Workout,
} from '../../domain/workout';
import {keepValidItems, RepairableValue} from '../../storage/RepairableValue';
import type {TaskContext} from '../TaskContext';

/** The total at which a program or a target stops the belt. */
const targetSchema = z
  .object({
    metric: z.enum(['durationSec', 'distanceM', 'steps']),
    value: z.number(),
  })
  .optional();

const checkpointSchema = z.object({
  /** The session in progress. */
  open: z
    .object({
      recording: recordingSchema,
      reading: readingSchema,
      target: targetSchema,
    })
    .nullable(),
  /** Where an interrupted walk ended, in case the device's counters continued. */
  resumePoint: z
    .object({
      userId: z.string(),
      deviceId: z.string(),
      mode: workoutModeSchema,
      reading: readingSchema,
      /** What remains of the target, counted from `reading`. */
      target: targetSchema,
    })
    .nullable(),
  /** A Stop that no status has confirmed. */
  pendingStop: z
    .object({
      deviceId: z.string(),
      requestedAtMs: z.number(),
      reading: readingSchema.nullable(),
    })
    .nullable(),
  unsavedWorkouts: z.array(workoutSchema),
  lastEndedAtMs: z.number(),
});

const recoverySchema = z.object({
  open: checkpointSchema.shape.open.catch(null),
  resumePoint: checkpointSchema.shape.resumePoint.catch(null),
  pendingStop: checkpointSchema.shape.pendingStop.catch(null),
  unsavedWorkouts: keepValidItems(workoutSchema),
  lastEndedAtMs: checkpointSchema.shape.lastEndedAtMs.catch(0),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

const EMPTY_CHECKPOINT: Checkpoint = {
  open: null,
  resumePoint: null,
  pendingStop: null,
  unsavedWorkouts: [],
  lastEndedAtMs: 0,
};

/**
 * Everything that must survive a terminated app, as one stored value. Updates
 * made in the same turn of the event loop are written together.
 */
export class Checkpoints {
  value = EMPTY_CHECKPOINT;
  private readonly stored: RepairableValue<Checkpoint>;
  /** Workouts of a checkpoint that `load` could not read; undefined until it is read. */
  private inheritedWorkouts?: Workout[];
  private latestWrite: Promise<void> = Promise.resolve();
  private isWriteQueued = false;

  constructor(private readonly context: TaskContext) {
    this.stored = new RepairableValue(context.services, {
      key: 'checkpoint',
      schema: checkpointSchema,
      recoverySchema,
      defaultValue: EMPTY_CHECKPOINT,
    });
  }

  /** Never rejects: a device stays controllable when storage fails. */
  async load(): Promise<void> {
    try {
      this.value = await this.stored.read();
      this.inheritedWorkouts = [];
    } catch (error) {
      this.context.services.crashReporter.recordError('storage', error);
    }
  }

  /** Resolves once the write has succeeded or failed. */
  update(changes: Partial<Checkpoint>): Promise<void> {
    this.value = {...this.value, ...changes};
    if (!this.isWriteQueued) {
      this.isWriteQueued = true;
      this.latestWrite = this.latestWrite.then(() => this.write());
    }
    return this.latestWrite;
  }

  /** Drops a user's entries, or gives them to `successorId`. Rejects on failure. */
  async releaseUser(userId: string, successorId?: string): Promise<void> {
    const release = <Entry extends {userId: string}>(entry: Entry): Entry[] => {
      if (entry.userId !== userId) {
        return [entry];
      }
      return successorId ? [{...entry, userId: successorId}] : [];
    };
    const releaseAll = (checkpoint: Checkpoint): Checkpoint => {
      const {open, resumePoint, unsavedWorkouts} = checkpoint;
      const recording = open && release(open.recording)[0];
      return {
        ...checkpoint,
        open: open && recording ? {...open, recording} : null,
        resumePoint: (resumePoint && release(resumePoint)[0]) ?? null,
        unsavedWorkouts: unsavedWorkouts.flatMap(release),
      };
    };
    this.value = releaseAll(this.value);
    this.inheritedWorkouts = this.inheritedWorkouts?.flatMap(release);
    await this.stored.update(releaseAll);
    if (!successorId) {
      // Invalid text has no known owner, so every erasure removes it.
      await this.stored.removeQuarantinedText();
    }
  }

  private async write(): Promise<void> {
    const {value} = this;
    this.isWriteQueued = false;
    try {
      await this.stored.update(previous => {
        this.inheritedWorkouts ??= listWorkouts(previous);
        return {
          ...value,
          unsavedWorkouts: [
            ...this.inheritedWorkouts,
            ...value.unsavedWorkouts,
          ],
        };
      });
    } catch (error) {
      this.context.services.crashReporter.recordError('storage', error);
    }
  }
}

function listWorkouts({open, unsavedWorkouts}: Checkpoint): Workout[] {
  const partial = open && createWorkout(open.recording, true);
  return partial && partial.durationSec >= MIN_WORKOUT_SEC
    ? [...unsavedWorkouts, partial]
    : unsavedWorkouts;
}
