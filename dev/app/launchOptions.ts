import type { LaunchOptions } from './phoneController';

/** Returns the addresses of the servers that `npm run dev` starts beside Metro. */
export function getDefaultLaunchOptions(metroHostname: string): LaunchOptions {
  return {
    apiUrl: `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    valhallaUrl: process.env.EXPO_PUBLIC_VALHALLA_URL ?? '',
  };
}
