import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { isValhallaSupported } from '../valhalla/support';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { exitWithMessage, requireDatabase, requireGo } from './prerequisites';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/akuhire_dev';

async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithMessage(`${variableName}="${process.env[variableName]}" must be a port number.`);
  }
  if ((await getPort({ port })) !== port) {
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
    );
  }
  return port;
}

function printAddresses(metroPort: number, apiPort: number, valhallaUrl: string): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const fakeRouterNote = `has no binaries for ${process.platform}/${process.arch}; the fake router answers`;
  console.log(`App and simulator   http://localhost:${metroPort}`);
  if (lanAddress) console.log(`Development build   http://${lanAddress}:${metroPort}`);
  console.log(`Server              http://localhost:${apiPort}`);
  console.log(`Valhalla            ${valhallaUrl || fakeRouterNote}\n`);
}

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  requireGo();
  await requireDatabase('DATABASE_URL', databaseUrl);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  const apiPort = await requireFreePort('API_PORT', 8080);
  const valhallaUrl = isValhallaSupported()
    ? `http://127.0.0.1:${await requireFreePort('VALHALLA_PORT', 8002)}`
    : '';
  printAddresses(metroPort, apiPort, valhallaUrl);

  const commands = [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: { DATABASE_URL: databaseUrl, LISTEN_ADDRESS: `:${apiPort}`, VALHALLA_URL: valhallaUrl },
    },
    {
      name: 'metro',
      command: `expo start dev/app --web --dev-client --port ${metroPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_PUBLIC_VALHALLA_URL: valhallaUrl,
      },
    },
    ...(valhallaUrl ? [{ name: 'valhalla', command: 'tsx dev/valhalla/main.ts' }] : []),
  ];
  const { result } = concurrently(commands, {
    cwd: path.resolve(__dirname, '../..'),
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['auto'],
  });
  // The command that failed has already printed its error.
  await result.catch(() => (process.exitCode = 1));
}

void main();
