import {
  createAccountFixture,
  createSignedInFixture,
} from '../../../test/support/AccountPhone';

test('an edit reaches a second phone', async () => {
  const {phone, launchPhone} = await createSignedInFixture();
  const secondPhone = await (await launchPhone()).signIn();
  const changes = {
    displayName: 'Sam',
    avatarUrl: 'https://treadle.test/media/1',
    units: 'mi',
    leaderboardOptIn: true,
    communityRulesAccepted: true,
  };

  await phone.account.updateProfile(changes);
  await phone.settle();
  await secondPhone.account.sync.syncNow();

  expect(secondPhone.profile).toMatchObject(changes);
});

test('an offline edit applies at once, survives a relaunch and syncs later', async () => {
  const {phone, sam} = await createSignedInFixture();
  await phone.setOnline(false);
  await phone.account.updateProfile({weightKg: 82.5});

  const relaunched = await phone.relaunch();
  expect(relaunched.profile.weightKg).toBe(82.5);

  await relaunched.setOnline(true);
  expect(sam.user.weightKg).toBe(82.5);
});

test('edits of different fields on two phones both survive', async () => {
  const {phone, launchPhone} = await createSignedInFixture();
  const secondPhone = await (await launchPhone()).signIn();
  phone.services.network.setOnline(false);
  await phone.account.updateProfile({weightKg: 80});
  await secondPhone.account.updateProfile({goalSteps: 9000});
  await secondPhone.settle();

  await phone.setOnline(true);

  expect(phone.profile).toMatchObject({weightKg: 80, goalSteps: 9000});
});

test('the response to an earlier edit does not undo a later one', async () => {
  const {phone, server, sam, clock} = await createSignedInFixture();
  server.delayMs = 1000;
  await phone.account.updateProfile({weightKg: 80});
  await phone.settle();
  await phone.account.updateProfile({weightKg: 81});

  await clock.advance(1000);
  expect(phone.profile.weightKg).toBe(81);

  await clock.advance(5000);
  expect(sam.user.weightKg).toBe(81);
});

test('the empty string removes the avatar', async () => {
  const {phone, sam} = await createAccountFixture();
  sam.user.avatarUrl = 'https://treadle.test/media/1';
  await phone.signIn();
  await phone.account.updateProfile({avatarUrl: ''});
  expect(phone.profile.avatarUrl).toBeUndefined();

  await phone.settle();
  expect(sam.user.avatarUrl).toBeUndefined();
});

test('a refused field is undone with a message, and the others stay', async () => {
  const {phone, server, clock, sam} = await createSignedInFixture();
  server.delayMs = 1000;
  server.refusal = {
    status: 400,
    body: {
      code: 'invalid_request',
      field: 'avatarUrl',
      message: 'Upload it again.',
    },
  };
  await phone.account.updateProfile({avatarUrl: 'expired', weightKg: 80});
  await phone.settle();
  server.refusal = null;
  await clock.advance(5000);

  expect(phone.profile.avatarUrl).toBeUndefined();
  expect(sam.user.weightKg).toBe(80);
  expect(phone.store.getState().toasts).toMatchObject([
    {message: 'A profile change was undone. Upload it again.'},
  ]);
});

test('an out-of-range value is refused and the previous one stays', async () => {
  const {phone} = await createSignedInFixture();
  await expect(phone.account.updateProfile({weightKg: 301})).rejects.toThrow(
    /weightKg/,
  );
  expect(phone.profile.weightKg).toBe(70);
});

test('a failed write rejects and keeps the previous value', async () => {
  const {phone} = await createAccountFixture();
  await phone.account.continueAsGuest();
  phone.services.storage.shouldFailWrites = true;
  await expect(phone.account.updateProfile({units: 'mi'})).rejects.toThrow();
  expect(phone.profile.units).toBe('km');
});
