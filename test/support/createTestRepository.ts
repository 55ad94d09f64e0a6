import {MemoryKeyValueStore} from '../../dev/standIns/MemoryKeyValueStore';
import {createWorkoutRepository} from '../../src/storage/createWorkoutRepository';
import type {WorkoutChange} from '../../src/storage/WorkoutRepository';

/** An empty repository, its storage, and the changes that it has emitted. */
export function createTestRepository() {
  const storage = new MemoryKeyValueStore();
  const repository = createWorkoutRepository(storage);
  const changes: WorkoutChange[] = [];
  repository.onChange(change => changes.push(change));
  return {storage, repository, changes};
}
