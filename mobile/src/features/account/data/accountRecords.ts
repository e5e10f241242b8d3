import { z } from 'zod';

import { storedLocationSchema } from '@/core/storage/storedRecord';

const driverSchema = z.looseObject({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  vehicleType: z.enum(['tuk', 'bike']).catch('tuk'),
  plate: z.string(),
  photoUrl: z.string(),
  status: z.enum(['pending', 'approved', 'blocked', 'rejected']),
  rejectionReason: z.string().optional(),
  blockKind: z.enum(['cancellations', 'device_integrity', 'operator']).optional().catch('operator'),
  blockReason: z.string().optional(),
  blockedUntil: z.string().optional(),
  online: z.boolean(),
  offlineReason: z.enum(['connection_lost', 'blocked']).optional().catch(undefined),
  lastLocation: storedLocationSchema.extend({ at: z.string() }).optional(),
  declineStreak: z.number(),
  cancellationTimes: z.array(z.string()),
  submittedAt: z.string(),
  version: z.number(),
});

const settingsSchema = z.looseObject({
  commissionRate: z.number(),
  baseFareLkr: z.number(),
  tukRatePerKmLkr: z.number(),
  bikeRatePerKmLkr: z.number(),
  durationFactor: z.number(),
  officePhone: z.string().optional(),
});

const roadClosureSchema = z.looseObject({
  id: z.string(),
  location: storedLocationSchema,
  radiusM: z.number(),
  label: z.string(),
  expiresAt: z.string(),
});

export const ACCOUNT_RECORD = {
  name: 'account',
  version: 1,
  schema: z.object({
    driver: driverSchema.nullable().default(null),
    settings: settingsSchema.nullable().default(null),
    roadClosures: z.array(roadClosureSchema).default([]),
    isApprovalUnseen: z.boolean().default(false),
  }),
};

const draftSchema = z.object({
  name: z.string(),
  vehicleType: z.string(),
  plate: z.string(),
  photoUri: z.string(),
});

export const REGISTRATION_RECORD = {
  name: 'registration',
  version: 1,
  schema: z.object({ draft: draftSchema.nullable().default(null) }),
};
