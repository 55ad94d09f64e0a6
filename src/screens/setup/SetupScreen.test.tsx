import {fireEvent, screen} from '@testing-library/react-native';
import {getProfile} from '../../../test/support/profileSteps';
import {renderApp, renderGuestApp} from '../../../test/support/renderApp';
import {KG_PER_POUND} from '../../domain/units';

test('the setup saves answered pages, keeps skipped ones and returns to Home', async () => {
  const app = await renderGuestApp();
  await app.tap('Set up');
  await app.tap('Miles');
  await app.tap('Next');
  await app.run(() =>
    fireEvent(screen.getByLabelText('Weight'), 'valueChange', 176),
  );
  await app.tap('Next');
  await app.tap('Increase stride');
  await app.tap('Skip');
  await app.tap('Increase steps');
  await app.tap('Finish');

  expect(getProfile(app)).toMatchObject({
    units: 'mi',
    weightKg: 176 * KG_PER_POUND,
    strideCm: 70,
    goalSteps: 6500,
    goalMinutes: 60,
  });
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
