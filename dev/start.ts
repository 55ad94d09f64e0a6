import {concurrently} from 'concurrently';
import {loadDemoData} from './demo/loadDemoData';
import {waitUntilServerIsReady} from './waitUntilServerIsReady';

const SERVER_URL = 'http://127.0.0.1:8080';
const PREVIEW_URL = 'http://localhost:5173';

/** Runs the server, Metro and the preview until Ctrl-C. */
async function startDevelopment(): Promise<void> {
  console.log('Compiling the server. The first time takes about a minute.');
  const {commands, result} = concurrently(
    [
      {name: 'server', command: 'go -C server run ./dev'},
      {name: 'metro', command: 'react-native start --no-interactive'},
      {name: 'preview', command: 'vite'},
    ],
    {prefixColors: 'auto'},
  );
  result.catch(() => (process.exitCode = 1));

  const serverExit = new AbortController();
  commands[0]?.close.subscribe(() => serverExit.abort());
  try {
    await waitUntilServerIsReady(SERVER_URL, serverExit.signal);
  } catch {
    console.log(`The server is not running. Guests can use ${PREVIEW_URL}`);
    return;
  }
  await loadDemoData(SERVER_URL);
  console.log(`Ready. Open ${PREVIEW_URL}`);
}

startDevelopment().catch(error =>
  console.error('Demo data failed to load:', error),
);
