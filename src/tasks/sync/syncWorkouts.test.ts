import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {listWorkouts} from '../../../test/fakeServer/Tables';
import {storeWorkout} from '../../../test/fakeServer/workoutRoutes';
import {
  createSignedInFixture,
  createWalks,
} from '../../../test/support/AccountPhone';

const BATCH = 'POST /workouts/batch';

describe('batches', () => {
  test('a batch holds at most 100 workouts', async () => {
    const {phone, server} = await createSignedInFixture();
    await phone.record(createWalks(250));
    const actual = server
      .listRequests(BATCH)
      .map(({body}) => body.workouts.length);
    expect(actual).toEqual([100, 100, 50]);
  });

  test('an invalid workout stays on the phone and blocks no other', async () => {
    const {phone} = await createSignedInFixture();
    const [first, second] = createWalks(2);
    await phone.record([{...first, steps: 900_000}, second]);

    expect(await phone.listWorkouts()).toMatchObject([
      {
        syncState: 'local',
        syncNotice: {
          kind: 'rejected',
          message: expect.stringMatching(/^Its figures/),
        },
      },
      {syncState: 'synced'},
    ]);
    expect(phone.syncStatus).toMatchObject({pendingCount: 0, rejectedCount: 1});
  });

  test('a workout rejected for a future date is accepted at a later launch', async () => {
    const {phone, sam, clock} = await createSignedInFixture();
    await phone.record([createSampleWorkout({localDate: '2027-06-19'})]);
    expect(phone.syncStatus.rejectedCount).toBe(1);
    const nextProcess = phone.terminate();
    await clock.advance(2 * 24 * 3_600_000);

    await nextProcess.launch();

    expect(listWorkouts(sam)).toHaveLength(1);
  });

  test('a workout that stays invalid is sent once a launch', async () => {
    const {phone, server} = await createSignedInFixture();
    await phone.record([createSampleWorkout({steps: 900_000})]);
    const relaunched = await phone.relaunch();
    await relaunched.account.sync.syncNow();
    expect(server.listRequests(BATCH)).toHaveLength(2);
  });

  test('a synced workout shows the bonuses of its upload result', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    const walk = createSampleWorkout();
    storeWorkout(server.tables, sam, walk);
    Object.assign(listWorkouts(sam)[0], {goalPoints: 20, streakPoints: 10});
    server.refusal = {line: 'GET /workouts', status: 503};

    await phone.record([walk]);

    expect(await phone.workouts.getPoints(sam.user.id, walk)).toMatchObject({
      totalPoints: 75,
    });
  });

  test('a pending deletion is sent before a pending workout', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    const [first, second] = createWalks(2);
    await phone.record([first]);
    await phone.setOnline(false);
    await phone.workouts.delete(sam.user.id, first);
    await phone.record([second]);
    server.requests.length = 0;

    await phone.setOnline(true);

    expect(server.requests[0].line).toBe(`DELETE /workouts/${first.id}`);
  });

  test('an overlapping workout earns nothing and says why', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    const [walk, {id: otherId}] = createWalks(2);
    storeWorkout(server.tables, sam, {...walk, id: otherId});
    await phone.record([walk]);
    expect(await phone.workouts.get(sam.user.id, walk)).toMatchObject({
      syncState: 'synced',
      pointsAwarded: 0,
      syncNotice: {kind: 'overlap', message: expect.stringMatching(/overlaps/)},
    });
  });
});

describe('a second phone', () => {
  test('gets the same history, over several pages', async () => {
    const {phone, launchPhone} = await createSignedInFixture();
    await phone.record(createWalks(450));
    const secondPhone = await (await launchPhone()).signIn();
    expect(await secondPhone.listWorkouts()).toEqual(
      await phone.listWorkouts(),
    );
  });

  test('continues after an empty page', async () => {
    const {phone, launchPhone, sam} = await createSignedInFixture();
    sam.workoutRevision = 200;
    await phone.record(createWalks(1));
    const secondPhone = await (await launchPhone()).signIn();
    expect(await secondPhone.listWorkouts()).toHaveLength(1);
  });

  test('downloads a workout whose id has no UUID version', async () => {
    const {server, sam, launchPhone} = await createSignedInFixture();
    const id = '11111111-1111-1111-1111-111111111111';
    storeWorkout(server.tables, sam, createSampleWorkout({id}));
    const secondPhone = await (await launchPhone()).signIn();
    expect(await secondPhone.listWorkoutIds()).toEqual([id]);
  });

  test('downloads only the changes after its cursor', async () => {
    const {phone, launchPhone} = await createSignedInFixture();
    const [first, second] = createWalks(2);
    await phone.record([first]);
    const secondPhone = await (await launchPhone()).signIn();
    await phone.record([second]);
    const applyDownload = jest.spyOn(secondPhone.workouts, 'applyDownload');

    await secondPhone.account.sync.syncNow();

    expect(applyDownload.mock.calls[0][1].workouts).toMatchObject([
      {id: second.id},
    ]);
  });

  test('loses a workout that the first phone deletes', async () => {
    const {phone, launchPhone, sam} = await createSignedInFixture();
    const [first, second] = createWalks(2);
    await phone.record([first, second]);
    const secondPhone = await (await launchPhone()).signIn();

    await phone.workouts.delete(sam.user.id, first);
    await phone.settle();
    await secondPhone.account.sync.syncNow();

    expect(await secondPhone.listWorkoutIds()).toEqual([second.id]);
  });

  test('cannot upload a deleted workout again', async () => {
    const {phone, launchPhone, sam} = await createSignedInFixture();
    const [walk] = createWalks(1);
    const secondPhone = await (await launchPhone()).signIn();
    await phone.record([walk]);
    await phone.workouts.delete(sam.user.id, walk);
    await phone.settle();

    await secondPhone.record([walk]);

    expect(await secondPhone.listWorkouts()).toEqual([]);
    expect(listWorkouts(sam)).toEqual([]);
  });
});

test('a deletion during the upload of the workout wins', async () => {
  const {phone, server, sam, clock} = await createSignedInFixture();
  const [walk] = createWalks(1);
  server.delayMs = 1000;
  await phone.record([walk]);
  await phone.workouts.delete(sam.user.id, walk);
  await clock.advance(10_000);

  expect(await phone.listWorkouts()).toEqual([]);
  expect(listWorkouts(sam)).toEqual([]);
});
