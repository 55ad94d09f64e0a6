import {
  selectBluetoothState,
  selectConnectionState,
} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import type {ColorName} from '../../theme/colors';

const CONNECTION_APPEARANCE = {
  connected: {label: 'Connected', color: 'success'},
  connecting: {label: 'Connecting…', color: 'warning'},
  reconnecting: {label: 'Reconnecting…', color: 'warning'},
  disconnected: {label: 'Not connected', color: 'textSecondary'},
  bluetoothOff: {label: 'Bluetooth is off', color: 'warning'},
} as const;

/** How the active device's connection state is shown. */
export function useConnectionAppearance(): {label: string; color: ColorName} {
  const connection = useAppSelector(state => {
    if (selectSession(state)?.isReconnecting) {
      return 'reconnecting';
    }
    return selectBluetoothState(state) === 'off'
      ? 'bluetoothOff'
      : selectConnectionState(state);
  });
  return CONNECTION_APPEARANCE[connection];
}
