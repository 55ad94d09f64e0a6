import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import type {DiscoveredDevice} from '../../devices/DeviceConnector';
import type {Pairing} from '../../store/devicesSlice';
import {ScanHero} from './ScanHero';

interface Props {
  pairing: Pairing;
  onPair: (device: DiscoveredDevice) => void;
  onScan: () => void;
}

export function PairingStatus({
  pairing: {device, phase},
  onPair,
  onScan,
}: Props): ReactElement {
  const name = device.advertisedName || 'Unnamed device';
  switch (phase) {
    case 'connecting':
      return (
        <ScanHero
          isPulsing
          title={`Connecting to ${name}…`}
          caption="Keep your phone close by."
        />
      );
    case 'failed':
      return (
        <ErrorState
          title={`Couldn’t connect to ${name}`}
          message="Check that it is still switched on and that no other app or phone is connected to it."
          onRetry={() => onPair(device)}
        />
      );
    case 'unsupported':
      return (
        <EmptyState
          icon="link-variant-off"
          title={`${name} isn’t supported`}
          message="Treadle can’t control this model, so it has sent nothing to it. Its own remote works as before.">
          <Button label="Search again" icon="refresh" onPress={onScan} />
        </EmptyState>
      );
  }
}
