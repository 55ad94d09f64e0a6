import {createRoot} from 'react-dom/client';
import type {} from '../Preview';
import {Panel} from './Panel';

const REFRESH_INTERVAL_MS = 200;

const root = createRoot(document.getElementById('panel')!);

// The simulator lives in the phone's frame and is replaced when that reloads.
setInterval(() => {
  const phoneWindow = document.querySelector('iframe')?.contentWindow;
  if (phoneWindow?.preview) {
    root.render(
      <Panel phoneWindow={phoneWindow} preview={phoneWindow.preview} />,
    );
  }
}, REFRESH_INTERVAL_MS);
