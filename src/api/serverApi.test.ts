import {
  createSignedInFixture,
  createWalks,
  PRIYA,
} from '../../test/support/AccountPhone';
import {zPointsPage} from './generated/zod.gen';
import {serverApi} from './serverApi';

const {getTestPoints} = serverApi.injectEndpoints({
  endpoints: build => ({
    getTestPoints: build.query({
      query: () => ({url: '/points'}),
      responseSchema: zPointsPage,
      providesTags: ['Points'],
    }),
  }),
}).endpoints;

const selectPoints = phone => getTestPoints.select()(phone.store.getState());

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
});

test('an upload refetches the points', async () => {
  const {phone} = await createSignedInFixture();
  await phone.store.dispatch(getTestPoints.initiate());
  await phone.record(createWalks(1));
  expect(selectPoints(phone).data.balance).toBe(45);
});

test('a query without a connection fails as unreachable', async () => {
  const {phone} = await createSignedInFixture();
  await phone.setOnline(false);
  const actual = await phone.store.dispatch(getTestPoints.initiate());
  expect(actual.error).toMatchObject({kind: 'unreachable'});
});

test('a response that does not match its schema is a fault', async () => {
  const {phone, server} = await createSignedInFixture();
  server.refusal = {status: 200, body: {balance: 'many'}};
  const actual = await phone.store.dispatch(getTestPoints.initiate());
  expect(actual.error).toMatchObject({kind: 'fault'});
});

test('the next user sees nothing of the cache', async () => {
  const {phone} = await createSignedInFixture();
  await phone.store.dispatch(getTestPoints.initiate());
  await phone.account.signOut();
  await phone.signIn(PRIYA);
  expect(selectPoints(phone).data).toBeUndefined();
});

test('a response that arrives after a switch never reaches the next user', async () => {
  const {phone, server, clock} = await createSignedInFixture();
  await phone.record(createWalks(1));
  server.delayMs = 5000;
  void phone.store.dispatch(getTestPoints.initiate());
  await phone.settle();
  server.delayMs = 0;

  await phone.account.signOut();
  await phone.signIn(PRIYA);
  await phone.store.dispatch(getTestPoints.initiate());
  await clock.advance(5000);

  expect(selectPoints(phone).data.balance).toBe(0);
});
