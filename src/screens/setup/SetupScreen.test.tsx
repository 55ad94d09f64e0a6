import {fireEvent, screen} from '@testing-library/react-native';
import {getProfile} from '../../../test/support/profileSteps';
import {renderApp, renderGuestApp} from '../../../test/support/renderApp';
import {KG_PER_POUND} from '../../domain/units';

async function renderSetup() {
  const app = await renderGuestApp();
  await app.tap('Set up');
  return app;
}

test('Next saves an answer in the chosen units', async () => {
  const app = await renderSetup();
  await app.tap('Miles');
  await app.tap('Next');
  await app.run(() =>
    fireEvent(screen.getByLabelText('Weight'), 'valueChange', 176),
  );
  await app.tap('Next');

  expect(getProfile(app)).toMatchObject({
    units: 'mi',
    weightKg: 176 * KG_PER_POUND,
  });
});

test('Skip saves nothing', async () => {
  const app = await renderSetup();
  await app.tap('Miles');
  await app.tap('Skip');

  expect(getProfile(app)?.units).toBe('km');
});

test('Finish saves the goal and returns to Home', async () => {
  const app = await renderSetup();
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    await app.tap('Skip');
  }
  await app.tap('Increase steps');
  await app.tap('Finish');

  expect(getProfile(app)?.goalSteps).toBe(6500);
  expect(screen.getByRole('button', {name: 'Profile'})).toBeOnTheScreen();
});

test('a declined setup is not offered again after a relaunch', async () => {
  const app = await renderGuestApp();
  await app.tap('No thanks');
  screen.unmount();
  await renderApp(app.phone);

  expect(screen.getByRole('button', {name: 'Profile'})).toBeOnTheScreen();
  expect(screen.queryByText('Set up')).toBeNull();
});

test('the setup is not offered for a profile that was already edited', async () => {
  const app = await renderGuestApp();
  await app.run(() => app.tasks.account.updateProfile({weightKg: 82}));

  expect(screen.queryByText('Set up')).toBeNull();
});
