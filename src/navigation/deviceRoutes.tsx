import type {WorkoutKey} from '../domain/workout';
import {AddDeviceScreen} from '../screens/addDevice/AddDeviceScreen';
import {ControlScreen} from '../screens/control/ControlScreen';
import type {Panel} from '../screens/control/panels';
import {DiagnosticsScreen} from '../screens/diagnostics/DiagnosticsScreen';
import {SummaryScreen} from '../screens/summary/SummaryScreen';
import {Stack} from './Stack';

export type DeviceParamList = {
  AddDevice: undefined;
  /** An active session overrides `panel`. */
  Control: {panel: Panel} | undefined;
  Summary: WorkoutKey;
  Diagnostics: {deviceId: string};
};

export const deviceRoutes = (
  <Stack.Group>
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="Control" component={ControlScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
    <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
  </Stack.Group>
);
