import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {
  DEVICE_TYPE_APPEARANCE,
  MODE_APPEARANCE,
} from '../../components/modeAppearance';
import {PadIllustration} from '../../components/PadIllustration';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import type {Device} from '../../domain/device';
import {isVibrationMode} from '../../domain/workout';
import {selectActiveDevice, selectSavedDevices} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {ActiveDeviceRow} from './ActiveDeviceRow';
import {OtherDeviceRow} from './OtherDeviceRow';

const ADD_DEVICE_TITLE = 'Connect your pad or plate';

/** The active device with Start and, outside a session, the other choices. */
export function DeviceCard(): ReactElement {
  const navigation = useNavigation();
  const devices = useAppSelector(selectSavedDevices);
  const active = useAppSelector(selectActiveDevice);
  const hasSession = useAppSelector(state => selectSession(state) !== null);
  if (devices.length === 0) {
    return <AddDeviceCard />;
  }
  return (
    <ListGroup>
      {active && (
        <ActiveDeviceRow device={active}>
          <Button
            label={hasSession ? 'Open' : 'Start'}
            icon={hasSession ? undefined : 'play'}
            size="pill"
            onPress={() => navigation.navigate('Control')}
          />
        </ActiveDeviceRow>
      )}
      {!hasSession &&
        active?.type === 'pad' &&
        active.capabilities.some(isVibrationMode) && (
          <ListRow
            icon={DEVICE_TYPE_APPEARANCE.vibration.icon}
            title="Vibration"
            subtitle={formatVibrationModes(active)}
            onPress={() => navigation.navigate('Control', {panel: 'vibration'})}
          />
        )}
      {devices
        .filter(device => !hasSession && device !== active)
        .map(device => (
          <OtherDeviceRow key={device.id} device={device} />
        ))}
    </ListGroup>
  );
}

/** A short screen drops the illustration, so that the button stays above the tab bar. */
function AddDeviceCard(): ReactElement {
  const navigation = useNavigation();
  const button = (
    <Button
      label="Add a device"
      icon="plus"
      onPress={() => navigation.navigate('AddDevice')}
    />
  );
  return useIsWindowShort() ? (
    <Card style={styles.card}>
      <AppText isCentered role="heading" variant="section">
        {ADD_DEVICE_TITLE}
      </AppText>
      {button}
    </Card>
  ) : (
    <EmptyState
      illustration={<PadIllustration width={164} />}
      title={ADD_DEVICE_TITLE}
      message="Switch it on and keep your phone close by.">
      {button}
    </EmptyState>
  );
}

function formatVibrationModes({capabilities}: Device): string {
  return capabilities
    .filter(isVibrationMode)
    .map(mode => MODE_APPEARANCE[mode].label)
    .join(' · ');
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
