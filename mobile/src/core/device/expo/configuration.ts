import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfiguration } from '../adapters';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.string('API_URL was not set when this app was built.') }),
});

/** Returns the values that app.config.ts embedded at build time. */
export function readConfiguration(): AppConfiguration {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { apiUrl: extra.apiUrl, appVersion: version };
}
