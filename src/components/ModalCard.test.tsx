import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {renderGuestProfile} from '../../test/support/profileSteps';

/** Returns a function that calls the listeners as Android does: newest first. */
function mockBackButton() {
  const listeners = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      const callListener = listener as () => unknown;
      listeners.add(callListener);
      return {remove: () => listeners.delete(callListener)};
    });
  return () => [...listeners].reverse().some(listener => listener());
}

async function renderDialogDuringWalk() {
  const pressBack = mockBackButton();
  const app = await renderGuestProfile();
  await app.addDevice();
  await app.run(() => app.tasks.workout.startWalk('manual'));
  await app.advance(5000);
  await app.tap(/11:00 · Weekdays/);
  await app.tap('Delete reminder');
  return {app, pressBack};
}

const queryDialog = () => screen.queryByText('Delete this reminder?');

afterEach(() => jest.restoreAllMocks());

test('the back button closes a dialog', async () => {
  const {app, pressBack} = await renderDialogDuringWalk();

  await app.run(pressBack);

  expect(queryDialog()).toBeNull();
});

test('the back button closes a screen that covers a dialog, and the dialog returns', async () => {
  const {app, pressBack} = await renderDialogDuringWalk();
  await app.tap('Open workout controls');

  await app.run(pressBack);

  expect(queryDialog()).toBeOnTheScreen();
});
