import {screen} from '@testing-library/react-native';
import {SAM} from '../../../test/support/AccountPhone';
import {
  renderMemberApp,
  sendEvent,
  setOnline,
} from '../../../test/support/communitySteps';
import {renderGuestApp} from '../../../test/support/renderApp';

const ABNORMAL_CLOSE_CODE = 1006;

const getSocket = app => app.phone.sockets.getOpenSocket();
const dropSocket = (app, code = ABNORMAL_CLOSE_CODE) =>
  app.run(() => getSocket(app).close(code));

test('a guest opens no socket', async () => {
  const app = await renderGuestApp();
  expect(app.phone.sockets.history).toEqual([]);
});

test('the token is sent in the first message, not in the URL', async () => {
  const app = await renderMemberApp();
  const socket = getSocket(app);
  socket.listener.onOpen();
  const [token] = app.sam.tokens;
  expect(socket.url).toBe('wss://treadle.test/events');
  expect(socket.sentMessages).toEqual([JSON.stringify({token})]);
});

test.each([
  ['offline', setOnline],
  [
    'in the background',
    (app, isOn) => app.run(() => app.phone.lifecycle.setForeground(isOn)),
  ],
])('the socket stays closed while the app is %s', async (_name, setState) => {
  const app = await renderMemberApp();
  await setState(app, false);
  await app.advance(120_000);
  expect(getSocket(app)).toBeUndefined();
  await setState(app, true);
  expect(getSocket(app)).toBeDefined();
});

test('sign-out closes the socket', async () => {
  const app = await renderMemberApp();
  await app.run(() => app.tasks.account.signOut());
  await app.advance(120_000);
  expect(getSocket(app)).toBeUndefined();
});

test('the reconnection delay grows, and resets once the server is ready', async () => {
  const app = await renderMemberApp();
  await dropSocket(app);
  await app.advance(1000);
  await dropSocket(app);
  await app.advance(1000);
  expect(getSocket(app)).toBeUndefined();

  await app.advance(1000);
  await sendEvent(app, {type: 'ready'});
  await dropSocket(app);
  await app.advance(1000);
  expect(getSocket(app)).toBeDefined();
});

test('a refused token returns to Welcome', async () => {
  const app = await renderMemberApp();
  app.sam.tokens.clear();
  await dropSocket(app, 4401);
  expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
});

test('the refusal of an account that was deleted on another phone names that cause', async () => {
  const app = await renderMemberApp();
  app.tables.deleteAccount(app.sam);
  await dropSocket(app, 4401);
  expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
});

test('the refusal that precedes an account deletion’s response does not ask to sign in again', async () => {
  const app = await renderMemberApp();
  app.server.delayMs = 1000;
  await app.run(() => {
    void app.tasks.account.deleteAccount(SAM.password);
  });
  await dropSocket(app, 4401);
  await app.advance(1000);
  expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in again/)).toBeNull();
});

test('a burst of events, among them unknown ones, causes one request', async () => {
  const app = await renderMemberApp();
  await app.tap('Rewards');
  const countRequests = () => app.server.listRequests('GET /rewards').length;
  const expected = countRequests() + 1;
  for (const text of ['{"type":"rewardsChanged"}', '{"type":"unknown"}', '{']) {
    await app.run(() => getSocket(app).listener.onMessage(text));
  }
  await sendEvent(app, {type: 'rewardsChanged'});
  expect(countRequests()).toBe(expected);
});
