import { EXPO_ENVIRONMENT } from './expoEnvironment';

export interface DevOptions {
  databaseUrl: string;
  metroPort: number;
  apiPort: number;
  /** Empty where Valhalla cannot run. */
  valhallaUrl: string;
  /** Opens Metro and the server, with its unauthenticated /dev endpoints, to the local network. */
  isForPhone: boolean;
}

interface DevCommand {
  name: string;
  command: string;
  env?: Record<string, string | number>;
}

export function listDevCommands(options: DevOptions): DevCommand[] {
  const { databaseUrl, metroPort, apiPort, valhallaUrl, isForPhone } = options;
  return [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: {
        DATABASE_URL: databaseUrl,
        LISTEN_ADDRESS: `${isForPhone ? '' : '127.0.0.1'}:${apiPort}`,
        VALHALLA_URL: valhallaUrl,
      },
    },
    {
      name: 'metro',
      command: `expo start dev/app --web --dev-client --port ${metroPort} --host ${isForPhone ? 'lan' : 'localhost'}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_PUBLIC_VALHALLA_URL: valhallaUrl,
      },
    },
    ...(valhallaUrl ? [{ name: 'valhalla', command: 'tsx dev/valhalla/main.ts' }] : []),
  ];
}
