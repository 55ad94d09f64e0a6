import {screen} from '@testing-library/react-native';
import {
  getProfile,
  renderGuestProfile,
  selectUnits,
} from '../../../test/support/profileSteps';

test('176 lb is still 176 lb after ten switches of units', async () => {
  const app = await renderGuestProfile();
  await selectUnits(app, 'Miles');
  await app.tap(/^Weight/);
  await app.fill('Weight', '176');
  await app.tap('Save');
  const expected = getProfile(app);

  for (let index = 0; index < 5; index++) {
    await selectUnits(app, 'Kilometres');
    expect(screen.getByText('79.8 kg')).toBeOnTheScreen();
    await selectUnits(app, 'Miles');
  }

  expect(screen.getByText('176 lb')).toBeOnTheScreen();
  expect(getProfile(app)).toEqual(expected);
});

test('an out-of-range value shows an inline error and keeps the previous values', async () => {
  const app = await renderGuestProfile();
  await app.tap(/^Daily goal/);
  await app.fill('Steps', '8000');
  await app.fill('Active minutes', '5');
  await app.tap('Save');

  expect(
    screen.getByText('Enter a whole number from 10 to 720 min.'),
  ).toBeOnTheScreen();
  expect(getProfile(app)).toMatchObject({goalSteps: 6000, goalMinutes: 60});
});

test('a failed save is shown and keeps the typed text for the next attempt', async () => {
  const app = await renderGuestProfile();
  await app.tap(/^Stride/);
  await app.fill('Stride', ' 72,5 ');
  app.phone.storage.shouldFailWrites = true;
  await app.tap('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  app.phone.storage.shouldFailWrites = false;
  await app.tap('Save');
  expect(screen.getByText('72.5 cm')).toBeOnTheScreen();
});
