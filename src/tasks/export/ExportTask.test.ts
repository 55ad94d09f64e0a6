import Papa from 'papaparse';
import {
  createSampleHistory,
  createSampleWorkout,
} from '../../../dev/sampleWorkouts';
import {ANN, launchDataApp} from '../../../test/support/launchDataApp';
import {MAX_BACKUP_BYTES} from '../../domain/backup';

const JUNE = {from: '2027-06-01', to: '2027-06-30'};
const history = createSampleHistory({workoutCount: 40, lastDate: '2027-06-16'});

async function launchWithHistory() {
  const app = await launchDataApp();
  await app.record(...history);
  return app;
}

async function createBackupText(app) {
  await app.tasks.exporter.shareBackup();
  return app.phone.files.sharedFiles.at(-1).text;
}

function restore(app, text, sizeBytes = undefined) {
  app.phone.files.fileToPick = {name: 'backup.json', text, sizeBytes};
  return app.tasks.exporter.restoreBackup();
}

/** Everything that History shows, without the owner and the server's state. */
async function readHistory({workouts, getProfile, listWorkouts}) {
  const {id} = getProfile();
  return {
    workouts: (await listWorkouts()).map(workout => ({
      ...workout,
      userId: undefined,
      syncState: undefined,
      goalPoints: undefined,
      streakPoints: undefined,
    })),
    days: await workouts.listActivity(id, JUNE),
    summary: await workouts.getSummary(id),
  };
}

describe('the CSV export', () => {
  test("gives an offline guest's three workouts as rows whose sums match History", async () => {
    const app = await launchDataApp();
    app.phone.network.setOnline(false);
    await app.record(
      createSampleWorkout({distanceM: 3150.55, calories: 229.95}),
      createSampleWorkout({mode: 'auto', durationSec: 61}),
      createSampleWorkout({mode: 'burn', durationSec: 600}),
    );
    await app.tasks.exporter.shareCsv();

    const [file] = app.phone.files.sharedFiles;
    const {data} = Papa.parse(file.text, {header: true, dynamicTyping: true});
    const sum = column => data.reduce((total, row) => total + row[column], 0);
    const [day] = await app.workouts.listActivity(app.getProfile().id, {
      from: '2027-06-17',
      to: '2027-06-17',
    });
    expect(file.name).toBe('treadle-workouts-2027-06-17.csv');
    expect(data).toHaveLength(3);
    expect(sum('Steps')).toBe(day.steps);
    expect(sum('Duration (s)')).toBe(day.durationSec);
    expect(sum('Distance (km)') * 1000).toBeCloseTo(day.distanceM);
    expect(sum('Calories (kcal)')).toBeCloseTo(day.calories);
  });
});

describe('a backup', () => {
  test('reproduces History on an empty phone', async () => {
    const source = await launchWithHistory();
    const target = await launchDataApp();
    const result = await restore(target, await createBackupText(source));
    expect(result).toMatchObject({addedCount: 40, skippedCount: 0});
    expect(await readHistory(target)).toEqual(await readHistory(source));
  });

  test('of an account reproduces History for a guest', async () => {
    const source = await launchDataApp();
    await source.tasks.account.register(ANN);
    await source.record(...history);
    const target = await launchDataApp();
    await restore(target, await createBackupText(source));
    expect((await source.listWorkouts())[0].syncState).toBe('synced');
    expect(await readHistory(target)).toEqual(await readHistory(source));
  });

  test('keeps an overlapping workout out of the daily totals', async () => {
    const source = await launchWithHistory();
    await source.workouts.applyUploadResults(source.getProfile().id, [
      {
        id: history[39].id,
        syncState: 'synced',
        pointsAwarded: 0,
        syncNotice: {kind: 'overlap', message: 'No points.'},
      },
    ]);
    const target = await launchDataApp();
    await restore(target, await createBackupText(source));
    expect(await readHistory(target)).toEqual(await readHistory(source));
  });

  test.each(['1970-01-02', '2031-01-01'])(
    'keeps a workout that a wrong clock dated %s',
    async localDate => {
      const source = await launchDataApp();
      await source.record(createSampleWorkout({localDate}));
      const target = await launchDataApp();
      await restore(target, await createBackupText(source));
      expect(await target.listWorkouts()).toMatchObject([{localDate}]);
    },
  );

  test('imports no points and no sync state', async () => {
    const backup = JSON.parse(
      await createBackupText(await launchWithHistory()),
    );
    const workout = {
      ...createSampleWorkout({durationSec: 120}),
      syncState: 'synced',
      pointsAwarded: 700,
      goalPoints: 20,
    };
    const app = await launchDataApp();
    await restore(app, JSON.stringify({...backup, workouts: [workout]}));
    const [{syncState, pointsAwarded, goalPoints}] = await app.listWorkouts();
    expect({syncState, pointsAwarded, goalPoints}).toEqual({
      syncState: 'local',
      pointsAwarded: 2,
    });
  });

  test('holds no e-mail address and no user id', async () => {
    const app = await launchDataApp();
    await app.tasks.account.register(ANN);
    await app.record(history[0]);
    const text = await createBackupText(app);
    expect(text).not.toContain(ANN.email);
    expect(text).not.toContain(app.getProfile().id);
  });

  test('changes nothing when it is restored a second time', async () => {
    const source = await launchWithHistory();
    await source.tasks.account.updateProfile({weightKg: 82});
    const text = await createBackupText(source);
    const target = await launchDataApp();
    await restore(target, text);
    await target.advance(0);
    const expected = new Map(target.phone.storage.values);
    expect(await restore(target, text)).toMatchObject({
      addedCount: 0,
      skippedCount: 40,
    });
    expect(target.phone.storage.values).toEqual(expected);
  });

  test('merges with the workouts on the phone by id', async () => {
    const text = await createBackupText(await launchWithHistory());
    const target = await launchDataApp();
    await target.record(history[0], createSampleWorkout());
    expect(await restore(target, text)).toMatchObject({addedCount: 39});
    expect(await target.listWorkouts()).toHaveLength(41);
  });

  test("replaces default profile values and keeps the user's own", async () => {
    const source = await launchDataApp();
    await source.tasks.account.updateProfile({weightKg: 82, goalSteps: 9000});
    const target = await launchDataApp();
    await target.tasks.account.updateProfile({weightKg: 78});
    await restore(target, await createBackupText(source));
    expect(target.getProfile()).toMatchObject({weightKg: 78, goalSteps: 9000});
  });

  test("brings back the user's own programs", async () => {
    const segments = [{durationSec: 60, speedKmh: 3}];
    const program = {id: 'mine', name: 'Mine', segments};
    const source = await launchDataApp();
    await source.tasks.programs.save(program);
    const target = await launchDataApp();
    await restore(target, await createBackupText(source));
    expect(await target.tasks.programs.list()).toEqual([program]);
  });

  test('with an invalid last workout changes nothing', async () => {
    const source = await launchWithHistory();
    await source.tasks.account.updateProfile({weightKg: 82});
    const backup = JSON.parse(await createBackupText(source));
    backup.workouts[39].steps = -1;
    const target = await launchDataApp();
    const expected = new Map(target.phone.storage.values);
    expect(await restore(target, JSON.stringify(backup))).toEqual({
      reason: 'invalidWorkout',
      workoutNumber: 40,
      field: 'steps',
    });
    expect(target.phone.storage.values).toEqual(expected);
  });

  test('over the size limit is refused before it is read', async () => {
    const app = await launchDataApp();
    const result = await restore(app, '{}', MAX_BACKUP_BYTES + 1);
    expect(result).toEqual({reason: 'tooLarge'});
    expect(app.phone.files.readCount).toBe(0);
  });

  test('of exactly the size limit is restored', async () => {
    const text = await createBackupText(await launchWithHistory());
    const result = await restore(await launchDataApp(), text, MAX_BACKUP_BYTES);
    expect(result).toMatchObject({addedCount: 40});
  });
});
