import {screen} from '@testing-library/react-native';
import {renderGuestProfile} from '../../../test/support/profileSteps';
import {createTestPhone} from '../../../test/support/renderApp';

function renderWithoutPermission() {
  const phone = createTestPhone();
  phone.reminders.permissionStatus = 'denied';
  phone.reminders.promptResult = 'granted';
  return renderGuestProfile(phone);
}

test('without the permission, only an enabled toggle says Notifications off', async () => {
  const app = await renderWithoutPermission();

  await app.tap('Goal reached');

  expect(screen.getByText(/When you meet/)).toBeOnTheScreen();
  expect(screen.queryByText(/When a workout is saved/)).toBeNull();
  // The banner and Workout updates.
  expect(screen.getAllByText('Notifications off')).toHaveLength(2);
});

test('switching a notification on asks for the permission', async () => {
  const app = await renderWithoutPermission();
  await app.tap('Goal reached');

  await app.tap('Goal reached');

  expect(app.phone.reminders.permissionStatus).toBe('granted');
});
