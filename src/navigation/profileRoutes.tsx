import type {ReactElement} from 'react';
import {Portal} from 'react-native-paper';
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

/** Keeps a screen's dialogs on it, so that none covers Stop when Control opens above. */
function renderPortalHost({children}: {children: ReactElement}): ReactElement {
  return <Portal.Host>{children}</Portal.Host>;
}

export const profileRoutes = (
  <Stack.Group screenLayout={renderPortalHost}>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Device" component={DeviceScreen} />
    <Stack.Screen name="Reminder" component={ReminderScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
  </Stack.Group>
);
