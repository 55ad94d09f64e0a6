import {screen} from '@testing-library/react-native';
import {createTestPhone, renderApp} from '../../../test/support/renderApp';

test('unreadable storage shows an error and is not overwritten', async () => {
  const phone = createTestPhone();
  phone.storage.values.set('settings', '{"isAutoRec');

  await renderApp(phone);

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  expect(phone.storage.values.get('settings')).toBe('{"isAutoRec');
});

test('Retry completes the launch once storage is readable', async () => {
  const phone = createTestPhone();
  phone.storage.shouldFailReads = true;
  const app = await renderApp(phone);

  phone.storage.shouldFailReads = false;
  await app.tap('Retry');

  expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
});

test('data from a newer release asks for an update', async () => {
  const phone = createTestPhone();
  phone.storage.values.set('schemaVersion', '999');

  await renderApp(phone);

  expect(screen.getByText('Update Treadle')).toBeOnTheScreen();
});
