import {z} from 'zod';
import {parseJson} from '../../domain/parseJson';
import type {ProjectionDefinition} from '../WorkoutRepository';
import type {Transaction} from './Transaction';

const VALUE_ID = 'current';
const QUARANTINE_ID = 'quarantine';

/**
 * Writes only when `transform` returns another object. An invalid text is
 * copied and replaced by the default, so that it never blocks a workout's save.
 */
export async function updateProjection<Value>(
  transaction: Transaction,
  {name, schema, defaultValue}: ProjectionDefinition<Value>,
  transform: (current: Value) => Value,
): Promise<Value> {
  const table = {name, schema, isShared: true};
  const text = (await transaction.getTexts(table, [VALUE_ID])).get(VALUE_ID);
  const stored = text ? parseJson(schema, text) : defaultValue;
  if (text && stored === undefined) {
    transaction.set({...table, schema: z.string()}, QUARANTINE_ID, text);
  }
  const value = transform(stored ?? defaultValue);
  if (value !== stored) {
    transaction.set(table, VALUE_ID, value);
  }
  return value;
}
