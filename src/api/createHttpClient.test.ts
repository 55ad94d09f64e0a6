import {MemoryTokenStore} from '../../dev/standIns/MemoryTokenStore';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {SAM} from '../../test/support/AccountPhone';
import {createTestClock} from '../../test/support/createTestClock';
import {noOpCrashReporter} from '../services/CrashReporter';
import {AccessToken} from './AccessToken';
import {getUser, postRegistration} from './accountRequests';
import {createHttpClient} from './createHttpClient';

async function createSignedInClient() {
  const clock = createTestClock();
  const server = new FakeServer(clock);
  const account = server.tables.addAccount(SAM);
  const {token} = server.tables.createSession(account);
  const tokenStore = new MemoryTokenStore();
  const accessToken = new AccessToken(tokenStore);
  const onUnauthorized = jest.fn();
  accessToken.onUnauthorized(onUnauthorized);
  await accessToken.set(token);
  const http = createHttpClient(
    {
      serverUrl: 'https://treadle.test',
      httpAdapter: server.adapter,
      crashReporter: noOpCrashReporter,
    },
    accessToken,
  );
  const getFailure = () => getUser(http).catch(error => error.failure);
  return {
    clock,
    server,
    account,
    token,
    tokenStore,
    accessToken,
    onUnauthorized,
    http,
    getFailure,
  };
}

test('a request carries the token', async () => {
  const {http, server, token} = await createSignedInClient();
  await getUser(http);
  expect(server.requests).toEqual([{line: 'GET /me', token}]);
});

test('a response within 10 s is accepted', async () => {
  const {http, server, clock, account} = await createSignedInClient();
  server.delayMs = 9_999;
  const actual = getUser(http);
  await clock.advance(9_999);
  expect(await actual).toEqual(account.user);
});

test('a request fails as unreachable after 10 s', async () => {
  const {server, clock, getFailure} = await createSignedInClient();
  server.delayMs = 60_000;
  const actual = getFailure();
  await clock.advance(10_000);
  expect(await actual).toMatchObject({kind: 'unreachable'});
});

test('a refusal keeps the code, message and field of the server', async () => {
  const {http} = await createSignedInClient();
  await expect(postRegistration(http, SAM)).rejects.toMatchObject({
    failure: {
      kind: 'refused',
      status: 409,
      code: 'email_taken',
      field: 'email',
      message: 'An account with this e-mail address already exists.',
    },
  });
});

test.each([
  ['a 500', {status: 500, body: {code: 'internal', message: 'internal'}}],
  ['a page of a proxy', {status: 403, body: '<html>Forbidden</html>'}],
  ['a 200 with an invalid body', {status: 200, body: {id: 7}}],
])('%s is a fault and not a refusal', async (_title, refusal) => {
  const {server, getFailure} = await createSignedInClient();
  server.refusal = refusal;
  expect(await getFailure()).toMatchObject({kind: 'fault'});
});

test('an error holds neither the token nor the request body', async () => {
  const {http, token} = await createSignedInClient();
  const error = await postRegistration(http, SAM).catch(cause => cause);
  const actual = JSON.stringify([error, error.stack, error.cause]);
  expect(actual).not.toContain(token);
  expect(actual).not.toContain(SAM.password);
});

test('a renewed token replaces the stored one', async () => {
  const {http, server, account, tokenStore, clock} =
    await createSignedInClient();
  server.shouldRenewTokens = true;
  await getUser(http);
  await clock.advance(0);
  expect([...account.tokens].indexOf(tokenStore.token)).toBe(1);
});

test('a late renewal does not replace the token of the next user', async () => {
  const {http, server, clock, accessToken} = await createSignedInClient();
  server.shouldRenewTokens = true;
  server.delayMs = 1000;
  void getUser(http);
  await clock.advance(0);
  await accessToken.set('next-user');
  await clock.advance(1000);
  expect(await accessToken.get()).toBe('next-user');
});

test('a 401 for the current token is reported', async () => {
  const {account, getFailure, onUnauthorized} = await createSignedInClient();
  account.tokens.clear();
  await getFailure();
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a late 401 does not sign the next user out', async () => {
  const {account, server, clock, accessToken, getFailure, onUnauthorized} =
    await createSignedInClient();
  account.tokens.clear();
  server.delayMs = 1000;
  const failure = getFailure();
  await clock.advance(0);
  await accessToken.set('next-user');
  await clock.advance(1000);
  expect(await failure).toMatchObject({status: 401});
  expect(onUnauthorized).not.toHaveBeenCalled();
});
