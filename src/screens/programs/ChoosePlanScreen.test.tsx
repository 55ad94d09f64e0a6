import {screen} from '@testing-library/react-native';
import {
  renderControlScreen,
  selectPetMode,
  startSession,
  tapRepeatedly,
} from '../../../test/support/controlSteps';
import type {TestApp} from '../../../test/support/renderApp';
import {selectSession} from '../../store/sessionSlice';

async function chooseProgram(app: TestApp, name: string) {
  await app.tap(/Plan your walk/);
  await app.tap(new RegExp(`^${name}, `));
}

async function openTargetPicker(app: TestApp, metric: string) {
  await app.tap(/Plan your walk/);
  await app.tap('Target');
  await app.tap(metric);
}

test('choosing a program returns to Control and sends no command', async () => {
  const {app, device} = await renderControlScreen();

  await chooseProgram(app, 'Pyramid');
  await app.advance(5000);

  expect(screen.getByRole('button', {name: 'Remove program'})).toBeEnabled();
  expect(device.commands).toEqual([]);
});

test("a program shows the pad's speeds in the user's units", async () => {
  const {app} = await renderControlScreen({maxSpeedKmh: 4});
  await app.run(() => app.tasks.account.updateProfile({units: 'mi'}));

  await app.tap(/Plan your walk/);

  expect(screen.getByText('28 min · 1.6–2.5 mph')).toBeOnTheScreen();
});

test('a running program shows its segment and the next change', async () => {
  const {app} = await renderControlScreen();
  await chooseProgram(app, '3-minute intervals');

  await startSession(app, 200);

  expect(screen.getByText('Segment 2 of 11')).toBeOnTheScreen();
  expect(screen.getByText('Down to 3.0 km/h')).toBeOnTheScreen();
  expect(screen.getByText('in 2:40')).toBeOnTheScreen();
});

test.each(['Remove program', 'Auto'])(
  'after "%s", Start runs no program',
  async name => {
    const {app} = await renderControlScreen();
    await chooseProgram(app, 'Pyramid');

    await app.tap(name);
    await startSession(app);

    expect(selectSession(app.store.getState())).toMatchObject({
      plan: undefined,
    });
  },
);

test('Auto offers a target and no program', async () => {
  const {app} = await renderControlScreen();
  await app.tap('Auto');

  await app.tap(/Set a target/);

  expect(screen.getByRole('button', {name: 'Set target'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Programs'})).not.toBeOnTheScreen();
});

test('Pet Mode offers no plan', async () => {
  const {app} = await renderControlScreen();

  await selectPetMode(app);

  expect(screen.queryAllByText(/Plan your walk|target/)).toEqual([]);
});

test('a target shows what remains', async () => {
  const {app} = await renderControlScreen({minSpeedKmh: 4.2});
  await openTargetPicker(app, 'Steps');
  await app.tap('Preset 2,000 steps');
  await app.tap('Set target');

  await startSession(app, 60);

  expect(screen.getByText('1,900 steps to go')).toBeOnTheScreen();
});

test('the Summary names a reached target', async () => {
  const {app} = await renderControlScreen({minSpeedKmh: 6});
  await openTargetPicker(app, 'Distance');
  await app.tap('Preset 1 km');
  await tapRepeatedly(app, 'Decrease target', 8);
  await app.tap('Set target');

  await startSession(app, 125);

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('a program that was stopped early is not called completed', async () => {
  const {app} = await renderControlScreen();
  await chooseProgram(app, 'Pyramid');
  await startSession(app, 70);

  await app.tap('Stop');

  expect(screen.getByText('Nice walk!')).toBeOnTheScreen();
  expect(screen.queryByText('Program completed')).not.toBeOnTheScreen();
});

test('the walk after a program has no plan', async () => {
  const {app} = await renderControlScreen();
  await chooseProgram(app, 'Pyramid');
  await startSession(app, 70);
  await app.tap('Stop');
  await app.advance(15_000);
  await app.tap('Done');

  await app.tap('Home');
  await app.tap('Start');

  expect(screen.getByText('Plan your walk')).toBeOnTheScreen();
});

test('Retry loads the programs after a failed read', async () => {
  const {app} = await renderControlScreen();
  app.phone.storage.shouldFailReads = true;
  await app.tap(/Plan your walk/);
  app.phone.storage.shouldFailReads = false;

  await app.tap('Retry');

  expect(screen.getByRole('button', {name: 'New program'})).toBeEnabled();
});
