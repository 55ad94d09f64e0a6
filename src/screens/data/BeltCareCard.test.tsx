import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {renderGuestApp} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';

/** Home, with a pad that has run 10 hours on each of `dayCount` days. */
async function renderWithUse(dayCount) {
  const app = await renderGuestApp();
  await app.addDevice();
  const [pad] = app.store.getState().devices.saved;
  await storeWorkouts(
    app,
    Array.from({length: dayCount}, (_, index) =>
      createSampleWorkout({
        deviceId: pad.id,
        localDate: `2027-06-0${index + 1}`,
        durationSec: 36_000,
      }),
    ),
  );
  return {...app, pad};
}

async function openDevice(dayCount) {
  const app = await renderWithUse(dayCount);
  await app.tap('Profile');
  await app.tap(new RegExp(`^${app.pad.name}`));
  return app;
}

async function enterInterval(app, text) {
  await app.tap(/^Lubricate every/);
  await app.fill('Hours of use', text);
  await app.tap('Save');
}

test('shows the hours and the distance since the last lubrication', async () => {
  await openDevice(2);
  for (const label of ['20 hours used', '84.00 km', '30 hours left']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('accepts an interval with a decimal comma and spaces', async () => {
  await enterInterval(await openDevice(2), ' 22,5 ');
  expect(screen.getByLabelText('2.5 hours left')).toBeOnTheScreen();
});

test('shows the limits for an interval outside them', async () => {
  await enterInterval(await openDevice(0), '0');
  expect(
    screen.getByText('Enter a number from 5 to 500 hours.'),
  ).toBeOnTheScreen();
});

test('keeps the totals and shows the failure when Mark as done is not saved', async () => {
  const app = await openDevice(2);
  app.phone.storage.shouldFailWrites = true;
  await app.tap('Mark as done');
  await app.tap('Yes, it’s done');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await app.tap('Cancel');
  expect(screen.getByLabelText('20 hours used')).toBeOnTheScreen();
});

describe('the notice on Home', () => {
  test('is absent before 50 hours', async () => {
    await renderWithUse(4);
    expect(screen.queryByText('Belt care is due')).toBeNull();
  });

  test('shows from 50 hours until the care is marked as done', async () => {
    const app = await renderWithUse(5);
    expect(screen.getByText(/It has run 50 hours/)).toBeOnTheScreen();
    await app.tap('Mark as done');
    await app.tap('Yes, it’s done');
    expect(screen.queryByText('Belt care is due')).toBeNull();
  });
});
