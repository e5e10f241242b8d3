import { once } from 'node:events';
import { connect } from 'node:net';

import which from 'which';

const CONNECT_TIMEOUT_MS = 3000;
/** In order of preference. The headless shell needs far less CPU time than the full browser. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

/** Prints the message without a stack trace, which would only hide the fix. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findExecutable(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function requireGo(): void {
  if (!findExecutable('go')) {
    exitWithMessage('Go is not on PATH. Install it from https://go.dev/dl.');
  }
}

/** Returns the path of the Chromium executable. */
export function requireChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    return (
      findExecutable(configuredPath) ??
      exitWithMessage(`CHROMIUM_PATH="${configuredPath}" must name Chromium's executable.`)
    );
  }
  return (
    CHROMIUM_COMMANDS.map(findExecutable).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

/** Checks that the address accepts connections. The server reports any later failure. */
export async function requireDatabase(variableName: string, databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    exitWithMessage(`${variableName} must be a URL such as postgres://user@host:5432/database.`);
  }
  const url = new URL(databaseUrl);
  // A URL without a host names a Unix socket.
  if (url.hostname === '') return;
  const port = Number(url.port || 5432);
  const socket = connect(port, url.hostname.replace(/^\[|\]$/g, ''));
  await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) }).catch(() =>
    exitWithMessage(
      `PostgreSQL is not reachable at ${url.hostname}:${port}. Start it, or set ${variableName}.`,
    ),
  );
  socket.destroy();
}
