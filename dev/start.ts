import {concurrently, type Command} from 'concurrently';
import {loadDemoData} from './demo/loadDemoData';
import {waitUntilUrlResponds} from './waitUntilUrlResponds';

const SERVER_URL = 'http://127.0.0.1:8080';
const METRO_URL = 'http://localhost:8081';
const PREVIEW_URL = 'http://localhost:5173';

/** Resolves to true once `url` responds, or to false if `command` exits first. */
function waitUntilServing(command: Command, url: string): Promise<boolean> {
  const exit = new AbortController();
  command.close.subscribe(() => exit.abort());
  return waitUntilUrlResponds(url, exit.signal).then(
    () => true,
    () => false,
  );
}

/** Runs the server, Metro and the preview until Ctrl-C. */
async function startDevelopment(): Promise<void> {
  console.log('Compiling the server. The first time takes about a minute.');
  const {commands, result} = concurrently(
    [
      {
        name: 'server',
        command: 'go -C server run ./dev',
        // At `info`, the request log of the demo data fills the terminal.
        env: {LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn'},
      },
      {name: 'preview', command: 'vite'},
      {name: 'metro', command: 'react-native start --no-interactive'},
    ],
    {prefixColors: 'auto'},
  );
  result.catch(() => (process.exitCode = 1));

  // Waiting for Metro puts the address below its banner.
  const [server, preview, metro] = commands as [Command, Command, Command];
  const [isServerRunning] = await Promise.all([
    waitUntilServing(server, `${SERVER_URL}/readyz`),
    waitUntilServing(preview, PREVIEW_URL),
    waitUntilServing(metro, `${METRO_URL}/status`),
  ]);
  if (isServerRunning) {
    await loadDemoData(SERVER_URL);
  }
  if (preview.state === 'started') {
    console.log(
      isServerRunning
        ? `\nReady. Open ${PREVIEW_URL}`
        : `\nReady for guests only: the [server] lines above say why the server stopped. Open ${PREVIEW_URL}`,
    );
  }
}

startDevelopment().catch(error =>
  console.error('Demo data failed to load:', error),
);
