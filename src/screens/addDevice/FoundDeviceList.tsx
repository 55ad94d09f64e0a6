import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import {SectionTitle} from '../../components/SectionTitle';
import type {DiscoveredDevice} from '../../devices/DeviceConnector';
import {
  selectFoundDevices,
  selectPairing,
  selectSavedDevices,
  selectScanPhase,
} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {SignalBars} from './SignalBars';

interface Props {
  /** Without it the rows cannot be tapped. */
  onPair?: (device: DiscoveredDevice) => void;
}

export function FoundDeviceList({onPair}: Props): ReactElement | null {
  const foundDevices = useAppSelector(selectFoundDevices);
  const savedDevices = useAppSelector(selectSavedDevices);
  const pairing = useAppSelector(selectPairing);
  const phase = useAppSelector(selectScanPhase);
  if (foundDevices.length === 0 || phase === 'bluetoothOff') {
    return null;
  }
  const connectingId =
    pairing?.phase === 'connecting' ? pairing.device.bleId : null;
  return (
    <>
      <SectionTitle>Found nearby</SectionTitle>
      <ListGroup>
        {foundDevices.map(found => {
          const {label, icon} = DEVICE_TYPE_APPEARANCE[found.type];
          const saved = savedDevices.find(({bleId}) => bleId === found.bleId);
          return (
            <ListRow
              key={found.bleId}
              icon={icon}
              title={saved?.name ?? (found.advertisedName || 'Unnamed device')}
              subtitle={saved ? `${label} · Already added` : label}
              trailing={
                found.bleId === connectingId ? (
                  <ActivityIndicator size={20} aria-label="Connecting" />
                ) : (
                  <SignalBars rssi={found.rssi} />
                )
              }
              onPress={onPair && (() => onPair(found))}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
