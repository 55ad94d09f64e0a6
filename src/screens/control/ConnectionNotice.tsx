import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import {
  selectBluetoothState,
  selectConnectionState,
} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';

/** Explains why the device is not connected, and offers the remedy. */
export function ConnectionNotice(): ReactElement | null {
  const {devices} = useTasks();
  const {permissions} = useServices();
  const connection = useAppSelector(selectConnectionState);
  const bluetooth = useAppSelector(selectBluetoothState);
  const isReconnecting = useAppSelector(
    state => selectSession(state)?.isReconnecting,
  );
  if (isReconnecting) {
    return (
      <Banner
        tone="warning"
        title="Connection lost"
        message="Your device may still be moving. Use its remote if you need to stop now."
      />
    );
  }
  if (connection === 'connected') {
    return null;
  }
  if (bluetooth === 'off') {
    return (
      <Banner
        tone="warning"
        icon="bluetooth-off"
        title="Bluetooth is off"
        message="Your device connects as soon as it is on."
        action={{
          label: 'Turn on',
          onPress: () => permissions.openBluetoothSettings(),
        }}
      />
    );
  }
  if (bluetooth === 'unauthorized') {
    return (
      <Banner
        tone="warning"
        icon="bluetooth-settings"
        title="No Bluetooth access"
        message="Allow it to connect to your device."
        action={{
          label: 'Settings',
          onPress: () => permissions.openAppSettings(),
        }}
      />
    );
  }
  return (
    <Banner
      icon="bluetooth-connect"
      title="Looking for your device"
      message="Switch it on and keep your phone close by."
      action={{label: 'Retry', onPress: () => devices.reconnect()}}
    />
  );
}
