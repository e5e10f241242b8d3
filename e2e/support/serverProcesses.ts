import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { TEST_DATABASE_URL } from '../../dev/scripts/prerequisites';
import { REPOSITORY_ROOT, TEMPORARY_DIRECTORY } from './paths';

const LISTENING_URL_PATTERN = /http:\/\/[\w.]+:(\d+)/;

export interface ServerProcess {
  url: string;
  stop: () => Promise<void>;
}

/** Starts a server that prints its URL once it is listening. */
async function startServerProcess(
  command: string,
  args: string[],
  env: NodeJS.Dict<string>,
): Promise<ServerProcess> {
  const server = spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  // Covers a run that ends before its teardown.
  process.once('exit', () => server.kill());

  const port = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const match = LISTENING_URL_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
    exited.then(
      ([code]) => reject(new Error(`${server.spawnargs.join(' ')} exited with code ${code}.`)),
      reject,
    );
  });

  async function stopServer(): Promise<void> {
    server.kill();
    await exited;
  }

  return { url: `http://127.0.0.1:${port}`, stop: stopServer };
}

export function startValhalla(port: string): Promise<ServerProcess> {
  const args = ['--import', 'tsx', 'dev/valhalla/main.ts'];
  return startServerProcess(process.execPath, args, { VALHALLA_PORT: port });
}

/** The server creates its own database, and drops it when it stops. */
export function startDevServer(valhallaUrl: string): Promise<ServerProcess> {
  return startServerProcess(process.env.E2E_SERVER_PATH ?? '', [], {
    DATABASE_URL: TEST_DATABASE_URL,
    LISTEN_ADDRESS: '127.0.0.1:0',
    PASSENGER_SIMULATOR: 'false',
    PHOTO_DIRECTORY: path.join(TEMPORARY_DIRECTORY, 'photos'),
    TEMPORARY_DATABASE: 'true',
    VALHALLA_URL: valhallaUrl,
  });
}
