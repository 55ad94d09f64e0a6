import {
  createSampleHistory,
  createSampleWorkout,
} from '../../dev/sampleWorkouts';
import {createTestRepository} from '../../test/support/createTestRepository';

const userId = 'ann';
const walk = createSampleWorkout({userId});
const earlierWalk = createSampleWorkout({userId, localDate: '2027-06-10'});
const synced = {id: walk.id, syncState: 'synced', pointsAwarded: 45} as const;
const rejected = {
  id: walk.id,
  syncState: 'local',
  pointsAwarded: 0,
  syncNotice: {kind: 'rejected', message: 'Too fast'},
} as const;
const nothingPending = {uploads: [], deletedIds: []};

async function createRepositoryWithWalk() {
  const context = createTestRepository();
  await context.repository.add(userId, [walk]);
  return context;
}

describe('uploads', () => {
  test('lists a long history in full batches until none is pending', async () => {
    const {repository} = createTestRepository();
    await repository.add(
      userId,
      createSampleHistory({
        workoutCount: 250,
        lastDate: '2027-06-17',
        workoutsPerDay: 3,
      }),
    );
    const batchSizes = [];
    for (let index = 0; index < 4; index++) {
      const {uploads} = await repository.listPending(userId, 100);
      batchSizes.push(uploads.length);
      await repository.applyUploadResults(
        userId,
        uploads.map(({id}) => ({...synced, id})),
      );
    }
    expect(batchSizes).toEqual([100, 100, 50, 0]);
  });

  test('keeps a workout pending until its result is applied', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.listPending(userId, 100);
    expect((await repository.listPending(userId, 100)).uploads).toEqual([walk]);
  });

  test('stores the points and the notice of a result', async () => {
    const {repository} = await createRepositoryWithWalk();
    const result = {
      ...synced,
      pointsAwarded: 0,
      syncNotice: {kind: 'overlap', message: 'Overlap'},
    } as const;
    await repository.applyUploadResults(userId, [result]);
    expect(await repository.get(userId, walk)).toEqual({...walk, ...result});
  });

  test('keeps a rejected workout in History without a retry', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.applyUploadResults(userId, [rejected]);
    expect(await repository.listPending(userId, 100)).toEqual(nothingPending);
    expect(await repository.getCounts(userId)).toEqual({
      workoutCount: 1,
      pendingUploadCount: 0,
      pendingDeletionCount: 0,
      syncedChecksum: 0,
      rejectedCount: 1,
    });
  });

  test('keeps a deletion that was made during the upload', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.delete(userId, walk);
    await repository.applyUploadResults(userId, [synced]);
    expect(await repository.listPending(userId, 100)).toEqual({
      uploads: [],
      deletedIds: [walk.id],
    });
  });

  test('removes a workout that the server reports as deleted', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.applyUploadResults(userId, [
      {...synced, syncState: 'deleted'},
    ]);
    expect(await repository.get(userId, walk)).toBeUndefined();
  });

  test('drops the tombstone of a confirmed deletion', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.delete(userId, walk);
    await repository.confirmDeletions(userId, [walk.id]);
    expect(await repository.listPending(userId, 100)).toEqual(nothingPending);
  });
});

describe('downloads', () => {
  test('adds an unknown workout as synced', async () => {
    const {repository} = createTestRepository();
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.get(userId, walk)).toEqual({
      ...walk,
      syncState: 'synced',
    });
  });

  test('marks a workout as synced when its upload response was lost', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.listPending(userId, 100)).toEqual(nothingPending);
  });

  test('does not bring back a workout that was deleted on this phone', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.delete(userId, walk);
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.get(userId, walk)).toBeUndefined();
  });

  test('lets a deletion win over the workout in the same page', async () => {
    const {repository} = createTestRepository();
    await repository.applyDownload(userId, {
      workouts: [walk],
      deletedIds: [walk.id],
    });
    expect(await repository.get(userId, walk)).toBeUndefined();
  });
});

describe('removeSynced', () => {
  test('leaves no key when everything is synced', async () => {
    const {repository, storage} = await createRepositoryWithWalk();
    await repository.applyUploadResults(userId, [synced]);
    await repository.removeSynced(userId);
    expect([...storage.values.keys()]).toEqual([]);
  });

  test('keeps pending uploads and deletions', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.applyDownload(userId, {
      workouts: [earlierWalk],
      deletedIds: [],
    });
    await repository.delete(userId, earlierWalk);
    await repository.removeSynced(userId);
    expect(await repository.listPending(userId, 100)).toEqual({
      uploads: [walk],
      deletedIds: [earlierWalk.id],
    });
  });

  test('keeps a rejected workout, which exists nowhere else', async () => {
    const {repository} = await createRepositoryWithWalk();
    await repository.applyUploadResults(userId, [rejected]);
    await repository.removeSynced(userId);
    expect(await repository.get(userId, walk)).toMatchObject(rejected);
  });

  test('lets a removed workout be downloaded again, also if its keys stay behind', async () => {
    const {repository, storage} = createTestRepository();
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValue(new Error('disk error'));
    await repository.removeSynced(userId);
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.getCounts(userId)).toMatchObject({workoutCount: 1});
  });
});

describe('a restored overlapping workout', () => {
  const overlapping = {
    ...walk,
    syncNotice: {kind: 'overlap', message: 'Overlap'},
  };

  test('stays out of the totals', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [overlapping], 'restore');
    expect((await repository.getSummary(userId)).totalSteps).toBe(0);
  });

  test('is uploaded', async () => {
    const {repository} = createTestRepository();
    await repository.add(userId, [overlapping], 'restore');
    expect((await repository.listPending(userId, 100)).uploads).toEqual([
      overlapping,
    ]);
  });
});
