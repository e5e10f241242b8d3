import { z } from 'zod';

import { storedLocationSchema } from '@/core/storage/storedRecord';

const stepSchema = storedLocationSchema.extend({
  text: z.string(),
  distanceM: z.number(),
  maneuver: z
    .enum([
      'depart',
      'straight',
      'slight_left',
      'left',
      'sharp_left',
      'slight_right',
      'right',
      'sharp_right',
      'u_turn',
      'keep_left',
      'keep_right',
      'merge',
      'roundabout',
      'arrive',
    ])
    .catch('straight'),
  roadName: z.string(),
  isSameRoad: z.boolean().optional(),
  roundaboutExit: z.number().optional(),
  polylineIndex: z.number(),
  exitPolylineIndex: z.number().optional(),
});

const routeSchema = z.looseObject({
  polyline: z.string(),
  distanceKm: z.number(),
  durationMin: z.number(),
  steps: z.array(stepSchema),
});

const legSchema = z.object({ route: routeSchema, closureKey: z.string() });

export const ROUTES_RECORD = {
  name: 'routes',
  version: 1,
  schema: z.object({
    tripId: z.string().nullable().default(null),
    pickup: legSchema.optional(),
    dropoff: legSchema.optional(),
  }),
};

export type StoredRoutes = z.output<typeof ROUTES_RECORD.schema>;
