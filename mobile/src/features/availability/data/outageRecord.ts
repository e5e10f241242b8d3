import { z } from 'zod';

/** Times are the server's. */
export const OUTAGE_RECORD = {
  name: 'outage',
  version: 1,
  schema: z.object({
    /** `startedAt` is the time of the last contact with the server. */
    outage: z.object({ startedAt: z.number(), isAnnounced: z.boolean() }).nullable().default(null),
    /** The end of the latest long outage, for as long as Home shows it. */
    recovery: z.object({ at: z.number(), outageDurationMs: z.number() }).nullable().default(null),
  }),
};
