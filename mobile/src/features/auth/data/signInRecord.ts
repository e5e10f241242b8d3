import { z } from 'zod';

const deliverySchema = z.object({ phone: z.string(), sentAt: z.number(), resendAt: z.number() });

export const SIGN_IN_RECORD = {
  name: 'sign-in',
  version: 1,
  schema: z.object({ delivery: deliverySchema.nullable().default(null) }),
};

const noticeSchema = z.object({
  reason: z
    .enum(['signed_in_elsewhere', 'phone_changed', 'account_deleted', 'requested', 'unspecified'])
    .catch('unspecified'),
  hasUnsentTrip: z.boolean(),
  hasUnsentSosAlert: z.boolean(),
});

export const SIGN_OUT_RECORD = {
  name: 'sign-out',
  version: 1,
  schema: z.object({ notice: noticeSchema.nullable().default(null) }),
};
