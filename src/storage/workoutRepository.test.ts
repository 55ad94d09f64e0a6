import {
  createSampleHistory,
  createSampleWorkout,
} from '../../dev/sampleWorkouts';
import {createTestRepository} from '../../test/support/createTestRepository';
import {createWorkoutRepository} from './createWorkoutRepository';

const userId = 'ann';
const june = {from: '2027-06-01', to: '2027-06-30'};
const walk = createSampleWorkout({userId, steps: 4000});
const laterWalk = createSampleWorkout({
  userId,
  steps: 2500,
  startedAt: new Date(2027, 5, 17, 18).toISOString(),
});
const walkDay = {from: walk.localDate, to: walk.localDate};

describe('add', () => {
  test('stores a workout that a later launch reads', async () => {
    const {repository, storage} = createTestRepository();
    await repository.add(userId, [walk]);
    expect(await createWorkoutRepository(storage).get(userId, walk)).toEqual(
      walk,
    );
  });

  test('stores a repeated id once', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk, walk]);
    expect(
      await repository.add(userId, [{...walk, localDate: '2027-06-18'}]),
    ).toEqual([]);
    expect(await repository.list(userId, june)).toEqual([walk]);
  });

  test('assigns a merged workout to the user as unsynced', async () => {
    const {repository} = createTestRepository();
    await repository.add('bob', [{...walk, syncState: 'synced'}], 'merge');
    expect(await repository.get('bob', walk)).toMatchObject({
      userId: 'bob',
      syncState: 'local',
    });
  });

  test('keeps both of two concurrent workouts of one date', async () => {
    const {repository} = createTestRepository();
    await Promise.all([
      repository.add(userId, [laterWalk]),
      repository.add(userId, [walk]),
    ]);
    expect(await repository.list(userId, june)).toEqual([walk, laterWalk]);
  });

  test('hides a workout from other users', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk]);
    expect(await repository.list('bob', june)).toEqual([]);
  });

  test('stores nothing when one workout is invalid', async () => {
    const {repository, storage} = createTestRepository();
    await expect(
      repository.add(userId, [walk, {...laterWalk, distanceM: NaN}]),
    ).rejects.toThrow('distanceM');
    expect(storage.values.size).toBe(0);
  });

  test('writes a bulk add in one transaction', async () => {
    const {repository, storage} = createTestRepository();
    const setMany = jest.spyOn(storage, 'setMany');
    await repository.add(
      userId,
      createSampleHistory({workoutCount: 50, lastDate: june.to}),
    );
    expect(setMany).toHaveBeenCalledTimes(1);
  });
});

describe('storage failures', () => {
  test('writes nothing after a failed read', async () => {
    const {repository, storage} = createTestRepository();
    await repository.add(userId, [walk]);
    const expected = new Map(storage.values);
    storage.shouldFailReads = true;
    await expect(repository.add(userId, [laterWalk])).rejects.toThrow(
      'read failed',
    );
    expect(storage.values).toEqual(expected);
  });

  test('stores the workout when a failed write is retried', async () => {
    const {repository, storage} = createTestRepository();
    storage.shouldFailWrites = true;
    await expect(repository.add(userId, [walk])).rejects.toThrow(
      'write failed',
    );
    storage.shouldFailWrites = false;
    expect(await repository.add(userId, [walk])).toEqual([walk]);
  });
});

describe('delete', () => {
  test('removes the workout from History', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk, laterWalk]);
    await repository.delete(userId, walk);
    expect(await repository.list(userId, june)).toEqual([laterWalk]);
  });

  test('recomputes the rollup', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk, laterWalk]);
    await repository.delete(userId, walk);
    expect(await repository.listActivity(userId, walkDay)).toMatchObject([
      {steps: 2500, activeMin: 45, goalMet: false},
    ]);
  });

  test.each(['record', 'merge'] as const)(
    'wins over a later %s',
    async cause => {
      const {repository} = createTestRepository();
      await repository.add(userId, [walk]);
      await repository.delete(userId, walk);
      expect(await repository.add(userId, [walk], cause)).toEqual([]);
    },
  );

  test('is cancelled by a restore until the server confirms it', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk]);
    await repository.delete(userId, walk);
    await repository.add(userId, [walk], 'restore');
    expect(await repository.listPending(userId, 10)).toEqual({
      uploads: [walk],
      deletedIds: [],
    });
  });

  test('wins over a restore once the server has confirmed it', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk]);
    await repository.delete(userId, walk);
    await repository.confirmDeletions(userId, [walk.id]);
    expect(await repository.add(userId, [walk], 'restore')).toEqual([]);
  });
});

describe('forEachChunk', () => {
  test('visits every workout once, oldest first', async () => {
    const {repository} = createTestRepository();
    const history = createSampleHistory({
      workoutCount: 250,
      lastDate: june.to,
      workoutsPerDay: 1,
    });
    await repository.add(userId, [...history].reverse());
    const actualIds: string[] = [];
    await repository.forEachChunk(userId, chunk => {
      actualIds.push(...chunk.map(({id}) => id));
    });
    expect(actualIds).toEqual(history.map(({id}) => id));
  });

  test('lets the visitor write to the repository', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [walk]);
    await repository.forEachChunk(userId, chunk =>
      repository.add('bob', chunk, 'merge'),
    );
    expect(await repository.getCounts('bob')).toMatchObject({workoutCount: 1});
  });
});

describe('removeUserData', () => {
  test("removes every key of the user and no other user's", async () => {
    const {repository, storage} = createTestRepository();
    await repository.add('anna', [walk]);
    const expected = new Map(storage.values);
    await repository.add(userId, [walk]);
    storage.values.set(`user/${userId}/programs`, '[]');
    await repository.removeUserData(userId);
    expect(storage.values).toEqual(expected);
  });
});

describe('onChange', () => {
  test('names the cause of each change', async () => {
    const {repository, changes} = createTestRepository();
    await repository.add(userId, [walk]);
    await repository.add(userId, [laterWalk], 'restore');
    await repository.delete(userId, walk);
    await repository.applyDownload(userId, {
      workouts: [],
      deletedIds: [laterWalk.id],
    });
    await repository.removeUserData(userId);
    expect(changes).toMatchObject([
      {cause: 'record', added: [walk]},
      {cause: 'restore', added: [laterWalk]},
      {cause: 'delete', deleted: [walk]},
      {cause: 'download', deleted: [laterWalk]},
      {cause: 'wipe', deleted: []},
    ]);
  });

  test('is not called when nothing changes', async () => {
    const {repository, changes} = createTestRepository();
    await repository.add(userId, [walk]);
    await repository.add(userId, [walk]);
    await repository.delete(userId, laterWalk);
    expect(changes).toHaveLength(1);
  });
});
