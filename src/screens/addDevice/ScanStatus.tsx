import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {PadIllustration} from '../../components/PadIllustration';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import type {DiscoveredDevice} from '../../devices/DeviceConnector';
import {formatCount} from '../../domain/format';
import {
  selectFoundDevices,
  selectPairing,
  selectScanPhase,
} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {PairingStatus} from './PairingStatus';
import {ScanCountdown} from './ScanCountdown';
import {ScanHero} from './ScanHero';

interface Props {
  onPair: (device: DiscoveredDevice) => void;
}

/** What the scan or the pairing attempt is doing, and the next action. */
export function ScanStatus({onPair}: Props): ReactElement {
  const {devices} = useTasks();
  const {permissions} = useServices();
  const phase = useAppSelector(selectScanPhase);
  const pairing = useAppSelector(selectPairing);
  const startScan = (): Promise<void> => devices.startScan();
  if (pairing) {
    return (
      <PairingStatus pairing={pairing} onPair={onPair} onScan={startScan} />
    );
  }
  switch (phase) {
    case 'idle':
      return (
        <ScanHero
          isPulsing
          title="Getting ready…"
          caption="Checking Bluetooth"
        />
      );
    case 'scanning':
      return <ScanCountdown />;
    case 'finished':
      return <ScanResult onScan={startScan} />;
    case 'permissionDenied':
    case 'permissionBlocked':
      return (
        <PermissionExplanation
          onRequest={phase === 'permissionDenied' ? startScan : undefined}
        />
      );
    case 'bluetoothOff':
      return (
        <EmptyState
          icon="bluetooth-off"
          title="Bluetooth is off"
          message="Turn on Bluetooth to find your device. The search starts as soon as it is on.">
          <Button
            label="Turn on Bluetooth"
            onPress={() => permissions.openBluetoothSettings()}
          />
        </EmptyState>
      );
    case 'locationOff':
      return (
        <EmptyState
          icon="map-marker-off"
          title="Location is off"
          message="This version of Android finds Bluetooth devices only while Location is on. Treadle never uses your location.">
          <Button
            label="Turn on Location"
            onPress={() => permissions.openLocationSettings()}
          />
          <Button label="Retry" variant="tonal" onPress={startScan} />
        </EmptyState>
      );
    case 'unsupported':
      return (
        <EmptyState
          icon="cellphone-remove"
          title="This phone can’t connect"
          message="Walking pads and vibration plates need a kind of Bluetooth that this phone doesn’t have. Try Treadle on another phone."
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="The search didn’t work"
          message="Turn Bluetooth off and on again, then retry."
          onRetry={startScan}
        />
      );
  }
}

function ScanResult({onScan}: {onScan: () => void}): ReactElement {
  const foundCount = useAppSelector(state => selectFoundDevices(state).length);
  return foundCount > 0 ? (
    <ScanHero
      isPulsing={false}
      title={`${formatCount(foundCount, 'device')} found`}
      caption="Tap yours to connect.">
      <Button
        label="Search again"
        icon="refresh"
        variant="secondary"
        size="pill"
        onPress={onScan}
      />
    </ScanHero>
  ) : (
    <EmptyState
      illustration={<PadIllustration width={180} />}
      title="No devices found"
      message="Check that your pad or plate is switched on and close to your phone.">
      <Button label="Retry" icon="refresh" onPress={onScan} />
    </EmptyState>
  );
}

/** `onRequest` is absent once the phone no longer shows its permission prompt. */
function PermissionExplanation({
  onRequest,
}: {
  onRequest?: () => void;
}): ReactElement {
  const {permissions} = useServices();
  return (
    <EmptyState
      icon="bluetooth-settings"
      title="Treadle needs Bluetooth access"
      message="It is used only to find and control your pad or plate. Your phone may call it Bluetooth, Nearby devices or Location.">
      {onRequest && <Button label="Allow access" onPress={onRequest} />}
      <Button
        label="Open settings"
        variant={onRequest ? 'tonal' : 'primary'}
        onPress={() => permissions.openAppSettings()}
      />
    </EmptyState>
  );
}
