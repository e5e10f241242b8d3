import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';
import { requireDatabase, requireGo, TEST_DATABASE_URL } from '../../dev/scripts/prerequisites';
import { REPOSITORY_ROOT, TEMPORARY_DIRECTORY } from './paths';

async function runBuildCommand(directory: string, command: string, args: string[]): Promise<void> {
  console.log(`Building ${directory}`);
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  await promisify(execFile)(command, args, { cwd: path.join(REPOSITORY_ROOT, directory), env });
}

async function buildDevServer(): Promise<string> {
  const executablePath = path.join(TEMPORARY_DIRECTORY, 'dev-server');
  await runBuildCommand('server', 'go', ['build', '-o', executablePath, './dev']);
  return executablePath;
}

async function serveWebBuild(): Promise<string> {
  const directory = path.join(TEMPORARY_DIRECTORY, 'web');
  const options = ['--platform', 'web', '--no-minify', '--output-dir', directory];
  await runBuildCommand('dev/app', 'npx', ['expo', 'export', ...options]);
  const server = createServer(sirv(directory, { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Prepares what the workers share, and passes it to them in environment variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  requireGo();
  await requireDatabase('TEST_DATABASE_URL', TEST_DATABASE_URL);

  const { env } = process;
  [env.E2E_SERVER_PATH, env.E2E_APP_URL] = await Promise.all([
    env.E2E_SERVER_PATH || buildDevServer(),
    env.E2E_APP_URL || serveWebBuild(),
  ]);

  return () => rm(TEMPORARY_DIRECTORY, { recursive: true, force: true });
}
