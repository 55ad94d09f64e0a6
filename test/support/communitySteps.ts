import {screen} from '@testing-library/react-native';
import type {LiveEvent, User} from '../../src/api/generated';
import {EVENT_BATCH_MS} from '../../src/tasks/community/createEventHandler';
import {PRIYA, SAM} from './AccountPhone';
import {createTestPhone, renderApp, type TestApp} from './renderApp';

/** Launches the app on Home, signed in as Sam, on a server that also knows Priya. */
export async function renderMemberApp(samFields?: Partial<User>) {
  const phone = createTestPhone();
  const {server} = phone;
  const {tables} = server;
  const sam = tables.addAccount(SAM, {
    displayName: 'Sam',
    communityRulesAccepted: true,
    ...samFields,
  });
  const priya = tables.addAccount(PRIYA, {displayName: 'Priya'});
  const app = await renderApp(phone);
  await app.run(() => app.tasks.account.signIn(SAM));

  function grantPoints(amount: number) {
    tables.addPointsEntry(sam, {amount, reason: 'workout', refId: 'workout'});
  }

  return {...app, server, tables, sam, priya, grantPoints};
}

/** Delivers `event` on the open socket and waits for the requests that follow. */
export async function sendEvent(app: TestApp, event: LiveEvent) {
  const {listener} = app.phone.sockets.getOpenSocket()!;
  await app.run(() => listener.onMessage(JSON.stringify(event)));
  await app.advance(EVENT_BATCH_MS);
}

export function setOnline(app: TestApp, isOnline: boolean) {
  return app.run(() => app.phone.network.setOnline(isOnline));
}

/** Starts a new app on the same storage and keychain, without a connection. */
export function relaunchOffline({phone: {storage, tokenStore}}: TestApp) {
  screen.unmount();
  const phone = {...createTestPhone(), storage, tokenStore};
  phone.network.setOnline(false);
  return renderApp(phone);
}
