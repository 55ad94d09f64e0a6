import {screen} from '@testing-library/react-native';
import {renderControlScreen} from '../../../test/support/controlSteps';

const SLOW = {durationSec: 60, speedKmh: 2};
const FAST = {durationSec: 30, speedKmh: 5};
const PROGRAM = {id: 'test', name: 'Hills', segments: [SLOW, FAST]};

async function renderChooser() {
  const {app} = await renderControlScreen();
  await app.run(() => app.tasks.programs.save(PROGRAM));
  await app.tap(/Plan your walk/);
  return app;
}

async function renderEditor() {
  const app = await renderChooser();
  await app.tap('Edit Hills');
  return app;
}

test('a new program is listed after Save', async () => {
  const app = await renderChooser();
  await app.tap('New program');
  await app.fill('Name', ' Evening ');
  await app.tap('Add a segment');
  await app.fill('Speed (km/h)', '4,5');

  await app.tap('Save');

  expect(screen.getByLabelText('Evening, 25 min · 2.5–4.5 km/h')).toBeEnabled();
});

test.each([
  ['Move later', [FAST, SLOW]],
  ['Duplicate segment', [SLOW, SLOW, FAST]],
])('"%s" on the first segment gives %j', async (name, segments) => {
  const app = await renderEditor();
  await app.tap(/^Segment 1,/);

  await app.tap(name);
  await app.tap('Save');

  expect(await app.tasks.programs.list()).toEqual([{...PROGRAM, segments}]);
});

test('a program shorter than a minute is refused with the reason', async () => {
  const app = await renderEditor();
  await app.tap(/^Segment 1,/);

  await app.tap('Remove segment');
  await app.tap('Save');

  expect(screen.getByText(/at least a minute long/)).toBeOnTheScreen();
});

test('Save opens a closed segment that has an error', async () => {
  const app = await renderEditor();
  await app.tap(/^Segment 2,/);
  await app.fill('Speed (km/h)', '45');
  await app.tap(/^Segment 1,/);

  await app.tap('Save');

  expect(screen.getByText('Use 0.5 to 12.0.')).toBeOnTheScreen();
});

test('an error under Seconds clears when Minutes corrects it', async () => {
  const app = await renderEditor();
  await app.tap(/^Segment 1,/);
  await app.fill('Minutes', '0');
  await app.tap('Save');
  const error = screen.getByText('At least 10 seconds.');

  await app.fill('Minutes', '2');

  expect(error).not.toBeOnTheScreen();
});

test('Back asks before it discards a change', async () => {
  const app = await renderEditor();
  await app.fill('Name', 'Steep hills');

  await app.tap('Back');
  await app.tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steep hills');
});

test('a failed save keeps the form and shows the failure', async () => {
  const app = await renderEditor();
  await app.fill('Name', 'Steep hills');
  app.phone.storage.shouldFailWrites = true;

  await app.tap('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steep hills');
});

test('deleting the chosen program removes it from Control', async () => {
  const app = await renderChooser();
  await app.tap(/^Hills, /);
  await app.tap(/^Hills, /);
  await app.tap('Edit Hills');

  await app.tap('Delete program');
  await app.tap('Delete');
  await app.tap('Back');

  expect(screen.getByText('Follow a program or set a target')).toBeVisible();
});
