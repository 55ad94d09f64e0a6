import {useState, type ReactElement} from 'react';
import {formatDuration} from '../../../src/domain/format';
import type {SimulatedBleTransport} from '../../simulator/SimulatedBleTransport';
import {Checkbox} from './Checkbox';

const REMOTE_STEP_KMH = 0.5;

/** Shows the chosen device, or else the connected one. */
export function DeviceSection({
  bluetooth,
}: {
  bluetooth: SimulatedBleTransport;
}): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const connectedDevice = bluetooth.devices.find(
    ({isConnected}) => isConnected,
  );
  const device = bluetooth.getDevice(
    chosenId ?? connectedDevice?.bleId ?? 'ftmsPad',
  );
  const state = device.getState();
  const {remote} = device;
  return (
    <section>
      <h2>Device</h2>
      <select
        aria-label="Device"
        value={device.bleId}
        onChange={event => setChosenId(event.target.value)}>
        {bluetooth.devices.map(({bleId, model}) => (
          <option key={bleId} value={bleId}>
            {model.advertisedName}: {model.label}
          </option>
        ))}
      </select>
      <p>
        {device.isConnected ? 'Connected' : 'Not connected'} · {state.phase} ·{' '}
        {state.speedKmh.toFixed(1)} km/h · {formatDuration(state.elapsedSec)} ·{' '}
        {state.distanceM} m · {state.steps} steps
      </p>
      <div className="row">
        <Checkbox
          label="Power"
          isChecked={device.isPowered}
          onChange={isOn => device.setPowered(isOn)}
        />
        <Checkbox
          label="In range"
          isChecked={device.isInRange}
          onChange={isOn => device.setInRange(isOn)}
        />
        <Checkbox
          label="Ignores commands"
          isChecked={device.quirks.ignoresCommands}
          onChange={ignoresCommands => device.overrideQuirks({ignoresCommands})}
        />
      </div>
      <h2>Remote control</h2>
      <div className="row">
        <button onClick={() => remote.start()}>Start</button>
        <button onClick={remote.pause}>Pause</button>
        <button onClick={remote.stop}>Stop</button>
        <button
          onClick={() =>
            remote.setSpeed(state.targetSpeedKmh - REMOTE_STEP_KMH)
          }>
          Slower
        </button>
        <button
          onClick={() =>
            remote.setSpeed(state.targetSpeedKmh + REMOTE_STEP_KMH)
          }>
          Faster
        </button>
      </div>
    </section>
  );
}
