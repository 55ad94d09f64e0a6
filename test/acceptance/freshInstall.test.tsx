import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

test('1. a guest on a fresh install sees zero totals and "Add a device"', async () => {
  const app = await renderApp();

  await app.tap('Continue as guest');

  expect(screen.getByLabelText('0 of 6,000 steps')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 60 active min')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 kcal')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a device'})).toBeOnTheScreen();
});
