import type {ReactElement} from 'react';
import {DEMO_LOGINS} from '../../demo/demoLogins';
import type {Preview} from '../Preview';
import {ClockSection} from './ClockSection';
import {DeviceSection} from './DeviceSection';
import {NotificationSection} from './NotificationSection';
import {PhoneSection} from './PhoneSection';

interface Props {
  phoneWindow: Window;
  /** Read before the render, because a relaunch clears `phoneWindow.preview`. */
  preview: Preview;
}

export function Panel({phoneWindow, preview}: Props): ReactElement {
  const relaunchApp = (): void => phoneWindow.location.reload();
  const erasePhone = (): void => {
    phoneWindow.localStorage.clear();
    relaunchApp();
  };
  return (
    <>
      <DeviceSection bluetooth={preview.bluetooth} />
      <ClockSection {...preview} />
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
