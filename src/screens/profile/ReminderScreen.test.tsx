import {fireEvent, screen} from '@testing-library/react-native';
import {renderGuestProfile} from '../../../test/support/profileSteps';
import {createTestPhone, type TestApp} from '../../../test/support/renderApp';

async function typeTime(app: TestApp, hours: string, minutes: string) {
  await app.tap(/^Change time/);
  await app.tap('Type the time');
  for (const [index, text] of [hours, minutes].entries()) {
    await app.run(() =>
      fireEvent.changeText(screen.getAllByPlaceholderText('00')[index]!, text),
    );
  }
  await app.tap('OK');
}

test('a new reminder is scheduled with its kind, time and days', async () => {
  const app = await renderGuestProfile();
  await app.tap('Add a reminder');
  await typeTime(app, '7', '5');
  await app.tap('Friday');
  await app.tap('Sunday');
  await app.tap('Goal check');
  await app.tap('Save');

  expect([...app.phone.reminders.scheduled.values()]).toMatchObject([
    {kind: 'goal', time: '07:05', days: [1, 2, 3, 4, 0]},
  ]);
  expect(screen.getByText('7:05 · Mon, Tue, Wed, Thu, Sun')).toBeOnTheScreen();
});

test('a typed hour of 24 is midnight', async () => {
  const app = await renderGuestProfile();
  await app.tap(/11:00 · Weekdays/);
  await typeTime(app, '24', '30');
  await app.tap('Save');

  expect(app.phone.reminders.scheduled.get('move')?.time).toBe('00:30');
});

test('a reminder without days is refused inline', async () => {
  const app = await renderGuestProfile();
  await app.tap(/10:00 · Saturdays/);
  await app.tap('Saturday');
  await app.tap('Save');

  expect(screen.getByText(/Choose at least one day/)).toBeOnTheScreen();
});

test('deleting a reminder cancels it', async () => {
  const app = await renderGuestProfile();
  await app.tap('Time to move at 11:00');
  expect(app.phone.reminders.scheduled.has('move')).toBe(true);

  await app.tap(/11:00 · Weekdays/);
  await app.tap('Delete reminder');
  await app.tap('Delete');
  expect(app.phone.reminders.scheduled.has('move')).toBe(false);
  expect(screen.queryByText('Time to move')).toBeNull();
});

test('a refused permission shows Notifications off with a link to settings', async () => {
  const phone = createTestPhone();
  phone.reminders.permissionStatus = 'denied';
  phone.reminders.promptResult = 'blocked';
  const app = await renderGuestProfile(phone);
  await app.tap('Time to move at 11:00');
  await app.tap('Open settings');

  expect(screen.getByText('11:00 · Notifications off')).toBeOnTheScreen();
  expect(phone.permissions.openedSettings).toEqual(['app']);
});

describe('leaving the editor', () => {
  const queryQuestion = () => screen.queryByText('Discard your changes?');

  async function renderChangedReminder() {
    const app = await renderGuestProfile();
    await app.tap(/11:00 · Weekdays/);
    await app.tap('Sunday');
    return app;
  }

  test('an unchanged reminder closes without a question', async () => {
    const app = await renderGuestProfile();
    await app.tap(/11:00 · Weekdays/);

    await app.tap('Back');

    expect(screen.queryByText('Edit reminder')).toBeNull();
  });

  test('Keep editing keeps the changes', async () => {
    const app = await renderChangedReminder();
    await app.tap('Back');

    await app.tap('Keep editing');

    expect(screen.getByRole('checkbox', {name: 'Sunday'})).toBeChecked();
  });

  test('Discard keeps the saved reminder', async () => {
    const app = await renderChangedReminder();
    await app.tap('Back');

    await app.tap('Discard');

    expect(screen.getByText('11:00 · Weekdays')).toBeOnTheScreen();
  });

  test('Done on a Summary above the editor returns to it and asks', async () => {
    const app = await renderChangedReminder();
    await app.addDevice();
    await app.run(() => app.tasks.workout.startWalk('manual'));
    await app.advance(90_000);
    await app.tap('Stop');

    await app.tap('Done');

    expect(queryQuestion()).toBeOnTheScreen();
  });
});
