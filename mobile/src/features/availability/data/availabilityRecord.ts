import { z } from 'zod';

export const AVAILABILITY_RECORD = {
  name: 'availability',
  version: 1,
  schema: z.object({
    /** The driver went offline, and the server has not acknowledged that. */
    isOfflineUnsynced: z.boolean().default(false),
  }),
};
