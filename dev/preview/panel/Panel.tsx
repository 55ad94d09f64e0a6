import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {DEMO_LOGINS} from '../../demo/demoLogins';
import {DeviceSection} from './DeviceSection';
import {NotificationSection} from './NotificationSection';
import {PhoneSection} from './PhoneSection';

const SKIPS = [
  {label: '+10 s', durationMs: 10_000},
  {label: '+1 min', durationMs: 60_000},
  {label: '+5 min', durationMs: 300_000},
  {label: '+30 min', durationMs: 1_800_000},
];

export function Panel({phoneWindow}: {phoneWindow: Window}): ReactElement {
  const {preview} = phoneWindow;
  const relaunchApp = (): void => phoneWindow.location.reload();
  const erasePhone = (): void => {
    phoneWindow.localStorage.clear();
    relaunchApp();
  };
  return (
    <>
      <DeviceSection bluetooth={preview.bluetooth} />
      <section>
        <h2>Clock: {format(preview.clock.now(), 'EEE d MMM, HH:mm:ss')}</h2>
        <div className="row">
          {SKIPS.map(({label, durationMs}) => (
            <button key={label} onClick={() => preview.clock.skip(durationMs)}>
              {label}
            </button>
          ))}
        </div>
      </section>
      <PhoneSection {...preview} />
      <NotificationSection {...preview} />
      <section>
        <h2>Demo accounts</h2>
        {DEMO_LOGINS.map(({email, password}) => (
          <p key={email}>
            <code>{email}</code> · <code>{password}</code>
          </p>
        ))}
        <div className="row">
          <button onClick={relaunchApp}>Relaunch the app</button>
          <button onClick={erasePhone}>Erase the phone</button>
        </div>
      </section>
    </>
  );
}
