import {listWorkouts} from '../../../test/fakeServer/Tables';
import {
  createAccountFixture,
  createSignedInFixture,
  createWalks,
  PRIYA,
  SAM,
} from '../../../test/support/AccountPhone';

describe('launch', () => {
  test('a fresh install has no user', async () => {
    const {phone} = await createAccountFixture();
    expect(phone.profile).toBeNull();
  });

  test('the guest is restored', async () => {
    const {phone} = await createAccountFixture();
    await phone.account.continueAsGuest();
    await phone.account.updateProfile({strideCm: 64});
    const {profile} = await phone.relaunch();
    expect(profile).toEqual({...phone.profile, isGuest: true, strideCm: 64});
  });

  test('a signed-in user is restored without a network', async () => {
    const {phone} = await createSignedInFixture();
    await phone.setOnline(false);
    expect((await phone.relaunch()).profile.email).toBe(SAM.email);
  });

  test('a token left by an earlier install is cleared', async () => {
    const {phone} = await createSignedInFixture();
    phone.services.storage.values.clear();
    const reinstalled = await phone.relaunch();
    expect(reinstalled.profile).toBeNull();
    expect(reinstalled.services.tokenStore.token).toBeNull();
  });

  test('a locked keychain keeps the user signed in, and sync resumes', async () => {
    const {phone, sam, clock} = await createSignedInFixture();
    const locked = phone.terminate();
    locked.services.tokenStore.shouldFail = true;
    await locked.launch();
    await locked.record(createWalks(1));

    locked.services.tokenStore.shouldFail = false;
    await clock.advance(60_000);

    expect(listWorkouts(sam)).toHaveLength(1);
  });

  test('a failed read fails the launch and changes nothing', async () => {
    const {phone} = await createSignedInFixture();
    const next = phone.terminate();
    next.services.storage.shouldFailReads = true;
    await next.launch();
    expect(next.store.getState().launch).toBe('failed');

    next.services.storage.shouldFailReads = false;
    expect((await next.relaunch()).profile.email).toBe(SAM.email);
  });
});

describe('sign-in', () => {
  test('the token is kept in encrypted storage only', async () => {
    const {phone, sam} = await createSignedInFixture();
    const {tokenStore, storage} = phone.services;
    expect([...sam.tokens]).toEqual([tokenStore.token]);
    expect([...storage.values.values()].join()).not.toContain(tokenStore.token);
  });

  test('a wrong password keeps the guest active', async () => {
    const {phone} = await createAccountFixture();
    await phone.account.continueAsGuest();
    await expect(
      phone.signIn({...SAM, password: 'incorrect'}),
    ).rejects.toMatchObject({
      failure: {code: 'invalid_credentials'},
    });
    expect(phone.profile.isGuest).toBe(true);
  });

  test('a password reset signs in here and signs other phones out', async () => {
    const {phone, launchPhone, sam} = await createAccountFixture();
    const otherPhone = await (await launchPhone()).signIn();
    await phone.account.requestPasswordReset(SAM.email);
    await phone.account.confirmPasswordReset({
      email: SAM.email,
      code: sam.resetCode,
      password: 'new-password',
    });
    await otherPhone.account.sync.syncNow();
    await otherPhone.settle();

    expect(phone.profile.email).toBe(SAM.email);
    expect(otherPhone.profile).toBeNull();
  });
});

describe('a 401', () => {
  async function createRevokedFixture() {
    const fixture = await createAccountFixture();
    await fixture.phone.signIn();
    fixture.sam.tokens.clear();
    return fixture;
  }

  test('clears the token and returns to Welcome', async () => {
    const {phone} = await createRevokedFixture();
    await phone.record(createWalks(1));
    expect(phone.profile).toBeNull();
    expect(phone.services.tokenStore.token).toBeNull();
  });

  test('keeps unsynced workouts for the same user', async () => {
    const {phone, sam} = await createRevokedFixture();
    await phone.record(createWalks(2));
    await phone.signIn();
    expect(listWorkouts(sam)).toHaveLength(2);
  });

  test('neither shows nor uploads them to another user', async () => {
    const {phone, priya} = await createRevokedFixture();
    await phone.record(createWalks(2));
    await phone.signIn(PRIYA);
    expect(await phone.listWorkouts()).toEqual([]);
    expect(listWorkouts(priya)).toEqual([]);
  });

  test('returns to Welcome only after the session ends', async () => {
    const {phone} = await createRevokedFixture();
    await phone.startSession();
    await phone.account.sync.syncNow();
    await phone.settle();
    expect(phone.profile.email).toBe(SAM.email);

    await phone.stopSession();
    expect(phone.profile).toBeNull();
  });
});

describe('during a session', () => {
  test.each([
    ['sign-out', account => account.signOut()],
    ['account deletion', account => account.deleteAccount(SAM.password)],
  ])('%s waits until it ends', async (_title, changeAccount) => {
    const {phone} = await createSignedInFixture();
    await phone.startSession();
    const change = changeAccount(phone.account);
    await phone.settle();
    expect(phone.profile.email).toBe(SAM.email);

    await phone.stopSession();
    await change;
    expect(phone.profile).toBeNull();
  });

  test('a sign-in that was already sent waits until it ends', async () => {
    const {phone, server, clock} = await createAccountFixture();
    await phone.account.continueAsGuest();
    server.delayMs = 9000;
    void phone.account.signIn(SAM);
    await phone.settle();
    await phone.startSession();
    await clock.advance(9000);
    expect(phone.profile.isGuest).toBe(true);

    await phone.stopSession();
    expect(phone.profile.email).toBe(SAM.email);
  });
});
