import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import {SectionTitle} from '../../components/SectionTitle';
import type {Device} from '../../domain/device';
import {selectSavedDevices} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsLinkBusy} from '../../tasks/workout/waitUntilSessionEnds';
import {AddRow} from './AddRow';
import {useDeviceStatus} from './deviceState';
import {SettingToggleRow} from './ToggleRow';

export function DeviceSection(): ReactElement {
  const navigation = useNavigation();
  const devices = useAppSelector(selectSavedDevices);
  const isLocked = useAppSelector(selectIsLinkBusy);
  return (
    <>
      <SectionTitle>Devices</SectionTitle>
      <ListGroup>
        {devices.map(device => (
          <DeviceRow key={device.id} device={device} />
        ))}
        <AddRow
          title="Add a device"
          disabledReason={isLocked ? 'Finish your workout first' : undefined}
          onPress={() => navigation.navigate('AddDevice')}
        />
      </ListGroup>
      <ListGroup>
        <SettingToggleRow
          name="isAutoRecordEnabled"
          title="Record automatically"
          subtitle="Saves the walks that you start with the pad’s remote, even with your phone locked."
        />
      </ListGroup>
    </>
  );
}

function DeviceRow({device}: {device: Device}): ReactElement {
  const navigation = useNavigation();
  const {label, color} = useDeviceStatus(device);
  return (
    <ListRow
      icon={DEVICE_TYPE_APPEARANCE[device.type].icon}
      title={device.name}
      subtitle={label}
      subtitleColor={color}
      onPress={() => navigation.navigate('Device', {deviceId: device.id})}
    />
  );
}
