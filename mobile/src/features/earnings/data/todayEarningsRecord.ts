import { z } from 'zod';

import { storedTripSummarySchema } from '@/features/trip/data/tripsRecord';

const storedPageSchema = z.looseObject({
  startsAt: z.string(),
  endsAt: z.string(),
  grossLkr: z.number(),
  commissionLkr: z.number(),
  netLkr: z.number(),
  tripCount: z.number(),
  drivenKm: z.number(),
  dailyDistances: z.array(z.looseObject({ startsAt: z.string(), drivenKm: z.number() })).optional(),
  buckets: z.array(
    z.looseObject({ startsAt: z.string(), netLkr: z.number(), tripCount: z.number() }),
  ),
  trips: z.array(storedTripSummarySchema.extend({ dropoffLabel: z.string(), endedAt: z.string() })),
  nextCursor: z.string().optional(),
});

// Release 1.0.0 stored only the day's `drivenKm`.
const pageSchema = storedPageSchema.transform((page) => ({
  ...page,
  dailyDistances: page.dailyDistances ?? [{ startsAt: page.startsAt, drivenKm: page.drivenKm }],
}));

/** Today's first page, with which the total survives a restart without signal. */
export const TODAY_EARNINGS_RECORD = {
  name: 'today-earnings',
  version: 1,
  schema: z.object({ page: pageSchema.nullable().default(null) }),
};

export type TodayEarnings = z.output<typeof TODAY_EARNINGS_RECORD.schema>;
