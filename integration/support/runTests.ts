// Builds the dev server, then runs Node's test runner with this script's arguments.
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, RUN_DIRECTORY, TEMPORARY_DIRECTORY } from '../../e2e/support/paths';

const serverPath = path.join(TEMPORARY_DIRECTORY, 'dev-server');
const testDirectory = path.join(REPOSITORY_ROOT, 'integration');
const testFiles = readdirSync(testDirectory)
  .filter((name) => name.endsWith('.test.ts'))
  .map((name) => path.join(testDirectory, name));
const options = { cwd: REPOSITORY_ROOT, stdio: 'inherit' } as const;

execFileSync('go', ['-C', 'server', 'build', '-o', serverPath, './dev'], options);
const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', '--test', '--test-reporter=spec', ...process.argv.slice(2), ...testFiles],
  { ...options, env: { ...process.env, E2E_SERVER_PATH: serverPath } },
);
rmSync(RUN_DIRECTORY, { recursive: true, force: true });
process.exit(status ?? 1);
