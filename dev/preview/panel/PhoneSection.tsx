import type {ReactElement} from 'react';
import type {PermissionStatus} from '../../../src/services/Permissions';
import type {Preview} from '../Preview';
import {Checkbox} from './Checkbox';

function toPermissionStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'blocked';
}

export function PhoneSection({bluetooth, standIns}: Preview): ReactElement {
  const {network, lifecycle, permissions, reminders, health} = standIns;
  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        <Checkbox
          label="Bluetooth"
          isChecked={bluetooth.state === 'on'}
          onChange={isOn => bluetooth.setState(isOn ? 'on' : 'off')}
        />
        <Checkbox
          label="Network"
          isChecked={network.isOnline}
          onChange={isOn => network.setOnline(isOn)}
        />
        <Checkbox
          label="App in foreground"
          isChecked={lifecycle.isForeground()}
          onChange={isOn => lifecycle.setForeground(isOn)}
        />
      </div>
      <h2>Permissions</h2>
      <div className="row">
        <Checkbox
          label="Nearby devices"
          isChecked={permissions.bluetoothStatus === 'granted'}
          onChange={isOn =>
            (permissions.bluetoothStatus = toPermissionStatus(isOn))
          }
        />
        <Checkbox
          label="Notifications"
          isChecked={reminders.permissionStatus === 'granted'}
          onChange={isOn =>
            (reminders.permissionStatus = toPermissionStatus(isOn))
          }
        />
        <Checkbox
          label="Health"
          isChecked={health.promptResult === 'granted'}
          onChange={isOn => {
            health.promptResult = isOn ? 'granted' : 'denied';
            health.permission = health.promptResult;
          }}
        />
      </div>
    </section>
  );
}
