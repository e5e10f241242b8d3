import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { isValhallaSupported } from '../valhalla/support';
import { type DevOptions, listDevCommands } from './devCommands';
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

function printAddresses({ metroPort, apiPort, valhallaUrl, isForPhone }: DevOptions): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const fakeRouterNote = `has no binaries for ${process.platform}/${process.arch}; the fake router answers`;
  console.log(`App and simulator   http://localhost:${metroPort}`);
  if (isForPhone && lanAddress)
    console.log(`Development build   http://${lanAddress}:${metroPort}`);
  console.log(`Server              http://localhost:${apiPort}`);
  console.log(`Valhalla            ${valhallaUrl || fakeRouterNote}\n`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  requireGo();
  await requireDatabase('DATABASE_URL', databaseUrl);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  const apiPort = await requireFreePort('API_PORT', 8080);
  const valhallaUrl = isValhallaSupported()
    ? `http://127.0.0.1:${await requireFreePort('VALHALLA_PORT', 8002)}`
    : '';
  const options = { databaseUrl, metroPort, apiPort, valhallaUrl, isForPhone: values.phone };
  printAddresses(options);

  const { result } = concurrently(listDevCommands(options), {
    cwd: path.resolve(__dirname, '../..'),
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['auto'],
  });
  // The command that failed has already printed its error.
  await result.catch(() => (process.exitCode = 1));
}

void main();
