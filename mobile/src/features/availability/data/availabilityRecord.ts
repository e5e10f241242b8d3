import { z } from 'zod';

const firstVersionSchema = z.object({ isOfflineUnsynced: z.boolean().optional() });

export const AVAILABILITY_RECORD = {
  name: 'availability',
  version: 2,
  schema: z.object({
    /** The driver's latest choice. It is sent again whenever the server has the driver online. */
    hasChosenOffline: z.boolean().default(false),
    /** POST /online was sent, and neither its response nor a snapshot has given the result. */
    isOnlineUnconfirmed: z.boolean().default(false),
    /** The latest trip that was won in spite of that choice, once the driver has been told why. */
    explainedTripId: z.string().nullable().default(null),
  }),
  migrate: (state: unknown): unknown => ({
    hasChosenOffline: firstVersionSchema.parse(state).isOfflineUnsynced,
  }),
};
