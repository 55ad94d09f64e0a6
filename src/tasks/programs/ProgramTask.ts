import {z} from 'zod';
import {
  BUILT_IN_PROGRAMS,
  PROGRAM_LIMITS,
  programSchema,
  type Program,
} from '../../domain/program';
import {keepValidItems, RepairableValue} from '../../storage/RepairableValue';
import {markProgramsFailed, setCustomPrograms} from '../../store/programsSlice';
import type {TaskContext} from '../TaskContext';

const programsSchema = z.array(programSchema).max(PROGRAM_LIMITS.programCount);

export interface ProgramRestoreCounts {
  addedCount: number;
  /** New programs that would exceed `PROGRAM_LIMITS.programCount`. */
  omittedCount: number;
}

/**
 * Keeps the user's own programs, which belong to the phone. Every method but
 * `load` rejects, and changes nothing, when storage fails.
 */
export class ProgramTask {
  private readonly stored: RepairableValue<Program[]>;

  constructor(private readonly context: TaskContext) {
    this.stored = new RepairableValue(context.services, {
      key: 'programs',
      schema: programsSchema,
      recoverySchema: keepValidItems(programSchema),
      defaultValue: [],
    });
  }

  /** Publishes the programs, or the failure to read them, in the store. */
  async load(): Promise<void> {
    const {store, services} = this.context;
    try {
      store.dispatch(setCustomPrograms(await this.list()));
    } catch (error) {
      services.crashReporter.recordError('storage', error);
      store.dispatch(markProgramsFailed());
    }
  }

  /** Newest first. */
  list(): Promise<Program[]> {
    return this.stored.read();
  }

  /** Replaces the program with the same id, or adds it. */
  save(program: Program): Promise<void> {
    return this.update(programs =>
      programs.some(({id}) => id === program.id)
        ? programs.map(other => (other.id === program.id ? program : other))
        : [program, ...programs],
    );
  }

  remove(programId: string): Promise<void> {
    return this.update(programs => programs.filter(({id}) => id !== programId));
  }

  async removeAll(): Promise<void> {
    await this.stored.remove();
    await this.stored.removeQuarantinedText();
    this.context.store.dispatch(setCustomPrograms([]));
  }

  /** Adds the programs whose ids are new. Without one, nothing is written. */
  async restore(restored: Program[]): Promise<ProgramRestoreCounts> {
    const current = await this.list();
    const newById = new Map(restored.map(program => [program.id, program]));
    [...BUILT_IN_PROGRAMS, ...current].forEach(({id}) => newById.delete(id));
    const freeCount = PROGRAM_LIMITS.programCount - current.length;
    const added = [...newById.values()].slice(0, freeCount);
    if (added.length > 0) {
      await this.update(programs => [...programs, ...added]);
    }
    return {
      addedCount: added.length,
      omittedCount: newById.size - added.length,
    };
  }

  private async update(
    transform: (programs: Program[]) => Program[],
  ): Promise<void> {
    const programs = await this.stored.update(current =>
      programsSchema.parse(transform(current)),
    );
    this.context.store.dispatch(setCustomPrograms(programs));
  }
}
