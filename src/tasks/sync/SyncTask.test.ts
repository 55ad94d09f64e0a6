import {listWorkouts} from '../../../test/fakeServer/Tables';
import {storeWorkout} from '../../../test/fakeServer/workoutRoutes';
import {
  createAccountFixture,
  createSignedInFixture,
  createWalks,
} from '../../../test/support/AccountPhone';

const BATCH = 'POST /workouts/batch';

describe('triggers', () => {
  test('a saved workout is uploaded at once', async () => {
    const {phone} = await createSignedInFixture();
    await phone.record(createWalks(1));
    expect(await phone.listWorkouts()).toMatchObject([
      {syncState: 'synced', pointsAwarded: 45},
    ]);
  });

  test('an offline workout is pending until the phone reconnects', async () => {
    const {phone} = await createSignedInFixture();
    await phone.setOnline(false);
    await phone.record(createWalks(2));
    expect(phone.syncStatus).toMatchObject({isOnline: false, pendingCount: 2});

    await phone.setOnline(true);
    expect(phone.syncStatus).toMatchObject({isOnline: true, pendingCount: 0});
  });

  test('a launch uploads what the previous process left', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    server.isOffline = true;
    await phone.record(createWalks(1));
    server.isOffline = false;
    await phone.relaunch();
    expect(listWorkouts(sam)).toHaveLength(1);
  });

  test('a return to the foreground downloads changes', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    const [walk] = createWalks(1);
    storeWorkout(server.tables, sam, walk);
    phone.services.lifecycle.setForeground(true);
    await phone.settle();
    expect(await phone.listWorkoutIds()).toEqual([walk.id]);
  });

  test('a workout saved during a sync is uploaded after it', async () => {
    const {phone, server, sam, clock} = await createSignedInFixture();
    const [first, second] = createWalks(2);
    server.delayMs = 1000;
    await phone.record([first]);
    await clock.advance(1500);
    await phone.record([second]);
    await clock.advance(5000);
    expect(listWorkouts(sam)).toHaveLength(2);
  });

  test('nothing of a guest leaves the phone', async () => {
    const {phone, server} = await createAccountFixture();
    await phone.account.continueAsGuest();
    await phone.record(createWalks(1));
    await phone.account.updateProfile({weightKg: 80});
    await phone.setOnline(true);
    expect(server.requests).toEqual([]);
  });
});

describe('failures', () => {
  test('the retry delay doubles from 5 s to 5 min', async () => {
    const {phone, server, clock} = await createSignedInFixture();
    server.refusal = {status: 503};
    await phone.record(createWalks(1));

    for (const delaySec of [5, 10, 20, 40, 80, 160, 300, 300]) {
      server.requests.length = 0;
      await clock.advance(delaySec * 1000 - 1);
      expect(server.requests).toHaveLength(0);
      await clock.advance(1);
      expect(server.requests).toHaveLength(1);
    }
  });

  test('a run of failures is reported to the crash reporter once', async () => {
    const {phone, server, clock} = await createSignedInFixture();
    server.refusal = {status: 503};
    await phone.record(createWalks(1));
    await clock.advance(60_000);
    expect(phone.services.crashReporter.errors).toMatchObject([{area: 'sync'}]);
  });

  test('the status shows a failure until a retry succeeds', async () => {
    const {phone, server, clock} = await createSignedInFixture();
    server.isOffline = true;
    await phone.record(createWalks(1));
    expect(phone.syncStatus.lastError).toMatch(/can’t be reached/);

    server.isOffline = false;
    await clock.advance(5000);
    expect(phone.syncStatus).toMatchObject({lastError: null, pendingCount: 0});
  });

  test('a workout stays local when its upload times out', async () => {
    const {phone, server, clock} = await createSignedInFixture();
    server.delayMs = 11_000;
    await phone.record(createWalks(1));
    await clock.advance(11_000);
    expect(await phone.listWorkouts()).toMatchObject([{syncState: 'local'}]);
  });

  test('a response lost after the commit stores and pays once', async () => {
    const {phone, server, sam, clock} = await createSignedInFixture();
    server.shouldLoseResponses = true;
    await phone.record(createWalks(1));
    server.shouldLoseResponses = false;
    await clock.advance(5000);

    expect(server.listRequests(BATCH)).toHaveLength(2);
    expect(sam.ledger).toMatchObject([{amount: 45}]);
    expect(await phone.listWorkouts()).toMatchObject([{syncState: 'synced'}]);
  });

  test('a response without a result for each workout is a failure', async () => {
    const {phone, server} = await createSignedInFixture();
    server.refusal = {line: BATCH, status: 200, body: {results: []}};
    await phone.record(createWalks(1));
    expect(server.listRequests(BATCH)).toHaveLength(1);
    expect(phone.syncStatus.pendingCount).toBe(1);
  });

  test('a page that could not be stored is downloaded again', async () => {
    const {phone, server, sam} = await createSignedInFixture();
    storeWorkout(server.tables, sam, createWalks(1)[0]);
    jest
      .spyOn(phone.workouts, 'applyDownload')
      .mockRejectedValueOnce(new Error('disk is full'));
    expect(await phone.account.sync.syncNow()).toBe(false);

    await phone.account.sync.syncNow();
    expect(await phone.listWorkouts()).toHaveLength(1);
  });
});
