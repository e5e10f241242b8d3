import { z } from 'zod';

import { storedLocationSchema } from '@/core/storage/storedRecord';

const pendingAlertSchema = z.looseObject({
  id: z.string(),
  at: z.string(),
  location: storedLocationSchema.optional(),
  locatedAt: z.string().optional(),
});

const sentAlertSchema = z.looseObject({
  id: z.string(),
  driverId: z.string(),
  at: z.string(),
  location: storedLocationSchema.extend({ at: z.string() }).optional(),
  receivedAt: z.string(),
  acknowledgedAt: z.string().optional(),
});

export const SOS_RECORD = {
  name: 'sos',
  version: 1,
  schema: z.object({
    /** The alert that the server has not confirmed. */
    pendingAlert: pendingAlertSchema.nullable().default(null),
    /** The server's latest alert. */
    sentAlert: sentAlertSchema.nullable().default(null),
  }),
};
