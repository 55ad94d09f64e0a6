import {z} from 'zod';
import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {createTestRepository} from '../../test/support/createTestRepository';

const userId = 'ann';
const PREFIX = 'user/ann/workouts/';
const JUNE = {from: '2027-06-01', to: '2027-06-30'};
const earlierWalk = createSampleWorkout({userId, localDate: '2027-06-10'});
const walk = createSampleWorkout({userId});
const autoWalk = createSampleWorkout({userId, mode: 'auto'});
const DAY_KEY = `${PREFIX}day/${walk.localDate}`;
const QUARANTINE_KEY = `${PREFIX}quarantine/${walk.localDate}/0`;

async function createWithTruncatedDay() {
  const context = createTestRepository();
  await context.repository.add(userId, [earlierWalk, walk]);
  const text = context.storage.values.get(DAY_KEY).slice(0, 80);
  context.storage.values.set(DAY_KEY, text);
  return {...context, text};
}

describe('an invalid stored day', () => {
  test('does not block a save for its date', async () => {
    const {repository} = await createWithTruncatedDay();
    await repository.add(userId, [autoWalk]);
    expect(await repository.list(userId, JUNE)).toEqual([
      earlierWalk,
      autoWalk,
    ]);
  });

  test('does not block the upload of other workouts', async () => {
    const {repository} = await createWithTruncatedDay();
    const {uploads} = await repository.listPending(userId, 100);
    expect(uploads).toEqual([earlierWalk]);
  });

  test('keeps its text, also through a sign-out', async () => {
    const {repository, storage, text} = await createWithTruncatedDay();
    await repository.removeSynced(userId);
    expect(JSON.parse(storage.values.get(QUARANTINE_KEY))).toBe(text);
  });

  test('is left as it is when the repair cannot be written', async () => {
    const {repository, storage, text} = await createWithTruncatedDay();
    storage.shouldFailWrites = true;
    await expect(repository.list(userId, JUNE)).rejects.toThrow('write failed');
    expect(storage.values.get(DAY_KEY)).toBe(text);
  });

  test('keeps its valid workouts', async () => {
    const {repository, storage} = createTestRepository();
    const workouts = [{...walk, steps: 'many'}, autoWalk];
    storage.values.set(DAY_KEY, JSON.stringify({workouts}));
    expect(await repository.list(userId, JUNE)).toEqual([autoWalk]);
  });

  test('leaves the counts and the totals consistent', async () => {
    const {repository} = await createWithTruncatedDay();
    await repository.list(userId, JUNE);
    expect((await repository.getCounts(userId)).workoutCount).toBe(1);
    expect((await repository.getSummary(userId)).totalSteps).toBe(4500);
  });

  test('gets its workouts back from a backup', async () => {
    const {repository} = await createWithTruncatedDay();
    expect(await repository.add(userId, [walk], 'restore')).toEqual([walk]);
  });

  test('is reported once', async () => {
    const {repository, changes} = await createWithTruncatedDay();
    await repository.list(userId, JUNE);
    await repository.list(userId, JUNE);
    expect(changes.map(({cause}) => cause)).toEqual(['record', 'repair']);
  });
});

test('an invalid state is rebuilt without changing any other value', async () => {
  const {repository, storage} = createTestRepository();
  await repository.add(userId, [earlierWalk, walk, autoWalk]);
  await repository.delete(userId, walk);
  await repository.confirmDeletions(userId, [walk.id]);
  const expected = new Map(storage.values);
  storage.values.set(`${PREFIX}state/current`, 'truncated');
  await repository.getCounts(userId);
  expect(storage.values).toEqual(expected);
});

describe('a projection', () => {
  const definition = {
    name: 'addedCount',
    schema: z.int(),
    defaultValue: 0,
    applyChange: (count, {added}) => count + added.length,
  };

  test('is written in the transaction of the change', async () => {
    const {repository, storage} = createTestRepository();
    repository.addProjection(definition);
    const setMany = jest.spyOn(storage, 'setMany');
    await repository.add(userId, [walk]);
    expect(setMany.mock.calls).toEqual([
      [expect.objectContaining({'addedCount/current': '1'})],
    ]);
  });

  test('with an invalid text is quarantined and does not block a save', async () => {
    const {repository, storage} = createTestRepository();
    const projection = repository.addProjection(definition);
    storage.values.set('addedCount/current', 'truncated');
    await repository.add(userId, [walk]);
    expect(await projection.read()).toBe(1);
    expect(storage.values.get('addedCount/quarantine')).toBe('"truncated"');
  });
});
