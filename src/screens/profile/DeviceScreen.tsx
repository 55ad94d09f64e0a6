import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {Device} from '../../domain/device';
import {formatSpeed} from '../../domain/format';
import type {Units} from '../../domain/profile';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import type {RootScreenProps} from '../../navigation/routes';
import {selectUnits} from '../../store/accountSlice';
import {selectSavedDevices} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsLinkBusy} from '../../tasks/workout/waitUntilSessionEnds';
import {BeltCareCard} from '../data/BeltCareCard';
import {RemoveDeviceDialog, RenameDeviceDialog} from './DeviceDialogs';
import {DeviceHero} from './DeviceHero';

export function DeviceScreen({route}: RootScreenProps<'Device'>): ReactElement {
  const device = useAppSelector(state =>
    selectSavedDevices(state).find(({id}) => id === route.params.deviceId),
  );
  const title = device && DEVICE_TYPE_APPEARANCE[device.type].label;
  // `device` is undefined while the screen closes after a removal.
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {device && <DeviceDetails device={device} />}
    </Screen>
  );
}

function DeviceDetails({device}: {device: Device}): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const isLocked = useAppSelector(selectIsLinkBusy);
  const [dialog, setDialog] = useState<'rename' | 'remove'>();
  const dialogProps = {device, onClose: () => setDialog(undefined)};
  return (
    <>
      {isLocked && (
        <Banner message="Finish your workout to rename, switch or remove a device." />
      )}
      <DeviceHero
        device={device}
        isLocked={isLocked}
        onRename={() => setDialog('rename')}
      />
      <BeltCareCard device={device} />
      <ListGroup>
        <ListRow title="Model" value={device.model} />
        {device.capabilities.includes('speed') && (
          <ListRow title="Speed" value={formatSpeedRange(device, units)} />
        )}
        <ListRow
          title="Diagnostics"
          subtitle="Technical details to share when something goes wrong."
          onPress={() =>
            navigation.navigate('Diagnostics', {deviceId: device.id})
          }
        />
      </ListGroup>
      <Button
        label="Remove device"
        variant="dangerText"
        isDisabled={isLocked}
        onPress={() => setDialog('remove')}
      />
      {dialog === 'rename' && <RenameDeviceDialog {...dialogProps} />}
      {dialog === 'remove' && <RemoveDeviceDialog {...dialogProps} />}
    </>
  );
}

function formatSpeedRange(
  {minSpeedKmh, maxSpeedKmh}: Device,
  units: Units,
): string {
  return `${formatSpeed(minSpeedKmh, units)} to ${formatSpeed(maxSpeedKmh, units)} ${SPEED_UNIT_LABELS[units]}`;
}
