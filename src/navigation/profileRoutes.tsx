import type {Reminder} from '../domain/reminder';
import {DeviceScreen} from '../screens/profile/DeviceScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ReminderScreen} from '../screens/profile/ReminderScreen';
import {SetupScreen} from '../screens/setup/SetupScreen';
import {Stack} from './Stack';

export type ProfileParamList = {
  Profile: undefined;
  Device: {deviceId: string};
  /** Without `reminder`, the screen adds one. */
  Reminder: {reminder: Reminder} | undefined;
  Setup: {pageIndex: number};
};

export const profileRoutes = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Device" component={DeviceScreen} />
    <Stack.Screen name="Reminder" component={ReminderScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
  </Stack.Group>
);
