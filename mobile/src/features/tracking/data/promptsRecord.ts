import { z } from 'zod';

export const PROMPTS_RECORD = {
  name: 'prompts',
  version: 1,
  schema: z.object({ hasRequestedBatteryExemption: z.boolean().default(false) }),
};
