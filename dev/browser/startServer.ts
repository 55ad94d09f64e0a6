import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {waitUntilUrlResponds} from '../waitUntilUrlResponds';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Builds the Go server and runs it on a database that `stop` deletes. */
export async function startServer(
  allowedOrigin: string,
): Promise<RunningServer> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'treadle-server-'));
  const executable = path.join(buildDirectory, 'server');
  await promisify(execFile)('go', ['build', '-o', executable, './dev'], {
    cwd: 'server',
  });

  const port = await findFreePort();
  const child = spawn(executable, ['-temporary'], {
    cwd: buildDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PORT: String(port),
      ALLOWED_ORIGINS: allowedOrigin,
      // Tests read their mail from the stand-in, at /dev/mail.
      SMTP_URL: '',
    },
  });
  const exit = new AbortController();
  const exited = once(child, 'exit').then(([code]) =>
    exit.abort(`the server exited with code ${code}`),
  );
  const url = `http://127.0.0.1:${port}`;
  await waitUntilUrlResponds(`${url}/readyz`, exit.signal);
  return {
    url,
    async stop() {
      child.kill();
      await exited;
      await rm(buildDirectory, {recursive: true});
    },
  };
}
