import { z } from 'zod';

export const PHONE_PREFERENCES_RECORD = {
  name: 'preferences',
  version: 2,
  schema: z.object({
    ringtone: z.enum(['horn', 'bell', 'siren']).default('horn').catch('horn'),
    /** From 0 to 1. */
    volume: z.number().default(1),
    isRequestSpoken: z.boolean().default(true),
    /** Null selects the phone's language. */
    language: z.enum(['en', 'ta', 'si']).nullable().default(null).catch(null),
    appearance: z.enum(['system', 'light', 'dark']).default('system').catch('system'),
    /** The driver's answer to the last test with the phone locked. */
    lockTestResult: z.enum(['passed', 'failed']).nullable().default(null).catch(null),
  }),
  // Version 1 also held the driver's preferences, which the shell's splitPreferences moves.
  migrate: (state: unknown): unknown => state,
};

const fuelCostSchema = z.object({ kmPerLitre: z.number(), pricePerLitreLkr: z.number() });

export const DRIVER_PREFERENCES_RECORD = {
  name: 'preferences',
  version: 1,
  schema: z.object({
    isVoiceMuted: z.boolean().default(false),
    fuelCost: fuelCostSchema.nullable().default(null),
    fuelCostSavedAt: z.number().default(0),
    pastFuelCosts: z.array(fuelCostSchema.extend({ replacedAt: z.number() })).default([]),
    emergencyContact: z.object({ name: z.string(), phone: z.string() }).nullable().default(null),
  }),
};
