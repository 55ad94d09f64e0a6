import fc from 'fast-check';
import {
  createSampleHistory,
  createSampleWorkout,
} from '../../dev/sampleWorkouts';
import {createTestRepository} from '../../test/support/createTestRepository';
import {calculateActivity} from '../domain/activity';
import {toggleChecksumId} from '../domain/workout';
import {listDates} from '../domain/localDate';
import {appendToSummary, EMPTY_SUMMARY} from '../domain/records';
import type {Workout} from '../domain/workout';
import type {WorkoutRepository} from './WorkoutRepository';

const userId = 'ann';
const lastDate = '2027-06-17';

describe('after any sequence of operations', () => {
  const range = {from: '2027-06-12', to: lastDate};
  const operations = {
    add: (repository: WorkoutRepository, workout: Workout) =>
      repository.add(userId, [workout]),
    restore: (repository: WorkoutRepository, workout: Workout) =>
      repository.add(userId, [workout], 'restore'),
    delete: (repository: WorkoutRepository, workout: Workout) =>
      repository.delete(userId, workout),
    upload: (repository: WorkoutRepository, workout: Workout) =>
      repository.applyUploadResults(userId, [
        {...workout, syncState: 'synced'},
      ]),
    download: (repository: WorkoutRepository, workout: Workout) =>
      repository.applyDownload(userId, {workouts: [workout], deletedIds: []}),
    confirm: (repository: WorkoutRepository, workout: Workout) =>
      repository.confirmDeletions(userId, [workout.id]),
    listPending: (repository: WorkoutRepository) =>
      repository.listPending(userId, 2),
    getSummary: (repository: WorkoutRepository) =>
      repository.getSummary(userId),
    removeSynced: (repository: WorkoutRepository) =>
      repository.removeSynced(userId),
  };
  const sequences = fc.array(
    fc.tuple(
      fc.constantFrom(
        ...Object.values(operations),
        operations.add,
        operations.add,
      ),
      fc.constantFrom(
        ...createSampleHistory({workoutCount: 12, lastDate, workoutsPerDay: 2}),
      ),
    ),
    {minLength: 20, maxLength: 60},
  );

  function checkProperty(
    check: (
      repository: WorkoutRepository,
      workouts: Workout[],
    ) => Promise<void>,
  ) {
    const property = fc.asyncProperty(sequences, async sequence => {
      const {repository} = createTestRepository();
      for (const [operate, workout] of sequence) {
        await operate(repository, workout);
      }
      await check(repository, await repository.list(userId, range));
    });
    return fc.assert(property, {seed: 1, numRuns: 60});
  }

  test('the rollups and the summary match the workouts', () =>
    checkProperty(async (repository, workouts) => {
      const expected = listDates(range).map(date =>
        calculateActivity(
          date,
          workouts.filter(workout => workout.localDate === date),
        ),
      );
      expect(await repository.listActivity(userId, range)).toEqual(expected);
      expect(await repository.getSummary(userId)).toEqual(
        expected.reduce(appendToSummary, EMPTY_SUMMARY),
      );
    }));

  test('the counts and the queue match the workouts', () =>
    checkProperty(async (repository, workouts) => {
      const expectedUploads = workouts.filter(
        workout => workout.syncState === 'local',
      );
      const {uploads, deletedIds} = await repository.listPending(userId, 100);
      expect(new Set(uploads)).toEqual(new Set(expectedUploads));
      expect(await repository.getCounts(userId)).toEqual({
        workoutCount: workouts.length,
        pendingUploadCount: expectedUploads.length,
        pendingDeletionCount: deletedIds.length,
        rejectedCount: 0,
        syncedChecksum: workouts
          .filter(workout => workout.syncState === 'synced')
          .map(workout => workout.id)
          .reduce(toggleChecksumId, 0),
      });
    }));
});

describe('with a two-year streak of unsynced workouts', () => {
  const nextWalk = createSampleWorkout({localDate: '2027-06-18', steps: 7000});

  async function createRepository(workoutCount: number) {
    const context = createTestRepository();
    await context.repository.add(
      userId,
      createSampleHistory({workoutCount, lastDate}),
    );
    return context;
  }

  async function countAccesses(workoutCount: number) {
    const {repository, storage} = await createRepository(workoutCount);
    const getMany = jest.spyOn(storage, 'getMany');
    const setMany = jest.spyOn(storage, 'setMany');
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');
    await repository.add(userId, [nextWalk]);
    await repository.getPoints(userId, nextWalk);
    await repository.getSummary(userId);
    await repository.listActivity(userId, {
      from: '2027-06-01',
      to: '2027-06-30',
    });
    await repository.list(userId, {from: '2027-06-14', to: '2027-06-20'});
    return {
      readKeyCount: getMany.mock.calls.flat(2).length,
      writtenKeyCount: setMany.mock.calls.flatMap(([entries]) =>
        Object.keys(entries),
      ).length,
      keyScanCount: getAllKeys.mock.calls.length,
    };
  }

  test('saving and reading access as many keys as with ten workouts', async () => {
    expect(await countAccesses(3000)).toEqual({
      ...(await countAccesses(10)),
      keyScanCount: 0,
    });
  });

  test('no value is larger than a few workouts', async () => {
    const {storage} = await createRepository(3000);
    const largestLength = Math.max(
      ...[...storage.values.values()].map(text => text.length),
    );
    expect(largestLength).toBeLessThan(3000);
  });
});
