import {getBalance, listWorkouts} from '../../../test/fakeServer/Tables';
import {
  createAccountFixture,
  createWalks,
  SAM,
} from '../../../test/support/AccountPhone';

const NEW_USER = {email: 'lena@example.com', password: 'lena-password'};
const GUEST_SETTINGS = {
  weightKg: 58,
  strideCm: 62,
  units: 'mi',
  goalSteps: 9000,
  goalMinutes: 45,
};

async function createGuestFixture(workoutCount = 2) {
  const fixture = await createAccountFixture();
  const {phone} = fixture;
  const walks = createWalks(workoutCount);
  await phone.account.continueAsGuest();
  await phone.account.updateProfile(GUEST_SETTINGS);
  await phone.record(walks);
  return {
    ...fixture,
    guestId: phone.profile.id,
    walkIds: walks.map(({id}) => id),
  };
}

/** Fails every write after the first `writeCount`, as a terminated process would. */
function limitWrites({storage, tokenStore}, writeCount) {
  const limit = {remainingCount: writeCount, isReached: false};
  const writers = [
    [storage, 'setMany'],
    [storage, 'removeMany'],
    [tokenStore, 'write'],
    [tokenStore, 'clear'],
  ];
  for (const [target, method] of writers) {
    const write = target[method].bind(target);
    target[method] = value => {
      limit.isReached ||= limit.remainingCount-- === 0;
      return limit.isReached
        ? Promise.reject(new Error('terminated'))
        : write(value);
    };
  }
  return limit;
}

test.each([
  ['registration', account => account.register(NEW_USER)],
  ['sign-in', account => account.signIn(SAM)],
])(
  'the merge is offered after %s, and nothing is uploaded yet',
  async (_title, authenticate) => {
    const {phone, server} = await createGuestFixture();
    await authenticate(phone.account);
    await phone.settle();
    expect(phone.mergeOffer).toEqual({workoutCount: 2});
    expect(server.listRequests('POST /workouts/batch')).toEqual([]);
  },
);

test('an unanswered offer returns after a relaunch', async () => {
  const {phone} = await createGuestFixture();
  await phone.signIn();
  expect((await phone.relaunch()).mergeOffer).toEqual({workoutCount: 2});
});

test('accepting uploads the workouts under their ids and removes the guest', async () => {
  const {phone, sam, guestId, walkIds} = await createGuestFixture();
  await phone.signIn();
  await phone.account.acceptGuestMerge();
  await phone.settle();

  expect(listWorkouts(sam).map(({id}) => id)).toEqual(walkIds);
  expect(phone.listUserKeys(guestId)).toEqual([]);
  expect(phone.mergeOffer).toBeNull();
});

test("a new account takes over the guest's figures, goals and units", async () => {
  const {phone, server} = await createGuestFixture();
  await phone.account.register(NEW_USER);
  await phone.account.acceptGuestMerge();
  await phone.settle();
  expect(server.tables.accounts.get(NEW_USER.email).user).toMatchObject(
    GUEST_SETTINGS,
  );
});

test("an account whose registration response was lost takes over the guest's settings", async () => {
  const {phone, server} = await createGuestFixture();
  server.shouldLoseResponses = true;
  await expect(phone.account.register(NEW_USER)).rejects.toThrow();
  server.shouldLoseResponses = false;

  await phone.signIn(NEW_USER);
  await phone.account.acceptGuestMerge();

  expect(phone.profile).toMatchObject(GUEST_SETTINGS);
});

test('an account that is set up keeps its own settings', async () => {
  const {phone, sam} = await createGuestFixture();
  sam.user.weightKg = 82;
  await phone.signIn();
  await phone.account.acceptGuestMerge();
  expect(phone.profile).toMatchObject({weightKg: 82, units: 'km'});
});

test('an account keeps its name when it takes over the settings', async () => {
  const {phone, sam} = await createGuestFixture();
  sam.user.displayName = 'Sam';
  await phone.signIn();
  await phone.account.acceptGuestMerge();
  expect(phone.profile).toMatchObject({...GUEST_SETTINGS, displayName: 'Sam'});
});

test('a guest without workouts who registers keeps the settings with no prompt', async () => {
  const {phone} = await createGuestFixture(0);
  await phone.account.register(NEW_USER);
  expect(phone.mergeOffer).toBeNull();
  expect(phone.profile).toMatchObject(GUEST_SETTINGS);
});

test("declining keeps the guest's data for guest mode", async () => {
  const {phone, walkIds} = await createGuestFixture();
  await phone.account.register(NEW_USER);
  await phone.account.declineGuestMerge();
  expect(await phone.listWorkouts()).toEqual([]);

  await phone.account.signOut();
  await phone.account.continueAsGuest();
  expect(await phone.listWorkoutIds()).toEqual(walkIds);
  expect(phone.profile).toMatchObject(GUEST_SETTINGS);
});

test('a declined offer does not return after a relaunch', async () => {
  const {phone} = await createGuestFixture();
  await phone.signIn();
  await phone.account.declineGuestMerge();
  expect((await phone.relaunch()).mergeOffer).toBeNull();
});

test('a guest workout whose save failed joins the account too', async () => {
  const {phone, sam} = await createGuestFixture();
  await phone.startSession(90);
  phone.services.storage.shouldFailWrites = true;
  await phone.stopSession();
  phone.services.storage.shouldFailWrites = false;

  await phone.signIn();
  await phone.account.acceptGuestMerge();
  await phone.settle();

  expect(listWorkouts(sam)).toHaveLength(3);
});

test('a merge that fails stays on offer', async () => {
  const {phone} = await createGuestFixture();
  await phone.signIn();
  phone.services.storage.shouldFailWrites = true;
  await expect(phone.account.acceptGuestMerge()).rejects.toThrow();
  expect(phone.mergeOffer).toEqual({workoutCount: 2});
});

test('an accepted merge resumes after a crash at any write, and pays once', async () => {
  for (let writeCount = 1, isInterrupted = true; isInterrupted; writeCount++) {
    const {phone, sam, guestId, walkIds} = await createGuestFixture(120);
    await phone.signIn();
    const limit = limitWrites(phone.services, writeCount);
    await phone.account.acceptGuestMerge().catch(() => {});
    await phone.settle();
    isInterrupted = limit.isReached;

    const relaunched = await phone.relaunch();

    expect(await relaunched.listWorkoutIds()).toEqual(walkIds);
    expect(relaunched.listUserKeys(guestId)).toEqual([]);
    expect(getBalance(sam)).toBe(120 * 45);
  }
});

test("a crash at any write of a sign-in loses and uploads none of the guest's workouts", async () => {
  for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount++) {
    const {phone, sam, guestId, walkIds} = await createGuestFixture();
    const limit = limitWrites(phone.services, writeCount);
    await phone.signIn().catch(() => {});
    isInterrupted = limit.isReached;

    const relaunched = await phone.relaunch();

    const hasToken = relaunched.services.tokenStore.token !== null;
    expect(hasToken).toBe(relaunched.profile?.id === sam.user.id);
    expect(await relaunched.listWorkoutIds(guestId)).toEqual(walkIds);
    expect(listWorkouts(sam)).toEqual([]);
  }
});
