import { z } from 'zod';

import { storedLocationSchema } from '@/core/storage/storedRecord';

/** The fields that a trip shares with its row in the stored earnings. */
export const storedTripSummarySchema = z.looseObject({
  id: z.string(),
  requestId: z.string(),
  driverId: z.string(),
  state: z.enum(['to_pickup', 'arrived', 'in_progress', 'completed', 'cancelled']),
  fareLkr: z.number(),
  commissionRate: z.number(),
  commissionLkr: z.number(),
  netLkr: z.number(),
  cancelReason: z.enum(['passenger_no_show', 'vehicle_problem', 'other']).optional().catch('other'),
  distanceKm: z.number(),
  durationMin: z.number(),
  timestamps: z.looseObject({
    accepted: z.string(),
    arrived: z.string().optional(),
    started: z.string().optional(),
    completed: z.string().optional(),
    cancelled: z.string().optional(),
  }),
});

const stopSchema = storedLocationSchema.extend({ label: z.string() });

const tripSchema = storedTripSummarySchema.extend({
  /** 0 in a row of release 1.0.0, until the trip is fetched again. */
  tripNumber: z.number().default(0),
  passengerFirstName: z.string(),
  passengerVerified: z.boolean(),
  contactPhone: z.string().optional(),
  pickup: stopSchema,
  pickupRoadLocation: storedLocationSchema.optional(),
  dropoff: stopSchema,
  note: z.string().optional(),
  cancelledBy: z.enum(['driver', 'passenger', 'operator']).optional().catch('operator'),
  pickupDistanceKm: z.number(),
  routePolyline: z.string(),
  waitStartedAt: z.string().optional(),
  leftPickupAt: z.string().optional(),
  version: z.number(),
});

export const TRIPS_RECORD = {
  name: 'trips',
  version: 1,
  schema: z.object({
    /** The latest trips as the server confirmed them, newest first. */
    confirmedTrips: z.array(tripSchema).default([]),
    /** The trip that stays on screen after its end, until the driver dismisses it. */
    currentTripId: z.string().nullable().default(null),
  }),
};
