import { z } from 'zod';

import { storedLocationSchema, type StoredRecord } from '@/core/storage/storedRecord';

import type { StoredBiddingState } from '../domain/biddingState';

const stopSchema = storedLocationSchema.extend({ label: z.string() });

const requestSchema = z.looseObject({
  id: z.string(),
  status: z.enum(['open', 'assigned', 'cancelled', 'expired']).catch('expired'),
  vehicleType: z.enum(['tuk', 'bike']).catch('tuk'),
  passengerFirstName: z.string(),
  passengerVerified: z.boolean(),
  passengerPhoneMasked: z.string(),
  pickup: stopSchema,
  dropoff: stopSchema,
  distanceKm: z.number(),
  durationMin: z.number(),
  polyline: z.string(),
  isApproximate: z.boolean(),
  suggestedFare: z.looseObject({ minLkr: z.number(), maxLkr: z.number(), defaultLkr: z.number() }),
  createdAt: z.string(),
  expiresAt: z.string(),
});

const bidBodySchema = z.looseObject({ id: z.string(), requestId: z.string(), fareLkr: z.number() });

const bidSchema = bidBodySchema.extend({
  driverId: z.string(),
  status: z.enum(['open', 'won', 'lost', 'withdrawn', 'expired']).catch('expired'),
  createdAt: z.string(),
});

const writeSchema = z.object({
  body: bidBodySchema.nullable(),
  // A response cannot reach a later process.
  isSending: z.boolean().transform(() => false),
});

const activeBidSchema = z.object({
  request: requestSchema,
  openBid: bidSchema.nullable(),
  write: writeSchema.nullable(),
});

export const BIDDING_RECORD: StoredRecord<StoredBiddingState> = {
  name: 'bidding',
  version: 1,
  schema: z.object({
    openRequests: z.array(requestSchema).default([]),
    requestStages: z.record(z.string(), z.enum(['listed', 'alerted', 'closed'])).default({}),
    activeBids: z.array(activeBidSchema).default([]),
    closedBids: z.array(bidSchema).default([]),
  }),
};
