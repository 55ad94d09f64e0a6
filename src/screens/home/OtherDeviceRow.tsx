import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {useFailureToast} from '../forms/useFailureToast';

/** A saved device that the app is not connecting to. */
export function OtherDeviceRow({device}: {device: Device}): ReactElement {
  const {devices} = useTasks();
  const showFailure = useFailureToast();
  const {icon, label} = DEVICE_TYPE_APPEARANCE[device.type];
  return (
    <ListRow
      icon={icon}
      title={device.name}
      subtitle={label}
      trailing={
        <Button
          label="Connect"
          accessibilityLabel={`Connect to ${device.name}`}
          variant="tonal"
          size="pill"
          onPress={() => devices.switchDevice(device.id).catch(showFailure)}
        />
      }
    />
  );
}
