import {listWorkouts} from '../../../test/fakeServer/Tables';
import {storeWorkout} from '../../../test/fakeServer/workoutRoutes';
import {
  createAccountFixture,
  createSignedInFixture,
  createWalks,
  PRIYA,
  SAM,
} from '../../../test/support/AccountPhone';
import {getUserKeyPrefix} from '../../storage/userKeys';

/** Sam is signed in, with one synced workout and a value of another feature. */
async function createSyncedFixture() {
  const fixture = await createSignedInFixture();
  const {phone, sam} = fixture;
  const [syncedWalk, newWalk] = createWalks(2);
  await phone.record([syncedWalk]);
  phone.services.storage.values.set(
    `${getUserKeyPrefix(sam.user.id)}feed`,
    '[]',
  );
  return {...fixture, syncedWalk, newWalk};
}

describe('sign-out', () => {
  test('uploads first and then leaves nothing of the user', async () => {
    const {phone, server, sam, newWalk} = await createSyncedFixture();
    server.isOffline = true;
    await phone.record([newWalk]);
    server.isOffline = false;

    await phone.account.signOut();

    expect(listWorkouts(sam)).toHaveLength(2);
    expect(phone.listUserKeys(sam.user.id)).toEqual([]);
    expect(phone.services.tokenStore.token).toBeNull();
  });

  test('keeps only what could not be uploaded', async () => {
    const {phone, sam, newWalk} = await createSyncedFixture();
    await phone.setOnline(false);
    await phone.record([newWalk]);
    await phone.account.updateProfile({weightKg: 90});

    await phone.account.signOut();

    expect(await phone.listWorkoutIds(sam.user.id)).toEqual([newWalk.id]);
    expect([...phone.services.storage.values.values()].join()).not.toContain(
      SAM.email,
    );
  });

  test('the same user gets the whole history back and uploads the rest', async () => {
    const {phone, sam, newWalk} = await createSyncedFixture();
    await phone.setOnline(false);
    await phone.record([newWalk]);
    await phone.account.updateProfile({weightKg: 90});
    await phone.account.signOut();
    await phone.setOnline(true);

    await phone.signIn();

    expect(await phone.listWorkouts()).toMatchObject([
      {syncState: 'synced'},
      {syncState: 'synced'},
    ]);
    expect(sam.user.weightKg).toBe(90);
  });

  test('another user neither sees nor uploads what was kept', async () => {
    const {phone, priya, newWalk} = await createSyncedFixture();
    await phone.setOnline(false);
    await phone.record([newWalk]);
    await phone.account.updateProfile({weightKg: 90});
    await phone.account.signOut();
    await phone.setOnline(true);

    await phone.signIn(PRIYA);

    expect(await phone.listWorkouts()).toEqual([]);
    expect(listWorkouts(priya)).toEqual([]);
    expect(phone.profile.weightKg).toBe(70);
  });

  test('ends an upload in flight, so no later batch goes to the next user', async () => {
    const {phone, server, priya, clock} = await createSyncedFixture();
    server.delayMs = 5000;
    await phone.record(createWalks(150));
    server.delayMs = 0;
    phone.services.network.setOnline(false);
    await phone.account.signOut();
    await phone.setOnline(true);

    await phone.signIn(PRIYA);
    await clock.advance(600_000);

    expect(listWorkouts(priya)).toEqual([]);
  });

  test('ends a download in flight, so it stores nothing afterwards', async () => {
    const {phone, server, sam, clock, newWalk} = await createSyncedFixture();
    storeWorkout(server.tables, sam, newWalk);
    server.delayMs = 5000;
    void phone.account.sync.syncNow();
    await clock.advance(6000);
    phone.services.network.setOnline(false);

    await phone.account.signOut();
    await clock.advance(5000);

    expect(phone.listUserKeys(sam.user.id)).toEqual([]);
  });

  test('that cannot be stored leaves the user signed in', async () => {
    const {phone} = await createSyncedFixture();
    phone.services.storage.shouldFailWrites = true;
    await expect(phone.account.signOut()).rejects.toThrow(/write failed/);
    expect(phone.profile.email).toBe(SAM.email);
  });
});

describe('account deletion', () => {
  test('erases the account on the server and on the phone', async () => {
    const {phone, server, sam, newWalk} = await createSyncedFixture();
    await phone.record([{...newWalk, steps: 900_000}]);

    await phone.account.deleteAccount(SAM.password);

    expect(server.tables.accounts.has(SAM.email)).toBe(false);
    expect([...phone.services.storage.values].join()).not.toContain(
      sam.user.id,
    );
    expect(phone.services.tokenStore.token).toBeNull();
  });

  test('with a wrong password erases nothing, also after a later 401', async () => {
    const {phone, sam, syncedWalk} = await createSyncedFixture();
    await expect(
      phone.account.deleteAccount('incorrect'),
    ).rejects.toMatchObject({
      failure: {code: 'invalid_credentials', field: 'password'},
    });
    sam.tokens.clear();
    await phone.account.sync.syncNow();
    await phone.settle();
    expect(await phone.listWorkoutIds(sam.user.id)).toEqual([syncedWalk.id]);
  });

  test('whose response was lost erases the phone at the next sync', async () => {
    const {phone, server, sam} = await createSyncedFixture();
    server.shouldLoseResponses = true;
    await expect(phone.account.deleteAccount(SAM.password)).rejects.toThrow();
    server.shouldLoseResponses = false;

    const relaunched = await phone.relaunch();

    expect(relaunched.profile).toBeNull();
    expect(relaunched.listUserKeys(sam.user.id)).toEqual([]);
  });

  test('that never reached the server erases nothing after a later 401', async () => {
    const {phone, sam, syncedWalk, newWalk} = await createSyncedFixture();
    await phone.setOnline(false);
    await expect(phone.account.deleteAccount(SAM.password)).rejects.toThrow();
    await phone.record([newWalk]);
    sam.tokens.clear();

    await phone.setOnline(true);

    expect(await phone.listWorkoutIds(sam.user.id)).toEqual([
      syncedWalk.id,
      newWalk.id,
    ]);
  });

  test('whose response was lost during a sync erases the phone', async () => {
    const {phone, server, sam, clock} = await createSyncedFixture();
    server.delayMs = 1000;
    void phone.account.sync.syncNow();
    await phone.settle();
    server.delayMs = 0;
    server.shouldLoseResponses = true;
    await expect(phone.account.deleteAccount(SAM.password)).rejects.toThrow();
    server.shouldLoseResponses = false;

    await clock.advance(1000);

    expect(phone.listUserKeys(sam.user.id)).toEqual([]);
  });

  test('on another phone leaves only the unsynced workouts', async () => {
    const {phone, server, sam, newWalk} = await createSyncedFixture();
    server.tables.deleteAccount(sam);

    await phone.record([newWalk]);

    expect(phone.profile).toBeNull();
    expect(await phone.listWorkoutIds(sam.user.id)).toEqual([newWalk.id]);
  });

  test('that is interrupted finishes at the next launch', async () => {
    const {phone, sam} = await createSyncedFixture();
    jest
      .spyOn(phone.services.storage, 'removeMany')
      .mockRejectedValue(new Error('I/O'));
    await phone.account.deleteAccount(SAM.password);
    const relaunched = await phone.relaunch();
    expect(relaunched.listUserKeys(sam.user.id)).toEqual([]);
  });
});

describe("erasing a guest's data", () => {
  test('leaves nothing of the guest', async () => {
    const {phone} = await createAccountFixture();
    await phone.account.continueAsGuest();
    const guestId = phone.profile.id;
    await phone.record(createWalks(2));

    await phone.account.eraseGuestData();

    expect(phone.profile).toBeNull();
    expect([...phone.services.storage.values].join()).not.toContain(guestId);
  });

  test('also clears the checkpoint of an interrupted walk', async () => {
    const {phone} = await createAccountFixture();
    await phone.account.continueAsGuest();
    const guestId = phone.profile.id;
    await phone.startSession(90);
    const relaunched = await phone.relaunch();
    const {values} = relaunched.services.storage;
    expect(values.get('checkpoint')).toContain(guestId);

    await relaunched.account.eraseGuestData();

    expect([...values].join()).not.toContain(guestId);
  });

  test('with an unreadable checkpoint still allows a new guest', async () => {
    const {phone} = await createAccountFixture();
    await phone.account.continueAsGuest();
    phone.services.storage.values.set('checkpoint', 'truncated');
    await phone.account.eraseGuestData();
    await phone.account.continueAsGuest();
    expect(phone.profile.isGuest).toBe(true);
  });

  test('is refused for a signed-in user', async () => {
    const {phone} = await createSyncedFixture();
    await expect(phone.account.eraseGuestData()).rejects.toThrow(/isGuest/);
    expect(await phone.listWorkouts()).toHaveLength(1);
  });
});
