import {selectProfile} from '../../src/store/accountSlice';
import {SAM} from './AccountPhone';
import {
  createTestPhone,
  renderApp,
  renderGuestApp,
  type TestApp,
} from './renderApp';

export async function renderGuestProfile(phone = createTestPhone()) {
  const app = await renderGuestApp(phone);
  await app.tap('Profile');
  return app;
}

/** Opens Profile as Sam. `account` is the fake server's record. */
export async function renderSignedInProfile() {
  const phone = createTestPhone();
  const account = phone.server.tables.addAccount(SAM);
  const app = await renderApp(phone);
  await app.run(() => app.tasks.account.signIn(SAM));
  await app.tap('Profile');
  return {app, account};
}

export function getProfile({store}: TestApp) {
  return selectProfile(store.getState());
}

export async function selectUnits(app: TestApp, name: 'Kilometres' | 'Miles') {
  await app.tap(/^Units/);
  await app.tap(name);
  await app.tap('Save');
}
