import { z } from 'zod';

const deliverySchema = z.object({ phone: z.string(), sentAt: z.number(), resendAt: z.number() });

export const SIGN_IN_RECORD = {
  name: 'sign-in',
  version: 1,
  schema: z.object({ delivery: deliverySchema.nullable().default(null) }),
};
