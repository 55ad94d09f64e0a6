import {listWorkouts} from '../../../test/fakeServer/Tables';
import {storeWorkout} from '../../../test/fakeServer/workoutRoutes';
import {
  createSignedInFixture,
  createWalks,
} from '../../../test/support/AccountPhone';

const walks = createWalks(3);
const [firstWalk, secondWalk, thirdWalk] = walks;

/** Sam is signed in, and the server has a backup that holds `firstWalk`. */
async function createBackedUpFixture() {
  const fixture = await createSignedInFixture();
  const {phone, sam} = fixture;
  await phone.record([firstWalk]);
  const backup = {
    workouts: new Map(sam.workouts),
    workoutRevision: sam.workoutRevision,
  };
  return {...fixture, restoreBackup: () => Object.assign(sam, backup)};
}

function listServerIds(account) {
  return listWorkouts(account).map(({id}) => id);
}

describe('after the server is restored from a backup', () => {
  test('only the workouts that it lost are uploaded again', async () => {
    const {phone, server, restoreBackup} = await createBackedUpFixture();
    await phone.record([secondWalk]);
    restoreBackup();
    server.requests.length = 0;

    await phone.account.sync.syncNow();

    expect(server.listRequests('POST /workouts/batch')).toMatchObject([
      {body: {workouts: [{id: secondWalk.id}]}},
    ]);
  });

  test('a sign-out uploads the lost workouts before it removes them', async () => {
    const {phone, sam, restoreBackup} = await createBackedUpFixture();
    await phone.record([secondWalk]);
    restoreBackup();

    await phone.account.signOut();

    expect(listServerIds(sam)).toEqual([firstWalk.id, secondWalk.id]);
  });

  test('a workout that reuses a revision below the cursor is downloaded', async () => {
    const {phone, server, sam, restoreBackup} = await createBackedUpFixture();
    await phone.record([secondWalk]);
    restoreBackup();
    storeWorkout(server.tables, sam, thirdWalk);

    await phone.account.sync.syncNow();

    expect(await phone.listWorkoutIds()).toEqual(walks.map(({id}) => id));
  });

  test('a deletion that it lost is sent again', async () => {
    const {phone, sam, restoreBackup} = await createBackedUpFixture();
    await phone.workouts.delete(sam.user.id, firstWalk);
    await phone.settle();
    restoreBackup();

    await phone.account.sync.syncNow();

    expect(listServerIds(sam)).toEqual([]);
  });
});

test('the synced workouts of a quarantined day are downloaded again', async () => {
  const {phone, sam} = await createBackedUpFixture();
  const dayKey = `user/${sam.user.id}/workouts/day/${firstWalk.localDate}`;
  phone.services.storage.values.set(dayKey, 'truncated');

  await phone.listWorkouts();
  await phone.settle();

  expect(await phone.listWorkoutIds()).toEqual([firstWalk.id]);
});

test('a deletion during a sync causes no download of the whole history', async () => {
  const {phone, server, sam, clock} = await createBackedUpFixture();
  await phone.record([secondWalk]);
  const applyDownload = jest.spyOn(phone.workouts, 'applyDownload');
  server.delayMs = 1000;
  void phone.account.sync.syncNow();
  await clock.advance(1500);

  await phone.workouts.delete(sam.user.id, firstWalk);
  await clock.advance(10_000);

  expect(applyDownload.mock.calls.flatMap(([, page]) => page.workouts)).toEqual(
    [],
  );
});
