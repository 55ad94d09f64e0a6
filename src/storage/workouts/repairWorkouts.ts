import {z} from 'zod';
import type {LocalDate} from '../../domain/localDate';
import {parseJson} from '../../domain/parseJson';
import {workoutSchema} from '../../domain/workout';
import {keepValidItems} from '../RepairableValue';
import {dateIndexTable, dayTable, quarantineTable, type Day} from './tables';
import type {Transaction} from './Transaction';
import {WorkoutEditor} from './WorkoutEditor';

const partlyValidDaySchema = z.object({
  workouts: keepValidItems(workoutSchema),
});

/**
 * Rebuilds every table from the valid workouts. The text of an invalid day is
 * copied to `quarantineTable`. Returns the number of invalid days.
 */
export async function repairWorkouts(
  transaction: Transaction,
): Promise<number> {
  const {days, invalidDayCount} = await readDays(transaction);
  const purgedIds = await listPurgedIds(transaction);
  await transaction.removeAllExcept(quarantineTable);
  const workouts = [...days.values()].flatMap(day => day.workouts);
  const editor = await WorkoutEditor.load(transaction, workouts);
  purgedIds.forEach(id => editor.purge(id));
  workouts.forEach(workout => editor.put(workout));
  editor.flush();
  return invalidDayCount;
}

async function readDays(
  transaction: Transaction,
): Promise<{days: Map<LocalDate, Day>; invalidDayCount: number}> {
  const dates = await transaction.listIds(dayTable);
  const copyCount = (await transaction.listIds(quarantineTable)).length;
  const days = new Map<LocalDate, Day>();
  let invalidDayCount = 0;
  for (const [date, text] of await transaction.getTexts(dayTable, dates)) {
    const day = parseJson(dayTable.schema, text);
    if (!day) {
      transaction.set(quarantineTable, `${date}/${copyCount}`, text);
      invalidDayCount += 1;
    }
    days.set(
      date,
      day ?? parseJson(partlyValidDaySchema, text) ?? {workouts: []},
    );
  }
  return {days, invalidDayCount};
}

/** The ids whose deletion the server has confirmed. */
async function listPurgedIds(transaction: Transaction): Promise<string[]> {
  const ids = await transaction.listIds(dateIndexTable);
  return [...(await transaction.getTexts(dateIndexTable, ids))]
    .filter(([, text]) => parseJson(dateIndexTable.schema, text) === null)
    .map(([id]) => id);
}
